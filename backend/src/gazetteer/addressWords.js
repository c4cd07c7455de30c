import { normalizeName } from './tokenizeText.js';

function buildWordSet(text) {
  return new Set(normalizeName(text).split(' '));
}

const STREET_TYPES = buildWordSet(`
  alley ave avenue blvd boulevard broadway cir circle court ct dr drive expressway expy freeway fwy highway
  hwy lane ln loop parkway pkwy pl place plaza rd road sq square st street ter terrace trail trl way`);
const UNIT_TYPES = buildWordSet('apartment apt bldg box building floor room ste studio suite unit');
const DIRECTIONS = buildWordSet('n s e w ne nw se sw north south east west');
const VICINITY_WORDS = buildWordSet('area downtown greater metro midtown near uptown');

export function isStreetType({ word }) {
  return STREET_TYPES.has(word);
}

export function isUnitType({ word }) {
  return UNIT_TYPES.has(word);
}

export function isVicinityWord({ word }) {
  return VICINITY_WORDS.has(word);
}

export function hasDigit({ word }) {
  return /\d/.test(word);
}

/** Returns false for the generic parts of an address, which name neither a street nor a city. */
export function isProperName(token) {
  const isGeneric = isStreetType(token) || isUnitType(token) || DIRECTIONS.has(token.word);
  return token.word.length > 1 && !hasDigit(token) && !isGeneric;
}

export function joinWords(tokens) {
  return tokens.map((token) => token.word).join(' ');
}
