import { sortBucketsInBatches } from '../../utils/sortTasks';
import { forEachInBatches, runToCompletion } from '../../utils/tasks';
import { diffTables, getRows, getRowsInBatches, PAGE_SIZE } from './table';
import { updateSortedRows } from './updateSortedRows';

// More changed rows than this need a full sort, which `load` can interrupt.
const MAX_INCREMENTAL_CHANGE_COUNT = 512;

const NO_ROWS = Object.freeze([]);

/**
 * Returns a memoised `table => rows`, filtered and sorted. Only rows that changed
 * since the previous call move. `includeRow` and `compareRows` must read nothing
 * but the rows, and `compareRows` must never tie. Its `load(table)` is a task
 * with the same result, which can interrupt a full sort, and which passes
 * `getBucketKey` to `sortBucketsInBatches`.
 */
export function createSortedIndex(
  includeRow,
  compareRows,
  getBucketKey = () => 0,
) {
  let indexedTable = [];
  let sortedRows = NO_ROWS;

  /** Returns null when `table` needs a full sort. */
  function getIncrementalChanges(table) {
    const changes =
      sortedRows.length > 0
        ? diffTables(indexedTable, table, MAX_INCREMENTAL_CHANGE_COUNT)
        : null;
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
    const getIncludedRows = side =>
      changes
        .map(change => change[side])
        .filter(row => row !== null && includeRow(row));
    sortedRows = updateSortedRows(
      sortedRows,
      {
        removedRows: getIncludedRows('oldRow'),
        addedRows: getIncludedRows('newRow'),
      },
      compareRows,
    );
    return sortedRows;
  }

  getSortedRows.load = function* loadIndex(table) {
    if (table !== indexedTable && getIncrementalChanges(table) === null) {
      const initialTable = indexedTable;
      const rows = yield* sortBucketsInBatches(
        yield* getRowsInBatches(table, includeRow),
        compareRows,
        getBucketKey,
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
 * Returns a memoised `(table, key) => rows`, sorted as by `createSortedIndex`. A group
 * keeps its identity until one of its rows changes. Rows with a null key are left out.
 */
export function createGroupIndex(getKey, compareRows = compareIds) {
  const rowsByKey = new Map();
  let indexedTable = [];

  function applyChanges(changes) {
    const changesByKey = new Map();
    function getGroupChanges(row) {
      const key = row === null ? null : getKey(row);
      let groupChanges = changesByKey.get(key);
      if (groupChanges === undefined && key !== null) {
        groupChanges = { removedRows: [], addedRows: [] };
        changesByKey.set(key, groupChanges);
      }
      return groupChanges;
    }
    changes.forEach(({ oldRow, newRow }) => {
      getGroupChanges(oldRow)?.removedRows.push(oldRow);
      getGroupChanges(newRow)?.addedRows.push(newRow);
    });
    changesByKey.forEach((groupChanges, key) =>
      rowsByKey.set(
        key,
        updateSortedRows(
          rowsByKey.get(key) ?? NO_ROWS,
          groupChanges,
          compareRows,
        ),
      ),
    );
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
