CREATE TABLE media_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  path text NOT NULL,
  mime text NOT NULL,
  size_bytes integer NOT NULL,
  caption text,
  sort_order integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON media_items (owner_id, kind, sort_order);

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
  place_label text NOT NULL DEFAULT '',
  radius_km float8 NOT NULL,
  avatar_media_id uuid REFERENCES media_items ON DELETE SET NULL
);
