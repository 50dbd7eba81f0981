import { useSelector } from 'react-redux';
import { LISTEN_LATER } from '../../lib/albumLists/items';
import {
  selectAlbumLists,
  selectIsInList,
} from '../../store/albumLists/selectors';
import { selectIsLocked } from '../../store/lock/lockSlice';
import { Sheet } from '../overlay/Sheet';
import { MAX_FITTED_ROW_COUNT, SheetList } from '../overlay/SheetList';
import { MosaicThumbnail } from '../playlists/Mosaic';
import { useCreateAlbumList } from '../playlists/useNamePrompts';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { AlbumListRow } from './AlbumListRow';
import { useToggleListAlbum } from './useListMembership';

const MOSAIC_SIZE = 48;

function PickerRow({ albumListId, albumId, onPress }) {
  const isInList = useSelector(state =>
    selectIsInList(state, albumListId, albumId),
  );
  return (
    <AlbumListRow
      role="checkbox"
      aria-checked={isInList}
      albumListId={albumListId}
      mosaicSize={MOSAIC_SIZE}
      numberOfLines={1}
      trailing={isInList && <Icon name="check" size={18} />}
      onPress={onPress}
    />
  );
}

/** Adds the album to a list or to a new one, or removes it from a list that holds it. */
export function AlbumListPickerSheet({ albumId, onClose }) {
  const createAlbumList = useCreateAlbumList();
  const toggleListAlbum = useToggleListAlbum();
  const isLocked = useSelector(selectIsLocked);
  const albumLists = [LISTEN_LATER, ...useSelector(selectAlbumLists)].filter(
    ({ fromRanking }) => !(isLocked && fromRanking),
  );
  const isFullHeight = albumLists.length > MAX_FITTED_ROW_COUNT;

  async function handleSelect(existingList) {
    onClose();
    const albumList = existingList ?? (await createAlbumList());
    if (albumList !== null) {
      await toggleListAlbum(albumList, albumId);
    }
  }

  return (
    <Sheet title="Add to list" isFullHeight={isFullHeight}>
      <ListRow
        leading={<MosaicThumbnail icon="add" size={MOSAIC_SIZE} />}
        title="New list"
        onPress={() => handleSelect(null)}
      />
      <SheetList
        isVirtualized={isFullHeight}
        data={albumLists}
        renderItem={({ item }) => (
          <PickerRow
            albumListId={item.id}
            albumId={albumId}
            onPress={() => handleSelect(item)}
          />
        )}
      />
    </Sheet>
  );
}
