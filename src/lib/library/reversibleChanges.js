import { isShallowEqual } from '../../utils/collections';
import { getNextId, getRow } from '../tables/table';
import { updateAlbumSummary } from './albumSummary';
import { getTrackAlbum } from './overrides';

const FIELDS_BY_TABLE_NAME = {
  albums: ['manualScore', 'manualScoreImported'],
  tracks: ['rating', 'ratedAt'],
};

function readFields(tables, { tableName, id }) {
  const row = getRow(tables[tableName], id);
  return Object.fromEntries(
    FIELDS_BY_TABLE_NAME[tableName].map(field => [field, row?.[field]]),
  );
}

/**
 * Runs `applyChange`, which sets the rating or the override of `target`
 * (`{ tableName, id }`), and returns the argument of `revertChange`.
 */
export function recordChange({ tables }, target, applyChange) {
  const oldFields = readFields(tables, target);
  const startEventId = getNextId(tables.timelineEvents);
  applyChange();
  return {
    ...target,
    oldFields,
    newFields: readFields(tables, target),
    startEventId,
    endEventId: getNextId(tables.timelineEvents),
  };
}

export const isChangeCurrent = (tables, change) =>
  isShallowEqual(readFields(tables, change), change.newFields);

/** Restores the old value and deletes the events of `change`, unless the value has changed again. */
export function revertChange(transaction, change) {
  const { tables } = transaction;
  if (!isChangeCurrent(tables, change)) {
    return;
  }
  const { tableName, id, oldFields, startEventId, endEventId } = change;
  for (let eventId = startEventId; eventId < endEventId; eventId++) {
    transaction.deleteRow('timelineEvents', eventId);
  }
  const row = transaction.updateRow(tableName, id, oldFields);
  if (tableName === 'tracks') {
    updateAlbumSummary(transaction, getTrackAlbum(tables, row).id, null);
  }
}
