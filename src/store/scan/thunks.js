import { addListener } from '@reduxjs/toolkit';
import { tablesReplaced } from '../tables/tablesSlice';
import { runScan } from './runScan';
import {
  permissionChecked,
  scanStarted,
  selectPermissionStatus,
} from './scanSlice';

export const CHANGE_DEBOUNCE_MS = 1000;

// The slice holds the message of a failed scan.
const ignoreError = () => {};

/** Runs one scan at a time. Calls made during a scan share the next one. */
function createScanQueue() {
  let runningScan = null;
  let queuedScan = null;

  function startScan(dispatch) {
    queuedScan = null;
    runningScan = dispatch(runScan()).finally(() => {
      runningScan = null;
    });
    return runningScan;
  }

  return dispatch => {
    if (runningScan !== null) {
      queuedScan ??= runningScan
        .catch(ignoreError)
        .then(() => startScan(dispatch));
    }
    return queuedScan ?? startScan(dispatch);
  };
}

/**
 * Resolves to `{ addedCount, missingCount, returnedCount, skippedCount }` of a scan
 * that starts no earlier than this call. A failed, denied or over-limit scan
 * changes no table and rejects with a UserError.
 */
export const scanLibrary =
  () =>
  (dispatch, _getState, { getInstance }) =>
    getInstance(createScanQueue)(dispatch);

export const scanInBackground = () => dispatch =>
  dispatch(scanLibrary()).catch(ignoreError);

const selectIsGranted = state => selectPermissionStatus(state) === 'granted';

const createPermissionThunk =
  readStatus =>
  () =>
  async (dispatch, getState, { mediaLibrary }) => {
    const status = await readStatus(mediaLibrary).catch(() => {
      const lastStatus = selectPermissionStatus(getState());
      return lastStatus === 'unknown' ? 'undetermined' : lastStatus;
    });
    const wasGranted = selectIsGranted(getState());
    dispatch(permissionChecked(status));
    if (status === 'granted' && !wasGranted) {
      await dispatch(scanInBackground());
    }
  };

/** Prompts for access, and scans if it has become granted. Never rejects. */
export const requestPermission = createPermissionThunk(mediaLibrary =>
  mediaLibrary.requestPermission(),
);

/** Like `requestPermission`, without a prompt. */
export const refreshPermission = createPermissionThunk(mediaLibrary =>
  mediaLibrary.getPermissionStatus(),
);

/**
 * Scans now, and after the device library changes or the tables are replaced.
 * Returns a function that stops listening.
 */
export const startLibrarySync =
  () =>
  (dispatch, getState, { mediaLibrary }) => {
    let timeoutId;
    const syncLibrary = () =>
      dispatch(
        selectIsGranted(getState()) ? scanInBackground() : refreshPermission(),
      );
    const cancelSync = () => clearTimeout(timeoutId);
    function scheduleSync() {
      cancelSync();
      timeoutId = setTimeout(syncLibrary, CHANGE_DEBOUNCE_MS);
    }

    const listenerRemovers = [
      mediaLibrary.addChangeListener(scheduleSync),
      dispatch(
        addListener({ actionCreator: tablesReplaced, effect: scheduleSync }),
      ),
      // A scan covers every change that precedes its start.
      dispatch(addListener({ actionCreator: scanStarted, effect: cancelSync })),
    ];
    syncLibrary();
    return () => {
      cancelSync();
      listenerRemovers.forEach(removeListener => removeListener());
    };
  };
