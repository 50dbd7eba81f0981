import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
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

/**
 * Fades `dimStyle` after a time without `registerInput()`, while `canDim` and not
 * `isTouched`. `ignoresTap` holds from then until the input after the one that
 * restores it. `isTouched` restores nothing: a slider can report its touch before
 * `registerInput()` has read the dimmed state.
 */
export function useDimming({ canDim, isTouched }) {
  const isEnabled = !useIsScreenReaderEnabled() && canDim;
  const [isDimmed, setIsDimmed] = useState(false);
  const [lastInput, setLastInput] = useState({ wasDimmed: false });

  useEffect(() => setIsDimmed(false), [isEnabled, lastInput]);
  useEffect(() => {
    if (!isEnabled || isTouched) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsDimmed(true), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isEnabled, isTouched, lastInput]);

  const dimStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDimmed ? DIMMED_OPACITY : 1, {
      duration: isDimmed ? DIM_DURATION_MS : durations.press,
    }),
  }));

  return {
    dimStyle,
    ignoresTap: isDimmed || lastInput.wasDimmed,
    registerInput: () => setLastInput({ wasDimmed: isDimmed }),
  };
}
