import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { usePageLayout } from '../../hooks/usePageLayout';

const FIXED_SCROLL_OFFSET = { disabled: true };

const getItemKey = item => String(item.id);

/** The scroll listener of the screen that contains the page. */
export const PageScrollContext = createContext(undefined);

// The page gutter, a readable width on tablets and room for the tab bar.
function usePageScrollProps(contentStyle) {
  return {
    keyboardShouldPersistTaps: 'handled',
    onScroll: useContext(PageScrollContext),
    scrollEventThrottle: 16,
    contentContainerStyle: {
      paddingHorizontal: usePageLayout().gutter,
      paddingBottom: useBottomClearance(),
      ...contentStyle,
    },
  };
}

export function PageScrollView({ contentStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      {...usePageScrollProps(contentStyle)}
      style={styles.fill}
      {...scrollViewProps}
    />
  );
}

/**
 * A virtualised page, which a press on its active tab scrolls to the top. Takes
 * FlashList's props and an object `ref`; items are keyed by `id`.
 */
export function PageList({ ref, contentStyle, ...listProps }) {
  const defaultRef = useRef(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      {...usePageScrollProps(contentStyle)}
      keyExtractor={getItemKey}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
