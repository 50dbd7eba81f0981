// A joined album keeps its row, and shows its tracks, notes and history under the
// album that it is joined to. Every join goes through `joinAlbum`, which refuses cycles.
import { isOverrideEvent } from '../history/replay';
import { getRow, getRows } from '../tables/table';
import { getAlbumTracks, getTrackAlbum, resolveAlbum } from './overrides';
import { applyOverride } from './ratings';

export const isJoinedByUser = album =>
  album.joinedAlbumId !== null && !album.joinedByScan;

/** The album `albumId`, followed by each album that its joins lead through. */
export function getJoinChain(tables, albumId) {
  const album = getRow(tables.albums, albumId);
  return album === null
    ? []
    : [album, ...getJoinChain(tables, album.joinedAlbumId)];
}

/** Returns false, and writes nothing, if the album is joined already or a cycle would form. */
export function joinAlbum(
  transaction,
  albumId,
  targetAlbumId,
  joinedByScan = false,
) {
  const album = transaction.requireRow('albums', albumId);
  const target = resolveAlbum(transaction.tables, targetAlbumId);
  const canJoin = album.joinedAlbumId === null && target.id !== albumId;
  if (canJoin) {
    transaction.updateRow('albums', albumId, {
      joinedAlbumId: targetAlbumId,
      joinedByScan,
    });
    transaction.updateRow('albums', target.id, {
      tie: target.tie ?? album.tie,
    });
  }
  return canJoin;
}

/** Joins an album whose tracks were all re-tagged into another. */
export function joinRetaggedAlbum(transaction, albumId, targetAlbumId) {
  const album = transaction.requireRow('albums', albumId);
  const target = resolveAlbum(transaction.tables, targetAlbumId);
  if (
    joinAlbum(transaction, albumId, targetAlbumId, true) &&
    album.manualScore !== null &&
    target.manualScore === null
  ) {
    transaction.updateRow('albums', albumId, { manualScoreCopied: true });
    transaction.updateRow('albums', target.id, {
      manualScore: album.manualScore,
      manualScoreImported: album.manualScoreImported,
    });
  }
}

/**
 * An album without tracks is not listed, so this joins it to keep its notes
 * reachable. Returns whether it did.
 */
export function joinAlbumIfEmptied(transaction, albumId, targetAlbumId) {
  const { tables } = transaction;
  const album = transaction.requireRow('albums', albumId);
  const isMember = track =>
    track !== null && getTrackAlbum(tables, track).id === albumId;
  if (
    album.joinedAlbumId !== null ||
    getAlbumTracks(tables, album).some(isMember) ||
    // `trackIds` omits the tracks that arrived in this transaction.
    getRows(tables.tracks, isMember).length > 0
  ) {
    return false;
  }
  // A scan may reuse a row that has no files, and must then undo its join.
  const hasFiles =
    getRows(tables.tracks, track => track.albumId === albumId).length > 0;
  return joinAlbum(transaction, albumId, targetAlbumId, !hasFiles);
}

const findLastOverrideEvent = (tables, albumId) =>
  getRows(
    tables.timelineEvents,
    event => isOverrideEvent(event) && event.entityId === albumId,
  ).at(-1);

/** Undoes each copy of the album's override that the user has not changed since. */
function undoScoreCopy(transaction, album, timestamp) {
  if (!album.manualScoreCopied) {
    return;
  }
  const { tables } = transaction;
  transaction.updateRow('albums', album.id, { manualScoreCopied: false });
  const target = getJoinChain(tables, album.joinedAlbumId).find(
    ({ manualScore }) => !album.joinedByScan || manualScore !== null,
  );
  if (target?.manualScore !== album.manualScore) {
    return;
  }
  undoScoreCopy(transaction, target, timestamp);
  // `copyJoinedScore` records the replaced override in an event. A scan replaces none.
  const event = findLastOverrideEvent(tables, target.id);
  if (event?.newValue === album.manualScore) {
    applyOverride(transaction, {
      albumId: target.id,
      manualScore: event.oldValue,
      timestamp,
    });
  } else {
    transaction.updateRow('albums', target.id, {
      manualScore: null,
      manualScoreImported: false,
    });
  }
}

/** Applies a joined album's override to its target, until the two are separated. */
export function copyJoinedScore(transaction, albumId, timestamp) {
  const { joinedAlbumId, manualScore, manualScoreImported } =
    transaction.requireRow('albums', albumId);
  if (manualScore === null) {
    return;
  }
  getRows(
    transaction.tables.albums,
    album => album.joinedAlbumId === joinedAlbumId,
  ).forEach(album => undoScoreCopy(transaction, album, timestamp));
  const target = transaction.requireRow('albums', joinedAlbumId);
  transaction.updateRow('albums', albumId, {
    manualScoreCopied: manualScore !== target.manualScore,
  });
  applyOverride(transaction, {
    albumId: joinedAlbumId,
    manualScore,
    imported: manualScoreImported,
    timestamp,
  });
}

/** Undoes an album's join. The override of each album is restored. */
export function clearAlbumJoin(transaction, albumId, timestamp) {
  undoScoreCopy(
    transaction,
    transaction.requireRow('albums', albumId),
    timestamp,
  );
  transaction.updateRow('albums', albumId, {
    joinedAlbumId: null,
    joinedByScan: false,
  });
}
