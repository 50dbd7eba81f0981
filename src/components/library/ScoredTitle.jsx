import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePageLayout } from '../../hooks/usePageLayout';
import { fonts } from '../../theme/tokens';
import { useFittedVariant } from '../../theme/useFittedVariant';
import { Heading, Text } from '../ui/Text';

const TITLE_VARIANTS = ['pageTitle', 'title', 'sectionTitle'];
const SCORE_COLUMN_WIDTH = 84;

/** The title of an album or artist page, with its score as `scoreText` or as `children`. */
export function ScoredTitle({ title, scoreText, style, children }) {
  const isLargeText = useIsLargeText();
  const { contentWidth } = usePageLayout();
  const hasScoreColumn =
    !isLargeText && (scoreText !== undefined || children !== undefined);
  const titleVariant = useFittedVariant(title, TITLE_VARIANTS, {
    width: contentWidth - (hasScoreColumn ? SCORE_COLUMN_WIDTH : 0),
    lineCount: 2,
  });
  return (
    <View style={[styles.container, !isLargeText && styles.row, style]}>
      <Heading
        variant={titleVariant}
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
  fill: { flex: 1, minWidth: 0 },
  title: { fontFamily: fonts.regular },
});
