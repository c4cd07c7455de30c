import { hasDigit, isProperName, isUnitType, joinWords } from './addressWords.js';
import { findMajorAreaCodes, isRegionCode } from './areas.js';
import { tokenizeText } from './tokenizeText.js';

// Captures a ZIP code without its +4 part, or the first half of a Canadian postal code.
const POSTAL_CODE_PATTERN = /(?:^| )(?:(\d{5})(?: \d{1,4})?|([a-z]\d[a-z])(?: ?\d(?:[a-z]\d?)?)?)$/;

/** Splits off the final numbers, which only a country or a state may follow. */
function splitTrailingNumbers(tokens) {
  const endIndex = tokens.findLastIndex(hasDigit) + 1;
  const suffix = joinWords(tokens.slice(endIndex));
  const areaCodes = findMajorAreaCodes(suffix);
  if (endIndex === 0 || (suffix && areaCodes.length === 0)) {
    return { nameTokens: tokens, numberTokens: [] };
  }
  const startIndex = tokens.slice(0, endIndex).findLastIndex((token) => !hasDigit(token)) + 1;
  // In "10001 Washington", the state's name is a street, and the number is a house number.
  if (startIndex === 0 && areaCodes.some(isRegionCode)) {
    return { nameTokens: tokens, numberTokens: [] };
  }
  return {
    nameTokens: tokens.toSpliced(startIndex, endIndex - startIndex),
    numberTokens: tokens.slice(startIndex, endIndex),
  };
}

function isUnitNumber(token, text) {
  const precedingText = text.slice(0, token.offset);
  return /#\s*$/.test(precedingText) || tokenizeText(precedingText).slice(-1).some(isUnitType);
}

/** Separates the `postalCode` of `text`, if it has one, from the `nameTokens` of its street, city and area. */
export function parseAddress(text) {
  const { nameTokens, numberTokens } = splitTrailingNumbers(tokenizeText(text));
  const postalTokens = numberTokens.filter((token) => !isUnitNumber(token, text));
  const [, zipCode, canadianPrefix] = joinWords(postalTokens).match(POSTAL_CODE_PATTERN) ?? [];
  return {
    text,
    nameTokens,
    postalCode: zipCode ?? canadianPrefix?.toUpperCase(),
    hasHouseNumber: nameTokens.some(hasDigit) && nameTokens.some(isProperName),
    hasTrailingNumber: numberTokens.length > 0,
  };
}
