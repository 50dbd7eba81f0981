import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { fonts } from '../../theme/tokens';
import { Heading, Text } from '../ui/Text';

const MAX_LARGE_TITLE_LENGTH = 32;

/** The title of an album or artist page, with its score. */
export function ScoredTitle({ title, scoreText }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      <Heading
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'pageTitle'}
        style={[styles.title, !isLargeText && styles.fill]}
      >
        {title}
      </Heading>
      {scoreText && <Text variant="pageScore">{scoreText}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 12 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 16 },
  fill: { flex: 1 },
  title: { fontFamily: fonts.regular },
});
