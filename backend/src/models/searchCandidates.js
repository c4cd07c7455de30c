import { KM_PER_LATITUDE_DEGREE } from '@chairwell/common/distance.js';
import sql, { join } from 'sql-template-tag';
import { queryRow } from './database.js';
import { ACTIVE_KIND_CONDITIONS, buildBoundingCondition, buildFilterConditions } from './searchConditions.js';

const MIN_CANDIDATE_LIMIT = 3000;
const CANDIDATES_PER_ROW = 30;

function getCandidateLimit({ rowCount }) {
  return Math.max(MIN_CANDIDATE_LIMIT, rowCount * CANDIDATES_PER_ROW);
}

/** The subquery makes a prepared plan compute the position once, instead of once per row. */
export function buildOrigin({ lat, lng }) {
  return sql`(SELECT convert_to_position(${lat}, ${lng}))`;
}

function buildChordDistance(criteria) {
  return sql`(listings.position <-> ${buildOrigin(criteria)})`;
}

function buildCursorCondition({ criteria, sortKey }) {
  if (!sortKey) {
    return sql`true`;
  }
  const chordDistance = buildChordDistance(criteria);
  const { chordKm, publishedAt, id } = sortKey;
  return sql`
    ${chordDistance} >= ${chordKm}
    AND (${chordDistance} > ${chordKm} OR (listings.published_at, listings.id) < (${publishedAt}, ${id}))`;
}

/** Returns the conditions that the GiST indexes cover, and the cursor's. */
function buildNearestCondition(search) {
  const { kind, radiusKm, profession } = search.criteria;
  const conditions = [
    ACTIVE_KIND_CONDITIONS[kind],
    buildBoundingCondition(buildOrigin(search.criteria), radiusKm),
    ...buildFilterConditions({ kind, profession }),
    buildCursorCondition(search),
  ];
  return join(conditions, ' AND ');
}

/**
 * Selects the nearest listings, which a GiST index streams in distance order until the page is full. The limit
 * is a subquery, because the planner underestimates a dense area and would sort all of it under a known limit.
 */
export function buildNearestCandidates(search) {
  return sql`
    SELECT *, ${buildChordDistance(search.criteria)} AS chord_km
    FROM listings
    WHERE ${buildNearestCondition(search)}
    ORDER BY chord_km
    FETCH FIRST (SELECT ${getCandidateLimit(search)}::integer) ROWS WITH TIES`;
}

/** Returns whether the area has more listings than `buildNearestCandidates` is sure to select. */
export async function hasFartherCandidates(database, search) {
  const row = await queryRow(
    database,
    sql`SELECT FROM listings WHERE ${buildNearestCondition(search)} OFFSET ${getCandidateLimit(search)} LIMIT 1`,
  );
  return row !== null;
}

/** The keyword index holds each latitude in tenths of a degree, as an array because GIN indexes no scalar. */
function buildLatitudeBandCondition(minLat, maxLat) {
  const [firstBand, lastBand] = [Math.floor(minLat * 10), Math.floor(maxLat * 10)];
  const bands = Array.from({ length: lastBand - firstBand + 1 }, (_, index) => firstBand + index);
  return sql`ARRAY[floor(listings.lat * 10)] && ${bands}`;
}

/**
 * Selects the listings at the area's latitudes that pass the filters, from the keyword or the filter index.
 * OFFSET 0 keeps the planner from pushing the caller's conditions down into a GiST scan of the whole area.
 */
export function buildFilteredCandidates(search) {
  const { kind, lat, radiusKm, query } = search.criteria;
  // The extra metre keeps a listing that is exactly on the radius.
  const radiusDegrees = (radiusKm + 0.001) / KM_PER_LATITUDE_DEGREE;
  const [minLat, maxLat] = [lat - radiusDegrees, lat + radiusDegrees];
  const conditions = [
    ACTIVE_KIND_CONDITIONS[kind],
    query ? buildLatitudeBandCondition(minLat, maxLat) : sql`listings.lat BETWEEN ${minLat} AND ${maxLat}`,
    ...buildFilterConditions(search.criteria),
  ];
  return sql`
    SELECT *, ${buildChordDistance(search.criteria)} AS chord_km
    FROM listings
    WHERE id = ANY(ARRAY(SELECT id FROM listings WHERE ${join(conditions, ' AND ')}))
      AND ${buildCursorCondition(search)}
    OFFSET 0`;
}
