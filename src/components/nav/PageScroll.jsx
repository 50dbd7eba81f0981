import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useDeferredValue, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { usePageLayout } from '../../hooks/usePageLayout';

const FIXED_SCROLL_OFFSET = { disabled: true };

// FlashList's default on phones; in a browser it is twice that.
const DRAW_DISTANCE = 250;
// More rows than fill a tablet's screen.
const FIRST_RENDER_ITEM_COUNT = 48;
// By default FlashList commits and measures two rows at a time.
const SINGLE_BATCH = { initialDrawBatchSize: FIRST_RENDER_ITEM_COUNT };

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

// FlashList computes a layout for every item, so the first render gets only a prefix.
const getFirstRenderProps = ({ data, initialScrollIndex }) => ({
  data: data.slice(0, (initialScrollIndex ?? 0) + FIRST_RENDER_ITEM_COUNT),
  drawDistance: 0,
  ListFooterComponent: null,
  onEndReached: null,
});

/**
 * A virtualised page, which a press on its active tab scrolls to the top. Takes
 * FlashList's props and an object `ref`; items are keyed by `id`. The visible rows
 * mount first; the rows around them and the footer follow in a background render.
 */
export function PageList({ ref, contentStyle, ...listProps }) {
  const defaultRef = useRef(null);
  const listRef = ref ?? defaultRef;
  const hasItems = listProps.data?.length > 0;
  const isFirstRender = !useDeferredValue(hasItems, false) && hasItems;
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      {...usePageScrollProps(contentStyle)}
      keyExtractor={getItemKey}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      // FlashList does not call `renderItem` again when only an item's index changes.
      extraData={listProps.data}
      drawDistance={DRAW_DISTANCE}
      overrideProps={SINGLE_BATCH}
      {...listProps}
      {...(isFirstRender && getFirstRenderProps(listProps))}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
