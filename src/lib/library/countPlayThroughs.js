import { MIN_COMPLETE_PERCENT } from '../history/albumPlays';

const isCounted = track => !track.missing && !track.excluded;

/**
 * The highest play count reached by enough of an album's `tracks` for a complete
 * listen. Unlike a count of `albumPlays`, it includes imported plays, which have no events.
 */
export function countPlayThroughs(tracks) {
  const countedTracks = tracks.some(isCounted)
    ? tracks.filter(isCounted)
    : tracks;
  let count = 0;
  // Calls are slow on Hermes, so this makes a few passes instead of sorting.
  for (;;) {
    let totalSec = 0;
    let higherSec = 0;
    let nextCount = Infinity;
    for (let index = 0; index < countedTracks.length; index++) {
      const { durationSec, playCount } = countedTracks[index];
      // A duration of 0 is unknown.
      const lengthSec = durationSec || 1;
      totalSec += lengthSec;
      if (playCount > count) {
        higherSec += lengthSec;
        nextCount = playCount < nextCount ? playCount : nextCount;
      }
    }
    if (higherSec === 0 || higherSec * 100 < totalSec * MIN_COMPLETE_PERCENT) {
      return count;
    }
    count = nextCount;
  }
}
