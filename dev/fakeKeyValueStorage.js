/** Implements one MMKV file over the `entries` Map. */
export function createFakeKeyValueStorage(entries = new Map()) {
  let compactedEntries = [];

  return {
    getString: key => entries.get(key),
    set(key, value) {
      entries.set(key, value);
    },
    delete(key) {
      entries.delete(key);
    },
    getAllKeys: () => Array.from(entries.keys()),
    trim() {
      compactedEntries = Array.from(entries.keys(), key => [
        key,
        entries.get(key),
      ]);
    },

    // The remaining members are MMKV's faults, of which it reports none.

    /** The result of a kill during a compaction, a changed byte or a lost .crc file. */
    discardAllKeys: () => entries.clear(),

    /** The result of a power loss: every write since the last compaction is undone. */
    rollBackToCompaction() {
      entries.clear();
      compactedEntries.forEach(([key, value]) => entries.set(key, value));
    },
  };
}
