import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { StepChart } from '../../components/charts/StepChart';
import { useSelectorUnlessCovered } from '../../components/overlay/CoveredRegion';
import { Caption, Heading } from '../../components/ui/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import {
  selectPlayThroughCount,
  selectScoreHistory,
} from '../../store/history/selectors';
import {
  formatDate,
  formatInteger,
  formatScore,
  joinDetails,
} from '../../utils/format';
import { describeTrend } from './describeTrend';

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
  const history = useSelectorUnlessCovered(
    state => selectScoreHistory(state, albumId, currentTime),
    albumId,
  );
  const playThroughCount = useSelector(state =>
    selectPlayThroughCount(state, albumId),
  );
  if (history === null) {
    return null;
  }
  const { points } = history;
  return (
    <View style={styles.section}>
      <Heading>Your score over time</Heading>
      <Caption>
        {points.length === 0
          ? 'Rate a track, and every change of mind is charted here.'
          : joinDetails(
              describeTrend(history, currentTime),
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
