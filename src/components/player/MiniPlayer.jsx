import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useDispatch, useSelector } from 'react-redux';
import { useRunAction } from '../../hooks/useRunAction';
import { useTrackMetadata } from '../../hooks/useTrackMetadata';
import { playerOpened } from '../../store/playback/playbackSlice';
import {
  selectCurrentTrackId,
  selectIsPlayerOpen,
  selectPlaybackStatus,
} from '../../store/playback/selectors';
import { togglePlayback } from '../../store/playback/thunks';
import { selectVisibleRating } from '../../store/ratings/listenSelectors';
import { useTheme } from '../../theme/ThemeContext';
import { CONTROL_MAX_FONT_SCALE, radii, sizes } from '../../theme/tokens';
import { formatRating } from '../../utils/format';
import { Artwork } from '../library/Artwork';
import { useSelectorUnlessCovered } from '../overlay/CoveredRegion';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';
import { getProgressFraction, useProgress } from './useProgress';

const RING_SIZE = 42;
const RING_WIDTH = 2;
const RING_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: (RING_SIZE - RING_WIDTH) / 2,
  fill: 'none',
  strokeWidth: RING_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r;

const BUTTON_LABELS_BY_STATUS = {
  playing: 'Pause',
  paused: 'Continue listening',
  failed: 'Retry track',
  ended: 'Listen again',
};

function ProgressRing() {
  const { colors } = useTheme();
  const { positionSec, durationSec } = useProgress();
  const arcLength =
    CIRCUMFERENCE * getProgressFraction(positionSec, durationSec);
  return (
    <Svg aria-hidden width={RING_SIZE} height={RING_SIZE} style={styles.ring}>
      <Circle {...RING_PROPS} stroke={colors.border} />
      <Circle
        {...RING_PROPS}
        stroke={colors.textPrimary}
        strokeDasharray={[arcLength, CIRCUMFERENCE]}
      />
    </Svg>
  );
}

function TrackButton({ track }) {
  const dispatch = useDispatch();
  // Constant under the open player, so that a rating there does not render this.
  const rating = useSelectorUnlessCovered(
    state =>
      selectIsPlayerOpen(state) ? null : selectVisibleRating(state, track.id),
    track.id,
  );
  const ratingHint = rating === null ? '' : `, rated ${formatRating(rating)}`;
  return (
    <TouchableRow
      aria-label="Open current track"
      accessibilityHint={`${track.title} by ${track.artistName}${ratingHint}`}
      onPress={() => dispatch(playerOpened())}
      style={styles.trackButton}
    >
      <View style={styles.cover}>
        <Artwork
          artworkUri={track.artworkUri}
          title={track.albumTitle}
          size={RING_SIZE - 4 * RING_WIDTH}
          radius={radii.capsule}
        />
        <ProgressRing />
      </View>
      <Text
        color="textSecondary"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        numberOfLines={1}
        style={styles.title}
      >
        <Text variant="rowValue">{track.title}</Text>
        {`  ${track.artistName}`}
      </Text>
      {rating !== null && (
        <Text variant="rowValue" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {formatRating(rating)}
        </Text>
      )}
    </TouchableRow>
  );
}

export function MiniPlayer({ style }) {
  const runAction = useRunAction();
  const track = useTrackMetadata(useSelector(selectCurrentTrackId));
  const status = useSelector(selectPlaybackStatus);
  return (
    track !== null && (
      <View style={[style, styles.bar]}>
        <TrackButton track={track} />
        <IconButton
          icon={status === 'playing' ? 'pause' : 'play'}
          label={BUTTON_LABELS_BY_STATUS[status]}
          onPress={() => runAction(togglePlayback())}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.miniPlayer, alignItems: 'center', paddingHorizontal: 4 },
  trackButton: { flex: 1, alignSelf: 'stretch', gap: 10 },
  cover: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  title: { flex: 1 },
});
