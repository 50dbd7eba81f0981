import { applyLinks } from '../../lib/link/applyLinks';
import {
  rankAlbumCandidates,
  rankTrackCandidates,
} from '../../lib/link/candidates';
import { revertLink } from '../../lib/link/revertLink';
import { findSuggestions } from '../../lib/link/suggestions';
import { runInSlices } from '../../utils/tasks';
import { waitForHydration } from '../storage/thunks';
import { createCachedReadThunk } from '../tables/createCachedReadThunk';
import {
  createSlicedWriteThunk,
  createWriteThunk,
} from '../tables/createWriteThunk';
import { WriteCause } from '../tables/tablesSlice';

export const linkFiles = createSlicedWriteThunk(
  WriteCause.LINK_FILES,
  applyLinks,
  {
    isProtected: true,
  },
);

/** Takes the `linkId` that `linkFiles` resolved with. */
export const undoLink = createSlicedWriteThunk(
  WriteCause.LINK_FILES,
  revertLink,
  {
    isProtected: true,
  },
);

/** Resolves to the argument of `undoRejection`. */
export const rejectSuggestion = createWriteThunk(
  'rejectSuggestion',
  (transaction, { isAlbum, albumId, newAlbumId, pairs }) =>
    transaction.insertRow(
      'rejectedLinks',
      isAlbum
        ? { albumId, newAlbumId }
        : { trackId: pairs[0].trackId, newTrackId: pairs[0].newTrackId },
    ).id,
  { isProtected: true },
);

export const undoRejection = createWriteThunk(
  'undoRejection',
  (transaction, rejectedLinkId) => {
    transaction.deleteRow('rejectedLinks', rejectedLinkId);
  },
  { isProtected: true },
);

const loadSuggestionResult = createCachedReadThunk(findSuggestions);

/** Resolves to the open suggestions, which hold ids and match flags but no rating or note. */
export const loadSuggestions = () => async dispatch =>
  (await dispatch(loadSuggestionResult())).suggestions;

/** Resolves to the ids of the albums or tracks likeliest to replace `albumId` or `trackId`. */
export const findLinkCandidates =
  ({ albumId, trackId }) =>
  async (dispatch, getState) => {
    await dispatch(waitForHydration());
    const { tables } = getState();
    return runInSlices(
      trackId === undefined
        ? rankAlbumCandidates(tables, albumId)
        : rankTrackCandidates(tables, trackId),
    );
  };
