import Svg, { Line } from 'react-native-svg';
import { MAX_RATING } from '../../lib/scoring';
import { useTheme } from '../../theme/ThemeContext';

const HEIGHT = 8;
const SEGMENT_GAP = 3;

/** One segment for each point of the rating scale, filled up to `score`, which may be null. */
export function ScoreBar({ score, width }) {
  const { colors } = useTheme();
  const segmentWidth = (width + SEGMENT_GAP) / MAX_RATING - SEGMENT_GAP;
  const lineProps = {
    x1: 0,
    y1: HEIGHT / 2,
    y2: HEIGHT / 2,
    strokeWidth: HEIGHT,
    strokeDasharray: [segmentWidth, SEGMENT_GAP],
  };
  return (
    <Svg width={width} height={HEIGHT} aria-hidden>
      <Line {...lineProps} x2={width} stroke={colors.border} />
      {score !== null && (
        <Line
          {...lineProps}
          x2={score * segmentWidth + Math.floor(score) * SEGMENT_GAP}
          stroke={colors.textPrimary}
        />
      )}
    </Svg>
  );
}
