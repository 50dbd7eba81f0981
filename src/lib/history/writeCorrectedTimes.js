import { diffTables, getNextId, getRow } from '../tables/table';
import { MAX_WRONG_CLOCK_DURATION_MS } from './createTimeCorrector';
import { HISTORY_SOURCES } from './datedSources';

/**
 * Returns the time since which no play exceeds `currentTime`, for longer than
 * `MAX_WRONG_CLOCK_DURATION_MS`, or else -Infinity. Plays are never imported.
 */
function findConfirmedTime(playEvents, currentTime) {
  let latestTime = -Infinity;
  for (let id = getNextId(playEvents) - 1; id >= 0; id--) {
    const time = getRow(playEvents, id)?.startedAt ?? latestTime;
    if (time > currentTime) {
      break;
    }
    if (latestTime - time > MAX_WRONG_CLOCK_DURATION_MS) {
      return time;
    }
    latestTime = Math.max(latestTime, time);
  }
  return -Infinity;
}

/**
 * Stores each time of `correctedTables` that later plays have confirmed. Otherwise the
 * wrong time would apply again once the clock reaches it.
 */
export function writeCorrectedTimes(transaction, correctedTables, currentTime) {
  const { baseTables } = transaction;
  const confirmedTime = findConfirmedTime(baseTables.playEvents, currentTime);
  Object.entries(HISTORY_SOURCES).forEach(([tableName, { field }]) =>
    diffTables(baseTables[tableName], correctedTables[tableName])
      .filter(({ newRow }) => newRow[field] <= confirmedTime)
      .forEach(({ newRow }) =>
        transaction.updateRow(tableName, newRow.id, { [field]: newRow[field] }),
      ),
  );
}
