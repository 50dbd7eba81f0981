import { mapValues } from '../../utils/collections';
import { forEachInBatches } from '../../utils/tasks';
import { deleteRankingLists } from '../albumLists/items';
import { isJoinedByUser } from '../library/albumJoins';
import { isManualAlbum } from '../library/albumStatus';
import { deriveFields } from '../library/deriveFields';
import {
  hasOverrides,
  NO_ALBUM_OVERRIDES,
  NO_TRACK_OVERRIDES,
} from '../library/overrides';
import { deleteAllManualRows } from '../manualAlbums/rows';
import { collectReferencedIds } from '../tables/references';
import { ROW_DEFAULTS, TABLE_DEFINITIONS } from '../tables/schema';
import { getRows } from '../tables/table';
import { createTransaction } from '../tables/transaction';

const UNEDITED_VALUES = {
  artists: { overrideName: null, joinedArtistId: null },
  albums: NO_ALBUM_OVERRIDES,
  tracks: NO_TRACK_OVERRIDES,
};

const isEdited = (tableName, row) =>
  hasOverrides(row, UNEDITED_VALUES[tableName]);

/** Counts what `eraseProtectedData` removes. An edited row counts once. */
export function countProtectedData(tables) {
  const countRows = (tableName, predicate) =>
    getRows(tables[tableName], predicate).length;
  return {
    noteCount: countRows('notes'),
    ratingCount: countRows('tracks', track => track.rating !== null),
    overrideCount: countRows('albums', album => album.manualScore !== null),
    manualAlbumCount: countRows('albums', isManualAlbum),
    timelineEventCount: countRows('timelineEvents') + countRows('loggedPlays'),
    metadataEditCount:
      countRows('artists', artist => isEdited('artists', artist)) +
      countRows(
        'albums',
        album => isEdited('albums', album) || isJoinedByUser(album),
      ) +
      countRows('tracks', track => isEdited('tracks', track)),
  };
}

function resetFields(transaction, tableName, fields) {
  const defaults = Object.fromEntries(
    fields.map(field => [field, ROW_DEFAULTS[tableName][field]]),
  );
  return forEachInBatches(getRows(transaction.tables[tableName]), row =>
    transaction.updateRow(tableName, row.id, defaults),
  );
}

function deleteUnreferencedRows({ tables, deleteRow }, tableName, isDeletable) {
  const referencedIds = collectReferencedIds(tables, tableName);
  getRows(tables[tableName], isDeletable)
    .filter(row => !referencedIds.has(row.id))
    .forEach(row => deleteRow(tableName, row.id));
}

/**
 * A task that returns `tables` after the `onWipe` of each definition. Tracks keep
 * their ids, so plays and playlists stay valid.
 */
export function* eraseProtectedData(tables) {
  const transaction = createTransaction(
    mapValues(TABLE_DEFINITIONS, ({ onWipe }, tableName) =>
      onWipe?.deleteRows ? [] : tables[tableName],
    ),
  );
  getRows(tables.albums, isJoinedByUser).forEach(album =>
    transaction.updateRow('albums', album.id, { joinedAlbumId: null }),
  );
  for (const [tableName, { onWipe }] of Object.entries(TABLE_DEFINITIONS)) {
    if (onWipe?.resetFields) {
      yield* resetFields(transaction, tableName, onWipe.resetFields);
    }
  }
  deleteAllManualRows(transaction);
  deleteRankingLists(transaction);
  // An album or artist that only an edit referred to still holds the typed name.
  deleteUnreferencedRows(
    transaction,
    'albums',
    album => album.joinedAlbumId === null,
  );
  deleteUnreferencedRows(transaction, 'artists');
  yield* deriveFields(transaction, null);
  return transaction.tables;
}
