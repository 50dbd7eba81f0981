import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { MAX_RATING, RATING_STEP } from '../../lib/scoring';
import { sizes } from '../../theme/tokens';
import { formatRating } from '../../utils/format';
import { RatingScale } from './RatingScale';
import { SliderBase } from './SliderBase';
import { SliderText } from './SliderParts';
import { Caption, Label, Text } from './Text';
import { TouchableRow } from './Touchable';

const AXIS_VALUES = [0, MAX_RATING / 2, MAX_RATING];

const describeRating = rating =>
  rating === null
    ? 'Not rated'
    : `${formatRating(rating)} out of ${MAX_RATING}`;

function Axis({ isCompact }) {
  return (
    <View aria-hidden style={[styles.axis, isCompact && styles.compactAxis]}>
      {AXIS_VALUES.map(axisValue => (
        <Text
          key={axisValue}
          variant="footnote"
          color="textSecondary"
          style={axisValue === 0 && styles.axisStart}
        >
          {axisValue}
        </Text>
      ))}
    </View>
  );
}

function ClearButton({ shouldIgnoreTap, onClear }) {
  return (
    <TouchableRow
      aria-label="Clear rating"
      onPress={() => !shouldIgnoreTap?.() && onClear()}
      style={styles.clearButton}
    >
      <Caption>Clear</Caption>
    </TouchableRow>
  );
}

/**
 * A rating in half steps, or null. `heading` and `accessory` are elements, and
 * `isCompact` suits a list row; see `SliderBase` for the rest.
 */
export function RatingSlider({
  heading,
  accessory,
  isCompact = false,
  canClear = true,
  value,
  shouldIgnoreTap,
  onClear,
  ...sliderProps
}) {
  const dragValue = useSharedValue(null);
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.heading}>
          {heading ?? <Label>Your rating</Label>}
        </View>
        {canClear && value !== null && (
          <ClearButton shouldIgnoreTap={shouldIgnoreTap} onClear={onClear} />
        )}
        {accessory}
        <SliderText
          aria-hidden
          variant={isCompact ? 'rowScore' : 'pageTitle'}
          dragValue={dragValue}
          value={value}
          formatValue={formatRating}
          style={isCompact && styles.compactValue}
        />
      </View>
      <SliderBase
        label="Rating"
        {...sliderProps}
        dragValue={dragValue}
        value={value}
        maximum={MAX_RATING}
        step={RATING_STEP}
        formatValue={describeRating}
        shouldIgnoreTap={shouldIgnoreTap}
        style={styles.scale}
      >
        <RatingScale dragValue={dragValue} value={value} />
      </SliderBase>
      <Axis isCompact={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  compactValue: { minWidth: 40, paddingBottom: 3, textAlign: 'right' },
  compactAxis: { marginTop: -4, pointerEvents: 'none' },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  heading: { flex: 1, paddingBottom: 5 },
  clearButton: {
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    paddingHorizontal: 12,
    paddingBottom: 3,
  },
  scale: { height: sizes.touchTarget },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  // As wide as "10", which centres the middle value.
  axisStart: { minWidth: 13 },
});
