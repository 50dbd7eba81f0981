import { version2 } from './version2';

/**
 * In order. Each converts what the version before it stored, with any of:
 *
 * - `migratePage(storedPage, tableName)`, for the columns of a replica or snapshot;
 * - `migrateSettings(settings)`, for the `persisted` fields by slice name;
 * - `migrateKeys(services)`, for values outside the commits.
 *
 * The result is stored by an ordinary commit, so an interrupted migration starts again.
 */
const MIGRATIONS = [version2];

export const FORMAT_VERSION = MIGRATIONS[MIGRATIONS.length - 1].version;

const createMigrator = stepName => (input, storedVersion, argument) =>
  MIGRATIONS.reduce(
    (value, migration) =>
      migration.version > storedVersion
        ? (migration[stepName]?.(value, argument) ?? value)
        : value,
    input,
  );

export const migratePage = createMigrator('migratePage');
export const migrateSettings = createMigrator('migrateSettings');
export const migrateKeys = createMigrator('migrateKeys');
