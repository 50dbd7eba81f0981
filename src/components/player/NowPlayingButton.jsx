import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useDispatch, useSelector } from 'react-redux';
import { useTrackMetadata } from '../../hooks/useTrackMetadata';
import { playerOpened } from '../../store/playback/playbackSlice';
import { selectCurrentTrackId } from '../../store/playback/selectors';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { Artwork } from '../library/Artwork';
import { Touchable } from '../ui/Touchable';
import { getProgressFraction, useProgress } from './useProgress';

const RING_WIDTH = 2.5;
const CENTER = sizes.tabBar / 2;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - RING_WIDTH / 2,
  fill: 'none',
  strokeWidth: RING_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r;

function ProgressRing() {
  const { colors } = useTheme();
  const { positionSec, durationSec } = useProgress();
  const arcLength =
    CIRCUMFERENCE * getProgressFraction(positionSec, durationSec);
  return (
    <Svg
      aria-hidden
      width={sizes.tabBar}
      height={sizes.tabBar}
      style={styles.ring}
    >
      <Circle {...RING_PROPS} stroke={colors.border} />
      <Circle
        {...RING_PROPS}
        stroke={colors.textPrimary}
        strokeDasharray={[arcLength, CIRCUMFERENCE]}
      />
    </Svg>
  );
}

export function NowPlayingButton() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const track = useTrackMetadata(useSelector(selectCurrentTrackId));
  return (
    track !== null && (
      <Touchable
        aria-label="Open current track"
        accessibilityHint={`${track.title} by ${track.artistName}`}
        onPress={() => dispatch(playerOpened())}
        style={[styles.button, { backgroundColor: colors.background }]}
      >
        <Artwork
          artworkUri={track.artworkUri}
          title={track.albumTitle}
          size={sizes.tabBar - 4 * RING_WIDTH}
          radius={radii.capsule}
        />
        <ProgressRing />
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.tabBar,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
