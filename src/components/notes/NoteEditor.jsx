import dayjs from 'dayjs';
import { useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getNoteError } from '../../lib/limits';
import { LOCKED } from '../../store/lock/guards';
import {
  selectAlbumNotes,
  selectFirstVisibleNoteId,
  selectTrackNotes,
} from '../../store/notes/selectors';
import { selectMergedTrackId } from '../../store/scan/scanSlice';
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

const getReadingStyle = body => ({
  minHeight: isBlank(body) ? sizes.touchTarget : 5 * typography.note.lineHeight,
  maxHeight: '40%',
});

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
  const draftNoteIds = draft.savedParts.map(part => part.noteId);
  const note = notes.find(({ id }) => id === draftNoteIds[0]);
  const isEarlierNote = note !== undefined && !isFromToday(note);
  const error = getNoteError(draft.body);
  const otherNotes = notes.filter(({ id }) => !draftNoteIds.includes(id));
  // Until the input is focused, the other notes fill the page.
  const [isReading, setIsReading] = useState(
    !autoFocus && noteId === undefined && otherNotes.length > 0,
  );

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
        onFocus={() => setIsReading(false)}
        style={[
          styles.input,
          isReading ? getReadingStyle(draft.body) : styles.writingInput,
        ]}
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
        notes={otherNotes}
        isExpanded={isReading}
        offersNewNote={isEarlierNote && !notes.some(isFromToday)}
        onOpenNote={onOpenNote}
      />
    </View>
  );
}

/**
 * Edits the note `noteId`, or else today's note or a blank one, of `trackId` or
 * `albumId`. It fills its parent. `isCompact` suits the back of the artwork.
 */
export function NoteEditor({ trackId, albumId, noteId, isCompact }) {
  const isHydrated = useSelector(selectIsHydrated);
  const isTrackNote = typeof trackId === 'number';
  // The editor's key keeps `trackId`, so that a merge does not interrupt typing.
  const mergedTrackId = useSelector(state =>
    selectMergedTrackId(state, trackId),
  );
  const notes = useSelector(state =>
    isTrackNote
      ? selectTrackNotes(state, mergedTrackId)
      : selectAlbumNotes(state, albumId),
  );
  const firstVisibleId = useSelector(state =>
    selectFirstVisibleNoteId(state, { trackId: mergedTrackId, albumId }),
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
  const visibleNotes = notes.filter(
    ({ id }) => id >= firstVisibleId || id === noteId,
  );
  // A chosen note, or a track's page of notes, is opened to be read.
  const isOpenedToRead =
    typeof noteId === 'number' ||
    (isTrackNote && !isCompact && visibleNotes.length > 0);
  return (
    <DraftEditor
      key={`${trackId} ${albumId} ${selection.key}`}
      owner={isTrackNote ? { trackId } : { albumId }}
      notes={visibleNotes}
      noteId={selection.noteId}
      autoFocus={selection.key > 0 || !isOpenedToRead}
      onOpenNote={openNote}
    />
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  date: { marginBottom: 4 },
  input: {
    ...typography.note,
    padding: 0,
    textAlignVertical: 'top',
  },
  writingInput: { flex: 1, minHeight: 3 * typography.note.lineHeight },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  status: { flex: 1, paddingVertical: 6 },
  deleteButton: { marginRight: -15 },
});
