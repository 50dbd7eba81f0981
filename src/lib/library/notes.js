import CRC32 from 'crc-32';
import { UserError } from '../errors';
import { getNoteError, MAX_NOTE_LENGTH } from '../limits';
import { getRows } from '../tables/table';
import { truncateText } from '../text';

/** Equal for bodies that differ only in spacing or Unicode form. */
export const createNoteKey = body =>
  body.normalize('NFC').replace(/\s+/g, ' ').trim();

export const computeNoteChecksum = body => CRC32.str(createNoteKey(body));

export const getOriginalChecksum = note =>
  note.originalChecksum ?? computeNoteChecksum(note.body);

function assertNoteLength(body) {
  const message = getNoteError(body);
  if (message !== null) {
    throw new UserError(message);
  }
}

/** The start of `body` that fits one note. It ends between words where it can. */
function truncateNoteBody(body) {
  if (body.length <= MAX_NOTE_LENGTH) {
    return body;
  }
  const part = truncateText(body, MAX_NOTE_LENGTH);
  const breakIndex = Math.max(part.lastIndexOf(' '), part.lastIndexOf('\n'));
  return breakIndex > MAX_NOTE_LENGTH / 2
    ? part.slice(0, breakIndex + 1)
    : part;
}

/** Splits `body` into the non-blank bodies of one or more notes. */
export function splitNoteBody(body) {
  const parts = [];
  for (let index = 0; index < body.length; index += parts.at(-1).length) {
    parts.push(truncateNoteBody(body.slice(index)));
  }
  return parts.filter(part => part.trim() !== '');
}

/** Adds a note to a track or to an album, with its "noted" event. */
export function insertNote(
  transaction,
  { trackId = null, albumId = null, body, timestamp, undated = false },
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
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  transaction.insertRow('timelineEvents', {
    entity,
    entityId,
    kind: 'noted',
    noteId: note.id,
    at: timestamp,
    undated,
  });
  return note;
}

export function updateNote(transaction, { noteId, body, timestamp }) {
  assertNoteLength(body);
  const note = transaction.requireRow('notes', noteId);
  return body === note.body
    ? note
    : transaction.updateRow('notes', noteId, {
        body,
        updatedAt: timestamp,
        originalChecksum: getOriginalChecksum(note),
      });
}

/** Returns the deleted row. Its "noted" event stays, for `revertNoteDeletion`. */
export function applyNoteDeletion(transaction, noteId) {
  const note = transaction.deleteRow('notes', noteId);
  transaction.insertRow('deletedNotes', {
    trackId: note.trackId,
    albumId: note.albumId,
    originalChecksum: getOriginalChecksum(note),
  });
  return note;
}

export function revertNoteDeletion(transaction, deletedNote) {
  const { tables } = transaction;
  // The event has followed any link or scan that merged the note's track or album since.
  const [event] = getRows(
    tables.timelineEvents,
    ({ noteId }) => noteId === deletedNote.id,
  );
  const note = event
    ? { ...deletedNote, [`${event.entity}Id`]: event.entityId }
    : deletedNote;
  transaction.restoreRow('notes', note);
  const checksum = getOriginalChecksum(note);
  getRows(
    tables.deletedNotes,
    row =>
      row.originalChecksum === checksum &&
      row.trackId === note.trackId &&
      row.albumId === note.albumId,
  ).forEach(({ id }) => transaction.deleteRow('deletedNotes', id));
}
