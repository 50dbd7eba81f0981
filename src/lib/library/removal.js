// Deletes missing music, with every row that refers to it.
import { runToCompletion } from '../../utils/tasks';
import { UserError } from '../errors';
import { getReferencesFrom, getTargetId } from '../tables/references';
import { TABLE_NAMES } from '../tables/schema';
import { getRow, getRows, getRowsInBatches } from '../tables/table';
import { getTrackAlbum, resolveAlbum } from './overrides';

const DEPENDENT_TABLE_NAMES = TABLE_NAMES.filter(
  name => name !== 'albums' && name !== 'tracks',
);

const getIds = rows => new Set(rows.map(row => row.id));

/** The albums that lose every track, and those that are joined to them. */
function findEmptiedAlbums(tables, tracks, otherAlbums) {
  const trackIds = getIds(tracks);
  const albums = Array.from(
    new Set(
      tracks
        .map(track => getTrackAlbum(tables, track))
        .filter(album => !album.manualAlbum)
        .concat(otherAlbums),
    ),
  ).filter(album => album.trackIds.every(id => trackIds.has(id)));
  return albums.concat(
    getRows(
      tables.albums,
      ({ id, joinedAlbumId }) =>
        joinedAlbumId !== null && albums.includes(resolveAlbum(tables, id)),
    ),
  );
}

/**
 * A task that returns, for each table name, the rows that are deleted with `trackIds`.
 * A manual album outlives its tracks, unless it is one of `albums`.
 */
export function* collectRemovedRows(tables, trackIds, albums = []) {
  const tracks = trackIds.map(id => getRow(tables.tracks, id)).filter(Boolean);
  const rowsByTable = {
    tracks,
    albums: findEmptiedAlbums(tables, tracks, albums),
  };
  const idsByTable = {
    tracks: getIds(tracks),
    albums: getIds(rowsByTable.albums),
  };
  for (const tableName of DEPENDENT_TABLE_NAMES) {
    const references = getReferencesFrom(tableName).filter(
      ({ targetName }) => idsByTable[targetName]?.size > 0,
    );
    rowsByTable[tableName] = yield* getRowsInBatches(tables[tableName], row =>
      references.some(reference =>
        idsByTable[reference.targetName].has(getTargetId(reference, row)),
      ),
    );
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
function* deleteRows(transaction, { albums, ...rowsByTable }) {
  Object.entries(rowsByTable).forEach(([tableName, rows]) =>
    rows.forEach(({ id }) => transaction.deleteRow(tableName, id)),
  );
  if (albums.length > 0) {
    yield* deleteAlbums(transaction, albums);
  }
}

// The two tasks, for a write that does not run in time slices.
export const planRemoval = (tables, trackIds, albums) =>
  runToCompletion(collectRemovedRows(tables, trackIds, albums));

export const removeRows = (transaction, rowsByTable) =>
  runToCompletion(deleteRows(transaction, rowsByTable));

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
  yield* deleteRows(transaction, rowsByTable);
}
