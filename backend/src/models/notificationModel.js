import sql from 'sql-template-tag';
import { buildNotBlockedCondition } from './blockModel.js';
import { queryRow } from './database.js';

/** Returns the new notification, or null if there is a block between `userId` and `actorId`. */
export function insertNotification(
  database,
  { userId, actorId, type, listingId, applicationId, conversationId, details = {} },
) {
  return queryRow(
    database,
    sql`
      INSERT INTO notifications (user_id, actor_id, type, listing_id, application_id, conversation_id, details)
      SELECT ${userId}, ${actorId}, ${type}, ${listingId}, ${applicationId}, ${conversationId}, ${details}
      WHERE ${buildNotBlockedCondition(userId, actorId)}
      RETURNING id, type, listing_id, application_id, conversation_id, details, created_at, read_at`,
  );
}
