import { createSlice } from '@reduxjs/toolkit';
import {
  tablesChanged,
  tablesReplaced,
  WriteCause,
} from '../tables/tablesSlice';

// `lastStep` is the result of `applyRatingStep`, or null after any other rating.
const initialState = { lastStep: null };

export const ratingsSlice = createSlice({
  name: 'ratings',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(tablesChanged, (state, { payload: { cause, result } }) => {
        if (cause === WriteCause.RATE_TRACK) {
          state.lastStep = result ?? null;
        }
      })
      .addCase(tablesReplaced, () => initialState),
});
