import { deriveFields } from '../../lib/library/deriveFields';
import { createTransaction } from '../../lib/tables/transaction';
import { isShallowEqual } from '../../utils/collections';
import { runInSlices, runToCompletion, scaleProgress } from '../../utils/tasks';
import { assertUnlocked } from '../lock/guards';
import {
  assertTablesGeneration,
  selectIsHydrated,
  selectIsWritable,
  selectTablesGeneration,
} from '../storage/storageSlice';
import { prepareTables, waitForHydration } from '../storage/thunks';
import { resolveMergedTrackIds } from './staleIds';
import { tablesChanged } from './tablesSlice';

const MAX_SLICED_ATTEMPT_COUNT = 3;

function commitTransaction(
  dispatch,
  { baseTables, tables },
  cause,
  timestamp,
  result,
) {
  if (!isShallowEqual(baseTables, tables)) {
    dispatch(tablesChanged({ tables, cause, timestamp, result }));
  }
  return result;
}

/**
 * Creates a thunk that runs `applyChanges(transaction, argument, { timestamp, state })`,
 * updates derived fields and commits all of it as one action. The thunk resolves
 * to the result of `applyChanges`; if that throws, nothing changes. After
 * hydration the write is synchronous. Track ids in `argument` follow merges.
 *
 * With `isAppendOnly` it runs before history has loaded: it may read only artists,
 * albums and tracks, and append to the other tables.
 */
export function createWriteThunk(
  cause,
  applyChanges,
  { isProtected = false, isAppendOnly = false } = {},
) {
  const selectIsReady = isAppendOnly ? selectIsWritable : selectIsHydrated;
  return argument =>
    async (dispatch, getState, { clock, partialHydration }) => {
      if (!selectIsWritable(getState())) {
        await partialHydration;
      }
      if (!selectIsReady(getState())) {
        await dispatch(waitForHydration());
      }
      const state = getState();
      if (isProtected) {
        assertUnlocked(state);
      }
      const timestamp = clock.getTime();
      const transaction = createTransaction(state.tables);
      const result = applyChanges(
        transaction,
        resolveMergedTrackIds(state, argument),
        { timestamp, state },
      );
      runToCompletion(deriveFields(transaction, timestamp));
      return commitTransaction(dispatch, transaction, cause, timestamp, result);
    };
}

/**
 * Like `createWriteThunk`, for a generator that runs in time slices; the action
 * creator takes `(argument, onProgress)`. If another write commits meanwhile, the
 * generator runs again on the new tables; after repeated conflicts, uninterrupted.
 */
export function createSlicedWriteThunk(
  cause,
  generateChanges,
  { isProtected = false } = {},
) {
  return (argument, onProgress) =>
    async (dispatch, getState, { clock }) => {
      await dispatch(waitForHydration());
      const initialState = getState();
      if (isProtected) {
        assertUnlocked(initialState);
      }

      function* runTransaction(state) {
        const timestamp = clock.getTime();
        const transaction = createTransaction(state.tables);
        const result = yield* scaleProgress(
          generateChanges(transaction, resolveMergedTrackIds(state, argument), {
            timestamp,
            state,
          }),
          0,
          0.5,
        );
        yield* scaleProgress(deriveFields(transaction, timestamp), 0.5, 0.8);
        yield* scaleProgress(
          dispatch(prepareTables(transaction.tables)),
          0.8,
          1,
        );
        return () =>
          commitTransaction(dispatch, transaction, cause, timestamp, result);
      }

      let state = initialState;
      for (let attempt = 0; attempt < MAX_SLICED_ATTEMPT_COUNT; attempt++) {
        const { tables } = state;
        const commitSlicedRun = await runInSlices(
          runTransaction(state),
          onProgress,
        );
        state = getState();
        assertTablesGeneration(state, selectTablesGeneration(initialState));
        if (state.tables === tables) {
          return commitSlicedRun();
        }
      }
      return runToCompletion(runTransaction(state))();
    };
}
