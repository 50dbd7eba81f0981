import fc from 'fast-check';
import { selectComparison } from '../../src/store/rankings/compareSelectors';
import { loadFirstHeardIds } from '../../src/store/rankings/thunks';
import { rateTrack } from '../../src/store/ratings/thunks';
import { createTestStore, START_TIME } from '../support/createTestStore';
import { createAlbumRecords } from '../support/library';

const YEARS = [2024, 2025, 2026];
const IDS = [0, 1, 2, 3, 4, 5, 6, 7];

// For each year, the `[id, halfPoints]` of the single-track albums rated in it.
const historyArbitrary = fc.tuple(
  ...YEARS.map(() => fc.array(fc.tuple(fc.constantFrom(...IDS), fc.nat(20)))),
);

it('derives first-heard years and the rating spread from any history of ratings', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, async history => {
      const { store, services } = await createTestStore({
        records: IDS.flatMap(id =>
          createAlbumRecords({ album: `Album ${id}`, tracks: [`Song ${id}`] }),
        ),
      });
      const firstYearsById = [];
      const halfPointsById = [];
      for (const [index, year] of YEARS.entries()) {
        services.clock.setTime(new Date(year, 5).getTime());
        for (const [trackId, halfPoints] of history[index]) {
          await store.dispatch(rateTrack({ trackId, rating: halfPoints / 2 }));
          firstYearsById[trackId] ??= year;
          halfPointsById[trackId] = halfPoints;
        }
      }

      for (const year of YEARS) {
        expect(
          await store.dispatch(
            loadFirstHeardIds({ year, currentTime: START_TIME }),
          ),
        ).toEqual(new Set(IDS.filter(id => firstYearsById[id] === year)));
      }
      expect(selectComparison(store.getState(), [0])[0].ratingCounts).toEqual(
        Array.from(
          { length: 21 },
          (_item, index) =>
            halfPointsById.filter(value => value === index).length,
        ),
      );
    }),
    { seed: 23, numRuns: 20 },
  ));
