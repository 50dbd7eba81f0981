// "Track 01" without an artist and album is identified only by its sibling files.
import { groupItems } from '../../../utils/collections';
import { forEachInBatches, groupInBatches } from '../../../utils/tasks';
import { hasDurationConflict, hasEqualDuration } from '../../tags/durations';
import { joinKeys } from '../../tags/names';
import { getBaseName, getDirectory, splitDiscDirectory } from '../paths';

// Tracks that went missing earlier did not move with the rest of their directory.
const getSiblingKey = song =>
  song.isGeneric
    ? joinKeys(getDirectory(song.path ?? ''), song.source.missing === true)
    : null;

function describeDirectory(songs) {
  const { albumDirectory, disc } = splitDiscDirectory(
    getDirectory(songs[0].path ?? ''),
  );
  const directory = {
    nameKey: joinKeys(getBaseName(albumDirectory), disc),
    songs,
    songsByTitle: groupItems(songs, song => song.titleKey),
    totalDurationSec: songs.reduce((sum, song) => sum + song.durationSec, 0),
    comparisons: new Map(),
  };
  songs.forEach(song => {
    song.directory = directory;
  });
}

/** A task that sets `directory` on each song with a generic title. */
export function* describeDirectories(songs) {
  const songsByDirectory = yield* groupInBatches(songs, getSiblingKey);
  yield* forEachInBatches(
    Array.from(songsByDirectory.values()),
    describeDirectory,
  );
}

const getNamesakes = (directory, song) =>
  directory.songsByTitle.get(song.titleKey) ?? [];

function compareDirectories(stored, scanned) {
  const hasSameName = stored.nameKey === scanned.nameKey;
  const hasMatchingFile = song =>
    getNamesakes(scanned, song).some(other =>
      hasSameName
        ? !hasDurationConflict(song, other)
        : hasEqualDuration(song, other),
    );
  return {
    isFullMatch:
      stored.songs.length === scanned.songs.length &&
      stored.songs.some(song => !hasEqualDuration(song, stored.songs[0])) &&
      stored.songs.every(hasMatchingFile),
    // Files were added or removed, and every remaining duration matches.
    isPartialMatch:
      hasSameName &&
      stored.songs.every(
        song =>
          hasMatchingFile(song) || getNamesakes(scanned, song).length === 0,
      ),
  };
}

const isUniqueInDirectory = song =>
  getNamesakes(song.directory, song).every(
    other => other === song || !hasEqualDuration(song, other),
  );

export function hasSameDirectory(stored, scanned) {
  // iOS gives no paths.
  if (stored.path === null || scanned.path === null) {
    return (
      stored.releaseKey === scanned.releaseKey &&
      hasEqualDuration(stored, scanned) &&
      (stored.sourceId === scanned.sourceId ||
        (stored.durationSec > 0 &&
          [stored, scanned].every(isUniqueInDirectory)))
    );
  }
  const { comparisons } = stored.directory;
  if (!comparisons.has(scanned.directory)) {
    comparisons.set(
      scanned.directory,
      compareDirectories(stored.directory, scanned.directory),
    );
  }
  const { isFullMatch, isPartialMatch } = comparisons.get(scanned.directory);
  return isFullMatch || (isPartialMatch && hasEqualDuration(stored, scanned));
}
