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

-- One row for each conversation with unread messages that the email job has not processed for user_id.
CREATE VIEW pending_message_emails AS
  SELECT user_id, conversation_id, pending_messages.*
  FROM (
    SELECT pro_id, id, greatest(pro_read_sequence_number, pro_emailed_sequence_number)
    FROM conversations
    WHERE pro_unread > 0 AND pro_emailed_sequence_number < last_sequence_number
    UNION ALL
    SELECT owner_id, id, greatest(owner_read_sequence_number, owner_emailed_sequence_number)
    FROM conversations
    WHERE owner_unread > 0 AND owner_emailed_sequence_number < last_sequence_number
  ) AS recipients (user_id, conversation_id, processed_sequence_number),
  LATERAL (
    SELECT count(*) AS message_count, min(sent_at) AS first_sent_at, max(sequence_number) AS sequence_number
    FROM messages
    WHERE conversation_id = recipients.conversation_id AND sequence_number > processed_sequence_number
      AND sender_id IS DISTINCT FROM user_id
  ) AS pending_messages
  WHERE message_count > 0;
