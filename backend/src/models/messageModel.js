import sql, { empty } from 'sql-template-tag';
import { executeStatement, queryRow, queryRows } from './database.js';

const MESSAGE_COLUMNS = sql`
  messages.id, conversation_id, sequence_number, sender_id, client_id, body, media_id, sent_at, removed_at`;

export function findMessageByClientId(database, { senderId, clientId }) {
  return queryRow(
    database,
    sql`SELECT ${MESSAGE_COLUMNS} FROM messages WHERE sender_id = ${senderId} AND client_id = ${clientId}`,
  );
}

/** Also counts the message as unread. The UPDATE's row lock serializes the conversation's sequence numbers. */
export function insertMessage(database, { conversationId, senderId, clientId, body, mediaId }) {
  return queryRow(
    database,
    sql`
      WITH conversation AS (
        UPDATE conversations SET
          last_sequence_number = last_sequence_number + 1,
          last_message_at = greatest(last_message_at, clock_timestamp()),
          pro_unread = pro_unread + (pro_id <> ${senderId})::integer,
          owner_unread = owner_unread + (owner_id <> ${senderId})::integer
        WHERE id = ${conversationId}
        RETURNING id, last_sequence_number, last_message_at
      )
      INSERT INTO messages (conversation_id, sequence_number, sent_at, sender_id, client_id, body, media_id)
      SELECT id, last_sequence_number, last_message_at, ${senderId}, ${clientId}, ${body}, ${mediaId}
      FROM conversation
      RETURNING ${MESSAGE_COLUMNS}`,
  );
}

/** Returns the newest first, or the oldest first with `afterSequenceNumber`. */
export function listMessages(database, { conversationId, afterSequenceNumber, beforeSequenceNumber, limit }) {
  const isAscending = afterSequenceNumber !== undefined;
  return queryRows(
    database,
    sql`
      SELECT ${MESSAGE_COLUMNS} FROM messages
      WHERE conversation_id = ${conversationId}
        ${isAscending ? sql`AND sequence_number > ${afterSequenceNumber}` : empty}
        ${beforeSequenceNumber === undefined ? empty : sql`AND sequence_number < ${beforeSequenceNumber}`}
      ORDER BY sequence_number ${isAscending ? sql`ASC` : sql`DESC`}
      LIMIT ${limit + 1}`,
  );
}

/** Returns the emptied message with its conversation's `participantIds`, or null. */
export function clearMessageContent(database, messageId) {
  return queryRow(
    database,
    sql`
      UPDATE messages SET body = '', media_id = NULL, removed_at = now()
      FROM conversations
      WHERE messages.id = ${messageId} AND removed_at IS NULL AND conversations.id = conversation_id
      RETURNING ${MESSAGE_COLUMNS}, ARRAY[pro_id, owner_id] AS participant_ids`,
  );
}

export function clearMessageSender(database, senderId) {
  return executeStatement(
    database,
    sql`UPDATE messages SET sender_id = NULL, media_id = NULL WHERE sender_id = ${senderId}`,
  );
}
