import { isAlbumHidden, isAlbumMissing } from '../library/albumStatus';
import {
  findInListenLater,
  findStaleFavorite,
  findNextByArtist,
  findNextInList,
  findUnfinished,
  findUnplayed,
} from './reasons';

export const MAX_PICK_COUNT = 4;

const findNext = (context, isEligible) =>
  findNextInList(context, isEligible) ?? findNextByArtist(context, isEligible);

const REPEATABLE_REASONS = [
  findInListenLater,
  findStaleFavorite,
  findUnfinished,
  findUnplayed,
];

export const isAlbumPickable = album =>
  !isAlbumMissing(album) && !isAlbumHidden(album);

/**
 * Returns `{ albumId, albumListId, reason, detail }` for a few distinct albums that pass
 * `testAlbum`. The reasons are applied round-robin.
 *
 * `context` holds `tables`, `currentTime`, `isLocked`, `durationsSec` by album id,
 * `getBookmark(albumId)`, and each reason's candidate album rows, best first.
 */
export function pickAlbums(context, testAlbum) {
  const picks = [];
  const isEligible = album =>
    testAlbum(album) &&
    isAlbumPickable(album) &&
    !picks.some(pick => pick.albumId === album.id);
  const reasonQueue = [findNext, ...REPEATABLE_REASONS];
  while (reasonQueue.length > 0 && picks.length < MAX_PICK_COUNT) {
    const findPick = reasonQueue.shift();
    const pick = findPick(context, isEligible);
    if (pick !== null) {
      picks.push(pick);
      if (findPick !== findNext) {
        reasonQueue.push(findPick);
      }
    }
  }
  return picks;
}
