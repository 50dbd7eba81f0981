import { scaleBand } from 'd3-scale';
import Svg, { Rect, Text } from 'react-native-svg';
import { RATING_STEP } from '../../lib/scoring';
import { useTheme } from '../../theme/ThemeContext';
import { typography } from '../../theme/tokens';

const PLOT_HEIGHT = 44;
const EMPTY_BAR_HEIGHT = 2;
const MIN_BAR_HEIGHT = 4;
const AXIS_RATINGS = [0, 2, 4, 6, 8, 10];

/** `counts` holds the number of tracks at each rating step, from 0 up. */
export function RatingHistogram({ counts, width }) {
  const { colors } = useTheme();
  const { fontFamily, fontSize, lineHeight } = typography.footnote;
  const getX = scaleBand(
    counts.map((_count, index) => index),
    [0, width],
  )
    .paddingInner(0.3)
    .paddingOuter(0.15);
  const maxCount = Math.max(...counts);
  return (
    <Svg width={width} height={PLOT_HEIGHT + lineHeight} aria-hidden>
      {counts.map((count, index) => {
        const height =
          count === 0
            ? EMPTY_BAR_HEIGHT
            : Math.max(MIN_BAR_HEIGHT, (count / maxCount) * PLOT_HEIGHT);
        return (
          <Rect
            key={index}
            x={getX(index)}
            y={PLOT_HEIGHT - height}
            width={getX.bandwidth()}
            height={height}
            rx={2}
            fill={count === 0 ? colors.border : colors.textPrimary}
          />
        );
      })}
      {AXIS_RATINGS.map(rating => (
        <Text
          key={rating}
          x={getX(rating / RATING_STEP) + getX.bandwidth() / 2}
          y={PLOT_HEIGHT + lineHeight - 1}
          textAnchor="middle"
          fontFamily={fontFamily}
          fontSize={fontSize}
          fill={colors.textSecondary}
        >
          {String(rating)}
        </Text>
      ))}
    </Svg>
  );
}
