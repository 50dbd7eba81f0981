import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeContext';
import { sizes } from '../../theme/tokens';

/** Buttons that stay below a scrolling page. */
export function ActionBar({ children }) {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, sizes.barMargin);
  return (
    <View style={[styles.bar, { borderColor: colors.border, paddingBottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingHorizontal: sizes.gutter,
    paddingTop: sizes.barMargin,
    borderTopWidth: 1,
  },
  content: { width: '100%', maxWidth: sizes.maxContentWidth, gap: 8 },
});
