import { MAX_NAME_LENGTH } from '../limits';
import { foldText } from '../text';
import { cleanText } from './names';

const SEPARATOR = '; ';
// ID3v2.4 separates values with NUL. "Singer/Songwriter" is one genre.
// eslint-disable-next-line no-control-regex
const SEPARATOR_PATTERN = /[;,|\\\u0000、，；]\s*(?:& )?|\/(?!\s*songwriter)/i;
const CONJUNCTION_PATTERN = /[&+]|\band\b/g;
const PUNCTUATION_PATTERN = /[ -/:-@[-`{-~]/g;
// Placeholders, and ID3v1 genre indexes that the platform did not resolve.
const ABSENT_KEY_PATTERN = /^(?:unknown(?:genre)?|none|genre|\d{0,3})$/;

/** Equal for "Hip-Hop", "hip hop" and "HipHop", or "Drum & Bass" and "Drum 'n' Bass". */
const createGenreKey = name =>
  foldText(name)
    .replace(CONJUNCTION_PATTERN, 'n')
    .replace(PUNCTUATION_PATTERN, '');

/** Returns `{ key, name }` for each distinct genre of a raw tag such as "Folk; Rock". */
export function splitGenres(value) {
  const parts = typeof value === 'string' ? value.split(SEPARATOR_PATTERN) : [];
  const genresByKey = new Map();
  parts.map(cleanText).forEach(name => {
    const key = createGenreKey(name);
    if (!genresByKey.has(key) && !ABSENT_KEY_PATTERN.test(key)) {
      genresByKey.set(key, { key, name });
    }
  });
  return Array.from(genresByKey.values());
}

/** The stored text of `genres`, without those that would exceed `MAX_NAME_LENGTH`. */
const joinGenres = genres =>
  genres.reduce((text, { name }) => {
    const longerText = text === '' ? name : text + SEPARATOR + name;
    return longerText.length > MAX_NAME_LENGTH ? text : longerText;
  }, '');

export const normalizeGenreText = value => joinGenres(splitGenres(value));
