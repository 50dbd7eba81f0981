import { createSlice } from '@reduxjs/toolkit';

export const backupSlice = createSlice({
  name: 'backup',
  initialState: {
    account: null,
    persisted: { lastBackupAt: null, undoSnapshot: null },
  },
  reducers: {
    backupAccessDiscarded(state) {
      state.account = null;
      state.persisted.undoSnapshot = null;
    },
  },
  selectors: {
    selectLastBackupAt: state => state.persisted.lastBackupAt,
  },
});

export const { backupAccessDiscarded } = backupSlice.actions;

export const { selectLastBackupAt } = backupSlice.selectors;
