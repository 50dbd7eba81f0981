import { migrateKeys } from '../../storage/migrations/migrations';
import { readSettings, readTable } from '../../storage/readContents';
import { openReplicaSet } from '../../storage/replicaSet';
import { isShallowEqual } from '../../utils/collections';
import { runToCompletion } from '../../utils/tasks';
import { logError } from '../errorLog/errorLog';
import { tablesLoaded } from '../tables/tablesSlice';
import {
  selectHasWriteError,
  selectIsWritable,
  writeErrorChanged,
} from './storageSlice';
import {
  applySettings,
  getPersistedSliceNames,
  selectStoredTables,
} from './storedTables';

export const FIRST_PAINT_TABLE_NAMES = ['artists', 'albums', 'scoringConfig'];

/** Moves Redux state to and from the replicas. */
export function createPersistence(services) {
  const logSaveError = error => logError(services, 'save', error);
  const replicaSet = openReplicaSet(services, logSaveError);
  let attemptedTables = {};
  let initialReader = null;

  /** Returns the initial state of `reducer`, with all that the first screen needs if it is readable. */
  function readInitialState(reducer) {
    const state = reducer(undefined, tablesLoaded({ tables: {} }));
    const [reader] = replicaSet.readers;
    if (reader === undefined) {
      return state;
    }
    try {
      migrateKeys(services, reader.version);
      const settings = readSettings(reader, getPersistedSliceNames(state));
      const tables = Object.fromEntries(
        FIRST_PAINT_TABLE_NAMES.map(name => [
          name,
          runToCompletion(readTable(reader, name)),
        ]),
      );
      initialReader = reader;
      return reducer(applySettings(state, settings), tablesLoaded({ tables }));
    } catch (error) {
      logError(services, 'storage', error);
      return state;
    }
  }

  /** After a failed write, the next change or `isRetry` writes all that is pending. */
  function saveState({ dispatch, getState }, { isRetry = false } = {}) {
    const state = getState();
    const tables = selectStoredTables(state);
    if (
      !selectIsWritable(state) ||
      (!isRetry && isShallowEqual(tables, attemptedTables))
    ) {
      return;
    }
    attemptedTables = tables;
    let hasWriteError = false;
    try {
      replicaSet.commitTables(tables, services.clock.getTime());
    } catch (error) {
      hasWriteError = true;
      logSaveError(error);
    }
    if (hasWriteError !== selectHasWriteError(state)) {
      dispatch(writeErrorChanged(hasWriteError));
    }
  }

  return {
    replicaSet,
    /** The reader that the initial state came from, or null. */
    getInitialReader: () => initialReader,
    readInitialState,
    saveState,
  };
}
