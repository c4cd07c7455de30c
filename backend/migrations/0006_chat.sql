CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);
CREATE INDEX ON blocks (blocker_id, created_at DESC, blocked_id DESC);

CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  listing_id uuid NOT NULL REFERENCES listings,
  pro_id uuid NOT NULL REFERENCES users,
  owner_id uuid NOT NULL REFERENCES users,
  -- Until its first message, a conversation is listed only for the participant who created it.
  creator_role text NOT NULL DEFAULT 'pro' CHECK (creator_role IN ('pro', 'owner')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  last_message_at timestamptz(3),
  last_activity_at timestamptz(3) GENERATED ALWAYS AS (coalesce(last_message_at, created_at)) STORED,
  last_sequence_number integer NOT NULL DEFAULT 0,
  pro_read_sequence_number integer NOT NULL DEFAULT 0,
  owner_read_sequence_number integer NOT NULL DEFAULT 0,
  pro_unread integer NOT NULL DEFAULT 0,
  owner_unread integer NOT NULL DEFAULT 0,
  UNIQUE (listing_id, pro_id),
  CHECK (pro_id <> owner_id)
);
CREATE INDEX ON conversations (pro_id, last_activity_at DESC, id DESC);
CREATE INDEX ON conversations (owner_id, last_activity_at DESC, id DESC);
CREATE INDEX ON conversations (pro_id) WHERE pro_unread > 0;
CREATE INDEX ON conversations (owner_id) WHERE owner_unread > 0;

-- One row for each side of a conversation, so that a query by user_id needs no branch on the role.
CREATE VIEW conversation_participants AS
  SELECT id AS conversation_id, 'pro' AS role, pro_id AS user_id, owner_id AS counterpart_id,
    pro_unread AS unread_count, pro_read_sequence_number AS read_sequence_number,
    owner_read_sequence_number AS counterpart_read_sequence_number, last_activity_at,
    last_message_at IS NOT NULL OR creator_role = 'pro' AS is_listed
  FROM conversations
  UNION ALL
  SELECT id, 'owner', owner_id, pro_id,
    owner_unread, owner_read_sequence_number,
    pro_read_sequence_number, last_activity_at,
    last_message_at IS NOT NULL OR creator_role = 'owner'
  FROM conversations;

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations,
  -- Consecutive from 1. Rows are never deleted, so a client that sees a gap has missed an event.
  sequence_number integer NOT NULL,
  -- NULL after the sender's account is deleted.
  sender_id uuid REFERENCES users,
  client_id text NOT NULL,
  body text NOT NULL,
  media_id uuid REFERENCES media_items ON DELETE SET NULL,
  sent_at timestamptz(3) NOT NULL DEFAULT now(),
  removed_at timestamptz(3),
  UNIQUE (conversation_id, sequence_number),
  UNIQUE (sender_id, client_id)
);
CREATE INDEX ON messages (media_id) WHERE media_id IS NOT NULL;

-- @socket.io/postgres-adapter stores events here when they exceed the 8,000-byte NOTIFY limit.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
