import { useContext, useId, useRef } from 'react';
import { TapGuardContext } from './TapGuardContext';

/**
 * Returns `TextInput` props that undo a focus by the second tap of a double tap on
 * another control. The platform focuses a field without asking JavaScript.
 */
export function useGuardedFocus(onFocus) {
  const tapGuard = useContext(TapGuardContext);
  const controlId = useId();
  const isRejectedRef = useRef(false);
  return {
    onStartShouldSetResponderCapture: ({ nativeEvent, target }) => {
      isRejectedRef.current =
        nativeEvent.type !== 'mousedown' &&
        !tapGuard.claimTap(controlId) &&
        !target?.isFocused?.();
      return false;
    },
    onFocus: event => {
      if (isRejectedRef.current) {
        isRejectedRef.current = false;
        event.target.blur();
      } else {
        onFocus?.(event);
      }
    },
  };
}
