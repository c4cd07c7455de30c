import sql, { empty } from 'sql-template-tag';
import { buildNotBlockedCondition } from './blockModel.js';
import { executeStatement, queryRows } from './database.js';
import { buildListingReadableCondition, LISTING_CARD_COLUMNS } from './listingFragments.js';

/** An ended listing stays saved. A removed one, and one whose owner is suspended or blocked, is omitted. */
function buildSavedCondition(userId) {
  return sql`
    saved.user_id = ${userId} AND listings.removed_at IS NULL AND NOT listings.is_hidden
    AND ${buildNotBlockedCondition(userId, sql`listings.owner_id`)}`;
}

/** Returns 0 if the user may not read the listing, and 1 otherwise, also when it was already saved. */
export function upsertSavedListing(database, { userId, listingId }) {
  return executeStatement(
    database,
    sql`
      INSERT INTO saved_listings (user_id, listing_id)
      SELECT ${userId}, id FROM listings
      WHERE id = ${listingId} AND status <> 'draft' AND ${buildListingReadableCondition(userId)}
      ON CONFLICT (listing_id, user_id) DO UPDATE SET created_at = saved_listings.created_at`,
  );
}

export function deleteSavedListing(database, { userId, listingId }) {
  return executeStatement(
    database,
    sql`DELETE FROM saved_listings WHERE user_id = ${userId} AND listing_id = ${listingId}`,
  );
}

export async function findSavedListingIds(database, userId) {
  const rows = await queryRows(
    database,
    sql`
      SELECT listings.id
      FROM saved_listings AS saved JOIN listings ON listings.id = saved.listing_id
      WHERE ${buildSavedCondition(userId)}`,
  );
  return rows.map((row) => row.id);
}

export function findSavedListings(database, { userId, sortKey, rowCount }) {
  const cursorCondition = sortKey
    ? sql`AND (saved.created_at, saved.listing_id) < (${sortKey.timestamp}, ${sortKey.id})`
    : empty;
  return queryRows(
    database,
    sql`
      SELECT ${LISTING_CARD_COLUMNS}, saved.created_at AS saved_at,
        ${buildListingReadableCondition(userId)} AS is_readable
      FROM saved_listings AS saved
      JOIN listings ON listings.id = saved.listing_id
      JOIN businesses ON businesses.id = listings.business_id
      WHERE ${buildSavedCondition(userId)} ${cursorCondition}
      ORDER BY saved.created_at DESC, saved.listing_id DESC
      LIMIT ${rowCount}`,
  );
}
