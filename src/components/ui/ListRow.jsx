import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { durations } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { TouchableRow } from './Touchable';

export const LIST_ROW_MIN_HEIGHT = 52;

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 18;

/**
 * A row of a settings page, menu or list. `icon` names an icon; `leading` and
 * `trailing` are elements. Without `onPress` it is plain text.
 */
export function ListRow({
  icon,
  leading,
  title,
  detail,
  value,
  trailing,
  hasChevron = false,
  numberOfLines,
  onPress,
  ...touchableProps
}) {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && <Caption>{value}</Caption>;
  const content = (
    <>
      {icon && <Icon name={icon} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={numberOfLines}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Caption numberOfLines={numberOfLines}>{detail}</Caption>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {hasChevron && <Icon name="chevronRight" size={16} color="control" />}
    </>
  );
  return onPress ? (
    <TouchableRow {...touchableProps} onPress={onPress} style={styles.row}>
      {content}
    </TouchableRow>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: durations.press,
        }),
      },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.textPrimary : colors.control },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: colors.background },
          thumbStyle,
        ]}
      />
    </View>
  );
}

export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: LIST_ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  texts: { flex: 1, gap: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 8,
    padding: 4,
    borderRadius: radii.capsule,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.capsule },
});
