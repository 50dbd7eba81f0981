import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { fonts } from '../../theme/tokens';
import { Heading, Text } from '../ui/Text';

const MAX_LARGE_TITLE_LENGTH = 32;

/** The title of an album or artist page, with its score as `scoreText` or as `children`. */
export function ScoredTitle({ title, scoreText, style, children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.row, style]}>
      <Heading
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'pageTitle'}
        style={[styles.title, !isLargeText && styles.fill]}
      >
        {title}
      </Heading>
      {Boolean(scoreText) && <Text variant="pageScore">{scoreText}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 12 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 16 },
  fill: { flex: 1 },
  title: { fontFamily: fonts.regular },
});
