import {
  findHighestCount,
  incrementCount,
  memoizeByValue,
} from '../../utils/collections';
import { splitGenres } from '../tags/genres';
import { compareStrings } from '../text';
import { getAlbumGenreText } from './overrides';

// A library has few distinct genre texts.
const getGenres = memoizeByValue(splitGenres);

/** Returns `{ key, name }` for each genre of an album row. Compare genres by `key`. */
export const getAlbumGenres = album => getGenres(getAlbumGenreText(album));

/**
 * Returns `{ key, name, albumCount }` for each genre among `albums`, the most
 * frequent first. `name` is the genre's most frequent spelling.
 */
export function listGenres(albums) {
  const albumCountsByKey = new Map();
  const getSpellingCounts = memoizeByValue(() => new Map());
  albums.forEach(album =>
    getAlbumGenres(album).forEach(({ key, name }) => {
      incrementCount(albumCountsByKey, key);
      incrementCount(getSpellingCounts(key), name);
    }),
  );
  return Array.from(albumCountsByKey, ([key, albumCount]) => ({
    key,
    name: findHighestCount(getSpellingCounts(key)),
    albumCount,
  })).sort(
    (left, right) =>
      right.albumCount - left.albumCount || compareStrings(left.key, right.key),
  );
}
