import { useCallback } from 'react';
import { useSelector, useStore } from 'react-redux';
import { getUserMessage, UserError } from '../lib/errors';
import { recordError } from '../store/errorLog/errorLog';
import {
  assertTablesGeneration,
  selectTablesGeneration,
} from '../store/storage/storageSlice';
import { useOverlay } from './useOverlay';

/**
 * Returns a `dispatch` for user actions that resolves to `{ isSuccess, result }`
 * and shows a failure as a toast. It refuses an action whose ids were read before
 * the tables were replaced.
 */
export function useRunAction() {
  const store = useStore();
  const tablesGeneration = useSelector(selectTablesGeneration);
  const { showToast } = useOverlay();

  return useCallback(
    async action => {
      try {
        assertTablesGeneration(store.getState(), tablesGeneration);
        return { isSuccess: true, result: await store.dispatch(action) };
      } catch (error) {
        if (!(error instanceof UserError) || error.cause) {
          store.dispatch(recordError('action', error));
        }
        showToast(getUserMessage(error));
        return { isSuccess: false };
      }
    },
    [showToast, store, tablesGeneration],
  );
}
