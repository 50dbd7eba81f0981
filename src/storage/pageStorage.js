import {
  getPageKey,
  getQuarantineKey,
  isPageKey,
  isQuarantineKey,
  MANIFEST_KEY,
} from './keys';
import { readJsonObject, readManifest, writeManifest } from './manifest';
import { decodePage, encodePage } from './pageEncoding';

/**
 * Atomic storage of tables (arrays of JSON pages) over a key-value store without
 * transactions. A commit writes each changed page to its inactive slot, and takes
 * effect with the single write of the manifest.
 */
export function createPageStorage(keyValueStorage) {
  let slotsByTable = null;
  let committedTables = {};
  const preparedJsonByPage = new WeakMap();

  const getSlots = tableName => slotsByTable?.[tableName] ?? '';

  function loadManifest() {
    slotsByTable = readManifest(keyValueStorage);
  }

  /** A task that returns the pages of a table. */
  function* readTable(tableName) {
    const slots = getSlots(tableName);
    const pages = [];
    while (pages.length < slots.length) {
      yield;
      const pageIndex = pages.length;
      const key = getPageKey(tableName, pageIndex, slots[pageIndex]);
      pages.push(
        decodePage(tableName, pageIndex, readJsonObject(keyValueStorage, key)),
      );
    }
    committedTables[tableName] = pages;
    return pages;
  }

  function serializePage(tableName, page) {
    const preparedJson = preparedJsonByPage.get(page);
    preparedJsonByPage.delete(page);
    return preparedJson ?? encodePage(tableName, page);
  }

  /** A task that serialises the changed pages of `tables` ahead of their commit. It stores nothing. */
  function* prepareCommit(tables) {
    const changes = Object.entries(tables).flatMap(([tableName, pages]) =>
      pages
        .filter((page, index) => page !== committedTables[tableName]?.[index])
        .map(page => ({ tableName, page })),
    );
    for (let index = 0; index < changes.length; index++) {
      yield index / changes.length;
      const { tableName, page } = changes[index];
      preparedJsonByPage.set(page, serializePage(tableName, page));
    }
  }

  /** Returns the table's new slots, and appends the keys they replace to `staleKeys`. */
  function writeChangedPages(tableName, pages, staleKeys) {
    const committedPages = committedTables[tableName] ?? [];
    const oldSlots = getSlots(tableName);
    const newSlots = oldSlots.slice(0, pages.length).split('');
    const pageCount = Math.max(pages.length, oldSlots.length);
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      if (pages[pageIndex] === committedPages[pageIndex]) {
        continue;
      }
      if (pageIndex < oldSlots.length) {
        staleKeys.push(getPageKey(tableName, pageIndex, oldSlots[pageIndex]));
      }
      if (pageIndex < pages.length) {
        newSlots[pageIndex] = oldSlots[pageIndex] === '0' ? '1' : '0';
        keyValueStorage.set(
          getPageKey(tableName, pageIndex, newSlots[pageIndex]),
          serializePage(tableName, pages[pageIndex]),
        );
      }
    }
    return newSlots.join('');
  }

  function deleteStaleKeys(staleKeys) {
    try {
      staleKeys.forEach(key => keyValueStorage.delete(key));
    } catch {
      // The commit is complete: the manifest no longer refers to these keys.
    }
  }

  /** Stores every table in `tables`, or throws and leaves the stored state as it was. */
  function commitTables(tables) {
    if (slotsByTable === null) {
      // Pages without a manifest read as corrupt, so an empty one comes first.
      writeManifest(keyValueStorage, {});
      slotsByTable = {};
    }
    const newSlotsByTable = { ...slotsByTable };
    const staleKeys = [];
    const changedNames = Object.keys(tables).filter(
      name => tables[name] !== committedTables[name],
    );
    changedNames.forEach(name => {
      newSlotsByTable[name] = writeChangedPages(name, tables[name], staleKeys);
    });
    if (changedNames.some(name => newSlotsByTable[name] !== getSlots(name))) {
      writeManifest(keyValueStorage, newSlotsByTable);
    }
    slotsByTable = newSlotsByTable;
    committedTables = { ...committedTables, ...tables };
    deleteStaleKeys(staleKeys);
  }

  /** Keeps a copy of unreadable data under other keys, and starts empty. */
  function quarantineData(time) {
    const keys = keyValueStorage
      .getAllKeys()
      .filter(key => isPageKey(key) || key === MANIFEST_KEY);
    keys.forEach(key =>
      keyValueStorage.set(
        getQuarantineKey(key, time),
        keyValueStorage.getString(key) ?? '',
      ),
    );
    writeManifest(keyValueStorage, {});
    slotsByTable = {};
    committedTables = {};
    deleteStaleKeys(keys.filter(isPageKey));
  }

  /** Erases inactive pages and quarantined data, and compacts the file. */
  function purgeInactiveData() {
    const activeKeys = new Set(
      Object.keys(slotsByTable ?? {}).flatMap(tableName =>
        Array.from(getSlots(tableName), (slot, pageIndex) =>
          getPageKey(tableName, pageIndex, slot),
        ),
      ),
    );
    keyValueStorage
      .getAllKeys()
      .filter(
        key => isQuarantineKey(key) || (isPageKey(key) && !activeKeys.has(key)),
      )
      .forEach(key => keyValueStorage.delete(key));
    keyValueStorage.trim();
  }

  return {
    loadManifest,
    readTable,
    prepareCommit,
    commitTables,
    quarantineData,
    purgeInactiveData,
  };
}
