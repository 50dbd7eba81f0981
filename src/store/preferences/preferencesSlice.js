import { createSlice } from '@reduxjs/toolkit';
import { NO_ALBUM_FILTER } from '../../lib/albumFilter/criteria';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    // Not stored, so that every launch shows the whole library.
    libraryFilter: NO_ALBUM_FILTER,
    persisted: {
      appearance: 'system',
      libraryTab: 'albums',
      artistSort: 'alphabetical',
      albumSort: 'alphabetical',
      unratedSort: 'artist',
      shuffleSeed: 1,
      // null follows the width of the window.
      columnCount: null,
      artistAlbumSort: 'rank',
      hideMissingAlbums: false,
      resumeOnConnect: false,
      isImportOfferDismissed: false,
    },
  },
  reducers: {
    preferencesChanged(state, { payload: changes }) {
      Object.assign(state.persisted, changes);
    },
    libraryFilterChanged(state, { payload: filter }) {
      state.libraryFilter = filter;
    },
  },
});

export const { libraryFilterChanged, preferencesChanged } =
  preferencesSlice.actions;

export const selectPreference = (state, name) =>
  state.preferences.persisted[name];

export const selectLibraryFilter = state => state.preferences.libraryFilter;
