// The album and track selectors need hydrated tables.
import { createSelector } from '@reduxjs/toolkit';
import { isTrackEdited } from '../../lib/library/overrides';
import { describeAlbum } from '../../lib/metadata/albumEdits';
import { describeAlbumFiles } from '../../lib/metadata/albumFiles';
import { describeArtist } from '../../lib/metadata/artistEdits';
import { describeTrack } from '../../lib/metadata/trackEdits';
import { getRow } from '../../lib/tables/table';

const createMetadataSelector = describeRow =>
  createSelector([state => state.tables, (_state, id) => id], describeRow);

/** Null for an album that was removed. */
export const selectAlbumMetadata = createMetadataSelector(
  (tables, albumId) =>
    getRow(tables.albums, albumId) && describeAlbum(tables, albumId),
);

export const selectAlbumFiles = createMetadataSelector(describeAlbumFiles);
export const selectArtistMetadata = createMetadataSelector(describeArtist);

/** Null for a track that a link has merged into another. */
export const selectTrackMetadata = createMetadataSelector(
  (tables, trackId) =>
    getRow(tables.tracks, trackId) && describeTrack(tables, trackId),
);

export function selectIsTrackEdited(state, trackId) {
  const track = getRow(state.tables.tracks, trackId);
  return track !== null && isTrackEdited(track);
}
