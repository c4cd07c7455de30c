CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- The haversine formula, whose square root term is the chord divided by the diameter.
CREATE FUNCTION compute_distance_km(first_position cube, second_position cube) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371.0088 * asin(least(1, (first_position <-> second_position) / (2 * 6371.0088)));

-- Punctuation is removed first, because the parser would read "cut/color" as one file path.
CREATE FUNCTION extract_keywords(content text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN strip(to_tsvector(
  'simple',
  regexp_replace(replace(unaccent('unaccent', content), '''', ''), '[[:punct:]]', ' ', 'g')
));

-- Requires every word of content as a prefix. Returns NULL if content has no word.
CREATE FUNCTION build_keyword_query(content text) RETURNS tsquery
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery FROM unnest(extract_keywords(content))
);

-- Each profession's names in the app's languages, with feminine forms and common synonyms.
CREATE TABLE profession_keywords (profession text PRIMARY KEY, keywords tsvector NOT NULL);
INSERT INTO profession_keywords
SELECT profession, extract_keywords(names)
FROM (VALUES
  ('hairstylist', 'hairstylist, hair stylist, hairdresser, estilista, peluquero, peluquera, thợ làm tóc'),
  ('colorist', 'hair colorist, colourist, colorista, thợ nhuộm tóc'),
  ('barber', 'barber, barbero, barbera, thợ cắt tóc nam'),
  ('tattoo_artist', 'tattoo artist, tattooist, tatuador, tatuadora, thợ xăm'),
  ('piercer', 'piercer, piercing, perforador, perforadora, thợ xỏ khuyên'),
  ('nail_technician', 'nail technician, nails, manicurist, manicurista, uñas, thợ nail, thợ làm móng'),
  ('esthetician', 'esthetician, aesthetician, esteticista, chuyên viên thẩm mỹ'),
  ('skincare_specialist', 'skincare specialist, skin care, especialista en piel, thợ chăm sóc da'),
  ('lash_brow_artist', 'lash and brow artist, lashes, brows, artista de pestañas y cejas, thợ mi và chân mày'),
  ('makeup_artist', 'makeup artist, maquillista, maquillador, maquilladora, thợ trang điểm'),
  ('massage_therapist', 'massage therapist, masajista, thợ massage')
) AS profession_names (profession, names);

ALTER TABLE listings
  ADD COLUMN position cube GENERATED ALWAYS AS (convert_to_position(lat, lng)) STORED,
  ADD COLUMN keywords tsvector NOT NULL DEFAULT '';

CREATE FUNCTION set_listing_keywords() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  business_name text := (SELECT name FROM businesses WHERE id = NEW.business_id);
BEGIN
  NEW.keywords :=
    extract_keywords(concat_ws(' ', NEW.title, NEW.description, NEW.custom_profession_label, business_name))
    || coalesce((SELECT keywords FROM profession_keywords WHERE profession = NEW.profession), '');
  RETURN NEW;
END
$$;
CREATE TRIGGER set_listing_keywords
BEFORE INSERT OR UPDATE OF title, description, profession, custom_profession_label, business_id, keywords
ON listings FOR EACH ROW EXECUTE FUNCTION set_listing_keywords();

-- Assigning the column fires set_listing_keywords, which recomputes it.
CREATE FUNCTION reset_business_keywords() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE listings SET keywords = DEFAULT WHERE business_id = NEW.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER reset_business_keywords AFTER UPDATE OF name ON businesses
FOR EACH ROW WHEN (OLD.name IS DISTINCT FROM NEW.name) EXECUTE FUNCTION reset_business_keywords();

CREATE INDEX listings_job_position_idx ON listings USING gist (position)
WHERE kind = 'job' AND status = 'active';
CREATE INDEX listings_job_profession_position_idx ON listings USING gist (profession, position)
WHERE kind = 'job' AND status = 'active';
CREATE INDEX listings_rental_position_idx ON listings USING gist (position)
WHERE kind = 'rental' AND status = 'active';
-- Covers every filter except keywords, so that a selective search is an index-only scan.
CREATE INDEX listings_filter_idx ON listings (kind, lat) INCLUDE (
  id, profession, employment_type, experience_level, pay_type, pay_min, pay_max, published_at,
  space_type, rent_amount, rent_period, amenities, available_from, available_until
) WHERE status = 'active';
-- Without fastupdate there is no pending list for each search to scan.
CREATE INDEX listings_keywords_idx ON listings USING gin (keywords, (ARRAY[floor(lat * 10)]))
WITH (fastupdate = off) WHERE status = 'active';

CREATE TABLE saved_listings (
  user_id uuid NOT NULL REFERENCES users,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (listing_id, user_id)
);
CREATE INDEX ON saved_listings (user_id, created_at DESC, listing_id DESC);

CREATE TABLE saved_searches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  position cube GENERATED ALWAYS AS (convert_to_position(lat, lng)) STORED,
  radius_km float8 NOT NULL,
  location_label text NOT NULL,
  -- The optional parameters of GET /listings, by name.
  filters jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON saved_searches (user_id);
CREATE INDEX saved_searches_area_idx ON saved_searches USING gist (cube_enlarge(position, radius_km, 3));

-- Listings that await matching. listing_id is not unique, so that publishing never waits for a matching job.
CREATE TABLE pending_listing_alerts (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE
);

CREATE TABLE sent_listing_alerts (
  user_id uuid NOT NULL REFERENCES users,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  PRIMARY KEY (listing_id, user_id)
);
CREATE INDEX ON sent_listing_alerts (user_id);
