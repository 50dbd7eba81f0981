import { isPageKey, MANIFEST_KEY } from './keys';

export const FORMAT_VERSION = 1;

/** Stored data that must not be overwritten. `code` is 'corrupt' or 'newer-version'. */
export class StorageReadError extends Error {
  name = 'StorageReadError';

  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

export function readJsonObject(keyValueStorage, key) {
  let value;
  try {
    value = JSON.parse(keyValueStorage.getString(key));
  } catch (error) {
    throw new StorageReadError(
      'corrupt',
      `key ${key} is absent or not JSON: ${error.message}`,
    );
  }
  if (typeof value !== 'object' || value === null) {
    throw new StorageReadError(
      'corrupt',
      `key ${key} must hold an object or array, received ${value}`,
    );
  }
  return value;
}

const isSlotString = slots =>
  typeof slots === 'string' && /^[01]*$/.test(slots);

/**
 * Returns each table's active slots as a string with one character per page, or
 * null when nothing was ever stored.
 */
export function readManifest(keyValueStorage) {
  if (keyValueStorage.getString(MANIFEST_KEY) === undefined) {
    if (keyValueStorage.getAllKeys().some(isPageKey)) {
      throw new StorageReadError(
        'corrupt',
        'page keys exist without a manifest',
      );
    }
    return null;
  }
  const { version, slotsByTable } = readJsonObject(
    keyValueStorage,
    MANIFEST_KEY,
  );
  if (version > FORMAT_VERSION) {
    throw new StorageReadError(
      'newer-version',
      `manifest version ${version} exceeds ${FORMAT_VERSION}`,
    );
  }
  if (
    version !== FORMAT_VERSION ||
    !slotsByTable ||
    !Object.values(slotsByTable).every(isSlotString)
  ) {
    throw new StorageReadError(
      'corrupt',
      'manifest has an invalid version or slotsByTable',
    );
  }
  return slotsByTable;
}

export function writeManifest(keyValueStorage, slotsByTable) {
  keyValueStorage.set(
    MANIFEST_KEY,
    JSON.stringify({ version: FORMAT_VERSION, slotsByTable }),
  );
}
