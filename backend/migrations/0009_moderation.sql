CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('user', 'message', 'listing')),
  target_id uuid NOT NULL,
  -- NULL for a message that was reported after its sender's account was deleted.
  author_id uuid REFERENCES users,
  reason text NOT NULL,
  details text NOT NULL,
  -- A copy of the target, which editing or deleting the original does not change.
  content jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  resolved_at timestamptz(3)
);
CREATE INDEX ON reports (created_at, id) WHERE resolved_at IS NULL;
CREATE INDEX ON reports (resolved_at, id) WHERE resolved_at IS NOT NULL;
CREATE INDEX ON reports (target_id);
CREATE INDEX ON reports (author_id);
CREATE INDEX ON reports (reporter_id);

-- Copies are stored here, not in media storage, so that they commit and expire with their report.
CREATE TABLE report_photos (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  media_id uuid NOT NULL,
  mime text NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (report_id, media_id)
);

CREATE TABLE moderation_actions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  moderator_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  report_id uuid REFERENCES reports ON DELETE SET NULL,
  target_id uuid NOT NULL,
  author_id uuid REFERENCES users,
  -- NULL once the email about the action is sent.
  pending_recipient_id uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON moderation_actions (author_id, id);
CREATE INDEX ON moderation_actions (report_id);
CREATE INDEX ON moderation_actions (id) WHERE pending_recipient_id IS NOT NULL;

-- Lets a moderator lift the bar after the account, and with it the address, is deleted.
ALTER TABLE suspended_emails ADD COLUMN user_id uuid UNIQUE REFERENCES users;

CREATE INDEX ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;
