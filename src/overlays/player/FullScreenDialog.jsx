import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { InertView } from '../../components/ui/InertView';
import { useBackButton } from '../../hooks/useBackButton';
import { durations, springs } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeContext';

// Above the vertical offset at which a slider's gesture fails.
const ACTIVATION_OFFSET = 16;
const CLOSE_DISTANCE = 110;
const CLOSE_VELOCITY = 900;

/**
 * A dialog that slides up, or with `fadesIn` fades in. A swipe down, Android back
 * and the accessibility escape call `onClose`. Other props go to its root view.
 */
export function FullScreenDialog({
  label,
  isOpen,
  isInert = false,
  isSwipeEnabled = true,
  fadesIn = false,
  onClose,
  onBack = onClose,
  children,
  ...viewProps
}) {
  const { colors } = useTheme();
  const { height } = useSafeAreaFrame();
  const offset = useSharedValue(fadesIn ? 0 : height);
  const opacity = useSharedValue(fadesIn ? 0 : 1);

  useBackButton(onBack, isOpen);
  useEffect(() => {
    const timing = { duration: durations.exit };
    if (fadesIn) {
      opacity.set(withTiming(isOpen ? 1 : 0, timing));
    }
    if (isOpen) {
      offset.set(withSpring(0, springs.sheet));
    } else if (!fadesIn) {
      offset.set(withTiming(height, timing));
    }
  }, [fadesIn, height, isOpen, offset, opacity]);

  const swipe = Gesture.Pan()
    .enabled(isOpen && isSwipeEnabled)
    .activeOffsetY(ACTIVATION_OFFSET)
    .failOffsetX([-2 * ACTIVATION_OFFSET, 2 * ACTIVATION_OFFSET])
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (
        isCompleted &&
        (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)
      ) {
        scheduleOnRN(onClose);
      } else {
        offset.set(withSpring(0, springs.sheet));
      }
    });
  const motionStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: offset.get() }],
  }));

  return (
    <InertView
      isInert={isInert || !isOpen}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <GestureDetector gesture={swipe}>
        <Animated.View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onBack}
          onKeyUp={({ nativeEvent }) =>
            nativeEvent.key === 'Escape' && onBack()
          }
          {...viewProps}
          style={[
            styles.dialog,
            { backgroundColor: colors.background },
            motionStyle,
          ]}
        >
          {children}
        </Animated.View>
      </GestureDetector>
    </InertView>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  dialog: { flex: 1 },
});
