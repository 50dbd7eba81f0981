import { memoizeByIdentity } from '../../utils/collections';
import { tablesReplaced } from '../tables/tablesSlice';

export const getPersistedSliceNames = state =>
  Object.keys(state).filter(name => 'persisted' in state[name]);

const createSinglePageTable = memoizeByIdentity(page => [page]);

/** The tables, and the `persisted` field of each slice as a table of one page. */
export function selectStoredTables(state) {
  const tables = { ...state.tables };
  getPersistedSliceNames(state).forEach(name => {
    tables[name] = createSinglePageTable(state[name].persisted);
  });
  return tables;
}

/** Returns `state` with the `persisted` fields in `settings`. An absent field keeps its value. */
export function applySettings(state, settings) {
  const newState = { ...state };
  Object.entries(settings).forEach(([name, stored]) => {
    const { persisted } = state[name];
    // A complete page keeps its identity, so that a launch writes nothing.
    const isComplete = Object.keys(persisted).every(field => field in stored);
    newState[name] = {
      ...state[name],
      persisted: isComplete ? stored : { ...persisted, ...stored },
    };
  });
  return newState;
}

/** Wraps the root reducer, so that `tablesReplaced` can carry recovered `settings`. */
export const withRecoveredSettings = reducer => (state, action) =>
  reducer(
    tablesReplaced.match(action) && action.payload.settings
      ? applySettings(state, action.payload.settings)
      : state,
    action,
  );
