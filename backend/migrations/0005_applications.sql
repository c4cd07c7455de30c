CREATE TABLE applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  listing_id uuid NOT NULL REFERENCES listings,
  pro_id uuid NOT NULL REFERENCES users,
  owner_id uuid NOT NULL REFERENCES users,
  note text NOT NULL DEFAULT '',
  resume_media_id uuid REFERENCES media_items ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'submitted' CHECK (
    status IN ('submitted', 'viewed', 'shortlisted', 'interview', 'offered', 'hired', 'rejected', 'withdrawn')
  ),
  -- Only the owner reads and writes this column.
  private_note text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The time of the owner's first message, or first status change other than "viewed".
  responded_at timestamptz(3),
  is_awaiting_response boolean GENERATED ALWAYS AS (
    responded_at IS NULL AND status IN ('submitted', 'viewed')
  ) STORED,
  UNIQUE (listing_id, pro_id),
  CHECK (pro_id <> owner_id)
);
CREATE INDEX ON applications (pro_id, owner_id);
CREATE INDEX ON applications (owner_id, created_at DESC, id DESC);
CREATE INDEX ON applications (owner_id, status, created_at DESC, id DESC);
CREATE INDEX ON applications (owner_id, created_at DESC, id DESC) WHERE is_awaiting_response;
CREATE INDEX ON applications (listing_id, created_at DESC, id DESC);
CREATE INDEX ON applications (listing_id, status, created_at DESC, id DESC);
CREATE INDEX ON applications (resume_media_id) WHERE resume_media_id IS NOT NULL;

CREATE TABLE status_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  application_id uuid NOT NULL REFERENCES applications ON DELETE CASCADE,
  from_status text,
  to_status text NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  -- Unlike now(), clock_timestamp() follows the order in which transactions acquire the application's lock.
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON status_events (application_id, created_at);

-- Cancelling or replacing an interview deletes its row.
CREATE TABLE interviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  application_id uuid NOT NULL UNIQUE REFERENCES applications ON DELETE CASCADE,
  proposed_times timestamptz(3)[] NOT NULL,
  -- NULL until the professional selects one of proposed_times.
  starts_at timestamptz(3) CHECK (starts_at = ANY (proposed_times)),
  duration_minutes integer NOT NULL,
  location text NOT NULL
);

-- Unsent emails. A row copies its interview's values, because a cancellation is sent after the interview is deleted.
CREATE TABLE calendar_invitations (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  recipient_id uuid NOT NULL REFERENCES users,
  method text NOT NULL CHECK (method IN ('REQUEST', 'CANCEL')),
  interview_id uuid NOT NULL,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  pro_id uuid NOT NULL REFERENCES users,
  starts_at timestamptz(3) NOT NULL,
  duration_minutes integer NOT NULL,
  location text NOT NULL
);

CREATE TABLE applicant_reminders (
  owner_id uuid PRIMARY KEY REFERENCES users,
  -- The date of the last reminder, in the business's time zone.
  reminded_on date NOT NULL
);
