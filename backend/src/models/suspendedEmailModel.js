import sql from 'sql-template-tag';
import { executeStatement, queryRow } from './database.js';

export async function isEmailSuspended(database, emailHmac) {
  const row = await queryRow(database, sql`SELECT FROM suspended_emails WHERE email_hmac = ${emailHmac}`);
  return row !== null;
}

export function insertSuspendedEmail(database, { emailHmac, userId }) {
  return executeStatement(
    database,
    sql`INSERT INTO suspended_emails (email_hmac, user_id) VALUES (${emailHmac}, ${userId})`,
  );
}

export function deleteSuspendedEmail(database, userId) {
  return executeStatement(database, sql`DELETE FROM suspended_emails WHERE user_id = ${userId}`);
}
