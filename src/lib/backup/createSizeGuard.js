import { formatInteger } from '../../utils/format';
import { UserError } from '../errors';
import {
  MAX_BACKUP_TEXT_LENGTH,
  MAX_BACKUP_WEIGHT,
  MAX_TRACK_COUNT,
} from '../limits';
import { getFields } from './backupFormat';

// Weights estimate heap use. They are part of the file format: raising one would
// refuse backups that an earlier release wrote.
const ROW_WEIGHTS = {
  albums: 30,
  tracks: 27,
  notes: 6,
  artists: 5,
  playEvents: 4,
  playlistItems: 4,
};
const DEFAULT_ROW_WEIGHT = 10;
export const UNWEIGHTED_TEXT_LENGTH = 20_000_000;
const CHARACTER_WEIGHT = 0.15;

export const getRowWeight = tableName =>
  ROW_WEIGHTS[tableName] ?? DEFAULT_ROW_WEIGHT;

export const getTextWeight = textLength =>
  textLength > UNWEIGHTED_TEXT_LENGTH
    ? (textLength - UNWEIGHTED_TEXT_LENGTH) * CHARACTER_WEIGHT
    : 0;

const createLimitError = (limit, unit) =>
  new UserError(
    `This backup is over the limit of ${formatInteger(limit)} ${unit}.`,
  );

function assertContentSize(totalRowWeight, textLength) {
  if (textLength > MAX_BACKUP_TEXT_LENGTH) {
    throw createLimitError(
      MAX_BACKUP_TEXT_LENGTH,
      'characters of names and notes',
    );
  }
  if (totalRowWeight + getTextWeight(textLength) > MAX_BACKUP_WEIGHT) {
    throw new UserError(
      'This backup is over the limit for tracks, notes and history together.',
    );
  }
}

/**
 * Bounds the memory that a restore of one backup takes. Returns a function from a
 * table's name to a function that counts one of its rows, and throws above a limit.
 */
export function createSizeGuard(fileVersion) {
  // Version 1 was written with a limit on tracks only.
  const hasContentLimits = fileVersion > 1;
  let totalRowWeight = 0;
  let textLength = 0;

  return tableName => {
    const textNames = getFields(tableName)
      .filter(field => field.isText)
      .map(field => field.name);
    const rowWeight = getRowWeight(tableName);
    const maxRowCount = tableName === 'tracks' ? MAX_TRACK_COUNT : Infinity;
    let rowCount = 0;

    return row => {
      if (++rowCount > maxRowCount) {
        throw createLimitError(maxRowCount, tableName);
      }
      for (let index = 0; index < textNames.length; index++) {
        textLength += row[textNames[index]]?.length ?? 0;
      }
      totalRowWeight += rowWeight;
      if (hasContentLimits) {
        assertContentSize(totalRowWeight, textLength);
      }
    };
  };
}
