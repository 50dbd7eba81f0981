import dayjs from 'dayjs';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { AlbumHeading } from '../components/library/AlbumHeading';
import { PinGate } from '../components/lock/PinGate';
import { ActionBar } from '../components/nav/ActionBar';
import { PageList } from '../components/nav/PageScroll';
import { DetailScreen } from '../components/nav/Screen';
import { Button, IconButton } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { Spinner } from '../components/ui/Spinner';
import { Caption, Text } from '../components/ui/Text';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useFlipStyle } from '../hooks/useFlipStyle';
import { usePageLayout } from '../hooks/usePageLayout';
import { useRunAction } from '../hooks/useRunAction';
import { selectHeardAlbumPlays } from '../store/history/selectors';
import { LOCKED } from '../store/lock/guards';
import { selectLinerNotes } from '../store/notes/linerNoteSelectors';
import { shareReview } from '../store/notes/thunks';
import { selectIsFreshListen } from '../store/ratings/listenSelectors';
import { freshListenEnded } from '../store/ratings/ratingsSlice';
import { durations } from '../theme/motion';
import { sizes } from '../theme/tokens';
import { formatInteger, joinDetails } from '../utils/format';
import { DatedNote } from './linerNotes/DatedNote';
import { TrackNotes } from './linerNotes/TrackNotes';

const LIST_STYLE = { paddingBottom: sizes.gutter };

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
    selectHeardAlbumPlays(state, album.id, currentTime),
  );
  const isEmpty =
    notes.length === 0 && tracks.every(track => track.notes.length === 0);
  return (
    <View style={styles.header}>
      <AlbumHeading album={album} label="Liner notes">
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
function LinerNotesPage({ linerNotes, onWritePress }) {
  const angle = useSharedValue(-90);
  const flipStyle = useFlipStyle(angle);
  useEffect(() => {
    const easing = Easing.out(Easing.quad);
    angle.set(withTiming(0, { duration: durations.exit, easing }));
  }, [angle]);
  return (
    <>
      <Animated.View style={[styles.page, flipStyle]}>
        <PageList
          data={linerNotes.tracks}
          renderItem={({ item }) => (
            <TrackNotes
              track={item}
              hasMultipleDiscs={linerNotes.hasMultipleDiscs}
            />
          )}
          ListHeaderComponent={<PageHeader linerNotes={linerNotes} />}
          contentStyle={LIST_STYLE}
        />
      </Animated.View>
      <ActionBar>
        <Button
          variant="primary"
          label="Write about this album"
          onPress={onWritePress}
        />
      </ActionBar>
    </>
  );
}

/** Params: `{ albumId }`. */
export function LinerNotesScreen({ navigation, route }) {
  const { albumId } = route.params;
  const runAction = useRunAction();
  const { gutter } = usePageLayout();
  const currentTime = useCurrentTime('day');
  const isFresh = useSelector(state => selectIsFreshListen(state, albumId));
  const linerNotes = useSelector(state =>
    selectLinerNotes(state, albumId, currentTime),
  );
  if (linerNotes === LOCKED || linerNotes === null) {
    return (
      <DetailScreen>{linerNotes ? <PinGate /> : <Spinner />}</DetailScreen>
    );
  }
  const { album } = linerNotes;
  if (isFresh) {
    return (
      <DetailScreen>
        <Notice
          icon="hide"
          title="You’re listening fresh"
          detail={`Your liner notes for ${album.title} come back when the album ends.`}
          style={{ marginHorizontal: gutter }}
        >
          <Button
            label="End fresh listen"
            onPress={() => runAction(freshListenEnded(album.id))}
          />
        </Notice>
      </DetailScreen>
    );
  }
  return (
    <DetailScreen
      title={album.title}
      toolbar={
        <IconButton
          icon="upload"
          label="Share"
          onPress={() => runAction(shareReview(linerNotes))}
        />
      }
    >
      <LinerNotesPage
        linerNotes={linerNotes}
        onWritePress={() => navigation.navigate('Note', { albumId: album.id })}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { gap: 2, paddingBottom: 12 },
});
