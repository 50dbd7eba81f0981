import { createSelector } from '@reduxjs/toolkit';
import {
  getAlbumTracks,
  getTrackAlbum,
  resolveAlbum,
} from '../../lib/library/overrides';
import { getRow } from '../../lib/tables/table';

function getSide(tables, isAlbum, id, isMissing) {
  const track = isAlbum ? null : getRow(tables.tracks, id);
  const album = isAlbum
    ? resolveAlbum(tables, id)
    : track && getTrackAlbum(tables, track);
  const tracks = isAlbum ? getAlbumTracks(tables, album) : [track];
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
