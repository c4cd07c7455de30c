import sql from 'sql-template-tag';
import { executeStatement, queryRow } from './database.js';

export function insertCalendarInvitations(database, { recipientIds, method, application, interview }) {
  return executeStatement(
    database,
    sql`
      INSERT INTO calendar_invitations
        (recipient_id, method, interview_id, listing_id, pro_id, starts_at, duration_minutes, location)
      SELECT unnest(${recipientIds}::uuid[]), ${method}, ${interview.id}, ${application.listingId},
        ${application.proId}, ${interview.startsAt}, ${interview.durationMinutes}, ${interview.location}`,
  );
}

/** Locks the oldest invitation after `afterId`. A cancellation waits until its own invitation is sent. */
export function lockNextCalendarInvitation(transaction, afterId) {
  return queryRow(
    transaction,
    sql`
      SELECT invitations.*, recipients.locale, listings.time_zone,
        CASE WHEN recipients.deleted_at IS NULL THEN recipients.email END AS email,
        CASE WHEN listings.removed_at IS NULL THEN listings.title END AS listing_title,
        CASE
          WHEN counterparts.deleted_at IS NOT NULL THEN NULL
          WHEN counterparts.id = invitations.pro_id
            THEN (SELECT display_name FROM pro_profiles WHERE user_id = invitations.pro_id)
          ELSE (SELECT name FROM businesses WHERE id = listings.business_id)
        END AS counterpart_name
      FROM calendar_invitations invitations
        JOIN listings ON listings.id = invitations.listing_id
        JOIN users recipients ON recipients.id = invitations.recipient_id
        JOIN users counterparts
          ON counterparts.id IN (invitations.pro_id, listings.owner_id) AND counterparts.id <> recipients.id
      WHERE invitations.id > ${afterId} AND NOT EXISTS (
        SELECT FROM calendar_invitations earlier
        WHERE earlier.id < invitations.id
          AND (earlier.interview_id, earlier.recipient_id) = (invitations.interview_id, invitations.recipient_id)
      )
      ORDER BY invitations.id
      LIMIT 1
      FOR UPDATE OF invitations SKIP LOCKED`,
  );
}

export function deleteCalendarInvitation(database, invitationId) {
  return executeStatement(database, sql`DELETE FROM calendar_invitations WHERE id = ${invitationId}`);
}
