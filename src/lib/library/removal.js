// Deletes missing music, with every row that refers to it.
import { forEachInBatches } from '../../utils/tasks';
import { UserError } from '../errors';
import { collectReferringRows, getReferencesFrom } from '../tables/references';
import { TABLE_NAMES } from '../tables/schema';
import { getRow, getRowsInBatches } from '../tables/table';
import { getTrackAlbum, resolveAlbum } from './overrides';

const DEPENDENT_TABLE_NAMES = TABLE_NAMES.filter(
  name => name !== 'albums' && name !== 'tracks',
);

const getIds = rows => new Set(rows.map(row => row.id));

/** A task that returns the albums that lose every track, and those that are joined to them. */
function* findEmptiedAlbums(tables, tracks, otherAlbums) {
  const trackIds = getIds(tracks);
  const albumsById = new Map();
  function addEmptiedAlbum(album) {
    if (
      !albumsById.has(album.id) &&
      album.trackIds.every(id => trackIds.has(id))
    ) {
      albumsById.set(album.id, album);
    }
  }
  yield* forEachInBatches(tracks, track => {
    const album = getTrackAlbum(tables, track);
    if (!album.manualAlbum) {
      addEmptiedAlbum(album);
    }
  });
  yield* forEachInBatches(otherAlbums, addEmptiedAlbum);
  const joinedAlbums = yield* getRowsInBatches(
    tables.albums,
    ({ id, joinedAlbumId }) =>
      joinedAlbumId !== null && albumsById.has(resolveAlbum(tables, id).id),
  );
  return Array.from(albumsById.values()).concat(joinedAlbums);
}

/**
 * A task that returns, for each table name, the rows that are deleted with `trackIds`.
 * A manual album outlives its tracks, unless it is one of `albums`.
 */
export function* collectRemovedRows(tables, trackIds, albums = []) {
  const tracks = trackIds.map(id => getRow(tables.tracks, id)).filter(Boolean);
  const rowsByTable = {
    tracks,
    albums: yield* findEmptiedAlbums(tables, tracks, albums),
  };
  const idsByTable = {
    tracks: getIds(tracks),
    albums: getIds(rowsByTable.albums),
  };
  for (const tableName of DEPENDENT_TABLE_NAMES) {
    const rowsById = new Map();
    for (const reference of getReferencesFrom(tableName)) {
      const targetIds = idsByTable[reference.targetName] ?? new Set();
      yield* forEachInBatches(
        yield* collectReferringRows(tables, reference, targetIds),
        row => rowsById.set(row.id, row),
      );
    }
    rowsByTable[tableName] = Array.from(rowsById.values());
  }
  return rowsByTable;
}

function* deleteAlbums(transaction, albums) {
  const albumIds = getIds(albums);
  const getReferringTracks = field =>
    getRowsInBatches(transaction.tables.tracks, track =>
      albumIds.has(track[field]),
    );
  (yield* getReferringTracks('formerAlbumId')).forEach(({ id }) =>
    transaction.updateRow('tracks', id, { formerAlbumId: null }),
  );
  // A track that the user moved elsewhere still needs the album of its tags.
  const retainedIds = new Set(
    (yield* getReferringTracks('albumId')).map(track => track.albumId),
  );
  albums.forEach(({ id }) =>
    retainedIds.has(id)
      ? transaction.updateRow('albums', id, {
          joinedAlbumId: null,
          joinedByScan: false,
          manualAlbum: false,
          manualScore: null,
          manualScoreCopied: false,
          manualScoreImported: false,
        })
      : transaction.deleteRow('albums', id),
  );
}

/** A task over the result of `collectRemovedRows`. */
export function* removeRows(transaction, { albums, ...rowsByTable }) {
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    yield* forEachInBatches(rows, ({ id }) =>
      transaction.deleteRow(tableName, id),
    );
  }
  if (albums.length > 0) {
    yield* deleteAlbums(transaction, albums);
  }
}

export function* applyRemoval(transaction, trackIds) {
  const rowsByTable = yield* collectRemovedRows(
    transaction.baseTables,
    trackIds,
  );
  if (!rowsByTable.tracks.every(track => track.missing)) {
    throw new UserError(
      'This music is back on your device, so nothing was removed.',
    );
  }
  yield* removeRows(transaction, rowsByTable);
}
