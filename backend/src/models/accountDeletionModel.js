import sql from 'sql-template-tag';
import { executeStatement, queryRow, queryRows } from './database.js';

const USER_AWAITS_ERASURE = sql`deleted_at IS NOT NULL AND email IS NOT NULL`;
const CONFIRMATION_TIMEOUT = sql`interval '7 days'`;

/** Frees the email address for a new account, and withdraws the account's listings. */
export async function markUserDeleted(transaction, userId) {
  await executeStatement(
    transaction,
    sql`
      UPDATE users SET deleted_at = now(), password_hash = NULL, is_moderator = false
      WHERE id = ${userId} AND deleted_at IS NULL`,
  );
  await executeStatement(
    transaction,
    sql`
      UPDATE listings SET status = 'closed', is_hidden = true, removed_at = coalesce(removed_at, now())
      WHERE owner_id = ${userId}`,
  );
}

export function listUsersAwaitingErasure(database) {
  return queryRows(database, sql`SELECT id FROM users WHERE ${USER_AWAITS_ERASURE} ORDER BY deleted_at`);
}

/** Returns null if another process holds the lock or has already completed the erasure. */
export function lockUserAwaitingErasure(transaction, userId) {
  return queryRow(
    transaction,
    sql`
      SELECT email, locale, deleted_at < now() - ${CONFIRMATION_TIMEOUT} AS is_confirmation_expired
      FROM users
      WHERE id = ${userId} AND ${USER_AWAITS_ERASURE}
      FOR NO KEY UPDATE SKIP LOCKED`,
  );
}

/** Completes the erasure. The row remains, because other users' conversations refer to it. */
export function clearUserIdentity(database, userId) {
  return executeStatement(
    database,
    sql`
      UPDATE users SET email = NULL, role = NULL, theme = DEFAULT, unit = DEFAULT, notification_settings = DEFAULT
      WHERE id = ${userId}`,
  );
}
