// The name prompts that playlists and album lists share.
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { getNameError } from '../../lib/limits';
import { createAlbumList } from '../../store/albumLists/thunks';
import { createPlaylist } from '../../store/playlists/thunks';

/**
 * Returns a function that asks for a name and runs `createAction(name)`. It resolves to
 * `{ id, name }`, where `id` is the action's result, or to null.
 */
function useNamePrompt(promptProps, createAction) {
  const { requestText } = useOverlay();
  const runAction = useRunAction();

  return async () => {
    const name = await requestText({
      ...promptProps,
      label: 'Name',
      getError: getNameError,
    });
    if (name === undefined) {
      return null;
    }
    const { isSuccess, result: id } = await runAction(createAction(name));
    return isSuccess ? { id, name } : null;
  };
}

export const useCreatePlaylist = () =>
  useNamePrompt(
    { title: 'New playlist', confirmLabel: 'Create' },
    createPlaylist,
  );

export const useCreateAlbumList = () =>
  useNamePrompt({ title: 'New list', confirmLabel: 'Create' }, name =>
    createAlbumList({ name }),
  );

export const useRenamePrompt = (title, initialValue, createAction) =>
  useNamePrompt({ title, initialValue, confirmLabel: 'Save' }, createAction);
