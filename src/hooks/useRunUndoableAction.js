import { useOverlay } from './useOverlay';
import { useRunAction } from './useRunAction';

/**
 * Returns a function that runs `action`, shows `message` with an Undo that runs
 * `createUndoAction(result)`, and resolves to whether the action succeeded.
 */
export function useRunUndoableAction() {
  const runAction = useRunAction();
  const { showToast } = useOverlay();
  return async (action, message, createUndoAction) => {
    const { isSuccess, result } = await runAction(action);
    if (isSuccess) {
      showToast(message, {
        label: 'Undo',
        onPress: () => runAction(createUndoAction(result)),
      });
    }
    return isSuccess;
  };
}
