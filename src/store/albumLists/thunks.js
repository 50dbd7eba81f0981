import {
  appendAlbums,
  findAlbumItems,
  moveAlbum,
} from '../../lib/albumLists/items';
import { parsePlaylistName } from '../../lib/playlists/validation';
import { restoreReferringRows } from '../../lib/tables/references';
import { createWriteThunk } from '../tables/createWriteThunk';
import { selectAlbumListItems } from './selectors';

/** Resolves to the id of a new list that holds `albumIds` in order. */
export const createAlbumList = createWriteThunk(
  'createAlbumList',
  (transaction, { name, albumIds = [], ...fields }, { timestamp }) => {
    const { id: albumListId } = transaction.insertRow('albumLists', {
      ...fields,
      name: parsePlaylistName(name),
      createdAt: timestamp,
    });
    appendAlbums(transaction, [], {
      albumListId,
      albumIds,
      addedAt: timestamp,
    });
    return albumListId;
  },
);

export const renameAlbumList = createWriteThunk(
  'renameAlbumList',
  (transaction, { albumListId, name }) => {
    transaction.updateRow('albumLists', albumListId, {
      name: parsePlaylistName(name),
    });
  },
);

export const setAlbumListNumbered = createWriteThunk(
  'setAlbumListNumbered',
  (transaction, { albumListId, numbered }) => {
    transaction.updateRow('albumLists', albumListId, { numbered });
  },
);

const deleteItems = (transaction, items) =>
  items.map(({ id }) => transaction.deleteRow('albumListItems', id));

const restoreItems = (transaction, items) =>
  restoreReferringRows(transaction, 'albumListItems', items);

/** Resolves to the argument of `restoreAlbumList`. */
export const deleteAlbumList = createWriteThunk(
  'deleteAlbumList',
  (transaction, albumListId, { state }) => ({
    albumList: transaction.deleteRow('albumLists', albumListId),
    items: deleteItems(transaction, selectAlbumListItems(state, albumListId)),
  }),
);

export const restoreAlbumList = createWriteThunk(
  'restoreAlbumList',
  (transaction, { albumList, items }) => {
    transaction.restoreRow('albumLists', albumList);
    restoreItems(transaction, items);
  },
);

/** Appends the album, unless the list holds it. */
export const addListAlbum = createWriteThunk(
  'addListAlbum',
  (transaction, { albumListId, albumId }, { timestamp, state }) => {
    appendAlbums(transaction, selectAlbumListItems(state, albumListId), {
      albumListId,
      albumIds: [albumId],
      addedAt: timestamp,
    });
  },
);

/** Resolves to the deleted rows, for `restoreAlbumListItems`. */
export const removeListAlbum = createWriteThunk(
  'removeListAlbum',
  (transaction, { albumListId, albumId }, { state }) =>
    deleteItems(
      transaction,
      findAlbumItems(
        state.tables,
        selectAlbumListItems(state, albumListId),
        albumId,
      ),
    ),
);

export const restoreAlbumListItems = createWriteThunk(
  'restoreAlbumListItems',
  restoreItems,
);

export const moveListAlbum = createWriteThunk(
  'moveListAlbum',
  (transaction, { albumListId, ...move }, { state }) =>
    moveAlbum(transaction, selectAlbumListItems(state, albumListId), move),
);
