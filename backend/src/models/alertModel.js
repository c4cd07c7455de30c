import sql, { join, raw } from 'sql-template-tag';
import { executeStatement, queryRow, queryRows } from './database.js';
import { buildMatchCondition, SEARCH_FILTERS } from './searchConditions.js';

const FILTER_ENTRIES = Object.entries(SEARCH_FILTERS);
const FILTER_COLUMN_DEFINITIONS = join(FILTER_ENTRIES.map(([name, { type }]) => raw(`"${name}" ${type}`)));

function buildSavedSearchCondition(kind) {
  return buildMatchCondition({
    kind,
    origin: sql`saved_searches.position`,
    radiusKm: sql`saved_searches.radius_km`,
    viewerId: sql`saved_searches.user_id`,
    filterConditions: FILTER_ENTRIES.map(([name, filter]) => {
      const column = raw(`filter_values."${name}"`);
      return sql`(${column} IS NULL OR ${filter.buildCondition(column, kind)})`;
    }),
  });
}

export function insertPendingAlert(database, listingId) {
  return executeStatement(
    database,
    sql`INSERT INTO pending_listing_alerts (listing_id) VALUES (${listingId})`,
  );
}

/** Dequeues the oldest listing that no other worker holds. Returns `{ id, kind, ownerId }`, or null. */
export function claimPendingListing(transaction) {
  return queryRow(
    transaction,
    sql`
      DELETE FROM pending_listing_alerts AS pending USING listings
      WHERE listings.id = pending.listing_id
        AND pending.id = (SELECT id FROM pending_listing_alerts ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED)
      RETURNING listings.id, listings.kind, listings.owner_id`,
  );
}

/**
 * Records an alert for each professional with a matching search that was saved before `listing` was published.
 * Returns the ids of those who had no alert for it yet.
 */
export async function insertSentAlerts(transaction, listing) {
  const rows = await queryRows(
    transaction,
    sql`
      INSERT INTO sent_listing_alerts (user_id, listing_id)
      SELECT DISTINCT users.id, listings.id
      FROM listings, saved_searches
      CROSS JOIN jsonb_to_record(saved_searches.filters) AS filter_values (${FILTER_COLUMN_DEFINITIONS})
      JOIN users ON users.id = saved_searches.user_id
      WHERE listings.id = ${listing.id} AND saved_searches.kind = listings.kind
        AND saved_searches.created_at <= listings.published_at
        AND users.role = 'pro' AND users.suspended_at IS NULL AND users.deleted_at IS NULL
        AND ${buildSavedSearchCondition(listing.kind)}
      ORDER BY users.id
      ON CONFLICT DO NOTHING
      RETURNING user_id`,
  );
  return rows.map((row) => row.userId);
}
