import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { fonts, sizes } from '../../theme/tokens';
import { Heading, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_LARGE_TITLE_LENGTH = 32;

/** The title of an album or artist page, with its score, which `scoreButtonProps` makes a button. */
export function ScoredTitle({ title, scoreText, scoreButtonProps, style }) {
  const isLargeText = useIsLargeText();
  const score = scoreText && <Text variant="pageScore">{scoreText}</Text>;
  return (
    <View style={[styles.container, !isLargeText && styles.row, style]}>
      <Heading
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'pageTitle'}
        style={[styles.title, !isLargeText && styles.fill]}
      >
        {title}
      </Heading>
      {score && scoreButtonProps ? (
        <Touchable {...scoreButtonProps} style={styles.scoreButton}>
          {score}
        </Touchable>
      ) : (
        score
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 12 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 16 },
  fill: { flex: 1 },
  scoreButton: {
    minWidth: sizes.touchTarget,
    marginVertical: -4,
    paddingVertical: 4,
  },
  title: { fontFamily: fonts.regular },
});
