// An .m3u file does not name its code page, so each non-ASCII letter of one that is
// not UTF-8 is read as U+FFFD. Matching treats that character as a wildcard.
import { forEachInBatches } from '../../utils/tasks';
import { getRowsInBatches } from '../tables/table';

const WILDCARD = '\ufffd';
const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;
// The text between path separators, numbers, dashes and dots.
const NAME_PATTERN = /[^/\d.\- ]+(?: [^/\d.\- ]+)*/g;
const NAME_FIELDS = {
  artists: ['name'],
  albums: ['title'],
  tracks: ['title', 'path'],
};

export const hasWildcard = ({ path, label }) =>
  (path + label).includes(WILDCARD);

/** A task that returns a Map from each masked name to its name, or to null if several fit. */
function* indexNames(tables) {
  const namesByMask = new Map();
  function addName(name) {
    const mask = name.replace(NON_ASCII_PATTERN, WILDCARD).toLowerCase();
    // Without an ASCII letter, a mask would match on length alone.
    if (mask.includes(WILDCARD) && /[a-z]/.test(mask)) {
      const isUnique =
        !namesByMask.has(mask) ||
        namesByMask.get(mask)?.toLowerCase() === name.toLowerCase();
      namesByMask.set(mask, isUnique ? name : null);
    }
  }
  for (const [tableName, fields] of Object.entries(NAME_FIELDS)) {
    yield* forEachInBatches(yield* getRowsInBatches(tables[tableName]), row =>
      fields
        .filter(field => row[field]?.search(NON_ASCII_PATTERN) >= 0)
        .forEach(field =>
          row[field].normalize('NFC').match(NAME_PATTERN).forEach(addName),
        ),
    );
  }
  return namesByMask;
}

/** A task that returns `entry => entry`, with each wildcard name replaced by the one library name that fits. */
export function* createWildcardResolver(tables) {
  const namesByMask = yield* indexNames(tables);
  const resolveText = text =>
    text.replace(
      NAME_PATTERN,
      name => namesByMask.get(name.toLowerCase()) ?? name,
    );
  return entry => ({
    ...entry,
    path: resolveText(entry.path),
    label: resolveText(entry.label),
  });
}
