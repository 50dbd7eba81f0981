/** The maximum movement of a tap, in points. */
export const TOUCH_SLOP = 12;

/** The maximum distance, in points, between two touches on one target. */
const TARGET_RADIUS = 24;

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns 'tap', 'drag' or 'swipe' for a touch on a horizontal slider. `travelX` is
 * its greatest horizontal distance from its start, so a drag can return there, and
 * `offsetY` is its current vertical offset.
 */
export function classifyTouch({ travelX, offsetY }) {
  'worklet';
  if (Math.abs(offsetY) > Math.max(travelX, TOUCH_SLOP)) {
    return 'swipe';
  }
  return travelX > TARGET_RADIUS ? 'drag' : 'tap';
}

const isSameTarget = (left, right) =>
  Math.hypot(left.pageX - right.pageX, left.pageY - right.pageY) <=
  TARGET_RADIUS;

const isDoubleTap = (firstTouch, secondTouch) =>
  firstTouch.type === secondTouch.type &&
  secondTouch.timestamp - firstTouch.timestamp <= DOUBLE_TAP_INTERVAL_MS &&
  isSameTarget(firstTouch, secondTouch);

/**
 * Rejects the second tap of a double tap on a control that the first tap revealed.
 * The control that accepted the first tap accepts both, as a keypad must.
 */
export function createTapGuard() {
  let currentTouch = null;
  let consumedTouch = null;
  let lastTap = null;

  function acceptTap(controlId) {
    lastTap = { ...currentTouch, controlId };
    return true;
  }

  /** Returns whether `controlId` may act on the current touch. */
  function claimTap(controlId) {
    const isRejected =
      currentTouch !== null &&
      lastTap !== null &&
      lastTap.controlId !== controlId &&
      isDoubleTap(lastTap, currentTouch);
    return !isRejected && acceptTap(controlId);
  }

  /** Like `claimTap` for the `event` of `onPress`, which also ends a swipe over a button. */
  function claimPress(controlId, event) {
    const release = event?.nativeEvent;
    // A press by key or screen reader has no position.
    if (!release?.pageY || currentTouch === null) {
      return true;
    }
    const isClick = release.pointerType === 'mouse';
    // react-native-web does not report the mouse-down that follows a cancelled touch.
    if (isClick && currentTouch.type === 'touchstart') {
      return true;
    }
    // A mouse counts its own clicks, by the system's double-click setting.
    const isSingleClick = isClick && release.detail === 1;
    return (
      currentTouch !== consumedTouch &&
      isSameTarget(currentTouch, release) &&
      (isSingleClick ? acceptTap(controlId) : claimTap(controlId))
    );
  }

  /** After a long press, a browser reports the release as a click on what the press opened. */
  function consumeTouch() {
    consumedTouch = currentTouch;
  }

  /** The root view's `onStartShouldSetResponderCapture`. It never becomes the responder. */
  function recordTouchStart({ nativeEvent }) {
    const { pageX, pageY, timestamp, touches, type } = nativeEvent;
    // With several fingers down, a release can belong to any of them.
    currentTouch =
      touches.length > 1 ? null : { pageX, pageY, timestamp, type };
    return false;
  }

  return { claimPress, claimTap, consumeTouch, recordTouchStart };
}
