import { writeCorrectedTimes } from '../../lib/history/writeCorrectedTimes';
import { collectAlbumYears } from '../../lib/year/collectAlbumYears';
import { collectYears } from '../../lib/year/summarizeYear';
import { runInSlices } from '../../utils/tasks';
import { selectIsHydrated } from '../storage/storageSlice';
import { createWriteThunk } from '../tables/createWriteThunk';
import { selectHistoryReader } from './selectors';

const storeCorrectedTimes = createWriteThunk(
  'storeCorrectedTimes',
  (transaction, _argument, { timestamp, state }) =>
    writeCorrectedTimes(
      transaction,
      selectHistoryReader(state, timestamp).tables,
      timestamp,
    ),
);

function* loadLatestYear(reader) {
  const [year] = yield* collectYears(reader.tables);
  if (year !== undefined) {
    yield* collectAlbumYears(reader, year);
  }
}

/** Idle work after a launch: stores confirmed time corrections, and replays the latest year. */
export const prepareHistory =
  () =>
  async (dispatch, getState, { clock }) => {
    if (selectIsHydrated(getState())) {
      await dispatch(storeCorrectedTimes());
      await runInSlices(
        loadLatestYear(selectHistoryReader(getState(), clock.getTime())),
      );
    }
  };
