import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { formatDate } from '../../utils/format';
import { forEachInBatches } from '../../utils/tasks';

dayjs.extend(customParseFormat);

const MAX_DATE_LENGTH = 60;
const MONTH_COUNT = 12;
// A date without a time zone becomes local noon, which is stable across time zone changes.
const NOON_HOUR = 12;

const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-(\d\d))[T ](\d\d:\d\d[\d:.]*) ?(Z|[+-]\d\d:\d\d)$/;
const TIME_SUFFIX_PATTERN = /(?:T|,? +(?:at )?)\d\d?:\d\d.*$/;
const WEEKDAY_PREFIX_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const DAY_SERIAL_PATTERN = /^\d{5}(?:[.,]\d+)?$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+\d\d/;

const FORMATS_BY_ORDER = {
  dayFirst: ['D M YYYY', 'D M YY'],
  monthFirst: ['M D YYYY', 'M D YY'],
};
const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'D MMM YYYY',
  'MMM D YYYY',
  'D MMM YY',
  'MMM D YY',
  'YYYY MMM D',
  'YYYYMMDD',
  // A year or a month becomes its first day.
  'YYYY',
  'YYYY M',
  'M YYYY',
  'MMM YYYY',
];

// "7th" becomes "7", and "january" becomes "Jan".
const normalizeToken = token =>
  /^\d/.test(token)
    ? token.replace(/\D+$/, '')
    : token[0].toUpperCase() + token.slice(1, 3);

export const removeTimeOfDay = text => text.replace(TIME_SUFFIX_PATTERN, '');

/** Returns the time of `text` in the first of `formats` that fits, or NaN. */
function parseDay(text, formats) {
  const tokens = removeTimeOfDay(text)
    .toLowerCase()
    .replace(WEEKDAY_PREFIX_PATTERN, '')
    .match(/\d+(?:st|nd|rd|th)?|[a-z]+/g);
  const dayText = (tokens ?? []).map(normalizeToken).join(' ');
  // Strict parsing refuses a leading zero, except in a two-digit year.
  const zeroPattern = /^\d{4} /.test(dayText) ? /\b0/g : /\b0(?=\d )/g;
  return dayjs(dayText.replace(zeroPattern, ''), formats, true)
    .hour(NOON_HOUR)
    .valueOf();
}

function parseTimestamp([, date, day, time, zone]) {
  // Date.parse turns 30 February into March.
  return new Date(date).getUTCDate() === Number(day)
    ? Date.parse(`${date}T${time}${zone}`)
    : NaN;
}

/** The only order that fits `text`, 'ambiguous', or null when order is irrelevant. */
function getDateOrder(text) {
  const [, first, second] = YEAR_LAST_PATTERN.exec(text)?.map(Number) ?? [];
  if (first === second || Math.min(first, second) > MONTH_COUNT) {
    return null;
  }
  if (first > MONTH_COUNT) {
    return 'dayFirst';
  }
  return second > MONTH_COUNT ? 'monthFirst' : 'ambiguous';
}

/**
 * Returns `{ value }` in epoch milliseconds, or `{ error }` with a user-facing
 * message. `dateOrder` is 'dayFirst', 'monthFirst' or null, and applies only to a
 * date that is valid in both orders.
 */
export function parseDate(fullText, dateOrder) {
  const text = fullText.slice(0, MAX_DATE_LENGTH);
  const timestampMatch = TIMESTAMP_PATTERN.exec(text);
  const ownOrder = getDateOrder(text);
  const order = ownOrder === 'ambiguous' ? dateOrder : ownOrder;
  const formats = YEAR_LAST_PATTERN.test(text)
    ? FORMATS_BY_ORDER[order ?? 'dayFirst']
    : UNAMBIGUOUS_FORMATS;
  const value = timestampMatch
    ? parseTimestamp(timestampMatch)
    : parseDay(text, formats);

  // Day 0 is in 1900 or 1904, depending on the workbook.
  if (DAY_SERIAL_PATTERN.test(text)) {
    return {
      error: `“${text}” is a day number. Format its column as dates and save the file again.`,
    };
  }
  if (Number.isNaN(value)) {
    return { error: `“${text}” isn’t a date. Write it like 2024-03-21.` };
  }
  if (ownOrder === 'ambiguous' && dateOrder === null) {
    const otherValue = parseDay(text, FORMATS_BY_ORDER.monthFirst);
    return {
      error: `“${text}” can be ${formatDate(value)} or ${formatDate(otherValue)}. Choose the date order.`,
    };
  }
  return { value };
}

/**
 * A task that returns `{ hasAmbiguousDates, dateOrder }`. The order is the one that
 * the other dates imply, null when they conflict, or else `defaultOrder`.
 */
export function* inferDateOrder(entries, defaultOrder = null) {
  const orders = new Set();
  const addOrder = text => text !== '' && orders.add(getDateOrder(text));
  yield* forEachInBatches(entries, entry => {
    addOrder(entry.dateText);
    addOrder(entry.noteDateText);
    addOrder(entry.playDateText);
  });
  orders.delete(null);
  const hasAmbiguousDates = orders.delete('ambiguous');
  const [dateOrder = defaultOrder] = orders;
  return { hasAmbiguousDates, dateOrder: orders.size > 1 ? null : dateOrder };
}
