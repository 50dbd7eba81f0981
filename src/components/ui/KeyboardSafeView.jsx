import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';

/** A full-height view whose bottom padding keeps its content above the keyboard. */
export function KeyboardSafeView(viewProps) {
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const frame = useSafeAreaFrame();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Edge to edge, Android's hide event leaves the height of both system bars as padding.
      enabled={Platform.OS !== 'android' || isKeyboardVisible}
      keyboardVerticalOffset={frame.y}
      {...viewProps}
    />
  );
}
