import { countUserData } from '../../lib/backup/countUserData';
import { findLastEditTime } from '../../lib/library/findLastEditTime';
import { runInSlices, yieldToEventLoop } from '../../utils/tasks';
import { assertUnlocked } from '../lock/guards';
import { scanLibrary } from '../scan/thunks';
import { selectIsHydrated } from '../storage/storageSlice';
import { createOperationThunk } from './createOperationThunk';
import { replaceUserData } from './replaceUserData';

function* summarizeTables(tables) {
  yield;
  const counts = countUserData(tables);
  yield;
  return { counts, lastEditAt: findLastEditTime(tables) };
}

/** A task that returns the argument of `confirmRestore`. */
function* compareSource({ createdAt, tables }, state) {
  const current = selectIsHydrated(state)
    ? yield* summarizeTables(state.tables)
    : { counts: null, lastEditAt: null };
  return {
    createdAt,
    ...(yield* summarizeTables(tables)),
    currentCounts: current.counts,
    currentLastEditAt: current.lastEditAt,
  };
}

/**
 * `loadSource(context, argument)` resolves to the `createdAt` and the replacement
 * for `replaceUserData`, or to null when the user cancels.
 *
 * The thunk awaits `argument.confirmRestore({ createdAt, counts, currentCounts,
 * lastEditAt, currentLastEditAt })`, where the current values are null for
 * unreadable data. It resolves to `{ isScanned }`, or to null when nothing was restored.
 */
export const createRestoreThunk = (name, loadSource) =>
  createOperationThunk(
    { name, failureTitle: 'Couldn’t restore' },
    async (context, argument) => {
      const { assertActive, dispatch, getState, reportProgress } = context;
      const source = await loadSource(context, argument);
      if (source === null) {
        return null;
      }
      const comparison = await runInSlices(compareSource(source, getState()));
      assertActive();
      if (!(await argument.confirmRestore(comparison))) {
        return null;
      }
      assertActive();
      assertUnlocked(getState());
      await replaceUserData(context, source);

      reportProgress('Matching the music on this device', 1);
      await yieldToEventLoop();
      return dispatch(scanLibrary()).then(
        () => ({ isScanned: true }),
        () => ({ isScanned: false }),
      );
    },
  );
