// A date option is `{ label, getTime(currentTime) }`; today's time is null.
import dayjs from 'dayjs';

export const TODAY = { label: 'Today', getTime: () => null };

const createRelativeOption = unit => ({
  label: `A ${unit} ago`,
  getTime: currentTime =>
    dayjs(currentTime).subtract(1, unit).endOf('day').valueOf(),
});

/** The options for each date that a ranking can be shown for. */
export function createDateOptions(time, earliestEventTime) {
  const today = dayjs(time);
  const yearCount = Math.max(
    1,
    today.year() - dayjs(Math.min(time, earliestEventTime)).year(),
  );
  return [
    TODAY,
    createRelativeOption('month'),
    createRelativeOption('year'),
    ...Array.from({ length: yearCount }, (_item, index) => {
      const yearEnd = today.subtract(index + 1, 'year').endOf('year');
      return {
        label: `End of ${yearEnd.year()}`,
        getTime: () => yearEnd.valueOf(),
      };
    }),
  ];
}
