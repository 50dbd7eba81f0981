import { useDeferredValue } from 'react';

/**
 * Mounts `children` in a background render after the first one. For content that
 * starts outside the viewport.
 */
export function Deferred({ children }) {
  return useDeferredValue(true, false) && children;
}
