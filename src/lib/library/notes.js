import CRC32 from 'crc-32';
import { UserError } from '../errors';
import { getNoteError, MAX_NOTE_LENGTH } from '../limits';
import { truncateText } from '../text';

/** Equal for bodies that differ only in spacing or Unicode form. */
export const createNoteKey = body =>
  body.normalize('NFC').replace(/\s+/g, ' ').trim();

export const computeNoteChecksum = body => CRC32.str(createNoteKey(body));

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
        originalChecksum:
          note.originalChecksum ?? computeNoteChecksum(note.body),
      });
}
