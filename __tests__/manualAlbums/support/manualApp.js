import { isAlbumListed } from '../../../src/lib/library/albumStatus';
import { EMPTY_TEXTS } from '../../../src/lib/manualAlbums/form';
import {
  selectAlbum,
  selectAlbumTracks,
} from '../../../src/store/library/entitySelectors';
import { saveManualAlbum } from '../../../src/store/manualAlbums/thunks';
import {
  overrideAlbumScore,
  rateTrack,
} from '../../../src/store/ratings/thunks';
import { createScanHarness } from '../../scan/support/scanHarness';
import { createAlbumRecords, getTableRows } from '../../support/library';

export const OTHER_RECORDS = createAlbumRecords({
  album: 'Long Winter',
  tracks: ['Sleet', 'Thaw'],
});

export const TEXTS = {
  ...EMPTY_TEXTS,
  artist: 'Mara Venn',
  title: 'Tin Orchard',
  year: '2019',
};

/** A scan harness whose device holds `OTHER_RECORDS`. */
export async function createManualApp() {
  const app = await createScanHarness(OTHER_RECORDS);
  const { dispatch, getState } = app.store;
  return {
    ...app,
    dispatch,
    addFiles: (...albums) =>
      app.scanRecords(
        OTHER_RECORDS.concat(
          albums.flatMap(album => createAlbumRecords(album)),
        ),
      ),

    /** `ratings` go to the tracks in order. Resolves to the album's id. */
    async addAlbum({ ratings = [], manualScore = null, ...texts } = {}) {
      const albumId = await dispatch(
        saveManualAlbum({ texts: { ...TEXTS, ...texts } }),
      );
      const { trackIds } = selectAlbum(getState(), albumId);
      for (const [index, rating] of ratings.entries()) {
        await dispatch(rateTrack({ trackId: trackIds[index], rating }));
      }
      await dispatch(overrideAlbumScore({ albumId, manualScore }));
      return albumId;
    },

    /** Without the album of `OTHER_RECORDS`. */
    listAlbums: () =>
      getTableRows(app.store, 'albums')
        .filter(isAlbumListed)
        .slice(1)
        .map(({ id }) => selectAlbum(getState(), id)),

    /** "Hallway 8", followed by "typed" for a track without a file. */
    listTracks: albumId =>
      selectAlbumTracks(getState(), albumId).map(
        ({ title, rating, isManual }) =>
          [title, rating, isManual && 'typed'].filter(Boolean).join(' '),
      ),
  };
}
