import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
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

function createDimmer(opacity) {
  let isEnabled = false;
  let isTouched = false;
  let isDimmed = false;
  let wasDimmed = false;
  let timeoutId;

  function dimControls() {
    isDimmed = true;
    opacity.set(withTiming(DIMMED_OPACITY, { duration: DIM_DURATION_MS }));
  }

  function restartTimer() {
    clearTimeout(timeoutId);
    if (isEnabled && !isTouched) {
      timeoutId = setTimeout(dimControls, IDLE_TIMEOUT_MS);
    }
  }

  function registerInput() {
    wasDimmed = isDimmed;
    if (isDimmed) {
      isDimmed = false;
      opacity.set(withTiming(1, { duration: durations.press }));
    }
    restartTimer();
  }

  return {
    registerInput,
    setIsEnabled(newIsEnabled) {
      isEnabled = newIsEnabled;
      registerInput();
      wasDimmed = false;
    },
    // It restores nothing: a slider can report a touch before `registerInput` does.
    setIsTouched(newIsTouched) {
      isTouched = newIsTouched;
      restartTimer();
    },
    shouldIgnoreTap: () => isDimmed || wasDimmed,
  };
}

/**
 * While `canDim`, fades `dimStyle` after a time without `dimmer.registerInput()`,
 * unless `dimmer.setIsTouched(true)` holds it. `dimmer.shouldIgnoreTap()` is true
 * for the input that restores it. None of this renders the caller.
 */
export function useDimming(canDim) {
  const isEnabled = !useIsScreenReaderEnabled() && canDim;
  const opacity = useSharedValue(1);
  const [dimmer] = useState(() => createDimmer(opacity));

  useEffect(() => {
    dimmer.setIsEnabled(isEnabled);
    return () => dimmer.setIsEnabled(false);
  }, [dimmer, isEnabled]);

  const dimStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return { dimmer, dimStyle };
}
