import {
  overrideAlbumScore,
  updateTrackScoring,
} from '../../../src/store/ratings/thunks';
import {
  createTestStore,
  DAY_MS,
  START_TIME,
} from '../../support/createTestStore';
import {
  createAlbumRecords,
  findAlbum,
  findTrack,
} from '../../support/library';
import { rateByTitle, runTransaction } from '../../support/writes';

export const RECORDS = [
  ...createAlbumRecords(),
  ...createAlbumRecords({
    album: 'Live at Dusk',
    year: 2022,
    tracks: ['Encore'],
  }),
  ...createAlbumRecords({
    artist: 'Björna',
    album: 'Cold Lantern',
    year: 2014,
    tracks: ['Wick', { title: 'Duet', artist: 'Mara Venn' }],
  }),
  ...createAlbumRecords({
    artist: 'Grey Kiln',
    album: 'Afterglaze',
    year: null,
    tracks: ['Slip'],
  }),
];

export const getDayTime = dayOffset => START_TIME + dayOffset * DAY_MS;

/** A store with four albums by three artists, and writers that take titles. */
export async function createReviewApp() {
  const { store, services } = await createTestStore({ records: RECORDS });
  return {
    store,
    services,
    setDay: dayOffset => services.clock.setTime(getDayTime(dayOffset)),
    async rateTracks(ratingsByTitle) {
      for (const [title, rating] of Object.entries(ratingsByTitle)) {
        services.clock.advanceTime(1000);
        await rateByTitle(store, title, rating);
      }
    },
    overrideScore: (title, manualScore) =>
      store.dispatch(
        overrideAlbumScore({
          albumId: findAlbum(store, title).id,
          manualScore,
        }),
      ),
    updateTrack: (title, changes) =>
      store.dispatch(
        updateTrackScoring({ trackId: findTrack(store, title).id, ...changes }),
      ),
    writeTables: applyChanges => store.dispatch(runTransaction(applyChanges)),
  };
}
