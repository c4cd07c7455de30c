import sql from 'sql-template-tag';
import { queryRow } from './database.js';

/** Returns an SQL condition that holds unless either user blocks the other. Each is an id or an `sql` column. */
export function buildNotBlockedCondition(firstUserId, secondUserId) {
  return sql`
    NOT EXISTS (
      SELECT FROM blocks
      WHERE (blocker_id, blocked_id) IN ((${firstUserId}, ${secondUserId}), (${secondUserId}, ${firstUserId}))
    )`;
}

export async function isPairBlocked(database, firstUserId, secondUserId) {
  const condition = buildNotBlockedCondition(firstUserId, secondUserId);
  const { isBlocked } = await queryRow(database, sql`SELECT NOT ${condition} AS is_blocked`);
  return isBlocked;
}
