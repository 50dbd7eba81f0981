import { memoizeByIdentity, memoizeByValue } from '../../utils/collections';
import { DAY_MS } from '../../utils/times';
import { getAlbumScore } from '../library/overrides';
import { MAX_RATING, RATING_STEP } from '../scoring';
import { createColumnIndex } from '../tables/indexes';
import { forEachRow, getNextId, PAGE_SIZE } from '../tables/table';

// The sentinel for null. It is below the range of every comparison, so an unrated track
// satisfies no rating rule, and before every date, so it counts as not played.
const NO_VALUE = -Infinity;

/** The inclusive `[minimum, maximum]` of the values that satisfy a rule. */
function getRuleRange({ field, op, value }, time) {
  const number = Number(field === 'hasNote' ? value === 'true' : value);
  const cutoffTime = time - number * DAY_MS;
  return {
    gte: [number, Infinity],
    lte: [0, number],
    eq: [number, number],
    within_days: [cutoffTime, Infinity],
    not_within_days: [NO_VALUE, cutoffTime - 1],
  }[op];
}

const getNoteFlags = memoizeByIdentity(notes =>
  memoizeByValue(trackCount => {
    const flags = new Uint8Array(trackCount);
    forEachRow(notes, ({ trackId }) => {
      if (trackId !== null) {
        flags[trackId] = 1;
      }
    });
    return flags;
  }),
);

const TRACK_COLUMNS = {
  rating: createColumnIndex(track => track.rating ?? NO_VALUE),
  playCount: createColumnIndex(track => track.playCount),
  lastPlayedAt: createColumnIndex(track => track.lastPlayedAt ?? NO_VALUE),
};

export function* loadTrackColumns(tracks) {
  for (const column of Object.values(TRACK_COLUMNS)) {
    yield* column.load(tracks);
  }
}

/** The value of a rule's `field` at each track id. */
const getColumn = ({ tracks, notes }, field) =>
  field === 'hasNote'
    ? getNoteFlags(notes)(getNextId(tracks))
    : TRACK_COLUMNS[field](tracks);

// Calls are slow on Hermes, `push` included, so the loops over tracks make none.
const concatTrackIds = memoizeByIdentity(albums => {
  const allTrackIds = new Int32Array(
    albums.reduce((count, album) => count + album.trackIds.length, 0),
  );
  let trackCount = 0;
  albums.forEach(({ trackIds }) => {
    for (let index = 0; index < trackIds.length; index++) {
      allTrackIds[trackCount++] = trackIds[index];
    }
  });
  return allTrackIds;
});

function filterTrackIds(trackIds, column, [minimum, maximum]) {
  const trackCount = trackIds.length;
  const matches = new Int32Array(trackCount);
  let matchCount = 0;
  for (let index = 0; index < trackCount; index++) {
    const value = column[trackIds[index]];
    if (value >= minimum && value <= maximum) {
      matches[matchCount++] = trackIds[index];
    }
  }
  return matches.subarray(0, matchCount);
}

function getTracks(table, trackIds) {
  const trackCount = trackIds.length;
  const tracks = [];
  for (let index = 0; index < trackCount; index++) {
    const trackId = trackIds[index];
    const rowIndex = trackId % PAGE_SIZE;
    tracks[index] = table[(trackId - rowIndex) / PAGE_SIZE][rowIndex];
  }
  return tracks;
}

const filterAlbums = (albums, [minimum, maximum]) =>
  albums.filter(album => {
    const score = getAlbumScore(album) ?? NO_VALUE;
    return score >= minimum && score <= maximum;
  });

function findTrackIds(tables, albums, rules, time) {
  const matchingAlbums = rules
    .filter(rule => rule.field === 'albumScore')
    .reduce(
      (rows, rule) => filterAlbums(rows, getRuleRange(rule, time)),
      albums,
    );
  return rules
    .filter(rule => rule.field !== 'albumScore')
    .reduce(
      (ids, rule) =>
        filterTrackIds(
          ids,
          getColumn(tables, rule.field),
          getRuleRange(rule, time),
        ),
      concatTrackIds(matchingAlbums),
    );
}

// A bucket sort: there are only 21 ratings.
function sortByRating(trackIds, tracks) {
  const ratings = TRACK_COLUMNS.rating(tracks);
  const unratedIndex = MAX_RATING / RATING_STEP + 1;
  const buckets = Array.from({ length: unratedIndex + 1 }, () => []);
  const trackCount = trackIds.length;
  for (let index = 0; index < trackCount; index++) {
    const rating = ratings[trackIds[index]];
    const bucket =
      buckets[
        rating === NO_VALUE ? unratedIndex : (MAX_RATING - rating) / RATING_STEP
      ];
    bucket[bucket.length] = trackIds[index];
  }
  return [].concat(...buckets);
}

function sortByLastPlayed(trackIds, tracks) {
  const times = TRACK_COLUMNS.lastPlayedAt(tracks);
  // The difference of two NO_VALUEs is NaN.
  return Array.from(trackIds).sort(
    (leftId, rightId) => times[rightId] - times[leftId] || 0,
  );
}

const SORT_FUNCTIONS = {
  album: trackIds => trackIds,
  rating: sortByRating,
  lastPlayed: sortByLastPlayed,
};

/**
 * Returns the track rows that satisfy all `rules` at `time`, in `order`. Ties keep
 * the order of `albums` and of each album's tracks.
 */
export function findSmartTracks(tables, albums, { rules, order }, time) {
  const trackIds = findTrackIds(tables, albums, rules, time);
  return getTracks(
    tables.tracks,
    SORT_FUNCTIONS[order](trackIds, tables.tracks),
  );
}
