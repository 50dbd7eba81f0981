/** Returns the MMKV services, given `openFile(id, options)`. A private file is in no system backup. */
export const openStorageFiles = openFile => ({
  replicaStorages: [openFile('verso'), openFile('replica')],
  cursorStorage: openFile('cursor'),
  keyValueStorage: openFile('auxiliary', { isPrivate: true }),
});

// In each of `replicaStorages`.

export const MANIFEST_KEY = 'manifest';

const PAGE_KEY_PATTERN = /^(\w+)\/(\d+)\/[01]$/;

/** `slot` is '0' or '1': a page alternates between two keys. */
export const getPageKey = (tableName, pageIndex, slot) =>
  `${tableName}/${pageIndex}/${slot}`;

export const isPageKey = key => PAGE_KEY_PATTERN.test(key);

/** Returns `{ tableName, pageIndex }`, or null for another key. */
export function parsePageKey(key) {
  const match = PAGE_KEY_PATTERN.exec(key);
  return match && { tableName: match[1], pageIndex: Number(match[2]) };
}

/** Format 1 kept unreadable data under these keys. */
export const isQuarantineKey = key => key.startsWith('quarantine/');

/** A private file. */
export const getQuarantineFileName = time => `quarantine_${time}.txt`;

/** In `cursorStorage`. */
export const CURSOR_KEY = 'playbackCursor';

// In `keyValueStorage`.

export const LAST_COMMIT_KEY = 'lastCommitNumber';
export const ERROR_LOG_KEY = 'errorLog';

/** In the keychain. */
export const PIN_KEY = 'pin';

/** In `keyValueStorage`, or in the keychain while that is full. */
export const PIN_ATTEMPTS_KEY = 'pinAttempts';

/** In `keyValueStorage`. */
export const SCAN_CACHE_REVISION_KEY = 'scanCache/revision';
export const getScanCacheKey = chunkIndex => `scanCache/${chunkIndex}`;
