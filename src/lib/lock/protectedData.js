import { forEachInBatches, scaleProgress } from '../../utils/tasks';
import { deriveFields } from '../library/deriveFields';
import { ROW_DEFAULTS } from '../tables/schema';
import { forEachRow, getRows } from '../tables/table';
import { createTransaction } from '../tables/transaction';

const METADATA_FIELDS = {
  artists: ['overrideName', 'joinedArtistId'],
  albums: ['overrideArtistId', 'overrideTitle', 'overrideYear'],
  tracks: [
    'overrideAlbumId',
    'overrideArtistId',
    'overrideNumber',
    'overrideTitle',
  ],
};

const RATING_FIELDS = {
  artists: [],
  albums: ['manualScore', 'manualScoreCopied', 'manualScoreImported'],
  tracks: ['rating', 'ratedAt'],
};

const isJoinedByUser = album =>
  album.joinedAlbumId !== null && !album.joinedByScan;

const isEdited = (tableName, row) =>
  METADATA_FIELDS[tableName].some(field => row[field] !== null);

/** Counts what `eraseProtectedData` removes. An edited row counts once. */
export function countProtectedData(tables) {
  const countRows = (tableName, predicate) =>
    getRows(tables[tableName], predicate).length;
  return {
    noteCount: countRows('notes'),
    ratingCount: countRows('tracks', track => track.rating !== null),
    overrideCount: countRows('albums', album => album.manualScore !== null),
    timelineEventCount: countRows('timelineEvents'),
    metadataEditCount:
      countRows('artists', artist => isEdited('artists', artist)) +
      countRows(
        'albums',
        album => isEdited('albums', album) || isJoinedByUser(album),
      ) +
      countRows('tracks', track => isEdited('tracks', track)),
  };
}

function resetProtectedFields(transaction, tableName) {
  const defaults = Object.fromEntries(
    [...METADATA_FIELDS[tableName], ...RATING_FIELDS[tableName]].map(field => [
      field,
      ROW_DEFAULTS[tableName][field],
    ]),
  );
  return forEachInBatches(getRows(transaction.tables[tableName]), row =>
    transaction.updateRow(tableName, row.id, defaults),
  );
}

// An album or artist that only an edit referred to still holds the typed name.
function deleteUnreferencedRows({ tables, deleteRow }) {
  const albumIds = new Set();
  const artistIds = new Set();
  const deleteOtherRows = (tableName, ids) =>
    getRows(tables[tableName], row => !ids.has(row.id)).forEach(row =>
      deleteRow(tableName, row.id),
    );

  forEachRow(tables.tracks, track => {
    albumIds.add(track.albumId);
    artistIds.add(track.artistId);
  });
  getRows(tables.albums, album => album.joinedAlbumId !== null).forEach(album =>
    albumIds.add(album.id).add(album.joinedAlbumId),
  );
  deleteOtherRows('albums', albumIds);
  forEachRow(tables.albums, album => artistIds.add(album.artistId));
  deleteOtherRows('artists', artistIds);
}

/**
 * A task that returns `tables` without notes, ratings, overrides, timelines and
 * metadata edits. Tracks keep their ids, so plays and playlists stay valid.
 */
export function* eraseProtectedData(tables) {
  const transaction = createTransaction({
    ...tables,
    notes: [],
    timelineEvents: [],
  });
  getRows(tables.albums, isJoinedByUser).forEach(album =>
    transaction.updateRow('albums', album.id, { joinedAlbumId: null }),
  );
  yield* scaleProgress(resetProtectedFields(transaction, 'artists'), 0, 0.05);
  yield* scaleProgress(resetProtectedFields(transaction, 'albums'), 0.05, 0.1);
  yield* scaleProgress(resetProtectedFields(transaction, 'tracks'), 0.1, 0.5);
  deleteUnreferencedRows(transaction);
  yield* scaleProgress(deriveFields(transaction, null), 0.5, 1);
  return transaction.tables;
}
