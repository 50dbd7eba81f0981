import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { hasTracks } from '../src/lib/library/albumStatus';
import { insertNote } from '../src/lib/library/notes';
import { getAlbumTracks } from '../src/lib/library/overrides';
import { applyOverride, applyRating } from '../src/lib/library/ratings';
import { getRows } from '../src/lib/tables/table';
import { createSlicedWriteThunk } from '../src/store/tables/createWriteThunk';
import { forEachInBatches } from '../src/utils/tasks';

const HOUR_MS = 60 * 60 * 1000;
const HISTORY_HOUR_COUNT = 3 * 365 * 24;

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
  'Front-loaded, though the closer nearly makes up for the middle.',
];

function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const getInteger = (minimum, maximum) =>
    uniformInt(generator, minimum, maximum);
  return {
    getInteger,
    getBoolean: percent => getInteger(1, 100) <= percent,
    getItem: items => items[getInteger(0, items.length - 1)],
  };
}

/** Plans two to five plays of 70% of `albums`, oldest first. */
function planSessions(albums, endTime, random) {
  return albums
    .filter((_album, albumIndex) => albumIndex % 10 < 7)
    .flatMap(album => {
      const baseHalfPoints = random.getInteger(11, 17);
      const trackCount =
        album.trackIds.length -
        (random.getBoolean(35) ? random.getInteger(1, 5) : 0);
      return Array.from({ length: random.getInteger(2, 5) }, () => ({
        albumId: album.id,
        baseHalfPoints,
        trackCount: Math.max(1, trackCount),
        startTime: endTime - random.getInteger(3, HISTORY_HOUR_COUNT) * HOUR_MS,
      }));
    })
    .sort((left, right) => left.startTime - right.startTime);
}

function writeSession(
  transaction,
  { albumId, baseHalfPoints, trackCount, startTime },
  random,
) {
  const album = transaction.updateRow('albums', albumId, {
    lastPlayedAt: startTime,
  });
  let at = startTime;
  getAlbumTracks(transaction.tables, album)
    .slice(0, trackCount)
    .forEach(({ id: trackId, ...track }) => {
      transaction.insertRow('playEvents', {
        trackId,
        startedAt: at,
        completed: true,
      });
      transaction.updateRow('tracks', trackId, {
        playCount: track.playCount + 1,
        lastPlayedAt: at,
      });
      at += track.durationSec * 1000;
      if (track.rating === null || random.getBoolean(15)) {
        const halfPoints =
          (track.rating === null ? baseHalfPoints : track.rating * 2) +
          random.getInteger(-2, 3);
        applyRating(transaction, {
          trackId,
          rating: Math.max(0, Math.min(20, halfPoints)) / 2,
          at,
        });
      }
      if (random.getBoolean(5)) {
        insertNote(transaction, {
          trackId,
          body: random.getItem(TRACK_NOTES),
          at,
        });
      }
    });
  if (random.getBoolean(10)) {
    insertNote(transaction, { albumId, body: random.getItem(ALBUM_NOTES), at });
  }
  if (random.getBoolean(3)) {
    applyOverride(transaction, {
      albumId,
      manualScore: random.getInteger(70, 98) / 10,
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
    return forEachInBatches(planSessions(albums, at, random), session =>
      writeSession(transaction, session, random),
    );
  },
);
