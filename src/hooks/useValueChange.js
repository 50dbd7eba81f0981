import { useLayoutEffect, useRef } from 'react';

/** Calls `onChange()` before the paint of each render that has a new `value`. */
export function useValueChange(value, onChange) {
  const previousValueRef = useRef(value);
  useLayoutEffect(() => {
    if (previousValueRef.current !== value) {
      previousValueRef.current = value;
      onChange();
    }
  });
}
