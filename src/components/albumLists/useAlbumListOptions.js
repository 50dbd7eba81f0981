import { useSelector } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import { LISTEN_LATER } from '../../lib/albumLists/items';
import {
  selectAlbumListById,
  selectIsInList,
} from '../../store/albumLists/selectors';
import { AlbumListPickerSheet } from './AlbumListPickerSheet';
import { useListenLater, useToggleListAlbum } from './useListMembership';

/** The list options of an album's menu. `albumListId` is the list that shows the album. */
export function useAlbumListOptions(albumId, albumListId = null) {
  const toggleListAlbum = useToggleListAlbum();
  const albumList = useSelector(
    state =>
      albumListId !== LISTEN_LATER.id &&
      selectIsInList(state, albumListId, albumId) &&
      selectAlbumListById(state, albumListId),
  );
  const { openSheet } = useOverlay();
  const { isInList, toggleAlbum } = useListenLater(albumId);
  return [
    {
      icon: isInList ? 'bookmarkFilled' : 'bookmark',
      label: isInList ? 'Remove from Listen later' : 'Listen later',
      onPress: toggleAlbum,
    },
    {
      icon: 'gridAdd',
      label: 'Add to list',
      onPress: () => openSheet(AlbumListPickerSheet, { albumId }),
    },
    albumList && {
      icon: 'remove',
      label: 'Remove from list',
      onPress: () => toggleListAlbum(albumList, albumId),
    },
  ];
}
