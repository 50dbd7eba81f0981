// An item keeps the id of the album that was added. Joins are resolved on reading,
// so that separating two albums restores the index of each.
import { isAlbumListed } from '../library/albumStatus';
import { resolveAlbum } from '../library/overrides';
import { POSITION_STEP, positionItem } from '../playlists/positions';
import { getRow, getRows } from '../tables/table';

/** A virtual row of `albumLists`, which is never stored. */
export const LISTEN_LATER = Object.freeze({
  id: -1,
  name: 'Listen later',
  numbered: false,
  fromRanking: false,
});

export const getItemListId = item => item.albumListId ?? LISTEN_LATER.id;

const isItemOfAlbum = (tables, item, albumId) =>
  resolveAlbum(tables, item.albumId) === resolveAlbum(tables, albumId);

/** After a join, several of `items` can resolve to one album. */
export const findAlbumItems = (tables, items, albumId) =>
  items.filter(item => isItemOfAlbum(tables, item, albumId));

/** The distinct album rows that the sorted `items` resolve to. */
export const resolveItems = (tables, items) =>
  Array.from(
    new Set(items.map(item => resolveAlbum(tables, item.albumId))),
  ).filter(isAlbumListed);

/** Appends those of `albumIds` that the list's sorted `items` lack. Returns the new rows. */
export function appendAlbums(
  transaction,
  items,
  { albumListId, albumIds, addedAt },
) {
  const { tables, insertRow, requireRow } = transaction;
  const storedListId =
    albumListId === LISTEN_LATER.id
      ? null
      : requireRow('albumLists', albumListId).id;
  const absentAlbums = new Set(
    albumIds.map(id => resolveAlbum(tables, requireRow('albums', id).id)),
  );
  resolveItems(tables, items).forEach(album => absentAlbums.delete(album));
  const lastPosition = items.at(-1)?.position ?? 0;
  return Array.from(absentAlbums, (album, index) =>
    insertRow('albumListItems', {
      albumListId: storedListId,
      albumId: album.id,
      position: lastPosition + (index + 1) * POSITION_STEP,
      addedAt,
    }),
  );
}

/** Moves every item of `albumId`, so that it is at `toIndex` of `resolveItems`. */
export function moveAlbum(transaction, items, { albumId, toIndex }) {
  const { tables, requireRow } = transaction;
  const movedItems = findAlbumItems(tables, items, albumId);
  const otherItems = items.filter(item => !movedItems.includes(item));
  const nextAlbum = resolveItems(tables, otherItems)[toIndex];
  const startIndex =
    nextAlbum === undefined
      ? otherItems.length
      : otherItems.findIndex(item => isItemOfAlbum(tables, item, nextAlbum.id));
  movedItems.forEach((item, offset) => {
    const index = startIndex + offset;
    // The previous iteration may have respaced the other items.
    const currentItems = otherItems.map(({ id }) =>
      requireRow('albumListItems', id),
    );
    positionItem(transaction, 'albumListItems', item.id, currentItems, index);
    otherItems.splice(index, 0, item);
  });
}

const getRankingLists = tables =>
  getRows(tables.albumLists, albumList => albumList.fromRanking);

export function deleteRankingLists({ tables, deleteRow }) {
  getRows(
    tables.albumListItems,
    item => getRow(tables.albumLists, item.albumListId)?.fromRanking,
  ).forEach(({ id }) => deleteRow('albumListItems', id));
  getRankingLists(tables).forEach(({ id }) => deleteRow('albumLists', id));
}
