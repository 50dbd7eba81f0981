import { clear, createStore, entries, promisifyRequest } from 'idb-keyval';

// localStorage holds about 5 million characters per origin.
const MAX_JOURNAL_LENGTH = 1_000_000;

/** Applies `[key, value]` changes in one transaction; a null value deletes. */
function commitChanges(withObjectStore, changes) {
  return withObjectStore('readwrite', objectStore => {
    changes.forEach(([key, value]) =>
      value === null ? objectStore.delete(key) : objectStore.put(value, key),
    );
    objectStore.transaction.commit();
    return promisifyRequest(objectStore.transaction);
  });
}

/**
 * Loads the IndexedDB database `databaseName` and provides synchronous Maps
 * that are mirrored to it.
 *
 * The writes of one synchronous run share a transaction, and transactions
 * commit in order. A reload aborts those in flight, so their changes also go to
 * a journal in localStorage, which is synchronous and is replayed on open.
 */
export async function openPersistentStorage(databaseName) {
  const withObjectStore = createStore(databaseName, 'entries');
  const journalKey = `${databaseName}/journal`;
  const uncommittedBatches = new Set();
  let openBatch = null;
  let lastCommit = Promise.resolve();
  let isClosed = false;

  function writeJournal() {
    const changes = [...uncommittedBatches].flatMap(batch => [...batch]);
    const length = changes.reduce(
      (total, [, value]) => total + String(value).length,
      0,
    );
    // A partial journal would be replayed over newer data, so it is written atomically.
    localStorage.removeItem(journalKey);
    if (changes.length > 0 && length <= MAX_JOURNAL_LENGTH) {
      localStorage.setItem(journalKey, JSON.stringify(changes));
    }
  }

  async function commitOpenBatch() {
    const batch = openBatch;
    openBatch = null;
    uncommittedBatches.add(batch);
    const commit = commitChanges(withObjectStore, [...batch]);
    writeJournal();
    await commit;
    uncommittedBatches.delete(batch);
    writeJournal();
  }

  function recordChange(key, value) {
    if (isClosed) {
      return;
    }
    if (!openBatch) {
      openBatch = new Map();
      lastCommit = Promise.resolve().then(commitOpenBatch);
    }
    openBatch.set(key, value);
  }

  function closeStorage() {
    isClosed = true;
    return lastCommit;
  }

  const journal = localStorage.getItem(journalKey);
  if (journal !== null) {
    await commitChanges(withObjectStore, JSON.parse(journal));
    localStorage.removeItem(journalKey);
  }
  const storedEntries = await entries(withObjectStore);

  return {
    /** Returns the subset of Map that the fakes use. Call once per `name`. */
    openMap(name) {
      const prefix = `${name}/`;
      const map = new Map(
        storedEntries
          .filter(([key]) => key.startsWith(prefix))
          .map(([key, value]) => [key.slice(prefix.length), value]),
      );
      function deleteKey(key) {
        map.delete(key);
        recordChange(prefix + key, null);
      }
      return {
        get: key => map.get(key),
        has: key => map.has(key),
        keys: () => map.keys(),
        set(key, value) {
          map.set(key, value);
          recordChange(prefix + key, value);
        },
        delete: deleteKey,
        clear: () => [...map.keys()].forEach(deleteKey),
      };
    },

    /** Resolves once every earlier write is in IndexedDB. */
    flush: () => lastCommit,

    /** Ignores later writes, and resolves like `flush`. */
    close: closeStorage,

    async destroy() {
      await closeStorage();
      await clear(withObjectStore);
    },
  };
}
