import { useRunAction } from '../../hooks/useRunAction';
import { getNameError } from '../../lib/limits';
import { createPlaylist } from '../../store/playlists/thunks';
import { useOverlay } from '../overlay/OverlayContext';

/** Returns a function that asks for a name, and resolves to the new `{ id, name }` or null. */
export function useCreatePlaylist() {
  const { requestText } = useOverlay();
  const runAction = useRunAction();

  return async () => {
    const name = await requestText({
      title: 'New playlist',
      label: 'Name',
      confirmLabel: 'Create',
      getError: getNameError,
    });
    if (name === undefined) {
      return null;
    }
    const { isSuccess, result: id } = await runAction(createPlaylist(name));
    return isSuccess ? { id, name } : null;
  };
}
