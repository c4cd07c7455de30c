CREATE EXTENSION IF NOT EXISTS cube;

-- Maps coordinates to a 3D point in km. Chord distance has the same order as great-circle distance.
CREATE FUNCTION convert_to_position(lat float8, lng float8) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
  6371.0088 * cosd(lat) * cosd(lng),
  6371.0088 * cosd(lat) * sind(lng),
  6371.0088 * sind(lat)
]);
