import {
  getAlbumTitle,
  getArtistName,
  getTrackTitle,
} from '../../src/lib/library/overrides';
import { getRows } from '../../src/lib/tables/table';

/** Source records of one album. Each of `tracks` is a title or a partial record. */
export function createAlbumRecords({
  artist = 'Mara Venn',
  album = 'Tin Orchard',
  year = 2019,
  tracks = ['First Frost', 'Hallway', 'Glass Road'],
} = {}) {
  return tracks.map((track, trackIndex) => {
    const path = `${artist}/${album}/${trackIndex + 1}.flac`;
    return {
      sourceId: path,
      path,
      fileUri: `file:///${path}`,
      artworkUri: `file:///${artist}/${album}/cover.jpg`,
      artist,
      albumArtist: artist,
      album,
      year,
      discNumber: 1,
      trackNumber: trackIndex + 1,
      duration: 180 + trackIndex * 7,
      ...(typeof track === 'string' ? { title: track } : track),
    };
  });
}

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
