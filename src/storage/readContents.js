// Reads tables and settings through a reader of a replica or of a snapshot.
import { createEmptyTables, TABLE_NAMES } from '../lib/tables/schema';
import { migrateSettings } from './migrations/migrations';
import { StorageReadError } from './StorageReadError';

/** A task that returns the pages of a table. A table that was never stored is empty. */
export function* readTable(reader, tableName) {
  const pageCount = reader.getPageCount(tableName);
  const pages = pageCount === 0 ? createEmptyTables()[tableName] : [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    yield;
    pages.push(reader.readPage(tableName, pageIndex));
  }
  return pages;
}

/** Returns the `persisted` field of each of `sliceNames` that has one stored. */
export function readSettings(reader, sliceNames) {
  const entries = sliceNames
    .filter(name => reader.getPageCount(name) > 0)
    .map(name => [name, reader.readPage(name, 0)])
    .filter(([, page]) => page !== null);
  return migrateSettings(Object.fromEntries(entries), reader.version);
}

/** Wraps `reader` so that a damaged page reads as null. */
const createTolerantReader = reader => ({
  ...reader,
  readPage(name, pageIndex) {
    try {
      return reader.readPage(name, pageIndex);
    } catch (error) {
      if (error instanceof StorageReadError) {
        return null;
      }
      throw error;
    }
  },
});

/**
 * A task that returns `{ tables, settings, isComplete }`. A damaged page of a table
 * is null. Damaged settings are left out, and do not make the result incomplete.
 */
export function* readContents(reader, sliceNames = []) {
  const tolerantReader = createTolerantReader(reader);
  const tables = {};
  for (const tableName of TABLE_NAMES) {
    tables[tableName] = yield* readTable(tolerantReader, tableName);
  }
  return {
    tables,
    settings: readSettings(tolerantReader, sliceNames),
    isComplete: Object.values(tables).every(pages => !pages.includes(null)),
  };
}
