import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's `CellRendererComponent`. A layout event can arrive after the data has
 * shrunk, and the `onLayout` of an index that no longer exists throws, so each event
 * goes to the cell's current handler.
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ ref, style, onLayout, children }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  return (
    <View
      ref={ref}
      style={style}
      onLayout={event => onLayoutRef.current?.(event)}
    >
      {children}
    </View>
  );
}
