import { StyleSheet, View } from 'react-native';
import { Caption, Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { useTheme } from '../../theme/ThemeContext';
import { CONTROL_MAX_FONT_SCALE, radii } from '../../theme/tokens';
import { formatCount, formatInteger } from '../../utils/format';
import { formatRatingBin } from './albumLists';

export function RatingDistribution({ bins, onOpenBin }) {
  const { colors } = useTheme();
  const maxCount = Math.max(...bins.map(bin => bin.count));
  return bins.map(({ rating, count }) => (
    <TouchableRow
      key={rating}
      aria-label={`Rated ${formatRatingBin(rating)}: ${formatCount(count, 'track')}`}
      disabled={count === 0}
      onPress={() => onOpenBin(rating)}
      style={styles.row}
    >
      <Caption
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {formatRatingBin(rating)}
      </Caption>
      <View style={[styles.track, { backgroundColor: colors.surface }]}>
        <View
          style={[
            styles.bar,
            {
              width: `${(100 * count) / maxCount}%`,
              backgroundColor:
                count === maxCount ? colors.textPrimary : colors.control,
            },
          ]}
        />
      </View>
      <Text
        variant="rowValue"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.count}
      >
        {formatInteger(count)}
      </Text>
    </TouchableRow>
  ));
}

const styles = StyleSheet.create({
  row: { minHeight: 44 },
  label: { minWidth: 48 },
  track: { flex: 1, borderRadius: radii.capsule, overflow: 'hidden' },
  bar: { height: 12, borderRadius: radii.capsule },
  count: { minWidth: 44, textAlign: 'right' },
});
