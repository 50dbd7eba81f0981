import { getLatestTime } from '../../utils/times';
import { getRows } from '../tables/table';

const findLatestValue = (table, field) =>
  getRows(table).reduce((time, row) => getLatestTime(time, row[field]), null);

/** The time of the newest rating or note in `tables`, or null. */
export const findLastEditTime = tables =>
  getLatestTime(
    findLatestValue(tables.tracks, 'ratedAt'),
    findLatestValue(tables.notes, 'updatedAt'),
  );
