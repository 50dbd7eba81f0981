import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { CONTROL_MAX_FONT_SCALE, radii } from '../../theme/tokens';
import { Text } from './Text';

export function Badge({ label }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: colors.control }]}>
      <Text
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, borderRadius: radii.capsule, borderWidth: 1 },
});
