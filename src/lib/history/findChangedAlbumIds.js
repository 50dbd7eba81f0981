import { getTrackAlbum, resolveAlbum } from '../library/overrides';
import { diffTables } from '../tables/table';
import { HISTORY_SOURCES } from './datedSources';

const MAX_CHANGE_COUNT = 1000;

const SOURCES = {
  ...HISTORY_SOURCES,
  albums: { getAlbum: (tables, album) => resolveAlbum(tables, album.id) },
  tracks: { getAlbum: getTrackAlbum },
};

/** The set of album ids whose history can differ between the two, or null if any can. */
export function findChangedAlbumIds(oldTables, newTables) {
  if (oldTables.scoringConfig !== newTables.scoringConfig) {
    return null;
  }
  const albumIds = new Set();
  for (const [tableName, { getAlbum }] of Object.entries(SOURCES)) {
    const changes = diffTables(
      oldTables[tableName],
      newTables[tableName],
      MAX_CHANGE_COUNT,
    );
    if (changes.length > MAX_CHANGE_COUNT) {
      return null;
    }
    const addRow = (tables, row) =>
      row && albumIds.add(getAlbum(tables, row).id);
    changes.forEach(({ oldRow, newRow }) => {
      addRow(oldTables, oldRow);
      addRow(newTables, newRow);
    });
  }
  return albumIds;
}
