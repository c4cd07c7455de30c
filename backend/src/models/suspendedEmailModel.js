import sql from 'sql-template-tag';
import { queryRow } from './database.js';

export async function isEmailSuspended(database, emailHmac) {
  const row = await queryRow(database, sql`SELECT FROM suspended_emails WHERE email_hmac = ${emailHmac}`);
  return row !== null;
}
