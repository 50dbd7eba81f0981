import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAlbum } from '../../store/library/entitySelectors';
import { joinDetails } from '../../utils/format';
import { useAlbumListOptions } from '../albumLists/useAlbumListOptions';
import { MenuRows } from '../overlay/MenuSheet';
import { Sheet } from '../overlay/Sheet';
import { useRestartAlbum } from '../player/useRestartAlbum';
import { MediaSheetHeader } from './MediaSheetHeader';

export function AlbumActionsSheet({ albumId, albumListId, onClose }) {
  const navigation = useNavigation();
  const restartAlbum = useRestartAlbum();
  const listOptions = useAlbumListOptions(albumId, albumListId);
  const album = useSelector(state => selectAlbum(state, albumId));

  const options = [
    !album.missing && {
      icon: 'play',
      label: 'Play',
      onPress: () => restartAlbum(album.id),
    },
    ...listOptions,
    album.trackIds.length > 0 && {
      icon: 'ranking',
      label: 'Rate tracks',
      onPress: () => navigation.navigate('RateTracks', { albumId: album.id }),
    },
  ];
  return (
    <Sheet label={album.title}>
      <MediaSheetHeader
        item={album}
        detail={joinDetails(album.artistName, album.year)}
        style={styles.header}
      />
      <MenuRows options={options} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: 10 } });
