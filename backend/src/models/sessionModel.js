import sql from 'sql-template-tag';
import { executeStatement, queryRow, queryRows } from './database.js';

const SESSION_IDLE_TIMEOUT = sql`interval '90 days'`;

export function insertSession(database, { userId, tokenHash }) {
  return executeStatement(
    database,
    sql`INSERT INTO sessions (user_id, token_hash) VALUES (${userId}, ${tokenHash})`,
  );
}

/** `needsRenewal` is true at most once an hour, so that most requests write nothing. */
export function findSessionUser(database, tokenHash) {
  return queryRow(
    database,
    sql`
      SELECT users.id, users.role, users.locale, users.is_moderator, sessions.id AS session_id,
        sessions.last_used_at < now() - interval '1 hour' AS needs_renewal
      FROM sessions JOIN users ON users.id = sessions.user_id
      WHERE sessions.token_hash = ${tokenHash} AND sessions.last_used_at > now() - ${SESSION_IDLE_TIMEOUT}`,
  );
}

export function renewSession(database, sessionId) {
  return executeStatement(database, sql`UPDATE sessions SET last_used_at = now() WHERE id = ${sessionId}`);
}

export function deleteSession(database, sessionId) {
  return executeStatement(database, sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export function deleteUserSessions(database, { userId, exceptSessionId = null }) {
  return queryRows(
    database,
    sql`DELETE FROM sessions WHERE user_id = ${userId} AND id IS DISTINCT FROM ${exceptSessionId} RETURNING id`,
  );
}

export function deleteExpiredSessions(database) {
  return executeStatement(
    database,
    sql`DELETE FROM sessions WHERE last_used_at <= now() - ${SESSION_IDLE_TIMEOUT}`,
  );
}
