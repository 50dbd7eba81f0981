// An album whose tracks were all re-tagged into another is joined to it, which
// keeps its notes, history and score override reachable.
import { resolveAlbum } from '../library/overrides';

export function joinEmptiedAlbum(transaction, albumId, targetAlbumId) {
  const album = transaction.requireRow('albums', albumId);
  const target = resolveAlbum(transaction.tables, targetAlbumId);
  // A join made by the user stays, and one in the other direction would form a cycle.
  if (album.joinedAlbumId !== null || target.id === albumId) {
    return;
  }
  const manualScoreCopied =
    album.manualScore !== null && target.manualScore === null;
  transaction.updateRow('albums', albumId, {
    joinedAlbumId: targetAlbumId,
    joinedByScan: true,
    manualScoreCopied,
  });
  if (manualScoreCopied) {
    transaction.updateRow('albums', target.id, {
      manualScore: album.manualScore,
      manualScoreImported: album.manualScoreImported,
    });
  }
}

/** Clears each copy of the album's override that the user has not changed since. */
function clearCopiedScore(transaction, album) {
  if (!album.manualScoreCopied || album.joinedAlbumId === null) {
    return;
  }
  let target = album;
  do {
    target = transaction.requireRow('albums', target.joinedAlbumId);
  } while (target.manualScore === null && target.joinedAlbumId !== null);
  if (target.manualScore === album.manualScore) {
    clearCopiedScore(transaction, target);
    transaction.updateRow('albums', target.id, {
      manualScore: null,
      manualScoreImported: false,
      manualScoreCopied: false,
    });
  }
}

export function undoScanJoin(transaction, album) {
  if (album.joinedByScan) {
    clearCopiedScore(transaction, album);
    transaction.updateRow('albums', album.id, {
      joinedAlbumId: null,
      joinedByScan: false,
      manualScoreCopied: false,
    });
  }
}
