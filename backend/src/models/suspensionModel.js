import sql, { empty } from 'sql-template-tag';
import { executeStatement, queryRow, queryRows } from './database.js';

/** Returns the account's `{ email }`. */
export function markUserSuspended(database, userId) {
  return queryRow(database, sql`UPDATE users SET suspended_at = now() WHERE id = ${userId} RETURNING email`);
}

/** Returns 0 if the account is not suspended. */
export function clearSuspension(database, userId) {
  return executeStatement(
    database,
    sql`UPDATE users SET suspended_at = NULL WHERE id = ${userId} AND suspended_at IS NOT NULL`,
  );
}

export function listSuspendedUsers(database, { sortKey, limit }) {
  return queryRows(
    database,
    sql`
      SELECT id, suspended_at,
        CASE WHEN deleted_at IS NULL THEN concat_ws(
          ', ',
          (SELECT display_name FROM pro_profiles WHERE user_id = users.id),
          (SELECT string_agg(name, ', ' ORDER BY name) FROM businesses WHERE owner_id = users.id)
        ) END AS name
      FROM users
      WHERE suspended_at IS NOT NULL
        ${sortKey ? sql`AND (suspended_at, id) < (${sortKey.timestamp}, ${sortKey.id})` : empty}
      ORDER BY suspended_at DESC, id DESC
      LIMIT ${limit + 1}`,
  );
}
