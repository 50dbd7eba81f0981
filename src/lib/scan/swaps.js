import { groupInBatches } from '../../utils/tasks';
import { hasEqualDuration } from '../tags/durations';

/**
 * A task that returns `song => boolean`: whether one of `songs` has its sourceId or
 * path, and its artist, album and duration.
 */
function* createFileDetector(songs) {
  const songsBySourceId = yield* groupInBatches(songs, song => song.sourceId);
  const songsByPath = yield* groupInBatches(songs, song => song.path);
  return song =>
    song.durationSec > 0 &&
    [songsBySourceId.get(song.sourceId), songsByPath.get(song.path)].some(
      others =>
        others?.some(
          other =>
            other.releaseKey === song.releaseKey &&
            hasEqualDuration(song, other),
        ),
    );
}

/**
 * A task that returns `(stored, scanned) => boolean`: whether either song is the same
 * file as a third one, because songs of similar length have swapped titles. No rule
 * pairs such songs.
 */
export function* createSwapDetector({ storedSongs, scannedSongs }) {
  const hasStoredFile = yield* createFileDetector(storedSongs);
  const hasScannedFile = yield* createFileDetector(scannedSongs);
  return (stored, scanned) =>
    !hasEqualDuration(stored, scanned) &&
    (hasScannedFile(stored) || hasStoredFile(scanned));
}
