import { createSlice } from '@reduxjs/toolkit';
import { MAX_ATTEMPT_COUNT } from '../../lib/lock/policy';
import { tablesReplaced } from '../tables/tablesSlice';

const initialState = {
  // `{ time, monotonicTime }` while an unlock lasts.
  unlockedAt: null,
  // `{ monotonicEndTime, remainingSec }` while PIN entry is disabled.
  lockout: null,
  // The keychain entry at its last read: 'present', 'absent' or 'unreadable'.
  pinStatus: 'present',
  persisted: {
    lockEnabled: false,
    failedPinCount: 0,
    lockedUntil: null,
    // A wipe was committed, and storage may still hold the earlier pages.
    isPurgePending: false,
  },
};

function resetAttempts(state) {
  state.lockout = null;
  state.persisted.failedPinCount = 0;
  state.persisted.lockedUntil = null;
}

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockEnabledChanged(state, { payload: lockEnabled }) {
      state.persisted.lockEnabled = lockEnabled;
      state.unlockedAt = null;
    },
    pinStatusChanged(state, { payload: pinStatus }) {
      state.pinStatus = pinStatus;
    },
    /** The last allowed attempt stores `lockedUntil` in the same commit. */
    attemptCounted({ persisted }, { payload: { lockedUntil } }) {
      persisted.failedPinCount += 1;
      if (persisted.failedPinCount >= MAX_ATTEMPT_COUNT) {
        persisted.lockedUntil = lockedUntil;
      }
    },
    lockoutUpdated(state, { payload: { lockedUntil, ...lockout } }) {
      state.lockout = lockout;
      state.persisted.lockedUntil = lockedUntil;
    },
    lockoutEnded: resetAttempts,
    unlockStarted(state, { payload: unlockedAt }) {
      state.unlockedAt = unlockedAt;
      resetAttempts(state);
    },
    unlockEnded(state) {
      state.unlockedAt = null;
    },
    purgeFinished(state) {
      state.persisted.isPurgePending = false;
    },
  },
  // The lock turns off in the commit that erases the data, never before it.
  extraReducers: builder =>
    builder.addCase(tablesReplaced, (state, { payload }) =>
      payload.isWipe
        ? {
            ...initialState,
            persisted: { ...initialState.persisted, isPurgePending: true },
          }
        : state,
    ),
  selectors: {
    selectIsLockEnabled: state => state.persisted.lockEnabled,
    selectIsLocked: state =>
      state.persisted.lockEnabled && state.unlockedAt === null,
    selectPinStatus: state => state.pinStatus,
    selectRemainingAttemptCount: state =>
      MAX_ATTEMPT_COUNT - state.persisted.failedPinCount,
    /** 0 while PIN entry is enabled. */
    selectLockoutRemainingSec: state => state.lockout?.remainingSec ?? 0,
    selectHasLockDeadline: state =>
      state.unlockedAt !== null || state.persisted.lockedUntil !== null,
    selectIsPurgePending: state => state.persisted.isPurgePending,
  },
});

export const {
  attemptCounted,
  lockEnabledChanged,
  lockoutEnded,
  lockoutUpdated,
  pinStatusChanged,
  purgeFinished,
  unlockEnded,
  unlockStarted,
} = lockSlice.actions;

export const {
  selectHasLockDeadline,
  selectIsLocked,
  selectIsLockEnabled,
  selectIsPurgePending,
  selectLockoutRemainingSec,
  selectPinStatus,
  selectRemainingAttemptCount,
} = lockSlice.selectors;
