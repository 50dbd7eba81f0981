// A period is an inclusive `{ startTime, endTime }`.
import { forEachInBatches } from '../../utils/tasks';
import { getTrackAlbum, resolveAlbum } from '../library/overrides';
import { getRow } from '../tables/table';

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

/** Adds to the chronological `periods` each `unit` that holds the `field` of an included row. */
export function addPeriods(periods, table, { field, includeRow }, unit) {
  let startTime = 0;
  let endTime = -1;
  table.forEach(page => {
    for (let rowIndex = 0; rowIndex < page.length; rowIndex++) {
      const time = page[rowIndex]?.[field];
      if ((time < startTime || time > endTime) && includeRow(page[rowIndex])) {
        const index = findPeriodIndex(periods, time);
        if (index === periods.length || periods[index].startTime > time) {
          periods.splice(index, 0, getPeriod(time, unit));
        }
        ({ startTime, endTime } = periods[index]);
      }
    }
  });
  return periods;
}

const findTrackAlbum = (tables, trackId) =>
  getTrackAlbum(tables, getRow(tables.tracks, trackId));

export const getEventAlbum = (tables, { entity, entityId }) =>
  (entity === 'track' ? findTrackAlbum : resolveAlbum)(tables, entityId);

/** The dated rows that make up each album's history. */
export const HISTORY_SOURCES = {
  timelineEvents: {
    field: 'at',
    includeRow: ({ entity, kind, undated }) =>
      !undated &&
      (entity === 'track' ? kind !== 'noted' : kind === 'overridden'),
    getAlbum: getEventAlbum,
  },
  playEvents: {
    field: 'startedAt',
    includeRow: () => true,
    getAlbum: (tables, { trackId }) => findTrackAlbum(tables, trackId),
  },
  loggedPlays: {
    field: 'at',
    includeRow: () => true,
    getAlbum: (tables, { albumId }) => resolveAlbum(tables, albumId),
  },
};

/** A task that calls `visitHistory` for each album with a row of `tableNames` in `period`. */
export function* forEachHistory(reader, tableNames, period, visitHistory) {
  const { tables } = reader;
  const { startTime, endTime } = period;
  const albums = new Set();
  for (const tableName of tableNames) {
    const { field, includeRow, getAlbum } = HISTORY_SOURCES[tableName];
    const visitPage = page => {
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
