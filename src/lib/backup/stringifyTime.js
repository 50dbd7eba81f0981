// `toISOString` for each time would be a third of a backup's work on Hermes. Times
// mostly ascend, so the day is formatted once and the rest is looked up.
import { DAY_MS, MINUTE_MS } from '../../utils/times';

const formatTime = time => JSON.stringify(new Date(time).toISOString());

const createParts = (length, stepMs, startIndex, endIndex) =>
  Array.from({ length }, (_item, index) =>
    formatTime(index * stepMs).slice(startIndex, endIndex),
  );

// The JSON ends with `HH:mm:ss.SSSZ"`.
const MINUTE_PARTS = createParts(24 * 60, MINUTE_MS, -14, -8);
const SECOND_PARTS = createParts(60, 1000, -8, -5);
const MILLISECOND_PARTS = createParts(1000, 1, -5);

let dayStart = NaN;
let dayPart = '';

/** Equals `JSON.stringify(new Date(time))` for a valid `time`. */
export function stringifyTime(time) {
  const wholeTime = Math.trunc(time);
  if (!(wholeTime >= dayStart && wholeTime < dayStart + DAY_MS)) {
    dayPart = formatTime(time).slice(0, -14);
    dayStart = Math.floor(wholeTime / DAY_MS) * DAY_MS;
  }
  const dayOffset = wholeTime - dayStart;
  const minuteOffset = dayOffset % MINUTE_MS;
  const secondOffset = minuteOffset % 1000;
  return (
    dayPart +
    MINUTE_PARTS[(dayOffset - minuteOffset) / MINUTE_MS] +
    SECOND_PARTS[(minuteOffset - secondOffset) / 1000] +
    MILLISECOND_PARTS[secondOffset]
  );
}
