import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_RATING, RATING_STEP } from '../../lib/scoring';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { formatRating } from '../../utils/format';
import { claimTouch } from './doubleTap';
import { SliderBase } from './SliderBase';
import { Caption, Label, Text } from './Text';
import { Touchable } from './Touchable';

const TICK_VALUES = Array.from(
  { length: MAX_RATING / RATING_STEP + 1 },
  (_item, index) => index * RATING_STEP,
);
const AXIS_VALUES = [0, MAX_RATING / 2, MAX_RATING];

const describeRating = rating =>
  rating === null
    ? 'Not rated'
    : `${formatRating(rating)} out of ${MAX_RATING}`;

const Ticks = memo(function Ticks({ rating }) {
  const { colors } = useTheme();
  return TICK_VALUES.map(tickValue => {
    const isFilled = rating !== null && tickValue <= rating;
    return (
      <View
        key={tickValue}
        style={[
          styles.tick,
          Number.isInteger(tickValue) && styles.wholeTick,
          tickValue === rating && styles.thumb,
          { backgroundColor: isFilled ? colors.textPrimary : colors.control },
        ]}
      />
    );
  });
});

/**
 * A rating in half steps, or null. `heading` is an element, and `isCompact` suits a
 * list row; see `SliderBase` for the rest.
 */
export function RatingSlider({
  heading = <Label>Your rating</Label>,
  isCompact = false,
  value,
  onChange,
  ...sliderProps
}) {
  const [previewValue, setPreviewValue] = useState(null);

  function handleClearPress() {
    if (!sliderProps.ignoresTap && claimTouch()) {
      onChange(null);
    }
  }

  return (
    <View style={isCompact && styles.compact}>
      <View style={styles.header}>
        <View style={styles.heading}>{heading}</View>
        {value !== null && (
          <Touchable
            aria-label="Clear rating"
            onPress={handleClearPress}
            style={styles.clearButton}
          >
            <Caption>Clear</Caption>
          </Touchable>
        )}
        <Text variant={isCompact ? 'sectionTitle' : 'pageTitle'} aria-hidden>
          {formatRating(previewValue ?? value)}
        </Text>
      </View>
      <SliderBase
        label="Rating"
        {...sliderProps}
        value={value}
        maximum={MAX_RATING}
        step={RATING_STEP}
        formatValue={describeRating}
        onChange={onChange}
        onPreview={setPreviewValue}
        style={styles.scale}
      >
        {rating => <Ticks rating={rating} />}
      </SliderBase>
      {!isCompact && (
        <View aria-hidden style={styles.axis}>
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { marginBottom: -4 },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  heading: { flex: 1, paddingBottom: 5 },
  clearButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
    paddingHorizontal: 12,
    paddingBottom: 3,
  },
  scale: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tick: { width: 2, height: 12, borderRadius: radii.capsule },
  wholeTick: { height: 22 },
  thumb: { width: 6, height: 38, marginHorizontal: -2 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  // As wide as "10", which centres the middle value.
  axisStart: { minWidth: 13 },
});
