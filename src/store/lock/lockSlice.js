import { createSlice } from '@reduxjs/toolkit';

export const lockSlice = createSlice({
  name: 'lock',
  initialState: { isUnlocked: false, persisted: { lockEnabled: false } },
  reducers: {
    lockEnabledChanged(state, { payload: lockEnabled }) {
      state.persisted.lockEnabled = lockEnabled;
    },
  },
});

export const { lockEnabledChanged } = lockSlice.actions;

export const selectIsLocked = state =>
  state.lock.persisted.lockEnabled && !state.lock.isUnlocked;
