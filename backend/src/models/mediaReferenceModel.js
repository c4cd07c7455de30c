import { PROFILE_MEDIA_KINDS } from '@chairwell/common/mediaRules.js';
import sql from 'sql-template-tag';
import { executeStatement, queryRow, queryRows } from './database.js';

/** A condition on `businesses` or `listings`. The comparison with '{}' matches the partial GIN index. */
export const CONTAINS_PHOTO = sql`
  owner_id = media_items.owner_id AND photo_media_ids <> '{}' AND photo_media_ids @> ARRAY[media_items.id]`;

export const MEDIA_IS_CURRENT_AVATAR = sql`EXISTS (SELECT FROM pro_profiles WHERE avatar_media_id = media_items.id)`;

const MEDIA_IS_SENT = sql`(
  EXISTS (SELECT FROM applications WHERE resume_media_id = media_items.id)
  OR EXISTS (SELECT FROM messages WHERE media_id = media_items.id)
)`;

const MEDIA_IS_REFERENCED = sql`(
  (kind = ANY(${PROFILE_MEDIA_KINDS}) AND NOT is_archived)
  OR ${MEDIA_IS_SENT}
  OR ${MEDIA_IS_CURRENT_AVATAR}
  OR EXISTS (SELECT FROM businesses WHERE ${CONTAINS_PHOTO})
  OR EXISTS (SELECT FROM listings WHERE ${CONTAINS_PHOTO})
)`;

/** Returns `{ ownerId, kind, storageKey, isSent }`, or null. A sent item is in an application or a message. */
export function lockMediaItem(transaction, mediaId) {
  return queryRow(
    transaction,
    sql`
      SELECT owner_id, kind, storage_key, ${MEDIA_IS_SENT} AS is_sent FROM media_items
      WHERE id = ${mediaId}
      FOR UPDATE`,
  );
}

/** Excludes recent items, which an open form or a queued message may be about to reference. */
export function listUnreferencedMediaItems(database) {
  return queryRows(
    database,
    sql`SELECT id FROM media_items WHERE created_at < now() - interval '1 day' AND NOT ${MEDIA_IS_REFERENCED}`,
  );
}

/** Returns `{ storageKey }`, or null if the item is absent or still referenced. */
export function deleteMediaItemIfUnreferenced(transaction, mediaId) {
  return queryRow(
    transaction,
    sql`DELETE FROM media_items WHERE id = ${mediaId} AND NOT ${MEDIA_IS_REFERENCED} RETURNING storage_key`,
  );
}

/** Removes `mediaId` from the profile, businesses and listings of `ownerId`. */
export async function detachMediaItem(transaction, { mediaId, ownerId }) {
  await executeStatement(
    transaction,
    sql`UPDATE pro_profiles SET avatar_media_id = NULL WHERE avatar_media_id = ${mediaId}`,
  );
  for (const table of [sql`businesses`, sql`listings`]) {
    await executeStatement(
      transaction,
      sql`
        UPDATE ${table} SET photo_media_ids = array_remove(photo_media_ids, ${mediaId})
        WHERE owner_id = ${ownerId} AND ${mediaId} = ANY(photo_media_ids)`,
    );
  }
}

export function deleteUserMediaItems(database, ownerId) {
  return executeStatement(database, sql`DELETE FROM media_items WHERE owner_id = ${ownerId}`);
}
