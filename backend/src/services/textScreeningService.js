import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import { ValidationError } from '../utils/apiError.js';

// The rest of the library's dataset includes anatomy that piercers and estheticians name, and words that are
// also personal names or ordinary Spanish. Abuse of those is left to reports.
const DATASET_SLURS = [
  'africoon',
  'arabush',
  'boonga',
  'chingchong',
  'chink',
  'fag',
  'nigger',
  'retard',
  'tranny',
];

// "|" is a word boundary. Patterns match text without accents and with most repeated letters collapsed.
const ADDITIONAL_SLUR_PATTERNS = [
  '|gook[s]|',
  '|kikes|',
  '|maricon[e][s]|',
  '|raghead[s]|',
  '|spic[s]|',
  '|sudaca[s]|',
  '|tranies|',
  '|wetback[s]|',
];

// Parts of ordinary words and names (Fagan, retardant), and numbers that read as leetspeak (N16, 5pics).
const ALLOWED_SUBSTRINGS = [
  '5pic',
  '5pics',
  'chinka',
  'chinko',
  'f46',
  'faga',
  'fage',
  'fagi',
  'fagn',
  'fagoa',
  'fagu',
  'n16',
  'retarda',
  'retarder',
  'retardo',
  'spic and span',
  'spic-and-span',
  'tranye',
];

function createSlurMatcher() {
  const dataset = new DataSet()
    .addAll(englishDataset)
    .removePhrasesIf((phrase) => !DATASET_SLURS.includes(phrase.metadata.originalWord))
    .addPhrase((phrase) => {
      ADDITIONAL_SLUR_PATTERNS.forEach((pattern) => phrase.addPattern(parseRawPattern(pattern)));
      ALLOWED_SUBSTRINGS.forEach((substring) => phrase.addWhitelistedTerm(substring));
      return phrase;
    });
  return new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });
}

const slurMatcher = createSlurMatcher();

/** Throws a ValidationError for each value of `textsByFieldName` that contains a slur. A value may be null. */
export function assertPublicText(textsByFieldName) {
  const fieldErrors = Object.entries(textsByFieldName)
    .filter(([, text]) => text && slurMatcher.hasMatch(text))
    .map(([fieldName]) => [
      fieldName,
      { code: 'offensive_language', message: `${fieldName} contains a slur` },
    ]);
  if (fieldErrors.length > 0) {
    throw new ValidationError(Object.fromEntries(fieldErrors));
  }
}
