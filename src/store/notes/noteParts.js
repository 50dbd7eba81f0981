// An editor's text is stored as one note per `MAX_NOTE_LENGTH` characters. A part is
// the `{ noteId, savedBody }` of one such note.
import { splitNoteBody } from '../../lib/library/notes';
import { deleteEmptiedNote, deleteNote, restoreNote, saveNote } from './thunks';

const createBatchThunk = createAction => items => dispatch =>
  Promise.all(items.map(item => dispatch(createAction(item))));

export const toNotePart = note => ({ noteId: note.id, savedBody: note.body });

/** Resolves to the argument of `restoreNotes`. */
export const deleteNoteParts = createBatchThunk(part =>
  deleteNote(part.noteId),
);

/** Resolves to the result of `deleteEmptiedNote` for each part. */
export const deleteEmptiedNoteParts = createBatchThunk(deleteEmptiedNote);

export const restoreNotes = createBatchThunk(restoreNote);

/** Replaces the text of `savedParts` with `body`, and resolves to the new parts. */
export const saveNoteParts =
  ({ owner, savedParts, body }) =>
  async dispatch => {
    const parts = await Promise.all(
      splitNoteBody(body).map(async (savedBody, index) => ({
        noteId: await dispatch(
          saveNote({
            ...owner,
            noteId: savedParts[index]?.noteId,
            body: savedBody,
          }),
        ),
        savedBody,
      })),
    );
    await dispatch(deleteEmptiedNoteParts(savedParts.slice(parts.length)));
    return parts;
  };
