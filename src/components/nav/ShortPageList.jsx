import { Fragment, useDeferredValue, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useValueChange } from '../../hooks/useValueChange';
import { sizes } from '../../theme/tokens';
import { getItemKey, PageList, PageScrollView } from './PageScroll';

const MAX_UNVIRTUALIZED_ITEM_COUNT = 30;

function UnvirtualizedList({
  data,
  renderItem,
  keyExtractor = getItemKey,
  resetKey,
  minHeaderHeight = 0,
  minItemHeight = sizes.touchTarget,
  ListHeaderComponent,
  ListEmptyComponent,
  ListFooterComponent,
  onScrollBeginDrag,
}) {
  const scrollViewRef = useRef(null);
  const { height } = useWindowDimensions();
  const isFirstRender = useDeferredValue(false, true);
  const windowItemCount = Math.ceil(
    Math.max(0, height - minHeaderHeight) / minItemHeight,
  );
  const items = isFirstRender ? data.slice(0, windowItemCount) : data;

  useValueChange(resetKey, () =>
    scrollViewRef.current.scrollTo({ y: 0, animated: false }),
  );

  return (
    <PageScrollView ref={scrollViewRef} onScrollBeginDrag={onScrollBeginDrag}>
      {ListHeaderComponent}
      <View testID="list-rows">
        {items.map((item, index) => (
          <Fragment key={keyExtractor(item)}>
            {renderItem({ item, index })}
          </Fragment>
        ))}
      </View>
      {data.length === 0 && ListEmptyComponent}
      {!isFirstRender && ListFooterComponent}
    </PageScrollView>
  );
}

/**
 * A `PageList` for `data` that is usually short. It then renders in one commit, where
 * FlashList commits and measures three times. The header remounts when `data` becomes long.
 *
 * `minHeaderHeight` is the least distance from the top of the window to the first item.
 */
export function ShortPageList({ minHeaderHeight, ...listProps }) {
  return listProps.data.length > MAX_UNVIRTUALIZED_ITEM_COUNT ? (
    <PageList {...listProps} />
  ) : (
    <UnvirtualizedList minHeaderHeight={minHeaderHeight} {...listProps} />
  );
}
