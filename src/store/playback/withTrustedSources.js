import { selectAreSourceIdsUntrusted } from '../scan/scanSlice';
import { scanLibrary } from '../scan/thunks';
import { selectIsHydrated } from '../storage/storageSlice';
import { waitForHydration } from '../storage/thunks';

/**
 * Defers `thunk` until the tracks are loaded and matched to files. Before a scan,
 * a restored `sourceId` can name another song's file.
 */
export const withTrustedSources = thunk => async (dispatch, getState) => {
  if (!selectIsHydrated(getState())) {
    await dispatch(waitForHydration());
  }
  if (selectAreSourceIdsUntrusted(getState())) {
    await dispatch(scanLibrary());
  }
  return dispatch(thunk);
};
