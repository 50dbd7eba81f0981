import { hasTracks } from '../../../src/lib/library/albumStatus';
import {
  getAlbumArtist,
  getAlbumTitle,
  getAlbumTracks,
  getArtistName,
  getTrackArtist,
} from '../../../src/lib/library/overrides';
import { getRow } from '../../../src/lib/tables/table';
import { compareStrings } from '../../../src/lib/text';
import { rateTrack } from '../../../src/store/ratings/thunks';
import { scanLibrary } from '../../../src/store/scan/thunks';
import { replaceTables } from '../../../src/store/storage/thunks';
import { createWriteThunk } from '../../../src/store/tables/createWriteThunk';
import { createTestStore } from '../../support/createTestStore';
import { getTableRows } from '../../support/library';
import { editRow } from '../../support/writes';

export const NO_CHANGES = {
  addedCount: 0,
  missingCount: 0,
  returnedCount: 0,
  skippedCount: 0,
};

/** Records with `sharedFields`, ids from "1", and distinct default titles and durations. */
export const createRecords = (sharedFields, ownFields) =>
  ownFields.map((fields, index) => ({
    sourceId: String(index + 1),
    title: `Song ${index + 1}`,
    duration: 200 + index * 10,
    ...sharedFields,
    ...fields,
  }));

/** `changes` is an object, or a function of the record and its index. */
export const updateRecords = (records, changes) =>
  records.map((record, index) => ({
    ...record,
    ...(typeof changes === 'function' ? changes(record, index) : changes),
  }));

export const shiftSourceIds = (records, offset = 1) =>
  updateRecords(records, ({ sourceId }) => ({
    sourceId: String(Number(sourceId) + offset),
  }));

/** A store after a scan of `records`, with shortcuts for scan tests. */
export async function createScanHarness(records, serviceOverrides) {
  const { store, services } = await createTestStore({
    records,
    ...serviceOverrides,
  });
  const getTables = () => store.getState().tables;
  const getTracks = () => getTableRows(store, 'tracks');
  const getTrack = sourceId =>
    getTracks().find(track => track.sourceId === sourceId && !track.missing);
  const writeRows = (applyChanges, cause = 'test') =>
    store.dispatch(createWriteThunk(cause, applyChanges)());

  const describeTrack = track => ({
    sourceId: track.sourceId,
    title: track.title,
    artist: getArtistName(getTrackArtist(getTables(), track)),
    position: `${track.disc}-${track.number}`,
    rating: track.rating,
    missing: track.missing,
  });
  const describeAlbum = album => ({
    title: getAlbumTitle(album),
    artist: getArtistName(getAlbumArtist(getTables(), album)),
    year: album.year,
    artworkUri: album.artworkUri,
    manualScore: album.manualScore,
    tracks: getAlbumTracks(getTables(), album).map(describeTrack),
  });

  return {
    store,
    services,
    getTables,
    getTracks,
    getTrack,
    writeRows,
    getAlbum: sourceId =>
      getRow(getTables().albums, getTrack(sourceId).albumId),
    getRatings: currentRecords =>
      currentRecords.map(({ sourceId }) => getTrack(sourceId).rating),
    updateRow: (tableName, id, changes) =>
      store.dispatch(editRow(tableName, id, changes)),
    restoreTables: (tables = getTables()) =>
      store.dispatch(replaceTables({ tables })),

    /** The listed albums without row ids, by title and artist. */
    describeAlbums: () =>
      getTableRows(store, 'albums')
        .filter(hasTracks)
        .map(describeAlbum)
        .sort((left, right) =>
          compareStrings(JSON.stringify(left), JSON.stringify(right)),
        ),

    /** Rates the initial records 1, 2, 3 and so on, times `step`. */
    rateAllTracks: (step = 1) =>
      Promise.all(
        records.map(({ sourceId }, index) =>
          store.dispatch(
            rateTrack({
              trackId: getTrack(sourceId).id,
              rating: (index + 1) * step,
            }),
          ),
        ),
      ),

    scanRecords(nextRecords) {
      services.mediaLibrary.setRecords(nextRecords);
      return store.dispatch(scanLibrary());
    },
  };
}
