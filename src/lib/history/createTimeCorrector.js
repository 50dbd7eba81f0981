// Rows dated in the future were written under a wrong clock. They are corrected on
// reading, since `currentTime` may be the wrong one, until `writeCorrectedTimes` applies.
import { forEachInBatches } from '../../utils/tasks';
import { DAY_MS, HOUR_MS } from '../../utils/times';
import { getRows } from '../tables/table';
import { createTransaction } from '../tables/transaction';

// The longest local day, so that `currentTime` may be the start of today.
const TOLERANCE_MS = 25 * HOUR_MS;
// Future rows that span more than this indicate that `currentTime` is behind.
export const MAX_WRONG_CLOCK_DURATION_MS = 30 * DAY_MS;

/** Gives each run of future rows the time of the next row that is not back-dated. */
function correctTimes(tables, tableName, field, latestTimes, currentTime) {
  const transaction = createTransaction(tables);
  const maxTime = currentTime + TOLERANCE_MS;
  let latestValidTime = -Infinity;
  let futureRows = [];

  function closeRun(time) {
    const durationMs = futureRows.at(-1)?.[field] - futureRows[0]?.[field];
    if (durationMs <= MAX_WRONG_CLOCK_DURATION_MS) {
      futureRows.forEach(({ id }) =>
        transaction.updateRow(tableName, id, { [field]: time }),
      );
    }
    futureRows = [];
  }

  function visitRow(row) {
    if (row[field] > maxTime) {
      futureRows.push(row);
    } else if (row[field] >= latestValidTime) {
      // An earlier time belongs to a back-dated import.
      latestValidTime = row[field];
      closeRun(latestValidTime);
    }
  }

  tables[tableName].forEach((page, pageIndex) => {
    if (futureRows.length > 0 || latestTimes[pageIndex] > maxTime) {
      getRows([page]).forEach(visitRow);
    } else {
      latestValidTime = Math.max(latestValidTime, latestTimes[pageIndex]);
    }
  });
  closeRun(Math.max(latestValidTime, currentTime));
  return transaction.tables[tableName];
}

function findLatestTime(page, field) {
  let latestTime = -Infinity;
  for (let rowIndex = page.length - 1; rowIndex >= 0; rowIndex--) {
    const row = page[rowIndex];
    if (row !== null && row[field] > latestTime) {
      latestTime = row[field];
    }
  }
  return latestTime;
}

/**
 * Returns `(tables, currentTime) => table`: `tables[tableName]` without future times in
 * `field`. Its `load(tables)` is a task that reads the rows ahead of the first call.
 */
export function createTimeCorrector(tableName, field) {
  const latestTimes = [];
  const indexedPages = [];
  let indexedTable = [];
  let latestTime = -Infinity;

  function indexPage(page, pageIndex) {
    indexedPages[pageIndex] = page;
    latestTimes[pageIndex] = findLatestTime(page, field);
  }

  function indexTable(table) {
    const pageCount = table.length;
    let maximum = -Infinity;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      if (table[pageIndex] !== indexedPages[pageIndex]) {
        indexPage(table[pageIndex], pageIndex);
      }
      const time = latestTimes[pageIndex];
      maximum = time > maximum ? time : maximum;
    }
    indexedTable = table;
    latestTime = maximum;
  }

  function getCorrectedTable(tables, currentTime) {
    if (tables[tableName] !== indexedTable) {
      indexTable(tables[tableName]);
    }
    return latestTime > currentTime + TOLERANCE_MS
      ? correctTimes(tables, tableName, field, latestTimes, currentTime)
      : tables[tableName];
  }

  // A call made meanwhile has indexed pages that are at least as new.
  getCorrectedTable.load = tables =>
    forEachInBatches(tables[tableName], (page, pageIndex) => {
      if (indexedPages[pageIndex] === undefined) {
        indexPage(page, pageIndex);
      }
    });
  return getCorrectedTable;
}
