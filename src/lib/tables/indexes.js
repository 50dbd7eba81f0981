import { sortInBatches } from '../../utils/sortTasks';
import { forEachInBatches, runToCompletion } from '../../utils/tasks';
import { diffTables, getRows, getRowsInBatches, PAGE_SIZE } from './table';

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
 * with the same result, which can interrupt a full sort.
 */
export function createSortedIndex(includeRow, compareRows) {
  let indexedTable = [];
  let sortedRows = NO_ROWS;

  /** Returns null when `table` needs a full sort. */
  function getIncrementalChanges(table) {
    const changes =
      sortedRows.length > 0 ? diffTables(indexedTable, table) : null;
    return changes?.length <= MAX_INCREMENTAL_CHANGE_COUNT ? changes : null;
  }

  function getSortedRows(table) {
    if (table === indexedTable) {
      return sortedRows;
    }
    const changes = getIncrementalChanges(table);
    indexedTable = table;
    if (changes === null) {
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
    if (table !== indexedTable && getIncrementalChanges(table) === null) {
      const initialTable = indexedTable;
      const rows = yield* sortInBatches(
        yield* getRowsInBatches(table, includeRow),
        compareRows,
      );
      // A call made meanwhile has done its own sort, on a table at least as new.
      if (indexedTable !== initialTable) {
        return rows;
      }
      sortedRows = rows;
      indexedTable = table;
    }
    return getSortedRows(table);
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
 * in memory. The next call overwrites `values`. Its `load(table)` is a task that
 * reads the rows ahead of the first call.
 */
export function createColumnIndex(getValue) {
  let indexedPages = [];
  let values = new Float64Array(0);

  function indexPage(page, pageIndex) {
    const firstId = pageIndex * PAGE_SIZE;
    const rowCount = page === indexedPages[pageIndex] ? 0 : page.length;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const row = page[rowIndex];
      values[firstId + rowIndex] = row === null ? NaN : getValue(row);
    }
    indexedPages[pageIndex] = page;
  }

  function* loadIndex(table) {
    if (values.length !== table.length * PAGE_SIZE) {
      indexedPages = [];
      values = new Float64Array(table.length * PAGE_SIZE);
    }
    yield* forEachInBatches(table, indexPage);
  }

  function getValues(table) {
    runToCompletion(loadIndex(table));
    return values;
  }
  getValues.load = loadIndex;
  return getValues;
}
