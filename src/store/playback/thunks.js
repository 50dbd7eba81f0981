// Each command changes the slice at once and resolves when the player is reconciled.
import { UserError } from '../../lib/errors';
import { hasProtectedCriteria } from '../../lib/playlists/smartRules';
import { getNextId, getRow } from '../../lib/tables/table';
import { isShallowEqual } from '../../utils/collections';
import { selectAlbumTracks } from '../library/entitySelectors';
import {
  playbackPaused,
  playbackResumed,
  playbackRetried,
  playerOpened,
  previewEnded,
  queueEnded,
  queueStarted,
  trackChanged,
} from './playbackSlice';
import {
  selectAdjacentIndex,
  selectBookmark,
  selectCurrentTrackId,
  selectIsTrackPlayable,
  selectPlaybackStatus,
  selectQueuedPlaylist,
  selectQueueIndex,
  selectQueueTrackIds,
  selectUnfinishedAlbumId,
} from './selectors';
import {
  getPlaybackSession,
  getTrackPositionSec,
  waitForPlayer,
} from './session';
import { withTrustedSources } from './withTrustedSources';

// A position up to this counts as the start of the track.
const TRACK_START_TOLERANCE_SEC = 3;

function changeTrack(dispatch, action, positionSec = 0) {
  dispatch(action);
  dispatch(getPlaybackSession()).progressStore.updateProgress({
    positionSec,
    durationSec: 0,
  });
  return waitForPlayer(dispatch);
}

export const resumeCurrentTrack = () => async (dispatch, getState) => {
  dispatch(playerOpened());
  if (selectPlaybackStatus(getState()) !== 'playing') {
    await dispatch(togglePlayback());
  }
};

const selectIsCurrentIndex = (state, index) =>
  selectPlaybackStatus(state) !== 'ended' && index === selectQueueIndex(state);

function selectIsCurrentItem(state, { albumId, playlist, trackId, index }) {
  if (trackId !== selectCurrentTrackId(state)) {
    return false;
  }
  const queuedPlaylist = selectQueuedPlaylist(state);
  return playlist === undefined
    ? albumId === selectUnfinishedAlbumId(state)
    : playlist.playlistId === queuedPlaylist?.playlistId &&
        selectIsCurrentIndex(state, index) &&
        isShallowEqual(playlist.trackIds, queuedPlaylist.trackIds);
}

/**
 * `selectQueue(state)` returns the payload of `queueStarted`, with an optional
 * `positionSec`. Without one, the current track of the current queue only resumes.
 */
const startQueue = selectQueue =>
  withTrustedSources(async (dispatch, getState) => {
    const state = getState();
    const { positionSec, ...queue } = selectQueue(state);
    if (queue.trackId === undefined) {
      throw new UserError('These songs are no longer on this device.');
    }
    if (positionSec === undefined && selectIsCurrentItem(state, queue)) {
      await dispatch(resumeCurrentTrack());
      return;
    }
    const albumId = selectUnfinishedAlbumId(state);
    const bookmark =
      albumId === null
        ? null
        : {
            albumId,
            trackId: selectCurrentTrackId(state),
            positionSec: getTrackPositionSec(dispatch),
          };
    const nextRowIds = {
      timelineEvents: getNextId(state.tables.timelineEvents),
      notes: getNextId(state.tables.notes),
    };
    await changeTrack(
      dispatch,
      queueStarted({ ...queue, bookmark, nextRowIds }),
      positionSec,
    );
  });

/**
 * Plays an album from its start, or from `trackId`, which continues at its bookmark.
 * `isFresh` starts a fresh listen.
 */
export const playAlbum = ({ albumId, trackId, positionSec, isFresh = false }) =>
  startQueue(state => {
    const tracks = selectAlbumTracks(state, albumId) ?? [];
    const startIndex = tracks.findIndex(({ id }) => id === trackId);
    const track = tracks.find(
      ({ missing }, index) => index >= startIndex && !missing,
    );
    const bookmark = selectBookmark(state, track?.albumId);
    const bookmarkedSec =
      bookmark?.trackId === trackId ? bookmark?.positionSec : undefined;
    return {
      albumId: track?.albumId,
      trackId: track?.id,
      isFresh,
      positionSec: trackId === undefined ? 0 : (positionSec ?? bookmarkedSec),
    };
  });

/** Plays an album from its start. Resolves to the `playAlbum` argument that undoes it, or null. */
export const restartAlbum =
  (albumId, { isFresh } = {}) =>
  async (dispatch, getState) => {
    const state = getState();
    const location =
      selectUnfinishedAlbumId(state) === albumId
        ? {
            trackId: selectCurrentTrackId(state),
            positionSec: getTrackPositionSec(dispatch),
          }
        : selectBookmark(state, albumId);
    await dispatch(playAlbum({ albumId, isFresh }));
    const isDiscarded =
      location !== null &&
      (location.trackId !== selectCurrentTrackId(getState()) ||
        location.positionSec > TRACK_START_TOLERANCE_SEC);
    return isDiscarded ? { albumId, ...location } : null;
  };

/** Plays a snapshot of `trackIds`, without its missing tracks. */
export const playPlaylist = ({ playlistId, name, trackIds, startIndex = 0 }) =>
  startQueue(state => {
    const isPlayable = trackId => selectIsTrackPlayable(state, trackId);
    const earlierIds = trackIds.slice(0, startIndex).filter(isPlayable);
    const remainingIds = trackIds.slice(startIndex).filter(isPlayable);
    const playlist = getRow(state.tables.playlists, playlistId);
    return {
      // Immer does not traverse a frozen object.
      playlist: Object.freeze({
        playlistId,
        name,
        trackIds: earlierIds.concat(remainingIds),
        isProtected:
          playlist?.type === 'smart' && hasProtectedCriteria(playlist),
      }),
      index: earlierIds.length,
      trackId: remainingIds[0],
    };
  });

const loadIndex =
  (index, { status = 'playing', positionSec } = {}) =>
  (dispatch, getState) => {
    const trackId = selectQueueTrackIds(getState())[index];
    return changeTrack(
      dispatch,
      trackChanged({ trackId, index, status }),
      positionSec,
    );
  };

export const playFromIndex = (index, positionSec) => dispatch => {
  dispatch(playerOpened());
  return dispatch(loadIndex(index, { positionSec }));
};

/** Plays the track at `index` of the queue. The current track only resumes. */
export const jumpToIndex = index => (dispatch, getState) =>
  dispatch(
    selectIsCurrentIndex(getState(), index)
      ? resumeCurrentTrack()
      : loadIndex(index),
  );

// A paused player stays paused on the new track.
const loadAdjacentTrack = index => (dispatch, getState) => {
  const isPaused = selectPlaybackStatus(getState()) === 'paused';
  return dispatch(
    loadIndex(index, { status: isPaused ? 'paused' : 'playing' }),
  );
};

/** Moves to the next playable track, or ends the queue. */
export const skipToNext = () => (dispatch, getState) => {
  const index = selectAdjacentIndex(getState(), 1);
  dispatch(index === null ? queueEnded() : loadAdjacentTrack(index));
  return waitForPlayer(dispatch);
};

export const skipFailedTrack = () => async (dispatch, getState) => {
  if (selectPlaybackStatus(getState()) === 'failed') {
    await dispatch(skipToNext());
  }
};

export const seekToPosition = positionSec => (dispatch, getState) => {
  dispatch(previewEnded());
  const state = getState();
  return selectPlaybackStatus(state) === 'ended'
    ? dispatch(
        loadIndex(selectQueueIndex(state), { status: 'paused', positionSec }),
      )
    : dispatch(getPlaybackSession()).reconciler?.seekTo(positionSec);
};

export const skipToPrevious = () => (dispatch, getState) => {
  const index = selectAdjacentIndex(getState(), -1);
  return dispatch(
    index === null || getTrackPositionSec(dispatch) > TRACK_START_TOLERANCE_SEC
      ? seekToPosition(0)
      : loadAdjacentTrack(index),
  );
};

/** The player's own button, which also retries a failed track and replays an ended queue. */
export const togglePlayback = () => (dispatch, getState) => {
  const createActionByStatus = {
    playing: playbackPaused,
    paused: playbackResumed,
    failed: () => playbackRetried('playing'),
    ended: () => loadIndex(selectAdjacentIndex(getState(), 1, -1) ?? 0),
  };
  dispatch(createActionByStatus[selectPlaybackStatus(getState())]());
  return waitForPlayer(dispatch);
};

/** Continues an album from where it was left. */
export const resumeAlbum = albumId => (dispatch, getState) => {
  const state = getState();
  return dispatch(
    selectUnfinishedAlbumId(state) === albumId
      ? resumeCurrentTrack()
      : playAlbum({ albumId, ...selectBookmark(state, albumId) }),
  );
};
