export const MAX_RATING = 10;
export const RATING_STEP = 0.5;
export const OVERRIDE_STEP = 0.1;
export const WEIGHT_STEP = 0.1;
export const MAX_SHORT_THRESHOLD_SEC = 600;

const isMultipleInRange = (value, stepsPerUnit, maximum) =>
  typeof value === 'number' &&
  value >= 0 &&
  value <= maximum &&
  Math.round(value * stepsPerUnit) / stepsPerUnit === value;

export const isValidRating = value =>
  isMultipleInRange(value, 1 / RATING_STEP, MAX_RATING);

export const isValidOverride = value =>
  isMultipleInRange(value, 1 / OVERRIDE_STEP, MAX_RATING);

export const isValidWeight = value =>
  isMultipleInRange(value, 1 / WEIGHT_STEP, 1);

export const isValidShortThreshold = value =>
  isMultipleInRange(value, 1, MAX_SHORT_THRESHOLD_SEC);

/** A duration of 0 is unknown, not short. */
export const isShortTrack = (track, config) =>
  track.durationSec > 0 && track.durationSec < config.shortThresholdSec;

function getKindWeight(kind, config) {
  if (kind === 'normal') {
    return 1;
  }
  return kind === 'hidden' ? config.hiddenWeight : config.interludeWeight;
}

/** Returns the weight of `track` as an integer in [0, 100]. */
export function getTrackWeightPercent(track, config) {
  if (track.excluded) {
    return 0;
  }
  const durationWeight = isShortTrack(track, config) ? config.shortWeight : 1;
  return Math.round(getKindWeight(track.kind, config) * durationWeight * 100);
}

// Both operands are integers, so a half-way quotient is exact and rounds up.
const divideHundredths = (hundredthsSum, divisor) =>
  divisor === 0 ? null : Math.round(hundredthsSum / divisor) / 100;

export const getCurrentRating = track => track.rating;

/** Returns Σ(weight × rating) and Σ weight over rated tracks, both in hundredths. */
export function sumWeightedRatings(
  tracks,
  config,
  getRating = getCurrentRating,
) {
  let ratingSum = 0;
  let weightSum = 0;
  tracks.forEach(track => {
    const rating = getRating(track);
    if (rating !== null) {
      const weight = getTrackWeightPercent(track, config);
      ratingSum += weight * rating;
      weightSum += weight;
    }
  });
  return { ratingSum, weightSum };
}

/**
 * Returns the weighted mean rating, rounded half up to 0.01, or null when no
 * rated track has a weight. `getRating` substitutes past ratings.
 */
export function computeAlbumScore(tracks, config, getRating) {
  const { ratingSum, weightSum } = sumWeightedRatings(
    tracks,
    config,
    getRating,
  );
  return divideHundredths(ratingSum * 100, weightSum);
}

/** Returns the mean of `scores`, rounded half up to 0.01, or null for none. */
export function computeAverageScore(scores) {
  const hundredthsSum = scores.reduce(
    (sum, score) => sum + Math.round(score * 100),
    0,
  );
  return divideHundredths(hundredthsSum, scores.length);
}
