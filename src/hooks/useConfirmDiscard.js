import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useOverlay } from './useOverlay';

/** While `hasChanges` is true, leaving the screen needs confirmation. */
export function useConfirmDiscard(hasChanges, message) {
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlay();

  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard changes?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
