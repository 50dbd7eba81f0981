// A page of rows is stored by column, as docs/data-format.md describes. The page of
// a settings slice has no schema, and is stored as it is.
import { str as computeChecksum } from 'crc-32';
import { ROW_FACTORIES, TABLE_DEFINITIONS } from '../lib/tables/schema';
import { PAGE_SIZE } from '../lib/tables/table';
import { memoizeByIdentity } from '../utils/collections';
import { StorageReadError } from './StorageReadError';

// Not an identifier, so that it cannot be the name of a field.
const CHECKSUM_KEY = '#checksum';

/** A Map from each stored field to its default value. */
const getColumnDefaults = memoizeByIdentity(
  createRow =>
    new Map(Object.entries(createRow()).filter(([field]) => field !== 'id')),
);

const omitDeletedRows = page =>
  page.includes(null) ? page.filter(Boolean) : page;

function hasOnlyValue(rows, field, value) {
  for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex--) {
    if (rows[rowIndex][field] !== value) {
      return false;
    }
  }
  return true;
}

function copyColumn(rows, field, values) {
  for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex--) {
    values[rowIndex] = rows[rowIndex][field];
  }
  return values;
}

/** Returns the JSON text of `page`. */
export function encodePage(tableName, page) {
  const createRow = ROW_FACTORIES[tableName];
  if (createRow === undefined) {
    return JSON.stringify(page);
  }
  const rows = omitDeletedRows(page);
  const values = page.map(row => row && row.id);
  const members = [`"id":${JSON.stringify(values)}`];
  // Every column reuses this array: Hermes overwrites an element far faster than it adds one.
  values.length = rows.length;
  const { checksumFields } = TABLE_DEFINITIONS[tableName];
  let checksum;
  getColumnDefaults(createRow).forEach((defaultValue, field) => {
    if (!hasOnlyValue(rows, field, defaultValue)) {
      const columnJson = JSON.stringify(copyColumn(rows, field, values));
      members.push(`"${field}":${columnJson}`);
      if (checksumFields?.includes(field)) {
        checksum = computeChecksum(columnJson, checksum);
      }
    }
  });
  if (checksum !== undefined) {
    members.push(`"${CHECKSUM_KEY}":${checksum}`);
  }
  return `{${members.join(',')}}`;
}

function assignColumn(rows, field, values, defaultValue) {
  for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex--) {
    // Skipping a default lets the rows share one string in place of a copy each.
    if (values[rowIndex] !== defaultValue) {
      rows[rowIndex][field] = values[rowIndex];
    }
  }
}

/**
 * Takes the parsed text of `encodePage`. Throws a StorageReadError unless its
 * columns fit the schema and each other.
 */
export function decodePage(tableName, pageIndex, storedPage) {
  const createRow = ROW_FACTORIES[tableName];
  if (createRow === undefined) {
    return storedPage;
  }
  const createColumnError = field =>
    new StorageReadError(
      'corrupt',
      `page ${pageIndex} of ${tableName} has an invalid column ${field}`,
    );
  if (!Array.isArray(storedPage.id)) {
    throw createColumnError('id');
  }
  const firstId = pageIndex * PAGE_SIZE;
  const page = storedPage.id.map((id, rowIndex) => {
    if (id === null) {
      return null;
    }
    if (id !== firstId + rowIndex) {
      throw createColumnError('id');
    }
    const row = createRow();
    row.id = id;
    return row;
  });

  const rows = omitDeletedRows(page);
  const defaults = getColumnDefaults(createRow);
  Object.keys(storedPage).forEach(field => {
    if (field === 'id' || field === CHECKSUM_KEY) {
      return;
    }
    const values = storedPage[field];
    if (
      !defaults.has(field) ||
      !Array.isArray(values) ||
      values.length !== rows.length
    ) {
      throw createColumnError(field);
    }
    assignColumn(rows, field, values, defaults.get(field));
  });
  return page;
}
