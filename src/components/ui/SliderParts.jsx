import { useState } from 'react';
import { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from './Text';

/** The percentage of a slider's width that lies beyond `value`, which can be null. */
export function getRemainingPercent(value, maximum) {
  'worklet';
  return 100 * (1 - Math.min(1, (value ?? 0) / (maximum || 1)));
}

/** Moves a view as wide as the slider so that its right edge follows the value. */
export function useFillStyle({ dragValue, value, maximum }) {
  return useAnimatedStyle(() => {
    const percent = getRemainingPercent(dragValue.get() ?? value, maximum);
    return { transform: [{ translateX: `${-percent}%` }] };
  });
}

/** A slider's value as text. It is the only component that a drag renders. */
export function SliderText({ dragValue, value, formatValue, ...textProps }) {
  const [previewValue, setPreviewValue] = useState(null);
  useAnimatedReaction(
    () => dragValue.get(),
    (currentValue, previousValue) => {
      if (currentValue !== previousValue) {
        scheduleOnRN(setPreviewValue, currentValue);
      }
    },
  );
  return <Text {...textProps}>{formatValue(previewValue ?? value)}</Text>;
}
