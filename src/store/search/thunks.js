import { buildSearchIndex } from '../../lib/search/searchIndex';
import { runInSlices } from '../../utils/tasks';
import { waitForHydration } from '../storage/thunks';

const createIndexCache = () => ({ indexPromise: Promise.resolve(null) });

/**
 * Resolves to the search index of the current tables. The first call builds it in
 * time slices; a later call waits for that and indexes only the changed pages.
 */
export const loadSearchIndex =
  () =>
  async (dispatch, getState, { getInstance }) => {
    await dispatch(waitForHydration());
    const cache = getInstance(createIndexCache);
    cache.indexPromise = cache.indexPromise
      .catch(() => null)
      .then(oldIndex =>
        runInSlices(buildSearchIndex(getState().tables, oldIndex)),
      );
    return cache.indexPromise;
  };
