import sql from 'sql-template-tag';
import { executeStatement, queryRow, queryRows } from './database.js';

const MAX_HISTORY_LENGTH = 20;

export function insertModerationAction(
  database,
  { moderatorId, action, reportId, targetId, authorId, recipientId },
) {
  return executeStatement(
    database,
    sql`
      INSERT INTO moderation_actions (moderator_id, action, report_id, target_id, author_id, pending_recipient_id)
      VALUES (${moderatorId}, ${action}, ${reportId}, ${targetId}, ${authorId}, ${recipientId})`,
  );
}

export function listRecentActions(database, authorId) {
  return queryRows(
    database,
    sql`
      SELECT id, action, moderator_id, report_id, created_at FROM moderation_actions
      WHERE author_id = ${authorId}
      ORDER BY id DESC
      LIMIT ${MAX_HISTORY_LENGTH}`,
  );
}

/** Locks the oldest action after `afterId` whose email is unsent. `email` is null for a deleted recipient. */
export function lockNextUnsentAction(transaction, afterId) {
  return queryRow(
    transaction,
    sql`
      SELECT actions.id, action, users.locale, reports.content ->> 'listingTitle' AS listing_title,
        CASE WHEN users.deleted_at IS NULL THEN users.email END AS email
      FROM moderation_actions actions
        JOIN users ON users.id = pending_recipient_id
        LEFT JOIN reports ON reports.id = report_id
      WHERE pending_recipient_id IS NOT NULL AND actions.id > ${afterId}
      ORDER BY actions.id
      LIMIT 1
      FOR UPDATE OF actions SKIP LOCKED`,
  );
}

export function markActionEmailed(database, actionId) {
  return executeStatement(
    database,
    sql`UPDATE moderation_actions SET pending_recipient_id = NULL WHERE id = ${actionId}`,
  );
}
