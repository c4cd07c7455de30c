import sql, { empty } from 'sql-template-tag';
import { executeStatement, queryRow, queryRows } from './database.js';

// Any user id can be blocked, so a display name is returned only if its holder applied or wrote to the blocker.
const BLOCK_QUERY = sql`
  SELECT blocker_id, blocked_id, blocks.created_at,
    CASE WHEN users.deleted_at IS NULL THEN coalesce(
      (
        SELECT display_name FROM pro_profiles
        WHERE user_id = blocked_id AND EXISTS (
          SELECT FROM applications WHERE pro_id = blocked_id AND owner_id = blocker_id
          UNION ALL
          SELECT FROM conversations
          WHERE pro_id = blocked_id AND owner_id = blocker_id AND last_message_at IS NOT NULL
        )
      ),
      (SELECT string_agg(name, ', ' ORDER BY name) FROM businesses WHERE owner_id = blocked_id AND deleted_at IS NULL)
    ) END AS blocked_name
  FROM blocks JOIN users ON users.id = blocked_id`;

/** Returns an SQL condition that holds unless either user blocks the other. Each is an id or an `sql` column. */
export function buildNotBlockedCondition(firstUserId, secondUserId) {
  return sql`
    NOT EXISTS (
      SELECT FROM blocks
      WHERE (blocker_id, blocked_id) IN ((${firstUserId}, ${secondUserId}), (${secondUserId}, ${firstUserId}))
    )`;
}

/**
 * Returns a subquery of the users who block, or are blocked by, `userId`. `NOT IN` hashes it once, which is
 * faster than `buildNotBlockedCondition` in an aggregate over many rows.
 */
export function buildBlockedUserIdsQuery(userId) {
  return sql`(
    SELECT blocked_id FROM blocks WHERE blocker_id = ${userId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${userId}
  )`;
}

export async function isPairBlocked(database, firstUserId, secondUserId) {
  const condition = buildNotBlockedCondition(firstUserId, secondUserId);
  const { isBlocked } = await queryRow(database, sql`SELECT NOT ${condition} AS is_blocked`);
  return isBlocked;
}

/** Returns 0 if the block already exists, or if `blockedId` is not a user. */
export function insertBlock(database, { blockerId, blockedId }) {
  return executeStatement(
    database,
    sql`
      INSERT INTO blocks (blocker_id, blocked_id)
      SELECT ${blockerId}, id FROM users WHERE id = ${blockedId}
      ON CONFLICT DO NOTHING`,
  );
}

export function findBlock(database, { blockerId, blockedId }) {
  return queryRow(
    database,
    sql`${BLOCK_QUERY} WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
  );
}

export function listBlocks(database, { blockerId, sortKey, limit }) {
  return queryRows(
    database,
    sql`
      ${BLOCK_QUERY}
      WHERE blocker_id = ${blockerId}
        ${sortKey ? sql`AND (blocks.created_at, blocked_id) < (${sortKey.timestamp}, ${sortKey.id})` : empty}
      ORDER BY blocks.created_at DESC, blocked_id DESC
      LIMIT ${limit + 1}`,
  );
}

export function deleteBlock(database, { blockerId, blockedId }) {
  return executeStatement(
    database,
    sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
  );
}
