import { UserError } from '../errors';
import { getNoteError } from '../limits';

function assertNoteLength(body) {
  const message = getNoteError(body);
  if (message !== null) {
    throw new UserError(message);
  }
}

/** Adds a note to a track or to an album, with its "noted" event. */
export function insertNote(
  transaction,
  { trackId = null, albumId = null, body, at, undated = false },
) {
  if ((trackId === null) === (albumId === null)) {
    throw new TypeError(
      `exactly one of trackId and albumId must be set, received ${trackId} and ${albumId}`,
    );
  }
  assertNoteLength(body);
  const entity = trackId === null ? 'album' : 'track';
  const entityId = transaction.requireRow(`${entity}s`, trackId ?? albumId).id;
  const note = transaction.insertRow('notes', {
    trackId,
    albumId,
    body,
    createdAt: at,
    updatedAt: at,
  });
  transaction.insertRow('timelineEvents', {
    entity,
    entityId,
    kind: 'noted',
    noteId: note.id,
    at,
    undated,
  });
  return note;
}

export function updateNote(transaction, { noteId, body, at }) {
  assertNoteLength(body);
  const note = transaction.requireRow('notes', noteId);
  return body === note.body
    ? note
    : transaction.updateRow('notes', noteId, { body, updatedAt: at });
}
