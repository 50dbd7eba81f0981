import { getAlbumTracks, resolveAlbum } from '../library/overrides';
import {
  formatDirectory,
  getDirectory,
  getFormat,
  splitDiscDirectory,
} from '../scan/paths';

const listDistinct = values => Array.from(new Set(values.filter(Boolean)));

/** Returns `{ directories, formats }` of an album's files. Both are empty on iOS. */
export function describeAlbumFiles(tables, albumId) {
  const paths = listDistinct(
    getAlbumTracks(tables, resolveAlbum(tables, albumId)).map(
      track => track.path,
    ),
  );
  return {
    directories: listDistinct(
      paths.map(path => splitDiscDirectory(getDirectory(path)).albumDirectory),
    ).map(formatDirectory),
    formats: listDistinct(paths.map(getFormat)),
  };
}
