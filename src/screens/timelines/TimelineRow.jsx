import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AlbumRow } from '../../components/library/MediaRows';
import { useAlbumPressProps } from '../../components/library/useAlbumPressProps';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Caption } from '../../components/ui/Text';
import { ValueChange } from '../../components/ui/ValueChange';
import { selectAlbum, selectTrack } from '../../store/library/entitySelectors';
import { selectNote } from '../../store/notes/selectors';
import { selectImportedEventCount } from '../../store/timeline/selectors';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { formatCount, joinDetails } from '../../utils/format';
import { DayHeading } from './DayHeading';
import { describeChange } from './describeChange';
import { AlbumEntryRow, ARTWORK_SIZE, TrackEntryRow } from './EntryRows';

// More characters than fit two lines on the widest page.
const MAX_EXCERPT_LENGTH = 400;

const createExcerpt = body =>
  body.trim().slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');

/** The track `trackId` or else the album `albumId`, and the row that shows it. */
function useSubject(trackId, albumId) {
  const isTrack = typeof trackId === 'number';
  const subject = useSelector(state =>
    isTrack ? selectTrack(state, trackId) : selectAlbum(state, albumId),
  );
  return { subject, EntryRow: isTrack ? TrackEntryRow : AlbumEntryRow };
}

function NoteRow({ noteId }) {
  const navigation = useNavigation();
  // The note can be deleted or locked while this list is covered.
  const { trackId, albumId, body } =
    useSelector(state => selectNote(state, noteId)) ?? {};
  const { subject, EntryRow } = useSubject(trackId, albumId);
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
}

function ChangeRow(entry) {
  const { trackId, albumId } = entry;
  const pressProps = useAlbumPressProps(albumId);
  const { subject, EntryRow } = useSubject(trackId, albumId);
  const { label, spokenText, prefix, valueText } = describeChange(entry);
  return (
    subject && (
      <EntryRow
        aria-label={`${subject.title}, ${joinDetails(subject.artistName, subject.albumTitle)}, ${label}, ${spokenText}`}
        subject={subject}
        label={label}
        trailing={<ValueChange prefix={prefix} valueText={valueText} />}
        {...pressProps}
      />
    )
  );
}

function ImportRow({ entity, time, currentTime }) {
  const { colors } = useTheme();
  const eventCount = useSelector(
    state =>
      entity === 'track' && selectImportedEventCount(state, time, currentTime),
  );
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

function AlbumPlayHeading({ albumId }) {
  return (
    <AlbumRow albumId={albumId} artworkSize={ARTWORK_SIZE} trailing={null} />
  );
}

const ROWS_BY_KIND = {
  day: DayHeading,
  albumPlay: AlbumPlayHeading,
  imported: ImportRow,
  noted: NoteRow,
};

export const getItemType = ({ kind }) =>
  kind in ROWS_BY_KIND ? kind : 'change';

/** Takes the fields of an item of `insertHeadings`, with `entity` and `currentTime`. */
export const TimelineRow = memo(function TimelineRow(props) {
  const Row = ROWS_BY_KIND[props.kind] ?? ChangeRow;
  return <Row {...props} />;
});

const styles = StyleSheet.create({
  excerpt: { marginTop: 2 },
  importTile: {
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
});
