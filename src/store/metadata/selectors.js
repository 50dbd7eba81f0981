// The album and track selectors need hydrated tables.
import { createSelector } from '@reduxjs/toolkit';
import { describeAlbum } from '../../lib/metadata/albumEdits';
import { describeArtist } from '../../lib/metadata/artistEdits';
import { describeTrack, isTrackEdited } from '../../lib/metadata/trackEdits';
import { getRow } from '../../lib/tables/table';

const createMetadataSelector = describeRow =>
  createSelector([state => state.tables, (_state, id) => id], describeRow);

export const selectAlbumMetadata = createMetadataSelector(describeAlbum);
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
