import { useEffect, useState } from 'react';
import { durations } from '../theme/motion';

/** Returns true while `isOpen`, and for `delayMs` after it. */
export function useExitDelay(isOpen, delayMs = durations.exit) {
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }
  useEffect(() => {
    if (isOpen || !isMounted) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsMounted(false), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, isMounted, isOpen]);
  return isMounted;
}
