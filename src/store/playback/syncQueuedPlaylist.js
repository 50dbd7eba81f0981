import { isShallowEqual } from '../../utils/collections';
import { selectPlaylist, selectPlaylistItems } from '../playlists/selectors';
import { queuedPlaylistChanged } from './playbackSlice';
import { selectIsTrackPlayable, selectQueuedPlaylist } from './selectors';

// A removed current track stays queued, after its nearest remaining predecessor.
function selectEditedQueue(state, playlistId) {
  const { trackId, playlistIndex } = state.playback;
  const trackIds = selectPlaylistItems(state, playlistId)
    .map(item => item.trackId)
    .filter(id => id === trackId || selectIsTrackPlayable(state, id));
  let index =
    trackIds[playlistIndex] === trackId
      ? playlistIndex
      : trackIds.indexOf(trackId);
  const hasRemovedTrack = index < 0;
  if (hasRemovedTrack) {
    const remainingIds = new Set(trackIds);
    const previousId = selectQueuedPlaylist(state)
      .trackIds.slice(0, playlistIndex)
      .findLast(id => remainingIds.has(id));
    index = trackIds.indexOf(previousId) + 1;
    trackIds.splice(index, 0, trackId);
  }
  return { trackIds, index, hasRemovedTrack };
}

/** Copies changes since `previousState` of a playlist's name and items to its queue. */
export const syncQueuedPlaylist = previousState => (dispatch, getState) => {
  const state = getState();
  const queuedPlaylist = selectQueuedPlaylist(state);
  const playlist = selectPlaylist(state, queuedPlaylist?.playlistId);
  if (playlist === null) {
    return;
  }
  const isStale =
    state.tables.playlistItems !== previousState.tables.playlistItems ||
    (queuedPlaylist.hasRemovedTrack &&
      state.playback.trackId !== previousState.playback.trackId);
  if (playlist.type === 'manual' && isStale) {
    const queue = selectEditedQueue(state, playlist.id);
    if (
      queue.hasRemovedTrack ||
      !isShallowEqual(queue.trackIds, queuedPlaylist.trackIds)
    ) {
      dispatch(queuedPlaylistChanged(queue));
    }
  }
  if (playlist.name !== queuedPlaylist.name) {
    dispatch(queuedPlaylistChanged({ name: playlist.name }));
  }
};
