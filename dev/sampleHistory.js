import dayjs from 'dayjs';
import { hasTracks } from '../src/lib/library/albumStatus';
import { insertNote } from '../src/lib/library/notes';
import { getAlbumTracks } from '../src/lib/library/overrides';
import {
  applyOverride,
  applyRating,
  confirmRating,
} from '../src/lib/library/ratings';
import { getRows } from '../src/lib/tables/table';
import { createSlicedWriteThunk } from '../src/store/tables/createWriteThunk';
import { forEachInBatches } from '../src/utils/tasks';
import { MINUTE_MS } from '../src/utils/times';
import { createIntegerGenerator } from './createIntegerGenerator';
import sampleNotes from './sampleNotes.json';

const SEED = 1;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const HISTORY_DAY_COUNT = 3 * 365;
// The age in days of the latest listen to each of the first albums.
const RECENT_AGES = [0, 1, 4, 9, 1, 16, 2];
const HALF_POINT_CHANGES = [-1, 1, 1, 2, 3];

function createRandom() {
  const getInteger = createIntegerGenerator(SEED);
  const unusedNotesByKind = { track: [], album: [], override: [] };
  return {
    getInteger,
    getBoolean: percent => getInteger(1, 100) <= percent,
    /** Samples without replacement, until every note of `kind` is used. */
    getNoteBody(kind) {
      const unusedNotes = unusedNotesByKind[kind];
      if (unusedNotes.length === 0) {
        unusedNotes.push(...sampleNotes[kind]);
      }
      return unusedNotes.splice(getInteger(0, unusedNotes.length - 1), 1)[0];
    },
  };
}

/** Returns the age in days of each listen to one album, oldest first. */
function generateAges(albumIndex, random) {
  const recentAge = RECENT_AGES[albumIndex];
  const isFavorite = recentAge !== undefined;
  const firstAge = random.getInteger(isFavorite ? 800 : 20, HISTORY_DAY_COUNT);
  const revisitAges = Array.from(
    { length: isFavorite ? random.getInteger(4, 9) : random.getInteger(0, 4) },
    () => random.getInteger(20, firstAge),
  );
  return [firstAge, ...revisitAges]
    .concat(recentAge ?? [])
    .sort((left, right) => right - left);
}

/** Returns the listens to `albums`, oldest first, mostly in the evening. */
function generateAlbumPlays(albums, endTime, random) {
  const todayStart = dayjs(endTime).startOf('day').valueOf();
  return albums
    .flatMap((album, albumIndex) => {
      const isUnfinished = albumIndex % 5 === 3;
      const isOverridden = albumIndex % 12 === 1;
      const ratingProfile = {
        albumId: album.id,
        baseHalfPoints: Math.max(
          random.getInteger(11, 17),
          isOverridden ? 16 : 0,
        ),
        // The direction in which re-ratings move: 1 for 70% of albums, else -1.
        trend: random.getBoolean(70) || isOverridden ? 1 : -1,
        trackCount: isUnfinished
          ? random.getInteger(1, album.trackIds.length)
          : album.trackIds.length,
      };
      return generateAges(albumIndex, random).map((age, listenIndex) => ({
        ...ratingProfile,
        hasOverride: isOverridden && listenIndex === 3,
        confirmsRatings: age === 1,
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
      : track.rating * 2 +
        trend *
          HALF_POINT_CHANGES[
            random.getInteger(0, HALF_POINT_CHANGES.length - 1)
          ];
  return Math.max(0, Math.min(20, halfPoints)) / 2;
}

/** Returns the time at which the track ends. */
function writePlay(transaction, track, startedAt, listen, random) {
  const trackId = track.id;
  const timestamp = startedAt + track.durationSec * 1000;
  transaction.insertRow('playEvents', { trackId, startedAt, completed: true });
  transaction.updateRow('tracks', trackId, {
    playCount: track.playCount + 1,
    lastPlayedAt: startedAt,
    kind: track.title.startsWith('Interlude') ? 'interlude' : track.kind,
  });
  const rating = chooseRating(track, listen, random);
  const isConfirmed = listen.confirmsRatings && rating === track.rating;
  (isConfirmed ? confirmRating : applyRating)(transaction, {
    trackId,
    rating,
    timestamp,
  });
  if (random.getBoolean(4)) {
    insertNote(transaction, {
      trackId,
      body: random.getNoteBody('track'),
      timestamp,
    });
  }
  return timestamp;
}

function writeListen(transaction, listen, random) {
  const { albumId, trackCount, startTime, hasOverride } = listen;
  const album = transaction.updateRow('albums', albumId, {
    lastPlayedAt: startTime,
  });
  const timestamp = getAlbumTracks(transaction.tables, album)
    .slice(0, trackCount)
    .reduce(
      (time, track) => writePlay(transaction, track, time, listen, random),
      startTime,
    );
  if (random.getBoolean(12)) {
    insertNote(transaction, {
      albumId,
      body: random.getNoteBody('album'),
      timestamp,
    });
  }
  if (hasOverride) {
    insertNote(transaction, {
      albumId,
      body: random.getNoteBody('override'),
      timestamp,
    });
    applyOverride(transaction, {
      albumId,
      manualScore: random.getInteger(88, 97) / 10,
      timestamp,
    });
  }
}

/** Adds three years of seeded plays, ratings and notes to 70% of the albums, unless rated. */
export const loadSampleHistory = createSlicedWriteThunk(
  'loadSampleHistory',
  (transaction, _argument, { timestamp }) => {
    const random = createRandom();
    const albums = getRows(
      transaction.tables.albums,
      album => hasTracks(album) && !album.manualAlbum,
    ).filter(
      (album, albumIndex) => albumIndex % 10 < 7 && album.ratedTrackCount === 0,
    );
    return forEachInBatches(
      generateAlbumPlays(albums, timestamp, random),
      listen => writeListen(transaction, listen, random),
    );
  },
);
