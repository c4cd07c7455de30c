// Common aliases that GeoNames lacks.
const CITY_ALIASES = new Map([
  ['atx', 'austin'],
  ['bay area', 'san francisco'],
  ['dc', 'washington'],
  ['dtla', 'los angeles'],
  ['hcm', 'ho chi minh city'],
  ['htx', 'houston'],
  ['slc', 'salt lake city'],
]);

// These apply only before another word, because a final "S" is the start of a word that is still being typed.
const FIRST_WORD_ABBREVIATIONS = new Map([
  ['e', 'east'],
  ['n', 'north'],
  ['s', 'south'],
  ['ste', 'sainte'],
  ['w', 'west'],
]);

/** Expands the abbreviations in the normalized `name`: "w hollywood" becomes "west hollywood". */
export function expandCityName(name) {
  return (
    CITY_ALIASES.get(name) ??
    name.replace(/^\w+(?= )/, (firstWord) => FIRST_WORD_ABBREVIATIONS.get(firstWord) ?? firstWord)
  );
}
