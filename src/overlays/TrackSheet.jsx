import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MediaSheetHeader } from '../components/library/MediaSheetHeader';
import { TrackRating } from '../components/library/TrackRating';
import { useRemoveMissing } from '../components/library/useRemoveMissing';
import { MenuRows } from '../components/overlay/MenuSheet';
import { Sheet } from '../components/overlay/Sheet';
import { TrackRatingHistory } from '../components/scoring/TrackRatingHistory';
import { TrackScoringControls } from '../components/scoring/TrackScoringControls';
import { useOverlay } from '../hooks/useOverlay';
import { useTrackMetadata } from '../hooks/useTrackMetadata';
import { selectMainArtistId } from '../store/library/artistSelectors';
import { selectTrackHasVisibleNote } from '../store/notes/selectors';
import { playerMinimized } from '../store/playback/playbackSlice';
import { selectIsInFreshListen } from '../store/ratings/listenSelectors';
import { freshListenEnded } from '../store/ratings/ratingsSlice';
import { selectMergedTrackId } from '../store/scan/scanSlice';
import {
  describeAvailability,
  formatCount,
  formatPosition,
  joinDetails,
} from '../utils/format';
import { RatingLabel } from './player/RatingLabel';
import { PlaylistPickerSheet } from './PlaylistPickerSheet';

/**
 * Rates a track without playing it. `hasAlbumLinks` adds "Go to album" and
 * "Go to artist" to its menu, and `extraOptions` follow them.
 */
export function TrackSheet({
  trackId: openedTrackId,
  hasAlbumLinks = false,
  extraOptions = [],
  onClose,
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const trackId = useSelector(state =>
    selectMergedTrackId(state, openedTrackId),
  );
  const track = useTrackMetadata(trackId);
  const hasNote = useSelector(state =>
    selectTrackHasVisibleNote(state, trackId),
  );
  const artistId = useSelector(state => selectMainArtistId(state, trackId));
  const isFresh = useSelector(state => selectIsInFreshListen(state, trackId));
  const removeMissing = useRemoveMissing();

  // The route may already be the current one, beneath the player.
  function showRoute(name, params) {
    dispatch(playerMinimized());
    navigation.navigate(name, params);
  }

  const options = [
    {
      icon: 'note',
      label: hasNote ? 'Open notes' : 'Write a note',
      onPress: () => navigation.navigate('Note', { trackId }),
    },
    {
      icon: 'listAdd',
      label: 'Add to playlist',
      onPress: () => openSheet(PlaylistPickerSheet, { trackIds: [trackId] }),
    },
    {
      icon: 'edit',
      label: 'Edit metadata',
      // `navigate` would replace the params of an editor that is open beneath the player.
      onPress: () =>
        navigation.dispatch(StackActions.push('MetadataEditor', { trackId })),
    },
    track.missing && {
      icon: 'link',
      label: 'Link to other files',
      onPress: () => navigation.navigate('LinkFiles', { trackId }),
    },
    hasAlbumLinks && {
      icon: 'album',
      label: 'Go to album',
      onPress: () => showRoute('Album', { albumId: track.albumId }),
    },
    (hasAlbumLinks || artistId !== track.albumArtistId) && {
      icon: 'account',
      label: 'Go to artist',
      onPress: () => showRoute('Artist', { artistId }),
    },
    isFresh && {
      icon: 'hide',
      label: 'End fresh listen',
      detail: 'Shows your earlier ratings and notes',
      onPress: () => dispatch(freshListenEnded(track.albumId)),
    },
    ...extraOptions,
    track.missing && {
      icon: 'trash',
      label: 'Remove for good',
      onPress: () => removeMissing({ title: track.title, trackIds: [trackId] }),
    },
  ];

  return (
    <Sheet label={track.title}>
      <MediaSheetHeader
        item={track}
        detail={joinDetails(
          describeAvailability(track),
          track.artistName,
          track.durationSec > 0 && formatPosition(track.durationSec),
          track.playCount > 0 && formatCount(track.playCount, 'play'),
        )}
      />
      <TrackRating
        trackId={trackId}
        heading={<RatingLabel trackId={trackId} />}
      />
      <View style={styles.menu}>
        <MenuRows options={options} onClose={onClose} />
      </View>
      <TrackScoringControls trackId={trackId} />
      {!isFresh && <TrackRatingHistory trackId={trackId} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ menu: { marginTop: 12 } });
