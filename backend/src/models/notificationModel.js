import sql, { empty } from 'sql-template-tag';
import { buildNotBlockedCondition } from './blockModel.js';
import { executeStatement, queryRow, queryRows } from './database.js';
import {
  NOTIFICATION_COLUMNS,
  NOTIFICATION_IS_UNBLOCKED,
  NOTIFICATION_JOINS,
} from './notificationFragments.js';

// The badge shows "99+" for any larger count.
const MAX_UNREAD_COUNT = 100;

/** Returns the new notifications. Skips a recipient who is deleted, or has a block with their `actorId`. */
export function insertNotifications(database, { recipients, type, details = {}, emailDueAt }) {
  return queryRows(
    database,
    sql`
      WITH inserted AS (
        INSERT INTO notifications (user_id, actor_id, type, listing_id, application_id, details, email_due_at)
        SELECT "userId", "actorId", ${type}, "listingId", "applicationId", ${details}, ${emailDueAt}
        FROM json_to_recordset(${JSON.stringify(recipients)})
          AS recipients ("userId" uuid, "actorId" uuid, "listingId" uuid, "applicationId" uuid)
        WHERE (SELECT deleted_at IS NULL FROM users WHERE id = "userId")
          AND ${buildNotBlockedCondition(sql`"userId"`, sql`"actorId"`)}
        RETURNING *
      )
      SELECT ${NOTIFICATION_COLUMNS} FROM inserted AS notifications ${NOTIFICATION_JOINS}`,
  );
}

export function listNotifications(database, { userId, sortKey, limit }) {
  const cursorCondition = sortKey ? sql`AND (created_at, id) < (${sortKey.timestamp}, ${sortKey.id})` : empty;
  return queryRows(
    database,
    sql`
      SELECT ${NOTIFICATION_COLUMNS}
      FROM (
        SELECT * FROM notifications
        WHERE user_id = ${userId} AND ${NOTIFICATION_IS_UNBLOCKED} ${cursorCondition}
        ORDER BY created_at DESC, id DESC
        LIMIT ${limit + 1}
      ) AS notifications
      ${NOTIFICATION_JOINS}
      ORDER BY notifications.created_at DESC, notifications.id DESC`,
  );
}

/** Counts up to MAX_UNREAD_COUNT. */
export async function countUnreadNotifications(database, userId) {
  const { unreadCount } = await queryRow(
    database,
    sql`
      SELECT count(*) AS unread_count
      FROM (
        SELECT FROM notifications
        WHERE user_id = ${userId} AND read_at IS NULL AND ${NOTIFICATION_IS_UNBLOCKED}
        LIMIT ${MAX_UNREAD_COUNT}
      ) AS unread_notifications`,
  );
  return unreadCount;
}

export function setNotificationsRead(database, { userId, notificationIds, applicationId }) {
  return executeStatement(
    database,
    sql`
      UPDATE notifications SET read_at = now()
      WHERE user_id = ${userId} AND read_at IS NULL
        ${notificationIds ? sql`AND id = ANY (${notificationIds})` : empty}
        ${applicationId ? sql`AND application_id = ${applicationId}` : empty}`,
  );
}
