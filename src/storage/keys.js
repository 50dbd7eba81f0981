export const MANIFEST_KEY = 'manifest';
export const ERROR_LOG_KEY = 'errorLog';

const PAGE_KEY_PATTERN = /^\w+\/\d+\/[01]$/;
const QUARANTINE_PREFIX = 'quarantine/';

/** `slot` is '0' or '1': a page alternates between two keys. */
export const getPageKey = (tableName, pageIndex, slot) =>
  `${tableName}/${pageIndex}/${slot}`;

export const isPageKey = key => PAGE_KEY_PATTERN.test(key);

export const getQuarantineKey = (key, time) =>
  `${QUARANTINE_PREFIX}${time}/${key}`;

export const isQuarantineKey = key => key.startsWith(QUARANTINE_PREFIX);

/** In the keychain. */
export const PIN_KEY = 'pin';

/** In `keyValueStorage`, or in the keychain while that is full. */
export const PIN_ATTEMPTS_KEY = 'pinAttempts';
