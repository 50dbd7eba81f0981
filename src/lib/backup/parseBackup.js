import * as v from 'valibot';
import { UserError } from '../errors';
import {
  peekCharacter,
  readItems,
  readMembers,
  readValue,
} from '../files/jsonReader';
import { BACKUP_FORMAT, TABLE_FORMATS } from './backupFormat';
import { createRowCollector } from './createRowCollector';
import { TIME } from './fieldTypes';
import { BACKUP_VERSION } from './migrations';

const HEADER_KEYS = ['format', 'version', 'createdAt'];

const FOREIGN_FILE_MESSAGE = 'This file isn’t a Verso backup.';
const DAMAGED_FILE_MESSAGE =
  'This file is incomplete or damaged. It may have been cut short while it was copied.';

// Members can come in any order. With more unknown content than this before its
// `format`, a file is foreign.
const MAX_UNKNOWN_MEMBER_COUNT = 20;
const MAX_UNKNOWN_VALUE_LENGTH = 2 ** 15;

function assertSupportedVersion(version) {
  if (!Number.isInteger(version) || version < 1) {
    throw new UserError('This backup has no valid version number.');
  }
  if (version > BACKUP_VERSION) {
    throw new UserError(
      'This backup is from a newer version of Verso. Update the app to restore it.',
    );
  }
}

/** A task that assigns the members of `header`, and passes the tables to `collector`. */
function* readDocument(input, header, collector) {
  let unknownMemberCount = 0;

  function* skipMember() {
    if (header.format === undefined) {
      if (++unknownMemberCount > MAX_UNKNOWN_MEMBER_COUNT) {
        throw new UserError(FOREIGN_FILE_MESSAGE);
      }
      yield* readValue(input, MAX_UNKNOWN_VALUE_LENGTH);
    } else if ((yield* peekCharacter(input)) === '[') {
      yield* readItems(input, () => []);
    } else {
      yield* readValue(input);
    }
  }

  function* readTable(tableName) {
    const format =
      Object.keys(TABLE_FORMATS).includes(tableName) &&
      TABLE_FORMATS[tableName];
    const character = yield* peekCharacter(input);
    if (format && !format.isSingleRow && character === '[') {
      yield* readItems(input, collector.openTable(tableName));
    } else if (format && format.isSingleRow && character === '{') {
      yield* collector.openTable(tableName)([yield* readValue(input)]);
    } else {
      yield* skipMember();
    }
  }

  function* readMember(key) {
    if (key === 'tables' && (yield* peekCharacter(input)) === '{') {
      yield* readMembers(input, readTable);
    } else if (HEADER_KEYS.includes(key)) {
      header[key] = yield* readValue(input, MAX_UNKNOWN_VALUE_LENGTH);
      if (key === 'format' && header.format !== BACKUP_FORMAT) {
        throw new UserError(FOREIGN_FILE_MESSAGE);
      }
      if (header.format !== undefined && header.version !== undefined) {
        assertSupportedVersion(header.version);
        yield* collector.setVersion(header.version);
      }
    } else {
      yield* skipMember();
    }
  }

  yield* readMembers(input, readMember);
  const nextCharacter = yield* peekCharacter(input);
  if (nextCharacter !== '') {
    throw new SyntaxError(
      `expected the end of the JSON document, received '${nextCharacter}'`,
    );
  }
}

/**
 * A task that reads the text window `input`, and returns `{ createdAt, rowsByTable }`.
 * The rows have every stored field, and their indexes as ids. It throws a UserError
 * that names the first fault.
 */
export function* parseBackup(input) {
  if ((yield* peekCharacter(input)) === '') {
    throw new UserError('This file is empty.');
  }
  const header = {};
  const collector = createRowCollector();
  try {
    yield* readDocument(input, header, collector);
  } catch (cause) {
    const message = header.format ? DAMAGED_FILE_MESSAGE : FOREIGN_FILE_MESSAGE;
    throw cause.name === 'SyntaxError'
      ? new UserError(message, { cause })
      : cause;
  }
  if (header.format === undefined) {
    throw new UserError(FOREIGN_FILE_MESSAGE);
  }
  assertSupportedVersion(header.version);
  const createdAt = TIME.decode(header.createdAt);
  if (!v.is(TIME.schema, createdAt)) {
    throw new UserError('This backup has no valid date.');
  }
  return { createdAt, rowsByTable: yield* collector.finishTables() };
}
