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
  // `{ trackId, at }` if the track before the current one played to its end.
  finishedTrack: null,
};

function clearFinishedTrack(state) {
  state.finishedTrack = null;
}

export const ratingsSlice = createSlice({
  name: 'ratings',
  initialState,
  reducers: {
    trackFinished(state, { payload }) {
      state.finishedTrack = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(tablesChanged, (state, { payload: { cause, result } }) => {
        if (cause === WriteCause.RATE_TRACK) {
          state.lastChange = result;
        }
      })
      .addCase(queueStarted, clearFinishedTrack)
      .addCase(trackChanged, clearFinishedTrack)
      .addCase(tablesReplaced, () => initialState),
});

export const { trackFinished } = ratingsSlice.actions;
