import { useNavigation } from '@react-navigation/native';
import { useOverlay } from '../../components/overlay/OverlayContext';
import { IconButton } from '../../components/ui/Button';
import { PlaylistPickerSheet } from '../../overlays/PlaylistPickerSheet';

export function AlbumMenuButton({ album }) {
  const navigation = useNavigation();
  const { openSheet, showMenu } = useOverlay();
  const options = [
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
  ];
  return (
    <IconButton
      icon="more"
      label="Album options"
      onPress={() => showMenu({ title: album.title, options })}
    />
  );
}
