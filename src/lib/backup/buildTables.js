import { scaleProgress } from '../../utils/tasks';
import { deriveFields } from '../library/deriveFields';
import { createEmptyTables } from '../tables/schema';
import { createTransaction } from '../tables/transaction';
import { mapTables } from './mapTables';

const getNoteKey = (entity, entityId, time) => `${entity} ${entityId} ${time}`;

/** Returns, by table name, functions that fill the defaults that depend on other fields. */
function createRowCompleters({ notes }) {
  let noteIdsByKey = null;

  function findNoteId({ entity, entityId, at }) {
    noteIdsByKey ??= new Map(
      notes.map(({ id, trackId, albumId, createdAt }) => [
        trackId === null
          ? getNoteKey('album', albumId, createdAt)
          : getNoteKey('track', trackId, createdAt),
        id,
      ]),
    );
    return noteIdsByKey.get(getNoteKey(entity, entityId, at)) ?? null;
  }

  return {
    playlists: playlist =>
      playlist.type === 'smart' && playlist.rules === null
        ? { ...playlist, rules: [] }
        : playlist,
    timelineEvents: event =>
      event.kind === 'noted' && event.noteId === null
        ? { ...event, noteId: findNoteId(event) }
        : event,
  };
}

/** A task that returns tables, with derived fields, for the `rowsByTable` of `validateBackup`. */
export function* buildTables(rowsByTable) {
  const transaction = createTransaction({
    ...createEmptyTables(),
    scoringConfig: [],
  });
  const completersByTable = createRowCompleters(rowsByTable);
  const createInserter = tableName => {
    const completeRow = completersByTable[tableName];
    return row => transaction.insertRow(tableName, completeRow?.(row) ?? row);
  };
  yield* scaleProgress(mapTables(rowsByTable, createInserter), 0, 0.4);
  yield* scaleProgress(deriveFields(transaction, null), 0.4, 1);
  return transaction.tables;
}
