import { version2 } from './version2';

/**
 * In order; each leads from the previous version to its own. They work row by
 * row, because a file is never in memory as a whole.
 *
 * - `addsTable(tableName)` is true for a table that the previous version lacks.
 * - `rowConverters` maps a table's name to a function from its previous file row
 *   to its new one. The row is an object, and has not been validated yet.
 */
const MIGRATIONS = [version2];

export const BACKUP_VERSION = MIGRATIONS.length + 1;

const getPendingMigrations = fileVersion => MIGRATIONS.slice(fileVersion - 1);

/** Whether a file of `fileVersion` must hold the table. Any other reads as empty. */
export const isTableRequired = (fileVersion, tableName) =>
  !getPendingMigrations(fileVersion).some(({ addsTable }) =>
    addsTable(tableName),
  );

/** Returns the functions that migrate a row of `fileVersion`, in order. */
export const getRowConverters = (fileVersion, tableName) =>
  getPendingMigrations(fileVersion).flatMap(
    ({ rowConverters }) => rowConverters[tableName] ?? [],
  );
