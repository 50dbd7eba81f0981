import { UserError } from '../../lib/errors';
import { markExcludedRecords } from '../../lib/library/excludedDirectories';
import { assertTrackCount } from '../../lib/limits';
import { applyScan } from '../../lib/scan/applyScan';
import { groupSourceRecords } from '../../lib/scan/groupSourceRecords';
import { runInSlices, throttleProgress } from '../../utils/tasks';
import { recordError } from '../errorLog/errorLog';
import { selectTablesGeneration } from '../storage/storageSlice';
import { waitForHydration } from '../storage/thunks';
import { createSlicedWriteThunk } from '../tables/createWriteThunk';
import { WriteCause } from '../tables/tablesSlice';
import { matchesScanCache, writeScanCache } from './scanCache';
import {
  permissionChecked,
  scanCanceled,
  scanFailed,
  scanFinished,
  scanProgressed,
  scanStarted,
  selectAreSourceIdsUntrusted,
  selectScanProgress,
  selectScanCache,
} from './scanSlice';

const NO_CHANGES = { addedCount: 0, missingCount: 0, returnedCount: 0 };

const PHASE_NAMES = ['read', 'compare', 'group', 'cache', 'write'];

const DENIED_MESSAGE = 'Verso needs music access to scan your library.';
const FAILED_MESSAGE = 'Your music couldn’t be read. Nothing was changed.';
const CANCELED_MESSAGE = 'The scan stopped because your data was replaced.';

/**
 * Writes `library`, a result of `groupSourceRecords`. `persistedChanges` reaches
 * the scan slice in the same action, so that one commit stores both.
 */
export const writeScan = createSlicedWriteThunk(
  WriteCause.SCAN,
  function* (transaction, { library, persistedChanges }, { timestamp, state }) {
    const { counts, replacedTrackIds } = yield* applyScan(
      transaction,
      library,
      selectAreSourceIdsUntrusted(state),
      timestamp,
    );
    return { counts, replacedTrackIds, persistedChanges };
  },
);

function createScanMonitor(dispatch, getState) {
  const generation = selectTablesGeneration(getState());
  const isCanceled = () => selectTablesGeneration(getState()) !== generation;
  const reportProgress = throttleProgress(progress => {
    if (selectScanProgress(getState()) !== null) {
      dispatch(scanProgressed(progress));
    }
  });

  function assertActive() {
    if (isCanceled()) {
      throw new UserError(CANCELED_MESSAGE);
    }
  }

  /** Awaits `runStep(onProgress)`, shown as one of `PHASE_NAMES`; rejects once the tables are replaced. */
  async function runPhase(phaseName, runStep) {
    const result = await runStep(fraction =>
      reportProgress(
        (PHASE_NAMES.indexOf(phaseName) + Math.min(fraction, 1)) /
          PHASE_NAMES.length,
      ),
    );
    assertActive();
    return result;
  }

  return { isCanceled, assertActive, runPhase };
}

const readRecords =
  onProgress =>
  async (dispatch, getState, { mediaLibrary }) => {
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
    return {
      records: markExcludedRecords(getState().tables, records),
      unplayableCount,
    };
  };

const applyRecords =
  ({ records, unplayableCount }, runPhase) =>
  async (dispatch, getState, { keyValueStorage }) => {
    const runTask = (phaseName, task) =>
      runPhase(phaseName, onProgress => runInSlices(task, onProgress));
    const countSkipped = trackCount =>
      unplayableCount + records.length - trackCount;

    const cache = selectScanCache(getState());
    const isUnchanged = await runTask(
      'compare',
      matchesScanCache(keyValueStorage, cache, records),
    );
    if (isUnchanged) {
      return {
        counts: NO_CHANGES,
        persistedChanges: { skippedCount: countSkipped(cache.trackCount) },
      };
    }

    const library = await runTask('group', groupSourceRecords(records));
    const trackCount = library.files.length;
    const persistedChanges = {
      skippedCount: countSkipped(trackCount),
      areSourceIdsUntrusted: false,
      cache: await runTask(
        'cache',
        writeScanCache(keyValueStorage, records, trackCount),
      ),
    };
    return runPhase('write', onProgress =>
      dispatch(writeScan({ library, persistedChanges }, onProgress)),
    );
  };

function createScanError(cause) {
  if (cause instanceof UserError) {
    return cause;
  }
  console.warn(cause);
  return new UserError(FAILED_MESSAGE, { cause });
}

/** One scan. `scanLibrary` ensures that only one runs at a time. */
export const runScan = () => async (dispatch, getState) => {
  const { isCanceled, assertActive, runPhase } = createScanMonitor(
    dispatch,
    getState,
  );
  dispatch(scanStarted());
  try {
    const deviceLibrary = await runPhase('read', onProgress =>
      dispatch(readRecords(onProgress)),
    );
    const { counts, persistedChanges } = await dispatch(
      applyRecords(deviceLibrary, runPhase),
    );
    assertActive();
    dispatch(scanFinished(persistedChanges));
    return { ...counts, skippedCount: persistedChanges.skippedCount };
  } catch (cause) {
    const error = createScanError(cause);
    if (isCanceled()) {
      dispatch(scanCanceled());
    } else {
      dispatch(recordError('scan', cause));
      dispatch(scanFailed(error.message));
    }
    throw error;
  }
};
