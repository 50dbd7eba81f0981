import { applyLinks } from '../../lib/link/applyLinks';
import {
  rankAlbumCandidates,
  rankTrackCandidates,
} from '../../lib/link/candidates';
import { runInSlices } from '../../utils/tasks';
import { waitForHydration } from '../storage/thunks';
import { createWriteThunk } from '../tables/createWriteThunk';
import { WriteCause } from '../tables/tablesSlice';

export const linkFiles = createWriteThunk(WriteCause.LINK_FILES, applyLinks, {
  isProtected: true,
});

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
