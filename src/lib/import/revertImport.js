import { pickFields } from '../../utils/collections';
import { forEachInBatches, groupInBatches } from '../../utils/tasks';
import { getOverrideAlbumId } from '../history/replay';
import { updateAlbumSummary } from '../library/albumSummary';
import { getOriginalChecksum } from '../library/notes';
import { getTrackAlbum } from '../library/overrides';
import { hasSameValue, rebaseEvent, VALUE_FIELDS } from '../link/valueEvents';
import { diffTables, getNextId, getRow, getRows } from '../tables/table';
import { removeNewTargets } from './removeNewTargets';
import { revertLinkedValues } from './revertLinkedValues';
import {
  BLANK_ROWS,
  getEventTargetKey,
  getTargetKey,
  getTargetValue,
} from './targets';

/** Lets a later import add those of this import's notes that the user has deleted. */
function revertDeletedNotes(transaction, { oldTables, newTables }) {
  const { tables } = transaction;
  const startId = getNextId(oldTables.notes);
  const checksums = new Set(
    getRows(
      newTables.notes,
      ({ id }) => id >= startId && getRow(tables.notes, id) === null,
    ).map(getOriginalChecksum),
  );
  getRows(
    tables.deletedNotes,
    ({ id, originalChecksum }) =>
      checksums.has(originalChecksum) &&
      getRow(newTables.deletedNotes, id) === null,
  ).forEach(({ id }) => transaction.deleteRow('deletedNotes', id));
}

/**
 * A task that reverts the import that turned `oldTables` into `newTables`. Ratings,
 * overrides, notes and plays that were made or edited after it are kept.
 */
export function* revertImport(transaction, undoData, timestamp) {
  yield* revertLinkedValues(transaction, undoData, timestamp);
  const { oldTables, newTables } = undoData;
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
  const laterEventsByTarget = yield* groupInBatches(
    laterEvents,
    getEventTargetKey,
  );

  const albumIds = new Set();
  const createRowReverter = entity => (row, newRow, previousRow) => {
    const oldRow = previousRow ?? BLANK_ROWS[entity];
    const oldValue = getTargetValue(entity, oldRow);
    const newValue = getTargetValue(entity, newRow);
    const events = laterEventsByTarget.get(getTargetKey(entity, row.id));
    const isUntouched =
      events === undefined && hasSameValue(entity, row, newRow);
    const fields = isUntouched ? pickFields(oldRow, VALUE_FIELDS[entity]) : {};
    // A scan that joined the album has copied its override.
    const copyAlbum =
      entity === 'album' &&
      getRow(tables.albums, getOverrideAlbumId(tables, row.id));
    if (copyAlbum && hasSameValue(entity, copyAlbum, newRow)) {
      transaction.updateRow('albums', copyAlbum.id, fields);
    }
    if (oldValue !== newValue && events?.[0].oldValue === newValue) {
      rebaseEvent(transaction, events[0], oldValue);
    }
    if (row.lastPlayedAt === newRow.lastPlayedAt) {
      fields.lastPlayedAt = oldRow.lastPlayedAt;
    }
    if (entity === 'track') {
      // An undone link has left the imported plays on another track.
      if (row.playCount >= newRow.playCount) {
        fields.playCount =
          row.playCount - (newRow.playCount - oldRow.playCount);
      }
      albumIds.add(getTrackAlbum(tables, row).id);
    }
    transaction.updateRow(`${entity}s`, row.id, fields);
  };

  function revertNote(note, importedNote) {
    if (note.body === importedNote.body) {
      transaction.deleteRow('notes', note.id);
    }
  }

  function revertEvent(event) {
    if (getRow(tables.notes, event.noteId) === null) {
      transaction.deleteRow('timelineEvents', event.id);
    }
  }

  yield* forEachChange('tracks', createRowReverter('track'));
  yield* forEachChange('albums', createRowReverter('album'));
  revertDeletedNotes(transaction, undoData);
  yield* forEachChange('notes', revertNote);
  yield* forEachChange('timelineEvents', revertEvent);

  // `deriveFields` would record each reverted score as an event.
  yield* forEachInBatches(Array.from(albumIds), albumId =>
    updateAlbumSummary(transaction, albumId, null),
  );
  yield* removeNewTargets(transaction, undoData);
}
