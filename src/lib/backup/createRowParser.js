import * as v from 'valibot';
import { ROW_FACTORIES } from '../tables/schema';
import { getFields } from './backupFormat';
import {
  createRowError,
  describeInvalidValue,
  quoteText,
} from './createRowError';
import { getRowConverters } from './migrations';

/**
 * Returns a function from a file row and its index to a validated row, whose references
 * are still the file's ids. It checks field by field, because most values are absent or
 * repeat the previous row's, and `v.object` would check them all.
 */
export function createRowParser(tableName, fileVersion, indexesById) {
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
        const value =
          decode && fileValue !== null ? decode(fileValue) : fileValue;
        if (!v.is(schema, value)) {
          const problem = describeInvalidValue(names[index], schema, value);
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
