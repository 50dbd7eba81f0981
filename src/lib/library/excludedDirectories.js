import { forEachInBatches } from '../../utils/tasks';
import { getRow, getRows } from '../tables/table';
import { hasTracks, isAlbumMissing } from './albumStatus';
import { deriveFields } from './deriveFields';

export const getExcludedPaths = tables =>
  getRows(tables.excludedDirectories).map(({ path }) => path);

/** Returns whether a path, which may be absent, lies below one of `directories`. */
export function createPathMatcher(directories) {
  const prefixes = directories.map(directory => `${directory}/`);
  return path =>
    typeof path === 'string' &&
    prefixes.some(prefix => path.startsWith(prefix));
}

/** Excluded files are still scanned, so that their tracks are never marked `missing`. */
export function markExcludedRecords(tables, records) {
  const directories = getExcludedPaths(tables);
  const isExcluded = createPathMatcher(directories);
  return directories.length === 0
    ? records
    : records.map(record =>
        isExcluded(record?.path)
          ? { ...record, inExcludedDirectory: true }
          : record,
      );
}

/** A task. The missing tracks of an album count only if it has no files. */
function markExcludedAlbums(transaction) {
  const { tables } = transaction;
  const isPathExcluded = createPathMatcher(getExcludedPaths(tables));
  return forEachInBatches(getRows(tables.albums, hasTracks), album => {
    const inExcludedDirectory = album.trackIds.every(trackId => {
      const { path, missing } = getRow(tables.tracks, trackId);
      return isPathExcluded(path) || (missing && !isAlbumMissing(album));
    });
    if (inExcludedDirectory !== album.inExcludedDirectory) {
      transaction.updateRow('albums', album.id, { inExcludedDirectory });
    }
  });
}

/** A task for the end of a scan, whose groups lack the user's joins and moved tracks. */
export function* updateExcludedAlbums(transaction, timestamp) {
  if (getExcludedPaths(transaction.tables).length > 0) {
    yield* deriveFields(transaction, timestamp);
    yield* markExcludedAlbums(transaction);
  }
}

/**
 * A task that excludes or includes the directory `path`, with each album that lies wholly
 * in it. The next scan splits or rejoins the albums that lie partly in it.
 */
export function* applyDirectoryExclusion(transaction, { path, isExcluded }) {
  const { tables } = transaction;
  getRows(tables.excludedDirectories, row => row.path === path).forEach(
    ({ id }) => transaction.deleteRow('excludedDirectories', id),
  );
  if (isExcluded) {
    transaction.insertRow('excludedDirectories', { path });
  }
  yield* markExcludedAlbums(transaction);
}
