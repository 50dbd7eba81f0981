import { UserError } from '../../lib/errors';
import { verifyPin } from '../../lib/lock/pinRecord';
import { LOCKOUT_DURATION_MS } from '../../lib/lock/policy';
import { loadAttempts, waitForAttemptWrite } from './attemptStorage';
import { readClocks, refreshLock } from './deadlines';
import { assertUnlocked, LockedError } from './guards';
import {
  attemptCounted,
  lockEnabledChanged,
  selectLockoutRemainingSec,
  unlockStarted,
} from './lockSlice';
import {
  cleanUpDisabledLock,
  flushState,
  readStoredPin,
  writeStoredPin,
} from './storedPin';

/**
 * Resolves to whether `pin` unlocked the app. During a lockout, or without a
 * readable PIN record, it is neither verified nor counted.
 */
export const unlockWithPin =
  pin =>
  async (dispatch, getState, { clock }) => {
    const { status, record } = await dispatch(readStoredPin());
    await dispatch(loadAttempts());
    dispatch(refreshLock());
    if (status !== 'present' || selectLockoutRemainingSec(getState()) > 0) {
      return false;
    }
    // Counted first, so that ending the process during the check gains no attempt.
    dispatch(
      attemptCounted({ lockedUntil: clock.getTime() + LOCKOUT_DURATION_MS }),
    );
    await dispatch(waitForAttemptWrite());
    // The check pauses in the background, which must not extend the unlock.
    const enteredAt = readClocks(clock);
    const isCorrect = await verifyPin(pin, record);
    if (isCorrect) {
      dispatch(unlockStarted(enteredAt));
    }
    dispatch(refreshLock());
    return isCorrect;
  };

/** Changes the PIN, or with the lock off sets one and locks the app. */
export const setPin = pin => async (dispatch, getState) => {
  dispatch(refreshLock());
  assertUnlocked(getState());
  // After a wipe that is not stored yet, the new PIN would unlock the earlier data.
  if (!dispatch(flushState())) {
    throw new UserError('Free up some space on this device, then try again.');
  }
  await dispatch(writeStoredPin(pin));
};

/** Sets a PIN and unlocks, when data of storage format 1 came without its keychain entry. */
export const replaceAbsentPin =
  pin =>
  async (dispatch, _getState, { clock }) => {
    if ((await dispatch(readStoredPin())).status !== 'absent') {
      throw new LockedError();
    }
    await dispatch(writeStoredPin(pin));
    dispatch(unlockStarted(readClocks(clock)));
  };

export const disableLock = () => async (dispatch, getState) => {
  dispatch(refreshLock());
  assertUnlocked(getState());
  dispatch(lockEnabledChanged(false));
  await dispatch(cleanUpDisabledLock());
};
