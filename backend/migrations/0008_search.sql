CREATE EXTENSION IF NOT EXISTS btree_gist;

ALTER TABLE listings ADD COLUMN position cube GENERATED ALWAYS AS (convert_to_position(lat, lng)) STORED;
