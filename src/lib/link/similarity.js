// Similarity measures between a file and a missing track. They only rank
// candidates: the user confirms every link.
import { hasNearDuration, hasSameDuration } from '../tags/durations';
import { isGenericTitleKey } from '../tags/names';
import { getPosition } from '../tags/numbers';
import { areSimilarTitles, splitWords } from '../tags/titles';
import { createSortKey } from '../text';

/** 1 for the same duration, 0.5 for a near one and otherwise 0. */
export const scoreDurations = (left, right) =>
  hasNearDuration(left, right) ? 0.5 + 0.5 * hasSameDuration(left, right) : 0;

/** The sort keys of the title that the user sees and of the file's own. */
export const getTitleKeys = track =>
  track.overrideTitle
    ? [track.sortKey, createSortKey(track.title)]
    : [track.sortKey];

export const hasSimilarTitle = (track, newTrack) =>
  getTitleKeys(track).some(key => areSimilarTitles(key, newTrack.sortKey));

export const hasSamePosition = (track, newTrack) =>
  track.number > 0 && getPosition(track) === getPosition(newTrack);

export const hasSamePath = (track, newTrack) =>
  Boolean(track.path) && track.path === newTrack.path;

/**
 * Returns `otherRow => score` in [0, 1]: the share of `row`'s title that the other
 * title contains, reduced when that is longer. A generic title scores 0.
 */
export function createTitleScorer({ sortKey }) {
  const words = splitWords(sortKey);
  const totalLength = words.join('').length;
  if (totalLength === 0 || isGenericTitleKey(sortKey)) {
    return () => 0;
  }
  return ({ sortKey: otherKey }) => {
    const sharedLength = words.reduce(
      (length, word) =>
        otherKey.includes(word) ? length + word.length : length,
      0,
    );
    const lengthRatio = Math.min(1, sortKey.length / otherKey.length);
    return (sharedLength / totalLength) * (0.75 + 0.25 * lengthRatio);
  };
}
