import { createSelector } from '@reduxjs/toolkit';
import { hasTracks } from '../../lib/library/albumStatus';
import {
  compareAlbumsByYear,
  compareAlphabetically,
  sortByName,
} from '../../lib/library/order';
import { resolveArtist } from '../../lib/library/overrides';
import { compareByPosition } from '../../lib/playlists/positions';
import { hasProtectedCriteria } from '../../lib/playlists/smartRules';
import {
  findSmartTracks,
  loadTrackColumns,
} from '../../lib/playlists/smartTracks';
import { summarizePlaylist } from '../../lib/playlists/summary';
import { createGroupIndex, createSortedIndex } from '../../lib/tables/indexes';
import { getRow, getRows } from '../../lib/tables/table';
import { memoizeByIdentity } from '../../utils/collections';
import { LOCKED } from '../lock/guards';
import { selectIsLocked } from '../lock/lockSlice';
import { selectIsHydrated } from '../storage/storageSlice';

const NO_TRACKS = Object.freeze([]);

export const selectPlaylist = (state, playlistId) =>
  getRow(state.tables.playlists, playlistId);

/** From A to Z. */
export const selectPlaylists = createSelector(
  [state => state.tables.playlists],
  playlists => sortByName(getRows(playlists)),
);

export const selectManualPlaylists = createSelector(
  [selectPlaylists],
  playlists => playlists.filter(playlist => playlist.type === 'manual'),
);

const getItemGroup = createGroupIndex(
  item => item.playlistId,
  compareByPosition,
);

/** The item rows of a manual playlist, in play order. */
export const selectPlaylistItems = (state, playlistId) =>
  getItemGroup(state.tables.playlistItems, playlistId);

/** Those of `trackIds` that the manual playlist does not hold. */
export function selectAbsentTrackIds(state, playlistId, trackIds) {
  const absentTrackIds = new Set(trackIds);
  getItemGroup(state.tables.playlistItems, playlistId).forEach(item =>
    absentTrackIds.delete(item.trackId),
  );
  return Array.from(absentTrackIds);
}

// Album order: by artist from A to Z, then by year.
const getAlbumIndex = memoizeByIdentity(artists => {
  const sortedArtists = getRows(artists).sort(compareAlphabetically);
  const ranks = new Map(sortedArtists.map(({ id }, rank) => [id, rank]));
  sortedArtists.forEach(({ id }) =>
    ranks.set(id, ranks.get(resolveArtist({ artists }, id).id)),
  );
  return createSortedIndex(
    hasTracks,
    (left, right) =>
      ranks.get(left.overrideArtistId ?? left.artistId) -
        ranks.get(right.overrideArtistId ?? right.artistId) ||
      compareAlbumsByYear(left, right),
  );
});

/** A task that builds the indexes that smart playlists are evaluated over. */
export function* loadSmartPlaylistIndexes({ artists, albums, tracks }) {
  yield;
  yield* getAlbumIndex(artists).load(albums);
  yield* loadTrackColumns(tracks);
}

const selectSmartTracks = createSelector(
  [
    state => state.tables.tracks,
    state => state.tables.notes,
    ({ tables }) => getAlbumIndex(tables.artists)(tables.albums),
    (_state, playlist) => playlist,
    (_state, _playlist, time) => time,
  ],
  (tracks, notes, albums, playlist, time) =>
    findSmartTracks({ tracks, notes }, albums, playlist, time),
);

const selectManualTracks = createSelector(
  [state => state.tables.tracks, selectPlaylistItems],
  (tracks, items) => items.map(item => getRow(tracks, item.trackId)),
);

/**
 * The track rows of `playlist` in play order, or `LOCKED`. A smart playlist, which
 * need not be saved, is evaluated at `time`.
 */
export function selectPlaylistTracks(state, playlist, time) {
  if (!selectIsHydrated(state)) {
    return NO_TRACKS;
  }
  if (playlist.type === 'manual') {
    return selectManualTracks(state, playlist.id);
  }
  return selectIsLocked(state) && hasProtectedCriteria(playlist)
    ? LOCKED
    : selectSmartTracks(state, playlist, time);
}

/** `(state, playlist, time)`: `{ trackCount, durationSec, albumIds }`, or `LOCKED`. */
export const selectPlaylistSummary = createSelector(
  [state => state.tables.albums, selectPlaylistTracks],
  (albums, tracks) =>
    tracks === LOCKED ? LOCKED : summarizePlaylist({ albums }, tracks),
);
