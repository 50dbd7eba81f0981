import { createSlice } from '@reduxjs/toolkit';
import { queueStarted, trackChanged } from '../playback/playbackSlice';
import {
  tablesChanged,
  tablesReplaced,
  WriteCause,
} from '../tables/tablesSlice';

const initialState = {
  // The result of the last `rateTrack`.
  lastChange: null,
  // `{ trackId, timestamp }` if the track before the current one played to its end.
  finishedTrack: null,
  persisted: {
    // `{ startEventId, startNoteId, isFresh, isHiding, hasEnded, changes }` for each
    // unfinished album and the one that ended last. Rows with lower ids precede the
    // listen. `changes` holds the results of `rateTrack` while `isHiding`.
    listensByAlbumId: {},
  },
};

function clearFinishedTrack(state) {
  state.finishedTrack = null;
}

function startListen({ listensByAlbumId }, { albumId, isFresh, nextRowIds }) {
  Object.keys(listensByAlbumId)
    .filter(id => listensByAlbumId[id].hasEnded)
    .forEach(id => delete listensByAlbumId[id]);
  if (albumId !== undefined && (isFresh || !listensByAlbumId[albumId])) {
    listensByAlbumId[albumId] = {
      startEventId: nextRowIds.timelineEvents,
      startNoteId: nextRowIds.notes,
      isFresh,
      isHiding: isFresh,
      hasEnded: false,
      changes: [],
    };
  }
}

function revealListen(state, albumId, fields) {
  const listen = state.persisted.listensByAlbumId[albumId];
  if (listen !== undefined) {
    Object.assign(listen, { isHiding: false, changes: [] }, fields);
  }
}

export const ratingsSlice = createSlice({
  name: 'ratings',
  initialState,
  reducers: {
    trackFinished(state, { payload }) {
      state.finishedTrack = payload;
    },
    freshListenEnded: (state, { payload: albumId }) =>
      revealListen(state, albumId),
    listenEnded: (state, { payload: albumId }) =>
      revealListen(state, albumId, { hasEnded: true }),
  },
  extraReducers: builder =>
    builder
      .addCase(tablesChanged, (state, { payload: { cause, result } }) => {
        if (cause === WriteCause.RATE_TRACK) {
          const { listensByAlbumId } = state.persisted;
          state.lastChange = result;
          listensByAlbumId[result.freshAlbumId]?.changes.push(result);
        }
      })
      .addCase(queueStarted, (state, { payload }) => {
        clearFinishedTrack(state);
        startListen(state.persisted, payload);
      })
      .addCase(trackChanged, clearFinishedTrack)
      .addCase(tablesReplaced, () => initialState),
});

export const { freshListenEnded, listenEnded, trackFinished } =
  ratingsSlice.actions;
