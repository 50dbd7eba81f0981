import { StyleSheet, View } from 'react-native';
import { useTabBarOffset } from '../../hooks/useBottomClearance';
import { useTheme } from '../../theme/ThemeContext';
import { fonts, radii, sizes } from '../../theme/tokens';
import { MiniPlayer } from '../player/MiniPlayer';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// Four labels share the width of a small phone.
const LABEL_MAX_FONT_SCALE = 1.1;

function Tab({ name, icon, isActive, onPress }) {
  const color = isActive ? 'textPrimary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      onPress={() => onPress(name)}
      style={styles.tab}
    >
      <Icon name={icon} color={color} />
      <Text
        variant="footnote"
        color={color}
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
        numberOfLines={1}
        style={isActive && styles.activeLabel}
      >
        {name}
      </Text>
    </Touchable>
  );
}

/** `tabs` holds `{ name, icon }`. */
export function TabBar({ tabs, activeTabName, onTabPress }) {
  const { colors } = useTheme();
  const bottom = useTabBarOffset();
  const capsuleStyle = [
    styles.capsule,
    { backgroundColor: colors.surface, borderColor: colors.border },
  ];
  return (
    <View style={[styles.bar, { bottom }]}>
      <MiniPlayer style={capsuleStyle} />
      <View role="tablist" style={[capsuleStyle, styles.tabList]}>
        {tabs.map(({ name, icon }) => (
          <Tab
            key={name}
            name={name}
            icon={icon}
            isActive={name === activeTabName}
            onPress={onTabPress}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: sizes.barMargin,
    right: sizes.barMargin,
    alignItems: 'center',
    gap: sizes.barGap,
    pointerEvents: 'box-none',
  },
  capsule: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    borderRadius: radii.capsule,
    borderWidth: 1,
  },
  tabList: { height: sizes.tabBar, paddingHorizontal: 6 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  activeLabel: { fontFamily: fonts.semibold },
});
