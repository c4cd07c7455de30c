import sql from 'sql-template-tag';
import { buildBlockedUserIdsQuery, buildNotBlockedCondition } from './blockModel.js';
import { queryRow } from './database.js';

const READ_STATE_COLUMNS = {
  pro: { readColumn: sql`pro_read_sequence_number`, unreadColumn: sql`pro_unread` },
  owner: { readColumn: sql`owner_read_sequence_number`, unreadColumn: sql`owner_unread` },
};

/** Returns the side of `userId` in the conversation, or null if the user is not a participant. */
export function findParticipant(database, { conversationId, userId }) {
  return queryRow(
    database,
    sql`
      SELECT participant.role, counterpart_id, users.deleted_at IS NOT NULL AS is_counterpart_deleted,
        users.suspended_at IS NOT NULL AS is_counterpart_suspended,
        NOT ${buildNotBlockedCondition(userId, sql`counterpart_id`)} AS is_blocked
      FROM conversation_participants AS participant JOIN users ON users.id = counterpart_id
      WHERE conversation_id = ${conversationId} AND user_id = ${userId}`,
  );
}

/** Returns `totalUnreadCount` over all unblocked conversations, and the `unreadCount` of `conversationId`. */
export function countUnreadMessages(database, { userId, conversationId = null }) {
  return queryRow(
    database,
    sql`
      SELECT coalesce(sum(unread_count) FILTER (WHERE conversation_id = ${conversationId}), 0) AS unread_count,
        coalesce(sum(unread_count), 0) AS total_unread_count
      FROM conversation_participants
      WHERE user_id = ${userId} AND unread_count > 0 AND counterpart_id NOT IN ${buildBlockedUserIdsQuery(userId)}`,
  );
}

/**
 * Advances the read position to `sequenceNumber`, never backwards or past the last message. The conversation
 * must already be locked, or the count can miss a concurrent message.
 */
export function advanceReadPosition(transaction, { conversationId, userId, role, sequenceNumber }) {
  const { readColumn, unreadColumn } = READ_STATE_COLUMNS[role];
  const readPosition = sql`greatest(${readColumn}, least(${sequenceNumber}, last_sequence_number))`;
  return queryRow(
    transaction,
    sql`
      UPDATE conversations SET
        ${readColumn} = ${readPosition},
        ${unreadColumn} = (
          SELECT count(*) FROM messages
          WHERE conversation_id = conversations.id AND sequence_number > ${readPosition}
            AND sender_id IS DISTINCT FROM ${userId}
        )
      WHERE id = ${conversationId}
      RETURNING id AS conversation_id, ${readColumn} AS sequence_number`,
  );
}
