import { insertNote, updateNote } from '../../lib/library/notes';
import { MAX_NOTE_LENGTH } from '../../lib/limits';
import { truncateText } from '../../lib/text';
import { createWriteThunk } from '../tables/createWriteThunk';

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

/**
 * Updates the note `noteId`, or without one adds a note to `trackId` or `albumId`.
 * Text past `MAX_NOTE_LENGTH` continues in new notes. Resolves to the first note's
 * id. It reveals no text and works while locked, so that an editor can save when
 * the unlock expires.
 */
export const saveNote = createWriteThunk(
  'saveNote',
  (transaction, { noteId = null, body, ...owner }, { at }) =>
    splitNoteBody(body).map((part, index) =>
      index === 0 && noteId !== null
        ? updateNote(transaction, { noteId, body: part, at })
        : insertNote(transaction, { ...owner, body: part, at }),
    )[0]?.id,
);

/** Resolves to the deleted row. Its "noted" event stays, for `restoreNote`. */
export const deleteNote = createWriteThunk(
  'deleteNote',
  (transaction, noteId) => transaction.deleteRow('notes', noteId),
  { isProtected: true },
);

export const restoreNote = createWriteThunk(
  'restoreNote',
  (transaction, note) => {
    transaction.restoreRow('notes', note);
  },
);
