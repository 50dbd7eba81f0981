import { forEachInBatches, scaleProgress } from '../../utils/tasks';
import { isJoinedByUser } from '../library/albumJoins';
import { deriveFields } from '../library/deriveFields';
import {
  hasOverrides,
  NO_ALBUM_OVERRIDES,
  NO_TRACK_OVERRIDES,
} from '../library/overrides';
import { forEachRow, getRows } from '../tables/table';
import { createTransaction } from '../tables/transaction';

const UNEDITED_VALUES = {
  artists: { overrideName: null, joinedArtistId: null },
  albums: NO_ALBUM_OVERRIDES,
  tracks: NO_TRACK_OVERRIDES,
};

const UNRATED_VALUES = {
  albums: {
    manualScore: null,
    manualScoreCopied: false,
    manualScoreImported: false,
  },
  tracks: { rating: null, ratedAt: null },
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
  const defaults = {
    ...UNEDITED_VALUES[tableName],
    ...UNRATED_VALUES[tableName],
  };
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
