import { Fragment, useDeferredValue, useRef, useState } from 'react';
import { View } from 'react-native';
import { useValueChange } from '../../hooks/useValueChange';
import {
  getItemKey,
  PageList,
  PageScrollView,
  useWindowRowCount,
} from './PageScroll';

const MAX_INITIAL_ITEM_COUNT = 30;
const MAX_GROWN_ITEM_COUNT = 60;

function UnvirtualizedList({
  data,
  renderItem,
  keyExtractor = getItemKey,
  resetKey,
  minHeaderHeight,
  minItemHeight,
  ListHeaderComponent,
  ListEmptyComponent,
  ListFooterComponent,
  onScrollBeginDrag,
}) {
  const scrollViewRef = useRef(null);
  const isFirstRender = useDeferredValue(false, true);
  const windowItemCount = useWindowRowCount(minHeaderHeight, minItemHeight);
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

// A change of component loses the page's scroll offset and focus, so a list that has
// rows becomes long only above `MAX_GROWN_ITEM_COUNT`, and then stays long.
function getListSize(itemCount, previousSize = 'empty') {
  const maxItemCount =
    previousSize === 'empty' ? MAX_INITIAL_ITEM_COUNT : MAX_GROWN_ITEM_COUNT;
  if (previousSize === 'long' || itemCount > maxItemCount) {
    return 'long';
  }
  return itemCount === 0 ? 'empty' : 'short';
}

/**
 * A `PageList` for `data` that is usually short. It then renders in one commit, where
 * FlashList commits and measures three times.
 */
export function ShortPageList(listProps) {
  const itemCount = listProps.data.length;
  const [previousSize, setPreviousSize] = useState(getListSize(itemCount));
  const size = getListSize(itemCount, previousSize);
  if (size !== previousSize) {
    setPreviousSize(size);
  }
  return size === 'long' ? (
    <PageList {...listProps} />
  ) : (
    <UnvirtualizedList {...listProps} />
  );
}
