import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { durations, PRESSED_SCALE, springs } from '../../theme/motion';
import { DISABLED_OPACITY } from '../../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that scales down while pressed. */
export function Touchable({ style, disabled, ...pressableProps }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPressIn={() =>
        scale.set(withTiming(PRESSED_SCALE, { duration: durations.press }))
      }
      onPressOut={() => scale.set(withSpring(1, springs.release))}
      style={[style, disabled && styles.disabled, scaleStyle]}
    />
  );
}

/** A full-width row that fades while pressed. It is cheap enough for long lists. */
export function TouchableRow({ style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={({ pressed }) => [
        styles.row,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
  pressed: { opacity: 0.55 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
