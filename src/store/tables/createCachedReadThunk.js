import { runInSlices } from '../../utils/tasks';
import { waitForHydration } from '../storage/thunks';

/**
 * Returns an action creator whose thunk resolves to the result of the task
 * `buildResult(tables, oldResult)`, which must include `tables`. Calls run one at a
 * time, so that each can reuse the last result; `oldResult` is null without one.
 */
export function createCachedReadThunk(buildResult) {
  const createCache = () => ({ resultPromise: Promise.resolve(null) });

  return () =>
    async (dispatch, getState, { getInstance }) => {
      await dispatch(waitForHydration());
      const cache = getInstance(createCache);
      cache.resultPromise = cache.resultPromise
        .catch(() => null)
        .then(oldResult => {
          const { tables } = getState();
          return oldResult?.tables === tables
            ? oldResult
            : runInSlices(buildResult(tables, oldResult));
        });
      return cache.resultPromise;
    };
}
