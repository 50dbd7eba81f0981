import { mapValues, pickFields } from '../../utils/collections';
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
import { getRows, getRowsInBatches } from '../tables/table';
import { createTransaction } from '../tables/transaction';

const UNEDITED_VALUES = {
  artists: { overrideName: null, joinedArtistId: null },
  albums: NO_ALBUM_OVERRIDES,
  tracks: NO_TRACK_OVERRIDES,
};

const isEdited = (tableName, row) =>
  hasOverrides(row, UNEDITED_VALUES[tableName]);

// For each count, the tables that it covers and the rows of each.
const COUNTED_ROWS = {
  noteCount: { notes: () => true },
  ratingCount: { tracks: track => track.rating !== null },
  overrideCount: { albums: album => album.manualScore !== null },
  manualAlbumCount: { albums: isManualAlbum },
  timelineEventCount: { timelineEvents: () => true, loggedPlays: () => true },
  metadataEditCount: {
    artists: artist => isEdited('artists', artist),
    albums: album => isEdited('albums', album) || isJoinedByUser(album),
    tracks: track => isEdited('tracks', track),
  },
};

/** A task that counts what `eraseProtectedData` removes. An edited row counts once. */
export function* countProtectedData(tables) {
  const counts = {};
  for (const [countName, predicates] of Object.entries(COUNTED_ROWS)) {
    counts[countName] = 0;
    for (const [tableName, predicate] of Object.entries(predicates)) {
      const rows = yield* getRowsInBatches(tables[tableName], predicate);
      counts[countName] += rows.length;
    }
  }
  return counts;
}

function resetFields(transaction, tableName, fields) {
  const defaults = pickFields(ROW_DEFAULTS[tableName], fields);
  return forEachInBatches(getRows(transaction.tables[tableName]), row =>
    transaction.updateRow(tableName, row.id, defaults),
  );
}

function* deleteUnreferencedRows(
  { tables, deleteRow },
  tableName,
  isDeletable,
) {
  const referencedIds = yield* collectReferencedIds(tables, tableName);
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
  yield* deleteAllManualRows(transaction);
  deleteRankingLists(transaction);
  // An album or artist that only an edit referred to still holds the typed name.
  yield* deleteUnreferencedRows(
    transaction,
    'albums',
    album => album.joinedAlbumId === null,
  );
  yield* deleteUnreferencedRows(transaction, 'artists');
  yield* deriveFields(transaction, null);
  return transaction.tables;
}
