import { UserError } from '../errors';
import { assertFileSize } from '../limits';
import { BACKUP_FORMAT } from './backupFormat';
import { BACKUP_VERSION } from './migrations';

const FOREIGN_FILE_MESSAGE = 'This file isn’t a Verso backup.';

function describeSyntaxError(text) {
  if (!/\S/.test(text)) {
    return 'This file is empty.';
  }
  return /^\s*\{\s*"/.test(text)
    ? 'This file is incomplete or damaged. It may have been cut short while it was copied.'
    : FOREIGN_FILE_MESSAGE;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new UserError(describeSyntaxError(text), { cause });
  }
}

/** Returns the JSON value of `text`. Throws a UserError unless its format and version are supported. */
export function parseBackup(text) {
  assertFileSize(text.length);
  const backup = parseJson(text);
  if (backup?.format !== BACKUP_FORMAT) {
    throw new UserError(FOREIGN_FILE_MESSAGE);
  }
  if (
    !Number.isInteger(backup.version) ||
    backup.version < 1 ||
    backup.version > BACKUP_VERSION
  ) {
    throw new UserError(
      typeof backup.version === 'number' && backup.version > BACKUP_VERSION
        ? 'This backup is from a newer version of Verso. Update the app to restore it.'
        : 'This backup has no valid version number.',
    );
  }
  return backup;
}
