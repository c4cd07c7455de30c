CREATE EXTENSION IF NOT EXISTS cube;

-- Maps coordinates to a 3D point in km. Chord distance has the same order as great-circle distance.
-- Adding 360 rounds a denormal angle to zero; its sine would make the product underflow, which is an error.
CREATE FUNCTION convert_to_position(lat float8, lng float8) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
  6371.0088 * cosd(lat) * cosd(lng),
  6371.0088 * cosd(lat) * sind(lng + 360),
  6371.0088 * sind(lat + 360)
]);

CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- The single row holds the GAZETTEER_VERSION that importGazetteer last wrote to the tables below.
CREATE TABLE gazetteer_version (version int NOT NULL);
INSERT INTO gazetteer_version VALUES (0);

CREATE TABLE cities (
  id int PRIMARY KEY,
  name text NOT NULL,
  region_code text NOT NULL,
  country_code text NOT NULL,
  time_zone text NOT NULL,
  population int NOT NULL,
  is_district boolean NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL
);
CREATE INDEX cities_point_idx ON cities USING spgist (point(lng, lat));

-- Normalized names. The "C" collation makes a prefix search an index range scan.
CREATE TABLE city_names (
  name text COLLATE "C" NOT NULL,
  city_id int NOT NULL,
  population int NOT NULL,
  is_primary boolean NOT NULL
);
CREATE INDEX city_names_name_idx ON city_names (name) INCLUDE (city_id, population, is_primary);
CREATE INDEX city_names_fuzzy_idx ON city_names (left(name, 1), length(name)) INCLUDE (name, city_id)
  WHERE is_primary AND population >= 10000;

CREATE TABLE postal_codes (
  code text PRIMARY KEY,
  label text,
  area_code text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL
);
