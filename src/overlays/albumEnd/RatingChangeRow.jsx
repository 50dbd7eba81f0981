import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { DumbbellPlot } from '../../components/charts/DumbbellPlot';
import { Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { ValueChange } from '../../components/ui/ValueChange';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePageLayout } from '../../hooks/usePageLayout';
import { MAX_RATING } from '../../lib/scoring';
import { selectLastAlbumPlayChanges } from '../../store/history/selectors';
import { selectTrack } from '../../store/library/entitySelectors';
import { selectAbbreviatedTitle } from '../../store/library/titleSelectors';
import { describeTrackRating, formatRating } from '../../utils/format';

export const RATING_CHANGE_ROW_HEIGHT = 44;

const PLOT_WIDTH_FRACTION = 0.32;

function describeOrigin(oldRating, newRating, isRatedAgain) {
  if (oldRating === null) {
    return 'new';
  }
  if (oldRating !== newRating) {
    return `${formatRating(oldRating)} →`;
  }
  return isRatedAgain ? 'still' : 'kept';
}

/** A track's rating before the listen and now, on an axis from `minRating`. */
export function RatingChangeRow({
  trackId,
  oldRating,
  minRating,
  revealProgress,
  onPress,
}) {
  const currentTime = useCurrentTime('day');
  const isLargeText = useIsLargeText();
  const { contentWidth } = usePageLayout();
  const track = useSelector(state => selectTrack(state, trackId));
  const title = useSelector(state => selectAbbreviatedTitle(state, trackId));
  const isRatedAgain = useSelector(state =>
    selectLastAlbumPlayChanges(
      state,
      track?.albumId,
      currentTime,
    )?.trackChanges.some(change => change.trackId === trackId),
  );
  if (track === null) {
    return null;
  }
  const prefix = describeOrigin(oldRating, track.rating, isRatedAgain);
  const changeText =
    oldRating === track.rating
      ? `${prefix} ${formatRating(oldRating)}`
      : `was ${describeTrackRating({ rating: oldRating })}, now ${describeTrackRating(track)}`;
  const getFraction = rating =>
    rating === null
      ? null
      : Math.max(0, (rating - minRating) / (MAX_RATING - minRating));

  return (
    <TouchableRow
      aria-label={`${track.title}, ${changeText}`}
      accessibilityHint="Opens its scale"
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {!isLargeText && (
        <DumbbellPlot
          oldFraction={getFraction(oldRating)}
          newFraction={isRatedAgain ? getFraction(track.rating) : null}
          width={Math.round(contentWidth * PLOT_WIDTH_FRACTION)}
          progress={revealProgress}
        />
      )}
      <View style={styles.value}>
        <ValueChange prefix={prefix} valueText={formatRating(track.rating)} />
      </View>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: RATING_CHANGE_ROW_HEIGHT, gap: 8 },
  title: { flex: 1 },
  value: { minWidth: 76, alignItems: 'flex-end' },
});
