import { isManualAlbum } from '../library/albumStatus';
import {
  getAlbumTracks,
  getTrackAlbum,
  resolveAlbum,
} from '../library/overrides';
import { collectRemovedRows, removeRows } from '../library/removal';
import { collectReferencedIds } from '../tables/references';
import { getNextId, getRow, getRows } from '../tables/table';

// A row of any other table that refers to a track or album is user data.
const DERIVED_TABLE_NAMES = [
  'tracks',
  'timelineEvents',
  'rejectedLinks',
  'deletedNotes',
];

/**
 * A task that deletes the albums, tracks and artists that an import added, once its values
 * are reverted. Those that have since gained files or data of the user's stay.
 */
export function* removeNewTargets(transaction, { oldTables, newTables }) {
  const { tables } = transaction;
  const getAddedRows = tableName => {
    const startId = getNextId(oldTables[tableName]);
    const endId = getNextId(newTables[tableName]);
    return getRows(tables[tableName], ({ id }) => id >= startId && id < endId);
  };
  const addedTracks = getAddedRows('tracks');
  const addedAlbums = getAddedRows('albums');
  if (addedTracks.length + addedAlbums.length === 0) {
    return;
  }

  const userTables = { ...tables };
  DERIVED_TABLE_NAMES.forEach(tableName => (userTables[tableName] = []));
  const usedTrackIds = yield* collectReferencedIds(userTables, 'tracks');
  const usedAlbumIds = yield* collectReferencedIds(userTables, 'albums');

  // A track list that the user has completed keeps all its tracks.
  const isInTypedList = track =>
    getAlbumTracks(tables, getTrackAlbum(tables, track)).some(
      ({ id, manualTrack }) =>
        manualTrack && getRow(newTables.tracks, id) === null,
    );
  const trackIds = new Set(
    addedTracks
      .filter(
        track =>
          track.manualTrack &&
          track.rating === null &&
          !usedTrackIds.has(track.id) &&
          !isInTypedList(track),
      )
      .map(track => track.id),
  );
  const usedAlbums = new Set(
    getRows(
      tables.albums,
      ({ id, manualScore }) => manualScore !== null || usedAlbumIds.has(id),
    ).map(({ id }) => resolveAlbum(tables, id)),
  );
  const isEmptied = album => album.trackIds.every(id => trackIds.has(id));
  // Unless it is a manual album, an album is deleted with its last track.
  Array.from(usedAlbums)
    .filter(album => !album.manualAlbum && isEmptied(album))
    .forEach(album => album.trackIds.forEach(id => trackIds.delete(id)));
  const albums = addedAlbums.filter(
    album => isManualAlbum(album) && !usedAlbums.has(album) && isEmptied(album),
  );
  yield* removeRows(
    transaction,
    yield* collectRemovedRows(tables, Array.from(trackIds), albums),
  );

  // The undo data of a later link can hold any artist's id.
  if (tables.links === newTables.links) {
    const usedArtistIds = yield* collectReferencedIds(tables, 'artists');
    getAddedRows('artists')
      .filter(({ id }) => !usedArtistIds.has(id))
      .forEach(({ id }) => transaction.deleteRow('artists', id));
  }
}
