import { createSlice } from '@reduxjs/toolkit';
import { isDailySnapshot } from '../../storage/snapshots/retention';
import {
  tablesChanged,
  tablesReplaced,
  WriteCause,
} from '../tables/tablesSlice';

export const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState: {
    // The last result of `listSnapshots`.
    items: [],
    persisted: {
      // The user has changed something since the last daily snapshot.
      hasNewChanges: false,
      // That snapshot predates a restore or a change of the lock, so a new one is due at once.
      isSuperseded: false,
      // The Undo copies of format 1 that are still to be converted.
      version1Copies: [],
    },
  },
  reducers: {
    snapshotsListed(state, { payload: snapshots }) {
      state.items = snapshots;
    },
    dailySnapshotSuperseded({ persisted }) {
      persisted.isSuperseded = true;
    },
    dailySnapshotSaved({ persisted }, { payload: flags }) {
      Object.assign(persisted, flags);
    },
    version1CopiesConverted({ persisted }) {
      persisted.version1Copies = [];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(tablesChanged, ({ persisted }, { payload: { cause } }) => {
        if (cause !== WriteCause.SCAN) {
          persisted.hasNewChanges = true;
        }
      })
      .addCase(tablesReplaced, ({ persisted }) => {
        persisted.isSuperseded = true;
      }),
  selectors: {
    selectSnapshots: state => state.items,
    /** The data that the last restore replaced, or null. */
    selectUndoSnapshot: state =>
      state.items.find(snapshot => !isDailySnapshot(snapshot)) ?? null,
  },
});

export const {
  dailySnapshotSaved,
  dailySnapshotSuperseded,
  snapshotsListed,
  version1CopiesConverted,
} = snapshotsSlice.actions;

export const { selectSnapshots, selectUndoSnapshot } = snapshotsSlice.selectors;
