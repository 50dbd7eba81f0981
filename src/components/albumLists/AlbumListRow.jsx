import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { LISTEN_LATER } from '../../lib/albumLists/items';
import { MOSAIC_TILE_COUNT } from '../../lib/playlists/summary';
import {
  selectAlbumListById,
  selectVisibleListAlbums,
} from '../../store/albumLists/selectors';
import { LOCKED } from '../../store/lock/guards';
import { formatCount } from '../../utils/format';
import { MosaicThumbnail } from '../playlists/Mosaic';
import { ListRow } from '../ui/ListRow';

/** Opens the list. Any prop of `ListRow` can be replaced. */
export function AlbumListRow({ albumListId, mosaicSize = 58, ...rowProps }) {
  const navigation = useNavigation();
  const albumList = useSelector(state =>
    selectAlbumListById(state, albumListId),
  );
  const albums = useSelector(state =>
    selectVisibleListAlbums(state, albumListId),
  );
  const mosaicProps =
    albums === LOCKED
      ? { icon: 'lock' }
      : {
          icon: albumList === LISTEN_LATER ? 'bookmark' : 'grid',
          albumIds: albums.slice(0, MOSAIC_TILE_COUNT).map(album => album.id),
        };
  return (
    albumList && (
      <ListRow
        leading={<MosaicThumbnail {...mosaicProps} size={mosaicSize} />}
        title={albumList.name}
        detail={
          albums === LOCKED ? 'Locked' : formatCount(albums.length, 'album')
        }
        numberOfLines={2}
        onPress={() => navigation.navigate('AlbumList', { albumListId })}
        {...rowProps}
      />
    )
  );
}
