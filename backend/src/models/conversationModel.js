import { MAX_PAGE_SIZE } from '@chairwell/common/limits.js';
import sql, { empty, raw } from 'sql-template-tag';
import { buildNotBlockedCondition } from './blockModel.js';
import { buildConversationQuery } from './conversationFragments.js';
import { executeStatement, queryRow, queryRows } from './database.js';
import { LISTING_IS_VISIBLE } from './listingFragments.js';

function buildParticipantQuery(userId) {
  return sql`
    SELECT * FROM conversation_participants
    WHERE user_id = ${userId} AND ${buildNotBlockedCondition(userId, sql`counterpart_id`)}`;
}

export function findConversation(database, { conversationId, userId }) {
  return queryRow(
    database,
    buildConversationQuery(sql`${buildParticipantQuery(userId)} AND conversation_id = ${conversationId}`),
  );
}

export function listConversations(database, { userId, sortKey, limit }) {
  // The literal LIMIT bounds the row estimate. Without it, PostgreSQL replans on every call, which costs more
  // than the execution.
  return queryRows(
    database,
    buildConversationQuery(sql`
      SELECT * FROM (
        ${buildParticipantQuery(userId)} AND is_listed
          ${sortKey ? sql`AND (last_activity_at, conversation_id) < (${sortKey.timestamp}, ${sortKey.id})` : empty}
        ORDER BY last_activity_at DESC, conversation_id DESC
        LIMIT ${raw(String(MAX_PAGE_SIZE + 1))}
      ) AS largest_page
      LIMIT ${limit + 1}`),
  );
}

/** Returns what decides whether `proId` and a listing's owner may converse, or null if either blocks the other. */
export function findConversationContext(database, { listingId, proId }) {
  return queryRow(
    database,
    sql`
      SELECT listings.owner_id, listings.status AS listing_status, ${LISTING_IS_VISIBLE} AS is_listing_visible,
        conversations.id AS conversation_id, last_message_at IS NOT NULL AS has_messages,
        EXISTS (SELECT FROM pro_profiles WHERE user_id = ${proId}) AS has_profile,
        EXISTS (
          SELECT FROM applications WHERE pro_id = ${proId} AND listing_id = listings.id
        ) AS has_applied_to_listing,
        EXISTS (
          SELECT FROM applications WHERE pro_id = ${proId} AND owner_id = listings.owner_id
        ) AS has_applied_to_owner
      FROM listings LEFT JOIN conversations ON listing_id = listings.id AND pro_id = ${proId}
      WHERE listings.id = ${listingId} AND ${buildNotBlockedCondition(proId, sql`listings.owner_id`)}`,
  );
}

/** Returns the id of the conversation for the listing and professional, which is created if absent. */
export async function upsertConversation(database, { listingId, proId, ownerId, creatorRole }) {
  const conversation = await queryRow(
    database,
    sql`
      INSERT INTO conversations (listing_id, pro_id, owner_id, creator_role)
      VALUES (${listingId}, ${proId}, ${ownerId}, ${creatorRole})
      ON CONFLICT (listing_id, pro_id) DO UPDATE SET creator_role = conversations.creator_role
      RETURNING id`,
  );
  return conversation.id;
}

export function lockConversation(transaction, conversationId) {
  return executeStatement(
    transaction,
    sql`SELECT FROM conversations WHERE id = ${conversationId} FOR NO KEY UPDATE`,
  );
}
