import { isShallowEqual } from '../../utils/collections';
import {
  forEachInBatches,
  groupInBatches,
  scaleProgress,
} from '../../utils/tasks';
import {
  getRatingEventKind,
  updateAlbumSummary,
} from '../library/albumSummary';
import { getTrackAlbum } from '../library/overrides';
import { diffTables, getRow } from '../tables/table';
import { getEventTargetKey, getTargetKey, getTargetValue } from './targets';

/** Makes the user's first change after the import start from `oldValue`. */
function rebaseEvent(transaction, event, oldValue) {
  if (event.newValue === oldValue) {
    transaction.deleteRow('timelineEvents', event.id);
  } else {
    transaction.updateRow('timelineEvents', event.id, {
      oldValue,
      kind:
        event.entity === 'track' ? getRatingEventKind(oldValue) : event.kind,
    });
  }
}

const getValueFields = (entity, row) =>
  entity === 'track'
    ? { rating: row.rating, ratedAt: row.ratedAt }
    : {
        manualScore: row.manualScore,
        manualScoreImported: row.manualScoreImported,
      };

/**
 * A task that reverts the import that turned `oldTables` into `newTables`. Ratings,
 * overrides, notes and plays that were made, edited or linked after it are kept.
 */
export function* revertImport(transaction, { oldTables, newTables }) {
  const { tables } = transaction;
  const forEachChange = (tableName, visitChange) =>
    forEachInBatches(
      diffTables(oldTables[tableName], newTables[tableName]),
      ({ oldRow, newRow }) => {
        const row = getRow(tables[tableName], newRow.id);
        if (row !== null) {
          visitChange(row, newRow, oldRow);
        }
      },
    );

  // These include the events that a link has moved to another track.
  const laterEvents = diffTables(
    newTables.timelineEvents,
    tables.timelineEvents,
  )
    .map(({ newRow }) => newRow)
    .filter(event => event !== null && event.kind !== 'noted');
  const laterEventsByTarget = yield* scaleProgress(
    groupInBatches(laterEvents, getEventTargetKey),
    0,
    0,
  );

  const albumIds = new Set();
  const createRowReverter = entity => (row, newRow, oldRow) => {
    const oldValue = getTargetValue(entity, oldRow);
    const newValue = getTargetValue(entity, newRow);
    const events = laterEventsByTarget.get(getTargetKey(entity, row.id));
    const isUntouched =
      events === undefined &&
      isShallowEqual(
        getValueFields(entity, row),
        getValueFields(entity, newRow),
      );
    const fields = isUntouched ? getValueFields(entity, oldRow) : {};
    if (oldValue !== newValue && events?.[0].oldValue === newValue) {
      rebaseEvent(transaction, events[0], oldValue);
    }
    if (row.lastPlayedAt === newRow.lastPlayedAt) {
      fields.lastPlayedAt = oldRow.lastPlayedAt;
    }
    if (entity === 'track') {
      fields.playCount = row.playCount - (newRow.playCount - oldRow.playCount);
      albumIds.add(getTrackAlbum(tables, row).id);
    }
    transaction.updateRow(`${entity}s`, row.id, fields);
  };

  function revertNote(note, importedNote) {
    if (note.body === importedNote.body) {
      transaction.deleteRow('notes', note.id);
    }
  }

  function revertEvent(event, importedEvent) {
    const isKept =
      event.kind === 'noted'
        ? getRow(tables.notes, event.noteId) !== null
        : event.entityId !== importedEvent.entityId;
    if (!isKept) {
      transaction.deleteRow('timelineEvents', event.id);
    }
  }

  yield* scaleProgress(
    forEachChange('tracks', createRowReverter('track')),
    0,
    0.5,
  );
  yield* scaleProgress(
    forEachChange('albums', createRowReverter('album')),
    0.5,
    0.6,
  );
  yield* scaleProgress(forEachChange('notes', revertNote), 0.6, 0.65);
  yield* scaleProgress(
    forEachChange('timelineEvents', revertEvent),
    0.65,
    0.85,
  );

  // An album with later events is left to `deriveFields`, whose event makes its
  // timeline end at the reverted score. The others get no event.
  laterEvents
    .filter(event => event.entity === 'album')
    .forEach(event => albumIds.delete(event.entityId));
  yield* scaleProgress(
    forEachInBatches(Array.from(albumIds), albumId =>
      updateAlbumSummary(transaction, albumId, null),
    ),
    0.85,
    1,
  );
}
