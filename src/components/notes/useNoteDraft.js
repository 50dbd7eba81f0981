import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useRunAction } from '../../hooks/useRunAction';
import { splitNoteBody } from '../../lib/library/notes';
import { getNoteError } from '../../lib/limits';
import { selectIsLocked } from '../../store/lock/lockSlice';
import { deleteNote, restoreNote, saveNote } from '../../store/notes/thunks';
import { useOverlay } from '../overlay/OverlayContext';

const AUTOSAVE_DEBOUNCE_MS = 1000;

export const isBlank = body => body.trim() === '';

function createDraftActions(
  initialDraft,
  { owner, store, runAction, showToast, onDraftChange, onRestore },
) {
  let draft = initialDraft;
  let timeoutId;
  let lastWrite = Promise.resolve();

  function updateDraft(changes) {
    draft = { ...draft, ...changes };
    onDraftChange(draft);
  }

  // Each write waits for the previous one, which may assign the note's id.
  function enqueueWrite(write) {
    clearTimeout(timeoutId);
    lastWrite = lastWrite.then(write);
  }

  async function writeBody() {
    const { noteId, body, savedBody } = draft;
    if (body === savedBody || isBlank(body)) {
      return;
    }
    const { isSuccess, result } = await runAction(
      saveNote({ ...owner, noteId, body }),
    );
    if (isSuccess) {
      const [firstPart] = splitNoteBody(body);
      updateDraft({
        noteId: result,
        savedBody: firstPart,
        ...(draft.body === body && { body: firstPart }),
      });
    }
  }

  const writeValidBody = () => getNoteError(draft.body) === null && writeBody();

  async function deleteWithUndo() {
    await writeValidBody();
    if (draft.noteId === null || selectIsLocked(store.getState())) {
      return;
    }
    const { result: note } = await runAction(deleteNote(draft.noteId));
    if (note) {
      updateDraft({ noteId: null, body: '', savedBody: '' });
      showToast('Note deleted', {
        label: 'Undo',
        onPress: async () =>
          (await runAction(restoreNote(note))).isSuccess && onRestore(note.id),
      });
    }
  }

  const saveDraft = () => enqueueWrite(writeValidBody);

  return {
    saveDraft,
    changeBody(body) {
      updateDraft({ body });
      clearTimeout(timeoutId);
      timeoutId = setTimeout(saveDraft, AUTOSAVE_DEBOUNCE_MS);
    },
    /** Also saves text over the limit, because there may be no later chance. */
    flushDraft: () => enqueueWrite(writeBody),
    deleteDraft: () => enqueueWrite(deleteWithUndo),
    closeDraft: () =>
      enqueueWrite(isBlank(draft.body) ? deleteWithUndo : writeBody),
  };
}

/**
 * Holds the text being edited and saves it when idle, in the background and on
 * unmount. The arguments are read once, so the text cannot change owner. `owner` is
 * `{ trackId }` or `{ albumId }`; without `initialNote` the first save adds a note.
 */
export function useNoteDraft({ owner, initialNote, onRestore }) {
  const store = useStore();
  const runAction = useRunAction();
  const { showToast } = useOverlay();
  const [draft, setDraft] = useState({
    noteId: initialNote?.id ?? null,
    body: initialNote?.body ?? '',
    savedBody: initialNote?.body ?? '',
  });
  const [actions] = useState(() =>
    createDraftActions(draft, {
      owner,
      store,
      runAction,
      showToast,
      onDraftChange: setDraft,
      onRestore,
    }),
  );

  useEffect(() => actions.closeDraft, [actions]);
  useAppStateChange(isActive => !isActive && actions.flushDraft());

  return { ...draft, ...actions };
}
