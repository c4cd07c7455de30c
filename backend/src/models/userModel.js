import sql from 'sql-template-tag';
import { executeStatement, queryRow } from './database.js';

/** Returns the User entity that the account's holder sees. */
export function findUser(database, userId) {
  return queryRow(
    database,
    sql`
      SELECT id, email, role, locale, theme, unit, notification_settings, is_moderator, created_at, deleted_at,
        password_hash IS NOT NULL AS has_password,
        CASE role
          WHEN 'pro' THEN EXISTS (SELECT FROM pro_profiles WHERE user_id = users.id)
          WHEN 'owner' THEN EXISTS (SELECT FROM businesses WHERE owner_id = users.id AND deleted_at IS NULL)
          ELSE false
        END AS is_setup_complete
      FROM users
      WHERE id = ${userId} AND deleted_at IS NULL`,
  );
}

export function findCredentials(database, email) {
  return queryRow(
    database,
    sql`SELECT id, password_hash FROM users WHERE email = ${email} AND deleted_at IS NULL`,
  );
}

/** Returns the id of the account for `email`, which is created if absent. Locks the row in either case. */
export async function upsertUser(database, { email, locale }) {
  const user = await queryRow(
    database,
    sql`
      INSERT INTO users (email, locale) VALUES (${email}, ${locale})
      ON CONFLICT (email) WHERE deleted_at IS NULL DO UPDATE SET email = excluded.email
      RETURNING id`,
  );
  return user.id;
}

/** Locks the user's row until the transaction ends. Returns null for a deleted or suspended account. */
export function lockUser(transaction, userId) {
  return queryRow(
    transaction,
    sql`
      SELECT id, role, password_hash FROM users
      WHERE id = ${userId} AND deleted_at IS NULL AND suspended_at IS NULL
      FOR NO KEY UPDATE`,
  );
}

export function updatePasswordHash(database, { userId, passwordHash }) {
  return executeStatement(
    database,
    sql`UPDATE users SET password_hash = ${passwordHash} WHERE id = ${userId}`,
  );
}

export function updateRole(database, { userId, role }) {
  return executeStatement(database, sql`UPDATE users SET role = ${role} WHERE id = ${userId}`);
}

export function updatePreferences(database, userId, { locale, theme, unit, notificationSettings = {} }) {
  return executeStatement(
    database,
    sql`
      UPDATE users SET
        locale = coalesce(${locale}, locale),
        theme = coalesce(${theme}, theme),
        unit = coalesce(${unit}, unit),
        notification_settings = notification_settings || ${notificationSettings}
      WHERE id = ${userId}`,
  );
}

/** Returns 0 if `email` has no account. */
export function updateModeratorAccess(database, { email, isModerator }) {
  return executeStatement(
    database,
    sql`UPDATE users SET is_moderator = ${isModerator} WHERE email = ${email} AND deleted_at IS NULL`,
  );
}
