import { TABLE_NAMES } from '../../lib/tables/schema';
import { createPageStorage } from '../../storage/pageStorage';
import { isShallowEqual, memoizeByIdentity } from '../../utils/collections';
import {
  runInSlices,
  runToCompletion,
  yieldToEventLoop,
} from '../../utils/tasks';
import { tablesLoaded } from '../tables/tablesSlice';
import {
  hydrationFailed,
  hydrationFinished,
  selectHasWriteError,
  selectIsHydrated,
  selectReadErrorCode,
  writeErrorChanged,
} from './storageSlice';

const FIRST_PAINT_TABLE_NAMES = ['artists', 'albums', 'scoringConfig'];
const DEFERRED_TABLE_NAMES = TABLE_NAMES.filter(
  name => !FIRST_PAINT_TABLE_NAMES.includes(name),
);

// The `persisted` field of any slice is stored as a table of one page.
const getPersistedSliceNames = state =>
  Object.keys(state).filter(name => 'persisted' in state[name]);
const createSinglePageTable = memoizeByIdentity(page => [page]);

function selectStoredTables(state) {
  const tables = selectIsHydrated(state) ? { ...state.tables } : {};
  getPersistedSliceNames(state).forEach(name => {
    tables[name] = createSinglePageTable(state[name].persisted);
  });
  return tables;
}

function createFailureAction(error) {
  console.warn(error);
  return hydrationFailed(error.code ?? 'corrupt');
}

/** Moves Redux state to and from `keyValueStorage`. */
export function createPersistence(keyValueStorage) {
  const pageStorage = createPageStorage(keyValueStorage);
  let attemptedTables = {};

  /** Returns the initial state of `reducer` with all that the first screen needs. */
  function readInitialState(reducer) {
    const state = { ...reducer(undefined, tablesLoaded({ tables: {} })) };
    const readPages = name => runToCompletion(pageStorage.readTable(name));
    try {
      pageStorage.loadManifest();
      getPersistedSliceNames(state).forEach(name => {
        state[name] = {
          ...state[name],
          persisted: { ...state[name].persisted, ...readPages(name)[0] },
        };
      });
      const entries = FIRST_PAINT_TABLE_NAMES.map(name => [
        name,
        readPages(name),
      ]);
      const tables = Object.fromEntries(
        entries.filter(([, pages]) => pages.length > 0),
      );
      return reducer(state, tablesLoaded({ tables }));
    } catch (error) {
      return reducer(state, createFailureAction(error));
    }
  }

  async function hydrateStore({ dispatch, getState }) {
    if (selectReadErrorCode(getState()) !== null) {
      return;
    }
    try {
      await yieldToEventLoop();
      for (const name of DEFERRED_TABLE_NAMES) {
        dispatch(
          tablesLoaded({
            tables: { [name]: await runInSlices(pageStorage.readTable(name)) },
          }),
        );
      }
      dispatch(hydrationFinished());
    } catch (error) {
      dispatch(createFailureAction(error));
    }
  }

  /** After a failed write, the next change or `isRetry` writes all that is pending. */
  function saveState({ dispatch, getState }, { isRetry = false } = {}) {
    const state = getState();
    const tables = selectStoredTables(state);
    if (
      selectReadErrorCode(state) !== null ||
      (!isRetry && isShallowEqual(tables, attemptedTables))
    ) {
      return;
    }
    attemptedTables = tables;
    let hasWriteError = false;
    try {
      pageStorage.commitTables(tables);
    } catch {
      hasWriteError = true;
    }
    if (hasWriteError !== selectHasWriteError(state)) {
      dispatch(writeErrorChanged(hasWriteError));
    }
  }

  return { pageStorage, readInitialState, hydrateStore, saveState };
}
