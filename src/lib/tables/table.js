// A table is an immutable array of pages. A row's id is its index across the
// pages, and a deleted row leaves null, so ids are never reused.
import { forEachInBatches } from '../../utils/tasks';

export const PAGE_SIZE = 64;

const EMPTY_PAGE = [];

export const getPageIndex = id => Math.floor(id / PAGE_SIZE);

/** Returns null for a deleted, unknown or non-numeric `id`. */
export function getRow(table, id) {
  if (typeof id !== 'number') {
    return null;
  }
  const rowIndex = id % PAGE_SIZE;
  return table[(id - rowIndex) / PAGE_SIZE]?.[rowIndex] ?? null;
}

export function getNextId(table) {
  const lastPageIndex = table.length - 1;
  return lastPageIndex < 0
    ? 0
    : lastPageIndex * PAGE_SIZE + table[lastPageIndex].length;
}

export function forEachRow(table, visitRow) {
  table.forEach(page => {
    for (let rowIndex = 0; rowIndex < page.length; rowIndex++) {
      if (page[rowIndex] !== null) {
        visitRow(page[rowIndex]);
      }
    }
  });
}

export function getRows(table, predicate) {
  const rows = [];
  let rowCount = 0;
  for (let pageIndex = 0; pageIndex < table.length; pageIndex++) {
    const page = table[pageIndex];
    const pageLength = page.length;
    for (let rowIndex = 0; rowIndex < pageLength; rowIndex++) {
      const row = page[rowIndex];
      if (row !== null && (predicate === undefined || predicate(row))) {
        rows[rowCount++] = row;
      }
    }
  }
  return rows;
}

/** Like `getRows`, as a task. */
export function* getRowsInBatches(table, predicate) {
  const rows = [];
  yield* forEachInBatches(table, page =>
    rows.push(...getRows([page], predicate)),
  );
  return rows;
}

/**
 * Returns `{ oldRow, newRow }` for each id whose row differs; an absent row is
 * null. Pages that both tables share are skipped. The result is incomplete once
 * it is longer than `maxChangeCount`.
 */
export function diffTables(oldTable, newTable, maxChangeCount = Infinity) {
  const changes = [];
  const pageCount =
    oldTable === newTable ? 0 : Math.max(oldTable.length, newTable.length);
  for (
    let pageIndex = 0;
    pageIndex < pageCount && changes.length <= maxChangeCount;
    pageIndex++
  ) {
    const oldPage = oldTable[pageIndex] ?? EMPTY_PAGE;
    const newPage = newTable[pageIndex] ?? EMPTY_PAGE;
    const rowCount =
      oldPage === newPage ? 0 : Math.max(oldPage.length, newPage.length);
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const oldRow = oldPage[rowIndex] ?? null;
      const newRow = newPage[rowIndex] ?? null;
      if (oldRow !== newRow) {
        changes.push({ oldRow, newRow });
      }
    }
  }
  return changes;
}
