import { groupItems } from '../../utils/collections';
import { deriveFields } from '../library/deriveFields';
import { createEmptyTables } from '../tables/schema';
import { PAGE_SIZE } from '../tables/table';
import { createTransaction } from '../tables/transaction';

/**
 * Gives each "noted" event without a noteId an unclaimed note of its track or
 * album, preferring the note that was created at the event's time.
 */
function linkNotedEvents(transaction, { notes, timelineEvents }) {
  const events = timelineEvents.filter(event => event.kind === 'noted');
  let unlinkedEvents = events.filter(event => event.noteId === null);
  if (unlinkedEvents.length === 0) {
    return;
  }
  const claimedNoteIds = new Set(events.map(event => event.noteId));
  const candidates = notes.map(({ id, trackId, albumId, createdAt }) => ({
    noteId: id,
    entity: trackId === null ? 'album' : 'track',
    entityId: trackId ?? albumId,
    at: createdAt,
  }));
  const getEntityKey = ({ entity, entityId }) => `${entity} ${entityId}`;
  const getTimedKey = event => `${getEntityKey(event)} ${event.at}`;

  [getTimedKey, getEntityKey].forEach(getKey => {
    const candidatesByKey = groupItems(
      candidates.filter(({ noteId }) => !claimedNoteIds.has(noteId)),
      getKey,
    );
    unlinkedEvents = unlinkedEvents.filter(event => {
      const noteId = candidatesByKey.get(getKey(event))?.shift()?.noteId;
      if (noteId !== undefined) {
        claimedNoteIds.add(noteId);
        transaction.updateRow('timelineEvents', event.id, { noteId });
      }
      return noteId === undefined;
    });
  });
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

const splitIntoPages = rows =>
  Array.from({ length: Math.ceil(rows.length / PAGE_SIZE) }, (_, pageIndex) =>
    rows.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE),
  );

/** A task that returns tables, with derived fields, for the `rowsByTable` of `validateBackup`. */
export function* buildTables(rowsByTable) {
  const transaction = createTransaction(createEmptyTables());
  // These rows are complete and have their ids, so `insertRow` would only copy them.
  Object.entries(rowsByTable).forEach(([tableName, rows]) => {
    transaction.tables[tableName] = splitIntoPages(rows);
  });
  normalizeRows(transaction, rowsByTable);
  linkNotedEvents(transaction, rowsByTable);
  yield* deriveFields(transaction, null);
  return transaction.tables;
}
