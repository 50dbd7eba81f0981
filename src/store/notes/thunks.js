import { insertNote, updateNote } from '../../lib/library/notes';
import { createWriteThunk } from '../tables/createWriteThunk';

/**
 * Updates the note `noteId`, or without one adds a note to `trackId` or `albumId`.
 * Resolves to the note's id. It reveals no text and works while locked, so that an
 * editor can save when the unlock expires.
 */
export const saveNote = createWriteThunk(
  'saveNote',
  (transaction, { noteId = null, trackId, albumId, body }, { at }) => {
    const note =
      noteId === null
        ? insertNote(transaction, { trackId, albumId, body, at })
        : updateNote(transaction, { noteId, body, at });
    return note.id;
  },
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
