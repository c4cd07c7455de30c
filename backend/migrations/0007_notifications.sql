CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- The other user whom the notification concerns. A block between the two suppresses it.
  actor_id uuid REFERENCES users,
  type text NOT NULL,
  listing_id uuid REFERENCES listings ON DELETE CASCADE,
  application_id uuid REFERENCES applications ON DELETE CASCADE,
  -- Codes, counts and timestamps only. Names are joined on read, so account deletion leaves no copy.
  details jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  read_at timestamptz(3),
  -- NULL once the email job has processed the row.
  email_due_at timestamptz(3)
);
CREATE INDEX ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (user_id, email_due_at) WHERE email_due_at IS NOT NULL;
CREATE INDEX ON notifications (listing_id);
CREATE INDEX ON notifications (application_id) WHERE application_id IS NOT NULL;
