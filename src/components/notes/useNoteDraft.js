import { useEffect, useState } from 'react';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useRunAction } from '../../hooks/useRunAction';
import { splitNoteBody } from '../../lib/library/notes';
import { getNoteError } from '../../lib/limits';
import { selectIsNoteStored } from '../../store/notes/selectors';
import {
  deleteEmptiedNote,
  deleteNote,
  restoreNote,
  saveNote,
} from '../../store/notes/thunks';
import { useOverlay } from '../overlay/OverlayContext';

const AUTOSAVE_DEBOUNCE_MS = 1000;
// From the first unsaved keystroke, so steady typing is saved at least every 5 s.
const AUTOSAVE_MAX_DELAY_MS = 4000;

export const isBlank = body => body.trim() === '';

function createDraftActions(
  initialDraft,
  { owner, runAction, showToast, onDraftChange, onRestore },
) {
  let draft = initialDraft;
  let debounceTimeoutId;
  let maxDelayTimeoutId = null;
  let emptiedNote = null;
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
  async function restoreEmptiedNote() {
    const note = emptiedNote;
    emptiedNote = null;
    if ((await runAction(restoreNote(note))).isSuccess) {
      updateDraft({ noteId: note.id, savedBody: note.body });
    }
  }

  async function writeBody() {
    if (emptiedNote && !isBlank(draft.body)) {
      await restoreEmptiedNote();
    }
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

  async function deleteWithUndo(deleteAction) {
    const { result: note } = await runAction(deleteAction);
    if (note) {
      updateDraft({ noteId: null, body: '', savedBody: '' });
      showToast('Note deleted', {
        label: 'Undo',
        onPress: async () =>
          (await runAction(restoreNote(note))).isSuccess && onRestore(note.id),
        selectValue: state => selectIsNoteStored(state, note.id),
      });
    }
    return note;
  }

  async function writeOrDelete() {
    if (!isBlank(draft.body)) {
      await writeBody();
    } else if (draft.noteId !== null) {
      emptiedNote = await deleteWithUndo(deleteEmptiedNote(draft));
    }
  }

  async function writeAndDelete() {
    await writeValidBody();
    if (draft.noteId !== null) {
      await deleteWithUndo(deleteNote(draft.noteId));
    }
  }

  const saveDraft = () => enqueueWrite(writeValidBody);

  return {
    saveDraft,
    changeBody(body) {
      updateDraft({ body });
      clearTimeout(debounceTimeoutId);
      debounceTimeoutId = setTimeout(saveDraft, AUTOSAVE_DEBOUNCE_MS);
      maxDelayTimeoutId ??= setTimeout(saveDraft, AUTOSAVE_MAX_DELAY_MS);
    },
    /** Also saves text over the limit and deletes an emptied note, since this can be the last write. */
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
    noteId: initialNote?.id ?? null,
    body: initialNote?.body ?? '',
    savedBody: initialNote?.body ?? '',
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
