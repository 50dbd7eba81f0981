import { LISTEN_LATER } from '../src/lib/albumLists/items';
import { selectAlbumLists } from '../src/store/albumLists/selectors';
import { addListAlbum, createAlbumList } from '../src/store/albumLists/thunks';

/** Fills Listen later and adds a numbered list, in a library that has no lists. */
export const loadSampleAlbumLists = albums => async (dispatch, getState) => {
  if (selectAlbumLists(getState()).length > 0) {
    return;
  }
  const albumIds = albums.map(album => album.id);
  await dispatch(
    createAlbumList({
      name: 'Desert island',
      numbered: true,
      albumIds: albumIds.filter((_id, index) => index % 2 === 0).slice(0, 8),
    }),
  );
  for (const albumId of albumIds.slice(-3)) {
    await dispatch(addListAlbum({ albumListId: LISTEN_LATER.id, albumId }));
  }
};
