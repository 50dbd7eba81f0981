import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { Fragment } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../theme/tokens';

/** More rows than this fill the screen. */
export const MAX_FITTED_ROW_COUNT = 10;

function VirtualizedList(listProps) {
  const insets = useSafeAreaInsets();
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + sizes.gutter }}
      renderScrollComponent={renderScrollComponent}
      // Renders an item again when only its index changes.
      extraData={listProps.data}
      {...listProps}
    />
  );
}

const getItemKey = item => String(item.id);

/**
 * The rows of a `Sheet`. Takes FlashList's props. `isVirtualized` must equal the
 * sheet's `isFullHeight`.
 */
export function SheetList({
  isVirtualized = true,
  keyExtractor = getItemKey,
  ...listProps
}) {
  const { data, renderItem } = listProps;
  return isVirtualized ? (
    <VirtualizedList {...listProps} keyExtractor={keyExtractor} />
  ) : (
    data.map((item, index) => (
      <Fragment key={keyExtractor(item, index)}>
        {renderItem({ item, index })}
      </Fragment>
    ))
  );
}
