import fc from 'fast-check';
import { selectLastAlbumPlayChanges } from '../../src/store/history/selectors';
import { restartAlbum, togglePlayback } from '../../src/store/playback/thunks';
import { selectVisibleRating } from '../../src/store/ratings/listenSelectors';
import {
  freshListenEnded,
  listenEnded,
} from '../../src/store/ratings/ratingsSlice';
import { rateTrack, revertFreshRating } from '../../src/store/ratings/thunks';
import { DAY_MS, START_TIME } from '../support/createTestStore';
import { getTableRows } from '../support/library';
import { relaunchPlayback } from '../support/playback';
import { OLD_RATINGS, setUpRatedAlbum } from './support/ratedAlbum';

const getVisibleRatings = ({ store }, trackIds) =>
  trackIds.map(trackId => selectVisibleRating(store.getState(), trackId));

const getChanges = ({ store, services }, albumId) =>
  selectLastAlbumPlayChanges(
    store.getState(),
    albumId,
    services.clock.getTime(),
  );

it('survives other music, a restart and a week, and then compares the whole listen', async () => {
  const { player, albumId, trackIds } = await setUpRatedAlbum();
  await player.dispatch(restartAlbum(albumId, { isFresh: true }));
  await player.dispatch(rateTrack({ trackId: trackIds[0], rating: 6.5 }));
  await player.startAlbum('Afterglaze');
  player.services.clock.advanceTime(7 * DAY_MS);

  const relaunched = await relaunchPlayback(player);
  await relaunched.startAlbum('Tin Orchard', 'Hallway');
  await relaunched.dispatch(rateTrack({ trackId: trackIds[1], rating: 9.5 }));

  expect(getVisibleRatings(relaunched, trackIds)).toEqual([6.5, 9.5, null]);
  expect(getChanges(relaunched, albumId)).toMatchObject({
    oldPoint: { score: 4.5, time: START_TIME },
    newPoint: { score: 6.5 },
    trackChanges: [
      { oldRating: 6.5, newRating: 6.5 },
      { oldRating: 3.5, newRating: 9.5 },
    ],
  });
});

it('compares with ratings that were given a minute before playback', async () => {
  const { player, albumId, trackIds } = await setUpRatedAlbum(60_000);
  await player.startAlbum();
  await player.dispatch(rateTrack({ trackId: trackIds[1], rating: 9.5 }));

  expect(getChanges(player, albumId)).toMatchObject({
    oldPoint: { score: 4.5 },
    trackChanges: [{ oldRating: 3.5, newRating: 9.5 }],
  });
});

it('records the same value once in an ordinary listen', async () => {
  const { player, trackIds } = await setUpRatedAlbum();
  const eventCount = getTableRows(player.store, 'timelineEvents').length;
  const request = { trackId: trackIds[0], rating: 6.5, canConfirm: true };
  await player.dispatch(rateTrack(request));
  await player.dispatch(rateTrack(request));

  expect(
    getTableRows(player.store, 'timelineEvents').slice(eventCount),
  ).toMatchObject([{ entityId: trackIds[0], oldValue: 6.5, newValue: 6.5 }]);
});

it('leaves an abandoned ordinary listen out of the next one', async () => {
  const { player, albumId, trackIds } = await setUpRatedAlbum();
  await player.startAlbum();
  await player.dispatch(rateTrack({ trackId: trackIds[1], rating: 9.5 }));
  player.services.clock.advanceTime(30 * DAY_MS);
  await player.startAlbum('Tin Orchard', 'Glass Road');

  expect(getChanges(player, albumId).trackChanges).toEqual([]);
});

describe('a year after a fresh listen', () => {
  let player;
  let albumId;
  let trackIds;

  beforeEach(async () => {
    ({ player, albumId, trackIds } = await setUpRatedAlbum());
    await player.dispatch(restartAlbum(albumId, { isFresh: true }));
    await player.dispatch(rateTrack({ trackId: trackIds[0], rating: 9.5 }));
  });

  it('leaves out its ratings if it was ended early', async () => {
    await player.dispatch(freshListenEnded(albumId));
    player.services.clock.advanceTime(365 * DAY_MS);
    await player.startAlbum();

    expect(getChanges(player, albumId).trackChanges).toEqual([]);
  });

  it('leaves out its ratings when the ended queue plays again', async () => {
    for (let index = 0; index < trackIds.length; index++) {
      await player.finishTrack();
    }
    await player.dispatch(listenEnded(albumId));
    expect(getChanges(player, albumId).trackChanges).toHaveLength(1);
    player.services.clock.advanceTime(365 * DAY_MS);
    await player.dispatch(togglePlayback());

    expect(getChanges(player, albumId).trackChanges).toEqual([]);
  });
});

it('shows only its own ratings, and restores the earlier ones when they are cleared', async () => {
  const { player, albumId, trackIds } = await setUpRatedAlbum();
  const { store, services } = player;
  const readRatingData = () => ({
    tracks: getTableRows(store, 'tracks').map(row => [row.rating, row.ratedAt]),
    events: getTableRows(store, 'timelineEvents'),
  });
  const expectedData = readRatingData();
  const request = fc.record({
    index: fc.nat(2),
    rating: fc.constantFrom(null, ...OLD_RATINGS, 9),
    isStep: fc.boolean(),
    clockOffsetMs: fc.constantFrom(0, 1000, -900 * DAY_MS),
  });
  const property = fc.asyncProperty(fc.array(request), async requests => {
    await player.dispatch(restartAlbum(albumId, { isFresh: true }));
    const expectedRatings = [null, null, null];
    for (const { index, rating, isStep, clockOffsetMs } of requests) {
      const trackId = trackIds[index];
      services.clock.setTime(services.clock.getTime() + clockOffsetMs);
      await store.dispatch(
        rating === null
          ? revertFreshRating(trackId)
          : rateTrack({ trackId, rating, isStep }),
      );
      expectedRatings[index] = rating;
      expect(getVisibleRatings(player, trackIds)).toEqual(expectedRatings);
    }
    for (const trackId of trackIds) {
      await store.dispatch(revertFreshRating(trackId));
    }
    expect(readRatingData()).toEqual(expectedData);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
