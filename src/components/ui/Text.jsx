import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { maxFontScales, palettes, typography } from '../../theme/tokens';

/** `variant` names an entry of `typography`, and `color` a palette token. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}) {
  const { scheme } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[styles[variant], colorStyles[scheme][color], style]}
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

const createColorStyles = palette =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(palette).map(([token, color]) => [token, { color }]),
    ),
  );

const colorStyles = {
  light: createColorStyles(palettes.light),
  dark: createColorStyles(palettes.dark),
};
