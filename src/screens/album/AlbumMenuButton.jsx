import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { useOverlay } from '../../components/overlay/OverlayContext';
import { IconButton } from '../../components/ui/Button';
import { PlaylistPickerSheet } from '../../overlays/PlaylistPickerSheet';
import { selectAlbum } from '../../store/library/entitySelectors';
import { useVisibilityOptions } from './useVisibilityOptions';

export function AlbumMenuButton({ albumId }) {
  const store = useStore();
  const navigation = useNavigation();
  const { openSheet, showMenu } = useOverlay();
  const createVisibilityOptions = useVisibilityOptions();
  const createOptions = album => [
    {
      icon: 'note',
      label: 'Write album note',
      onPress: () => navigation.navigate('Note', { albumId: album.id }),
    },
    {
      icon: 'listAdd',
      label: 'Add to playlist',
      onPress: () =>
        openSheet(PlaylistPickerSheet, { trackIds: album.trackIds }),
    },
    {
      icon: 'account',
      label: 'Go to artist',
      onPress: () =>
        navigation.navigate('Artist', { artistId: album.artistId }),
    },
    album.missingTrackCount > 0 && {
      icon: 'link',
      label: 'Link to other files',
      onPress: () => navigation.navigate('LinkFiles', { albumId: album.id }),
    },
    ...createVisibilityOptions(album),
  ];

  function showAlbumMenu() {
    const album = selectAlbum(store.getState(), albumId);
    showMenu({ title: album.title, options: createOptions(album) });
  }

  return (
    <IconButton icon="more" label="Album options" onPress={showAlbumMenu} />
  );
}
