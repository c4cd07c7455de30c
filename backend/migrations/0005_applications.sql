CREATE TABLE applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  listing_id uuid NOT NULL REFERENCES listings,
  pro_id uuid NOT NULL REFERENCES users,
  owner_id uuid NOT NULL REFERENCES users,
  note text NOT NULL DEFAULT '',
  resume_media_id uuid REFERENCES media_items ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'submitted',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (listing_id, pro_id)
);

CREATE TABLE status_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  application_id uuid NOT NULL REFERENCES applications ON DELETE CASCADE,
  from_status text,
  to_status text NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON status_events (application_id, created_at);
