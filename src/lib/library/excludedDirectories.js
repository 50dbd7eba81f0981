import { getRow, getRows } from '../tables/table';
import { hasTracks } from './albumStatus';

export const getExcludedPaths = tables =>
  getRows(tables.excludedDirectories).map(({ path }) => path);

/** Returns whether a path, which may be absent, lies below one of `directories`. */
export function createPathMatcher(directories) {
  const prefixes = directories.map(directory => `${directory}/`);
  return path =>
    typeof path === 'string' &&
    prefixes.some(prefix => path.startsWith(prefix));
}

/** Excluded files are still scanned, so that they never go missing and keep their data. */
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

/**
 * Leaves a directory out or takes it back, with each album that lies wholly in it.
 * The next scan splits or rejoins the albums that lie partly in it.
 */
export function applyDirectoryExclusion(transaction, { path, isExcluded }) {
  const { tables } = transaction;
  getRows(tables.excludedDirectories, row => row.path === path).forEach(
    ({ id }) => transaction.deleteRow('excludedDirectories', id),
  );
  if (isExcluded) {
    transaction.insertRow('excludedDirectories', { path });
  }
  const isPathExcluded = createPathMatcher(getExcludedPaths(tables));
  const isTrackExcluded = trackId =>
    isPathExcluded(getRow(tables.tracks, trackId).path);
  getRows(tables.albums, hasTracks).forEach(album => {
    const inExcludedDirectory = album.trackIds.every(isTrackExcluded);
    if (inExcludedDirectory !== album.inExcludedDirectory) {
      transaction.updateRow('albums', album.id, { inExcludedDirectory });
    }
  });
}
