import { memoizeByIdentity } from '../../utils/collections';
import { getAlbumScore } from '../library/overrides';
import { MAX_RATING, RATING_STEP } from '../scoring';
import { getPageIndex, getRow, getRows, PAGE_SIZE } from '../tables/table';

const DAY_MS = 24 * 60 * 60 * 1000;

// Stands for null. It is below the range of every comparison, so an unrated track
// satisfies no rating rule, and before every date, so it counts as not played.
const NO_VALUE = -Infinity;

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

/** The inclusive `[minimum, maximum]` that satisfies every rule on `field`. */
function getFieldRange(rules, field, time) {
  const ranges = rules
    .filter(rule => rule.field === field)
    .map(rule => getRuleRange(rule, time));
  return [
    Math.max(...ranges.map(([minimum]) => minimum)),
    Math.min(...ranges.map(([, maximum]) => maximum)),
  ];
}

/** An array that holds 1 at the id of each track with a note. */
const getNoteFlags = memoizeByIdentity(notes => {
  const trackIds = getRows(notes, note => note.trackId !== null).map(
    note => note.trackId,
  );
  const flags = new Uint8Array(
    trackIds.reduce((length, trackId) => Math.max(length, trackId + 1), 0),
  );
  trackIds.forEach(trackId => {
    flags[trackId] = 1;
  });
  return flags;
});

// Calls are slow on Hermes, `push` included, so the loops over tracks make none.
function filterTracks({ tracks, notes }, albums, rules, time) {
  const getRange = field => getFieldRange(rules, field, time);
  const [minScore, maxScore] = getRange('albumScore');
  const [minRating, maxRating] = getRange('rating');
  const [minPlayCount, maxPlayCount] = getRange('playCount');
  const [minPlayTime, maxPlayTime] = getRange('lastPlayedAt');
  const [minNoteFlag, maxNoteFlag] = getRange('hasNote');
  const noteFlags = getNoteFlags(notes);
  const noteFlagCount = noteFlags.length;
  const matches = [];
  let matchCount = 0;

  for (let albumIndex = 0; albumIndex < albums.length; albumIndex++) {
    const { trackIds } = albums[albumIndex];
    const score = getAlbumScore(albums[albumIndex]) ?? NO_VALUE;
    const trackCount =
      score >= minScore && score <= maxScore ? trackIds.length : 0;
    // Most of an album's tracks share one page.
    const pageIndex = getPageIndex(trackIds[0]);
    const page = tracks[pageIndex];
    const pageStartId = pageIndex * PAGE_SIZE;
    for (let index = 0; index < trackCount; index++) {
      const trackId = trackIds[index];
      const noteFlag = trackId < noteFlagCount ? noteFlags[trackId] : 0;
      if (noteFlag < minNoteFlag || noteFlag > maxNoteFlag) {
        continue;
      }
      const track = page[trackId - pageStartId] ?? getRow(tracks, trackId);
      const rating = track.rating ?? NO_VALUE;
      if (rating < minRating || rating > maxRating) {
        continue;
      }
      const playTime = track.lastPlayedAt ?? NO_VALUE;
      if (
        playTime >= minPlayTime &&
        playTime <= maxPlayTime &&
        track.playCount >= minPlayCount &&
        track.playCount <= maxPlayCount
      ) {
        matches[matchCount++] = track;
      }
    }
  }
  return matches;
}

// A bucket sort: there are only 21 ratings.
function sortByRating(tracks) {
  const unratedIndex = MAX_RATING / RATING_STEP + 1;
  const buckets = Array.from({ length: unratedIndex + 1 }, () => []);
  for (let index = 0; index < tracks.length; index++) {
    const { rating } = tracks[index];
    const bucket =
      buckets[
        rating === null ? unratedIndex : (MAX_RATING - rating) / RATING_STEP
      ];
    bucket[bucket.length] = tracks[index];
  }
  return [].concat(...buckets);
}

const SORT_FUNCTIONS = {
  album: tracks => tracks,
  rating: sortByRating,
  lastPlayed: tracks =>
    tracks.sort((left, right) => right.lastPlayedAt - left.lastPlayedAt),
};

/**
 * Returns the track rows that satisfy all `rules` at `time`, in `order`. Ties keep
 * the order of `albums` and of each album's tracks.
 */
export const findSmartTracks = (tables, albums, { rules, order }, time) =>
  SORT_FUNCTIONS[order](filterTracks(tables, albums, rules, time));
