import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/ui/Icon';
import { Label, Text } from '../../components/ui/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectLastAlbumPlayChanges } from '../../store/history/selectors';
import { fonts } from '../../theme/tokens';
import { describePastTime, formatScore } from '../../utils/format';

const formatPoint = ({ score, isOverridden }) =>
  formatScore(score, isOverridden);

/** The album's score before its latest listen and now. `revealProgress` runs from 0 to 1. */
export function ScoreComparison({ albumId, revealProgress }) {
  const currentTime = useCurrentTime('day');
  const changes = useSelector(state =>
    selectLastAlbumPlayChanges(state, albumId, currentTime),
  );
  const revealStyle = useAnimatedStyle(() => ({
    opacity: revealProgress.get(),
    transform: [{ translateX: 16 * (revealProgress.get() - 1) }],
  }));
  if (changes === null) {
    return null;
  }
  const { oldPoint, newPoint } = changes;
  const oldDate =
    oldPoint.time === null
      ? 'before'
      : describePastTime(oldPoint.time, currentTime);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatPoint(oldPoint)}, ${oldDate}. ${formatPoint(newPoint)} today.`}
      style={styles.row}
    >
      <View style={styles.column}>
        <Label>{oldDate}</Label>
        <Text variant="display" color="textSecondary">
          {formatPoint(oldPoint)}
        </Text>
      </View>
      <Animated.View style={[styles.arrow, revealStyle]}>
        <Icon name="arrowRight" />
      </Animated.View>
      <Animated.View style={revealStyle}>
        <Label>Today</Label>
        <Text variant="display" style={styles.newScore}>
          {formatPoint(newPoint)}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 16,
    paddingBottom: 8,
  },
  column: { flexShrink: 1 },
  arrow: { paddingBottom: 14 },
  newScore: { fontFamily: fonts.semibold },
});
