import { hasDigit, isProperName, isStreetType, joinWords } from './addressWords.js';
import { findAreaCodesByPrefix, isRegionInAreas } from './areas.js';

const MAX_NAME_WORDS = 6;

/** Returns the suffixes of `tokens` that follow the last comma, longest first. */
export function listSuffixes(tokens) {
  const segment = tokens.filter((token) => token.segmentIndex === tokens.at(-1).segmentIndex);
  return segment.map((token, index) => segment.slice(index)).slice(-MAX_NAME_WORDS);
}

/** Returns the suffixes of `tokens` that can be a city's name: those that a comma or a street precedes. */
export function listCityNames(tokens, { hasArea }) {
  return listSuffixes(tokens).filter((suffix) => {
    const precedingTokens = tokens.slice(0, -suffix.length);
    const street = precedingTokens.filter((token) => token.segmentIndex === suffix[0].segmentIndex);
    // Many countries put the postal code first: "12 Rue de Rivoli, 75001 Paris".
    const followsPostalCode =
      street.every(hasDigit) && precedingTokens.filter(hasDigit).length > street.length;
    const followsStreet =
      street.slice(1).some(isStreetType) || (hasArea && street.some(hasDigit) && street.some(isProperName));
    // In "123 Peachtree St NE", the generic words after the street still belong to it.
    const continuesStreet = precedingTokens.length > 0 && !hasArea && !suffix.some(isProperName);
    const canBeName = !hasDigit(suffix[0]) && !continuesStreet;
    return canBeName && (street.length === 0 || followsPostalCode || followsStreet);
  });
}

/** Returns each way to read the end of `tokens` as an area, or as a region and its country. */
export function listAreaSplits(tokens, findAreaCodes) {
  return listSuffixes(tokens).flatMap((suffix) => {
    const areaCodes = findAreaCodes(joinWords(suffix));
    if (areaCodes.length === 0) {
      return [];
    }
    const remainingTokens = tokens.slice(0, -suffix.length);
    const regionSplits = listAreaSplits(remainingTokens, (name) =>
      findAreaCodesByPrefix(name).filter((code) => isRegionInAreas(code, areaCodes)),
    );
    return [...regionSplits, { remainingTokens, areaCodes }];
  });
}
