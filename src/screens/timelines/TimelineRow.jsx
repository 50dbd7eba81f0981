import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Thumbnail } from '../../components/library/Artwork';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Caption, Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { selectAlbum, selectTrack } from '../../store/library/entitySelectors';
import { selectNote } from '../../store/notes/selectors';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { formatCount, joinDetails } from '../../utils/format';
import { describeChange } from './describeChange';
import { ValueChange } from './ValueChange';

const ARTWORK_SIZE = 48;
// More than two lines hold on the widest page.
const MAX_EXCERPT_LENGTH = 400;

const createExcerpt = body =>
  body.trim().slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');

const formatSubjectDetails = ({ artistName, albumTitle }) =>
  joinDetails(artistName, albumTitle);

function EntryRow({ subject, label, trailing, children, ...touchableProps }) {
  const isLargeText = useIsLargeText();
  return (
    <TouchableRow {...touchableProps} style={styles.row}>
      <Thumbnail
        artworkUri={subject.artworkUri}
        title={subject.albumTitle ?? subject.title}
        size={ARTWORK_SIZE}
        isMissing={subject.missing}
      />
      <View style={styles.texts}>
        <View style={!isLargeText && styles.line}>
          <Text
            variant="rowTitle"
            numberOfLines={1}
            style={!isLargeText && styles.fill}
          >
            {subject.title}
          </Text>
          {trailing}
        </View>
        <View style={!isLargeText && styles.line}>
          <Caption numberOfLines={1} style={!isLargeText && styles.fill}>
            {formatSubjectDetails(subject)}
          </Caption>
          <Caption>{label}</Caption>
        </View>
        {children}
      </View>
    </TouchableRow>
  );
}

export const TimelineNoteRow = memo(function TimelineNoteRow({ noteId }) {
  const navigation = useNavigation();
  // The note can be deleted or locked while this list is covered.
  const { trackId, albumId, body } =
    useSelector(state => selectNote(state, noteId)) ?? {};
  const subject = useSelector(
    state => selectTrack(state, trackId) ?? selectAlbum(state, albumId),
  );
  const openNote = () =>
    navigation.navigate(
      'Note',
      trackId === null ? { albumId, noteId } : { trackId, noteId },
    );
  return (
    subject && (
      <EntryRow subject={subject} label="Note added" onPress={openNote}>
        <Caption color="textPrimary" numberOfLines={2} style={styles.excerpt}>
          {createExcerpt(body)}
        </Caption>
      </EntryRow>
    )
  );
});

/** `oldValue` is the value before the first of the merged events that end with `event`. */
export const TimelineChangeRow = memo(function TimelineChangeRow({
  event,
  oldValue,
}) {
  const navigation = useNavigation();
  const selectSubject = event.entity === 'album' ? selectAlbum : selectTrack;
  const subject = useSelector(state => selectSubject(state, event.entityId));
  const { label, oldText, newText, spokenText } = describeChange({
    ...event,
    oldValue,
  });
  return (
    subject && (
      <EntryRow
        aria-label={`${subject.title}, ${formatSubjectDetails(subject)}, ${label}, ${spokenText}`}
        subject={subject}
        label={label}
        trailing={<ValueChange oldText={oldText} newText={newText} />}
        onPress={() =>
          navigation.navigate('Album', {
            albumId: subject.albumId ?? subject.id,
          })
        }
      />
    )
  );
});

export function TimelineImportRow({ entity, eventCount }) {
  const { colors } = useTheme();
  return (
    <ListRow
      leading={
        <View style={[styles.importTile, { backgroundColor: colors.surface }]}>
          <Icon name="download" />
        </View>
      }
      title="Imported"
      detail={
        entity === 'album'
          ? 'Scores and notes that came without dates'
          : `${formatCount(eventCount, 'entry', 'entries')} without a date`
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: 8 },
  texts: { flex: 1, gap: 1, paddingTop: 3 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  fill: { flex: 1 },
  excerpt: { marginTop: 2 },
  importTile: {
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
});
