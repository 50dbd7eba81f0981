import { createSlice } from '@reduxjs/toolkit';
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
  isAlbumEndPending: false,
  isPlayerOpen: false,
  isFocusMode: false,
  // Open note editors and rating drags, which the End of album sheet waits for.
  activeInputCount: 0,
  persisted: {
    // Ties the separately stored cursor to this queue and to these tables.
    queueRevision: 0,
    // `{ playlistId, name, trackIds, isProtected }`. While null, the queue is the
    // track's album.
    playlist: null,
    // `{ trackId, positionSec }` for each album that was left unfinished.
    bookmarksByAlbumId: {},
  },
};

function startTrack(state, { trackId, index, status }) {
  state.trackId = trackId;
  state.playlistIndex = index;
  state.status = status;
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
    },
    trackChanged: (state, { payload }) => startTrack(state, payload),
    cursorRestored: (state, { payload: cursor }) => ({ ...state, ...cursor }),
    playbackPaused(state) {
      if (state.status === 'playing') {
        state.status = 'paused';
      }
    },
    playbackResumed(state) {
      if (state.status === 'paused' && state.trackId !== null) {
        state.status = 'playing';
      }
    },
    playbackFailed(state, { payload: playId }) {
      if (playId === state.playId && state.status !== 'ended') {
        state.status = 'failed';
        state.isFocusMode = false;
      }
    },
    playbackRetried(state) {
      state.status = 'playing';
      state.playId += 1;
    },
    queueEnded(state) {
      state.status = 'ended';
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
  queueEnded,
  queueStarted,
  trackChanged,
} = playbackSlice.actions;
