import { listAreaSplits, listCityNames } from './addressSplits.js';
import { isStreetType, isUnitType, joinWords } from './addressWords.js';
import { findAreaCodesByPrefix, findMajorAreaCodes, getCountryCode, isRegionInAreas } from './areas.js';

const MIN_FUZZY_LENGTH = 4;
const LARGE_CITY_POPULATION = 75_000;
const METROPOLIS_POPULATION = 500_000;

function buildLookup(cityTokens, options) {
  return { name: joinWords(cityTokens), offset: cityTokens[0].offset, ...options };
}

function isStateInAreas(tokens, areaCodes) {
  return findMajorAreaCodes(joinWords(tokens)).some((code) => isRegionInAreas(code, areaCodes));
}

/** A state's name matches only a metropolis, unless a state follows: "New York" and "Nevada, MO" are cities. */
function buildAreaLookup(cityTokens, areaCodes) {
  const minPopulation = isStateInAreas(cityTokens, areaCodes) ? METROPOLIS_POPULATION : 0;
  return buildLookup(cityTokens, { matchType: 'exact', areaCodes, minPopulation });
}

function buildAreaLookups(tokens, findAreaCodes) {
  return listAreaSplits(tokens, findAreaCodes).flatMap(({ remainingTokens, areaCodes }) =>
    listCityNames(remainingTokens, { hasArea: true }).map((cityTokens) =>
      buildAreaLookup(cityTokens, areaCodes),
    ),
  );
}

/** Text that ends like a street matches only large cities: "Federal Way" does, and "Broadway" does not. */
function buildWorldwideLookup(cityTokens) {
  const countryCodes = findMajorAreaCodes(joinWords(cityTokens)).map(getCountryCode);
  if (countryCodes.length > 0) {
    return buildAreaLookup(cityTokens, countryCodes);
  }
  const isStreet = isStreetType(cityTokens.at(-1)) || isUnitType(cityTokens.at(-1));
  return buildLookup(cityTokens, {
    matchType: 'prefix',
    minPopulation: isStreet ? LARGE_CITY_POPULATION : 0,
  });
}

function isMajorArea(name) {
  return findMajorAreaCodes(name).length > 0;
}

function buildFuzzyLookups(lookups) {
  return lookups
    .filter(
      ({ name, minPopulation }) =>
        minPopulation === 0 && name.length >= MIN_FUZZY_LENGTH && !isMajorArea(name),
    )
    .map((lookup) => ({ ...lookup, matchType: 'fuzzy' }));
}

/**
 * Returns the ways to find a city in `tokens`, most plausible first. Each is `{ name, offset, matchType,
 * minPopulation, areaCodes? }`, where `offset` is the name's index in the typed text.
 */
export function buildCityLookups(tokens) {
  if (isMajorArea(joinWords(tokens))) {
    return [buildWorldwideLookup(tokens)];
  }
  const worldwideLookups = listCityNames(tokens, { hasArea: false }).map(buildWorldwideLookup);
  const majorAreaLookups = buildAreaLookups(tokens, findMajorAreaCodes);
  const endsInStreetType = tokens.slice(-1).some(isStreetType);
  const lookups = new Set([
    ...worldwideLookups.filter(({ name }) => name === joinWords(tokens)),
    ...majorAreaLookups,
    ...(endsInStreetType ? [] : buildAreaLookups(tokens, findAreaCodesByPrefix)),
    ...buildFuzzyLookups(majorAreaLookups),
    ...worldwideLookups,
    ...buildFuzzyLookups(worldwideLookups),
  ]);
  return [...lookups];
}
