// The filter that Library, Unrated and Rankings share.
import { mapValues, memoizeByValue } from '../../utils/collections';
import { joinDetails, NOT_ON_DEVICE } from '../../utils/format';
import { isManualAlbum } from '../library/albumStatus';
import { getAlbumGenres } from '../library/genres';
import { getAlbumScore, getAlbumYear } from '../library/overrides';

const defineLength = (label, minMinutes, limitMinutes) => ({
  label,
  // A duration of 0 is unknown.
  minSec: Math.max(1, minMinutes * 60),
  limitSec: limitMinutes * 60,
});

export const LENGTH_RANGES = [
  defineLength('Under 30 min', 0, 30),
  defineLength('Under 45 min', 0, 45),
  defineLength('Under 1 hour', 0, 60),
  defineLength('1 hour or more', 60, Infinity),
];

export const formatYearRange = ({ first, last }) =>
  first === last ? String(first) : `${first}s`;

function describeScoreRange({ minimum, limit }) {
  if (minimum === null) {
    return `Score under ${limit}`;
  }
  return limit === null ? `Score ${minimum}+` : `Score ${minimum}–${limit}`;
}

/**
 * One entry for each field of a filter. A field is null while unset.
 * `createTest(value, context)` returns a predicate over album rows. A criterion with
 * `isProtected` reveals scores.
 */
const CRITERIA = {
  // `{ key, name }`, as `listGenres` returns it.
  genre: {
    describe: genre => genre.name,
    createTest({ key }) {
      const hasGenre = memoizeByValue(genres =>
        genres.some(genre => genre.key === key),
      );
      return album => hasGenre(getAlbumGenres(album));
    },
  },
  // An inclusive `{ first, last }`.
  years: {
    describe: formatYearRange,
    createTest:
      ({ first, last }) =>
      album => {
        const year = getAlbumYear(album);
        return year !== null && year >= first && year <= last;
      },
  },
  // One of `LENGTH_RANGES`.
  lengthRange: {
    describe: range => range.label,
    createTest:
      ({ minSec, limitSec }, { totals: { durationsSec } }) =>
      ({ id }) =>
        durationsSec[id] >= minSec && durationsSec[id] < limitSec,
  },
  // An inclusive `minimum` and an exclusive `limit`, one of which may be null.
  scoreRange: {
    isProtected: true,
    describe: describeScoreRange,
    createTest:
      ({ minimum, limit }) =>
      album => {
        const score = getAlbumScore(album) ?? NaN;
        return score >= (minimum ?? 0) && score < (limit ?? Infinity);
      },
  },
  hasNoScore: {
    isProtected: true,
    describe: () => 'No score',
    createTest: () => album => getAlbumScore(album) === null,
  },
  isNeverPlayed: {
    describe: () => 'Never played',
    createTest: () => album => album.lastPlayedAt === null,
  },
  isUnfinished: {
    describe: () => 'Unfinished',
    createTest:
      (_value, { unfinishedAlbumIds }) =>
      album =>
        unfinishedAlbumIds.has(album.id),
  },
  isManual: {
    describe: () => NOT_ON_DEVICE,
    createTest: () => isManualAlbum,
  },
};

export const NO_ALBUM_FILTER = Object.freeze(mapValues(CRITERIA, () => null));

/** The label of a field whose value is `true` or null. */
export const getFlagLabel = field => CRITERIA[field].describe();

/** While `isLocked`, the protected fields have no effect. */
export const getActiveFields = (filter, isLocked = false) =>
  Object.keys(CRITERIA).filter(
    field => filter[field] && !(isLocked && CRITERIA[field].isProtected),
  );

/** "Folk · 1990s", or '' for a filter that has no effect. */
export const describeFilter = (filter, isLocked) =>
  joinDetails(
    ...getActiveFields(filter, isLocked).map(field =>
      CRITERIA[field].describe(filter[field]),
    ),
  );

/**
 * Returns a predicate over album rows, or null if every album passes. `context` is
 * `{ isLocked, totals, unfinishedAlbumIds }`.
 */
export function createAlbumTest(filter, context) {
  const tests = getActiveFields(filter, context.isLocked).map(field =>
    CRITERIA[field].createTest(filter[field], context),
  );
  return tests.length === 0
    ? null
    : tests.reduce((left, right) => album => left(album) && right(album));
}
