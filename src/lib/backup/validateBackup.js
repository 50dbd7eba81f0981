import * as v from 'valibot';
import { formatInteger } from '../../utils/format';
import { scaleProgress } from '../../utils/tasks';
import { UserError } from '../errors';
import { MAX_TRACK_COUNT } from '../limits';
import { getReferencesFrom, getTargetId } from '../tables/references';
import { ROW_FACTORIES } from '../tables/schema';
import { getFields, TABLE_FORMATS } from './backupFormat';
import { createRowError, quoteText } from './createRowError';
import { TIME } from './fieldTypes';
import { mapTables } from './mapTables';
import { getRowConverters, isTableRequired } from './migrations';

// Joins are resolved by recursion, so a longer chain could overflow the stack.
const MAX_JOIN_DEPTH = 500;

function getFileRows(backup, tableName) {
  const value = backup.tables?.[tableName];
  const { isSingleRow } = TABLE_FORMATS[tableName];
  if (value === undefined && !isTableRequired(backup.version, tableName)) {
    return isSingleRow ? [{}] : [];
  }
  const rows = isSingleRow && value ? [value] : value;
  if (!Array.isArray(rows)) {
    throw new UserError(
      `This backup is incomplete: its “${tableName}” table is missing.`,
    );
  }
  if (tableName === 'tracks' && rows.length > MAX_TRACK_COUNT) {
    throw new UserError(
      `This backup has ${formatInteger(rows.length)} tracks, over the limit of ${formatInteger(MAX_TRACK_COUNT)}.`,
    );
  }
  return rows;
}

function describeInvalidValue({ name, schema, decode }, fileValue) {
  if (fileValue === null) {
    return `has no ${name}`;
  }
  const { issues } = v.safeParse(
    schema,
    decode ? decode(fileValue) : fileValue,
  );
  const valueSuffix = typeof fileValue === 'number' ? ` (${fileValue})` : '';
  return `has an invalid ${name} value${valueSuffix}. It must be ${issues[0].message}`;
}

/**
 * Returns a mapper from a file row to a validated row. It checks field by field, because
 * most values are absent or repeat the previous row's, and `v.object` would check them all.
 */
function createRowParser(tableName, fileVersion, indexesById) {
  const converters = getRowConverters(fileVersion, tableName);
  const createRow = ROW_FACTORIES[tableName];
  const fields = getFields(tableName);
  const names = fields.map(field => field.name);
  const requiredFlags = fields.map(field => field.presence === 'required');
  const hasId = names.includes('id');
  const lastFileValues = fields.map(() => null);
  const lastValues = fields.map(() => null);

  return (fileRow, rowIndex) => {
    if (typeof fileRow !== 'object' || fileRow === null) {
      throw createRowError(tableName, fileRow, rowIndex, 'is damaged');
    }
    for (let index = 0; index < converters.length; index++) {
      fileRow = converters[index](fileRow);
    }
    const row = createRow();
    for (let index = 0; index < names.length; index++) {
      const fileValue = fileRow[names[index]] ?? null;
      if (fileValue === null && !requiredFlags[index]) {
        continue;
      }
      if (fileValue === null || fileValue !== lastFileValues[index]) {
        const { schema, decode } = fields[index];
        const value = decode ? decode(fileValue) : fileValue;
        if (!v.is(schema, value)) {
          const problem = describeInvalidValue(fields[index], fileValue);
          throw createRowError(tableName, fileRow, rowIndex, problem);
        }
        lastFileValues[index] = fileValue;
        lastValues[index] = value;
      }
      row[names[index]] = lastValues[index];
    }
    if (hasId) {
      if (indexesById.has(row.id)) {
        const problem = `has a duplicate id, ${quoteText(row.id)}`;
        throw createRowError(tableName, row, rowIndex, problem);
      }
      indexesById.set(row.id, rowIndex);
    }
    row.id = rowIndex;
    return row;
  };
}

/** Returns a mapper that replaces, in place, each reference with its target's index. */
function createReferenceResolver(tableName, indexesByTable) {
  const references = getReferencesFrom(tableName);
  return row => {
    references.forEach(reference => {
      const { field, targetName } = reference;
      if (getTargetId(reference, row) === null) {
        return;
      }
      const targetIndex = indexesByTable[targetName].get(row[field]);
      if (targetIndex === undefined) {
        const targetLabel = TABLE_FORMATS[targetName].rowLabel.toLowerCase();
        const problem = `refers to ${targetLabel} ${quoteText(row[field])}, which is missing from the backup`;
        throw createRowError(tableName, row, row.id, problem);
      }
      row[field] = targetIndex;
    });
    return row;
  };
}

function assertAcyclicJoins(rowsByTable, tableName, fieldName) {
  const rows = rowsByTable[tableName];
  rows.forEach(row => {
    let depth = 0;
    for (let id = row[fieldName]; id !== null; id = rows[id][fieldName]) {
      depth += 1;
      if (depth > MAX_JOIN_DEPTH) {
        const problem = `is joined to other ${tableName} in a loop, or more than ${MAX_JOIN_DEPTH} times over`;
        throw createRowError(tableName, row, row.id, problem);
      }
    }
  });
}

function assertNoteTargets({ notes }) {
  const note = notes.find(
    ({ trackId, albumId }) => (trackId === null) === (albumId === null),
  );
  if (note !== undefined) {
    const problem = 'must belong to either one track or one album';
    throw createRowError('notes', note, note.id, problem);
  }
}

/**
 * A task that checks the result of `parseBackup` without changing it, and returns
 * `{ createdAt, rowsByTable }`. The rows have every stored field, and their indexes
 * as ids. It throws a UserError that names the first fault.
 */
export function* validateBackup(backup) {
  const createdAt = TIME.decode(backup.createdAt);
  if (!v.is(TIME.schema, createdAt)) {
    throw new UserError('This backup has no valid date.');
  }
  const fileRowsByTable = {};
  const indexesByTable = {};
  Object.keys(TABLE_FORMATS).forEach(tableName => {
    fileRowsByTable[tableName] = getFileRows(backup, tableName);
    indexesByTable[tableName] = new Map();
  });

  const parsedRowsByTable = yield* scaleProgress(
    mapTables(fileRowsByTable, tableName =>
      createRowParser(tableName, backup.version, indexesByTable[tableName]),
    ),
    0,
    0.85,
  );
  const rowsByTable = yield* scaleProgress(
    mapTables(parsedRowsByTable, tableName =>
      createReferenceResolver(tableName, indexesByTable),
    ),
    0.85,
    1,
  );
  assertAcyclicJoins(rowsByTable, 'artists', 'joinedArtistId');
  assertAcyclicJoins(rowsByTable, 'albums', 'joinedAlbumId');
  assertNoteTargets(rowsByTable);
  return { createdAt, rowsByTable };
}
