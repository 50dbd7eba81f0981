import { buildDirectoryTree } from '../../lib/library/directoryTree';
import {
  applyDirectoryExclusion,
  getExcludedPaths,
} from '../../lib/library/excludedDirectories';
import { resolveAlbum } from '../../lib/library/overrides';
import { applyRemoval, collectRemovedRows } from '../../lib/library/removal';
import { runInSlices } from '../../utils/tasks';
import { assertUnlocked } from '../lock/guards';
import { scanInBackground } from '../scan/thunks';
import { waitForHydration } from '../storage/thunks';
import {
  createSlicedWriteThunk,
  createWriteThunk,
} from '../tables/createWriteThunk';

export const setAlbumHidden = createWriteThunk(
  'setAlbumHidden',
  (transaction, { albumId, hidden }) => {
    const { id } = resolveAlbum(transaction.tables, albumId);
    transaction.updateRow('albums', id, { hidden });
  },
);

const writeDirectoryExclusion = createSlicedWriteThunk(
  'setDirectoryExcluded',
  applyDirectoryExclusion,
);

/** Takes `{ path, isExcluded }`, and resolves after the scan that completes the change. */
export const setDirectoryExcluded = change => async dispatch => {
  await dispatch(writeDirectoryExclusion(change));
  await dispatch(scanInBackground());
};

/** Resolves to the result of `buildDirectoryTree` for the current tables. */
export const loadDirectoryTree = () => async (dispatch, getState) => {
  await dispatch(waitForHydration());
  const { tables } = getState();
  return runInSlices(
    buildDirectoryTree(tables.tracks, getExcludedPaths(tables)),
  );
};

/** Resolves to the rows, by table, that `removeMissingTracks(trackIds)` would delete. */
export const previewRemoval = trackIds => async (dispatch, getState) => {
  await dispatch(waitForHydration());
  assertUnlocked(getState());
  return runInSlices(collectRemovedRows(getState().tables, trackIds));
};

/** Takes the ids of missing tracks. An album is deleted with its last track. */
export const removeMissingTracks = createSlicedWriteThunk(
  'removeMissingTracks',
  applyRemoval,
  { isProtected: true },
);
