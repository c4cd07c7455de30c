import sql, { empty } from 'sql-template-tag';
import { executeStatement, queryRow, queryRows } from './database.js';

// The reporter's identity is not among these columns.
const QUEUE_COLUMNS = sql`
  reports.id, target_type, target_id, author_id, reason, details, content, reports.created_at, resolved_at`;

/** A moderator neither reads nor decides a report about their own content. */
function buildReviewableCondition(moderatorId) {
  return sql`reports.author_id IS DISTINCT FROM ${moderatorId}`;
}

/** Open reports are listed oldest first, and resolved reports most recently resolved first. */
function buildPageClauses(status, sortKey) {
  if (status === 'open') {
    return sql`
      resolved_at IS NULL
      ${sortKey ? sql`AND (created_at, id) > (${sortKey.timestamp}, ${sortKey.id})` : empty}
      ORDER BY created_at, id`;
  }
  return sql`
    resolved_at IS NOT NULL
    ${sortKey ? sql`AND (resolved_at, id) < (${sortKey.timestamp}, ${sortKey.id})` : empty}
    ORDER BY resolved_at DESC, id DESC`;
}

export function listQueuedReports(database, { moderatorId, status, sortKey, limit }) {
  return queryRows(
    database,
    sql`
      SELECT ${QUEUE_COLUMNS} FROM reports
      WHERE ${buildReviewableCondition(moderatorId)} AND ${buildPageClauses(status, sortKey)}
      LIMIT ${limit + 1}`,
  );
}

/** Returns the report with the current state of its target and author, or null. */
export function findQueuedReport(database, { reportId, moderatorId }) {
  return queryRow(
    database,
    sql`
      SELECT ${QUEUE_COLUMNS},
        authors.suspended_at IS NOT NULL AS is_user_suspended,
        authors.id IS NULL OR authors.deleted_at IS NOT NULL AS is_user_deleted,
        CASE target_type
          WHEN 'listing' THEN NOT EXISTS (SELECT FROM listings WHERE id = target_id AND removed_at IS NULL)
          WHEN 'message' THEN NOT EXISTS (SELECT FROM messages WHERE id = target_id AND removed_at IS NULL)
          ELSE false
        END AS is_content_removed,
        (SELECT count(*) FROM reports WHERE author_id = authors.id) AS author_report_count
      FROM reports LEFT JOIN users authors ON authors.id = author_id
      WHERE reports.id = ${reportId} AND ${buildReviewableCondition(moderatorId)}`,
  );
}

/** Locks the report's author and then the report, against a concurrent moderator, sign-in or deletion. */
export async function lockReport(transaction, reportId) {
  await executeStatement(
    transaction,
    sql`SELECT FROM users WHERE id = (SELECT author_id FROM reports WHERE id = ${reportId}) FOR NO KEY UPDATE`,
  );
  await executeStatement(transaction, sql`SELECT FROM reports WHERE id = ${reportId} FOR NO KEY UPDATE`);
}

export function findReportPhoto(database, { reportId, mediaId, moderatorId }) {
  return queryRow(
    database,
    sql`
      SELECT mime, bytes FROM report_photos JOIN reports ON reports.id = report_id
      WHERE report_id = ${reportId} AND media_id = ${mediaId} AND ${buildReviewableCondition(moderatorId)}`,
  );
}
