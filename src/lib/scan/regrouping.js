// Preserves the user's album edits and overrides when newer grouping
// rules split or merge albums whose files did not change.
import { findHighestCount } from '../../utils/collections';
import { forEachInBatches } from '../../utils/tasks';
import {
  isJoinedByUser,
  joinAlbum,
  joinRetaggedAlbum,
} from '../library/albumJoins';
import {
  getAlbumTitle,
  getArtistName,
  getTrackTitle,
  NO_ALBUM_OVERRIDES,
  resolveAlbum,
} from '../library/overrides';
import { getRow, getRows } from '../tables/table';
import { createSortKey } from '../text';

// Increment when the same files give other albums, or the same text another sort key.
export const SCAN_VERSION = 2;

const SORT_TEXT_GETTERS = {
  artists: getArtistName,
  albums: getAlbumTitle,
  tracks: getTrackTitle,
};

const pickEdits = album =>
  Object.fromEntries(
    Object.keys(NO_ALBUM_OVERRIDES)
      .filter(field => album[field] !== null)
      .map(field => [field, album[field]]),
  );

/** Copies the edits and join of `album` to `partId`. Notes and the override stay on `album`. */
function copyEditsToPart(transaction, album, partId) {
  transaction.updateRow('albums', partId, pickEdits(album));
  if (isJoinedByUser(album)) {
    joinAlbum(transaction, partId, album.joinedAlbumId);
  }
}

/** Returns false, and writes nothing, if `target` could not show the values of `album`. */
function mergeEdits(transaction, album, target, hasSameTitle) {
  const canMerge = [...Object.keys(NO_ALBUM_OVERRIDES), 'manualScore'].every(
    field =>
      album[field] === null ||
      album[field] === target[field] ||
      (hasSameTitle && target[field] === null),
  );
  if (canMerge) {
    transaction.updateRow('albums', target.id, pickEdits(album));
    joinRetaggedAlbum(transaction, album.id, target.id);
  }
  return canMerge;
}

/** Keeps the tracks on `album` as if the user had moved them, until they join or revert it. */
function keepSeparate(transaction, album) {
  album.trackIds
    .map(trackId => transaction.requireRow('tracks', trackId))
    .filter(track => track.overrideAlbumId === null)
    .forEach(({ id, albumId }) =>
      transaction.updateRow('tracks', id, { overrideAlbumId: albumId }),
    );
}

function* refreshSortKeys(transaction) {
  for (const [tableName, getText] of Object.entries(SORT_TEXT_GETTERS)) {
    yield* forEachInBatches(
      getRows(transaction.baseTables[tableName]),
      row =>
        getRow(transaction.tables[tableName], row.id) &&
        transaction.updateRow(tableName, row.id, {
          sortKey: createSortKey(getText(row)),
        }),
    );
  }
}

/**
 * A task for after the scanned albums are written. It returns the Set of the ids of
 * the albums that must not be joined to another, although their files now are.
 */
export function* keepRegroupedEdits(
  transaction,
  { storedLibrary },
  getVotes,
  rowIdsByAlbum,
) {
  const { baseTables, tables } = transaction;
  const separateAlbumIds = new Set();
  const outdatedAlbums = getRows(
    baseTables.albums,
    ({ id, scanVersion }) =>
      scanVersion < SCAN_VERSION &&
      Array.from(getVotes(id).keys()).some(Boolean),
  );
  if (outdatedAlbums.length === 0) {
    return separateAlbumIds;
  }
  const scannedAlbumIds = new Set(rowIdsByAlbum.values());

  yield* forEachInBatches(outdatedAlbums, album => {
    const votes = getVotes(album.id);
    const { titleKey } = storedLibrary.getAlbumTags(album.id);
    const groups = Array.from(votes.keys()).filter(Boolean);
    const namesakeIds = groups
      .filter(group => group.titleKey === titleKey)
      .map(group => rowIdsByAlbum.get(group));
    if (scannedAlbumIds.has(album.id) || votes.has(null)) {
      namesakeIds
        .filter(id => getRow(baseTables.albums, id) === null)
        .forEach(id => copyEditsToPart(transaction, album, id));
      return;
    }
    const targetId = findHighestCount(
      new Map(
        groups.map(group => [rowIdsByAlbum.get(group), votes.get(group)]),
      ),
    );
    const target = resolveAlbum(tables, targetId);
    if (
      album.joinedAlbumId === null &&
      target.id !== album.id &&
      !mergeEdits(transaction, album, target, namesakeIds.includes(targetId))
    ) {
      keepSeparate(transaction, album);
      separateAlbumIds.add(album.id);
    }
  });
  yield* refreshSortKeys(transaction);
  return separateAlbumIds;
}
