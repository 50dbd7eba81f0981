import { createSlice } from '@reduxjs/toolkit';
import { tablesChanged, tablesReplaced } from '../tables/tablesSlice';

// `lastStep` is the result of `applyRatingStep`, or null after any other rating.
const initialState = { lastStep: null };

export const ratingsSlice = createSlice({
  name: 'ratings',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(tablesChanged, (state, { payload: { cause, result } }) => {
        if (cause === 'rateTrack') {
          state.lastStep = result ?? null;
        }
      })
      .addCase(tablesReplaced, () => initialState),
});
