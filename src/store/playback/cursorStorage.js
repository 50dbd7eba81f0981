// The cursor changes every second, so it has a small key of its own, outside the
// tables and the queue. It is valid only for the queue revision that it names.
const CURSOR_KEY = 'playbackCursor';

/** Returns the stored slice fields with `positionSec`, or null. */
export function readCursor(keyValueStorage, playback) {
  try {
    const { queueRevision, ...cursor } = JSON.parse(
      keyValueStorage.getString(CURSOR_KEY),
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

export function writeCursor(keyValueStorage, playback, positionSec) {
  const text =
    playback.trackId === null
      ? undefined
      : serializeCursor(playback, positionSec);
  try {
    if (text === keyValueStorage.getString(CURSOR_KEY)) {
      return;
    }
    if (text === undefined) {
      keyValueStorage.delete(CURSOR_KEY);
    } else {
      keyValueStorage.set(CURSOR_KEY, text);
    }
  } catch {
    // The next progress tick writes it again.
  }
}
