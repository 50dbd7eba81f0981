import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PageList } from '../../components/nav/PageScroll';
import { Deferred } from '../../components/ui/Deferred';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePageLayout } from '../../hooks/usePageLayout';
import { AlphabetIndex } from './AlphabetIndex';

const COLUMN_GAP = 14;
const MIN_COLUMN_WIDTH = 160;
const TILE_TEXT_HEIGHT = 62;
const MIN_INDEXED_ITEM_COUNT = 40;

/** A grid of tiles that returns to the top when `orderKey` changes. */
export function TileGrid({
  orderKey,
  items,
  renderTile,
  hasIndex,
  header,
  emptyState,
}) {
  const listRef = useRef(null);
  const { contentWidth, gutter } = usePageLayout();
  const { fontScale } = useWindowDimensions();
  const gridWidth = contentWidth + COLUMN_GAP;
  const columnCount = Math.max(
    useIsLargeText() ? 1 : 2,
    Math.floor(gridWidth / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))),
  );
  const tileSize = Math.floor(gridWidth / columnCount - COLUMN_GAP);
  const renderItem = ({ item }) => renderTile(item.id, tileSize);

  return (
    <View style={styles.grid}>
      <PageList
        ref={listRef}
        data={items}
        resetKey={orderKey}
        minItemHeight={tileSize + TILE_TEXT_HEIGHT}
        renderItem={renderItem}
        numColumns={columnCount}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={emptyState}
        showsVerticalScrollIndicator={!hasIndex}
        contentStyle={{ paddingHorizontal: gutter - COLUMN_GAP / 2 }}
      />
      {hasIndex && items.length >= MIN_INDEXED_ITEM_COUNT && (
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
  header: { paddingHorizontal: COLUMN_GAP / 2 },
});
