import { FlashList } from '@shopify/flash-list';
import { createContext, useContext } from 'react';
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

/** A virtualised page. Takes FlashList's props; items are keyed by `id`. */
export function PageList({ contentStyle, ...listProps }) {
  return (
    <FlashList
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
