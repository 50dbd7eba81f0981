import { createSelector } from '@reduxjs/toolkit';
import { findMatches } from '../../lib/search/textPages';
import { LOCKED } from '../lock/guards';
import { selectIsLocked } from '../lock/lockSlice';

/**
 * `(state, searchIndex, query, limit)`: the ids of the best `limit` matches in each
 * of `{ artists, albums, tracks, notes, playlists }`. `notes` is `LOCKED` while the app is locked.
 */
export const selectSearchResults = createSelector(
  [
    (_state, searchIndex) => searchIndex.textPages,
    (_state, _searchIndex, query) => query,
    (_state, _searchIndex, _query, limit) => limit,
    selectIsLocked,
  ],
  ({ artists, albums, tracks, notes, playlists }, query, limit, isLocked) => ({
    artists: findMatches(artists, query, limit),
    albums: findMatches(albums, query, limit),
    tracks: findMatches(tracks, query, limit),
    notes: isLocked ? LOCKED : findMatches(notes, query, limit),
    playlists: findMatches(playlists, query, limit),
  }),
);
