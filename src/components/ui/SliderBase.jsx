import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampNumber } from '../../utils/numbers';
import { claimTouch } from './doubleTap';

const ACTIVATION_OFFSETS = [-4, 4];
const MAX_TAP_DISTANCE = 12;
const FAILURE_OFFSETS = [-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE];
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
const getRangeProps = (maximum, value) =>
  Platform.select({
    default: {},
    web: {
      'aria-valuemin': 0,
      'aria-valuemax': maximum,
      'aria-valuenow': value,
    },
  });

/** Rounds `value` to a multiple of `step` from 0 to `maximum`. */
export function snapValue(value, { maximum, step }) {
  const clampedValue = clampNumber(Math.round(value / step) * step, 0, maximum);
  // Removes binary rounding error, as in 3 * 0.1.
  return Number(clampedValue.toFixed(6));
}

function createGesture(propsRef, widthRef, setDragValue) {
  // The worklets plugin copies captured variables, so shared state is an object.
  const touch = { initialProps: null };
  const getValue = ({ x }) =>
    snapValue(
      (x / widthRef.current) * touch.initialProps.maximum,
      touch.initialProps,
    );
  const previewValue = value => {
    setDragValue(value);
    propsRef.current.onPreview?.(value);
  };
  const commitValue = (event, isCompleted) => {
    // A tap that slips sideways also activates the pan.
    const isDrag = Math.abs(event.translationX ?? 0) > MAX_TAP_DISTANCE;
    if (isCompleted && (claimTouch() || isDrag)) {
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
    .maxDistance(MAX_TAP_DISTANCE)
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
 * `onTouchChange(isTouched)`. `ignoresTap` is read on release. A key or a screen
 * reader calls `onChange(value, { isStep: true })`.
 */
export function SliderBase(props) {
  const {
    label,
    value,
    maximum,
    step,
    keyStep = step,
    formatValue,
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
      onChange(snapValue((value ?? 0) + stepCount * keyStep, props), {
        isStep: true,
      });
    }
  }

  const displayedValue = dragValue ?? value;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...SLIDER_ACCESSIBILITY_PROPS}
        tabIndex={0}
        aria-label={label}
        {...getRangeProps(maximum, displayedValue ?? 0)}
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
