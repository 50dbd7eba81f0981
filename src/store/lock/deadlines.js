import { isUnlockExpired, LOCKOUT_DURATION_MS } from '../../lib/lock/policy';
import { lockoutEnded, lockoutUpdated, unlockEnded } from './lockSlice';

export const readClocks = clock => ({
  time: clock.getTime(),
  monotonicTime: Math.round(clock.getMonotonicTime()),
});

// The wall clock only persists a lockout across launches, capped in
// case it was set back. Within a launch the monotonic clock counts it down.
const refreshLockout = now => (dispatch, getState) => {
  const { lockout, attempts } = getState().lock;
  const monotonicEndTime =
    lockout?.monotonicEndTime ??
    now.monotonicTime +
      Math.min(attempts.lockedUntil - now.time, LOCKOUT_DURATION_MS);
  const remainingMs = monotonicEndTime - now.monotonicTime;
  const remainingSec = Math.ceil(remainingMs / 1000);

  if (remainingMs <= 0) {
    dispatch(lockoutEnded());
  } else if (remainingSec !== lockout?.remainingSec) {
    const lockedUntil = now.time + remainingMs;
    dispatch(lockoutUpdated({ lockedUntil, monotonicEndTime, remainingSec }));
  }
};

/** Ends an expired unlock, and counts a lockout down. */
export const refreshLock =
  () =>
  (dispatch, getState, { clock }) => {
    const { unlockedAt, attempts } = getState().lock;
    const now = readClocks(clock);
    if (unlockedAt !== null && isUnlockExpired(unlockedAt, now)) {
      dispatch(unlockEnded());
    }
    if (attempts.lockedUntil !== null) {
      dispatch(refreshLockout(now));
    }
  };
