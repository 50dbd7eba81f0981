import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_OFFSETS = [-4, 4];
const FAILURE_OFFSETS = [-12, 12];
const MAX_TAP_DURATION_MS = 60_000;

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
const getRangeProps = (minimum, maximum, value) =>
  Platform.select({
    default: {},
    web: {
      'aria-valuemin': minimum,
      'aria-valuemax': maximum,
      'aria-valuenow': value,
    },
  });

function snapValue(value, { minimum = 0, maximum, step }) {
  const clampedValue = Math.min(
    maximum,
    Math.max(minimum, Math.round(value / step) * step),
  );
  // Removes binary rounding error, as in 3 * 0.1.
  return Number(clampedValue.toFixed(6));
}

function createGesture(propsRef, widthRef, setDragValue) {
  // The worklets plugin copies captured variables, so shared state is an object.
  const touch = { initialProps: null };
  const getValue = ({ x }) => {
    const { minimum = 0, maximum } = touch.initialProps;
    return snapValue(
      minimum + (x / widthRef.current) * (maximum - minimum),
      touch.initialProps,
    );
  };
  const previewValue = value => {
    setDragValue(value);
    propsRef.current.onPreview?.(value);
  };
  const commitValue = (event, isCompleted) => {
    if (isCompleted) {
      touch.initialProps.onChange(getValue(event));
    }
  };

  // A mostly vertical drag scrolls the page and changes nothing.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX(ACTIVATION_OFFSETS)
    .failOffsetY(FAILURE_OFFSETS)
    .onBegin(() => {
      touch.initialProps = propsRef.current;
      propsRef.current.onTouchChange?.(true);
    })
    .onStart(event => previewValue(getValue(event)))
    .onUpdate(event => previewValue(getValue(event)))
    .onEnd(commitValue)
    .onFinalize(() => {
      previewValue(null);
      propsRef.current.onTouchChange?.(false);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(FAILURE_OFFSETS[1])
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd((event, isCompleted) =>
      commitValue(event, isCompleted && !propsRef.current.ignoresTap),
    );
  return Gesture.Race(pan, tap);
}

/**
 * The input of a horizontal slider: tap, drag, arrow keys and screen reader.
 * `children(displayedValue)` draws it. A drag calls `onPreview(value)` as it moves,
 * then `onChange(value)` once on release, then `onPreview(null)`. A touch uses the
 * `onChange` that was current when it began, and is bracketed by
 * `onTouchChange(isTouched)`. `ignoresTap` is read on release.
 */
export function SliderBase(props) {
  const {
    label,
    value,
    minimum = 0,
    maximum,
    step,
    keyStep = step,
    formatValue = String,
    onChange,
    style,
    children,
  } = props;
  const [dragValue, setDragValue] = useState(null);
  const propsRef = useRef(props);
  const widthRef = useRef(1);
  useLayoutEffect(() => {
    propsRef.current = props;
  });
  const gesture = useMemo(
    () => createGesture(propsRef, widthRef, setDragValue),
    [],
  );

  function handleStepInput(event) {
    const stepCount =
      STEP_COUNTS_BY_INPUT[
        event.nativeEvent.actionName ?? event.nativeEvent.key
      ];
    if (stepCount !== undefined) {
      event.preventDefault?.();
      onChange(snapValue((value ?? minimum) + stepCount * keyStep, props));
    }
  }

  const displayedValue = dragValue ?? value;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...SLIDER_ACCESSIBILITY_PROPS}
        tabIndex={0}
        aria-label={label}
        {...getRangeProps(minimum, maximum, displayedValue ?? minimum)}
        aria-valuetext={formatValue(displayedValue)}
        onAccessibilityAction={handleStepInput}
        onKeyDown={handleStepInput}
        onLayout={event => {
          widthRef.current = event.nativeEvent.layout.width || 1;
        }}
        style={style}
      >
        {children(displayedValue)}
      </View>
    </GestureDetector>
  );
}
