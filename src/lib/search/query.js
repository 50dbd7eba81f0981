import { foldText } from '../text';

export const MIN_QUERY_LENGTH = 2;

const IRREGULAR_TEXT_PATTERN = /['&+./-]|\s\s|[^\S ]/;
// The punctuation in "R.E.M.", "AC/DC" and "Jay-Z".
const LAST_INITIAL_PATTERN = /(\.[a-z])\.(?!\w)/g;
const WORD_JOINER_PATTERN = /([a-z])[./-](?=\w)/g;
const TRAILING_JOINER_PATTERN = /([a-z])[./-]$/;

/**
 * Folds `text`, drops apostrophes and the punctuation inside words, spells out "&",
 * and turns each run of whitespace into a space.
 */
export function normalizeText(text) {
  const foldedText = foldText(text);
  return IRREGULAR_TEXT_PATTERN.test(foldedText)
    ? foldedText
        .replace(/'/g, '')
        .replace(LAST_INITIAL_PATTERN, '$1')
        .replace(WORD_JOINER_PATTERN, '$1')
        .replace(/&/g, 'and')
        .replace(/\s{2,}|[^\S ]/g, ' ')
        .replace(/ \+ /g, ' and ')
    : foldedText;
}

// Normalised text has no whitespace but spaces, so the other kinds delimit fields.
// A title's marker ends with an artist's, which ends with the start of a word.
const ARTIST_START = '\n ';
const TITLE_START = `\t${ARTIST_START}`;
const TITLE_END = '\r';

export const encodeTitle = title =>
  TITLE_START + normalizeText(title).trim() + TITLE_END;

export const encodeArtist = name => ARTIST_START + normalizeText(name).trim();

/** Further words that describe a row, each after a space. "Hip-Hop" is also "hip" and "hop". */
export function encodeContext(text) {
  const spacedText = text.replace(/[(./[-]/g, ' ');
  return normalizeText(
    spacedText === text ? ` ${text}` : ` ${text} ${spacedText}`,
  );
}

/**
 * Returns `{ phrase, words, tiers }`, or null when `text` is too short. `tiers`
 * lists, best first, the substrings that an encoded row must contain to rank there.
 * A row that satisfies one tier satisfies every later one.
 */
export function parseQuery(text) {
  const phrase = normalizeText(text)
    .trim()
    .replace(TRAILING_JOINER_PATTERN, '$1');
  if (phrase.length < MIN_QUERY_LENGTH) {
    return null;
  }
  const words = Array.from(new Set(phrase.split(' '))).sort(
    (left, right) => right.length - left.length,
  );
  const tiers = [
    [TITLE_START + phrase + TITLE_END],
    [TITLE_START + phrase],
    [ARTIST_START + phrase],
    words.map(word => ` ${word}`),
    words,
  ];
  return { phrase, words, tiers };
}
