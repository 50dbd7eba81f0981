// Clean-up of titles and artist credits, and the keys that compare them.
import { MAX_NAME_LENGTH } from '../limits';
import { foldText, truncateText } from '../text';
import { splitDiscLabel } from './discLabels';

export const UNKNOWN_ARTIST = 'Unknown Artist';
export const UNKNOWN_ALBUM = 'Unknown Album';
export const UNKNOWN_TITLE = 'Untitled';
export const VARIOUS_ARTISTS = 'Various Artists';

export const UNKNOWN_ARTIST_KEY = foldText(UNKNOWN_ARTIST);
export const UNKNOWN_ALBUM_KEY = foldText(UNKNOWN_ALBUM);

const VARIOUS_ARTISTS_PATTERN = /^(?:various(?: artists?)?|v[./]?a\.?)$/i;

export const isVariousArtists = name => VARIOUS_ARTISTS_PATTERN.test(name);

// MediaStore's value for an absent tag.
const ABSENT_TAG = '<unknown>';

const NON_PRINTABLE_ASCII_PATTERN = /[^ -~]/;
// eslint-disable-next-line no-control-regex
const BLANK_PATTERN = /[\s\u0000-\u001f\u007f-\u009f\u200b]+/g;

/**
 * Returns a raw tag as one trimmed NFC line of at most `MAX_NAME_LENGTH` code
 * units, or '' when the tag is absent or not text.
 */
export function cleanText(value) {
  if (typeof value !== 'string') {
    return Number.isFinite(value) ? String(value) : '';
  }
  const text =
    NON_PRINTABLE_ASCII_PATTERN.test(value) || value.includes('  ')
      ? value.normalize('NFC').replace(BLANK_PATTERN, ' ').trim()
      : value.trim();
  if (text.length > MAX_NAME_LENGTH) {
    return truncateText(text, MAX_NAME_LENGTH).trim();
  }
  return text.length === ABSENT_TAG.length && text.toLowerCase() === ABSENT_TAG
    ? ''
    : text;
}

export function normalizeArtistName(text) {
  const name = cleanText(text) || UNKNOWN_ARTIST;
  return isVariousArtists(name) ? VARIOUS_ARTISTS : name;
}

const FEATURING_WORD = '(?:featuring|feat|ft|ｆｅａｔ|при уч(?:астии)?)';
const FEATURED_ARTISTS_PATTERN = new RegExp(
  [
    `\\s*[(\\[（【]\\s*(?:${FEATURING_WORD}|with)[.．:\\s]`,
    // The lookahead keeps "Little Feat & Friends" whole.
    `[\\s,;/–-]+${FEATURING_WORD}(?:[.．:]\\s*\\S|\\s+(?![&+]|(?:and|with|${FEATURING_WORD})\\b)\\S)`,
    '\\s+[fw]/\\s*\\S',
    // Japanese and Chinese credits have no space before the word.
    `(?<=[\\u3040-\\u9fff])${FEATURING_WORD}[.．]`,
  ].join('|'),
  'i',
);
const LENGTH_IN_FEET_PATTERN = /^\d+ ft\b/i;

/** "Mara Venn feat. Oslo Kid" becomes "Mara Venn". */
export function removeFeaturedArtists(credit) {
  const index = credit.search(FEATURED_ARTISTS_PATTERN);
  return index > 0 && !LENGTH_IN_FEET_PATTERN.test(credit)
    ? credit.slice(0, index)
    : credit;
}

/** "Long Winter (Disc 2)" becomes "Long Winter". A title that is only a label is kept. */
const removeDiscSuffix = albumTitle =>
  splitDiscLabel(albumTitle).text || albumTitle;

/** Equal for spellings that differ in case, accents, spacing or Unicode form. */
export const createMatchKey = text => foldText(cleanText(text));

export const createArtistMatchKey = credit =>
  foldText(removeFeaturedArtists(cleanText(credit)));

export const createAlbumMatchKey = albumTitle =>
  foldText(removeDiscSuffix(cleanText(albumTitle)));

/** Unambiguous, because a match key contains no tab. */
export const joinKeys = (leftKey, rightKey) => leftKey + '\t' + rightKey;

const GENERIC_TITLE_PATTERN =
  /^[\d\s._#()[\]-]*(?:(?:audio ?|hidden |bonus |unknown |untitled )?track|title|titel|titre|pista|piste|traccia|faixa|spar|spor|трек|дорожка|トラック|曲目|트랙|untitled|unknown|no title|audio|recording|intro|outro|interlude|skit|silence|side [a-h]|[a-h]\d)?[\d\s._#()[\]-]*$/;

/** Whether many unrelated songs have this title: "Track 01", "07", "Intro". */
export const isGenericTitleKey = titleKey =>
  GENERIC_TITLE_PATTERN.test(titleKey);
