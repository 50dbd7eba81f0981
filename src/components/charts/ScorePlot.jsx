import { scaleLinear } from 'd3-scale';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';
import { MAX_RATING } from '../../lib/scoring';
import { useTheme } from '../../theme/ThemeContext';
import { typography } from '../../theme/tokens';

const MARGINS = { top: 10, right: 18, bottom: 28, left: 32 };
const GRID_LEFT = 20;

/** Returns the whole scores that get a grid line; the first and last enclose `scores`. */
function getGridScores(scores) {
  const lowest = Math.min(MAX_RATING - 1, Math.floor(Math.min(...scores)));
  const highest = Math.max(lowest + 1, Math.ceil(Math.max(...scores)));
  return scaleLinear()
    .domain([lowest, highest])
    .nice(4)
    .ticks(4)
    .filter(Number.isInteger);
}

/**
 * The grid and axes of a chart of `scores`, as wide as its parent. `xTicks` holds
 * `{ value, label }` within `xDomain`; `children(getX, getY)` draws the data.
 * `label` is the chart's text alternative.
 */
export function ScorePlot({
  label,
  height,
  scores,
  xDomain,
  xTicks,
  children,
}) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const gridScores = getGridScores(scores);
  const getX = scaleLinear(xDomain, [MARGINS.left, width - MARGINS.right]);
  const getY = scaleLinear(
    [gridScores[0], gridScores[gridScores.length - 1]],
    [height - MARGINS.bottom, MARGINS.top],
  );
  const { fontFamily, fontSize } = typography.footnote;
  const textProps = { fontFamily, fontSize, fill: colors.textSecondary };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height} aria-hidden>
          {gridScores.map(score => (
            <Fragment key={score}>
              <Line
                x1={GRID_LEFT}
                x2={width}
                y1={getY(score)}
                y2={getY(score)}
                stroke={colors.border}
              />
              <SvgText {...textProps} x={0} y={getY(score) + fontSize / 3}>
                {String(score)}
              </SvgText>
            </Fragment>
          ))}
          {xTicks.map(tick => (
            <SvgText
              key={tick.value}
              {...textProps}
              x={getX(tick.value)}
              y={height - 4}
              textAnchor="middle"
            >
              {tick.label}
            </SvgText>
          ))}
          {children(getX, getY)}
        </Svg>
      )}
    </View>
  );
}
