const MAX_INTERVAL_MS = 500;
const MAX_DISTANCE = 24;

let previousTouch = null;
let isSecondTap = false;

/** The root view's `onStartShouldSetResponderCapture`. It never takes the touch. */
export function recordTouchStart({ nativeEvent: { pageX, pageY, timestamp } }) {
  isSecondTap =
    previousTouch !== null &&
    timestamp - previousTouch.timestamp <= MAX_INTERVAL_MS &&
    Math.hypot(pageX - previousTouch.pageX, pageY - previousTouch.pageY) <=
      MAX_DISTANCE;
  previousTouch = { pageX, pageY, timestamp };
  return false;
}

/**
 * Returns false if the current touch repeats an unclaimed one, close in time and
 * position: the first tap revealed the calling control, and the second was not aimed
 * at it. Call it once per touch.
 */
export function claimTouch() {
  if (isSecondTap) {
    isSecondTap = false;
    return false;
  }
  previousTouch = null;
  return true;
}
