import sql from 'sql-template-tag';
import { queryRow } from './database.js';

function buildListingQuery(listingId) {
  return sql`
    SELECT listings.owner_id AS author_id, businesses.name AS author_name, title AS listing_title,
      ARRAY[title, custom_profession_label, listings.description, address_label] AS texts,
      coalesce(nullif(listings.photo_media_ids, '{}'), businesses.photo_media_ids) AS photo_media_ids
    FROM listings JOIN businesses ON businesses.id = business_id
    WHERE listings.id = ${listingId} AND status <> 'draft' AND removed_at IS NULL`;
}

function buildMessageQuery(messageId, reporterId) {
  return sql`
    SELECT sender_id AS author_id, nullif(listings.title, '') AS listing_title, sent_at,
      CASE sender_id
        WHEN conversations.pro_id THEN (SELECT display_name FROM pro_profiles WHERE user_id = sender_id)
        WHEN conversations.owner_id THEN (SELECT name FROM businesses WHERE id = listings.business_id)
      END AS author_name,
      ARRAY[body] AS texts, ARRAY[media_id] AS photo_media_ids
    FROM messages
      JOIN conversations ON conversations.id = conversation_id
      JOIN listings ON listings.id = listing_id
    WHERE messages.id = ${messageId} AND messages.removed_at IS NULL
      AND ${reporterId} IN (conversations.pro_id, conversations.owner_id)`;
}

// A profile is included only if its professional applied or wrote to the reporter.
function buildUserQuery(userId, reporterId) {
  return sql`
    WITH portfolio AS (
      SELECT id, caption FROM media_items
      WHERE owner_id = ${userId} AND kind = 'portfolio' AND NOT is_archived
      ORDER BY sort_order
    ), pages AS (
      SELECT display_name AS name,
        ARRAY[display_name, custom_profession_label, bio, instagram_handle]
          || ARRAY(SELECT caption FROM portfolio) AS texts,
        avatar_media_id || ARRAY(SELECT id FROM portfolio) AS photo_media_ids
      FROM pro_profiles
      WHERE user_id = ${userId} AND (
        EXISTS (SELECT FROM applications WHERE pro_id = user_id AND owner_id = ${reporterId})
        OR EXISTS (
          SELECT FROM conversations
          WHERE pro_id = user_id AND owner_id = ${reporterId} AND last_message_at IS NOT NULL
        )
      )
      UNION ALL
      SELECT name, ARRAY[name, description, address_label], photo_media_ids
      FROM businesses WHERE owner_id = ${userId}
    )
    SELECT id AS author_id, (SELECT string_agg(name, ', ') FROM pages) AS author_name,
      ARRAY(SELECT unnest(texts) FROM pages) AS texts,
      ARRAY(SELECT unnest(photo_media_ids) FROM pages) AS photo_media_ids
    FROM users
    WHERE id = ${userId} AND deleted_at IS NULL AND EXISTS (SELECT FROM pages)`;
}

const TARGET_QUERY_BUILDERS = {
  listing: buildListingQuery,
  message: buildMessageQuery,
  user: buildUserQuery,
};

/**
 * Returns `{ authorId, authorName, texts, photoMediaIds, listingTitle?, sentAt? }`, or null if `reporterId`
 * cannot have seen the target. Both arrays can contain nulls. A block does not prevent a report.
 */
export function findReportTarget(database, { targetType, targetId, reporterId }) {
  return queryRow(database, TARGET_QUERY_BUILDERS[targetType](targetId, reporterId));
}
