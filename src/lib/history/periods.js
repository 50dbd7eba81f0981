// A period is an inclusive `{ startTime, endTime }`.
import { forEachInBatches } from '../../utils/tasks';
import { getRows } from '../tables/table';
import { HISTORY_SOURCES } from './datedSources';

// Day.js converts time zones ten times as often, and Hermes does that slowly.
const START_GETTERS = {
  day: (date, offset) => new Date(date).setHours(24 * offset, 0, 0, 0),
  month: (date, offset) =>
    new Date(date.getFullYear(), date.getMonth() + offset).getTime(),
  year: (date, offset) => new Date(date.getFullYear() + offset, 0).getTime(),
};

/** The local 'day', 'month' or 'year' around `time`. */
export const getPeriod = (time, unit) => ({
  startTime: START_GETTERS[unit](new Date(time), 0),
  endTime: START_GETTERS[unit](new Date(time), 1) - 1,
});

/**
 * The index of the first of the chronological `periods` that ends at `time` or later.
 * It searches from `startIndex`, since consecutive times are usually close.
 */
export function findPeriodIndex(periods, time, startIndex = periods.length) {
  let index = startIndex;
  while (index < periods.length && periods[index].endTime < time) {
    index++;
  }
  while (index > 0 && periods[index - 1].endTime >= time) {
    index--;
  }
  return index;
}

/** Adds to the chronological `periods` each `unit` that holds a row of `source` in `table`. */
export function addPeriods(periods, table, source, unit) {
  const { field, includeRow, getBounds } = source;
  let index = periods.length;

  function addPeriod(time) {
    index = findPeriodIndex(periods, time, index);
    if (index === periods.length || periods[index].startTime > time) {
      periods.splice(index, 0, getPeriod(time, unit));
    }
    return periods[index];
  }

  table.forEach(page => {
    const { startTime, endTime, newestRow } = getBounds(page);
    const hasPeriodsBetween =
      newestRow !== null &&
      addPeriod(startTime).endTime + 1 < addPeriod(endTime).startTime;
    if (hasPeriodsBetween) {
      getRows([page], includeRow).forEach(row => addPeriod(row[field]));
    }
  });
  return periods;
}

const isOverlapping = (left, right) =>
  left.startTime <= right.endTime && left.endTime >= right.startTime;

/** A task that calls `visitHistory` for each album with a row of `tableNames` in `period`. */
export function* forEachHistory(reader, tableNames, period, visitHistory) {
  const { tables } = reader;
  const { startTime, endTime } = period;
  const albums = new Set();
  for (const tableName of tableNames) {
    const { field, includeRow, getAlbum, getBounds } =
      HISTORY_SOURCES[tableName];
    const visitPage = page => {
      if (!isOverlapping(getBounds(page), period)) {
        return;
      }
      for (let rowIndex = 0; rowIndex < page.length; rowIndex++) {
        const time = page[rowIndex]?.[field];
        if (
          time >= startTime &&
          time <= endTime &&
          includeRow(page[rowIndex])
        ) {
          albums.add(getAlbum(tables, page[rowIndex]));
        }
      }
    };
    yield* forEachInBatches(tables[tableName], visitPage);
  }
  yield* reader.loadIndexes();
  let albumCount = 0;
  for (const album of albums) {
    yield albumCount++ / albums.size;
    visitHistory(reader.computeHistory(album));
  }
}
