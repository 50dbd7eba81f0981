import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `variant` is 'primary' (filled), 'secondary' (outlined) or 'plain'. */
export function Button({
  label,
  icon,
  variant = 'secondary',
  isBusy = false,
  disabled,
  numberOfLines,
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const contentColor = variant === 'primary' ? 'background' : 'textPrimary';
  const variantStyles = {
    primary: { backgroundColor: colors.textPrimary },
    secondary: { borderColor: colors.border },
  };
  return (
    <Touchable
      aria-busy={isBusy}
      {...touchableProps}
      disabled={disabled || isBusy}
      style={[styles.button, variantStyles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && icon && <Icon name={icon} size={16} color={contentColor} />}
      <Text
        variant="button"
        color={contentColor}
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  size,
  color,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.iconButton, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
});
