import { useRemoveMissing } from '../../components/library/useRemoveMissing';
import { useRunAction } from '../../hooks/useRunAction';
import { setAlbumHidden } from '../../store/library/visibilityThunks';
import { useDeleteManualAlbum } from '../manualAlbum/useDeleteManualAlbum';

/** Returns a function from an album to the menu options that hide, show or remove it. */
export function useVisibilityOptions() {
  const runAction = useRunAction();
  const removeMissing = useRemoveMissing();
  const deleteManualAlbum = useDeleteManualAlbum();
  return album => [
    {
      icon: 'hide',
      label: album.hidden ? 'Show album' : 'Hide album',
      onPress: () =>
        runAction(setAlbumHidden({ albumId: album.id, hidden: !album.hidden })),
    },
    album.isManual && {
      icon: 'trash',
      label: 'Delete album',
      onPress: () => deleteManualAlbum(album),
    },
    album.missing &&
      !album.isManual &&
      album.trackIds.length > 0 && {
        icon: 'trash',
        label: 'Remove for good',
        onPress: () => removeMissing(album),
      },
  ];
}
