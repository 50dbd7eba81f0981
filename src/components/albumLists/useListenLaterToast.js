import { useEffect, useEffectEvent } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { selectIsHeardNoticeDue } from '../../store/albumLists/listenLater';
import { heardItemsAcknowledged } from '../../store/albumLists/listPlaybackSlice';
import { restoreAlbumListItems } from '../../store/albumLists/thunks';
import { selectAlbum } from '../../store/library/entitySelectors';
import { formatCount } from '../../utils/format';

/**
 * Offers Undo for the albums that left Listen later after a complete listen. React gets
 * no store updates in the background, so the toast waits for the user's return.
 */
export function useListenLaterToast() {
  const store = useStore();
  const runAction = useRunAction();
  const { showToast } = useOverlay();
  const isDue = useSelector(selectIsHeardNoticeDue);

  const showNotice = useEffectEvent(() => {
    const state = store.getState();
    const items = state.listPlayback.heardItems;
    const albums = Array.from(
      new Set(items.map(item => selectAlbum(state, item.albumId))),
    ).filter(Boolean);
    store.dispatch(heardItemsAcknowledged());
    if (albums.length > 0) {
      const subject =
        albums.length === 1
          ? `“${albums[0].title}”`
          : formatCount(albums.length, 'album');
      showToast(`${subject} left Listen later`, {
        label: 'Undo',
        onPress: () => runAction(restoreAlbumListItems(items)),
      });
    }
  });
  useEffect(() => {
    if (isDue) {
      showNotice();
    }
  }, [isDue]);
}
