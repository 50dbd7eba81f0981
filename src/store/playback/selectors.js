import { createSelector } from '@reduxjs/toolkit';
import { getRow } from '../../lib/tables/table';
import { isShallowEqual } from '../../utils/collections';
import { selectAlbumTracks, selectTrack } from '../library/entitySelectors';
import { LOCKED } from '../lock/guards';
import { selectIsLocked } from '../lock/lockSlice';

export const selectIsTrackPlayable = (state, trackId) =>
  getRow(state.tables.tracks, trackId)?.missing === false;

export const selectPlayableSourceId = (state, trackId) =>
  selectIsTrackPlayable(state, trackId)
    ? getRow(state.tables.tracks, trackId).sourceId
    : null;

export const selectCurrentTrack = state =>
  selectTrack(state, state.playback.trackId);

export const selectCurrentTrackId = state =>
  getRow(state.tables.tracks, state.playback.trackId)?.id ?? null;

export const selectIsPlayerOpen = state =>
  state.playback.isPlayerOpen && selectCurrentTrackId(state) !== null;

export const selectIsFocusMode = state =>
  state.playback.isFocusMode && selectIsPlayerOpen(state);

export const selectIsInputActive = state => state.playback.activeInputCount > 0;

export const selectPlaybackStatus = state => state.playback.status;

export const selectQueuedPlaylist = state => state.playback.persisted.playlist;

export const selectQueueName = state =>
  selectQueuedPlaylist(state)?.name ?? selectCurrentTrack(state)?.albumTitle;

/** The album whose end the user has not yet seen, or null. */
export const selectEndedAlbumId = state =>
  state.playback.isAlbumEndPending
    ? (selectCurrentTrack(state)?.albumId ?? null)
    : null;

const selectAlbumQueue = createSelector(
  [
    state => selectAlbumTracks(state, selectCurrentTrack(state)?.albumId),
    selectCurrentTrackId,
  ],
  (tracks, currentTrackId) =>
    (tracks ?? [])
      .filter(track => !track.missing || track.id === currentTrackId)
      .map(track => track.id),
  // A rating changes the tracks but not their ids.
  { memoizeOptions: { resultEqualityCheck: isShallowEqual } },
);

/** An album's queue follows edits and scans; a playlist's is a copy, which `syncQueuedPlaylist` updates. */
export const selectQueueTrackIds = state =>
  selectQueuedPlaylist(state)?.trackIds ?? selectAlbumQueue(state);

/** The queue for display: LOCKED while its tracks or order would reveal protected data. */
export const selectVisibleQueueTrackIds = state =>
  selectQueuedPlaylist(state)?.isProtected && selectIsLocked(state)
    ? LOCKED
    : selectQueueTrackIds(state);

export const selectQueueIndex = state =>
  selectQueuedPlaylist(state) === null
    ? selectAlbumQueue(state).indexOf(state.playback.trackId)
    : state.playback.playlistIndex;

/** Whether `index` is the first track of a disc in an album queue that has several. */
export function selectIsDiscStart(state, index) {
  const trackIds = selectQueueTrackIds(state);
  const getDisc = trackIndex => selectTrack(state, trackIds[trackIndex])?.disc;
  return (
    selectQueuedPlaylist(state) === null &&
    getDisc(0) !== getDisc(trackIds.length - 1) &&
    getDisc(index) !== getDisc(index - 1)
  );
}

/** The nearest playable index after (`step` 1) or before (-1) `fromIndex`, or null. */
export function selectAdjacentIndex(
  state,
  step,
  fromIndex = selectQueueIndex(state),
) {
  const trackIds = selectQueueTrackIds(state);
  for (let index = fromIndex + step; index in trackIds; index += step) {
    if (selectIsTrackPlayable(state, trackIds[index])) {
      return index;
    }
  }
  return null;
}

/** The album that is the queue and has not ended, or null. */
export const selectUnfinishedAlbumId = state =>
  selectQueuedPlaylist(state) === null && state.playback.status !== 'ended'
    ? (selectCurrentTrack(state)?.albumId ?? null)
    : null;

/** `{ trackId, positionSec }` where an album was left for another queue, or null. */
export function selectBookmark(state, albumId) {
  const bookmark = state.playback.persisted.bookmarksByAlbumId[albumId];
  const track = selectTrack(state, bookmark?.trackId);
  return track?.missing === false && track.albumId === albumId
    ? bookmark
    : null;
}

export const selectStopsAtTrackEnd = state =>
  state.playback.sleepTimer?.deadline === null;
