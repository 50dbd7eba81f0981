import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './TextField';

export function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const { colors } = useTheme();
  const hasText = value !== '';
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    >
      <Icon name="search" size={18} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {hasText && (
        <IconButton
          icon="close"
          label="Clear text"
          size={16}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    borderRadius: radii.capsule,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
  },
});
