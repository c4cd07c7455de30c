import sql, { empty } from 'sql-template-tag';
import { buildBlockedUserIdsQuery } from './blockModel.js';
import { queryRow, queryRows } from './database.js';
import { LISTING_DETAIL_COLUMNS } from './listingFragments.js';
import { buildDescendingRank } from './sortFragments.js';

const STATUS_ORDER = ['active', 'expired', 'paused', 'draft', 'closed'];
const LISTING_ORDER = sql`has_new_applicants DESC, status_rank DESC, created_at DESC, id DESC`;

// The counts omit blocked professionals and empty conversations, as the lists that they open do.
function buildCountColumns(ownerId) {
  const isCounted = sql`listing_id = listings.id AND pro_id NOT IN ${buildBlockedUserIdsQuery(ownerId)}`;
  return sql`
    (SELECT count(*) FROM applications WHERE ${isCounted}) AS applicant_count,
    (SELECT count(*) FROM applications WHERE ${isCounted} AND status = 'submitted') AS new_applicant_count,
    (SELECT count(*) FROM conversations WHERE ${isCounted} AND last_message_at IS NOT NULL) AS inquiry_count`;
}

function buildNewApplicationsQuery(ownerId) {
  return sql`(
    SELECT listing_id FROM applications
    WHERE owner_id = ${ownerId} AND status = 'submitted' AND pro_id NOT IN ${buildBlockedUserIdsQuery(ownerId)}
  )`;
}

export function findListingCounts(database, { listingId, ownerId }) {
  return queryRow(database, sql`SELECT ${buildCountColumns(ownerId)} FROM listings WHERE id = ${listingId}`);
}

function buildCursorCondition({ hasNewApplicants, status, timestamp, id }) {
  return sql`
    (has_new_applicants, status_rank, created_at, id)
      < (${hasNewApplicants}, ${buildDescendingRank(status, STATUS_ORDER)}, ${timestamp}, ${id})`;
}

/** Lists those with new applicants first, then by STATUS_ORDER, then newest first. */
export function listOwnListings(database, { ownerId, status, limit, after }) {
  return queryRows(
    database,
    sql`
      WITH sort_keys AS (
        SELECT id, created_at, id IN ${buildNewApplicationsQuery(ownerId)} AS has_new_applicants,
          ${buildDescendingRank(sql`status`, STATUS_ORDER)} AS status_rank
        FROM listings
        WHERE business_id IN (SELECT id FROM businesses WHERE owner_id = ${ownerId} AND deleted_at IS NULL)
          ${status ? sql`AND status = ${status}` : empty}
      ), page AS (
        SELECT * FROM sort_keys ${after ? sql`WHERE ${buildCursorCondition(after)}` : empty}
        ORDER BY ${LISTING_ORDER}
        LIMIT ${limit + 1}
      )
      SELECT ${LISTING_DETAIL_COLUMNS}, ${buildCountColumns(ownerId)}
      FROM page JOIN listings USING (id) JOIN businesses ON businesses.id = listings.business_id
      ORDER BY ${LISTING_ORDER}`,
  );
}

export function findDashboardCounts(database, ownerId) {
  return queryRow(
    database,
    sql`
      SELECT
        (SELECT count(*) FROM listings WHERE owner_id = ${ownerId} AND status = 'active') AS active_listing_count,
        (SELECT count(*) FROM ${buildNewApplicationsQuery(ownerId)} new_applications) AS new_applicant_count`,
  );
}
