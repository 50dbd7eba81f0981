import { useRunProtectedAction } from '../../components/lock/useRunProtectedAction';
import { useOverlay } from '../../hooks/useOverlay';
import { linkFiles, undoLink } from '../../store/link/thunks';
import { formatCount } from '../../utils/format';

/** Returns a function that dispatches `linkFiles`, offers Undo and resolves to its success. */
export function useLinkFiles() {
  const runAction = useRunProtectedAction();
  const { showToast } = useOverlay();
  return async link => {
    const { isSuccess, result } = await runAction(linkFiles(link));
    if (isSuccess) {
      showToast(
        `${link.pairs.length > 0 ? formatCount(link.pairs.length, 'track') : 'Album'} linked`,
        {
          label: 'Undo',
          onPress: () => runAction(undoLink(result.linkId)),
        },
      );
    }
    return isSuccess;
  };
}
