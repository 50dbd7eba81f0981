import dayjs from 'dayjs';
import { hasTracks } from '../src/lib/library/albumStatus';
import { insertNote } from '../src/lib/library/notes';
import { getAlbumTracks } from '../src/lib/library/overrides';
import { applyOverride, applyRating } from '../src/lib/library/ratings';
import { getRows } from '../src/lib/tables/table';
import { createSlicedWriteThunk } from '../src/store/tables/createWriteThunk';
import { forEachInBatches } from '../src/utils/tasks';
import { createIntegerGenerator } from './createIntegerGenerator';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const HISTORY_DAY_COUNT = 3 * 365;
// The age in days of the latest listen to each of the first albums.
const RECENT_AGES = [0, 1, 4, 9, 1, 16, 2];

const TRACK_NOTES = [
  'Skipped this for years. On headphones the second guitar comes in under the last verse and the whole side makes sense.',
  'The drums drop out for four bars and it feels like a held breath.',
  'Too long by a minute, but the bridge earns it.',
  'Best opening line on the record.',
  'Heard this on the night train home. It will always sound like that now.',
  'The bass carries the melody here. I only noticed on the third listen.',
  'Loved it at first; the chorus has worn thin.',
  'Someone coughs at the very end, and I am glad they left it in.',
];
const ALBUM_NOTES = [
  'A winter record. The first half took three years to land.',
  'Sequenced perfectly. Never play it out of order.',
  'Better on a long walk than at a desk. It needs somewhere to go.',
  'Came back to it after a year away and knew every pause between the songs.',
  'Front-loaded, though the closer nearly makes up for the middle.',
];
const OVERRIDE_NOTE =
  'More than the sum of its songs. No average does it justice.';

function createRandom(seed) {
  const getInteger = createIntegerGenerator(seed);
  return {
    getInteger,
    getBoolean: percent => getInteger(1, 100) <= percent,
    getItem: items => items[getInteger(0, items.length - 1)],
  };
}

/** Returns the age in days of each listen to one album, oldest first. */
function planAges(albumIndex, random) {
  const recentAge = RECENT_AGES[albumIndex];
  const isFavourite = recentAge !== undefined;
  const firstAge = random.getInteger(isFavourite ? 800 : 20, HISTORY_DAY_COUNT);
  const revisitAges = Array.from(
    { length: isFavourite ? random.getInteger(4, 9) : random.getInteger(0, 4) },
    () => random.getInteger(20, firstAge),
  );
  return [firstAge, ...revisitAges]
    .concat(recentAge ?? [])
    .sort((left, right) => right - left);
}

/** Plans the listens to 70% of `albums`, oldest first, mostly in the evening. */
function planListens(albums, endTime, random) {
  const todayStart = dayjs(endTime).startOf('day').valueOf();
  return albums
    .filter((_album, albumIndex) => albumIndex % 10 < 7)
    .flatMap((album, albumIndex) => {
      const isUnfinished = albumIndex % 5 === 3;
      const isOverridden = albumIndex % 12 === 1;
      const opinion = {
        albumId: album.id,
        baseHalfPoints: Math.max(
          random.getInteger(11, 17),
          isOverridden ? 16 : 0,
        ),
        // Most albums grow on the listener; the rest wear thin.
        trend: random.getBoolean(70) || isOverridden ? 1 : -1,
        trackCount: isUnfinished
          ? random.getInteger(1, album.trackIds.length)
          : album.trackIds.length,
      };
      return planAges(albumIndex, random).map((age, listenIndex) => ({
        ...opinion,
        hasOverride: isOverridden && listenIndex === 3,
        startTime: Math.min(
          endTime - 2 * HOUR_MS,
          todayStart -
            age * DAY_MS +
            random.getInteger(17 * 60, 22 * 60) * MINUTE_MS,
        ),
      }));
    })
    .sort((left, right) => left.startTime - right.startTime);
}

function chooseRating(track, { baseHalfPoints, trend }, random) {
  if (track.rating !== null && !random.getBoolean(25)) {
    return track.rating;
  }
  const halfPoints =
    track.rating === null
      ? baseHalfPoints + random.getInteger(-3, 2)
      : track.rating * 2 + trend * random.getItem([-1, 1, 1, 2, 3]);
  return Math.max(0, Math.min(20, halfPoints)) / 2;
}

/** Returns the time at which the track ends. */
function writePlay(transaction, track, startedAt, listen, random) {
  const trackId = track.id;
  const at = startedAt + track.durationSec * 1000;
  transaction.insertRow('playEvents', { trackId, startedAt, completed: true });
  transaction.updateRow('tracks', trackId, {
    playCount: track.playCount + 1,
    lastPlayedAt: startedAt,
    kind: track.title.startsWith('Interlude') ? 'interlude' : track.kind,
  });
  applyRating(transaction, {
    trackId,
    rating: chooseRating(track, listen, random),
    at,
  });
  if (random.getBoolean(4)) {
    insertNote(transaction, { trackId, body: random.getItem(TRACK_NOTES), at });
  }
  return at;
}

function writeListen(transaction, listen, random) {
  const { albumId, trackCount, startTime, hasOverride } = listen;
  const album = transaction.updateRow('albums', albumId, {
    lastPlayedAt: startTime,
  });
  const at = getAlbumTracks(transaction.tables, album)
    .slice(0, trackCount)
    .reduce(
      (time, track) => writePlay(transaction, track, time, listen, random),
      startTime,
    );
  if (random.getBoolean(12)) {
    insertNote(transaction, { albumId, body: random.getItem(ALBUM_NOTES), at });
  }
  if (hasOverride) {
    insertNote(transaction, { albumId, body: OVERRIDE_NOTE, at });
    applyOverride(transaction, {
      albumId,
      manualScore: random.getInteger(88, 97) / 10,
      at,
    });
  }
}

/** Adds three years of seeded plays, ratings and notes to albums that have no rating. */
export const loadSampleHistory = createSlicedWriteThunk(
  'loadSampleHistory',
  (transaction, { seed = 1 } = {}, { at }) => {
    const random = createRandom(seed);
    const albums = getRows(
      transaction.tables.albums,
      album => hasTracks(album) && album.ratedTrackCount === 0,
    );
    return forEachInBatches(planListens(albums, at, random), listen =>
      writeListen(transaction, listen, random),
    );
  },
);
