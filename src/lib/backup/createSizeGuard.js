import { formatInteger } from '../../utils/format';
import { UserError } from '../errors';
import {
  MAX_BACKUP_VALUE_COUNT,
  MAX_FILE_TEXT_LENGTH,
  MAX_TRACK_COUNT,
} from '../limits';
import { ROW_FACTORIES } from '../tables/schema';
import { getFields } from './backupFormat';

export const countStoredFields = tableName =>
  Object.keys(ROW_FACTORIES[tableName]()).length;

const createLimitError = (limit, unit) =>
  new UserError(
    `This backup is over the limit of ${formatInteger(limit)} ${unit}.`,
  );

/**
 * Bounds the memory that a restore of one backup takes. Returns a function from a
 * table's name to a function that counts one of its rows, and throws above a limit.
 */
export function createSizeGuard() {
  let valueCount = 0;
  let textLength = 0;

  return tableName => {
    const textNames = getFields(tableName)
      .filter(field => field.isText)
      .map(field => field.name);
    const fieldCount = countStoredFields(tableName);
    const maxRowCount = tableName === 'tracks' ? MAX_TRACK_COUNT : Infinity;
    let rowCount = 0;

    return row => {
      for (let index = 0; index < textNames.length; index++) {
        textLength += row[textNames[index]]?.length ?? 0;
      }
      if (++rowCount > maxRowCount) {
        throw createLimitError(maxRowCount, tableName);
      }
      valueCount += fieldCount;
      if (valueCount > MAX_BACKUP_VALUE_COUNT) {
        throw createLimitError(MAX_BACKUP_VALUE_COUNT, 'stored values');
      }
      if (textLength > MAX_FILE_TEXT_LENGTH) {
        throw createLimitError(
          MAX_FILE_TEXT_LENGTH,
          'characters of names and notes',
        );
      }
    };
  };
}
