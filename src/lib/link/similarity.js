// Evidence that a file is another rip of a missing track. It only orders and
// proposes: the user confirms every link.
import { isGenericTitleKey } from '../tags/names';

const SAME_DURATION_SEC = 2;
export const SIMILAR_DURATION_SEC = 8;

const WORD_SEPARATOR_PATTERN = /[ -/:-@[-`{-~]+/;

/** 1 for the same duration, 0.5 for a similar one and otherwise 0. */
export function scoreDurations(left, right) {
  const differenceSec = Math.abs(left.durationSec - right.durationSec);
  if (left.durationSec === 0 || differenceSec > SIMILAR_DURATION_SEC) {
    return 0;
  }
  return differenceSec > SAME_DURATION_SEC ? 0.5 : 1;
}

/**
 * Returns `otherRow => score` in [0, 1]: the share of `row`'s title that the other
 * title contains, reduced when that is longer. A generic title scores 0.
 */
export function createTitleScorer({ sortKey }) {
  const words = sortKey.split(WORD_SEPARATOR_PATTERN).filter(Boolean);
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
