import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../theme/tokens';

/** A virtualised list inside a `Sheet` with `isFullHeight`. Takes FlashList's props. */
export function SheetList(listProps) {
  const insets = useSafeAreaInsets();
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyExtractor={item => String(item.id)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + sizes.gutter }}
      renderScrollComponent={renderScrollComponent}
      {...listProps}
    />
  );
}
