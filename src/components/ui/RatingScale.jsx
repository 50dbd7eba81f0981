import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MAX_RATING, RATING_STEP } from '../../lib/scoring';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { getRemainingPercent, useFillStyle } from './SliderParts';

const TICK_WIDTH = 2;
const TICK_VALUES = Array.from(
  { length: MAX_RATING / RATING_STEP + 1 },
  (_item, index) => index * RATING_STEP,
);

function Ticks({ color }) {
  return TICK_VALUES.map(tickValue => (
    <View
      key={tickValue}
      style={[
        styles.tick,
        Number.isInteger(tickValue) && styles.wholeTick,
        { backgroundColor: color },
      ]}
    />
  ));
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
  tick: { width: TICK_WIDTH, height: 12, borderRadius: radii.capsule },
  wholeTick: { height: 22 },
  thumbLayer: { left: TICK_WIDTH, justifyContent: 'flex-end' },
  thumb: {
    width: 3 * TICK_WIDTH,
    height: 38,
    marginRight: -TICK_WIDTH,
    borderRadius: radii.capsule,
  },
});
