import { createSlice } from '@reduxjs/toolkit';
import { UserError } from '../../lib/errors';
import { tablesReplaced } from '../tables/tablesSlice';

function finishHydration(state) {
  state.isWritable = true;
  state.isHydrated = true;
  state.isRecovering = false;
}

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    // Tracks and the last page of each other table are loaded, and changes are saved.
    isWritable: false,
    isHydrated: false,
    isRecovering: false,
    readErrorCode: null,
    hasWriteError: false,
    tablesGeneration: 0,
    persisted: {
      // The time of the copy that a recovery opened, until the user dismisses the notice.
      recoveredTime: null,
    },
  },
  reducers: {
    writesEnabled(state) {
      state.isWritable = true;
    },
    hydrationFinished: finishHydration,
    recoveryStarted(state) {
      state.isWritable = false;
      state.isRecovering = true;
    },
    recoveryNoticeDismissed(state) {
      state.persisted.recoveredTime = null;
    },
    hydrationFailed(state, { payload: code }) {
      state.isRecovering = false;
      state.readErrorCode = code;
      state.persisted.recoveredTime = null;
    },
    writeErrorChanged(state, { payload: hasWriteError }) {
      state.hasWriteError = hasWriteError;
    },
  },
  extraReducers: builder =>
    builder.addCase(tablesReplaced, (state, { payload }) => {
      finishHydration(state);
      state.persisted.recoveredTime = payload.recoveredTime ?? null;
      state.readErrorCode = null;
      state.tablesGeneration += 1;
    }),
  selectors: {
    selectIsWritable: state => state.isWritable,
    selectIsHydrated: state => state.isHydrated,
    selectIsRecovering: state => state.isRecovering,
    selectRecoveredTime: state => state.persisted.recoveredTime,
    selectReadErrorCode: state => state.readErrorCode,
    selectHasWriteError: state => state.hasWriteError,
    /** Increments whenever row ids become invalid. */
    selectTablesGeneration: state => state.tablesGeneration,
  },
});

export const {
  hydrationFinished,
  hydrationFailed,
  recoveryNoticeDismissed,
  recoveryStarted,
  writeErrorChanged,
  writesEnabled,
} = storageSlice.actions;

export const {
  selectIsWritable,
  selectIsHydrated,
  selectIsRecovering,
  selectRecoveredTime,
  selectReadErrorCode,
  selectHasWriteError,
  selectTablesGeneration,
} = storageSlice.selectors;

export function assertTablesGeneration(state, expectedGeneration) {
  if (selectTablesGeneration(state) !== expectedGeneration) {
    throw new UserError(
      'Your data was replaced meanwhile, so this was cancelled.',
    );
  }
}
