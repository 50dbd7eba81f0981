/** Implements the `secureStorage` service over the `entries` Map. */
export function createFakeSecureStorage(entries = new Map()) {
  return {
    getItem: async key => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };
}
