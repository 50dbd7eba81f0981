import { isShallowEqual } from '../../utils/collections';
import { clearRegainedTie, revertTies } from '../rankings/tieWrites';
import { getNextId, getRow } from '../tables/table';
import { updateAlbumSummary } from './albumSummary';
import { getTrackAlbum } from './overrides';

const FIELDS_BY_TABLE_NAME = {
  // A joined album shows its target's override, so a join outdates a change.
  albums: ['manualScore', 'manualScoreImported', 'joinedAlbumId'],
  tracks: ['rating', 'ratedAt'],
};

function readFields(tables, { tableName, id }) {
  const row = getRow(tables[tableName], id);
  return Object.fromEntries(
    FIELDS_BY_TABLE_NAME[tableName].map(field => [field, row?.[field]]),
  );
}

/** By entity, the rows whose score depends on the target. */
function getScoredRows({ tables, requireRow }, { tableName, id }) {
  const row = requireRow(tableName, id);
  return tableName === 'tracks'
    ? { track: row, album: getTrackAlbum(tables, row) }
    : { album: row };
}

/**
 * Runs `applyChange`, which sets the rating or the override of `target`
 * (`{ tableName, id }`), and returns the argument of `revertChange`.
 */
export function recordChange(transaction, target, applyChange) {
  const { tables } = transaction;
  const oldRows = getScoredRows(transaction, target);
  const oldFields = readFields(tables, target);
  const startEventId = getNextId(tables.timelineEvents);
  applyChange();
  const tieChanges = Object.entries(oldRows).map(([entity, oldRow]) =>
    clearRegainedTie(transaction, entity, oldRow),
  );
  return {
    ...target,
    tieChanges,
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
  change.tieChanges.forEach(tieChange => revertTies(transaction, tieChange));
  const row = transaction.updateRow(tableName, id, oldFields);
  if (tableName === 'tracks') {
    updateAlbumSummary(transaction, getTrackAlbum(tables, row).id, null);
  }
}
