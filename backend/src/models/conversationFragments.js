import sql from 'sql-template-tag';
import { LISTING_IS_VISIBLE } from './listingFragments.js';

const PREVIEW_LENGTH = 140;

const COUNTERPART_JSON = sql`
  json_build_object(
    'id', users.id,
    'isDeleted', users.deleted_at IS NOT NULL,
    'isSuspended', users.suspended_at IS NOT NULL,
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
export function buildConversationQuery(participantQuery) {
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
