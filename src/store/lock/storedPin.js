import { rethrowWithMessage } from '../../lib/errors';
import { createPinRecord } from '../../lib/lock/pinRecord';
import {
  selectHasWriteError,
  selectReadErrorCode,
} from '../storage/storageSlice';
import { purgeStorage, retrySave } from '../storage/thunks';
import {
  lockEnabledChanged,
  pinStatusChanged,
  purgeFinished,
  selectIsLockEnabled,
  selectIsPurgePending,
} from './lockSlice';

const PIN_KEY = 'pin';

/** Resolves to `{ status, record }`; `record` is set when `status` is 'present'. */
export const readStoredPin =
  () =>
  async (dispatch, _getState, { secureStorage }) => {
    let result;
    try {
      const text = await secureStorage.getItem(PIN_KEY);
      result =
        text === null
          ? { status: 'absent' }
          : { status: 'present', record: JSON.parse(text) };
    } catch {
      result = { status: 'unreadable' };
    }
    dispatch(pinStatusChanged(result.status));
    return result;
  };

export const writeStoredPin =
  pin =>
  async (dispatch, _getState, { random, secureStorage }) => {
    const record = createPinRecord(pin, random);
    await secureStorage
      .setItem(PIN_KEY, JSON.stringify(record))
      .catch(rethrowWithMessage('Your PIN couldn’t be saved. Try again.'));
    dispatch(pinStatusChanged('present'));
  };

/** Retries a failed save, and returns whether storage now matches the state. */
export const flushState = () => (dispatch, getState) => {
  dispatch(retrySave());
  return !selectHasWriteError(getState());
};

/**
 * Once the lock is off, removes the pages that a wipe replaced and then the
 * keychain entry. Stored data that is still locked keeps its entry, because
 * without one the next launch would accept a new PIN.
 */
export const cleanUpDisabledLock =
  () =>
  async (dispatch, getState, { secureStorage }) => {
    if (selectHasWriteError(getState())) {
      return;
    }
    try {
      if (selectIsPurgePending(getState())) {
        dispatch(purgeStorage());
        dispatch(purgeFinished());
      }
      await secureStorage.removeItem(PIN_KEY);
    } catch {
      // The app reads neither while the lock is off, and every launch retries.
    }
  };

/** Reconciles the keychain with the lock flag, which can outlive each other. */
export const checkStoredPin = () => async (dispatch, getState) => {
  if (selectIsLockEnabled(getState())) {
    await dispatch(readStoredPin());
  } else if (selectReadErrorCode(getState()) === null) {
    await dispatch(cleanUpDisabledLock());
  } else if ((await dispatch(readStoredPin())).status !== 'absent') {
    // The flag was lost with the unreadable data; a restore still needs the PIN.
    dispatch(lockEnabledChanged(true));
  }
};
