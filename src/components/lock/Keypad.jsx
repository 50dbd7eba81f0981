import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { fonts, radii, sizes } from '../../theme/tokens';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DIGIT_ROWS = ['123', '456', '789'];

/** `onKeyPress` receives a digit, 'Backspace' or 'Enter', as a keyboard names them. */
export function Keypad({
  submitLabel,
  canDelete,
  canSubmit,
  isBusy,
  isDense,
  isDisabled,
  onKeyPress,
}) {
  const { colors } = useTheme();
  const keyStyle = [styles.key, isDense && styles.denseKey];

  const renderDigit = digit => (
    <Touchable
      key={digit}
      disabled={isDisabled}
      onPress={() => onKeyPress(digit)}
      style={[
        keyStyle,
        !isDense && styles.outlinedKey,
        { borderColor: colors.border },
      ]}
    >
      <Text variant="title" style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={!isDense && styles.spacedRows}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {Array.from(digits, renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <IconButton
          icon="backspace"
          label="Delete digit"
          size={26}
          disabled={!canDelete}
          onPress={() => onKeyPress('Backspace')}
          style={keyStyle}
        />
        {renderDigit('0')}
        <Touchable
          aria-label={submitLabel}
          aria-busy={isBusy}
          disabled={!canSubmit}
          onPress={() => onKeyPress('Enter')}
          style={[
            keyStyle,
            canSubmit && { backgroundColor: colors.textPrimary },
          ]}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.background} />
          ) : (
            <Icon
              name="check"
              size={26}
              color={canSubmit ? 'background' : 'textPrimary'}
            />
          )}
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spacedRows: { gap: 12 },
  row: { flexDirection: 'row', gap: 22 },
  key: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  denseKey: { height: sizes.touchTarget },
  outlinedKey: { borderWidth: 1 },
  digit: { fontFamily: fonts.regular },
});
