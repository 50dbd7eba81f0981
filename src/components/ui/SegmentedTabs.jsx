import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { CONTROL_MAX_FONT_SCALE, radii, sizes } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Segment({ option, isSelected, onSelect }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(option.value)}
      style={styles.tab}
    >
      <View
        style={[
          styles.capsule,
          isSelected && { backgroundColor: colors.textPrimary },
        ]}
      >
        <Text
          variant="button"
          color={isSelected ? 'background' : 'textPrimary'}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          numberOfLines={1}
        >
          {option.label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Tabs over `options` of `{ value, label }`. */
export function SegmentedTabs({ options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={styles.tabList}>
      <View style={[styles.outline, { borderColor: colors.border }]} />
      {options.map(option => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onSelect={onChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabList: { flexDirection: 'row', paddingHorizontal: 4 },
  outline: {
    ...StyleSheet.absoluteFillObject,
    top: 2,
    bottom: 2,
    borderRadius: radii.capsule,
    borderWidth: 1,
  },
  tab: { flex: 1, height: sizes.touchTarget, paddingVertical: 6 },
  capsule: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
});
