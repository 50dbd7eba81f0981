import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTileHeight } from '../../components/library/Tiles';
import { PageList } from '../../components/nav/PageScroll';
import { MIN_TAB_HEADER_HEIGHT } from '../../components/nav/Screen';
import { Deferred } from '../../components/ui/Deferred';
import { usePageLayout } from '../../hooks/usePageLayout';
import { AlphabetIndex } from './AlphabetIndex';
import { useColumnCount } from './useColumnCount';

const GAPS_BY_COLUMN_COUNT = { 1: 14, 2: 14, 3: 11, 4: 8 };
// Keeps the touch target of the index from overlapping the covers.
const INDEX_CLEARANCE = 12;
const MIN_INDEXED_ITEM_COUNT = 40;

/** A grid of tiles that returns to the top when `orderKey` changes. */
export function TileGrid({
  orderKey,
  items,
  sort,
  renderTile,
  hasIndex,
  header,
  emptyState,
}) {
  const listRef = useRef(null);
  const { contentWidth, gutter } = usePageLayout();
  const [columnCount] = useColumnCount();
  const gap = GAPS_BY_COLUMN_COUNT[columnCount];
  const showsIndex = hasIndex && items.length >= MIN_INDEXED_ITEM_COUNT;
  const clearance = showsIndex ? INDEX_CLEARANCE : 0;
  const size = Math.floor((contentWidth - clearance + gap) / columnCount - gap);
  const renderItem = ({ item }) => renderTile({ id: item.id, size, sort });

  return (
    <View style={styles.grid}>
      <PageList
        ref={listRef}
        data={items}
        resetKey={`${orderKey} ${columnCount}`}
        minHeaderHeight={MIN_TAB_HEADER_HEIGHT}
        minItemHeight={getTileHeight(size)}
        renderItem={renderItem}
        numColumns={columnCount}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{ paddingHorizontal: gap / 2 }}
        ListEmptyComponent={emptyState}
        showsVerticalScrollIndicator={!hasIndex}
        contentStyle={{
          paddingLeft: gutter - gap / 2,
          paddingRight: gutter - gap / 2 + clearance,
        }}
      />
      {showsIndex && (
        <Deferred>
          <AlphabetIndex
            items={items}
            onSelect={index =>
              listRef.current.scrollToIndex({ index, animated: false })
            }
          />
        </Deferred>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
});
