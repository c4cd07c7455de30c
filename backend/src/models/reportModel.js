import { REPORT_RETENTION_DAYS } from '@chairwell/common/reportActions.js';
import sql from 'sql-template-tag';
import { executeStatement, queryRow } from './database.js';

/** The Report entity that its reporter sees. */
export const REPORT_COLUMNS = sql`
  id, reporter_id, target_type, target_id, reason, details, created_at`;

export function findIdenticalOpenReport(database, { reporterId, targetId, reason, details, content }) {
  return queryRow(
    database,
    sql`
      SELECT ${REPORT_COLUMNS} FROM reports
      WHERE reporter_id = ${reporterId} AND target_id = ${targetId} AND resolved_at IS NULL
        AND reason = ${reason} AND details = ${details} AND content = ${content}`,
  );
}

export function insertReport(
  database,
  { reporterId, targetType, targetId, authorId, reason, details, content },
) {
  return queryRow(
    database,
    sql`
      INSERT INTO reports (reporter_id, target_type, target_id, author_id, reason, details, content)
      VALUES (${reporterId}, ${targetType}, ${targetId}, ${authorId}, ${reason}, ${details}, ${content})
      RETURNING ${REPORT_COLUMNS}`,
  );
}

export function insertReportPhoto(database, { reportId, mediaId, mime, bytes }) {
  return executeStatement(
    database,
    sql`
      INSERT INTO report_photos (report_id, media_id, mime, bytes)
      VALUES (${reportId}, ${mediaId}, ${mime}, ${bytes})`,
  );
}

/** Returns the report's `{ reporterId }`. */
export function markReportResolved(database, reportId) {
  return queryRow(
    database,
    sql`UPDATE reports SET resolved_at = now() WHERE id = ${reportId} RETURNING reporter_id`,
  );
}

export function markTargetReportsResolved(database, { targetType, targetId }) {
  return executeStatement(
    database,
    sql`
      UPDATE reports SET resolved_at = now()
      WHERE target_type = ${targetType} AND target_id = ${targetId} AND resolved_at IS NULL`,
  );
}

export function deleteExpiredReports(database) {
  return executeStatement(
    database,
    sql`DELETE FROM reports WHERE resolved_at <= now() - make_interval(days => ${REPORT_RETENTION_DAYS})`,
  );
}
