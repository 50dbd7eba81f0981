import { groupInBatches } from '../../utils/tasks';
import { resolveAlbum } from '../library/overrides';
import { getRow, getRowsInBatches } from '../tables/table';
import {
  BLANK_ROWS,
  getEventTargetKey,
  getTargetKey,
  getTargetValue,
} from './targets';

/**
 * A task that returns `(entity, entityId) => { row, storedNotes, deletedNotes, formerValues }`,
 * where `entityId` is null for a new target. Only a row without a value has `formerValues`.
 */
export function* createStoredDataReader(tables) {
  function* groupByOwner(table) {
    return yield* groupInBatches(yield* getRowsInBatches(table), row =>
      row.trackId === null
        ? getTargetKey('album', resolveAlbum(tables, row.albumId)?.id)
        : getTargetKey('track', row.trackId),
    );
  }
  const notesByTarget = yield* groupByOwner(tables.notes);
  const deletedNotesByTarget = yield* groupByOwner(tables.deletedNotes);

  const getTarget = (entity, entityId) =>
    getRow(tables[`${entity}s`], entityId);
  const eventsByClearedTarget = yield* groupInBatches(
    yield* getRowsInBatches(
      tables.timelineEvents,
      ({ entity, entityId, oldValue }) =>
        oldValue !== null &&
        getTargetValue(entity, getTarget(entity, entityId)) === null,
    ),
    getEventTargetKey,
  );

  return (entity, entityId) => {
    const key = entityId === null ? null : getTargetKey(entity, entityId);
    return {
      row: key === null ? BLANK_ROWS[entity] : getTarget(entity, entityId),
      storedNotes: notesByTarget.get(key) ?? [],
      deletedNotes: deletedNotesByTarget.get(key) ?? [],
      formerValues:
        eventsByClearedTarget.get(key)?.map(event => event.oldValue) ?? [],
    };
  };
}
