import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { MAX_RATING, RATING_STEP } from '../../lib/scoring';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { getRemainingPercent, useFillStyle } from './SliderParts';

const TICK_WIDTH = 2;
const WHOLE_TICK_HEIGHT = 22;
const HALF_TICK_HEIGHT = 12;
const VIEW_BOX_WIDTH = 300;

function drawTick(tickValue) {
  const x =
    TICK_WIDTH / 2 + (tickValue / MAX_RATING) * (VIEW_BOX_WIDTH - TICK_WIDTH);
  const height = Number.isInteger(tickValue)
    ? WHOLE_TICK_HEIGHT
    : HALF_TICK_HEIGHT;
  // The two round caps add `TICK_WIDTH` to the line.
  const length = height - TICK_WIDTH;
  return `M${x} ${(WHOLE_TICK_HEIGHT - length) / 2}v${length}`;
}

const TICKS_PATH = Array.from(
  { length: MAX_RATING / RATING_STEP + 1 },
  (_item, index) => drawTick(index * RATING_STEP),
).join('');

// One path stretched to the slider's width mounts faster than a view per tick.
function Ticks({ color }) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={WHOLE_TICK_HEIGHT}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${WHOLE_TICK_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path
        d={TICKS_PATH}
        stroke={color}
        strokeWidth={TICK_WIDTH}
        strokeLinecap="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}

/** The ticks and thumb of a `RatingSlider`. It fills its parent. */
export function RatingScale({ dragValue, value }) {
  const { colors } = useTheme();
  const fillStyle = useFillStyle({ dragValue, value, maximum: MAX_RATING });
  // Cancels `fillStyle`, so that the filled ticks stay still while their clip moves.
  const filledTicksStyle = useAnimatedStyle(() => {
    const percent = getRemainingPercent(dragValue.get() ?? value, MAX_RATING);
    return { transform: [{ translateX: `${percent}%` }] };
  });
  const thumbStyle = useAnimatedStyle(() => ({
    opacity: (dragValue.get() ?? value) === null ? 0 : 1,
  }));

  return (
    <View style={styles.layer}>
      <Ticks color={colors.control} />
      <Animated.View style={[styles.layer, styles.clip, fillStyle]}>
        <Animated.View style={[styles.layer, filledTicksStyle]}>
          <Ticks color={colors.textPrimary} />
        </Animated.View>
      </Animated.View>
      <Animated.View
        style={[styles.layer, styles.thumbLayer, fillStyle, thumbStyle]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.textPrimary }]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFillObject,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  clip: { overflow: 'hidden' },
  thumbLayer: { left: TICK_WIDTH, justifyContent: 'flex-end' },
  thumb: {
    width: 3 * TICK_WIDTH,
    height: 38,
    marginRight: -TICK_WIDTH,
    borderRadius: radii.capsule,
  },
});
