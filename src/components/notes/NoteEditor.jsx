import dayjs from 'dayjs';
import { useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getNoteError } from '../../lib/limits';
import { LOCKED } from '../../store/lock/guards';
import {
  selectAlbumNotes,
  selectTrackNotes,
} from '../../store/notes/selectors';
import {
  selectHasWriteError,
  selectIsHydrated,
} from '../../store/storage/storageSlice';
import { sizes, typography } from '../../theme/tokens';
import { formatDate, formatDateTime, joinDetails } from '../../utils/format';
import { PinGate } from '../lock/PinGate';
import { useActiveInput } from '../player/useActiveInput';
import { IconButton } from '../ui/Button';
import { Spinner } from '../ui/Spinner';
import { Caption, Label } from '../ui/Text';
import { ErrorText, Input } from '../ui/TextField';
import { OtherNotes } from './OtherNotes';
import { isBlank, useNoteDraft } from './useNoteDraft';

function describeDraft({ body, savedBody }, note, hasWriteError) {
  if (isBlank(body)) {
    return note ? 'An empty note is deleted' : 'Saves as you type';
  }
  if (body !== savedBody || !note) {
    return 'Editing…';
  }
  return hasWriteError
    ? 'Not saved yet'
    : joinDetails('Saved', formatDateTime(note.updatedAt));
}

function DraftEditor({ owner, notes, noteId, autoFocus, onOpenNote }) {
  const todayStart = useCurrentTime('day');
  const hasWriteError = useSelector(selectHasWriteError);
  const isFromToday = ({ createdAt }) =>
    dayjs(createdAt).isSame(todayStart, 'day');
  const draft = useNoteDraft({
    owner,
    initialNote:
      notes.find(({ id }) => id === noteId) ?? notes.find(isFromToday),
    onRestore: onOpenNote,
  });
  const note = notes.find(({ id }) => id === draft.noteId);
  const isEarlierNote = note !== undefined && !isFromToday(note);
  const error = getNoteError(draft.body);

  return (
    <View style={styles.editor}>
      {isEarlierNote && (
        <Label
          style={styles.date}
        >{`From ${formatDate(note.createdAt)}`}</Label>
      )}
      <Input
        multiline
        aria-label="Note"
        autoFocus={autoFocus}
        placeholder="What do you hear this time?"
        value={draft.body}
        onBlur={draft.saveDraft}
        onChangeText={draft.changeBody}
        style={styles.input}
      />
      <View style={styles.footer}>
        <View style={styles.status}>
          {error === null ? (
            <Caption>{describeDraft(draft, note, hasWriteError)}</Caption>
          ) : (
            <ErrorText>{`${error} The rest will become a new note.`}</ErrorText>
          )}
        </View>
        {note && (
          <IconButton
            icon="trash"
            label="Delete note"
            size={18}
            color="textSecondary"
            onPress={draft.deleteDraft}
            style={styles.deleteButton}
          />
        )}
      </View>
      <OtherNotes
        notes={notes.filter(otherNote => otherNote !== note)}
        offersNewNote={isEarlierNote && !notes.some(isFromToday)}
        onOpenNote={onOpenNote}
      />
    </View>
  );
}

/**
 * Edits the note `noteId`, or else today's note or a blank one, of `trackId` or
 * `albumId`. It fills its parent. `isCompact` is passed to the PIN entry.
 */
export function NoteEditor({ trackId, albumId, noteId, isCompact }) {
  const isHydrated = useSelector(selectIsHydrated);
  const isTrackNote = typeof trackId === 'number';
  const notes = useSelector(state =>
    isTrackNote
      ? selectTrackNotes(state, trackId)
      : selectAlbumNotes(state, albumId),
  );
  const [selection, openNote] = useReducer(
    ({ key }, openedNoteId) => ({ key: key + 1, noteId: openedNoteId }),
    { key: 0, noteId },
  );
  useActiveInput(true);

  if (notes === LOCKED) {
    return <PinGate isCompact={isCompact} />;
  }
  if (!isHydrated) {
    return <Spinner />;
  }
  return (
    <DraftEditor
      key={`${trackId} ${albumId} ${selection.key}`}
      owner={isTrackNote ? { trackId } : { albumId }}
      notes={notes}
      noteId={selection.noteId}
      // A note opened from Search or a timeline is there to be read.
      autoFocus={selection.key > 0 || typeof noteId !== 'number'}
      onOpenNote={openNote}
    />
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  date: { marginBottom: 4 },
  input: {
    ...typography.note,
    flex: 1,
    minHeight: 3 * typography.note.lineHeight,
    padding: 0,
    textAlignVertical: 'top',
  },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  status: { flex: 1, paddingVertical: 6 },
  deleteButton: { marginRight: -15 },
});
