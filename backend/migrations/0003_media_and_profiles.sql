-- A row is inserted before its files are written and deleted after they are removed, so the cleanup job
-- finds the files of an interrupted request without listing the storage.
CREATE TABLE media_files (
  storage_key text PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON media_files (owner_id);

CREATE TABLE media_items (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  storage_key text NOT NULL UNIQUE REFERENCES media_files,
  mime text NOT NULL,
  size_bytes integer NOT NULL,
  file_name text,
  caption text,
  sort_order integer NOT NULL,
  -- An archived item is not in its owner's lists, but stays with its applications and messages.
  is_archived boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON media_items (owner_id, kind, sort_order, id);

CREATE TABLE pro_profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  display_name text NOT NULL,
  primary_profession text NOT NULL,
  custom_profession_label text,
  professions text[] NOT NULL DEFAULT '{}',
  years_experience integer,
  bio text NOT NULL DEFAULT '',
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  -- place_label can be a street address, so other users see city_label.
  place_label text NOT NULL DEFAULT '',
  city_label text NOT NULL DEFAULT '',
  radius_km float8 NOT NULL,
  avatar_media_id uuid UNIQUE REFERENCES media_items ON DELETE SET NULL,
  licenses jsonb NOT NULL DEFAULT '[]',
  spoken_languages text[] NOT NULL DEFAULT '{}',
  instagram_handle text
);
