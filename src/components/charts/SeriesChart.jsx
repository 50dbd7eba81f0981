import { scaleLinear } from 'd3-scale';
import {
  line,
  symbol,
  symbolCircle,
  symbolDiamond,
  symbolSquare,
  symbolTriangle,
} from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';
import { Caption } from '../ui/Text';
import { ScorePlot } from './ScorePlot';

const HEIGHT = 230;
const MARKER_AREA = 60;
const KEY_WIDTH = 40;
const KEY_HEIGHT = 18;

const SERIES_STYLES = [
  { shape: symbolCircle, isFilled: true },
  { shape: symbolSquare, isFilled: false, dash: [7, 4] },
  { shape: symbolTriangle, isFilled: true, dash: [1.5, 3] },
  { shape: symbolDiamond, isFilled: false, dash: [8, 3, 1.5, 3] },
];

function Series({ seriesIndex, linePoints, markerPoints = linePoints }) {
  const { colors } = useTheme();
  const { shape, isFilled, dash } = SERIES_STYLES[seriesIndex];
  const markerPath = symbol(shape, MARKER_AREA)();
  return (
    <G stroke={colors.textPrimary} strokeWidth={1.5}>
      {linePoints.length > 1 && (
        <Path d={line()(linePoints)} fill="none" strokeDasharray={dash} />
      )}
      {markerPoints.map(([x, y], index) => (
        <Path
          key={index}
          d={markerPath}
          transform={`translate(${x} ${y})`}
          fill={isFilled ? colors.textPrimary : colors.background}
        />
      ))}
    </G>
  );
}

/** A sample of the dash and marker of the series at `seriesIndex`. */
export function SeriesKey({ seriesIndex }) {
  const y = KEY_HEIGHT / 2;
  return (
    <Svg width={KEY_WIDTH} height={KEY_HEIGHT} aria-hidden style={styles.key}>
      <Series
        seriesIndex={seriesIndex}
        linePoints={[
          [0, y],
          [KEY_WIDTH, y],
        ]}
        markerPoints={[[KEY_WIDTH / 2, y]]}
      />
    </Svg>
  );
}

function Legend({ series }) {
  return (
    <View aria-hidden style={styles.legend}>
      {series.map(
        ({ id, name, points }, seriesIndex) =>
          points.length > 0 && (
            <View key={id} style={styles.legendItem}>
              <SeriesKey seriesIndex={seriesIndex} />
              <Caption numberOfLines={1} style={styles.legendName}>
                {name}
              </Caption>
            </View>
          ),
      )}
    </View>
  );
}

/** Up to four `series` of `{ id, name, points }`, whose points are `{ year, score }` by year. */
export function SeriesChart({ label, series }) {
  const allPoints = series.flatMap(({ points }) => points);
  const years = allPoints.map(({ year }) => year);
  const xDomain = [Math.min(...years) - 1, Math.max(...years) + 1];
  const xTicks = scaleLinear()
    .domain(xDomain)
    .ticks(4)
    .filter(Number.isInteger)
    .map(value => ({ value, label: String(value) }));

  return (
    <>
      <ScorePlot
        label={label}
        height={HEIGHT}
        scores={allPoints.map(({ score }) => score)}
        xDomain={xDomain}
        xTicks={xTicks}
      >
        {(getX, getY) =>
          series.map(({ id, points }, seriesIndex) => (
            <Series
              key={id}
              seriesIndex={seriesIndex}
              linePoints={points.map(({ year, score }) => [
                getX(year),
                getY(score),
              ])}
            />
          ))
        }
      </ScorePlot>
      {series.length > 1 && <Legend series={series} />}
    </>
  );
}

const styles = StyleSheet.create({
  key: { flexShrink: 0 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 18,
    rowGap: 6,
    marginTop: 12,
  },
  legendItem: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  legendName: { flexShrink: 1 },
});
