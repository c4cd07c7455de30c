import { PROFILE_MEDIA_KINDS } from '@chairwell/common/mediaRules.js';
import sql from 'sql-template-tag';
import { buildNotBlockedCondition } from './blockModel.js';
import { queryRow, queryRows } from './database.js';
import { buildBusinessReadableCondition, buildListingReadableCondition } from './listingFragments.js';
import { MEDIA_ITEM_COLUMNS } from './mediaModel.js';
import { CONTAINS_PHOTO, MEDIA_IS_CURRENT_AVATAR } from './mediaReferenceModel.js';
import { buildCredentialsReadableCondition, buildProfileReadableCondition } from './profileFragments.js';

const OWNER_ID = sql`media_items.owner_id`;

function buildResumeReceivedCondition(viewerId) {
  return sql`
    EXISTS (
      SELECT FROM applications
      WHERE resume_media_id = media_items.id AND owner_id = ${viewerId} AND status <> 'withdrawn'
    )`;
}

/** For each kind, builds the condition on `media_items` under which a user other than the owner may read it. */
const CONDITION_BUILDERS = {
  avatar: (viewerId) =>
    sql`${buildProfileReadableCondition(OWNER_ID, viewerId)} AND ${MEDIA_IS_CURRENT_AVATAR}`,
  portfolio: (viewerId) => buildProfileReadableCondition(OWNER_ID, viewerId),
  certification: (viewerId) => sql`
    ${buildProfileReadableCondition(OWNER_ID, viewerId)} AND ${buildCredentialsReadableCondition(OWNER_ID, viewerId)}`,
  resume: (viewerId) => sql`
    ${buildProfileReadableCondition(OWNER_ID, viewerId)} AND ${buildResumeReceivedCondition(viewerId)}`,
  business: (viewerId) => sql`
    EXISTS (SELECT FROM businesses WHERE ${CONTAINS_PHOTO} AND ${buildBusinessReadableCondition(viewerId)})
    OR EXISTS (SELECT FROM listings WHERE ${CONTAINS_PHOTO} AND ${buildListingReadableCondition(viewerId)})`,
  chat: (viewerId) => sql`
    ${buildNotBlockedCondition(OWNER_ID, viewerId)}
    AND EXISTS (SELECT FROM users WHERE id = ${OWNER_ID} AND deleted_at IS NULL)
    AND EXISTS (
      SELECT FROM messages JOIN conversations ON conversations.id = messages.conversation_id
      WHERE messages.media_id = media_items.id AND ${viewerId} IN (conversations.pro_id, conversations.owner_id)
    )`,
};

export function findStoredMediaItem(database, mediaId) {
  return queryRow(
    database,
    sql`SELECT ${MEDIA_ITEM_COLUMNS}, storage_key FROM media_items WHERE id = ${mediaId}`,
  );
}

export async function isMediaItemShared(database, { id, kind }, viewerId) {
  const condition = CONDITION_BUILDERS[kind](viewerId);
  return (
    (await queryRow(database, sql`SELECT id FROM media_items WHERE id = ${id} AND (${condition})`)) !== null
  );
}

/** Returns the items that `viewerId` may read. The caller has checked that the profile itself is readable. */
export function listProfileMediaItems(database, { userId, viewerId }) {
  const resumeCondition = userId === viewerId ? sql`NOT is_archived` : buildResumeReceivedCondition(viewerId);
  return queryRows(
    database,
    sql`
      SELECT ${MEDIA_ITEM_COLUMNS} FROM media_items
      WHERE owner_id = ${userId} AND kind = ANY(${PROFILE_MEDIA_KINDS})
        AND (kind <> 'certification' OR ${buildCredentialsReadableCondition(userId, viewerId)})
        AND (kind <> 'resume' OR ${resumeCondition})
      ORDER BY kind, sort_order, id`,
  );
}
