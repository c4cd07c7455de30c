import sql from 'sql-template-tag';
import { DAILY_EMAIL_TYPE, UNREAD_EMAIL_DELAY_MINUTES } from '../utils/emailSchedule.js';
import { buildNotBlockedCondition } from './blockModel.js';
import { executeStatement, queryRows } from './database.js';
import {
  buildNameColumns,
  NOTIFICATION_COLUMNS,
  NOTIFICATION_IS_UNBLOCKED,
  NOTIFICATION_JOINS,
} from './notificationFragments.js';

const MESSAGE_EMAIL_DUE_AT = sql`first_sent_at + make_interval(mins => ${UNREAD_EMAIL_DELAY_MINUTES})`;

/** Returns `{ userId }` for each user with a notification or a message that is due, the longest due first. */
export function listActivityRecipients(database, limit) {
  return queryRows(
    database,
    sql`
      SELECT user_id
      FROM (
        SELECT user_id, email_due_at FROM notifications WHERE type <> ${DAILY_EMAIL_TYPE}
        UNION ALL
        SELECT user_id, ${MESSAGE_EMAIL_DUE_AT} FROM pending_message_emails
      ) AS pending_emails
      WHERE email_due_at <= now()
      GROUP BY user_id
      ORDER BY min(email_due_at)
      LIMIT ${limit}`,
  );
}

export function listPendingNotifications(database, userId) {
  return queryRows(
    database,
    sql`
      SELECT ${NOTIFICATION_COLUMNS}, email_due_at <= now() AS is_due,
        notifications.read_at IS NULL AND ${NOTIFICATION_IS_UNBLOCKED} AS is_deliverable
      FROM notifications ${NOTIFICATION_JOINS}
      WHERE notifications.user_id = ${userId} AND email_due_at IS NOT NULL AND type <> ${DAILY_EMAIL_TYPE}
      ORDER BY notifications.created_at DESC`,
  );
}

/** Returns one row per conversation, with its `messageCount` and its last pending `sequenceNumber`. */
export function listPendingConversations(database, userId) {
  return queryRows(
    database,
    sql`
      SELECT pending.*, ${buildNameColumns({ proId: sql`conversations.pro_id`, recipientId: userId })},
        ${MESSAGE_EMAIL_DUE_AT} <= now() AS is_due,
        senders.suspended_at IS NULL AND ${buildNotBlockedCondition(userId, sql`senders.id`)} AS is_deliverable
      FROM pending_message_emails AS pending
      JOIN conversations ON conversations.id = pending.conversation_id
      JOIN listings ON listings.id = conversations.listing_id
      JOIN users AS senders
        ON senders.id IN (conversations.pro_id, conversations.owner_id) AND senders.id <> ${userId}
      WHERE pending.user_id = ${userId}
      ORDER BY conversations.id`,
  );
}

export function setEmailedSequenceNumber(database, userId, { conversationId, sequenceNumber }) {
  return executeStatement(
    database,
    sql`
      UPDATE conversations SET
        pro_emailed_sequence_number =
          CASE pro_id WHEN ${userId} THEN ${sequenceNumber} ELSE pro_emailed_sequence_number END,
        owner_emailed_sequence_number =
          CASE owner_id WHEN ${userId} THEN ${sequenceNumber} ELSE owner_emailed_sequence_number END
      WHERE id = ${conversationId}`,
  );
}
