import { useRemoveMissing } from '../../components/library/useRemoveMissing';
import { useRunAction } from '../../hooks/useRunAction';
import { setAlbumHidden } from '../../store/library/visibilityThunks';

/** The menu options that hide an album, show it again, or remove a missing one. */
export function useVisibilityOptions(album) {
  const runAction = useRunAction();
  const removeMissing = useRemoveMissing();
  return [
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
