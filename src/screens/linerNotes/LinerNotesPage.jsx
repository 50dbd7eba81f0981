import dayjs from 'dayjs';
import { useContext, useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { AlbumHeading } from '../../components/library/AlbumHeading';
import { PageScrollContext } from '../../components/nav/PageScroll';
import { Caption, Text } from '../../components/ui/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFlipStyle } from '../../hooks/useFlipStyle';
import { usePageLayout } from '../../hooks/usePageLayout';
import { selectAlbumPlays } from '../../store/history/selectors';
import { durations } from '../../theme/motion';
import { sizes } from '../../theme/tokens';
import { formatInteger, joinDetails } from '../../utils/format';
import { DatedNote } from './DatedNote';
import { TrackNotes } from './TrackNotes';

function describeListens(albumPlays) {
  const completePlays = albumPlays.filter(albumPlay => albumPlay.isComplete);
  if (completePlays.length === 0) {
    return null;
  }
  const year = dayjs(completePlays[0].startTime).year();
  return completePlays.length === 1
    ? `heard once, in ${year}`
    : `heard ${formatInteger(completePlays.length)} times since ${year}`;
}

function PageHeader({ linerNotes: { album, notes, tracks } }) {
  const currentTime = useCurrentTime('day');
  const albumPlays = useSelector(state =>
    selectAlbumPlays(state, album.id, currentTime),
  );
  const isEmpty =
    notes.length === 0 && tracks.every(track => track.notes.length === 0);
  return (
    <View style={styles.header}>
      <AlbumHeading albumId={album.id} label="Liner notes">
        <Caption>
          {joinDetails(album.artistName, describeListens(albumPlays ?? []))}
        </Caption>
      </AlbumHeading>
      {notes.map((note, index) => (
        <DatedNote
          key={note.id}
          note={note}
          variant="note"
          color={index === 0 ? 'textPrimary' : 'textSecondary'}
        />
      ))}
      {isEmpty && (
        <Text variant="note" color="textSecondary">
          Whatever you write about this album and its tracks is gathered here.
        </Text>
      )}
    </View>
  );
}

/** Completes the rotation that the cover on the Album page begins. */
export function LinerNotesPage({ linerNotes }) {
  const { gutter } = usePageLayout();
  const handleScroll = useContext(PageScrollContext);
  const angle = useSharedValue(-90);
  const flipStyle = useFlipStyle(angle);
  useEffect(() => {
    const easing = Easing.out(Easing.quad);
    angle.set(withTiming(0, { duration: durations.exit, easing }));
  }, [angle]);
  // FlashList measures its width through the transform, and keeps that width.
  return (
    <Animated.View style={[styles.page, flipStyle]}>
      <FlatList
        data={linerNotes.tracks}
        renderItem={({ item }) => (
          <TrackNotes
            track={item}
            hasMultipleDiscs={linerNotes.hasMultipleDiscs}
          />
        )}
        ListHeaderComponent={<PageHeader linerNotes={linerNotes} />}
        tabIndex={0}
        initialNumToRender={16}
        onScroll={handleScroll}
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { paddingBottom: sizes.gutter },
  header: { gap: 2, paddingBottom: 12 },
});
