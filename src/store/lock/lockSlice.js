import { createSlice } from '@reduxjs/toolkit';
import { MAX_ATTEMPT_COUNT } from '../../lib/lock/policy';
import { tablesReplaced } from '../tables/tablesSlice';

const initialState = {
  // `{ time, monotonicTime }` while an unlock lasts.
  unlockedAt: null,
  // `{ monotonicEndTime, remainingSec }` while PIN entry is disabled.
  lockout: null,
  // The lockout was started because attempts cannot be stored.
  isStorageLockout: false,
  // The PIN record at its last read: 'present', 'absent' or 'unreadable'.
  pinStatus: 'present',
  // Saved by `startAttemptStorage`.
  attempts: { failedPinCount: 0, lockedUntil: null },
  persisted: {
    lockEnabled: false,
    // A copy of the keychain's record, which is stored with the tables.
    pinRecord: null,
    // A wipe was committed, and storage may still hold the earlier pages.
    isPurgePending: false,
  },
};

function resetAttempts(state) {
  state.lockout = null;
  state.isStorageLockout = false;
  state.attempts.failedPinCount = 0;
  state.attempts.lockedUntil = null;
}

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockEnabledChanged(state, { payload: lockEnabled }) {
      state.persisted.lockEnabled = lockEnabled;
      state.unlockedAt = null;
      if (!lockEnabled) {
        state.persisted.pinRecord = null;
      }
    },
    pinStatusChanged(state, { payload: pinStatus }) {
      state.pinStatus = pinStatus;
    },
    /** Enables the lock in the same commit, so that no stored lock lacks its record. */
    pinRecordChanged(state, { payload: pinRecord }) {
      state.pinStatus = 'present';
      state.persisted.pinRecord = pinRecord;
      state.persisted.lockEnabled = true;
    },
    attemptStorageFailed(state, { payload: { lockedUntil } }) {
      state.isStorageLockout = true;
      state.attempts.lockedUntil = lockedUntil;
    },
    attemptsRestored(state, { payload: attempts }) {
      state.attempts = attempts;
    },
    /** The last allowed attempt stores `lockedUntil` in the same write. */
    attemptCounted({ attempts }, { payload: { lockedUntil } }) {
      attempts.failedPinCount += 1;
      if (attempts.failedPinCount >= MAX_ATTEMPT_COUNT) {
        attempts.lockedUntil = lockedUntil;
      }
    },
    lockoutUpdated(state, { payload: { lockedUntil, ...lockout } }) {
      state.lockout = lockout;
      state.attempts.lockedUntil = lockedUntil;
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
    selectPinRecord: state => state.persisted.pinRecord,
    selectIsStorageLockout: state => state.isStorageLockout,
    selectRemainingAttemptCount: state =>
      MAX_ATTEMPT_COUNT - state.attempts.failedPinCount,
    /** 0 while PIN entry is enabled. */
    selectLockoutRemainingSec: state => state.lockout?.remainingSec ?? 0,
    selectHasLockDeadline: state =>
      state.unlockedAt !== null || state.attempts.lockedUntil !== null,
    selectIsPurgePending: state => state.persisted.isPurgePending,
  },
});

export const {
  attemptCounted,
  attemptsRestored,
  attemptStorageFailed,
  lockEnabledChanged,
  lockoutEnded,
  lockoutUpdated,
  pinRecordChanged,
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
  selectIsStorageLockout,
  selectLockoutRemainingSec,
  selectPinRecord,
  selectPinStatus,
  selectRemainingAttemptCount,
} = lockSlice.selectors;
