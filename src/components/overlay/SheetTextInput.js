import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform, TextInput } from 'react-native';

/** Keeps its sheet above the on-screen keyboard, which only phones have. */
export const SheetTextInput = Platform.select({
  default: BottomSheetTextInput,
  web: TextInput,
});
