// A period is an inclusive `{ startTime, endTime }`.
import dayjs from 'dayjs';
import { forEachInBatches } from '../../utils/tasks';
import { getTrackAlbum, resolveAlbum } from '../library/overrides';
import { getRow } from '../tables/table';
import { findInsertionIndex } from '../tables/updateSortedRows';

/** The local 'day', 'month' or 'year' around `time`. */
export const getPeriod = (time, unit) => ({
  startTime: dayjs(time).startOf(unit).valueOf(),
  endTime: dayjs(time).endOf(unit).valueOf(),
});

const compareEndTime = (period, time) => period.endTime - time;

/** The index of the first of the chronological `periods` that ends at `time` or later. */
export const findPeriodIndex = (periods, time) =>
  findInsertionIndex(periods, time, compareEndTime);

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
