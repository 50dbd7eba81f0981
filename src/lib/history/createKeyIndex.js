import { PAGE_SIZE } from '../tables/table';

const NO_ID = -1;
const LOAD_PAGE_COUNT = 16;

/**
 * Returns a memoised `(table, keys) => rows`, with each key's rows in id order.
 * `getKey` returns a small non-negative integer, or null to leave a row out. Each row
 * links to the previous one of its key, so an append is cheap and allocates nothing;
 * a changed key rebuilds the index. Its `load(table)` is a task that builds it.
 */
export function createKeyIndex(getKey) {
  let indexedTable = null;
  let indexedPages = [];
  let keysById = [];
  let previousIds = [];
  let lastIdsByKey = [];

  /** Returns false if a row's key differs from its indexed one. */
  function indexPage(page, firstId) {
    for (let rowIndex = 0; rowIndex < page.length; rowIndex++) {
      const id = firstId + rowIndex;
      const row = page[rowIndex];
      const key = row === null ? null : getKey(row);
      if (id < keysById.length) {
        if (row !== null && key !== keysById[id]) {
          return false;
        }
        continue;
      }
      keysById[id] = key;
      previousIds[id] = NO_ID;
      if (key !== null) {
        for (let newKey = lastIdsByKey.length; newKey <= key; newKey++) {
          lastIdsByKey[newKey] = NO_ID;
        }
        previousIds[id] = lastIdsByKey[key];
        lastIdsByKey[key] = id;
      }
    }
    return true;
  }

  function indexPages(table, endIndex) {
    const pages = indexedPages;
    for (let pageIndex = 0; pageIndex < endIndex; pageIndex++) {
      const page = table[pageIndex];
      if (page !== pages[pageIndex]) {
        if (!indexPage(page, pageIndex * PAGE_SIZE)) {
          [indexedPages, keysById, previousIds, lastIdsByKey] = [
            [],
            [],
            [],
            [],
          ];
          indexPages(table, endIndex);
          return;
        }
        pages[pageIndex] = page;
      }
    }
  }

  function getRowsByKeys(table, keys) {
    if (table !== indexedTable) {
      indexPages(table, table.length);
      indexedTable = table;
    }
    const rows = [];
    let rowCount = 0;
    for (let keyIndex = keys.length - 1; keyIndex >= 0; keyIndex--) {
      let id = lastIdsByKey[keys[keyIndex]] ?? NO_ID;
      for (; id !== NO_ID; id = previousIds[id]) {
        // `previousIds` still holds the ids of deleted rows.
        const rowIndex = id % PAGE_SIZE;
        const row = table[(id - rowIndex) / PAGE_SIZE]?.[rowIndex];
        if (row) {
          rows[rowCount++] = row;
        }
      }
    }
    return rows.reverse();
  }

  getRowsByKeys.load = function* loadIndex(table) {
    while (indexedPages.length < table.length) {
      yield;
      const endIndex = indexedPages.length + LOAD_PAGE_COUNT;
      indexedTable = null;
      indexPages(table, Math.min(endIndex, table.length));
    }
  };
  return getRowsByKeys;
}
