import { createContext, useRef } from 'react';
import { sizes } from '../../theme/tokens';

/** The `fieldScroll` of the scroll view that contains a `TextField`, or null. */
export const FieldScrollContext = createContext(null);

/**
 * Keeps the focused field's error and hint above the keyboard, where the platform
 * reveals only its input. The scroll view must call `handleLayout` and `handleScroll`.
 */
export function useFieldScroll(scrollViewRef) {
  const focusedFieldRef = useRef(null);
  const viewportHeightRef = useRef(Infinity);
  const scrollOffsetRef = useRef(0);

  function revealFocusedField() {
    focusedFieldRef.current?.current?.measureLayout(
      scrollViewRef.current.getInnerViewRef(),
      (_left, top, _width, height) => {
        const offset = Math.min(
          top,
          top + height + sizes.barMargin - viewportHeightRef.current,
        );
        if (offset > scrollOffsetRef.current) {
          scrollViewRef.current?.scrollTo({ y: offset, animated: false });
        }
      },
    );
  }

  function setFocusedField(fieldRef) {
    focusedFieldRef.current = fieldRef;
    revealFocusedField();
  }

  // The next field's focus event can precede this field's blur event.
  function clearFocusedField(fieldRef) {
    if (focusedFieldRef.current === fieldRef) {
      focusedFieldRef.current = null;
    }
  }

  function handleLayout({ nativeEvent }) {
    const previousHeight = viewportHeightRef.current;
    viewportHeightRef.current = nativeEvent.layout.height;
    if (viewportHeightRef.current < previousHeight) {
      revealFocusedField();
    }
  }

  function handleScroll({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  return {
    fieldScroll: { clearFocusedField, revealFocusedField, setFocusedField },
    handleLayout,
    handleScroll,
  };
}
