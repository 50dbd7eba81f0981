// Route params, sheet props and write arguments name rows as `artistId`, `albumId`,
// `trackId` and `trackIds`. A background write can merge or delete those rows.
import { getRow } from '../../lib/tables/table';
import { selectMergedTrackId } from '../scan/scanSlice';
import { selectIsWritable } from '../storage/storageSlice';

/** `argument` of any type, with the remaining track's id in place of each merged one. */
export function resolveMergedTrackIds(state, argument) {
  const resolveId = trackId => selectMergedTrackId(state, trackId);
  const isMerged = trackId => resolveId(trackId) !== trackId;
  const { trackId, trackIds } = argument ?? {};
  if (isMerged(trackId)) {
    return { ...argument, trackId: resolveId(trackId) };
  }
  return trackIds?.some(isMerged)
    ? { ...argument, trackIds: Array.from(new Set(trackIds.map(resolveId))) }
    : argument;
}

export function selectHasDeletedRow(
  state,
  { artistId, albumId, trackId } = {},
) {
  const { artists, albums, tracks } = state.tables;
  const isDeleted = (table, id) =>
    typeof id === 'number' && getRow(table, id) === null;
  return (
    selectIsWritable(state) &&
    (isDeleted(artists, artistId) ||
      isDeleted(albums, albumId) ||
      isDeleted(tracks, selectMergedTrackId(state, trackId)))
  );
}
