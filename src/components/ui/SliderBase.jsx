import { Platform, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { snapValue, useSliderGesture } from './useSliderGesture';

const STEP_COUNTS_BY_INPUT = {
  ArrowRight: 1,
  ArrowUp: 1,
  increment: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  decrement: -1,
  End: Infinity,
  Home: -Infinity,
};

/** Makes a view adjustable by a screen reader, through `onAccessibilityAction`. */
export const SLIDER_ACCESSIBILITY_PROPS = {
  accessible: true,
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  // React Native gives role="slider" no iOS trait, and `role` overrides `accessibilityRole`.
  ...Platform.select({
    ios: { accessibilityRole: 'adjustable' },
    default: { role: 'slider' },
  }),
};

// Native accessibility ranges hold integers only, so phones announce the text alone.
const getRangeProps = (maximum, value) =>
  Platform.select({
    default: {},
    web: {
      'aria-valuemin': 0,
      'aria-valuemax': maximum,
      'aria-valuenow': value,
    },
  });

/**
 * The input of a horizontal slider: tap, drag, arrow keys and screen reader.
 *
 * - A drag writes to the shared value `dragValue`, from which `children` draw, and
 *   calls `onPreview(value)`. Both receive null when it ends.
 * - A tap or drag calls, on release, the `onChange(value)` that was current when it
 *   began. A tap first asks `shouldIgnoreTap()`. A vertical swipe changes nothing.
 * - `onTouchChange(isTouched)` reports every touch.
 * - A key or a screen reader calls `onStep(value)`, or else `onChange(value)`.
 */
export function SliderBase(props) {
  const {
    label,
    value,
    maximum,
    step,
    keyStep,
    formatValue,
    onChange,
    onStep,
    style,
    children,
  } = props;
  const { gesture, viewProps } = useSliderGesture(props);

  function handleStepInput(event) {
    const stepCount =
      STEP_COUNTS_BY_INPUT[
        event.nativeEvent.actionName ?? event.nativeEvent.key
      ];
    if (stepCount !== undefined) {
      event.preventDefault?.();
      const newValue = (value ?? 0) + stepCount * (keyStep ?? step);
      (onStep ?? onChange)(snapValue(newValue, { maximum, step }));
    }
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...SLIDER_ACCESSIBILITY_PROPS}
        tabIndex={0}
        aria-label={label}
        {...getRangeProps(maximum, value ?? 0)}
        aria-valuetext={formatValue(value)}
        onAccessibilityAction={handleStepInput}
        onKeyDown={handleStepInput}
        {...viewProps}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
