import { useContext, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme/ThemeContext';
import { fonts, radii, sizes } from '../../theme/tokens';
import { Icon } from './Icon';
import { Caption, Label } from './Text';
import { FieldScrollContext } from './useFieldScroll';
import { useGuardedFocus } from './useGuardedFocus';

/** A text input with the theme's font, cursor and selection, and no frame. */
export function Input({
  component: Component = TextInput,
  style,
  onFocus,
  ...inputProps
}) {
  const { colors, scheme } = useTheme();
  const focusProps = useGuardedFocus(onFocus);
  return (
    <Component
      cursorColor={colors.textPrimary}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.control}
      {...inputProps}
      {...focusProps}
      style={[styles.input, { color: colors.textPrimary }, style]}
    />
  );
}

/** `children` is a string. */
export function ErrorText({ children }) {
  useAnnouncement(children);
  return (
    <View role="alert" style={styles.error}>
      <Icon name="warning" size={17} />
      <Caption color="textPrimary" style={styles.errorMessage}>
        {children}
      </Caption>
    </View>
  );
}

export function TextField({
  label,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme();
  const fieldScroll = useContext(FieldScrollContext);
  const fieldRef = useRef(null);

  function handleFocus(event) {
    fieldScroll?.setFocusedField(fieldRef);
    onFocus?.(event);
  }

  function handleBlur(event) {
    fieldScroll?.clearFocusedField(fieldRef);
    onBlur?.(event);
  }

  return (
    <View
      ref={fieldRef}
      onLayout={fieldScroll?.revealFocusedField}
      style={styles.field}
    >
      <Label aria-hidden>{label}</Label>
      <Input
        aria-label={label}
        {...inputProps}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.frame,
          inputProps.multiline && styles.multiline,
          { borderColor: error ? colors.textPrimary : colors.control },
        ]}
      />
      {Boolean(error) && <ErrorText>{error}</ErrorText>}
      {Boolean(hint) && <Caption>{hint}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.regular, fontSize: 16 },
  field: { gap: 6 },
  frame: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  multiline: { height: 150, paddingVertical: 12, textAlignVertical: 'top' },
  error: { flexDirection: 'row', gap: 6 },
  errorMessage: { flex: 1 },
});
