// The attempts have a key of their own, because no `persisted` field is saved while
// the stored data is unreadable, and the PIN still guards the recovery screen.
import { addListener } from '@reduxjs/toolkit';
import { LOCKOUT_DURATION_MS } from '../../lib/lock/policy';
import { PIN_ATTEMPTS_KEY } from '../../storage/keys';
import { attemptsRestored, attemptStorageFailed } from './lockSlice';

/**
 * The keychain holds the attempts only while `keyValueStorage` refuses writes, so
 * an entry there is the newer value.
 */
function createAttemptStorage({ keyValueStorage, secureStorage }) {
  let hasKeychainEntry = false;
  let lastWrite = Promise.resolve(true);

  async function writeKeychainEntry(text) {
    hasKeychainEntry = true;
    try {
      await secureStorage.setItem(PIN_ATTEMPTS_KEY, text);
      return true;
    } catch {
      return false;
    }
  }

  async function removeKeychainEntry() {
    try {
      if (hasKeychainEntry) {
        await secureStorage.removeItem(PIN_ATTEMPTS_KEY);
        hasKeychainEntry = false;
      }
    } catch {
      // The next write retries.
    }
    return true;
  }

  return {
    /** The result of `loadAttempts`, once it has run. */
    loadPromise: null,

    readAttempts() {
      try {
        return JSON.parse(keyValueStorage.getString(PIN_ATTEMPTS_KEY));
      } catch {
        return null;
      }
    },

    async readKeychainAttempts() {
      try {
        const text = await secureStorage.getItem(PIN_ATTEMPTS_KEY);
        hasKeychainEntry ||= text !== null;
        return JSON.parse(text);
      } catch {
        return null;
      }
    },

    writeAttempts(attempts) {
      const text = JSON.stringify(attempts);
      try {
        keyValueStorage.set(PIN_ATTEMPTS_KEY, text);
        lastWrite = lastWrite.then(removeKeychainEntry);
      } catch {
        lastWrite = lastWrite.then(() => writeKeychainEntry(text));
      }
    },

    /** Resolves to whether either storage accepted the last write. */
    waitForWrite: () => lastWrite,
  };
}

/** Restores the failed PIN attempts from `keyValueStorage`, and saves each change. */
export const startAttemptStorage =
  () =>
  (dispatch, getState, { getInstance }) => {
    const storage = getInstance(createAttemptStorage);
    const storedAttempts = storage.readAttempts();
    if (storedAttempts !== null) {
      dispatch(attemptsRestored(storedAttempts));
    }
    dispatch(
      addListener({
        predicate: (_action, state, previousState) =>
          state.lock.attempts !== previousState.lock.attempts,
        effect: () => storage.writeAttempts(getState().lock.attempts),
      }),
    );
  };

/**
 * Once per launch, restores attempts that were made while storage was full. If
 * neither storage is writable, the last launch may have lost a lockout, so one starts.
 */
export const loadAttempts =
  () =>
  (dispatch, getState, { clock, getInstance }) => {
    const storage = getInstance(createAttemptStorage);

    async function restoreAttempts() {
      const attempts = await storage.readKeychainAttempts();
      if (attempts === null) {
        storage.writeAttempts(getState().lock.attempts);
      } else {
        dispatch(attemptsRestored(attempts));
      }
      if (!(await storage.waitForWrite())) {
        const lockedUntil = clock.getTime() + LOCKOUT_DURATION_MS;
        dispatch(attemptStorageFailed({ lockedUntil }));
      }
    }

    storage.loadPromise ??= restoreAttempts();
    return storage.loadPromise;
  };

export const waitForAttemptWrite =
  () =>
  (_dispatch, _getState, { getInstance }) =>
    getInstance(createAttemptStorage).waitForWrite();
