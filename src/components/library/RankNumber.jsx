import { StyleSheet, useWindowDimensions } from 'react-native';
import { fonts, maxFontScales } from '../../theme/tokens';
import { Text } from '../ui/Text';

// Two digits and a margin, at a font scale of 1.
const COLUMN_WIDTH = 29;

export function RankNumber({ rank }) {
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, maxFontScales.sectionTitle);
  return (
    <Text
      variant={rank < 100 ? 'sectionTitle' : 'caption'}
      maxFontSizeMultiplier={maxFontScales.sectionTitle}
      style={[styles.rank, { minWidth: COLUMN_WIDTH * scale }]}
    >
      {rank}
    </Text>
  );
}

const styles = StyleSheet.create({
  rank: { marginRight: -6, fontFamily: fonts.regular },
});
