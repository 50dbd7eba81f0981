import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { Thumbnail } from '../components/library/Artwork';
import { TrackRating } from '../components/library/TrackRating';
import { Sheet } from '../components/overlay/Sheet';
import { SheetList } from '../components/overlay/SheetList';
import { Button } from '../components/ui/Button';
import { Caption, Heading, Label, Text } from '../components/ui/Text';
import { useTabBarOffset } from '../hooks/useBottomClearance';
import { useOverlay } from '../hooks/useOverlay';
import { useRunAction } from '../hooks/useRunAction';
import {
  selectAlbum,
  selectAlbumTracks,
} from '../store/library/entitySelectors';
import { selectAbbreviatedTitle } from '../store/library/titleSelectors';
import { playerMinimized } from '../store/playback/playbackSlice';
import { playAlbum } from '../store/playback/thunks';
import { preferencesChanged } from '../store/preferences/preferencesSlice';
import { sizes } from '../theme/tokens';
import {
  describeOverride,
  describeRatedCount,
  formatAlbumScore,
  joinDetails,
} from '../utils/format';

// Estimates that decide whether the sliders fit without scrolling.
const FIXED_CONTENT_HEIGHT = 440;
const ROW_HEIGHT = 92;

function AlbumSummary({ album }) {
  return (
    <View style={styles.summary}>
      <Thumbnail artworkUri={album.artworkUri} title={album.title} size={64} />
      <View style={styles.fill}>
        <Label>End of album</Label>
        <Heading numberOfLines={2}>{album.title}</Heading>
        <Caption>
          {joinDetails(
            describeRatedCount(album),
            album.isOverridden && describeOverride(album),
          )}
        </Caption>
      </View>
      {album.score !== null && (
        <Text variant="pageTitle">{formatAlbumScore(album)}</Text>
      )}
    </View>
  );
}

function formatTrackNumber({ disc, number }, hasMultipleDiscs) {
  if (!number) {
    return '';
  }
  return hasMultipleDiscs ? `${disc}·${number}` : String(number);
}

function UnratedTrack({ track, hasMultipleDiscs }) {
  const title = useSelector(state => selectAbbreviatedTitle(state, track.id));
  return (
    <View style={styles.track}>
      <TrackRating
        isCompact
        trackId={track.id}
        label={`Rating for ${track.title}`}
        heading={
          <View style={styles.trackHeading}>
            <Caption style={styles.number}>
              {formatTrackNumber(track, hasMultipleDiscs)}
            </Caption>
            <Text variant="rowTitle" numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
          </View>
        }
      />
    </View>
  );
}

export function AlbumEndSheet({ albumId }) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const runAction = useRunAction();
  // This sheet can open above others, which would cover the destination.
  const { closeSheets } = useOverlay();
  const { height } = useWindowDimensions();
  const bottomOffset = useTabBarOffset();
  const album = useSelector(state => selectAlbum(state, albumId));
  // Read once, so that a slider stays in place after its first rating.
  const [tracks] = useState(() => selectAlbumTracks(store.getState(), albumId));
  if (album === null) {
    return null;
  }
  const unratedTracks = tracks.filter(
    track => track.rating === null && !track.excluded,
  );
  const hasMultipleDiscs = tracks.some(track => track.disc !== tracks[0].disc);
  const isFullHeight =
    unratedTracks.length > 1 &&
    FIXED_CONTENT_HEIGHT + unratedTracks.length * ROW_HEIGHT > height;

  function navigateTo(...route) {
    closeSheets();
    dispatch(playerMinimized());
    navigation.navigate(...route);
  }

  function handlePickPress() {
    dispatch(preferencesChanged({ libraryTab: 'albums' }));
    navigateTo('Tabs', { screen: 'Library' }, { pop: true });
  }

  function handleReplayPress() {
    closeSheets();
    runAction(playAlbum({ albumId }));
  }

  return (
    <Sheet label="End of album" isFullHeight={isFullHeight}>
      <AlbumSummary album={album} />
      {unratedTracks.length > 0 && (
        <Label role="heading" style={styles.listTitle}>
          Still unrated
        </Label>
      )}
      <View style={[styles.list, isFullHeight && styles.fill]}>
        <SheetList
          isVirtualized={isFullHeight}
          data={unratedTracks}
          renderItem={({ item }) => (
            <UnratedTrack track={item} hasMultipleDiscs={hasMultipleDiscs} />
          )}
        />
      </View>
      <View
        style={[
          styles.buttons,
          isFullHeight && { paddingBottom: bottomOffset },
        ]}
      >
        <Button
          variant="primary"
          label="Pick album"
          onPress={handlePickPress}
        />
        <View style={isFullHeight ? styles.buttonRow : styles.buttonColumn}>
          <Button
            label="Go to artist"
            onPress={() => navigateTo('Artist', { artistId: album.artistId })}
            style={isFullHeight && styles.fill}
          />
          <Button
            label="Replay"
            onPress={handleReplayPress}
            style={isFullHeight && styles.fill}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  listTitle: { marginTop: 22 },
  // The gutter is inside the list, which would clip a thumb at 0 or 10.
  list: { marginHorizontal: -sizes.gutter },
  track: { paddingHorizontal: sizes.gutter },
  trackHeading: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  number: { minWidth: 12 },
  buttons: { gap: 10, marginTop: 20 },
  buttonColumn: { gap: 10 },
  buttonRow: { flexDirection: 'row', gap: 10 },
});
