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

/** One line of ratings, newest first. Its height is constant, so a new rating does not move the slider above it. */
export function TrackRatingHistory({ trackId }) {
  const currentTime = useCurrentTime('day');
  const history = useSelector(state =>
    selectTrackHistory(state, trackId, currentTime),
  );
  return (
    <Section title="Rating history">
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        style={styles.line}
        contentContainerStyle={styles.items}
      >
        {createItems(history ?? NO_HISTORY).map(
          ({ id, value, date }, index) => (
            <View key={id} accessible>
              <Text
                variant="rowScore"
                color={index === 0 ? 'textPrimary' : 'textSecondary'}
              >
                {value}
              </Text>
              <Caption>{date}</Caption>
            </View>
          ),
        )}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: 6, marginHorizontal: -sizes.gutter },
  items: { gap: 24, paddingHorizontal: sizes.gutter },
});
