import sql from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';

const MAX_RESULT_COUNT = 8;
const CANDIDATE_COUNT = 40;
// levenshtein_less_equal rejects an argument over 255 characters, and normalization can lengthen a query.
const MAX_FUZZY_LENGTH = 100;

const CITY_COLUMNS = sql`
  cities.name, cities.region_code, cities.country_code, cities.time_zone, cities.population, cities.lat, cities.lng`;

function buildDistanceKm({ lat, lng }) {
  return sql`(convert_to_position(cities.lat, cities.lng) <-> convert_to_position(${lat}, ${lng}))`;
}

function buildAreaCondition(areaCodes) {
  return areaCodes ? sql`ARRAY[cities.region_code, cities.country_code] && ${areaCodes}::text[]` : sql`true`;
}

// A match's `bonus` is added to the natural logarithm of the population, so 2.3 is worth ten times the people.

function buildExactMatches(name) {
  return sql`
    SELECT city_id, CASE WHEN is_primary THEN 2.5 ELSE 0.5 END AS bonus FROM city_names WHERE name = ${name}`;
}

function buildPrefixMatches(name) {
  return sql`
    ${buildExactMatches(name)}
    UNION ALL (
      SELECT city_id, CASE WHEN is_primary THEN 0 ELSE -4 END FROM city_names
      WHERE name > ${name} AND name < ${name} || chr(1114111)
        AND length(${name}) >= 2 AND (is_primary OR length(${name}) >= 6)
      ORDER BY population DESC
      LIMIT ${CANDIDATE_COUNT}
    )`;
}

function buildFuzzyMatches(name) {
  const maxEditCount = name.split(' ').every((word) => word.length < 6) ? 1 : 2;
  return sql`
    SELECT city_id, -3 * edit_count AS bonus
    FROM (
      SELECT city_id, levenshtein_less_equal(name, ${name.slice(0, MAX_FUZZY_LENGTH)}, ${maxEditCount}) AS edit_count
      FROM city_names
      WHERE is_primary AND population >= 10000 AND left(name, 1) = left(${name}, 1)
        AND length(name) BETWEEN ${name.length - 1} AND ${name.length + 1}
    ) AS similar_names
    WHERE edit_count <= ${maxEditCount}`;
}

const MATCH_BUILDERS = { exact: buildExactMatches, prefix: buildPrefixMatches, fuzzy: buildFuzzyMatches };

/** Returns the cities that match the normalized `name`, ranked by match, population and distance from the bias. */
export function findCities(database, { name, matchType, areaCodes, minPopulation, biasCoordinates }) {
  const distanceKm = biasCoordinates ? buildDistanceKm(biasCoordinates) : sql`0`;
  return queryRows(
    database,
    sql`
      SELECT ${CITY_COLUMNS}, ${distanceKm} AS distance_km
      FROM (
        SELECT city_id, max(bonus) AS bonus FROM (${MATCH_BUILDERS[matchType](name)}) AS matches GROUP BY city_id
      ) AS best_matches
      JOIN cities ON cities.id = city_id
      WHERE cities.population >= ${minPopulation} AND ${buildAreaCondition(areaCodes)}
      ORDER BY bonus + ln(cities.population + 1000) - ln(1 + ${distanceKm} / 50) DESC, cities.id
      LIMIT ${MAX_RESULT_COUNT}`,
  );
}

/** Returns the cities around `lat` and `lng`, nearest first. With `areaCodes`, returns only those in the areas. */
export function findNearbyCities(database, { lat, lng, areaCodes }) {
  const isInArea = buildAreaCondition(areaCodes);
  // The index measures in degrees, so its candidates are sorted again by true distance.
  const planarDistance = sql`point(lng, lat) <-> point(${lng}, ${lat})`;
  // The filtered scan stops at one row, because an area with too few cities would make it read the whole index.
  return queryRows(
    database,
    sql`
      SELECT ${CITY_COLUMNS}, cities.is_district, ${buildDistanceKm({ lat, lng })} AS distance_km
      FROM (
        (SELECT * FROM cities ORDER BY ${planarDistance} LIMIT ${CANDIDATE_COUNT})
        UNION
        (SELECT * FROM cities WHERE ${isInArea} ORDER BY ${planarDistance} LIMIT 1)
      ) AS cities
      WHERE ${isInArea}
      ORDER BY distance_km`,
  );
}

export function findPostalCode(database, code) {
  return queryRow(
    database,
    sql`SELECT code, label, area_code, lat, lng FROM postal_codes WHERE code = ${code}`,
  );
}
