import { useEffect, useState } from 'react';
import { durations } from '../../theme/motion';

/** Returns true while `isOpen`, and for the length of an exit animation after it. */
export function useExitDelay(isOpen) {
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }
  useEffect(() => {
    if (isOpen || !isMounted) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsMounted(false), durations.exit);
    return () => clearTimeout(timeoutId);
  }, [isMounted, isOpen]);
  return isMounted;
}
