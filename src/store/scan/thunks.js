import { UserError } from '../../lib/errors';
import { applyScan } from '../../lib/scan/applyScan';
import { createSlicedWriteThunk } from '../tables/createWriteThunk';
import {
  permissionChecked,
  scanFailed,
  scanFinished,
  scanProgressed,
  scanStarted,
  selectPermissionStatus,
} from './scanSlice';

const CHANGE_DEBOUNCE_MS = 1000;

const writeScan = createSlicedWriteThunk('scan', applyScan);

export const scanLibrary =
  () =>
  async (dispatch, _getState, { mediaLibrary }) => {
    dispatch(scanStarted());
    try {
      dispatch(permissionChecked(await mediaLibrary.getPermissionStatus()));
      let skippedCount = 0;
      const records = await mediaLibrary.scan({
        onProgress(progress) {
          skippedCount = progress.skippedCount;
          dispatch(
            scanProgressed(progress.completedCount / progress.totalCount || 0),
          );
        },
      });
      const result = { ...(await dispatch(writeScan(records))), skippedCount };
      dispatch(scanFinished(result));
      return result;
    } catch (cause) {
      const error = new UserError(
        'Your music couldn’t be read. Nothing was changed.',
        { cause },
      );
      dispatch(scanFailed(error.message));
      throw error;
    }
  };

const scanInBackground = () => dispatch =>
  dispatch(scanLibrary()).catch(() => {});

const createPermissionThunk =
  methodName =>
  () =>
  async (dispatch, getState, { mediaLibrary }) => {
    const status = await mediaLibrary[methodName]();
    if (status === 'granted' && selectPermissionStatus(getState()) !== status) {
      await dispatch(scanInBackground());
    } else {
      dispatch(permissionChecked(status));
    }
  };

export const requestPermission = createPermissionThunk('requestPermission');
export const refreshPermission = createPermissionThunk('getPermissionStatus');

export const startLibrarySync =
  () =>
  (dispatch, _getState, { mediaLibrary }) => {
    let timeoutId;
    async function syncLibrary() {
      const status = await mediaLibrary.getPermissionStatus();
      dispatch(
        status === 'granted' ? scanInBackground() : permissionChecked(status),
      );
    }
    const removeListener = mediaLibrary.addChangeListener(() => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(syncLibrary, CHANGE_DEBOUNCE_MS);
    });
    syncLibrary();
    return () => {
      clearTimeout(timeoutId);
      removeListener();
    };
  };
