import sql, { empty } from 'sql-template-tag';
import { buildBlockedUserIdsQuery } from './blockModel.js';
import { queryRow, queryRows } from './database.js';
import { LISTING_BASE_COLUMNS, LISTING_EXPIRY_DATE } from './listingFragments.js';

// The counts omit blocked professionals and empty conversations, as the lists that they open do.
function buildCountColumns(ownerId) {
  const isCounted = sql`listing_id = listings.id AND pro_id NOT IN ${buildBlockedUserIdsQuery(ownerId)}`;
  return sql`
    (SELECT count(*) FROM applications WHERE ${isCounted}) AS applicant_count,
    (SELECT count(*) FROM applications WHERE ${isCounted} AND status = 'submitted') AS new_applicant_count,
    (SELECT count(*) FROM conversations WHERE ${isCounted} AND last_message_at IS NOT NULL) AS inquiry_count`;
}

export function findListingCounts(database, { listingId, ownerId }) {
  return queryRow(database, sql`SELECT ${buildCountColumns(ownerId)} FROM listings WHERE id = ${listingId}`);
}

export function listOwnListings(database, { ownerId, status, limit, after }) {
  return queryRows(
    database,
    sql`
      SELECT ${LISTING_BASE_COLUMNS}, listings.title, listings.time_zone, listings.created_at,
        listings.removed_at, ${LISTING_EXPIRY_DATE} AS expires_on, ${buildCountColumns(ownerId)}
      FROM listings JOIN businesses ON businesses.id = listings.business_id
      WHERE listings.owner_id = ${ownerId} AND businesses.deleted_at IS NULL
        ${status ? sql`AND listings.status = ${status}` : empty}
        ${after ? sql`AND (listings.created_at, listings.id) < (${after.timestamp}, ${after.id})` : empty}
      ORDER BY listings.created_at DESC, listings.id DESC
      LIMIT ${limit + 1}`,
  );
}

export function findDashboardCounts(database, ownerId) {
  return queryRow(
    database,
    sql`
      SELECT
        (SELECT count(*) FROM listings WHERE owner_id = ${ownerId} AND status = 'active') AS active_listing_count,
        (
          SELECT count(*) FROM applications
          WHERE owner_id = ${ownerId} AND status = 'submitted'
            AND pro_id NOT IN ${buildBlockedUserIdsQuery(ownerId)}
        ) AS new_applicant_count`,
  );
}
