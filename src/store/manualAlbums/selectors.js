import { createSelector } from '@reduxjs/toolkit';
import { getLoggedPlays } from '../../lib/library/plays';

/** `(state, albumId)`: the album's rows of `loggedPlays`, newest first. */
export const selectLoggedPlays = createSelector(
  [
    state => state.tables.albums,
    state => state.tables.loggedPlays,
    (_state, albumId) => albumId,
  ],
  (albums, loggedPlays, albumId) =>
    getLoggedPlays({ albums, loggedPlays }, albumId).sort(
      (left, right) => right.at - left.at,
    ),
);
