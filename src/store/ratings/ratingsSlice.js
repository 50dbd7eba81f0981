import { createSlice } from '@reduxjs/toolkit';
import { queueStarted, trackChanged } from '../playback/playbackSlice';
import {
  tablesChanged,
  tablesReplaced,
  WriteCause,
} from '../tables/tablesSlice';
import {
  rekeyListens,
  resetEndedListens,
  revealListen,
  startListen,
} from './listens';

const initialState = {
  // The result of the last `rateTrack`.
  lastChange: null,
  // `{ trackId, timestamp }` if the track before the current one played to its end.
  finishedTrack: null,
  persisted: {
    // `startListen` describes the values.
    listensByAlbumId: {},
  },
};

const getListens = state => state.persisted.listensByAlbumId;

export const ratingsSlice = createSlice({
  name: 'ratings',
  initialState,
  reducers: {
    trackFinished(state, { payload }) {
      state.finishedTrack = payload;
    },
    freshListenEnded: (state, { payload: albumId }) =>
      revealListen(getListens(state), albumId, { isFresh: false }),
    listenEnded: (state, { payload: albumId }) =>
      revealListen(getListens(state), albumId, { hasEnded: true }),
  },
  extraReducers: builder =>
    builder
      .addCase(tablesChanged, (state, { payload }) => {
        const { cause, result, tables } = payload;
        if (cause === WriteCause.RATE_TRACK) {
          state.lastChange = result;
          getListens(state)[result.freshAlbumId]?.changes.push(result);
        } else {
          rekeyListens(getListens(state), tables);
        }
      })
      .addCase(queueStarted, (state, { payload }) => {
        state.finishedTrack = null;
        startListen(getListens(state), payload);
      })
      .addCase(trackChanged, state => {
        state.finishedTrack = null;
        resetEndedListens(getListens(state));
      })
      .addCase(tablesReplaced, () => initialState),
});

export const { freshListenEnded, listenEnded, trackFinished } =
  ratingsSlice.actions;
