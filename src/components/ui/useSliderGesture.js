import {
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useReducer,
  useState,
} from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { classifyTouch, TOUCH_SLOP } from '../../lib/touches';
import { TapGuardContext } from './TapGuardContext';

const SLOP_OFFSETS = [-TOUCH_SLOP, TOUCH_SLOP];
const MAX_TAP_DURATION_MS = 60_000;

/** Rounds `value` to a multiple of `step` from 0 to `maximum`. */
export function snapValue(value, { maximum, step }) {
  'worklet';
  const steppedValue = Math.round(value / step) * step;
  // `toFixed` removes binary rounding error, as in 3 * 0.1.
  return Number(Math.min(Math.max(steppedValue, 0), maximum).toFixed(6));
}

/** The part of a touch that runs on the JavaScript thread. */
function createTouchHandlers(claimTap, onDragEnd) {
  let props;
  let initialProps;
  let isDragging = false;
  let hasResponderRequest = false;
  let isCapturedByAncestor = false;
  return {
    // iOS delivers the tap that stops a scrolling list to the view under the finger.
    // The list captures the responder, which gesture-handler does not consult.
    responderProps: Platform.select({
      ios: {
        onStartShouldSetResponderCapture() {
          hasResponderRequest = true;
          return false;
        },
        onTouchStart() {
          isCapturedByAncestor = !hasResponderRequest;
          hasResponderRequest = false;
        },
      },
    }),
    setProps(currentProps) {
      props = currentProps;
    },
    handleBegin() {
      initialProps = props;
      props.onTouchChange?.(true);
    },
    handlePreview(value) {
      isDragging = true;
      props.onPreview?.(value);
    },
    handleRelease(touchKind, value) {
      const isAcceptedTap =
        touchKind === 'tap' &&
        !isCapturedByAncestor &&
        !props.shouldIgnoreTap?.() &&
        claimTap();
      if (isAcceptedTap || touchKind === 'drag') {
        initialProps.onChange(value);
      }
    },
    handleFinalize() {
      if (isDragging) {
        isDragging = false;
        props.onPreview?.(null);
        onDragEnd();
      }
      props.onTouchChange?.(false);
    },
  };
}

/** The part of a touch that runs on the UI thread. */
function createGesture(scale, { dragValue, touch, width }, handlers) {
  const { handleBegin, handleFinalize, handlePreview, handleRelease } =
    handlers;

  const trackTouch = ({ absoluteX, absoluteY, x }) => {
    'worklet';
    const { startX, startY } = touch.get();
    const travelX = Math.max(touch.get().travelX, Math.abs(absoluteX - startX));
    touch.set({ ...touch.get(), travelX });
    return {
      touchKind: classifyTouch({ travelX, offsetY: absoluteY - startY }),
      value: snapValue((x / width.get()) * scale.maximum, scale),
    };
  };
  const previewTouch = event => {
    'worklet';
    const { touchKind, value } = trackTouch(event);
    const previewValue = touchKind === 'drag' ? value : null;
    if (previewValue !== dragValue.get()) {
      dragValue.set(previewValue);
      scheduleOnRN(handlePreview, previewValue);
    }
  };
  const releaseTouch = (event, isCompleted) => {
    'worklet';
    if (isCompleted) {
      const { touchKind, value } = trackTouch(event);
      scheduleOnRN(handleRelease, touchKind, value);
    }
  };

  // A touch that leaves the slop vertically goes to the list, sheet or player.
  const pan = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX(SLOP_OFFSETS)
    .failOffsetY(SLOP_OFFSETS)
    .onBegin(({ absoluteX, absoluteY }) => {
      touch.set({ startX: absoluteX, startY: absoluteY, travelX: 0 });
      scheduleOnRN(handleBegin);
    })
    .onStart(previewTouch)
    .onUpdate(previewTouch)
    .onEnd(releaseTouch)
    .onFinalize(() => scheduleOnRN(handleFinalize));
  const tap = Gesture.Tap()
    .maxDeltaX(TOUCH_SLOP)
    .maxDeltaY(TOUCH_SLOP)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd(releaseTouch);
  return Gesture.Race(pan, tap);
}

/** Returns the gesture and the view's handlers for the `props` of a `SliderBase`. */
export function useSliderGesture(props) {
  const { dragValue, maximum, step } = props;
  const tapGuard = useContext(TapGuardContext);
  const controlId = useId();
  const touch = useSharedValue({ startX: 0, startY: 0, travelX: 0 });
  const width = useSharedValue(1);
  const [dragCount, countDrag] = useReducer(count => count + 1, 0);
  const [handlers] = useState(() =>
    createTouchHandlers(() => tapGuard.claimTap(controlId), countDrag),
  );

  useLayoutEffect(() => handlers.setProps(props));
  // The dragged value stays until the new `value` has rendered, so the thumb does not jump back.
  useEffect(() => dragValue.set(null), [dragCount, dragValue]);

  return {
    gesture: createGesture(
      { maximum, step },
      { dragValue, touch, width },
      handlers,
    ),
    viewProps: {
      ...handlers.responderProps,
      onLayout: event => width.set(event.nativeEvent.layout.width || 1),
    },
  };
}
