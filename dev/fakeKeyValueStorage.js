/** Implements the `keyValueStorage` service over the `entries` Map. */
export function createFakeKeyValueStorage(entries = new Map()) {
  return {
    getString: key => entries.get(key),
    set(key, value) {
      entries.set(key, value);
    },
    delete(key) {
      entries.delete(key);
    },
    getAllKeys: () => Array.from(entries.keys()),
    trim() {},
  };
}
