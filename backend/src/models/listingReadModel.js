import sql, { empty } from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';
import {
  buildListingReadableCondition,
  LISTING_CARD_COLUMNS,
  LISTING_DETAIL_COLUMNS,
  LISTING_IS_VISIBLE,
} from './listingFragments.js';

export function findReadableListing(database, { listingId, viewerId }) {
  return queryRow(
    database,
    sql`
      SELECT ${LISTING_DETAIL_COLUMNS},
        EXISTS (SELECT FROM saved_listings WHERE user_id = ${viewerId} AND listing_id = listings.id) AS is_saved,
        (
          SELECT json_build_object('id', id, 'status', status) FROM applications
          WHERE listing_id = listings.id AND pro_id = ${viewerId}
        ) AS application
      FROM listings JOIN businesses ON businesses.id = listings.business_id
      WHERE listings.id = ${listingId} AND ${buildListingReadableCondition(viewerId)}`,
  );
}

export function listVisibleBusinessListings(database, { businessId, limit, after }) {
  return queryRows(
    database,
    sql`
      SELECT ${LISTING_CARD_COLUMNS}
      FROM listings JOIN businesses ON businesses.id = listings.business_id
      WHERE listings.business_id = ${businessId} AND ${LISTING_IS_VISIBLE}
        ${after ? sql`AND (listings.published_at, listings.id) < (${after.timestamp}, ${after.id})` : empty}
      ORDER BY listings.published_at DESC, listings.id DESC
      LIMIT ${limit + 1}`,
  );
}

export async function isListingOwner(database, { listingId, ownerId }) {
  const statement = sql`SELECT FROM listings WHERE id = ${listingId} AND owner_id = ${ownerId}`;
  return (await queryRow(database, statement)) !== null;
}
