// Comparison of two tracks or files by `durationSec` and `durationMs`. 0 means unknown.

/** The tolerance for another encoder or drive. One in 60 unrelated songs is this close. */
const SAME_DURATION_SEC = 2;
/** The tolerance for another pressing or another gap between tracks. */
const NEAR_DURATION_SEC = 10;

const hasDurations = (left, right) =>
  left.durationSec > 0 && right.durationSec > 0;

const getDurationDifferenceSec = (left, right) =>
  left.durationMs > 0 && right.durationMs > 0
    ? Math.abs(left.durationMs - right.durationMs) / 1000
    : Math.abs(left.durationSec - right.durationSec);

/** Holds through any re-tagging, and for fewer than one in 10,000 unrelated songs. */
export const hasIdenticalDuration = (left, right) =>
  left.durationMs > 0 && left.durationMs === right.durationMs;

/** In milliseconds where both have them, or else in seconds. Two unknown durations are equal. */
export const hasEqualDuration = (left, right) =>
  getDurationDifferenceSec(left, right) === 0;

export const hasSameDuration = (left, right) =>
  hasDurations(left, right) &&
  getDurationDifferenceSec(left, right) <= SAME_DURATION_SEC;

export const hasNearDuration = (left, right) =>
  hasDurations(left, right) &&
  getDurationDifferenceSec(left, right) <= NEAR_DURATION_SEC;

export const hasDistantDuration = (left, right) =>
  hasDurations(left, right) && !hasNearDuration(left, right);

export const hasDurationConflict = (left, right) =>
  hasDurations(left, right) && !hasSameDuration(left, right);

/** Every `durationSec` for which `hasSameDuration` can hold, to look up in an index. */
export const listSameDurationsSec = ({ durationSec }) =>
  Array.from(
    { length: 2 * SAME_DURATION_SEC + 1 },
    (_value, index) => durationSec - SAME_DURATION_SEC + index,
  );
