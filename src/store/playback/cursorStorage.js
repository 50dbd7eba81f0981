// The cursor changes every second, so it has a small file of its own, outside the
// tables and the queue. It is valid only for the queue revision that it names.
import { CURSOR_KEY } from '../../storage/keys';

/** Returns the stored slice fields with `positionSec`, or null. */
export function readCursor(cursorStorage, playback) {
  try {
    const { queueRevision, ...cursor } = JSON.parse(
      cursorStorage.getString(CURSOR_KEY),
    );
    return queueRevision === playback.persisted.queueRevision ? cursor : null;
  } catch {
    return null;
  }
}

function serializeCursor(playback, positionSec) {
  return JSON.stringify({
    queueRevision: playback.persisted.queueRevision,
    trackId: playback.trackId,
    playlistIndex: playback.playlistIndex,
    status: playback.status === 'ended' ? 'ended' : 'paused',
    playEventId: playback.playEventId,
    isAlbumEndPending: playback.isAlbumEndPending,
    positionSec: Math.floor(positionSec),
  });
}

export function writeCursor(cursorStorage, playback, positionSec) {
  const text =
    playback.trackId === null
      ? undefined
      : serializeCursor(playback, positionSec);
  try {
    if (text === cursorStorage.getString(CURSOR_KEY)) {
      return;
    }
    if (text === undefined) {
      cursorStorage.delete(CURSOR_KEY);
    } else {
      cursorStorage.set(CURSOR_KEY, text);
    }
  } catch {
    // The next progress tick writes it again.
  }
}
