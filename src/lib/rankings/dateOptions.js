import dayjs from 'dayjs';

export const TODAY = { label: 'Today', time: null };

/** The `{ label, time }` of each date that a ranking can be shown for. */
export function createDateOptions(time, earliestEventTime) {
  const today = dayjs(time);
  const yearCount = Math.max(
    1,
    today.year() - dayjs(Math.min(time, earliestEventTime)).year(),
  );
  const createOption = (label, date) => ({
    label,
    time: date.endOf('day').valueOf(),
  });
  return [
    TODAY,
    createOption('A month ago', today.subtract(1, 'month')),
    createOption('A year ago', today.subtract(1, 'year')),
    ...Array.from({ length: yearCount }, (_item, index) => {
      const yearEnd = today.subtract(index + 1, 'year').endOf('year');
      return createOption(`End of ${yearEnd.year()}`, yearEnd);
    }),
  ];
}
