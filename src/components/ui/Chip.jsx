import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { Icon } from './Icon';
import { Caption, Label } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, icon, isSelected = false, ...touchableProps }) {
  const { colors } = useTheme();
  const color = isSelected ? 'textPrimary' : 'textSecondary';
  const borderColor = isSelected ? colors.textPrimary : colors.border;
  return (
    <Touchable {...touchableProps} style={styles.touchTarget}>
      <View style={[styles.capsule, { borderColor }]}>
        {label !== undefined && (
          <Caption color={color} numberOfLines={1} style={styles.label}>
            {label}
          </Caption>
        )}
        {icon && <Icon name={icon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** A single choice among `options` of `{ value, label }`. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          isSelected={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** A `ChipGroup` under its visible label. `subject` completes its accessible name. */
export function ChipField({ label, subject, style, ...groupProps }) {
  return (
    <View style={style}>
      <Label aria-hidden>{label}</Label>
      <ChipGroup
        label={subject ? `${label} for ${subject}` : label}
        {...groupProps}
      />
    </View>
  );
}

/** One line of chips that scrolls sideways, through the page gutter. */
export function ChipBar({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 260,
    justifyContent: 'center',
  },
  capsule: {
    minHeight: 33,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 12,
    borderRadius: radii.capsule,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  group: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
  },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  barContent: { gap: 8, paddingHorizontal: sizes.gutter },
});
