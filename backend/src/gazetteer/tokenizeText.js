// A token is an initialism ("D.C.") or a word, which may contain apostrophes ("O'Fallon").
const TOKEN_PATTERN = /(?:\p{L}\.)+\p{L}(?!\p{L})|[\p{L}\p{N}][\p{L}\p{M}\p{N}'‘’]*/gu;
const IGNORED_CHARACTER_PATTERN = /[\p{M}.'‘’ʻ]/gu;

const ABBREVIATIONS = new Map([
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['st', 'saint'],
]);

function normalizeToken(token) {
  const word = token
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(/[đð]/g, 'd');
  return ABBREVIATIONS.get(word) ?? word;
}

/** Returns each token of `text` as its normalized `word`, its `offset`, and the number of commas before it. */
export function tokenizeText(text) {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    word: normalizeToken(match[0]),
    offset: match.index,
    segmentIndex: text.slice(0, match.index).split(/[,\n]/).length - 1,
  }));
}

/** Returns the form in which names are compared: "St. Louis" and "Saint-Louis" are both "saint louis". */
export function normalizeName(name) {
  return (name.match(TOKEN_PATTERN) ?? []).map(normalizeToken).join(' ');
}
