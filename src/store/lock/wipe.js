import { UserError } from '../../lib/errors';
import {
  countProtectedData,
  eraseProtectedData,
} from '../../lib/lock/protectedData';
import { createEmptyTables } from '../../lib/tables/schema';
import { runInSlices, scaleProgress } from '../../utils/tasks';
import { discardBackupAccess } from '../backup/discardBackupAccess';
import { clearErrorLog } from '../errorLog/errorLog';
import { refreshSnapshots, runSnapshotTask } from '../snapshots/snapshotFiles';
import { selectIsHydrated } from '../storage/storageSlice';
import {
  prepareTables,
  replaceTables,
  waitForHydration,
} from '../storage/thunks';
import { cleanUpDisabledLock, flushState } from './storedPin';

/** Resolves to the counts of what a wipe removes. */
export const loadProtectedCounts = () => async (dispatch, getState) => {
  await dispatch(waitForHydration());
  return runInSlices(countProtectedData(getState().tables));
};

function* prepareWipedTables(dispatch, tables) {
  const wipedTables = yield* scaleProgress(eraseProtectedData(tables), 0, 0.6);
  yield* scaleProgress(dispatch(prepareTables(wipedTables)), 0.6, 1);
  return wipedTables;
}

async function computeWipedTables(dispatch, getState, onProgress) {
  if (!selectIsHydrated(getState())) {
    // Protected rows cannot be identified in unreadable data.
    return createEmptyTables();
  }
  const { tables } = getState();
  const wipedTables = await runInSlices(
    prepareWipedTables(dispatch, tables),
    onProgress,
  );
  return getState().tables === tables
    ? wipedTables
    : computeWipedTables(dispatch, getState, onProgress);
}

const replaceWithWipedTables = onProgress => async (dispatch, getState) => {
  await dispatch(discardBackupAccess());
  await dispatch(refreshSnapshots());
  dispatch(clearErrorLog());
  const tables = await computeWipedTables(dispatch, getState, onProgress);
  await dispatch(replaceTables({ tables, isWipe: true }));
};

/**
 * Erases the protected data and removes the PIN. The order of the steps keeps
 * the data either locked or erased, wherever a failure or crash interrupts them.
 */
export const wipeProtectedData =
  onProgress =>
  async (dispatch, getState, { hydration }) => {
    await hydration;
    await dispatch(
      runSnapshotTask(() => dispatch(replaceWithWipedTables(onProgress))),
    );
    if (!dispatch(flushState())) {
      throw new UserError(
        'Erasing isn’t finished. Free up some space on this device.',
      );
    }
    await dispatch(cleanUpDisabledLock());
  };
