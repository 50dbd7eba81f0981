import { StyleSheet, View } from 'react-native';
import { fonts } from '../../theme/tokens';
import { Heading, Text } from '../ui/Text';

const MAX_LARGE_TITLE_LENGTH = 32;

/** The title of an album or artist page, with its score. */
export function ScoredTitle({ title, scoreText }) {
  return (
    <View style={styles.row}>
      <Heading
        variant={
          title.length > MAX_LARGE_TITLE_LENGTH ? 'playerTitle' : 'pageTitle'
        }
        style={styles.title}
      >
        {title}
      </Heading>
      {scoreText && <Text variant="pageScore">{scoreText}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 16,
    marginBottom: 12,
  },
  title: { flex: 1, fontFamily: fonts.regular },
});
