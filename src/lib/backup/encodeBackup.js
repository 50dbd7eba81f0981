import { getReferencesFrom, isDangling } from '../tables/references';
import { ROW_DEFAULTS } from '../tables/schema';
import { getRows } from '../tables/table';
import { BACKUP_FORMAT, getFields, TABLE_FORMATS } from './backupFormat';
import { TIME } from './fieldTypes';
import { mapTables } from './mapTables';
import { BACKUP_VERSION } from './migrations';

/** Returns a function from a stored row to a file row, or to null for a row that is left out. */
function createRowEncoder(tables, tableName) {
  const weakReferences = getReferencesFrom(tableName).filter(
    reference => reference.isWeak,
  );
  const fields = getFields(tableName).map(field => ({
    name: field.name,
    omittedValue:
      field.presence === 'sparse'
        ? ROW_DEFAULTS[tableName][field.name]
        : undefined,
    encode: field.encode,
  }));

  return row => {
    if (weakReferences.some(reference => isDangling(tables, reference, row))) {
      return null;
    }
    const fileRow = {};
    for (let fieldIndex = 0; fieldIndex < fields.length; fieldIndex++) {
      const { name, omittedValue, encode } = fields[fieldIndex];
      const value = row[name];
      if (value === omittedValue) {
        continue;
      }
      fileRow[name] = encode && value !== null ? encode(value) : value;
    }
    if (tableName === 'albums') {
      fileRow.artworkUri ??= '';
      fileRow.computedScore = row.computedScore;
    }
    return fileRow;
  };
}

/** A task that returns the JSON value of a backup of `tables`. */
export function* encodeBackup(tables, createdAt) {
  const rowsByTable = {};
  for (const tableName of Object.keys(TABLE_FORMATS)) {
    yield 0;
    rowsByTable[tableName] = getRows(tables[tableName]);
  }
  const fileRowsByTable = yield* mapTables(rowsByTable, tableName =>
    createRowEncoder(tables, tableName),
  );
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: TIME.encode(createdAt),
    tables: Object.fromEntries(
      Object.entries(fileRowsByTable).map(([tableName, fileRows]) => [
        tableName,
        TABLE_FORMATS[tableName].isSingleRow
          ? fileRows[0]
          : fileRows.filter(Boolean),
      ]),
    ),
  };
}
