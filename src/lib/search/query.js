import { foldText } from '../text';

export const MIN_QUERY_LENGTH = 2;

/** Folds `text`, drops apostrophes and turns each run of whitespace into a space. */
export const normalizeText = text =>
  foldText(text)
    .replace(/'/g, '')
    .replace(/\s{2,}|[^\S ]/g, ' ');

// Normalised text has no whitespace but spaces, so the other kinds delimit fields.
// A title's marker ends with an artist's, which ends with the start of a word.
const ARTIST_START = '\n ';
const TITLE_START = `\t${ARTIST_START}`;
const TITLE_END = '\r';

export const encodeTitle = title =>
  TITLE_START + normalizeText(title).trim() + TITLE_END;

export const encodeArtist = name => ARTIST_START + normalizeText(name).trim();

/**
 * Returns `{ phrase, words, tiers }`, or null when `text` is too short. `tiers`
 * lists, best first, the substrings that an encoded row must contain to rank there.
 * A row that satisfies one tier satisfies every later one.
 */
export function parseQuery(text) {
  const phrase = normalizeText(text).trim();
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
