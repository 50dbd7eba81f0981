import { createSlice } from '@reduxjs/toolkit';
import { UserError } from '../../lib/errors';
import { tablesReplaced } from '../tables/tablesSlice';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    isHydrated: false,
    readErrorCode: null,
    hasWriteError: false,
    tablesGeneration: 0,
  },
  reducers: {
    hydrationFinished(state) {
      state.isHydrated = true;
    },
    hydrationFailed(state, { payload: code }) {
      state.readErrorCode = code;
    },
    writeErrorChanged(state, { payload: hasWriteError }) {
      state.hasWriteError = hasWriteError;
    },
  },
  extraReducers: builder =>
    builder.addCase(tablesReplaced, state => {
      state.isHydrated = true;
      state.readErrorCode = null;
      state.tablesGeneration += 1;
    }),
  selectors: {
    selectIsHydrated: state => state.isHydrated,
    selectReadErrorCode: state => state.readErrorCode,
    selectHasWriteError: state => state.hasWriteError,
    /** Increments whenever row ids lose their meaning. */
    selectTablesGeneration: state => state.tablesGeneration,
  },
});

export const { hydrationFinished, hydrationFailed, writeErrorChanged } =
  storageSlice.actions;

export const {
  selectIsHydrated,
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
