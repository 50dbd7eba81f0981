import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import { MINUTE_MS } from '../../utils/times';

// Date rules count days, so a smaller change does not justify evaluating them again.
const TOLERANCE_MS = MINUTE_MS;

/** The time for date rules: when the screen, or the app, was last opened. */
export function useEvaluationTime() {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.getTime());
  const refreshTime = useCallback(() => {
    const newTime = clock.getTime();
    setTime(oldTime =>
      Math.abs(newTime - oldTime) < TOLERANCE_MS ? oldTime : newTime,
    );
  }, [clock]);
  useFocusEffect(refreshTime);
  useAppStateChange(refreshTime);
  return time;
}
