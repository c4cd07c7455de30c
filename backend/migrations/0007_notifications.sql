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

-- The last message that the email job has processed for each participant.
ALTER TABLE conversations
  ADD COLUMN pro_emailed_sequence_number integer NOT NULL DEFAULT 0,
  ADD COLUMN owner_emailed_sequence_number integer NOT NULL DEFAULT 0;
CREATE INDEX ON conversations (pro_id) WHERE pro_unread > 0 AND pro_emailed_sequence_number < last_sequence_number;
CREATE INDEX ON conversations (owner_id)
WHERE owner_unread > 0 AND owner_emailed_sequence_number < last_sequence_number;

-- One row for each unread message that the email job has not processed for its recipient, user_id.
CREATE VIEW pending_message_emails AS
  SELECT pro_id AS user_id, conversation_id, sequence_number, sent_at
  FROM conversations JOIN messages ON conversation_id = conversations.id
  WHERE pro_unread > 0 AND pro_emailed_sequence_number < last_sequence_number
    AND sequence_number > greatest(pro_read_sequence_number, pro_emailed_sequence_number)
    AND sender_id IS DISTINCT FROM pro_id
  UNION ALL
  SELECT owner_id, conversation_id, sequence_number, sent_at
  FROM conversations JOIN messages ON conversation_id = conversations.id
  WHERE owner_unread > 0 AND owner_emailed_sequence_number < last_sequence_number
    AND sequence_number > greatest(owner_read_sequence_number, owner_emailed_sequence_number)
    AND sender_id IS DISTINCT FROM owner_id;
