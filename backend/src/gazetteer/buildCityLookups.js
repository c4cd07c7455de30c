import { listAreaSplits, listCityNames, listSuffixes } from './addressSplits.js';
import {
  hasDigit,
  isProperName,
  isStreetType,
  isUnitType,
  isVicinityWord,
  joinWords,
} from './addressWords.js';
import { findAreaCodesByPrefix, findMajorAreaCodes, getCountryCode, isRegionInAreas } from './areas.js';
import { expandCityName } from './expandCityName.js';

const MIN_FUZZY_LENGTH = 4;
const LARGE_CITY_POPULATION = 75_000;
const METROPOLIS_POPULATION = 500_000;

function buildLookup(cityTokens, options) {
  return { name: expandCityName(joinWords(cityTokens)), offset: cityTokens[0].offset, ...options };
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

function buildNameLookups(tokens) {
  if (isMajorArea(joinWords(tokens))) {
    return [buildWorldwideLookup(tokens)];
  }
  const worldwideLookups = listCityNames(tokens, { hasArea: false }).map(buildWorldwideLookup);
  const majorAreaLookups = buildAreaLookups(tokens, findMajorAreaCodes);
  const endsInStreetType = tokens.slice(-1).some(isStreetType);
  const lookups = new Set([
    ...worldwideLookups.filter(({ offset }) => offset === tokens[0].offset),
    ...majorAreaLookups,
    ...(endsInStreetType ? [] : buildAreaLookups(tokens, findAreaCodesByPrefix)),
    ...buildFuzzyLookups(majorAreaLookups),
    ...worldwideLookups,
    ...buildFuzzyLookups(worldwideLookups),
  ]);
  return [...lookups];
}

/** A district or a shop can precede a large city without a comma: "Deep Ellum Dallas TX", "Shoreditch London". */
function buildDistrictLookups(tokens) {
  // In "123 Sam Houston", the house number shows that the words are a street.
  if (tokens.some(hasDigit)) {
    return [];
  }
  const areaSplits = listAreaSplits(tokens, findMajorAreaCodes);
  const splits = areaSplits.length > 0 ? areaSplits : [{ remainingTokens: tokens }];
  const options = { matchType: 'exact', minPopulation: LARGE_CITY_POPULATION };
  return splits.flatMap(({ remainingTokens, areaCodes }) =>
    listSuffixes(remainingTokens)
      .filter((cityTokens) => cityTokens.some(isProperName))
      .map((cityTokens) => buildLookup(cityTokens, { ...options, areaCodes })),
  );
}

/**
 * Returns the ways to find a city in `tokens`, most plausible first. Each is `{ name, offset, matchType,
 * minPopulation, areaCodes? }`, where `offset` is the name's index in the typed text.
 */
export function buildCityLookups(tokens) {
  const nameTokens = tokens.filter((token) => !isVicinityWord(token));
  return [
    ...buildNameLookups(tokens),
    ...(nameTokens.length < tokens.length ? buildNameLookups(nameTokens) : []),
    ...buildDistrictLookups(nameTokens),
  ];
}
