import sql from 'sql-template-tag';
import { APPLICATION_IS_ACTIVE, buildApplicationReadableCondition } from './applicationFragments.js';
import { executeStatement, queryRow, queryRows } from './database.js';

const STATE_COLUMNS = sql`id, listing_id, pro_id, owner_id, status`;

/** Inserts the application with its first StatusEvent. */
export function insertApplication(database, { listingId, proId, ownerId, note, resumeMediaId }) {
  return queryRow(
    database,
    sql`
      WITH inserted AS (
        INSERT INTO applications (listing_id, pro_id, owner_id, note, resume_media_id)
        VALUES (${listingId}, ${proId}, ${ownerId}, ${note}, ${resumeMediaId})
        RETURNING ${STATE_COLUMNS}
      ), status_event AS (
        INSERT INTO status_events (application_id, to_status, by_user_id) SELECT id, status, pro_id FROM inserted
      )
      SELECT * FROM inserted`,
  );
}

/** Locks the application's row until the transaction ends. Returns null unless `viewerId` may read it. */
export function lockApplication(transaction, { applicationId, viewerId }) {
  return queryRow(
    transaction,
    sql`
      SELECT ${STATE_COLUMNS} FROM applications
      WHERE id = ${applicationId} AND ${buildApplicationReadableCondition(viewerId)}
      FOR NO KEY UPDATE`,
  );
}

/** Locks the active applications to `listingId`, or those that `userId` sent or received. */
export function lockActiveApplications(transaction, { listingId, userId }) {
  const scope = listingId
    ? sql`listing_id = ${listingId}`
    : sql`(pro_id = ${userId} OR owner_id = ${userId})`;
  return queryRows(
    transaction,
    sql`
      SELECT ${STATE_COLUMNS} FROM applications
      WHERE ${scope} AND ${APPLICATION_IS_ACTIVE}
      ORDER BY id
      FOR NO KEY UPDATE`,
  );
}

/** Sets the `status` of locked applications, and writes a StatusEvent for each. */
export function writeStatusChanges(transaction, { applicationIds, status, actorId }) {
  return executeStatement(
    transaction,
    sql`
      WITH status_event AS (
        INSERT INTO status_events (application_id, from_status, to_status, by_user_id)
        SELECT id, status, ${status}, ${actorId} FROM applications WHERE id = ANY (${applicationIds})
      )
      UPDATE applications SET
        status = ${status},
        updated_at = now(),
        responded_at = coalesce(responded_at, CASE WHEN owner_id = ${actorId} AND ${status} <> 'viewed' THEN now() END)
      WHERE id = ANY (${applicationIds})`,
  );
}

/** Records the owner's message in `conversationId` as the response to the application that awaits one, if any. */
export function markApplicationResponded(database, conversationId) {
  return executeStatement(
    database,
    sql`
      UPDATE applications SET responded_at = now()
      WHERE (listing_id, pro_id) = (SELECT listing_id, pro_id FROM conversations WHERE id = ${conversationId})
        AND is_awaiting_response`,
  );
}

export function updatePrivateNote(database, { applicationId, privateNote }) {
  return executeStatement(
    database,
    sql`UPDATE applications SET private_note = ${privateNote} WHERE id = ${applicationId}`,
  );
}

/** Erases what `ownerId` typed into the applications that other users keep. */
export function eraseOwnerText(database, ownerId) {
  return executeStatement(
    database,
    sql`
      WITH received AS (UPDATE applications SET private_note = '' WHERE owner_id = ${ownerId} RETURNING id)
      UPDATE interviews SET location = '' WHERE application_id IN (SELECT id FROM received)`,
  );
}
