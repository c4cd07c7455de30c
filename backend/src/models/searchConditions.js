import { RENT_PERIODS_PER_WEEK } from '@chairwell/common/rent.js';
import sql, { join, raw } from 'sql-template-tag';
import { buildNotBlockedCondition } from './blockModel.js';
import { LISTING_IS_VISIBLE } from './listingFragments.js';

// One millimetre absorbs the floating-point error of a listing exactly on the radius.
const RADIUS_TOLERANCE_KM = sql`0.000001`;

// A prepared plan can use a partial index only if `kind` is a literal.
const KIND_CONDITIONS = { job: sql`listings.kind = 'job'`, rental: sql`listings.kind = 'rental'` };

const WEEKLY_RENT = sql`round(listings.rent_amount * CASE listings.rent_period ${join(
  Object.entries(RENT_PERIODS_PER_WEEK).map(([period, factor]) => raw(`WHEN '${period}' THEN ${factor}`)),
  ' ',
)} END, 2)`;

/** A GiST index can return rows in distance order under `=`, but not under `= ANY`. */
function buildAnyOfCondition(column, values) {
  return Array.isArray(values) && values.length === 1
    ? sql`${column} = ${values[0]}`
    : sql`${column} = ANY(${values})`;
}

function buildProfessionCondition(professions, kind) {
  const condition = buildAnyOfCondition(sql`listings.profession`, professions);
  return kind === 'rental' ? sql`(${condition} OR listings.profession IS NULL)` : condition;
}

/** A query without a word, such as "!?", restricts nothing. */
function buildKeywordCondition(query) {
  return sql`(build_keyword_query(${query}) IS NULL OR listings.keywords @@ build_keyword_query(${query}))`;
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

/**
 * Returns the SQL condition under which a row of `listings` matches a search, for results and alerts alike.
 * `origin` is an `sql` position. `radiusKm` and `viewerId` are values or `sql` columns.
 */
export function buildMatchCondition({ kind, origin, radiusKm, viewerId, filterConditions }) {
  const conditions = [
    KIND_CONDITIONS[kind],
    ...filterConditions,
    LISTING_IS_VISIBLE,
    sql`listings.position <@ cube_enlarge(${origin}, ${radiusKm}, 3)`,
    sql`compute_distance_km(listings.position, ${origin}) <= ${radiusKm}::float8 + ${RADIUS_TOLERANCE_KM}`,
    buildNotBlockedCondition(viewerId, sql`listings.owner_id`),
  ];
  return join(conditions, ' AND ');
}
