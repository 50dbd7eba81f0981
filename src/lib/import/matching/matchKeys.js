// The keys on which a file's names are compared with the library's.
import { mapValues, memoizeByValue } from '../../../utils/collections';
import { createArtistKey } from '../../manualAlbums/artists';
import {
  cleanText,
  createAlbumMatchKey,
  createMatchKey,
  UNKNOWN_TITLE,
} from '../../tags/names';
import { splitWords } from '../../tags/titles';

const CREDIT_SEPARATOR_PATTERN = / ?[,;] ?(?:and )?| (?:and|[+/]) /;
const QUALIFIER_PATTERN =
  / (?:\([^)]*\)|\[[^\]]*\]|- [^([]*$|e\.?p\.?(?=$| [([]))/g;
const EDITION_PATTERN =
  /\b(?:deluxe|edition|expanded|remaster(?:ed)?|anniversary|reissue|bonus|explicit|feat|e\.?p)\b/;
const OTHER_RECORDING_PATTERN =
  /\b(?:live|(?:re)?mix(?:e[sd])?|acoustic|instrumentals?|demos?|karaoke|edit|take|reprise|part|pt|vol(?:ume)?)\b|\be\.?p\W*[\div]/;

// Catalogues and tags differ in "&" and in an artist's article.
const replaceAmpersands = key => key.replace(/ & /g, ' and ');

/** "B, The A & C" becomes ['a', 'b', 'c']. */
const listCreditKeys = name =>
  replaceAmpersands(createArtistKey(name))
    .replace(/, the$/, '')
    .split(CREDIT_SEPARATOR_PATTERN)
    .map(key => key.replace(/^the /, ''))
    .sort();

const removeEdition = key =>
  key.replace(QUALIFIER_PATTERN, text =>
    EDITION_PATTERN.test(text) && !OTHER_RECORDING_PATTERN.test(text)
      ? ''
      : text,
  );

/** Removes the edition and the punctuation from a title's key. */
export function loosenKey(key) {
  const baseKey = removeEdition(key);
  return splitWords(baseKey.replace(/'/g, '')).join(' ') || baseKey;
}

export const createTitleKey = title =>
  replaceAmpersands(createMatchKey(cleanText(title) || UNKNOWN_TITLE));

/** Returns the key functions for names that many rows repeat, each with its own cache. */
export const createKeyFunctions = () =>
  mapValues(
    {
      listCreditKeys,
      getArtistKey: name => listCreditKeys(name).join('\t'),
      getAlbumKey: title => replaceAmpersands(createAlbumMatchKey(title)),
    },
    memoizeByValue,
  );
