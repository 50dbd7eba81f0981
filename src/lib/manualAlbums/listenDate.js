import dayjs from 'dayjs';

const MIN_YEAR = 1971;

/** Takes the text of three fields. Returns `{ dayTime }`, the start of that local day, or `{ error }`. */
export function parseListenDate({ day, month, year }, currentTime) {
  const date = dayjs(new Date(Number(year), month - 1, Number(day)));
  if (
    !/^\d{4}$/.test(year) ||
    date.date() !== Number(day) ||
    date.month() !== month - 1
  ) {
    return { error: 'Enter a real date, with a four-digit year.' };
  }
  if (Number(year) < MIN_YEAR) {
    return { error: `Enter a date from ${MIN_YEAR} on.` };
  }
  return date.isAfter(currentTime, 'day')
    ? { error: 'This date is in the future.' }
    : { dayTime: date.valueOf() };
}
