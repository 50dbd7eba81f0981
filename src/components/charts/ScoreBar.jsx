import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { MAX_RATING } from '../../lib/scoring';
import { useTheme } from '../../theme/ThemeContext';
import { CONTROL_MAX_FONT_SCALE, radii } from '../../theme/tokens';
import { formatScore } from '../../utils/format';
import { Text } from '../ui/Text';

const FULL_HEIGHT = 210;
const MIN_HEIGHT = 2;

/** A bar from 0 to `score` under its value; a null `score` has no bar. `label` is its text alternative. */
export function ScoreBar({ label, score, width, isHighlighted }) {
  const { colors } = useTheme();
  const height = Math.max(
    MIN_HEIGHT,
    Math.round((score / MAX_RATING) * FULL_HEIGHT),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.bar, { width }]}
    >
      <Text
        variant="title"
        color={score === null ? 'textSecondary' : 'textPrimary'}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatScore(score)}
      </Text>
      {score !== null && (
        <Svg width={width} height={height} aria-hidden>
          {/* The lower corners fall outside the canvas, so only the top is rounded. */}
          <Rect
            width={width}
            height={height + radii.thumbnail}
            rx={radii.thumbnail}
            fill={isHighlighted ? colors.textPrimary : colors.control}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'flex-end', overflow: 'hidden' },
});
