import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { sizes } from '../../theme/tokens';
import { ListCell } from '../ui/ListCell';

const FIXED_SCROLL_OFFSET = { disabled: true };

const getItemKey = item => String(item.id);

// The page gutter, a readable width on tablets and room for the tab bar.
function usePageScrollProps(contentStyle) {
  const { width } = useWindowDimensions();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: Math.max(
        sizes.gutter,
        (width - sizes.maxContentWidth) / 2,
      ),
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
      CellRendererComponent={ListCell}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
