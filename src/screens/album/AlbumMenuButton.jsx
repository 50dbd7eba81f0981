import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { AlbumListPickerSheet } from '../../components/albumLists/AlbumListPickerSheet';
import { useShareImage } from '../../components/share/useShareImage';
import { IconButton } from '../../components/ui/Button';
import { useOverlay } from '../../hooks/useOverlay';
import { resolveAlbum } from '../../lib/library/overrides';
import { PlaylistPickerSheet } from '../../overlays/PlaylistPickerSheet';
import { selectAlbum } from '../../store/library/entitySelectors';
import { LogListenSheet } from '../manualAlbum/LogListenSheet';
import { useVisibilityOptions } from './useVisibilityOptions';

export function AlbumMenuButton({ albumId }) {
  const store = useStore();
  const navigation = useNavigation();
  const { openSheet, showMenu } = useOverlay();
  const createVisibilityOptions = useVisibilityOptions();
  const shareImage = useShareImage();
  const createOptions = album => [
    {
      icon: 'note',
      label: 'Write album note',
      onPress: () => navigation.navigate('Note', { albumId: album.id }),
    },
    !album.isManual && {
      icon: 'clock',
      label: 'Log a listen',
      onPress: () => openSheet(LogListenSheet, { albumId: album.id }),
    },
    album.isManual && {
      icon: 'ranking',
      label: 'Scoring',
      onPress: () => navigation.navigate('Scoring', { albumId: album.id }),
    },
    {
      icon: 'gridAdd',
      label: 'Add to list',
      startsGroup: true,
      onPress: () => openSheet(AlbumListPickerSheet, { albumId: album.id }),
    },
    !album.isManual && {
      icon: 'listAdd',
      label: 'Add to playlist',
      onPress: () =>
        openSheet(PlaylistPickerSheet, { trackIds: album.trackIds }),
    },
    {
      icon: 'upload',
      label: 'Share as image',
      onPress: () =>
        shareImage({
          heading: 'My ratings',
          selectAlbums: ({ tables }) => [resolveAlbum(tables, album.id)],
        }),
    },
    {
      icon: 'account',
      label: 'Go to artist',
      startsGroup: true,
      onPress: () =>
        navigation.navigate('Artist', { artistId: album.artistId }),
    },
    (album.isManual || album.missingTrackCount > 0) && {
      icon: 'link',
      label: album.isManual ? 'Link to files' : 'Link to other files',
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
