import { PAGE_SIZE } from '../tables/table';

const NONE = -1;
const LOAD_PAGE_COUNT = 64;
const CAPACITY_STEP = 4096;

/** Returns `values`, or a copy with at least `length` entries whose new ones are `NONE`. */
function ensureCapacity(values, length) {
  if (length <= values.length) {
    return values;
  }
  const newValues = new Int32Array(length + CAPACITY_STEP).fill(NONE);
  newValues.set(values);
  return newValues;
}

/**
 * Returns a memoised `(table, keys) => rows`, with each key's rows in id order.
 * `getKey` returns a small non-negative integer, or null to leave a row out. Each row
 * links to the previous one of its key, so an append is cheap and allocates nothing;
 * a changed key rebuilds the index. Its `load(table)` is a task that builds it.
 */
export function createKeyIndex(getKey) {
  let indexedTable = null;
  let indexedPages = [];
  let keysById = new Int32Array(0);
  let previousIds = new Int32Array(0);
  let lastIdsByKey = new Int32Array(0);
  let nextId = 0;

  /** Returns false if a row's key differs from its indexed one. */
  function indexPage(page, firstId) {
    for (let rowIndex = 0; rowIndex < page.length; rowIndex++) {
      const id = firstId + rowIndex;
      const row = page[rowIndex];
      const key = (row && getKey(row)) ?? NONE;
      if (id < nextId) {
        if (row !== null && key !== keysById[id]) {
          return false;
        }
        continue;
      }
      nextId = id + 1;
      keysById[id] = key;
      if (key !== NONE) {
        if (lastIdsByKey[key] === undefined) {
          lastIdsByKey = ensureCapacity(lastIdsByKey, key + 1);
        }
        previousIds[id] = lastIdsByKey[key];
        lastIdsByKey[key] = id;
      }
    }
    return true;
  }

  function indexPages(table, endIndex) {
    keysById = ensureCapacity(keysById, table.length * PAGE_SIZE);
    previousIds = ensureCapacity(previousIds, table.length * PAGE_SIZE);
    const pages = indexedPages;
    for (let pageIndex = 0; pageIndex < endIndex; pageIndex++) {
      const page = table[pageIndex];
      if (page !== pages[pageIndex]) {
        if (!indexPage(page, pageIndex * PAGE_SIZE)) {
          indexedPages = [];
          nextId = 0;
          lastIdsByKey.fill(NONE);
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
      let id = lastIdsByKey[keys[keyIndex]] ?? NONE;
      for (; id !== NONE; id = previousIds[id]) {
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
