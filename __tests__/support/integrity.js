import { getReferencesFrom, isDangling } from '../../src/lib/tables/references';
import { TABLE_NAMES } from '../../src/lib/tables/schema';
import { getRows } from '../../src/lib/tables/table';

/** Describes each reference in `tables` whose target is absent. Weak references may dangle. */
export const findDanglingReferences = tables =>
  TABLE_NAMES.flatMap(getReferencesFrom)
    .filter(reference => !reference.isWeak)
    .flatMap(reference =>
      getRows(tables[reference.tableName], row =>
        isDangling(tables, reference, row),
      ).map(row => `${reference.tableName}[${row.id}].${reference.field}`),
    );
