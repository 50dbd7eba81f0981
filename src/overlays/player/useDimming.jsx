import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useReducer,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectIsInputActive } from '../../store/playback/selectors';
import { durations } from '../../theme/motion';

const IDLE_TIMEOUT_MS = 4000;
const DIM_DURATION_MS = 500;
const DIMMED_OPACITY = 0.2;

function useIsScreenReaderEnabled() {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    // A browser cannot detect a screen reader, and always reports one.
    if (Platform.OS === 'web') {
      return undefined;
    }
    AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Holds the state that changes with every touch, so that the player does not render for it. */
function IdleTimer({ ref, onTimeout }) {
  const isInputActive = useSelector(selectIsInputActive);
  const [restartCount, restartTimer] = useReducer(count => count + 1, 0);
  const handleTimeout = useEffectEvent(onTimeout);
  useImperativeHandle(ref, () => ({ restartTimer }), []);
  useEffect(() => {
    if (isInputActive) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleTimeout(), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isInputActive, restartCount]);
  return null;
}

/**
 * Fades `dimStyle` after a time without `registerInput()`, while `canDim` and not
 * `isTouched`. `ignoresTap` holds from then until the input after the one that
 * restores it. `isTouched` restores nothing: a slider can report its touch before
 * `registerInput()` has read the dimmed state. The caller renders `idleTimer`.
 */
export function useDimming({ canDim, isTouched }) {
  const isEnabled = !useIsScreenReaderEnabled() && canDim;
  const [isDimmed, setIsDimmed] = useState(false);
  const [wasDimmed, setWasDimmed] = useState(false);
  const timerRef = useRef(null);

  useEffect(() => setIsDimmed(false), [isEnabled]);

  function registerInput() {
    setWasDimmed(isDimmed);
    setIsDimmed(false);
    timerRef.current?.restartTimer();
  }

  const dimStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDimmed ? DIMMED_OPACITY : 1, {
      duration: isDimmed ? DIM_DURATION_MS : durations.press,
    }),
  }));

  return {
    dimStyle,
    idleTimer: isEnabled && !isTouched && (
      <IdleTimer ref={timerRef} onTimeout={() => setIsDimmed(true)} />
    ),
    ignoresTap: isDimmed || wasDimmed,
    registerInput,
  };
}
