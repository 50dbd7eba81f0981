// `albumListId` is the id of a row of `albumLists`, or of `LISTEN_LATER`.
import { createSelector } from '@reduxjs/toolkit';
import {
  getItemListId,
  LISTEN_LATER,
  resolveItems,
} from '../../lib/albumLists/items';
import { sortByName } from '../../lib/library/order';
import { resolveAlbum } from '../../lib/library/overrides';
import { compareByPosition } from '../../lib/playlists/positions';
import { createGroupIndex } from '../../lib/tables/indexes';
import { getRow, getRows } from '../../lib/tables/table';
import { LOCKED } from '../lock/guards';
import { selectIsLocked } from '../lock/lockSlice';
import { selectIsHydrated } from '../storage/storageSlice';

const EMPTY_TABLE = Object.freeze([]);

const selectLoadedTable = (state, tableName) =>
  selectIsHydrated(state) ? state.tables[tableName] : EMPTY_TABLE;

export const selectAlbumListById = (state, albumListId) =>
  albumListId === LISTEN_LATER.id
    ? LISTEN_LATER
    : getRow(selectLoadedTable(state, 'albumLists'), albumListId);

/** The user's own lists, from A to Z. */
export const selectAlbumLists = createSelector(
  [state => selectLoadedTable(state, 'albumLists')],
  albumLists => sortByName(getRows(albumLists)),
);

const getItemGroup = createGroupIndex(getItemListId, compareByPosition);

export const selectAlbumListItems = (state, albumListId) =>
  getItemGroup(selectLoadedTable(state, 'albumListItems'), albumListId);

/** `(state, albumListId)`: the album rows of a list, in order. */
export const selectListAlbums = createSelector(
  [state => state.tables.albums, selectAlbumListItems],
  (albums, items) => resolveItems({ albums }, items),
);

/** Like `selectListAlbums`, or `LOCKED` where the list would reveal a ranking. */
export const selectVisibleListAlbums = (state, albumListId) =>
  selectIsLocked(state) && selectAlbumListById(state, albumListId)?.fromRanking
    ? LOCKED
    : selectListAlbums(state, albumListId);

export const selectIsInList = (state, albumListId, albumId) =>
  selectListAlbums(state, albumListId).includes(
    resolveAlbum(state.tables, albumId),
  );
