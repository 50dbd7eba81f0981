import { mapValues } from '../utils/collections';
import { getPageKey, isPageKey, isQuarantineKey, MANIFEST_KEY } from './keys';
import { readManifest, writeManifest } from './manifest';
import { FORMAT_VERSION } from './migrations/migrations';

/** The placeholder for a stored page that has not been read yet. */
export const UNLOADED_PAGE = Object.freeze([]);

/**
 * Atomic storage of tables (arrays of pages) in one key-value file without
 * transactions. A commit writes each changed page to its inactive slot, and takes
 * effect with the single write of the manifest.
 */
export function openReplica(keyValueStorage) {
  let manifest = null;
  let readError = null;
  // For each table, the page objects that are known to equal the active slots.
  let storedTables = {};

  try {
    manifest = readManifest(keyValueStorage);
  } catch (error) {
    readError = error;
  }

  const getSlots = tableName => manifest?.slotsByTable[tableName] ?? '';

  function readPageText(tableName, pageIndex) {
    const slot = getSlots(tableName)[pageIndex];
    return (
      slot && keyValueStorage.getString(getPageKey(tableName, pageIndex, slot))
    );
  }

  function markPageStored(tableName, pageIndex, page) {
    storedTables[tableName] ??= new Array(getSlots(tableName).length);
    storedTables[tableName][pageIndex] = page;
  }

  /** Returns the indexes of the `pages` that a commit has to write. */
  function findChangedPages(tableName, pages) {
    const storedPages = storedTables[tableName] ?? [];
    const pageIndexes = [];
    for (let index = 0; index < pages.length; index++) {
      if (
        pages[index] !== storedPages[index] &&
        pages[index] !== UNLOADED_PAGE
      ) {
        pageIndexes.push(index);
      }
    }
    return pageIndexes;
  }

  const hasChanges = tables =>
    Object.entries(tables).some(
      ([tableName, pages]) =>
        pages.length !== getSlots(tableName).length ||
        findChangedPages(tableName, pages).length > 0,
    );

  /** Returns the table's new slots, and appends the keys they replace to `staleKeys`. */
  function writeChangedPages(tableName, pages, serializePage, staleKeys) {
    const oldSlots = getSlots(tableName);
    const markSlotStale = pageIndex =>
      staleKeys.push(getPageKey(tableName, pageIndex, oldSlots[pageIndex]));
    const newSlots = oldSlots.slice(0, pages.length).split('');
    findChangedPages(tableName, pages).forEach(pageIndex => {
      newSlots[pageIndex] = oldSlots[pageIndex] === '0' ? '1' : '0';
      keyValueStorage.set(
        getPageKey(tableName, pageIndex, newSlots[pageIndex]),
        serializePage(tableName, pages[pageIndex]),
      );
      if (pageIndex < oldSlots.length) {
        markSlotStale(pageIndex);
      }
    });
    for (let index = pages.length; index < oldSlots.length; index++) {
      markSlotStale(index);
    }
    return newSlots.join('');
  }

  function findInactiveKeys() {
    const activeKeys = new Set([MANIFEST_KEY]);
    Object.entries(manifest.slotsByTable).forEach(([tableName, slots]) =>
      Array.from(slots).forEach((slot, pageIndex) =>
        activeKeys.add(getPageKey(tableName, pageIndex, slot)),
      ),
    );
    return keyValueStorage.getAllKeys().filter(key => !activeKeys.has(key));
  }

  const deleteKeys = keys => keys.forEach(key => keyValueStorage.delete(key));

  /**
   * Stores `tables`, which may omit unchanged ones, under `commit`
   * (`{ commitNumber, savedAt }`), or throws and keeps the previous commit.
   */
  function commitTables(tables, commit, serializePage) {
    const isRewrite = manifest?.version !== FORMAT_VERSION;
    if (manifest === null) {
      // Without a manifest, a salvage could not tell these pages from the new ones.
      deleteKeys(keyValueStorage.getAllKeys().filter(isPageKey));
    }
    const staleKeys = [];
    const slotsByTable = {
      ...manifest?.slotsByTable,
      ...mapValues(tables, (pages, tableName) =>
        writeChangedPages(tableName, pages, serializePage, staleKeys),
      ),
    };
    const newManifest = { version: FORMAT_VERSION, ...commit, slotsByTable };
    writeManifest(keyValueStorage, newManifest);
    manifest = newManifest;
    readError = null;
    storedTables = {
      ...storedTables,
      ...mapValues(tables, pages => pages.slice()),
    };
    try {
      deleteKeys(
        isRewrite
          ? findInactiveKeys().filter(key => !isQuarantineKey(key))
          : staleKeys,
      );
    } catch {
      // The commit is complete: the manifest no longer refers to these keys.
    }
  }

  /** Erases every key outside the last commit, and compacts the file. */
  function purgeInactiveData() {
    deleteKeys(findInactiveKeys());
    keyValueStorage.trim();
  }

  return {
    keyValueStorage,
    getManifest: () => manifest,
    getReadError: () => readError,
    readPageText,
    markPageStored,
    findChangedPages,
    hasChanges,
    commitTables,
    purgeInactiveData,
  };
}
