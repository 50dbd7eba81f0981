import { scaleTime } from 'd3-scale';
import { line } from 'd3-shape';
import dayjs from 'dayjs';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';
import { ScorePlot } from './ScorePlot';

const HEIGHT = 188;
const MIN_SPAN_MS = 60_000;
// The width of an undated starting score, as a fraction of the dated span.
const UNDATED_FRACTION = 0.15;

const TICK_FORMATS = [
  ['year', 'YYYY'],
  ['month', 'MMM'],
  ['day', 'D MMM'],
  ['minute', 'HH:mm'],
];

/** Labels each tick by the largest unit that starts at it. */
const createTimeTicks = (startTime, endTime) =>
  scaleTime()
    .domain([startTime, endTime])
    .ticks(4)
    .flatMap(date => {
      const format = TICK_FORMATS.find(([unit]) =>
        dayjs(date).startOf(unit).isSame(date),
      )?.[1];
      return format
        ? { value: date.getTime(), label: dayjs(date).format(format) }
        : [];
    });

/**
 * Draws chronological `points` of `{ time, score }` up to `currentTime`. The first
 * may have a null `time`; a null `score` leaves a gap.
 */
export function StepChart({ label, points, currentTime }) {
  const { colors } = useTheme();
  const lastPoint = points[points.length - 1];
  const firstTime = points[0].time ?? points[1].time;
  const endTime = Math.max(
    currentTime,
    lastPoint.time,
    firstTime + MIN_SPAN_MS,
  );
  const startTime =
    points[0].time ?? firstTime - (endTime - firstTime) * UNDATED_FRACTION;
  const vertices = points.flatMap(({ time, score }, index) => [
    { time: time ?? startTime, score },
    { time: points[index + 1]?.time ?? endTime, score },
  ]);

  return (
    <ScorePlot
      label={label}
      height={HEIGHT}
      scores={points.flatMap(({ score }) => score ?? [])}
      xDomain={[startTime, endTime]}
      xTicks={createTimeTicks(firstTime, endTime)}
    >
      {(getX, getY) => (
        <>
          <Path
            d={line(
              ({ time }) => getX(time),
              ({ score }) => getY(score),
            ).defined(({ score }) => score !== null)(vertices)}
            fill="none"
            stroke={colors.textPrimary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {lastPoint.score !== null && (
            <Circle
              cx={getX(endTime)}
              cy={getY(lastPoint.score)}
              r={4.5}
              fill={colors.textPrimary}
            />
          )}
        </>
      )}
    </ScorePlot>
  );
}
