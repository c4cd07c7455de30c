import sql from 'sql-template-tag';
import { DAILY_EMAIL_TYPE } from '../utils/emailSchedule.js';
import { queryRows } from './database.js';
import { LISTING_IS_VISIBLE } from './listingFragments.js';
import {
  NOTIFICATION_COLUMNS,
  NOTIFICATION_IS_UNBLOCKED,
  NOTIFICATION_JOINS,
} from './notificationFragments.js';

const MATCH_IS_DUE = sql`notifications.type = ${DAILY_EMAIL_TYPE} AND notifications.email_due_at <= now()`;

/** Returns `{ userId }` for each user with a saved-search match that is due, the longest due first. */
export function listAlertRecipients(database, limit) {
  return queryRows(
    database,
    sql`
      SELECT user_id FROM notifications
      WHERE ${MATCH_IS_DUE}
      GROUP BY user_id
      ORDER BY min(email_due_at)
      LIMIT ${limit}`,
  );
}

export function listDueMatches(database, userId) {
  return queryRows(
    database,
    sql`
      SELECT ${NOTIFICATION_COLUMNS}, ${LISTING_IS_VISIBLE} AND ${NOTIFICATION_IS_UNBLOCKED} AS is_deliverable
      FROM notifications ${NOTIFICATION_JOINS}
      WHERE notifications.user_id = ${userId} AND ${MATCH_IS_DUE}
      ORDER BY notifications.created_at DESC`,
  );
}
