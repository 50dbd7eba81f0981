import { getLatestTime } from '../../utils/times';
import { forEachRow } from '../tables/table';

function findLatestValue(table, field) {
  let latestTime = null;
  forEachRow(table, row => {
    if (row[field] !== null && row[field] > (latestTime ?? -Infinity)) {
      latestTime = row[field];
    }
  });
  return latestTime;
}

/** The time of the newest rating or note in `tables`, or null. */
export const findLastEditTime = tables =>
  getLatestTime(
    findLatestValue(tables.tracks, 'ratedAt'),
    findLatestValue(tables.notes, 'updatedAt'),
  );
