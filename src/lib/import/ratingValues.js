import { memoizeByValue } from '../../utils/collections';
import { forEachInBatches } from '../../utils/tasks';
import {
  isValidOverride,
  isValidRating,
  MAX_RATING,
  OVERRIDE_STEP,
  RATING_STEP,
} from '../scoring';
import { foldText } from '../text';

// "7.5", "7,5", "4 stars", "8/10", "85%"
const NUMBER_PATTERN =
  /^['+]?(\d*[.,]?\d+(?:e[+-]\d+)?)\s*(?:(stars?)|(%)|(?:\/|out of)\s*(5|10|100))?$/i;
// Bounds the backtracking of NUMBER_PATTERN.
const MAX_NUMBER_LENGTH = 40;
const STARS_PATTERN = /^(★*)(½?)☆*$/;

const RULES = {
  track: { isValid: isValidRating, step: RATING_STEP, name: 'A track rating' },
  album: {
    isValid: isValidOverride,
    step: OVERRIDE_STEP,
    name: 'An album score',
  },
};

/** Returns `{ number, scale, isStars }`; `scale` is null unless `text` states it. */
function parseNumber(text) {
  if (text === '' || text.length > MAX_NUMBER_LENGTH) {
    return { number: NaN, scale: null, isStars: false };
  }
  const starsMatch = STARS_PATTERN.exec(text);
  if (starsMatch !== null) {
    return {
      number: starsMatch[1].length + starsMatch[2].length / 2,
      scale: text.length === 10 ? 10 : null,
      isStars: true,
    };
  }
  const [, digits, starsWord, percentSign, scaleText] =
    NUMBER_PATTERN.exec(foldText(text)) ?? [];
  return {
    number: Number(digits?.replace(',', '.')),
    scale: percentSign ? 100 : Number(scaleText) || null,
    isStars: starsWord !== undefined,
  };
}

const removeRoundingError = value => Math.round(value * 1e6) / 1e6;

/** Returns `{ value }` in [0, 10], or `{ error }` with a user-facing message. */
export function parseRating(text, entity, defaultScale, starScale) {
  const { isValid, step, name } = RULES[entity];
  const parsed = parseNumber(text);
  const scale =
    parsed.scale ?? (parsed.isStars ? starScale : null) ?? defaultScale;
  const value = removeRoundingError((parsed.number * MAX_RATING) / scale);
  return isValid(value)
    ? { value }
    : {
        error: `${name} goes from 0 to ${scale} in steps of ${removeRoundingError((step * scale) / MAX_RATING)}.`,
      };
}

// One mistyped value does not make the scale 100. It takes half of the values, or a
// fifth where the format has that scale.
function chooseScale(counts, expectedScale) {
  const weight = expectedScale === 100 ? 4 : 1;
  if (counts[100] * weight > counts[5] + counts[10]) {
    return 100;
  }
  return counts[5] > 0 && counts[10] === 0 ? 5 : 10;
}

/**
 * A task that returns `{ scale, starScale }`. `scale` is 5, 10 or 100. `starScale`
 * is 5 when ratings of at most 5 stars stand among numbers of a larger scale, or null.
 */
export function* inferScales(entries, expectedScale) {
  const counts = { 5: 0, 10: 0, 100: 0 };
  let largestStarScale = 0;
  const parseText = memoizeByValue(parseNumber);
  const countEntry = entry => {
    const { number, scale, isStars } = parseText(entry.ratingText);
    if (number > 0) {
      const entryScale =
        scale ?? [5, 10].find(maximum => number <= maximum) ?? 100;
      counts[entryScale] += 1;
      if (isStars) {
        largestStarScale = Math.max(largestStarScale, entryScale);
      }
    }
  };
  yield* forEachInBatches(entries, countEntry);
  const scale = chooseScale(counts, expectedScale);
  return { scale, starScale: largestStarScale === 5 && scale > 5 ? 5 : null };
}
