// Updates of the Immer draft `listensByAlbumId`, which has an entry for each
// unfinished album and for the one that ended last.
import { original } from '@reduxjs/toolkit';
import { resolveAlbum } from '../../lib/library/overrides';

const getEndedAlbumIds = listens =>
  Object.entries(original(listens))
    .filter(([, listen]) => listen.hasEnded)
    .map(([albumId]) => albumId);

/** Takes the payload of `queueStarted`. An unfinished listen continues, unless `isFresh`. */
export function startListen(listens, { albumId, isFresh, nextRowIds }) {
  getEndedAlbumIds(listens).forEach(endedId => delete listens[endedId]);
  if (albumId !== undefined && (isFresh || !listens[albumId])) {
    listens[albumId] = {
      // Unlike the entry's key, it does not follow joins.
      startAlbumId: albumId,
      // Rows with lower ids precede the listen.
      startEventId: nextRowIds.timelineEvents,
      startNoteId: nextRowIds.notes,
      // Whether the comparison at the end spans pauses of any length.
      isFresh,
      isHiding: isFresh,
      hasEnded: false,
      // The results of `rateTrack` while `isHiding`.
      changes: [],
    };
  }
}

export function revealListen(listens, albumId, fields) {
  if (listens[albumId] !== undefined) {
    Object.assign(listens[albumId], { isHiding: false, changes: [] }, fields);
  }
}

/** An ended queue that plays again is an ordinary listen. */
export function resetEndedListens(listens) {
  getEndedAlbumIds(listens).forEach(albumId => {
    listens[albumId].isFresh = false;
  });
}

function mergeListens(listen, otherListen) {
  if (!otherListen?.isHiding) {
    return listen;
  }
  return listen.isHiding
    ? {
        ...listen,
        startEventId: Math.min(listen.startEventId, otherListen.startEventId),
        startNoteId: Math.min(listen.startNoteId, otherListen.startNoteId),
        changes: [...listen.changes, ...otherListen.changes],
      }
    : otherListen;
}

/** Moves each listen to the album that has its tracks after a join or a separation. */
export function rekeyListens(listens, tables) {
  Object.entries(original(listens)).forEach(([key, { startAlbumId }]) => {
    const album = resolveAlbum(tables, startAlbumId);
    if (album?.id !== Number(key)) {
      const listen = listens[key];
      delete listens[key];
      if (album !== null) {
        listens[album.id] = mergeListens(listen, listens[album.id]);
      }
    }
  });
}
