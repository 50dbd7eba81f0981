import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { usePageLayout } from '../../hooks/usePageLayout';
import { useValueChange } from '../../hooks/useValueChange';
import { sizes } from '../../theme/tokens';
import { FieldScrollContext, useFieldScroll } from '../ui/useFieldScroll';

const FIXED_SCROLL_OFFSET = { disabled: true };

// At FlashList's default for phones, 250, a fast scroll reaches rows before they render.
const DRAW_DISTANCE = 500;

const FIRST_RENDER_PROPS = {
  drawDistance: 0,
  ListFooterComponent: null,
  onEndReached: null,
};

const INITIAL_SCROLL_EVENT = { nativeEvent: { contentOffset: { y: 0 } } };

export const getItemKey = item => String(item.id);

/** The scroll listener of the screen that contains the page. */
export const PageScrollContext = createContext(undefined);

// The page gutter, a readable width on tablets and room for the tab bar.
function usePageScrollProps(contentStyle) {
  const onScroll = useContext(PageScrollContext);
  // A page that replaces a scrolled one emits no scroll event.
  const reportInitialOffset = useEffectEvent(() =>
    onScroll?.(INITIAL_SCROLL_EVENT),
  );
  useEffect(() => {
    reportInitialOffset();
  }, []);

  return {
    keyboardShouldPersistTaps: 'handled',
    onScroll,
    scrollEventThrottle: 16,
    contentContainerStyle: {
      paddingHorizontal: usePageLayout().gutter,
      paddingBottom: useBottomClearance(),
      ...contentStyle,
    },
  };
}

/**
 * Returns the most rows that the window can show. `minHeaderHeight` is the least
 * distance from the top of the window to the first row.
 */
export function useWindowRowCount(
  minHeaderHeight = 0,
  minItemHeight = sizes.touchTarget,
) {
  const { height } = useWindowDimensions();
  return Math.max(1, Math.ceil((height - minHeaderHeight) / minItemHeight));
}

export function PageScrollView({ ref, contentStyle, ...scrollViewProps }) {
  const defaultRef = useRef(null);
  const scrollViewRef = ref ?? defaultRef;
  const { onScroll, ...pageProps } = usePageScrollProps(contentStyle);
  const { fieldScroll, handleLayout, handleScroll } =
    useFieldScroll(scrollViewRef);
  return (
    <FieldScrollContext value={fieldScroll}>
      <ScrollView
        ref={scrollViewRef}
        {...pageProps}
        onLayout={handleLayout}
        onScroll={event => {
          handleScroll(event);
          onScroll?.(event);
        }}
        style={styles.fill}
        {...scrollViewProps}
      />
    </FieldScrollContext>
  );
}

/**
 * A virtualised page, which a press on its active tab scrolls to the top. Takes
 * FlashList's props and an object `ref`; items are keyed by `id`.
 *
 * The first render has only the items that `useWindowRowCount` allows for; the
 * rest and the footer follow in a background render. A new `resetKey` repeats that
 * from the top of the page.
 */
export function PageList({
  ref,
  data,
  resetKey = '',
  minHeaderHeight,
  minItemHeight,
  contentStyle,
  ...listProps
}) {
  const defaultRef = useRef(null);
  const listRef = ref ?? defaultRef;
  const windowItemCount =
    useWindowRowCount(minHeaderHeight, minItemHeight) *
    (listProps.numColumns ?? 1);
  const contentKey = data?.length > 0 ? resetKey : null;
  const isFirstRender =
    useDeferredValue(contentKey, null) !== contentKey && contentKey !== null;

  useScrollToTop(listRef);
  useValueChange(resetKey, () =>
    listRef.current?.scrollToOffset({ offset: 0, animated: false }),
  );

  return (
    <FlashList
      ref={listRef}
      {...usePageScrollProps(contentStyle)}
      data={isFirstRender ? data.slice(0, windowItemCount) : data}
      // FlashList does not call `renderItem` again when only an item's index changes.
      extraData={data}
      keyExtractor={getItemKey}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      drawDistance={DRAW_DISTANCE}
      // By default FlashList commits and measures two rows at a time.
      overrideProps={{ initialDrawBatchSize: windowItemCount }}
      {...listProps}
      {...(isFirstRender && FIRST_RENDER_PROPS)}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
