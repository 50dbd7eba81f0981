// Comparators over rows. Each ends with the id, so none ties. Those that sort
// whole tables avoid helper calls, which Hermes does not inline.
import { groupItems } from '../../utils/collections';
import { createSortKey } from '../text';
import {
  getAlbumScore,
  getAlbumYear,
  getTrackDisc,
  getTrackNumber,
} from './overrides';

const UNKNOWN_YEAR = Number.MAX_SAFE_INTEGER;
const UNKNOWN_TIME = Number.MAX_SAFE_INTEGER;
const UNKNOWN_NUMBER = Number.MAX_SAFE_INTEGER;

/** Orders non-negative numbers from high to low, with null last. */
export const compareDescending = (left, right) => (right ?? -1) - (left ?? -1);

export function compareAlphabetically(left, right) {
  if (left.sortKey < right.sortKey) {
    return -1;
  }
  return left.sortKey === right.sortKey ? left.id - right.id : 1;
}

/** Returns copies of `rows` with a `sortKey`, from A to Z by `name`. */
export const sortByName = rows =>
  rows
    .map(row => ({ ...row, sortKey: createSortKey(row.name) }))
    .sort(compareAlphabetically);

export const compareByLastPlayed = (left, right) =>
  (right.lastPlayedAt ?? -1) - (left.lastPlayedAt ?? -1) ||
  compareAlphabetically(left, right);

/** Orders two `tie` values of rows that both have `score`. One that does not apply is last. */
function compareTies(left, right, score) {
  const hasLeft = left?.score === score;
  const hasRight = right?.score === score;
  return hasLeft && hasRight
    ? (left.high ?? UNKNOWN_NUMBER) - (right.high ?? UNKNOWN_NUMBER) ||
        left.low - right.low
    : hasRight - hasLeft;
}

export const compareAlbumsByRank = (left, right) =>
  (getAlbumScore(right) ?? -1) - (getAlbumScore(left) ?? -1) ||
  (left.tie !== right.tie &&
    compareTies(left.tie, right.tie, getAlbumScore(left))) ||
  right.ratedTrackCount - left.ratedTrackCount ||
  compareAlphabetically(left, right);

export const compareAlbumsByYear = (left, right) =>
  (getAlbumYear(left) ?? UNKNOWN_YEAR) -
    (getAlbumYear(right) ?? UNKNOWN_YEAR) || compareAlphabetically(left, right);

export const compareAlbumsByNewestYear = (left, right) =>
  (right.overrideYear ?? right.year ?? -1) -
    (left.overrideYear ?? left.year ?? -1) ||
  compareAlphabetically(left, right);

export const compareByRecentlyAdded = (left, right) =>
  (right.addedAt ?? -1) - (left.addedAt ?? -1) ||
  compareAlphabetically(left, right);

/** Rows that were never played come last. */
export const compareByLongestUnheard = (left, right) =>
  (left.lastPlayedAt ?? UNKNOWN_TIME) - (right.lastPlayedAt ?? UNKNOWN_TIME) ||
  compareAlphabetically(left, right);

/** A stable bucket sort by `getCount(id)`, highest first, for counts with few distinct values. */
export const sortByCount = (rows, getCount) =>
  [].concat(
    ...Array.from(groupItems(rows, row => getCount(row.id)))
      .sort(([leftCount], [rightCount]) => rightCount - leftCount)
      .map(([, bucket]) => bucket),
  );

/** The distinct release years of `albums`, latest first. */
export const listYears = albums =>
  Array.from(new Set(albums.map(getAlbumYear)))
    .filter(year => year !== null)
    .sort(compareDescending);

export const compareTracksByRank = (left, right) =>
  (right.rating ?? -1) - (left.rating ?? -1) ||
  (left.tie !== right.tie && compareTies(left.tie, right.tie, left.rating)) ||
  compareAlphabetically(left, right);

const getSortNumber = track =>
  getTrackNumber(track) || (track.numberedZero ? 0 : UNKNOWN_NUMBER);

export const compareTracksByPlayOrder = (left, right) =>
  getTrackDisc(left) - getTrackDisc(right) ||
  getSortNumber(left) - getSortNumber(right) ||
  compareAlphabetically(left, right);

/**
 * Returns `rows` in a pseudo-random order that depends only on `seed` and each
 * id, so that adding or removing a row moves no other.
 */
export function shuffleRows(rows, seed) {
  return rows
    .map(row => ({ row, key: (Math.sin((row.id + 1) * seed) * 1e6) % 1 }))
    .sort((left, right) => left.key - right.key || left.row.id - right.row.id)
    .map(({ row }) => row);
}
