import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';

const DOT_SIZE = 9;

/**
 * A hollow dot at `oldFraction` of the axis, joined to a filled one at `newFraction`.
 * Either can be null. The filled dot moves there as the shared value `progress` reaches 1.
 */
export function DumbbellPlot({ oldFraction, newFraction, width, progress }) {
  const { colors } = useTheme();
  const startX = (oldFraction ?? newFraction ?? 0) * (width - DOT_SIZE);
  const distance =
    (newFraction ?? oldFraction ?? 0) * (width - DOT_SIZE) - startX;
  const lineStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (distance * (progress.get() - 1)) / 2 },
      { scaleX: progress.get() },
    ],
  }));
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: distance * progress.get() }],
  }));
  const fillStyle = { backgroundColor: colors.textPrimary };
  const lineFrame = {
    left: startX + Math.min(distance, 0) + DOT_SIZE / 2,
    width: Math.abs(distance),
  };
  const oldDotStyle = {
    left: startX,
    backgroundColor: colors.surface,
    borderColor: colors.textSecondary,
  };
  return (
    <View aria-hidden style={[styles.plot, { width }]}>
      <View style={[styles.axis, { backgroundColor: colors.border }]} />
      <Animated.View style={[styles.line, fillStyle, lineFrame, lineStyle]} />
      {oldFraction !== null && (
        <View style={[styles.dot, styles.oldDot, oldDotStyle]} />
      )}
      {newFraction !== null && (
        <Animated.View
          style={[styles.dot, fillStyle, { left: startX }, dotStyle]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: DOT_SIZE, justifyContent: 'center' },
  axis: { height: 1 },
  line: { position: 'absolute', height: 2 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.capsule,
  },
  oldDot: { borderWidth: 1 },
});
