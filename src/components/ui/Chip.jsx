import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { Icon } from './Icon';
import { Caption, Label } from './Text';
import { Touchable } from './Touchable';

/** `isFilled` marks a selection among many chips, where an outline is easily missed. */
export function Chip({
  label,
  icon,
  isSelected = false,
  isFilled = false,
  capsuleStyle,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const selectedColor = isFilled ? 'background' : 'textPrimary';
  const color = isSelected ? selectedColor : 'textSecondary';
  const borderColor = isSelected ? colors.textPrimary : colors.border;
  return (
    <Touchable {...touchableProps} style={styles.touchTarget}>
      <View
        style={[
          styles.capsule,
          { borderColor },
          isFilled && { backgroundColor: borderColor },
          capsuleStyle,
        ]}
      >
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

/** A selected chip whose cross is a button of its own. It shrinks to fit its row. */
export function ClearableChip({ clearLabel, onClear, ...chipProps }) {
  return (
    <View style={styles.clearable}>
      <Chip {...chipProps} isSelected capsuleStyle={styles.clearableCapsule} />
      <Touchable
        aria-label={clearLabel}
        onPress={onClear}
        style={styles.clearButton}
      >
        <Icon name="close" size={14} />
      </Touchable>
    </View>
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
  clearable: { flexShrink: 1 },
  clearableCapsule: { minWidth: 88, paddingRight: 34 },
  clearButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 44,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 13,
  },
  group: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
  },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  barContent: { gap: 8, paddingHorizontal: sizes.gutter },
});
