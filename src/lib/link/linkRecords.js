// The rows of the `links` table.
import { mapValues, pickFields } from '../../utils/collections';
import { ROW_DEFAULTS, TABLE_NAMES } from '../tables/schema';
import { diffTables, getNextId, getRow, getRows } from '../tables/table';

const pickDifferences = (row, otherRow) =>
  pickFields(
    row,
    Object.keys(otherRow).filter(field => row[field] !== otherRow[field]),
  );

/** A recorded row omits its default and derived values. */
const compactRow = (tableName, row) => ({
  id: row.id,
  ...pickDifferences(row, ROW_DEFAULTS[tableName]),
});

export const expandRow = (tableName, recordedRow) => ({
  ...ROW_DEFAULTS[tableName],
  ...recordedRow,
});

function describeChanges({ baseTables, tables }, album, newAlbum) {
  const getIds = (tableName, predicate) =>
    getRows(baseTables[tableName], predicate).map(row => row.id);
  const changes = {
    // A row with at least this id was added after the link.
    nextIds: mapValues(tables, getNextId),
    firstEventId: getNextId(baseTables.timelineEvents),
    // The album that the link merged into the other, or null.
    joinedAlbumId:
      [album, newAlbum].find(
        ({ id }) => getRow(tables.albums, id).joinedAlbumId !== null,
      )?.id ?? null,
    // The rows that belonged to the missing album.
    memberIds: {
      albums: getIds('albums', row => row.joinedAlbumId === album.id),
      tracks: getIds(
        'tracks',
        row => row.albumId === album.id || row.overrideAlbumId === album.id,
      ),
    },
    movedRows: [],
    deletedRows: [],
  };
  TABLE_NAMES.filter(name => name !== 'albums' && name !== 'tracks').forEach(
    tableName =>
      diffTables(baseTables[tableName], tables[tableName]).forEach(
        ({ oldRow, newRow }) => {
          if (newRow === null) {
            changes.deletedRows.push([tableName, oldRow]);
          } else if (oldRow !== null) {
            const fields = pickDifferences(oldRow, newRow);
            changes.movedRows.push([tableName, oldRow.id, fields]);
          }
        },
      ),
  );
  return changes;
}

/** Stores the albums and tracks as they were before the link in `transaction`. Returns its id. */
export const recordLink = (transaction, { album, newAlbum, pairs, linkedAt }) =>
  transaction.insertRow('links', {
    linkedAt,
    album: compactRow('albums', album),
    newAlbum: compactRow('albums', newAlbum),
    pairs: pairs.map(({ track, newTrack }) => ({
      track: compactRow('tracks', track),
      newTrack: compactRow('tracks', newTrack),
    })),
    changes: describeChanges(transaction, album, newAlbum),
  }).id;

export const hasMergedAlbums = link => link.changes.joinedAlbumId !== null;

/**
 * Newest first. A link that a later one builds on is left out until that is undone,
 * and so is one whose music was removed.
 */
export function listUndoableLinks(tables) {
  const laterTrackIds = new Set();
  const laterAlbumIds = new Set();
  const laterMergedAlbumIds = new Set();
  const isAvailable = (table, laterIds) => id =>
    getRow(table, id) !== null && !laterIds.has(id);

  return getRows(tables.links)
    .reverse()
    .filter(link => {
      const trackIds = link.pairs.map(({ track }) => track.id);
      const albumIds = [link.album.id, link.newAlbum.id];
      const isUndoable =
        trackIds.every(isAvailable(tables.tracks, laterTrackIds)) &&
        albumIds.every(
          isAvailable(
            tables.albums,
            hasMergedAlbums(link) ? laterAlbumIds : laterMergedAlbumIds,
          ),
        );
      trackIds.forEach(id => laterTrackIds.add(id));
      albumIds.forEach(id => laterAlbumIds.add(id));
      if (hasMergedAlbums(link)) {
        albumIds.forEach(id => laterMergedAlbumIds.add(id));
      }
      return isUndoable;
    });
}
