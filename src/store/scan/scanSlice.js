import { createSlice } from '@reduxjs/toolkit';

export const scanSlice = createSlice({
  name: 'scan',
  initialState: {
    progress: null,
    errorMessage: null,
    persisted: { permissionStatus: 'unknown', skippedCount: 0 },
  },
  reducers: {
    permissionChecked({ persisted }, { payload: status }) {
      // Android reports 'undetermined' after a refusal.
      if (
        status !== 'undetermined' ||
        persisted.permissionStatus !== 'denied'
      ) {
        persisted.permissionStatus = status;
      }
    },
    scanStarted(state) {
      state.progress = 0;
      state.errorMessage = null;
    },
    scanProgressed(state, { payload: progress }) {
      state.progress = progress;
    },
    scanFinished(state, { payload: { skippedCount } }) {
      state.progress = null;
      state.persisted.skippedCount = skippedCount;
    },
    scanFailed(state, { payload: errorMessage }) {
      state.progress = null;
      state.errorMessage = errorMessage;
    },
  },
  selectors: {
    selectPermissionStatus: state => state.persisted.permissionStatus,
    selectScanProgress: state => state.progress,
    selectScanError: state => state.errorMessage,
    selectSkippedCount: state => state.persisted.skippedCount,
  },
});

export const {
  permissionChecked,
  scanStarted,
  scanProgressed,
  scanFinished,
  scanFailed,
} = scanSlice.actions;

export const {
  selectPermissionStatus,
  selectScanProgress,
  selectScanError,
  selectSkippedCount,
} = scanSlice.selectors;
