import { useRunProtectedAction } from '../../components/lock/useRunProtectedAction';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import {
  deleteManualAlbum,
  restoreManualAlbum,
} from '../../store/manualAlbums/thunks';

/** Returns a function that deletes a manual album and offers Undo. */
export function useDeleteManualAlbum() {
  const runAction = useRunAction();
  const runProtectedAction = useRunProtectedAction();
  const { showToast } = useOverlay();
  return async ({ id, title }) => {
    const { isSuccess, result } = await runProtectedAction(
      deleteManualAlbum(id),
    );
    if (isSuccess) {
      showToast(`Deleted “${title}”`, {
        label: 'Undo',
        onPress: () => runAction(restoreManualAlbum(result)),
      });
    }
  };
}
