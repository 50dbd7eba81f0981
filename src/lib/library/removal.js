// Deletes missing music, with every row that refers to it.
import { UserError } from '../errors';
import { getReferencesFrom, getReferringRows } from '../tables/references';
import { TABLE_NAMES } from '../tables/schema';
import { getRow, getRows } from '../tables/table';
import { getTrackAlbum, resolveAlbum } from './overrides';

const MUSIC_TABLE_NAMES = ['albums', 'tracks'];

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
 * Returns, for each table name, the rows that are deleted with the tracks `trackIds`.
 * A manual album outlives its tracks, unless it is one of `albums`.
 */
export function planRemoval(tables, trackIds, albums = []) {
  const tracks = trackIds.map(id => getRow(tables.tracks, id)).filter(Boolean);
  const rowsByTable = {
    tracks,
    albums: findEmptiedAlbums(tables, tracks, albums),
  };
  const idsByTable = {
    tracks: getIds(tracks),
    albums: getIds(rowsByTable.albums),
  };
  TABLE_NAMES.filter(name => !MUSIC_TABLE_NAMES.includes(name)).forEach(
    tableName => {
      const references = getReferencesFrom(tableName).filter(
        ({ targetName }) => idsByTable[targetName]?.size > 0,
      );
      rowsByTable[tableName] = Array.from(
        new Set(
          references.flatMap(reference =>
            getReferringRows(
              tables,
              reference,
              idsByTable[reference.targetName],
            ),
          ),
        ),
      );
    },
  );
  return rowsByTable;
}

function deleteAlbums(transaction, albums) {
  const { tables } = transaction;
  const albumIds = getIds(albums);
  getRows(tables.tracks, track => albumIds.has(track.formerAlbumId)).forEach(
    ({ id }) => transaction.updateRow('tracks', id, { formerAlbumId: null }),
  );
  // A track that the user moved elsewhere still needs the album of its tags.
  const retainedIds = new Set(
    getRows(tables.tracks, track => albumIds.has(track.albumId)).map(
      track => track.albumId,
    ),
  );
  albums.forEach(({ id }) =>
    retainedIds.has(id)
      ? transaction.updateRow('albums', id, {
          manualAlbum: false,
          manualScore: null,
          manualScoreCopied: false,
          manualScoreImported: false,
        })
      : transaction.deleteRow('albums', id),
  );
}

/** Takes the result of `planRemoval`. */
export function removeRows(transaction, { albums, ...rowsByTable }) {
  Object.entries(rowsByTable).forEach(([tableName, rows]) =>
    rows.forEach(({ id }) => transaction.deleteRow(tableName, id)),
  );
  if (albums.length > 0) {
    deleteAlbums(transaction, albums);
  }
}

export function applyRemoval(transaction, trackIds) {
  const rowsByTable = planRemoval(transaction.baseTables, trackIds);
  if (!rowsByTable.tracks.every(track => track.missing)) {
    throw new UserError(
      'This music is back on your device, so nothing was removed.',
    );
  }
  removeRows(transaction, rowsByTable);
}
