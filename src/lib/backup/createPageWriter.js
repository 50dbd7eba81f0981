import * as v from 'valibot';
import { getReferencesFrom, isDangling } from '../tables/references';
import { ROW_DEFAULTS } from '../tables/schema';
import { getFields } from './backupFormat';
import {
  createRowError,
  describeInvalidValue,
  describeMissingTarget,
} from './createRowError';
import { assertRowCount } from './tableRules';

// Other readers of an album expect a string as `artworkUri`, and its score.
const adaptAlbumFields = fields => [
  ...fields.map(field =>
    field.name === 'artworkUri' ? { ...field, nullJson: '""' } : field,
  ),
  { name: 'computedScore', presence: 'optional', schema: v.number('a number') },
];

/** A column remembers its last member, since most values repeat the previous row's. */
function createColumns(tableName) {
  const fields = getFields(tableName);
  return (tableName === 'albums' ? adaptAlbumFields(fields) : fields).map(
    (field, index) => ({
      name: field.name,
      // The first field is never sparse.
      prefix: `${index === 0 ? ',{' : ','}"${field.name}":`,
      schema: field.storedSchema ?? field.schema,
      stringify: field.stringify ?? JSON.stringify,
      nullJson: field.nullJson ?? 'null',
      isRequired: field.presence === 'required',
      omittedValue:
        field.presence === 'sparse'
          ? ROW_DEFAULTS[tableName][field.name]
          : undefined,
      lastValue: undefined,
      lastMember: '',
    }),
  );
}

/**
 * Returns a function from each page of a table, in order, to the JSON of its rows, each
 * after a comma. It throws a UserError for a row that a restore would refuse. Hermes
 * appends to a string twice as fast as it builds and stringifies objects.
 */
export function createPageWriter(tables, tableName) {
  const columns = createColumns(tableName);
  // A row that a weak reference leaves out needs no further check.
  const references = getReferencesFrom(tableName).sort(
    (left, right) => Boolean(right.isWeak) - Boolean(left.isWeak),
  );
  let rowCount = 0;

  function formatMember(column, value, row) {
    if (value === column.omittedValue) {
      return '';
    }
    if (value === null && !column.isRequired) {
      return column.prefix + column.nullJson;
    }
    if (!v.is(column.schema, value)) {
      const problem = describeInvalidValue(column.name, column.schema, value);
      throw createRowError(tableName, row, rowCount, problem);
    }
    return column.prefix + column.stringify(value);
  }

  function isIncluded(row) {
    for (let index = 0; index < references.length; index++) {
      const reference = references[index];
      if (isDangling(tables, reference, row)) {
        if (reference.isWeak) {
          return false;
        }
        throw createRowError(
          tableName,
          row,
          rowCount,
          describeMissingTarget(reference, row),
        );
      }
    }
    return true;
  }

  return page => {
    let json = '';
    for (let rowIndex = 0; rowIndex < page.length; rowIndex++) {
      const row = page[rowIndex];
      if (row === null || !isIncluded(row)) {
        continue;
      }
      for (let index = 0; index < columns.length; index++) {
        const column = columns[index];
        const value = row[column.name] ?? null;
        if (value !== column.lastValue) {
          column.lastMember = formatMember(column, value, row);
          column.lastValue = value;
        }
        json += column.lastMember;
      }
      json += '}';
      rowCount += 1;
    }
    assertRowCount(tableName, rowCount);
    return json;
  };
}
