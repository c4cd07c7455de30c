import { RENT_PERIODS_PER_WEEK } from '@chairwell/common/rent.js';
import sql, { join, raw } from 'sql-template-tag';
import { buildNotBlockedCondition } from './blockModel.js';
import { LISTING_IS_VISIBLE } from './listingFragments.js';

// One millimetre absorbs the floating-point error of a listing exactly on the radius.
const RADIUS_TOLERANCE_KM = sql`0.000001`;

// A prepared plan can use a partial index only if its predicate appears with literals.
export const ACTIVE_KIND_CONDITIONS = {
  job: sql`listings.kind = 'job' AND listings.status = 'active'`,
  rental: sql`listings.kind = 'rental' AND listings.status = 'active'`,
};

const WEEKLY_RENT = sql`round(listings.rent_amount * CASE listings.rent_period ${join(
  Object.entries(RENT_PERIODS_PER_WEEK).map(([period, factor]) => raw(`WHEN '${period}' THEN ${factor}`)),
  ' ',
)} END, 2)`;

function buildProfessionCondition(professions, kind) {
  if (kind === 'rental') {
    return sql`(listings.profession IS NULL OR listings.profession = ANY(${professions}))`;
  }
  // A GiST index returns rows in distance order under `=`, but not under `= ANY`.
  return Array.isArray(professions) && professions.length === 1
    ? sql`listings.profession = ${professions[0]}`
    : sql`listings.profession = ANY(${professions})`;
}

/** The subquery makes a prepared plan parse `query` once, instead of once per row. */
function buildKeywordCondition(query) {
  return sql`listings.keywords @@ (SELECT build_keyword_query(${query}))`;
}

function buildAvailableByCondition(date) {
  return sql`(listings.available_from IS NULL OR listings.available_from <= ${date})`;
}

function defineEnumFilter(column) {
  return { type: 'text[]', buildCondition: (values) => sql`${column} = ANY(${values})` };
}

/**
 * The optional search parameters. `buildCondition(value, kind)` takes the request's value in a search, and an
 * `sql` column of the given `type` when saved searches are matched.
 */
export const SEARCH_FILTERS = {
  query: { type: 'text', buildCondition: buildKeywordCondition },
  profession: { type: 'text[]', buildCondition: buildProfessionCondition },
  employmentType: defineEnumFilter(sql`listings.employment_type`),
  experienceLevel: defineEnumFilter(sql`listings.experience_level`),
  payType: defineEnumFilter(sql`listings.pay_type`),
  spaceType: defineEnumFilter(sql`listings.space_type`),
  postedWithinDays: {
    type: 'integer',
    buildCondition: (dayCount) => sql`listings.published_at >= now() - make_interval(days => ${dayCount})`,
  },
  minPay: {
    type: 'numeric',
    buildCondition: (amount) => sql`coalesce(listings.pay_max, listings.pay_min) >= ${amount}`,
  },
  maxWeeklyRent: { type: 'numeric', buildCondition: (amount) => sql`${WEEKLY_RENT} <= ${amount}` },
  amenities: { type: 'text[]', buildCondition: (amenities) => sql`listings.amenities @> ${amenities}` },
  availableBy: { type: 'date', buildCondition: buildAvailableByCondition },
  startDate: {
    type: 'date',
    buildCondition: (date) => sql`(listings.available_until IS NULL OR listings.available_until >= ${date})`,
  },
  endDate: { type: 'date', buildCondition: buildAvailableByCondition },
};

/** Returns the condition of each filter that `criteria` sets. */
export function buildFilterConditions(criteria) {
  return Object.entries(SEARCH_FILTERS)
    .filter(([name]) => criteria[name] !== undefined)
    .map(([name, filter]) => filter.buildCondition(criteria[name], criteria.kind));
}

/** Holds within the cube that encloses the radius. Unlike the radius itself, a GiST index can search it. */
export function buildBoundingCondition(origin, radiusKm) {
  return sql`listings.position <@ cube_enlarge(${origin}, ${radiusKm}, 3)`;
}

/**
 * Returns the SQL condition under which a row of `listings` matches a search, for results and alerts alike.
 * `origin` is an `sql` position. `radiusKm` and `viewerId` are values or `sql` columns.
 */
export function buildMatchCondition({ kind, origin, radiusKm, viewerId, filterConditions }) {
  const conditions = [
    ACTIVE_KIND_CONDITIONS[kind],
    ...filterConditions,
    LISTING_IS_VISIBLE,
    buildBoundingCondition(origin, radiusKm),
    sql`compute_distance_km(listings.position, ${origin}) <= ${radiusKm}::float8 + ${RADIUS_TOLERANCE_KM}`,
    buildNotBlockedCondition(viewerId, sql`listings.owner_id`),
  ];
  return join(conditions, ' AND ');
}
