import { formatInteger } from '../utils/format';
import { UserError } from './errors';

// `npm run bench:limits` runs files at these limits within a 512 MB heap.
export const MAX_TRACK_COUNT = 150_000;
// The sum of the row and text weights in backup/createSizeGuard.js.
export const MAX_BACKUP_WEIGHT = 8_000_000;
export const MAX_BACKUP_TEXT_LENGTH = 30_000_000;
// The names and notes of an import.
export const MAX_FILE_TEXT_LENGTH = 20_000_000;
export const MAX_FILE_SIZE_MB = 256;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_SIZE_MB * 2 ** 20;
// Decoding and parsing one block of a file fits a time slice.
export const READ_BLOCK_BYTE_COUNT = 64 * 1024;
export const MAX_NOTE_LENGTH = 20_000;
export const MAX_NAME_LENGTH = 300;
export const MAX_RULE_COUNT = 20;
export const MAX_RULE_VALUE = 99_999;

/** Returns the user-facing message for an invalid name or title, or null. */
export function getNameError(name) {
  if (name.trim() === '') {
    return 'This can’t be empty.';
  }
  return name.trim().length > MAX_NAME_LENGTH
    ? `Use at most ${MAX_NAME_LENGTH} characters.`
    : null;
}

/** Returns the user-facing message for an over-long note, or null. */
export function getNoteError(body) {
  return body.length > MAX_NOTE_LENGTH
    ? `A note can hold at most ${formatInteger(MAX_NOTE_LENGTH)} characters.`
    : null;
}

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new UserError(`The file is over the ${MAX_FILE_SIZE_MB} MB limit.`);
  }
}

export function assertTrackCount(trackCount) {
  if (trackCount > MAX_TRACK_COUNT) {
    throw new UserError(
      `Your library would have ${formatInteger(trackCount)} tracks, over the limit of ${formatInteger(MAX_TRACK_COUNT)}. Missing tracks count too, until you remove them for good. Nothing was changed.`,
    );
  }
}
