// The attempts have a key of their own, because no `persisted` field is saved while
// the stored data is unreadable, and the PIN still guards the recovery screen.
import { addListener } from '@reduxjs/toolkit';
import { attemptsRestored } from './lockSlice';

const ATTEMPTS_KEY = 'pinAttempts';

function readAttempts(keyValueStorage) {
  try {
    return JSON.parse(keyValueStorage.getString(ATTEMPTS_KEY));
  } catch {
    return null;
  }
}

function writeAttempts(keyValueStorage, attempts) {
  try {
    if (attempts.failedPinCount === 0) {
      keyValueStorage.delete(ATTEMPTS_KEY);
    } else {
      keyValueStorage.set(ATTEMPTS_KEY, JSON.stringify(attempts));
    }
  } catch {
    // With full storage the PIN must still unlock the app, for a backup.
  }
}

/** Restores the failed PIN attempts, and saves each change synchronously. */
export const startAttemptStorage =
  () =>
  (dispatch, getState, { keyValueStorage }) => {
    const storedAttempts = readAttempts(keyValueStorage);
    if (storedAttempts !== null) {
      dispatch(attemptsRestored(storedAttempts));
    }
    dispatch(
      addListener({
        predicate: (_action, state, previousState) =>
          state.lock.attempts !== previousState.lock.attempts,
        effect: () => writeAttempts(keyValueStorage, getState().lock.attempts),
      }),
    );
  };
