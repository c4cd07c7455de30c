CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text,
  password_hash text,
  role text CHECK (role IN ('pro', 'owner')),
  locale text NOT NULL,
  theme text NOT NULL DEFAULT 'system',
  unit text NOT NULL DEFAULT 'mi',
  notification_settings jsonb NOT NULL DEFAULT '{}',
  is_moderator boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  suspended_at timestamptz(3),
  deleted_at timestamptz(3),
  CHECK (email IS NOT NULL OR deleted_at IS NOT NULL)
);
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deleted_at IS NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  last_used_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email_hmac text PRIMARY KEY,
  code_hmac text NOT NULL,
  locale text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE suspended_emails (email_hmac text PRIMARY KEY);

-- rate-limiter-flexible defines these columns. `expire` is in milliseconds since the Unix epoch.
CREATE TABLE quota_counters (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
