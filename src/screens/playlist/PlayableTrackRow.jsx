import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TrackRow } from '../../components/library/MediaRows';
import { useOverlay } from '../../components/overlay/OverlayContext';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { TrackSheet } from '../../overlays/TrackSheet';
import { selectTrack } from '../../store/library/entitySelectors';
import { selectCurrentTrackId } from '../../store/playback/selectors';
import { sizes } from '../../theme/tokens';
import { formatRating } from '../../utils/format';

/**
 * A track away from its album. A tap calls `onPlay(track)`; the rating opens the
 * track's sheet, with `extraOptions`. `renderTrailing(track)` ends the row.
 */
export function PlayableTrackRow({
  trackId,
  extraOptions = [],
  renderTrailing,
  onPlay,
}) {
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const track = useSelector(state => selectTrack(state, trackId));
  const isCurrent = useSelector(
    state => selectCurrentTrackId(state) === trackId,
  );
  if (track === null) {
    return null;
  }

  const albumOption = {
    icon: 'album',
    label: 'Go to album',
    onPress: () => navigation.navigate('Album', { albumId: track.albumId }),
  };
  const openTrackSheet = () =>
    openSheet(TrackSheet, {
      trackId,
      extraOptions: [albumOption, ...extraOptions],
    });
  const ratingText = formatRating(track.rating);

  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <TrackRow
          trackId={trackId}
          trailing={
            isCurrent && (
              <View role="img" aria-label="Current track">
                <Icon name="play" size={13} />
              </View>
            )
          }
          onPress={track.missing ? openTrackSheet : () => onPlay(track)}
          onLongPress={openTrackSheet}
        />
      </View>
      <TouchableRow
        aria-label={`Options for ${track.title}, ${track.rating === null ? 'not rated' : `rated ${ratingText}`}`}
        onPress={openTrackSheet}
        style={styles.options}
      >
        <Text
          variant="rowValue"
          color={track.missing ? 'textSecondary' : 'textPrimary'}
        >
          {ratingText}
        </Text>
        <Icon name="more" size={18} color="textSecondary" />
      </TouchableRow>
      {renderTrailing?.(track)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: { flex: 1 },
  options: {
    minWidth: sizes.touchTarget,
    justifyContent: 'flex-end',
    gap: 8,
    paddingLeft: 8,
  },
});
