import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '../theme/motion';

/** Fades a view in on mount. Reanimated's `entering` can abort the process on Android. */
export function useFadeInStyle() {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(1, { duration: durations.fade }));
  }, [opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
