import { UserError } from '../../lib/errors';
import { applyScan } from '../../lib/scan/applyScan';
import { groupSourceRecords } from '../../lib/scan/groupSourceRecords';
import { assertTrackCount } from '../../lib/scan/trackLimit';
import { runInSlices } from '../../utils/tasks';
import { selectTablesGeneration } from '../storage/storageSlice';
import { waitForHydration } from '../storage/thunks';
import { createSlicedWriteThunk } from '../tables/createWriteThunk';
import {
  permissionChecked,
  scanCancelled,
  scanFailed,
  scanFinished,
  scanProgressed,
  scanStarted,
  selectAreSourceIdsInDoubt,
  selectScanProgress,
  selectSnapshot,
} from './scanSlice';
import { matchesSnapshot, writeSnapshot } from './snapshot';

const MIN_PROGRESS_STEP = 0.02;
const NO_CHANGES = { addedCount: 0, missingCount: 0, returnedCount: 0 };

const DENIED_MESSAGE = 'Verso needs music access to scan your library.';
const FAILED_MESSAGE = 'Your music couldn’t be read. Nothing was changed.';
const CANCELLED_MESSAGE = 'The scan stopped because your data was replaced.';

/**
 * Writes `library`, a result of `groupSourceRecords`. `persistedChanges` reaches
 * the scan slice in the same action, so that one commit stores both.
 */
export const writeScan = createSlicedWriteThunk(
  'scan',
  function* (
    transaction,
    { library, persistedChanges = { snapshot: null } },
    { at, state },
  ) {
    const counts = yield* applyScan(
      transaction,
      library,
      selectAreSourceIdsInDoubt(state),
      at,
    );
    return { counts, persistedChanges };
  },
);

function createScanMonitor(dispatch, getState) {
  const generation = selectTablesGeneration(getState());
  const isCancelled = () => selectTablesGeneration(getState()) !== generation;

  function assertActive() {
    if (isCancelled()) {
      throw new UserError(CANCELLED_MESSAGE);
    }
  }

  /** Awaits `runStep(onProgress)`, shown from `start` to `end`; rejects once the tables are replaced. */
  async function runPhase(start, end, runStep) {
    const result = await runStep(fraction => {
      const progress = start + Math.min(fraction, 1) * (end - start);
      const lastProgress = selectScanProgress(getState());
      if (
        lastProgress !== null &&
        progress >= lastProgress + MIN_PROGRESS_STEP
      ) {
        dispatch(scanProgressed(progress));
      }
    });
    assertActive();
    return result;
  }

  return { isCancelled, assertActive, runPhase };
}

const readRecords =
  onProgress =>
  async (dispatch, _getState, { mediaLibrary }) => {
    const status = await mediaLibrary.getPermissionStatus();
    dispatch(permissionChecked(status));
    if (status !== 'granted') {
      throw new UserError(DENIED_MESSAGE);
    }
    let unplayableCount = 0;
    const records = await mediaLibrary.scan({
      onProgress({ completedCount, totalCount, skippedCount }) {
        unplayableCount = skippedCount;
        onProgress(totalCount > 0 ? completedCount / totalCount : 0);
      },
    });
    assertTrackCount(records.length);
    await dispatch(waitForHydration());
    return { records, unplayableCount };
  };

const applyRecords =
  ({ records, unplayableCount }, runPhase) =>
  async (dispatch, getState, { keyValueStorage }) => {
    const runTask = (start, end, task) =>
      runPhase(start, end, onProgress => runInSlices(task, onProgress));
    const countSkipped = trackCount =>
      unplayableCount + records.length - trackCount;

    const snapshot = selectSnapshot(getState());
    const isUnchanged = await runTask(
      0.5,
      0.55,
      matchesSnapshot(keyValueStorage, snapshot, records),
    );
    if (isUnchanged) {
      return {
        counts: NO_CHANGES,
        persistedChanges: { skippedCount: countSkipped(snapshot.trackCount) },
      };
    }

    const library = await runTask(0.55, 0.65, groupSourceRecords(records));
    const trackCount = library.files.length;
    const persistedChanges = {
      skippedCount: countSkipped(trackCount),
      areSourceIdsInDoubt: false,
      snapshot: await runTask(
        0.65,
        0.7,
        writeSnapshot(keyValueStorage, records, trackCount),
      ),
    };
    return runPhase(0.7, 1, onProgress =>
      dispatch(writeScan({ library, persistedChanges }, onProgress)),
    );
  };

/** One scan. `scanLibrary` ensures that only one runs at a time. */
export const runScan = () => async (dispatch, getState) => {
  const { isCancelled, assertActive, runPhase } = createScanMonitor(
    dispatch,
    getState,
  );
  dispatch(scanStarted());
  try {
    const deviceLibrary = await runPhase(0, 0.5, onProgress =>
      dispatch(readRecords(onProgress)),
    );
    const { counts, persistedChanges } = await dispatch(
      applyRecords(deviceLibrary, runPhase),
    );
    assertActive();
    dispatch(scanFinished(persistedChanges));
    return { ...counts, skippedCount: persistedChanges.skippedCount };
  } catch (cause) {
    const error =
      cause instanceof UserError
        ? cause
        : new UserError(FAILED_MESSAGE, { cause });
    dispatch(isCancelled() ? scanCancelled() : scanFailed(error.message));
    throw error;
  }
};
