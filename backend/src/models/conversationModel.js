import { MAX_PAGE_SIZE } from '@chairwell/common/limits.js';
import sql, { empty, raw } from 'sql-template-tag';
import { buildNotBlockedCondition } from './blockModel.js';
import { executeStatement, queryRow, queryRows } from './database.js';
import { LISTING_IS_VISIBLE } from './listingFragments.js';

const PREVIEW_LENGTH = 140;

const COUNTERPART_JSON = sql`
  json_build_object(
    'id', users.id,
    'isDeleted', users.deleted_at IS NOT NULL,
    'name', CASE
      WHEN users.deleted_at IS NOT NULL THEN NULL
      WHEN participant.role = 'pro' THEN nullif(businesses.name, '')
      ELSE pro_profiles.display_name
    END,
    'avatarMediaId', CASE
      WHEN users.deleted_at IS NOT NULL THEN NULL
      WHEN participant.role = 'pro' THEN businesses.photo_media_ids[1]
      ELSE pro_profiles.avatar_media_id
    END
  )`;

const LISTING_JSON = sql`
  json_build_object(
    'id', listings.id,
    'businessId', listings.business_id,
    'kind', listings.kind,
    'title', CASE WHEN listings.removed_at IS NULL THEN listings.title END,
    'isVisible', ${LISTING_IS_VISIBLE}
  )`;

const LAST_MESSAGE_JSON = sql`(
  SELECT json_build_object(
    'id', id, 'sequenceNumber', sequence_number, 'senderId', sender_id,
    'body', left(body, ${PREVIEW_LENGTH}), 'mediaId', media_id, 'removedAt', removed_at
  )
  FROM messages
  WHERE conversation_id = conversations.id AND sequence_number = conversations.last_sequence_number
)`;

/** Selects the Conversation entity for each row of `participantQuery`, as that participant sees it. */
function buildConversationQuery(participantQuery) {
  return sql`
    SELECT conversations.id, listing_id, pro_id, conversations.owner_id, last_message_at, pro_unread,
      owner_unread, participant.last_activity_at, participant.role, unread_count, read_sequence_number,
      counterpart_read_sequence_number,
      ${COUNTERPART_JSON} AS counterpart, ${LISTING_JSON} AS listing, ${LAST_MESSAGE_JSON} AS last_message
    FROM (${participantQuery}) AS participant
    JOIN conversations ON conversations.id = conversation_id
    JOIN listings ON listings.id = listing_id
    JOIN businesses ON businesses.id = business_id
    JOIN users ON users.id = counterpart_id
    LEFT JOIN pro_profiles ON pro_profiles.user_id = pro_id
    ORDER BY participant.last_activity_at DESC, conversation_id DESC`;
}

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
