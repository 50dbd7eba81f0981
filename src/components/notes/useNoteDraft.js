import { useEffect, useState } from 'react';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import {
  deleteEmptiedNoteParts,
  deleteNoteParts,
  restoreNotes,
  saveNoteParts,
  toNotePart,
} from '../../store/notes/noteParts';
import { selectIsNoteStored } from '../../store/notes/selectors';

const AUTOSAVE_DEBOUNCE_MS = 1000;
// From the first unsaved keystroke, so steady typing is saved at least every 5 s.
const AUTOSAVE_MAX_DELAY_MS = 4000;

export const isBlank = body => body.trim() === '';

const toSavedFields = notes => ({
  savedParts: notes.map(toNotePart),
  savedBody: notes.map(note => note.body).join(''),
});

function createDraftActions(
  initialDraft,
  { owner, runAction, showToast, onDraftChange, onRestore },
) {
  let draft = initialDraft;
  let debounceTimeoutId;
  let maxDelayTimeoutId = null;
  let emptiedNotes = [];
  let lastWrite = Promise.resolve();

  function updateDraft(changes) {
    draft = { ...draft, ...changes };
    onDraftChange(draft);
  }

  // Each write waits for the previous one, which may assign the note's id.
  function enqueueWrite(write) {
    clearTimeout(debounceTimeoutId);
    clearTimeout(maxDelayTimeoutId);
    maxDelayTimeoutId = null;
    lastWrite = lastWrite.then(write);
  }

  // Text typed after a return from the background continues the note and keeps its date.
  async function restoreEmptiedNotes() {
    const notes = emptiedNotes;
    emptiedNotes = [];
    if ((await runAction(restoreNotes(notes))).isSuccess) {
      updateDraft(toSavedFields(notes));
    }
  }

  async function writeBody() {
    if (emptiedNotes.length > 0 && !isBlank(draft.body)) {
      await restoreEmptiedNotes();
    }
    const { savedParts, body, savedBody } = draft;
    if (body === savedBody || isBlank(body)) {
      return;
    }
    const { isSuccess, result } = await runAction(
      saveNoteParts({ owner, savedParts, body }),
    );
    if (isSuccess) {
      updateDraft({ savedParts: result, savedBody: body });
    }
  }

  async function deleteWithUndo(deleteParts) {
    const { result = [] } = await runAction(deleteParts(draft.savedParts));
    const notes = result.filter(Boolean);
    if (notes.length > 0) {
      const noteId = notes[0].id;
      updateDraft({ body: '', ...toSavedFields([]) });
      showToast('Note deleted', {
        label: 'Undo',
        onPress: async () =>
          (await runAction(restoreNotes(notes))).isSuccess && onRestore(noteId),
        selectValue: state => selectIsNoteStored(state, noteId),
      });
    }
    return notes;
  }

  async function writeOrDelete() {
    if (!isBlank(draft.body)) {
      await writeBody();
    } else if (draft.savedParts.length > 0) {
      emptiedNotes = await deleteWithUndo(deleteEmptiedNoteParts);
    }
  }

  async function writeAndDelete() {
    await writeBody();
    await deleteWithUndo(deleteNoteParts);
  }

  const saveDraft = () => enqueueWrite(writeBody);

  return {
    saveDraft,
    changeBody(body) {
      updateDraft({ body });
      clearTimeout(debounceTimeoutId);
      debounceTimeoutId = setTimeout(saveDraft, AUTOSAVE_DEBOUNCE_MS);
      maxDelayTimeoutId ??= setTimeout(saveDraft, AUTOSAVE_MAX_DELAY_MS);
    },
    /** Also deletes an emptied note, since this can be the last write. */
    flushDraft: () => enqueueWrite(writeOrDelete),
    deleteDraft: () => enqueueWrite(writeAndDelete),
  };
}

/**
 * Holds the text being edited and saves it during typing, in the background and on
 * unmount. The arguments are read once, so the text cannot change owner. `owner` is
 * `{ trackId }` or `{ albumId }`; without `initialNote` the first save adds a note.
 */
export function useNoteDraft({ owner, initialNote, onRestore }) {
  const runAction = useRunAction();
  const { showToast } = useOverlay();
  const [draft, setDraft] = useState({
    body: initialNote?.body ?? '',
    ...toSavedFields(initialNote ? [initialNote] : []),
  });
  const [actions] = useState(() =>
    createDraftActions(draft, {
      owner,
      runAction,
      showToast,
      onDraftChange: setDraft,
      onRestore,
    }),
  );

  useEffect(() => actions.flushDraft, [actions]);
  useAppStateChange(isActive => !isActive && actions.flushDraft());

  return { ...draft, ...actions };
}
