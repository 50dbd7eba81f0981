import fc from 'fast-check';
import { computeAlbumScore, isValidOverride } from '../../src/lib/scoring';
import { ROW_DEFAULTS, TRACK_KINDS } from '../../src/lib/tables/schema';
import { selectAlbum } from '../../src/store/library/entitySelectors';
import { LockedError } from '../../src/store/lock/guards';
import { lockEnabledChanged } from '../../src/store/lock/lockSlice';
import {
  overrideAlbumScore,
  rateTrack,
  updateScoringConfig,
  updateTrackScoring,
} from '../../src/store/ratings/thunks';
import { findAlbum, findTrack, getTableRows } from '../support/library';
import { createReviewApp } from './support/reviewApp';

const createTrack = (rating, fields) => ({
  ...ROW_DEFAULTS.tracks,
  durationSec: 200,
  rating,
  ...fields,
});

/** The specified formula over BigInt: weights in tenths, ratings in halves. */
function computeExactScore(tracks, config) {
  const convertToTenths = weight => BigInt(weight.toFixed(1).replace('.', ''));
  let numerator = 0n;
  let denominator = 0n;
  for (const { rating, excluded, kind, durationSec } of tracks) {
    if (rating !== null && !excluded) {
      const weight =
        convertToTenths(kind === 'hidden' ? config.hiddenWeight : 1) *
        convertToTenths(kind === 'interlude' ? config.interludeWeight : 1) *
        convertToTenths(
          durationSec < config.shortThresholdSec ? config.shortWeight : 1,
        );
      numerator += weight * BigInt(rating * 2);
      denominator += weight * 2n;
    }
  }
  return denominator === 0n
    ? null
    : Number((numerator * 200n + denominator) / (denominator * 2n)) / 100;
}

describe('computeAlbumScore', () => {
  it('equals exact rational arithmetic, rounded half up', () => {
    const weight = fc.nat(10).map(tenths => tenths / 10);
    const track = fc.record({
      rating: fc.option(fc.nat(20).map(halves => halves / 2)),
      kind: fc.constantFrom(...TRACK_KINDS),
      excluded: fc.nat(5).map(value => value === 0),
      durationSec: fc.integer({ min: 1, max: 200 }),
    });
    const config = fc.record({
      hiddenWeight: weight,
      interludeWeight: weight,
      shortWeight: weight,
      shortThresholdSec: fc.nat(200),
    });
    fc.assert(
      fc.property(
        fc.array(track, { maxLength: 30 }),
        config,
        (...input) =>
          computeAlbumScore(...input) === computeExactScore(...input),
      ),
      { seed: 1, numRuns: 5000 },
    );
  });

  it.each([
    [
      'rounds 7.125 up',
      [7, 7, 7, 7.5].map(rating => createTrack(rating)),
      {},
      7.13,
    ],
    [
      'rounds 1.025 up, although its nearest double is lower',
      [1.5, ...Array(19).fill(1)].map(rating => createTrack(rating)),
      {},
      1.03,
    ],
    [
      'counts a rating of 0',
      [createTrack(0), createTrack(8), createTrack(null)],
      {},
      4,
    ],
    ['returns 0 when every rating is 0', [createTrack(0)], {}, 0],
    [
      'returns null when every weight is 0',
      [
        createTrack(8, { kind: 'hidden' }),
        createTrack(8, { kind: 'interlude' }),
        createTrack(8, { durationSec: 30 }),
        createTrack(8, { excluded: true }),
      ],
      { hiddenWeight: 0, interludeWeight: 0, shortWeight: 0 },
      null,
    ],
    [
      'multiplies both weights of a short interlude',
      [createTrack(10), createTrack(0, { kind: 'interlude', durationSec: 89 })],
      { interludeWeight: 0.5, shortWeight: 0.5 },
      8,
    ],
    [
      'gives full weight at the threshold',
      [createTrack(10), createTrack(0, { durationSec: 90 })],
      { shortWeight: 0 },
      5,
    ],
  ])('%s', (_name, tracks, changes, expectedScore) => {
    expect(
      computeAlbumScore(tracks, { ...ROW_DEFAULTS.scoringConfig, ...changes }),
    ).toBe(expectedScore);
  });
});

it('accepts every override from 0.0 to 10.0', () => {
  const overrides = Array.from({ length: 101 }, (_item, tenths) => tenths / 10);

  expect(overrides.filter(isValidOverride)).toEqual(overrides);
});

describe('the store', () => {
  it.each([
    ...[7.3, NaN, -0.5, '8', 10.5, undefined].map(rating => [
      { trackId: 0, rating },
      rateTrack,
    ]),
    ...[7.25, NaN, -0.1, '8', 10.1].map(manualScore => [
      { albumId: 0, manualScore },
      overrideAlbumScore,
    ]),
    ...[0.25, 1.1, null].map(shortWeight => [
      { shortWeight },
      updateScoringConfig,
    ]),
    ...[-1, 1.5, 601].map(shortThresholdSec => [
      { shortThresholdSec },
      updateScoringConfig,
    ]),
    [{ trackId: 0, kind: 'skit' }, updateTrackScoring],
    [{ trackId: 0, excluded: 1 }, updateTrackScoring],
  ])('rejects %p and changes nothing', async (argument, createThunk) => {
    const { store } = await createReviewApp();
    const { tables } = store.getState();

    await expect(store.dispatch(createThunk(argument))).rejects.toThrow(
      /must be .*, received/,
    );
    expect(store.getState().tables).toBe(tables);
  });

  it('uses an override of 0 until it is cleared', async () => {
    const { store, rateTracks, overrideScore } = await createReviewApp();
    const albumId = findAlbum(store, 'Afterglaze').id;
    await rateTracks({ Slip: 8 });

    await overrideScore('Afterglaze', 0);
    expect(selectAlbum(store.getState(), albumId)).toMatchObject({
      score: 0,
      isOverridden: true,
    });

    await overrideScore('Afterglaze', null);
    expect(selectAlbum(store.getState(), albumId)).toMatchObject({
      score: 8,
      isOverridden: false,
    });
  });

  it('rescores albums after a weight change, without a timeline event', async () => {
    const { store, rateTracks } = await createReviewApp();
    await rateTracks({ 'First Frost': 8, 'Glass Road': 6, Hallway: 2 });
    await store.dispatch(
      updateTrackScoring({
        trackId: findTrack(store, 'Hallway').id,
        kind: 'interlude',
      }),
    );
    const events = getTableRows(store, 'timelineEvents');

    await store.dispatch(updateScoringConfig({ interludeWeight: 0.5 }));

    expect(findAlbum(store, 'Tin Orchard').computedScore).toBe(6);
    expect(getTableRows(store, 'timelineEvents')).toEqual(events);
  });

  it.each([
    ['an override', overrideAlbumScore({ albumId: 0, manualScore: 5 })],
    ['a weight', updateScoringConfig({ shortWeight: 0.5 })],
    ['an exclusion', updateTrackScoring({ trackId: 0, excluded: true })],
  ])('refuses %s while locked', async (_name, thunk) => {
    const { store } = await createReviewApp();
    store.dispatch(lockEnabledChanged(true));

    await expect(store.dispatch(thunk)).rejects.toThrow(LockedError);
  });
});
