import {
  getAlbumTitle,
  getArtistName,
  getTrackTitle,
} from '../../src/lib/library/overrides';
import { getRows } from '../../src/lib/tables/table';

export { createAlbumRecords } from '../../dev/createAlbumRecords';

export const getTables = store => store.getState().tables;

const createRowFinder = (tableName, getText) => (store, text) => {
  const rows = getRows(
    getTables(store)[tableName],
    row => getText(row) === text,
  );
  if (rows.length !== 1) {
    throw new Error(
      `expected 1 row of ${tableName} named "${text}", found ${rows.length}`,
    );
  }
  return rows[0];
};

export const findArtist = createRowFinder('artists', getArtistName);
export const findAlbum = createRowFinder('albums', getAlbumTitle);
export const findTrack = createRowFinder('tracks', getTrackTitle);

export const getTableRows = (store, tableName) =>
  getRows(getTables(store)[tableName]);
