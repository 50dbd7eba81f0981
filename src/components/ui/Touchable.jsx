import { useContext, useId, useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { durations, PRESSED_SCALE, springs } from '../../theme/motion';
import { DISABLED_OPACITY } from '../../theme/tokens';
import { TapGuardContext } from './TapGuardContext';

// React Native's Animated mounts faster than Reanimated, and every tile is a Touchable.
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DRIVER_CONFIG = { useNativeDriver: Platform.OS !== 'web' };

/** Wraps `onPress` so that it ignores a swipe, and the second tap of a double tap on another control. */
export function useGuardedPress(onPress) {
  const tapGuard = useContext(TapGuardContext);
  const controlId = useId();
  return event => {
    if (tapGuard.claimPress(controlId, event)) {
      onPress?.(event);
    }
  };
}

/** A button that scales down while pressed. */
export function Touchable({ style, disabled, onPress, ...pressableProps }) {
  const handlePress = useGuardedPress(onPress);
  const [scale] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() =>
        Animated.timing(scale, {
          ...DRIVER_CONFIG,
          toValue: PRESSED_SCALE,
          duration: isMotionReduced ? 0 : durations.press,
        }).start()
      }
      onPressOut={() =>
        isMotionReduced
          ? scale.setValue(1)
          : Animated.spring(scale, {
              ...DRIVER_CONFIG,
              ...springs.release,
              toValue: 1,
            }).start()
      }
      style={[style, disabled && styles.disabled, { transform: [{ scale }] }]}
    />
  );
}

/** A full-width row that fades while pressed. It is cheap enough for long lists. */
export function TouchableRow({ style, disabled, onPress, ...pressableProps }) {
  const handlePress = useGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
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
