import { useSelector, useStore } from 'react-redux';
import { useRunUndoableAction } from '../../hooks/useRunUndoableAction';
import { LISTEN_LATER } from '../../lib/albumLists/items';
import { selectIsInList } from '../../store/albumLists/selectors';
import {
  addListAlbum,
  removeListAlbum,
  restoreAlbumListItems,
} from '../../store/albumLists/thunks';

/** Returns `(albumList, albumId)`, which adds or removes the album and offers Undo. */
export function useToggleListAlbum() {
  const store = useStore();
  const runUndoableAction = useRunUndoableAction();
  return ({ id: albumListId, name }, albumId) => {
    const entry = { albumListId, albumId };
    const listText = albumListId === LISTEN_LATER.id ? name : `“${name}”`;
    return selectIsInList(store.getState(), albumListId, albumId)
      ? runUndoableAction(
          removeListAlbum(entry),
          `Removed from ${listText}`,
          restoreAlbumListItems,
        )
      : runUndoableAction(addListAlbum(entry), `Added to ${listText}`, () =>
          removeListAlbum(entry),
        );
  };
}

export function useListenLater(albumId) {
  const toggleListAlbum = useToggleListAlbum();
  const isInList = useSelector(state =>
    selectIsInList(state, LISTEN_LATER.id, albumId),
  );
  return {
    isInList,
    toggleAlbum: () => toggleListAlbum(LISTEN_LATER, albumId),
  };
}
