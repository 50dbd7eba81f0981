import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { maxFontScales, typography } from '../../theme/tokens';

/** `variant` names an entry of `typography`, and `color` a palette token. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

export function Caption(textProps) {
  return <Text variant="caption" color="textSecondary" {...textProps} />;
}

export function Label(textProps) {
  return <Text variant="label" color="textSecondary" {...textProps} />;
}

export function Heading(textProps) {
  return <Text role="heading" variant="sectionTitle" {...textProps} />;
}

const styles = StyleSheet.create(typography);
