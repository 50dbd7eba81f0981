import * as v from 'valibot';
import { getReferencesFrom, isDangling } from '../tables/references';
import { ROW_DEFAULTS } from '../tables/schema';
import { getRow } from '../tables/table';
import { getFields } from './backupFormat';
import {
  createRowError,
  describeInvalidValue,
  describeMissingTarget,
} from './createRowError';

const MAX_CACHED_VALUE_COUNT = 1024;

// Other readers of an album expect a string as `artworkUri`, and its score.
const adaptAlbumFields = fields => [
  ...fields.map(field =>
    field.name === 'artworkUri' ? { ...field, nullJson: '""' } : field,
  ),
  { name: 'computedScore', presence: 'optional', schema: v.number('a number') },
];

/** A column caches its JSON members, since most values repeat, often the previous row's. */
function createColumns(tableName) {
  const fields = getFields(tableName);
  return (tableName === 'albums' ? adaptAlbumFields(fields) : fields).map(
    (field, index) => ({
      name: field.name,
      // The first field is never sparse.
      prefix: `${index === 0 ? ',{' : ','}"${field.name}":`,
      schema: field.schema,
      stringify: field.stringify,
      membersByValue: new Map(),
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
export function createPageWriter(tables, tableName, countRow) {
  const columns = createColumns(tableName);
  // A row that a weak reference leaves out needs no further check.
  const references = getReferencesFrom(tableName).sort(
    (left, right) => Boolean(right.isWeak) - Boolean(left.isWeak),
  );
  const targetTables = references.map(({ targetName }) => tables[targetName]);
  let rowCount = 0;

  function formatValue(column, value, row) {
    if (value === null && !column.isRequired) {
      return column.nullJson;
    }
    if (!v.is(column.schema, value)) {
      const problem = describeInvalidValue(column.name, column.schema, value);
      throw createRowError(tableName, row, rowCount, problem);
    }
    return JSON.stringify(value);
  }

  function formatMember(column, value, row) {
    if (column.stringify !== undefined && value !== null) {
      return column.prefix + column.stringify(value);
    }
    const { membersByValue } = column;
    let member = membersByValue.get(value);
    if (member === undefined) {
      member = column.prefix + formatValue(column, value, row);
      if (membersByValue.size < MAX_CACHED_VALUE_COUNT) {
        membersByValue.set(value, member);
      }
    }
    return member;
  }

  function isIncluded(row) {
    for (let index = 0; index < references.length; index++) {
      const reference = references[index];
      const id = row[reference.field];
      // The first two conditions are a fast path around `isDangling`.
      if (
        id !== null &&
        getRow(targetTables[index], id) === null &&
        isDangling(tables, reference, row)
      ) {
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
        if (value === column.omittedValue) {
          continue;
        }
        if (value !== column.lastValue) {
          column.lastMember = formatMember(column, value, row);
          column.lastValue = value;
        }
        json += column.lastMember;
      }
      json += '}';
      rowCount += 1;
      countRow(row);
    }
    return json;
  };
}
