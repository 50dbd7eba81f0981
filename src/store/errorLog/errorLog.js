import { describeError } from '../../lib/errorLog/describeError';
import { ERROR_LOG_KEY } from '../../storage/keys';

export const MAX_ENTRY_COUNT = 50;

/** Returns `{ timestamp, source, count, causes }` entries, oldest first. */
function readErrorLog(keyValueStorage) {
  try {
    return Array.from(JSON.parse(keyValueStorage.getString(ERROR_LOG_KEY)));
  } catch {
    return [];
  }
}

// Entries whose write failed, as it does when a full disk caused the error.
const unsavedEntriesByStorage = new WeakMap();

export const getErrorLog = keyValueStorage =>
  unsavedEntriesByStorage.get(keyValueStorage) ?? readErrorLog(keyValueStorage);

/**
 * Records `error` and its causes under `source`, such as 'save' or 'playback'. A
 * repeated error increments the `count` of its entry. Never throws.
 */
export function logError({ keyValueStorage, clock }, source, error) {
  try {
    const causes = describeError(error);
    const serializedCauses = JSON.stringify(causes);
    const previousEntries = getErrorLog(keyValueStorage);
    const duplicate = previousEntries.find(
      entry =>
        entry.source === source &&
        JSON.stringify(entry.causes) === serializedCauses,
    );
    const count = (duplicate?.count ?? 0) + 1;
    const entries = previousEntries
      .filter(entry => entry !== duplicate)
      .concat({ timestamp: clock.getTime(), source, count, causes })
      .slice(-MAX_ENTRY_COUNT);
    unsavedEntriesByStorage.set(keyValueStorage, entries);
    keyValueStorage.set(ERROR_LOG_KEY, JSON.stringify(entries));
    unsavedEntriesByStorage.delete(keyValueStorage);
  } catch {
    // The next call writes the unsaved entries again.
  }
}

export const clearErrorLog =
  () =>
  (_dispatch, _getState, { keyValueStorage }) => {
    unsavedEntriesByStorage.delete(keyValueStorage);
    keyValueStorage.delete(ERROR_LOG_KEY);
  };

/** `logError` as a thunk. */
export const recordError =
  (source, error) => (_dispatch, _getState, services) =>
    logError(services, source, error);
