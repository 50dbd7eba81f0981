import { createSelector } from '@reduxjs/toolkit';
import {
  getAlbumTracks,
  getTrackAlbum,
  resolveAlbum,
} from '../../lib/library/overrides';
import { describeSuggestion } from '../../lib/link/describeSuggestion';
import { listUndoableLinks } from '../../lib/link/linkRecords';
import { getRow } from '../../lib/tables/table';
import { memoizeByIdentity } from '../../utils/collections';
import { protectSelector } from '../lock/guards';
import { selectTables } from '../tables/tablesSlice';

const hasMissingTracks = memoizeByIdentity(albumPage =>
  albumPage.some(album => album?.missingTrackCount > 0 || album?.manualAlbum),
);

export const selectHasMissingTracks = state =>
  state.tables.albums.some(hasMissingTracks);

/** `(state, suggestion)`: the result of `describeSuggestion`. */
export const selectSuggestionDetails = protectSelector(
  createSelector(
    [selectTables, (_state, suggestion) => suggestion],
    describeSuggestion,
  ),
);

export const selectUndoableLinks = protectSelector(
  createSelector([selectTables], listUndoableLinks),
);

function getSide(tables, isAlbum, id, isMissing) {
  const track = isAlbum ? null : getRow(tables.tracks, id);
  const album = isAlbum
    ? resolveAlbum(tables, id)
    : track && getTrackAlbum(tables, track);
  // The pair of one song can be changed to any track of the new album.
  const tracks =
    album && (isAlbum || !isMissing) ? getAlbumTracks(tables, album) : [track];
  return { album, tracks: tracks.filter(row => row?.missing === isMissing) };
}

/**
 * `(state, isAlbum, id, newId)`: the album row and linkable track rows of the
 * `missing` music and of its `replacement`.
 */
export const selectLinkSides = createSelector(
  [
    state => state.tables,
    (_state, isAlbum) => isAlbum,
    (_state, _isAlbum, id) => id,
    (_state, _isAlbum, _id, newId) => newId,
  ],
  (tables, isAlbum, id, newId) => ({
    missing: getSide(tables, isAlbum, id, true),
    replacement: getSide(tables, isAlbum, newId, false),
  }),
);
