import assert from 'node:assert/strict';
import { waitUntil } from '../support/waitUntil.js';

const EXPECTED_STATUSES = ['submitted', 'viewed', 'shortlisted', 'interview', 'offered'];
// Mail that failed is retried by a job that runs once a minute.
const MAIL_TIMEOUT_MS = 150_000;

async function assertMessagesStoredOnce({ pool }, { messages }) {
  const { rows } = await pool.query(
    'SELECT id, sequence_number AS "sequenceNumber" FROM messages ORDER BY id',
  );
  assert.deepEqual(
    rows,
    messages.toSorted((first, second) => (first.id < second.id ? -1 : 1)),
  );
}

/** Each body is its sender's own counter. */
async function assertConversationsOrdered({ pool }) {
  const { rows: misorderedMessages } = await pool.query(`
    SELECT id FROM (
      SELECT id, body::integer, sequence_number,
        row_number() OVER (PARTITION BY sender_id ORDER BY sequence_number) AS sender_index,
        row_number() OVER (PARTITION BY conversation_id ORDER BY sequence_number) AS conversation_index
      FROM messages
    ) indexed_messages
    WHERE body <> sender_index OR sequence_number <> conversation_index`);
  assert.deepEqual(misorderedMessages, []);
}

async function assertUnreadCountsEqualRecount({ pool }) {
  const { rows: miscountedRows } = await pool.query(`
    SELECT * FROM conversation_participants participants
    WHERE unread_count <> (
      SELECT count(*) FROM messages
      WHERE conversation_id = participants.conversation_id
        AND sender_id <> user_id AND sequence_number > read_sequence_number
    )`);
  assert.deepEqual(miscountedRows, []);
}

async function assertStatusesRecordedOnce({ pool }, { applicationIds }) {
  const { rows } = await pool.query(`
    SELECT id,
      ARRAY(SELECT to_status FROM status_events WHERE application_id = applications.id ORDER BY created_at) AS events,
      ARRAY(
        SELECT coalesce(details ->> 'status', type) FROM notifications
        WHERE application_id = applications.id ORDER BY created_at
      ) AS notifications
    FROM applications ORDER BY id`);
  const notifications = [
    'application_submitted',
    'viewed',
    'shortlisted',
    'interview_proposed',
    'interview_scheduled',
    'interview_scheduled',
    'offered',
  ];
  assert.deepEqual(
    rows,
    applicationIds.toSorted().map((id) => ({ id, events: EXPECTED_STATUSES, notifications })),
  );
}

async function assertPhotosStoredOnce({ pool }, { photos }) {
  assert.equal((await pool.query('SELECT FROM media_items')).rowCount, photos.length);
  for (const { account, mediaId } of photos) {
    await account.api.get(`/media/${mediaId}`).expect(200);
  }
}

async function assertInvitationsArrive({ pool, inbox }) {
  const { rows: invitations } = await pool.query(`
    SELECT interviews.id, email FROM interviews
    JOIN applications ON applications.id = application_id
    JOIN users ON users.id IN (pro_id, owner_id)`);

  function hasArrived({ id, email }) {
    return inbox.listMessages(email).some(({ attachments }) => attachments[0]?.content.includes(id));
  }

  await waitUntil(() => invitations.every(hasArrived), MAIL_TIMEOUT_MS);
}

export async function assertInvariants(cluster, acknowledged) {
  await assertMessagesStoredOnce(cluster, acknowledged);
  await assertConversationsOrdered(cluster);
  await assertUnreadCountsEqualRecount(cluster);
  await assertStatusesRecordedOnce(cluster, acknowledged);
  await assertPhotosStoredOnce(cluster, acknowledged);
  await assertInvitationsArrive(cluster);
}
