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

const getEvents = (tables, startId, endId) =>
  Array.from({ length: endId - startId }, (_item, index) =>
    getRow(tables.timelineEvents, startId + index),
  ).filter(Boolean);

const deleteEvents = (transaction, events) =>
  events.forEach(({ id }) => transaction.deleteRow('timelineEvents', id));

/** The album's score events after `revertedEvent` count the reverted rating, so one replaces them. */
function mergeLaterScoreEvents(transaction, revertedEvent) {
  const { tables } = transaction;
  const { id, entityId, kind, oldValue } = revertedEvent;
  const laterEvents = getEvents(
    tables,
    id,
    getNextId(tables.timelineEvents),
  ).filter(
    event =>
      event.entity === 'album' &&
      event.entityId === entityId &&
      (event.kind === 'rated' || event.kind === 'rerated'),
  );
  const newValue = getRow(tables.albums, entityId).computedScore;
  deleteEvents(transaction, laterEvents);
  if (laterEvents.length > 0 && newValue !== oldValue) {
    const lastEvent = laterEvents.at(-1);
    transaction.restoreRow('timelineEvents', lastEvent);
    transaction.updateRow('timelineEvents', lastEvent.id, {
      kind,
      oldValue,
      newValue,
    });
  }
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
  const events = getEvents(tables, startEventId, endEventId);
  deleteEvents(transaction, events);
  const row = transaction.updateRow(tableName, id, oldFields);
  if (tableName === 'tracks') {
    updateAlbumSummary(transaction, getTrackAlbum(tables, row).id, null);
    events
      .filter(event => event.entity === 'album')
      .forEach(event => mergeLaterScoreEvents(transaction, event));
  }
}
