// A fresh listen hides the ratings, score and notes that an album had before it.
import { hasCurrentChange } from '../../lib/library/reversibleRatings';
import { selectAlbum, selectTrack } from '../library/entitySelectors';

/** The album's entry of `listensByAlbumId`, or null. */
export const selectListen = (state, albumId) =>
  state.ratings.persisted.listensByAlbumId[selectAlbum(state, albumId)?.id] ??
  null;

/** The album's listen while that hides anything, or null. */
export function selectFreshListen(state, albumId) {
  const listen = selectListen(state, albumId);
  return listen?.isHiding ? listen : null;
}

export const selectTrackFreshListen = (state, trackId) =>
  selectFreshListen(state, selectTrack(state, trackId)?.albumId);

export const selectIsFreshListen = (state, albumId) =>
  selectFreshListen(state, albumId) !== null;

export const selectIsInFreshListen = (state, trackId) =>
  selectTrackFreshListen(state, trackId) !== null;

/** Whether the track belongs to a fresh listen that has not rated it. */
export function selectIsRatingHidden(state, trackId) {
  const listen = selectTrackFreshListen(state, trackId);
  return (
    listen !== null && !hasCurrentChange(state.tables, listen.changes, trackId)
  );
}

/** The track's rating, or null while it is hidden. */
export const selectVisibleRating = (state, trackId) =>
  selectIsRatingHidden(state, trackId)
    ? null
    : (selectTrack(state, trackId)?.rating ?? null);
