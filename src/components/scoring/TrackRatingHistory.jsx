import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { getInitialValue } from '../../lib/history/replay';
import { selectTrackRatingEvents } from '../../store/history/selectors';
import { sizes } from '../../theme/tokens';
import { formatDate, formatRating } from '../../utils/format';
import { Section } from '../ui/Section';
import { Caption, Text } from '../ui/Text';

function createItems(events) {
  const items = events.map(({ id, newValue, at, undated }) => ({
    id,
    value: newValue === null ? 'Cleared' : formatRating(newValue),
    date: undated ? 'Imported' : formatDate(at),
  }));
  if (items.length === 0) {
    return [
      {
        id: 'none',
        value: formatRating(null),
        date: 'Each rating you give is kept here',
      },
    ];
  }
  // A restored backup can hold a rating that no event set.
  const initialValue = getInitialValue(events);
  return initialValue === null
    ? items
    : [
        ...items,
        { id: 'initial', value: formatRating(initialValue), date: 'Earlier' },
      ];
}

/** One line of ratings, newest first. Its height is constant, so a new rating does not move the slider above it. */
export function TrackRatingHistory({ trackId }) {
  const events = useSelector(state => selectTrackRatingEvents(state, trackId));
  return (
    <Section title="Rating history">
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        style={styles.line}
        contentContainerStyle={styles.items}
      >
        {createItems(events).map(({ id, value, date }, index) => (
          <View key={id} accessible>
            <Text
              variant="rowScore"
              color={index === 0 ? 'textPrimary' : 'textSecondary'}
            >
              {value}
            </Text>
            <Caption>{date}</Caption>
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: 6, marginHorizontal: -sizes.gutter },
  items: { gap: 24, paddingHorizontal: sizes.gutter },
});
