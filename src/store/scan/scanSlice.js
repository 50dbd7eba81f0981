import { createSlice } from '@reduxjs/toolkit';
import { tablesChanged, tablesReplaced } from '../tables/tablesSlice';

export const scanSlice = createSlice({
  name: 'scan',
  initialState: {
    progress: null,
    errorMessage: null,
    persisted: {
      permissionStatus: 'unknown',
      skippedCount: 0,
      areSourceIdsInDoubt: false,
      snapshot: null,
    },
  },
  reducers: {
    permissionChecked(state, { payload: status }) {
      const previousStatus = state.persisted.permissionStatus;
      // Android reports 'undetermined' after a refusal.
      if (status !== 'undetermined' || previousStatus !== 'denied') {
        state.persisted.permissionStatus = status;
      }
      if (status === 'granted' && previousStatus !== 'granted') {
        state.progress ??= 0;
      }
    },
    scanStarted(state) {
      state.progress =
        state.persisted.permissionStatus === 'granted' ? 0 : null;
      state.errorMessage = null;
    },
    scanProgressed(state, { payload: progress }) {
      state.progress = progress;
    },
    scanFinished(state, { payload: persistedChanges }) {
      state.progress = null;
      Object.assign(state.persisted, persistedChanges);
    },
    scanFailed(state, { payload: errorMessage }) {
      state.progress = null;
      state.errorMessage = errorMessage;
    },
    scanCancelled(state) {
      state.progress = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(tablesChanged, (state, { payload: { cause, result } }) => {
        if (cause === 'scan') {
          Object.assign(state.persisted, result.persistedChanges);
        } else if (cause === 'linkFiles') {
          state.persisted.snapshot = null;
        }
      })
      .addCase(tablesReplaced, state => {
        state.persisted.snapshot = null;
        state.persisted.areSourceIdsInDoubt = true;
      }),
  selectors: {
    /** 'unknown' before the first check, then 'undetermined', 'denied' or 'granted'. */
    selectPermissionStatus: state => state.persisted.permissionStatus,
    /** A fraction in [0, 1], or null when no scan is running. */
    selectScanProgress: state => state.progress,
    selectScanError: state => state.errorMessage,
    /** The number of items in the last scan that cannot be played. */
    selectSkippedCount: state => state.persisted.skippedCount,
    /** True from a restore until the next scan: a `sourceId` may name another song. */
    selectAreSourceIdsInDoubt: state => state.persisted.areSourceIdsInDoubt,
    selectSnapshot: state => state.persisted.snapshot,
  },
});

export const {
  permissionChecked,
  scanStarted,
  scanProgressed,
  scanFinished,
  scanFailed,
  scanCancelled,
} = scanSlice.actions;

export const {
  selectPermissionStatus,
  selectScanProgress,
  selectScanError,
  selectSkippedCount,
  selectAreSourceIdsInDoubt,
  selectSnapshot,
} = scanSlice.selectors;
