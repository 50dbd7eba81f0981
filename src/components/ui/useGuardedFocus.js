import { useContext, useId, useRef } from 'react';
import { TapGuardContext } from './TapGuardContext';

/**
 * Returns `TextInput` props that undo a focus by the second tap of a double tap on
 * another control. The platform focuses a field without asking JavaScript.
 */
export function useGuardedFocus(onFocus) {
  const tapGuard = useContext(TapGuardContext);
  const controlId = useId();
  const isStrayRef = useRef(false);
  return {
    onStartShouldSetResponderCapture: ({ nativeEvent, target }) => {
      isStrayRef.current =
        nativeEvent.type !== 'mousedown' &&
        !tapGuard.claimTap(controlId) &&
        !target?.isFocused?.();
      return false;
    },
    onFocus: event => {
      if (isStrayRef.current) {
        isStrayRef.current = false;
        event.target.blur();
      } else {
        onFocus?.(event);
      }
    },
  };
}
