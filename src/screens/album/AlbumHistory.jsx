import dayjs from 'dayjs';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { StepChart } from '../../components/charts/StepChart';
import { Caption, Heading } from '../../components/ui/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import {
  selectPlayThroughCount,
  selectScoreHistory,
} from '../../store/history/selectors';
import { selectIsHydrated } from '../../store/storage/storageSlice';
import {
  formatDate,
  formatInteger,
  formatScore,
  joinDetails,
} from '../../utils/format';

function describeStart(time, currentTime) {
  if (time === null) {
    return 'your first ratings';
  }
  const date = dayjs(time);
  if (date.isSame(currentTime, 'day')) {
    return 'earlier today';
  }
  return date.format(
    date.isSame(currentTime, 'month') ? 'D MMMM' : 'MMMM YYYY',
  );
}

function describeTrend(points, currentTime) {
  const { time, score } = points[points.length - 1];
  if (score === null) {
    return 'No score at the moment';
  }
  if (points.length === 1 && time !== null) {
    return `First rated ${dayjs(time).isSame(currentTime, 'day') ? 'today' : `${formatDate(time)}, unchanged since`}`;
  }
  const difference = score - points[0].score;
  const change = `${difference > 0 ? 'Up' : 'Down'} ${formatScore(Math.abs(difference))}`;
  return `${difference === 0 ? 'No change' : change} since ${describeStart(points[0].time, currentTime)}`;
}

function describePoint({ time, score, isOverridden }) {
  const scoreText =
    score === null ? 'no score' : formatScore(score, isOverridden);
  return `${scoreText} ${time === null ? 'at first' : `on ${formatDate(time)}`}`;
}

const describePlayThroughs = count =>
  count > 0 &&
  `played through ${count === 1 ? 'once' : `${formatInteger(count)} times`}`;

export function AlbumHistory({ albumId }) {
  const currentTime = useCurrentTime('day');
  const points = useFocusedSelector(
    useCallback(
      state =>
        selectIsHydrated(state) ? selectScoreHistory(state, albumId) : null,
      [albumId],
    ),
  );
  const playThroughCount = useSelector(state =>
    selectPlayThroughCount(state, albumId),
  );
  if (points === null) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Heading>Your score over time</Heading>
      <Caption>
        {points.length === 0
          ? 'Rate a track, and every change of mind is charted here.'
          : joinDetails(
              describeTrend(points, currentTime),
              describePlayThroughs(playThroughCount),
            )}
      </Caption>
      {points.length > 1 && (
        <View style={styles.chart}>
          <StepChart
            label={`Score over time: ${points.map(describePoint).join(', ')}`}
            points={points}
            currentTime={currentTime}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 28 },
  chart: { marginTop: 16 },
});
