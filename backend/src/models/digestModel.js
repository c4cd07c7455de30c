import sql from 'sql-template-tag';
import { executeStatement, queryRow } from './database.js';

/**
 * Returns false if another transaction is emailing the user. The lock is advisory, because a row lock would
 * delay the user's requests while the SMTP server responds.
 */
export async function tryLockRecipient(transaction, userId) {
  const { isLocked } = await queryRow(
    transaction,
    sql`SELECT pg_try_advisory_xact_lock(hashtext('digest'), hashtext(${userId})) AS is_locked`,
  );
  return isLocked;
}

export function findRecipient(database, userId) {
  return queryRow(
    database,
    sql`
      SELECT id, email, locale, notification_settings, deleted_at IS NULL AND suspended_at IS NULL AS is_active
      FROM users
      WHERE id = ${userId}`,
  );
}

export function clearEmailDueDates(database, notifications) {
  const notificationIds = notifications.map(({ id }) => id);
  return executeStatement(
    database,
    sql`UPDATE notifications SET email_due_at = NULL WHERE id = ANY (${notificationIds})`,
  );
}
