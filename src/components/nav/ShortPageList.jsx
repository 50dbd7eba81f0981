import { Fragment, useDeferredValue, useRef } from 'react';
import { View } from 'react-native';
import { useValueChange } from '../../hooks/useValueChange';
import {
  getItemKey,
  PageList,
  PageScrollView,
  useWindowRowCount,
} from './PageScroll';

const MAX_UNVIRTUALIZED_ITEM_COUNT = 30;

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

/**
 * A `PageList` for `data` that is usually short. It then renders in one commit, where
 * FlashList commits and measures three times. The header remounts when `data` becomes long.
 */
export function ShortPageList(listProps) {
  return listProps.data.length > MAX_UNVIRTUALIZED_ITEM_COUNT ? (
    <PageList {...listProps} />
  ) : (
    <UnvirtualizedList {...listProps} />
  );
}
