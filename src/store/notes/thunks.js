import { insertNote, updateNote } from '../../lib/library/notes';
import { MAX_NOTE_LENGTH } from '../../lib/limits';
import { createWriteThunk } from '../tables/createWriteThunk';

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

const writeNote = (transaction, { noteId = null, ...fields }) =>
  noteId === null
    ? insertNote(transaction, fields)
    : updateNote(transaction, { noteId, ...fields });

function splitBody(body) {
  const parts = [];
  for (let index = 0; index < body.length; index += parts.at(-1).length) {
    const part = body.slice(index, index + MAX_NOTE_LENGTH);
    parts.push(part.replace(TRAILING_HIGH_SURROGATE, '') || part);
  }
  return parts.filter(part => part.trim() !== '');
}

/**
 * Updates the note `noteId`, or without one adds a note to `trackId` or `albumId`.
 * Resolves to the note's id. It reveals no text and works while locked, so that an
 * editor can save when the unlock expires.
 */
export const saveNote = createWriteThunk(
  'saveNote',
  (transaction, note, { at }) => writeNote(transaction, { ...note, at }).id,
);

/**
 * `saveNote` for a `body` of any length: text past `MAX_NOTE_LENGTH` continues in
 * new notes. Resolves to the first note.
 */
export const saveNoteInParts = createWriteThunk(
  'saveNote',
  (transaction, { noteId, body, ...owner }, { at }) =>
    splitBody(body).map((part, index) =>
      writeNote(transaction, {
        ...owner,
        noteId: index === 0 ? noteId : null,
        body: part,
        at,
      }),
    )[0],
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
