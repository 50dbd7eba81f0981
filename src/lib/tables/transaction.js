import { ROW_FACTORIES } from './schema';
import { getNextId, getPageIndex, getRow, PAGE_SIZE } from './table';

// Only the schema's fields are stored, so assigning another one throws a TypeError.
export const createRow = (tableName, fields, changes) =>
  Object.assign(
    Object.preventExtensions(ROW_FACTORIES[tableName]()),
    fields,
    changes,
  );

/**
 * Collects row changes over `baseTables`, which stays untouched. A table or page
 * is copied on its first write, so `tables` shares everything else.
 *
 * `tables` is mutable until it is committed: do not pass it to a function that
 * memoises by identity.
 */
export function createTransaction(baseTables) {
  const tables = { ...baseTables };

  function writeRow(tableName, id, row) {
    const baseTable = baseTables[tableName];
    if (tables[tableName] === baseTable) {
      tables[tableName] = baseTable.slice();
    }
    const table = tables[tableName];
    const pageIndex = getPageIndex(id);
    if (table[pageIndex] === baseTable[pageIndex]) {
      table[pageIndex] = baseTable[pageIndex]?.slice() ?? [];
    }
    table[pageIndex][id % PAGE_SIZE] = row;
    return row;
  }

  function requireRow(tableName, id) {
    const row = getRow(tables[tableName], id);
    if (row === null) {
      throw new RangeError(`table ${tableName} has no row with id ${id}`);
    }
    return row;
  }

  function insertRow(tableName, fields) {
    const row = createRow(tableName, fields);
    row.id = getNextId(tables[tableName]);
    return writeRow(tableName, row.id, row);
  }

  /** Writes nothing when every value in `changes` equals the stored one. */
  function updateRow(tableName, id, changes) {
    const row = requireRow(tableName, id);
    for (const field in changes) {
      if (changes[field] !== row[field]) {
        return writeRow(tableName, id, createRow(tableName, row, changes));
      }
    }
    return row;
  }

  /** Returns the deleted row, which `restoreRow` accepts. */
  function deleteRow(tableName, id) {
    const row = requireRow(tableName, id);
    writeRow(tableName, id, null);
    return row;
  }

  const restoreRow = (tableName, row) => writeRow(tableName, row.id, row);

  return {
    baseTables,
    tables,
    requireRow,
    insertRow,
    updateRow,
    deleteRow,
    restoreRow,
  };
}
