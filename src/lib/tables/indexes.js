import { sortInBatches } from '../../utils/sortTasks';
import { diffTables, getRows, PAGE_SIZE } from './table';

// Above this many changed rows, one sort is faster than a splice for each.
const MAX_INCREMENTAL_CHANGE_COUNT = 64;

const NO_ROWS = Object.freeze([]);

function findInsertionIndex(sortedRows, row, compareRows) {
  let lowIndex = 0;
  let highIndex = sortedRows.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareRows(sortedRows[middleIndex], row) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

function insertSortedRow(sortedRows, row, compareRows) {
  sortedRows.splice(findInsertionIndex(sortedRows, row, compareRows), 0, row);
}

function removeSortedRow(sortedRows, row, compareRows) {
  sortedRows.splice(findInsertionIndex(sortedRows, row, compareRows), 1);
}

/**
 * Returns a memoised `table => rows`, filtered and sorted. Only rows that changed
 * since the previous call move. `includeRow` and `compareRows` must read nothing
 * but the rows, and `compareRows` must never tie. Its `load(table)` is a task
 * that does the first sort ahead of the first call.
 */
export function createSortedIndex(includeRow, compareRows) {
  let indexedTable = [];
  let sortedRows = NO_ROWS;

  function getSortedRows(table) {
    if (table === indexedTable) {
      return sortedRows;
    }
    const changes =
      sortedRows.length > 0 ? diffTables(indexedTable, table) : null;
    indexedTable = table;
    if (changes === null || changes.length > MAX_INCREMENTAL_CHANGE_COUNT) {
      sortedRows = getRows(table, includeRow).sort(compareRows);
      return sortedRows;
    }
    sortedRows = sortedRows.slice();
    changes.forEach(({ oldRow, newRow }) => {
      if (oldRow !== null && includeRow(oldRow)) {
        removeSortedRow(sortedRows, oldRow, compareRows);
      }
      if (newRow !== null && includeRow(newRow)) {
        insertSortedRow(sortedRows, newRow, compareRows);
      }
    });
    return sortedRows;
  }

  getSortedRows.load = function* loadIndex(table) {
    sortedRows = yield* sortInBatches(getRows(table, includeRow), compareRows);
    indexedTable = table;
  };
  return getSortedRows;
}

const compareIds = (left, right) => left.id - right.id;

/**
 * Returns a memoised `(table, key) => rows`, in id order. A group keeps its
 * identity until one of its rows changes. Rows with a null key are left out.
 */
export function createGroupIndex(getKey) {
  const rowsByKey = new Map();
  let indexedTable = [];

  function applyChanges(changes) {
    const copiedKeys = new Set();
    const updateGroup = (row, mutateRows) => {
      const key = row === null ? null : getKey(row);
      if (key === null) {
        return;
      }
      if (!copiedKeys.has(key)) {
        copiedKeys.add(key);
        rowsByKey.set(key, rowsByKey.get(key)?.slice() ?? []);
      }
      mutateRows(rowsByKey.get(key), row, compareIds);
    };
    changes.forEach(({ oldRow, newRow }) => {
      updateGroup(oldRow, removeSortedRow);
      updateGroup(newRow, insertSortedRow);
    });
  }

  return (table, key) => {
    if (table !== indexedTable) {
      applyChanges(diffTables(indexedTable, table));
      indexedTable = table;
    }
    return rowsByKey.get(key) ?? NO_ROWS;
  };
}

/**
 * Returns a memoised `table => values`, with the number `getValue(row)` at each id.
 * Scanning it is several times faster than visiting the rows, which lie scattered
 * in memory. The next call overwrites `values`.
 */
export function createColumnIndex(getValue) {
  let indexedTable = [];
  let values = new Float64Array(0);

  function indexPage(page, pageIndex) {
    const firstId = pageIndex * PAGE_SIZE;
    const rowCount = page === indexedTable[pageIndex] ? 0 : page.length;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const row = page[rowIndex];
      values[firstId + rowIndex] = row === null ? NaN : getValue(row);
    }
  }

  return table => {
    if (table.length !== indexedTable.length) {
      indexedTable = [];
      values = new Float64Array(table.length * PAGE_SIZE);
    }
    table.forEach(indexPage);
    indexedTable = table;
    return values;
  };
}
