import sql from 'sql-template-tag';
import { queryRows } from './database.js';
import { LISTING_CARD_COLUMNS } from './listingFragments.js';
import {
  buildFilteredCandidates,
  buildNearestCandidates,
  buildOrigin,
  hasFartherCandidates,
} from './searchCandidates.js';
import { buildFilterConditions, buildMatchCondition } from './searchConditions.js';

function buildSearchCondition({ viewerId, criteria }) {
  return buildMatchCondition({
    kind: criteria.kind,
    origin: buildOrigin(criteria),
    radiusKm: criteria.radiusKm,
    viewerId,
    filterConditions: buildFilterConditions(criteria),
  });
}

/**
 * `matches` is ordered by distance alone, which an index provides without a sort. WITH TIES adds the other
 * listings at the last distance, so that `page` can order them by age.
 */
export function buildPageStatement(search, candidates) {
  return sql`
    WITH matches AS (
      SELECT id, published_at, chord_km
      FROM (${candidates}) AS listings
      WHERE ${buildSearchCondition(search)}
      ORDER BY chord_km
      FETCH FIRST (${search.rowCount}) ROWS WITH TIES
    ), page AS (
      SELECT * FROM matches ORDER BY chord_km, published_at DESC, id DESC LIMIT ${search.rowCount}
    )
    SELECT ${LISTING_CARD_COLUMNS}, page.chord_km,
      compute_distance_km(listings.position, ${buildOrigin(search.criteria)}) AS distance_km
    FROM page JOIN listings ON listings.id = page.id JOIN businesses ON businesses.id = listings.business_id
    ORDER BY page.chord_km, page.published_at DESC, page.id DESC`;
}

function buildPinStatement(search, candidates) {
  return sql`
    SELECT id, lat, lng, kind, currency, pay_type, pay_min, pay_max, rent_amount, rent_period
    FROM (${candidates}) AS listings
    WHERE ${buildSearchCondition(search)}
    ORDER BY chord_km
    LIMIT ${search.rowCount}`;
}

/**
 * Most searches find `rowCount` matches among the nearest listings. A selective search in a dense area does
 * not, and then starts from its filters instead of reading every listing in the radius.
 */
async function findMatches(database, search, buildStatement) {
  const rows = await queryRows(database, buildStatement(search, buildNearestCandidates(search)));
  if (rows.length === search.rowCount || !(await hasFartherCandidates(database, search))) {
    return rows;
  }
  return queryRows(database, buildStatement(search, buildFilteredCandidates(search)));
}

/** `search` is `{ viewerId, criteria, rowCount, sortKey? }`. */
export function findNearestListings(database, search) {
  return findMatches(database, search, buildPageStatement);
}

export function findNearestPins(database, search) {
  return findMatches(database, search, buildPinStatement);
}
