CREATE TABLE businesses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  type text NOT NULL,
  address_label text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  country_code text NOT NULL,
  time_zone text NOT NULL,
  currency text NOT NULL DEFAULT 'USD',
  description text NOT NULL DEFAULT '',
  photo_media_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3)
);
CREATE INDEX ON businesses (owner_id, created_at, id);

CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses,
  -- owner_id, lat, lng and time_zone are copied from the business, so that search filters without a join.
  owner_id uuid NOT NULL REFERENCES users,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  time_zone text NOT NULL DEFAULT 'UTC',
  kind text NOT NULL CHECK (kind IN ('job', 'rental')),
  status text NOT NULL CHECK (status IN ('draft', 'active', 'paused', 'closed', 'expired')),
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  profession text,
  custom_profession_label text,
  photo_media_ids uuid[] NOT NULL DEFAULT '{}',
  currency text NOT NULL,

  employment_type text,
  experience_level text,
  pay_type text,
  pay_min numeric,
  pay_max numeric,
  resume_required boolean NOT NULL DEFAULT false,
  worker_classification text,
  guaranteed_weekly_pay numeric,
  product_charge_percent numeric,
  benefits text[] NOT NULL DEFAULT '{}',

  space_type text,
  rent_amount numeric,
  rent_period text,
  available_from date,
  available_until date,
  amenities text[] NOT NULL DEFAULT '{}',

  created_at timestamptz(3) NOT NULL DEFAULT now(),
  published_at timestamptz(3),
  expires_at timestamptz(3),
  expiry_reminded_at timestamptz(3),
  -- True while the owner's account is suspended or being deleted.
  is_hidden boolean NOT NULL DEFAULT false,
  -- Set by a moderator or by account deletion.
  removed_at timestamptz(3),

  CHECK (pay_min <= pay_max),
  CHECK (status <> 'active' OR (published_at IS NOT NULL AND expires_at IS NOT NULL)),
  CHECK (removed_at IS NULL OR status = 'closed')
);
CREATE INDEX ON listings (business_id, status, published_at DESC, id DESC);
CREATE INDEX ON listings (owner_id, created_at DESC, id DESC);
CREATE INDEX ON listings (owner_id, status, created_at DESC, id DESC);
CREATE INDEX ON listings (expires_at) WHERE status IN ('active', 'paused');
CREATE INDEX ON listings (available_until) WHERE status IN ('active', 'paused') AND available_until IS NOT NULL;
CREATE INDEX ON listings USING gin (photo_media_ids) WHERE photo_media_ids <> '{}';
