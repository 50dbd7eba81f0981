import { getRow } from '../../src/lib/tables/table';
import { rateTrack } from '../../src/store/ratings/thunks';
import { createSlicedWriteThunk } from '../../src/store/tables/createWriteThunk';
import { createTestStore, openStore } from '../support/createTestStore';

afterEach(() => jest.restoreAllMocks());

it.each([
  { conflictCount: 0, expectedSlicedRunCount: 1, expectedRating: null },
  { conflictCount: 1, expectedSlicedRunCount: 2, expectedRating: 1 },
  { conflictCount: Infinity, expectedSlicedRunCount: 3, expectedRating: 3 },
])(
  'stores a sliced write once, with $conflictCount conflicting writes',
  async ({ conflictCount, expectedSlicedRunCount, expectedRating }) => {
    const { store, services } = await createTestStore();
    const countPlay = createSlicedWriteThunk(
      'countPlay',
      function* (transaction) {
        const { playCount } = transaction.requireRow('tracks', 0);
        transaction.updateRow('tracks', 0, { playCount: playCount + 1 });
        yield 0;
      },
    );
    let slicedRunCount = 0;
    function handleProgress(progress) {
      if (progress === 0 && ++slicedRunCount <= conflictCount) {
        store.dispatch(rateTrack({ trackId: 0, rating: slicedRunCount }));
      }
    }
    // Ends a slice at every yield.
    let time = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));

    await store.dispatch(countPlay(undefined, handleProgress));

    const { tables } = (await openStore(services)).getState();
    expect(slicedRunCount).toBe(expectedSlicedRunCount);
    expect(getRow(tables.tracks, 0)).toMatchObject({
      playCount: 1,
      rating: expectedRating,
    });
  },
);
