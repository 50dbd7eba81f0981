import { forEachInBatches, groupInBatches } from '../../utils/tasks';
import { deriveFields } from '../library/deriveFields';
import { createEmptyTables } from '../tables/schema';
import { getRowsInBatches, PAGE_SIZE } from '../tables/table';
import { createTransaction } from '../tables/transaction';

/**
 * Gives each "noted" event without a noteId an unclaimed note of its track or
 * album, preferring the note that was created at the event's time.
 */
function* linkNotedEvents(transaction, notes) {
  const events = yield* getRowsInBatches(
    transaction.tables.timelineEvents,
    event => event.kind === 'noted',
  );
  let unlinkedEvents = events.filter(event => event.noteId === null);
  if (unlinkedEvents.length === 0) {
    return;
  }
  const claimedNoteIds = new Set(events.map(event => event.noteId));
  const toEvent = ({ trackId, albumId, createdAt }) => ({
    entity: trackId === null ? 'album' : 'track',
    entityId: trackId ?? albumId,
    at: createdAt,
  });
  const getEntityKey = ({ entity, entityId }) => `${entity} ${entityId}`;
  const getTimedKey = event => `${getEntityKey(event)} ${event.at}`;
  // Reversed, so that `pop` takes the first of a group.
  const reversedNotes = notes.slice().reverse();

  for (const getKey of [getTimedKey, getEntityKey]) {
    const notesByKey = yield* groupInBatches(reversedNotes, note =>
      claimedNoteIds.has(note.id) ? null : getKey(toEvent(note)),
    );
    const remainingEvents = [];
    yield* forEachInBatches(unlinkedEvents, event => {
      const noteId = notesByKey.get(getKey(event))?.pop()?.id;
      if (noteId === undefined) {
        remainingEvents.push(event);
      } else {
        claimedNoteIds.add(noteId);
        transaction.updateRow('timelineEvents', event.id, { noteId });
      }
    });
    unlinkedEvents = remainingEvents;
  }
}

/** Replaces the values that a file may hold and the tables may not. */
function normalizeRows(transaction, { albums, playlists }) {
  albums
    .filter(album => album.artworkUri === '')
    .forEach(({ id }) =>
      transaction.updateRow('albums', id, { artworkUri: null }),
    );
  playlists
    .filter(playlist => playlist.type === 'smart' && playlist.rules === null)
    .forEach(({ id }) => transaction.updateRow('playlists', id, { rules: [] }));
}

function* splitIntoPages(rows) {
  const pages = new Array(Math.ceil(rows.length / PAGE_SIZE));
  yield* forEachInBatches(pages, (_page, pageIndex) => {
    pages[pageIndex] = rows.slice(
      pageIndex * PAGE_SIZE,
      (pageIndex + 1) * PAGE_SIZE,
    );
  });
  return pages;
}

/** A task that returns tables, with derived fields, for the `rowsByTable` of `parseBackup`. */
export function* buildTables(rowsByTable) {
  const transaction = createTransaction(createEmptyTables());
  // These rows are complete and have their ids, so `insertRow` would only copy them.
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    transaction.tables[tableName] = yield* splitIntoPages(rows);
  }
  normalizeRows(transaction, rowsByTable);
  yield* linkNotedEvents(transaction, rowsByTable.notes);
  yield* deriveFields(transaction, null);
  return transaction.tables;
}
