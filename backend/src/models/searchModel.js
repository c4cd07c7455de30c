import sql, { empty } from 'sql-template-tag';
import { queryRows } from './database.js';
import { LISTING_CARD_COLUMNS } from './listingFragments.js';
import { buildMatchCondition, SEARCH_FILTERS } from './searchConditions.js';

/** The subquery makes a prepared plan compute the position once, instead of once per row. */
function buildOrigin({ lat, lng }) {
  return sql`(SELECT convert_to_position(${lat}, ${lng}))`;
}

function buildChordDistance(criteria) {
  return sql`(listings.position <-> ${buildOrigin(criteria)})`;
}

function buildCriteriaCondition(viewerId, criteria) {
  const { kind, radiusKm } = criteria;
  const filterConditions = Object.entries(SEARCH_FILTERS)
    .filter(([name]) => name in criteria)
    .map(([name, filter]) => filter.buildCondition(criteria[name], kind));
  return buildMatchCondition({ kind, origin: buildOrigin(criteria), radiusKm, viewerId, filterConditions });
}

function buildCursorCondition(chordDistance, { chordKm, publishedAt, id }) {
  return sql`
    AND ${chordDistance} >= ${chordKm}
    AND (${chordDistance} > ${chordKm} OR (listings.published_at, listings.id) < (${publishedAt}, ${id}))`;
}

/**
 * The inner query orders by distance alone, which the GiST index provides without a sort. WITH TIES adds the
 * other listings at the last distance, so that the outer query can order them by age.
 */
export function buildSearchStatement({ viewerId, criteria, sortKey, rowCount }) {
  const chordDistance = buildChordDistance(criteria);
  return sql`
    WITH nearest AS (
      SELECT listings.id, listings.published_at, ${chordDistance} AS chord_km
      FROM listings
      WHERE ${buildCriteriaCondition(viewerId, criteria)}
        ${sortKey ? buildCursorCondition(chordDistance, sortKey) : empty}
      ORDER BY chord_km
      FETCH FIRST (${rowCount}) ROWS WITH TIES
    ), page AS (
      SELECT * FROM nearest ORDER BY chord_km, published_at DESC, id DESC LIMIT ${rowCount}
    )
    SELECT ${LISTING_CARD_COLUMNS}, page.chord_km,
      compute_distance_km(listings.position, ${buildOrigin(criteria)}) AS distance_km
    FROM page JOIN listings ON listings.id = page.id JOIN businesses ON businesses.id = listings.business_id
    ORDER BY page.chord_km, page.published_at DESC, page.id DESC`;
}

export function findNearestListings(database, search) {
  return queryRows(database, buildSearchStatement(search));
}

export function findNearestPins(database, { viewerId, criteria, rowCount }) {
  return queryRows(
    database,
    sql`
      SELECT id, lat, lng, kind, currency, pay_type, pay_min, pay_max, rent_amount, rent_period
      FROM listings
      WHERE ${buildCriteriaCondition(viewerId, criteria)}
      ORDER BY ${buildChordDistance(criteria)}
      LIMIT ${rowCount}`,
  );
}
