import { rethrowWithMessage } from '../../lib/errors';
import { createPinRecord } from '../../lib/lock/pinRecord';
import { PIN_KEY } from '../../storage/keys';
import {
  selectHasWriteError,
  selectReadErrorCode,
} from '../storage/storageSlice';
import { purgeStorage, retrySave } from '../storage/thunks';
import { loadAttempts } from './attemptStorage';
import { refreshLock } from './deadlines';
import {
  lockEnabledChanged,
  pinRecordChanged,
  pinStatusChanged,
  purgeFinished,
  selectIsLockEnabled,
  selectIsPurgePending,
  selectPinRecord,
} from './lockSlice';

// A change of PIN keeps `lockId`, which is the salt of the lock's first record.
const getLockId = record => record.lockId ?? record.salt;

async function readKeychainRecord(secureStorage) {
  try {
    const record = JSON.parse(await secureStorage.getItem(PIN_KEY));
    return { status: record === null ? 'absent' : 'present', record };
  } catch {
    return { status: 'unreadable', record: null };
  }
}

// The keychain is written first, so for one lock its record is never the older.
// The record of another lock, as left by an earlier install, must not unlock this data.
function chooseRecord(keychainRecord, persistedRecord) {
  if (keychainRecord === null || persistedRecord === null) {
    return keychainRecord ?? persistedRecord;
  }
  return getLockId(keychainRecord) === getLockId(persistedRecord)
    ? keychainRecord
    : persistedRecord;
}

/**
 * Resolves to `{ status, record }`; `record` is set when `status` is 'present'.
 * While the lock is on, it repairs the keychain's or the state's copy from the other.
 */
export const readStoredPin =
  () =>
  async (dispatch, getState, { secureStorage }) => {
    const entry = await readKeychainRecord(secureStorage);
    const persistedRecord = selectPinRecord(getState());
    const record = chooseRecord(entry.record, persistedRecord);
    const status = record === null ? entry.status : 'present';
    dispatch(pinStatusChanged(status));

    if (record !== null && selectIsLockEnabled(getState())) {
      if (record.hash !== persistedRecord?.hash) {
        dispatch(pinRecordChanged(record));
      } else if (record !== entry.record && entry.status !== 'unreadable') {
        // After a failure the state's copy still verifies, and the next read retries.
        await secureStorage
          .setItem(PIN_KEY, JSON.stringify(record))
          .catch(() => {});
      }
    }
    return { status, record };
  };

/** Stores `pin` in the keychain and the state, and enables the lock. */
export const writeStoredPin =
  pin =>
  async (dispatch, getState, { random, secureStorage }) => {
    const record = await createPinRecord(pin, random);
    record.lockId = getLockId(selectPinRecord(getState()) ?? record);
    await secureStorage
      .setItem(PIN_KEY, JSON.stringify(record))
      .catch(rethrowWithMessage('Your PIN couldn’t be saved. Try again.'));
    dispatch(pinRecordChanged(record));
  };

/** Retries a failed save, and returns whether storage now matches the state. */
export const flushState = () => (dispatch, getState) => {
  dispatch(retrySave());
  return !selectHasWriteError(getState());
};

/**
 * Once the lock is off, removes the pages that a wipe replaced and then the
 * keychain entry. Stored data that is still locked keeps its entry, which
 * guards it if it becomes unreadable.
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

/** Reconciles the keychain entry with `lockEnabled`; either can exist without the other. */
export const checkStoredPin =
  () =>
  async (dispatch, getState, { hydration }) => {
    // Data that proves unreadable while it loads still needs the keychain entry.
    await hydration;
    if (selectIsLockEnabled(getState())) {
      await dispatch(readStoredPin());
    } else if (selectReadErrorCode(getState()) === null) {
      await dispatch(cleanUpDisabledLock());
    } else if ((await dispatch(readStoredPin())).status !== 'absent') {
      // The flag was lost with the unreadable data; a restore still needs the PIN.
      dispatch(lockEnabledChanged(true));
    }
    if (selectIsLockEnabled(getState())) {
      await dispatch(loadAttempts());
      dispatch(refreshLock());
    }
  };
