CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  listing_id uuid NOT NULL REFERENCES listings,
  pro_id uuid NOT NULL REFERENCES users,
  owner_id uuid NOT NULL REFERENCES users,
  last_message_at timestamptz(3),
  pro_unread integer NOT NULL DEFAULT 0,
  owner_unread integer NOT NULL DEFAULT 0,
  UNIQUE (listing_id, pro_id)
);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations,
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

-- @socket.io/postgres-adapter stores events here when they exceed the 8,000-byte NOTIFY limit.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
