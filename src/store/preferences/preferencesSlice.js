import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    persisted: {
      appearance: 'system',
      libraryTab: 'albums',
      artistSort: 'alphabetical',
      albumSort: 'alphabetical',
      unratedSort: 'artist',
      shuffleSeed: 1,
      hideMissingAlbums: false,
      resumeOnConnect: false,
      isImportOfferDismissed: false,
    },
  },
  reducers: {
    preferencesChanged(state, { payload: changes }) {
      Object.assign(state.persisted, changes);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export const selectPreference = (state, name) =>
  state.preferences.persisted[name];
