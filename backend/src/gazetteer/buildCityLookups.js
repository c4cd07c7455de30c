import { hasDigit, isProperName, isStreetType, joinWords } from './addressWords.js';
import { findAreaCodesByPrefix, findMajorAreaCodes } from './areas.js';

const MAX_NAME_WORDS = 6;
const MIN_FUZZY_LENGTH = 4;
const LARGE_CITY_POPULATION = 75_000;
const METROPOLIS_POPULATION = 500_000;

/** Returns the suffixes of `tokens` that follow the last comma, longest first. */
function listSuffixes(tokens) {
  const segment = tokens.filter((token) => token.segmentIndex === tokens.at(-1).segmentIndex);
  return segment.map((token, index) => segment.slice(index)).slice(-MAX_NAME_WORDS);
}

/** Returns the suffixes of `tokens` that can be a city's name: those that a comma or a street precedes. */
function listCityNames(tokens, { hasArea }) {
  return listSuffixes(tokens).filter((suffix) => {
    const precedingTokens = tokens.slice(0, -suffix.length);
    const street = precedingTokens.filter((token) => token.segmentIndex === suffix[0].segmentIndex);
    // Many countries put the postal code first: "12 Rue de Rivoli, 75001 Paris".
    const followsPostalCode =
      street.every(hasDigit) && precedingTokens.filter(hasDigit).length > street.length;
    const followsStreet =
      street.slice(1).some(isStreetType) || (hasArea && street.some(hasDigit) && street.some(isProperName));
    const canBeName = !hasDigit(suffix[0]) && (hasArea || suffix.some(isProperName));
    return canBeName && (street.length === 0 || followsPostalCode || followsStreet);
  });
}

/** Returns each way to read the end of `tokens` as an area, or as a region and its country. */
function listAreaSplits(tokens, findAreaCodes) {
  return listSuffixes(tokens).flatMap((suffix) => {
    const areaCodes = findAreaCodes(joinWords(suffix));
    if (areaCodes.length === 0) {
      return [];
    }
    const remainingTokens = tokens.slice(0, -suffix.length);
    const regionSplits = listAreaSplits(remainingTokens, (name) =>
      findAreaCodesByPrefix(name).filter(
        (code) => code.includes('.') && areaCodes.includes(code.slice(0, 2)),
      ),
    );
    return [...regionSplits, { remainingTokens, areaCodes }];
  });
}

function buildLookup(cityTokens, options) {
  return { name: joinWords(cityTokens), offset: cityTokens[0].offset, ...options };
}

function buildAreaLookups(tokens, findAreaCodes) {
  return listAreaSplits(tokens, findAreaCodes).flatMap(({ remainingTokens, areaCodes }) =>
    listCityNames(remainingTokens, { hasArea: true }).map((cityTokens) =>
      buildLookup(cityTokens, { matchType: 'exact', areaCodes }),
    ),
  );
}

/** The name of a state or a street matches only large cities: "New York" does, "Texas" and "Broadway" do not. */
function buildWorldwideLookups(cityTokens) {
  const areaCodes = findMajorAreaCodes(joinWords(cityTokens));
  if (areaCodes.length > 0) {
    return [
      {
        matchType: 'exact',
        areaCodes: areaCodes.map((code) => code.slice(0, 2)),
        minPopulation: METROPOLIS_POPULATION,
      },
      { matchType: 'prefix', areaCodes, minPopulation: LARGE_CITY_POPULATION },
    ].map((options) => buildLookup(cityTokens, options));
  }
  const minPopulation = isStreetType(cityTokens.at(-1)) ? LARGE_CITY_POPULATION : 0;
  return [buildLookup(cityTokens, { matchType: 'prefix', minPopulation })];
}

function buildFuzzyLookups(lookups) {
  return lookups
    .filter(({ name, minPopulation }) => !minPopulation && name.length >= MIN_FUZZY_LENGTH)
    .map((lookup) => ({ ...lookup, matchType: 'fuzzy' }));
}

/**
 * Returns the ways to find a city in `tokens`, most plausible first. Each is `{ name, offset, matchType,
 * areaCodes?, minPopulation? }`, where `offset` is the name's index in the typed text.
 */
export function buildCityLookups(tokens) {
  if (tokens.length === 0) {
    return [];
  }
  const isSingleName = tokens.at(-1).segmentIndex === 0 && !tokens.some(hasDigit);
  const wholeTextLookups = isSingleName ? buildWorldwideLookups(tokens) : [];
  const majorAreaLookups = buildAreaLookups(tokens, findMajorAreaCodes);
  const suffixLookups = listCityNames(tokens, { hasArea: false })
    .filter((cityTokens) => !isSingleName || cityTokens.length < tokens.length)
    .flatMap(buildWorldwideLookups);
  return [
    ...wholeTextLookups,
    ...majorAreaLookups,
    ...(isStreetType(tokens.at(-1)) ? [] : buildAreaLookups(tokens, findAreaCodesByPrefix)),
    ...buildFuzzyLookups(majorAreaLookups),
    ...suffixLookups,
    ...buildFuzzyLookups([...wholeTextLookups, ...suffixLookups]),
  ];
}
