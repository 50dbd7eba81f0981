import { createSlice } from '@reduxjs/toolkit';
import { queueStarted } from '../playback/playbackSlice';
import { tablesReplaced } from '../tables/tablesSlice';

const initialState = {
  // The `{ albumListId, albumId }` of the album chosen last, if a list showed it.
  chosenEntry: null,
  // The deleted rows of Listen later for which Undo has not been offered yet.
  heardItems: [],
  // The rows of Listen later that each logged listen deleted.
  itemsByLoggedPlayId: {},
  persisted: {
    // The `chosenEntry` that started the queue.
    queuedEntry: null,
  },
};

export const listPlaybackSlice = createSlice({
  name: 'listPlayback',
  initialState,
  reducers: {
    albumChosen(state, { payload: entry }) {
      state.chosenEntry = entry.albumListId === null ? null : entry;
    },
    heardItemsRemoved(state, { payload: items }) {
      state.heardItems.push(...items);
    },
    loggedItemsRemoved(state, { payload: { loggedPlayId, items } }) {
      state.itemsByLoggedPlayId[loggedPlayId] = items;
    },
    heardItemsAcknowledged(state) {
      state.heardItems = [];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(queueStarted, ({ chosenEntry, persisted }, { payload }) => {
        // A replay keeps its list.
        persisted.queuedEntry =
          [chosenEntry, persisted.queuedEntry].find(
            entry => entry !== null && entry.albumId === payload.albumId,
          ) ?? null;
      })
      .addCase(tablesReplaced, () => initialState),
});

export const {
  albumChosen,
  heardItemsAcknowledged,
  heardItemsRemoved,
  loggedItemsRemoved,
} = listPlaybackSlice.actions;
