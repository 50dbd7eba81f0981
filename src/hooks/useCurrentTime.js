import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { startActiveInterval } from './subscribeWhileActive';
import { useServices } from './useServices';

// Polling also follows a clock or time zone that the user changes.
const POLL_INTERVAL_MS = 30_000;

const subscribeToClock = onChange =>
  startActiveInterval(onChange, POLL_INTERVAL_MS);

/** The start of the current local `unit` ('day', 'hour' or 'minute'). Re-renders when that changes. */
export function useCurrentTime(unit) {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () =>
    dayjs(clock.getTime()).startOf(unit).valueOf(),
  );
}
