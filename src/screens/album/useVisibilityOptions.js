import { useRemoveMissing } from '../../components/library/useRemoveMissing';
import { useRunAction } from '../../hooks/useRunAction';
import { setAlbumHidden } from '../../store/library/visibilityThunks';

/** Returns a function from an album to the menu options that hide, show or remove it. */
export function useVisibilityOptions() {
  const runAction = useRunAction();
  const removeMissing = useRemoveMissing();
  return album => [
    {
      icon: 'hide',
      label: album.hidden ? 'Show album' : 'Hide album',
      onPress: () =>
        runAction(setAlbumHidden({ albumId: album.id, hidden: !album.hidden })),
    },
    album.missing &&
      album.trackIds.length > 0 && {
        icon: 'trash',
        label: 'Remove for good',
        onPress: () => removeMissing(album),
      },
  ];
}
