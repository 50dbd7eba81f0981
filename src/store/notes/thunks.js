import { formatReview } from '../../lib/history/linerNotes';
import {
  applyNoteDeletion,
  insertNote,
  revertNoteDeletion,
  updateNote,
} from '../../lib/library/notes';
import { getRow } from '../../lib/tables/table';
import { assertUnlocked } from '../lock/guards';
import { createWriteThunk } from '../tables/createWriteThunk';

/**
 * Updates the note `noteId`, or if none is stored adds one to `trackId` or `albumId`.
 * Resolves to the note's id. It reveals no text and works while locked, so that an
 * editor can save when the unlock expires.
 */
export const saveNote = createWriteThunk(
  'saveNote',
  (transaction, { noteId = null, body, ...owner }, { timestamp }) =>
    getRow(transaction.tables.notes, noteId) === null
      ? insertNote(transaction, { ...owner, body, timestamp }).id
      : updateNote(transaction, { noteId, body, timestamp }).id,
);

/** Resolves to the argument of `restoreNote`. */
export const deleteNote = createWriteThunk('deleteNote', applyNoteDeletion, {
  isProtected: true,
});

/**
 * `deleteNote` for the editor of an emptied note, which also runs when the unlock
 * expires. It reveals no text: it does nothing unless the note's body is `savedBody`.
 */
export const deleteEmptiedNote = createWriteThunk(
  'deleteNote',
  (transaction, { noteId, savedBody }) =>
    getRow(transaction.tables.notes, noteId)?.body === savedBody
      ? applyNoteDeletion(transaction, noteId)
      : null,
);

export const restoreNote = createWriteThunk('restoreNote', revertNoteDeletion);

/** Shares the result of `selectLinerNotes` as plain text. */
export const shareReview =
  linerNotes =>
  async (_dispatch, getState, { sharing }) => {
    assertUnlocked(getState());
    const { title, artistName } = linerNotes.album;
    await sharing.shareText({
      title: `${title} by ${artistName}`,
      text: formatReview(linerNotes),
    });
  };
