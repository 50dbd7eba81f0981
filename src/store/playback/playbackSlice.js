import { createSlice, original } from '@reduxjs/toolkit';
import {
  tablesChanged,
  tablesReplaced,
  WriteCause,
} from '../tables/tablesSlice';

const initialState = {
  trackId: null,
  // The index of `trackId` in the playlist snapshot, which can hold it twice.
  playlistIndex: 0,
  // 'playing', 'paused', 'failed' or 'ended'
  status: 'paused',
  // Increments each time that a track has to be loaded.
  playId: 0,
  playEventId: null,
  // `{ trackId, playId }` of an excerpt that plays in place of the queue.
  preview: null,
  previewCount: 0,
  failedPreviewTrackId: null,
  // `{ deadline, endTime, origin }`: monotonic and epoch milliseconds, both null for
  // the end of the track, and the `{ trackId, index, positionSec }` where it was set.
  sleepTimer: null,
  isAlbumEndPending: false,
  isPlayerOpen: false,
  isFocusMode: false,
  // Open note editors and rating drags, which the End of album sheet waits for.
  activeInputCount: 0,
  persisted: {
    // Ties the separately stored cursor to this queue and to these tables.
    queueRevision: 0,
    // `{ playlistId, name, trackIds, isProtected, hasRemovedTrack }`. While null, the
    // queue is the track's album.
    playlist: null,
    // `{ trackId, positionSec }` for each album that was left unfinished.
    bookmarksByAlbumId: {},
    // The `origin` of an expired sleep timer, until playback continues.
    sleepOrigin: null,
  },
};

function setStatus(state, status) {
  state.status = status;
  state.preview = null;
  if (status === 'playing') {
    state.persisted.sleepOrigin = null;
  }
}

function pausePlayback(state) {
  setStatus(state, state.status === 'playing' ? 'paused' : state.status);
}

function startTrack(state, { trackId, index, status }) {
  state.trackId = trackId;
  state.playlistIndex = index;
  setStatus(state, status);
  state.playId += 1;
  state.playEventId = null;
  state.isAlbumEndPending = false;
}

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    queueStarted(state, { payload }) {
      const {
        playlist = null,
        albumId,
        trackId,
        index = 0,
        positionSec = 0,
        bookmark,
      } = payload;
      const { persisted } = state;
      if (bookmark !== null) {
        const { albumId: previousAlbumId, ...location } = bookmark;
        persisted.bookmarksByAlbumId[previousAlbumId] = location;
      }
      delete persisted.bookmarksByAlbumId[albumId];
      persisted.playlist = playlist;
      persisted.queueRevision += 1;
      startTrack(state, { trackId, index, status: 'playing' });
      state.isPlayerOpen = true;
      if (state.sleepTimer !== null) {
        state.sleepTimer.origin = { trackId, index, positionSec };
      }
    },
    queuedPlaylistChanged(state, { payload }) {
      const { index = state.playlistIndex, ...changes } = payload;
      state.playlistIndex = index;
      state.persisted.playlist = Object.freeze({
        ...original(state.persisted.playlist),
        ...changes,
      });
    },
    trackChanged: (state, { payload }) => startTrack(state, payload),
    cursorRestored: (state, { payload: cursor }) => ({ ...state, ...cursor }),
    playbackPaused: pausePlayback,
    playbackResumed(state) {
      if (state.status === 'paused' && state.trackId !== null) {
        setStatus(state, 'playing');
      }
    },
    playbackFailed(state, { payload: playId }) {
      if (state.preview !== null && playId === state.preview.playId) {
        state.failedPreviewTrackId = state.preview.trackId;
        state.preview = null;
      } else if (playId === state.playId && state.status !== 'ended') {
        state.status = 'failed';
        state.isFocusMode = false;
      }
    },
    playbackRetried(state, { payload: status }) {
      setStatus(state, status);
      state.playId += 1;
    },
    previewStarted(state, { payload: trackId }) {
      state.previewCount += 1;
      state.preview = { trackId, playId: `preview ${state.previewCount}` };
      state.failedPreviewTrackId = null;
    },
    previewEnded(state) {
      state.preview = null;
    },
    sleepTimerStarted(state, { payload: sleepTimer }) {
      state.sleepTimer = sleepTimer;
    },
    sleepTimerCanceled(state) {
      state.sleepTimer = null;
    },
    sleepTimerExpired(state) {
      pausePlayback(state);
      state.persisted.sleepOrigin = state.sleepTimer.origin;
      state.sleepTimer = null;
    },
    sleepOriginDiscarded(state) {
      state.persisted.sleepOrigin = null;
    },
    queueEnded(state) {
      setStatus(state, 'ended');
      state.sleepTimer = null;
      state.playEventId = null;
      state.isAlbumEndPending = state.persisted.playlist === null;
    },
    albumEndAcknowledged(state) {
      state.isAlbumEndPending = false;
    },
    playerOpened(state) {
      state.isPlayerOpen = true;
    },
    playerMinimized(state) {
      state.isPlayerOpen = false;
      state.isFocusMode = false;
    },
    focusModeChanged(state, { payload: isFocusMode }) {
      state.isFocusMode = isFocusMode;
    },
    inputStarted(state) {
      state.activeInputCount += 1;
    },
    inputFinished(state) {
      state.activeInputCount -= 1;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(tablesChanged, (state, { payload: { cause, result } }) => {
        if (cause === WriteCause.RECORD_PLAY_START) {
          state.playEventId = result;
        }
      })
      .addCase(tablesReplaced, ({ activeInputCount, playId, persisted }) => ({
        ...initialState,
        activeInputCount,
        playId: playId + 1,
        persisted: {
          ...initialState.persisted,
          queueRevision: persisted.queueRevision + 1,
        },
      })),
});

export const {
  albumEndAcknowledged,
  cursorRestored,
  focusModeChanged,
  inputFinished,
  inputStarted,
  playbackFailed,
  playbackPaused,
  playbackResumed,
  playbackRetried,
  playerMinimized,
  playerOpened,
  previewEnded,
  previewStarted,
  queuedPlaylistChanged,
  queueEnded,
  queueStarted,
  sleepOriginDiscarded,
  sleepTimerCanceled,
  sleepTimerExpired,
  sleepTimerStarted,
  trackChanged,
} = playbackSlice.actions;
