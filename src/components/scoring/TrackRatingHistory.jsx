import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectTrackHistory } from '../../store/history/selectors';
import { sizes } from '../../theme/tokens';
import { formatDate, formatRating } from '../../utils/format';
import { Section } from '../ui/Section';
import { Caption, Text } from '../ui/Text';

const NO_HISTORY = { startValue: null, isImported: false, changes: [] };

function formatChange({ oldValue, newValue }) {
  if (newValue === null) {
    return 'Cleared';
  }
  return `${oldValue === newValue ? 'Still ' : ''}${formatRating(newValue)}`;
}

function createItems({ startValue, isImported, changes }) {
  const items = changes
    .map(change => ({
      id: change.id,
      value: formatChange(change),
      date: formatDate(change.time),
    }))
    .reverse();
  const startItem = { id: 'start', value: formatRating(startValue) };
  if (startValue !== null) {
    // A restored backup can hold a rating that no event set.
    return [
      ...items,
      { ...startItem, date: isImported ? 'Imported' : 'Earlier' },
    ];
  }
  return items.length > 0
    ? items
    : [{ ...startItem, date: 'Each rating you give is kept here' }];
}

const HistoryItem = memo(function HistoryItem({ value, date, isLatest }) {
  return (
    <View accessible>
      <Text
        variant="rowScore"
        color={isLatest ? 'textPrimary' : 'textSecondary'}
      >
        {value}
      </Text>
      <Caption>{date}</Caption>
    </View>
  );
});

function HistoryItems({ trackId }) {
  const currentTime = useCurrentTime('day');
  const history = useSelector(state =>
    selectTrackHistory(state, trackId, currentTime),
  );
  return createItems(history ?? NO_HISTORY).map(
    ({ id, value, date }, index) => (
      <HistoryItem key={id} value={value} date={date} isLatest={index === 0} />
    ),
  );
}

/** One line of ratings, newest first. Its height is constant, so a new rating does not move the slider above it. */
export function TrackRatingHistory({ trackId }) {
  return (
    <Section title="Rating history">
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        style={styles.line}
        contentContainerStyle={styles.items}
      >
        <HistoryItems trackId={trackId} />
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: 6, marginHorizontal: -sizes.gutter },
  items: { gap: 24, paddingHorizontal: sizes.gutter },
});
