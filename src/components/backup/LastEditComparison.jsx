import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../utils/format';
import { Caption, Text } from '../ui/Text';

/** Says which of two `columns` of `{ label, lastEditAt }` has the newer rating or note. */
export function LastEditComparison({ columns }) {
  if (columns.some(({ lastEditAt }) => lastEditAt === null)) {
    return null;
  }
  const [current, replacement] = columns;
  if (current.lastEditAt === replacement.lastEditAt) {
    return (
      <Caption style={styles.container}>
        {`In both, the newest rating or note is from ${formatDateTime(current.lastEditAt)}.`}
      </Caption>
    );
  }
  return (
    <View style={styles.container}>
      <Text variant="rowTitle">
        {current.lastEditAt > replacement.lastEditAt
          ? 'This device has the newer rating or note'
          : 'The data to restore has the newer rating or note'}
      </Text>
      {columns.map(({ label, lastEditAt }) => (
        <Caption
          key={label}
        >{`${label}: ${formatDateTime(lastEditAt)}`}</Caption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 12 },
});
