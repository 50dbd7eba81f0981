// The expected figures come from a script of listens, and use none of the app's rules.
import { createIntegerGenerator } from '../../dev/createIntegerGenerator';
import { insertLoggedPlay } from '../../src/lib/library/plays';
import {
  applyOverride,
  applyRating,
  confirmRating,
} from '../../src/lib/library/ratings';
import { loadYear } from '../../src/store/history/thunks';
import { LockedError } from '../../src/store/lock/guards';
import { createLockedStore } from '../lock/support/lockedStore';
import { createTestStore, START_TIME } from '../support/createTestStore';
import { createAlbumRecords, getTableRows } from '../support/library';
import { runTransaction } from '../support/writes';

const YEARS = [2026, 2025, 2024];
const ALBUM_COUNT = 24;
// Four of an album's five tracks make a complete listen.
const TRACK_INDEXES = [0, 1, 2, 3, 4];
const TRACK_SEC = 300;

const createRange = length => Array.from({ length }, (_item, index) => index);
const sumValues = values => values.reduce((sum, value) => sum + value, 0);

const RECORDS = createRange(ALBUM_COUNT).flatMap(albumId =>
  createAlbumRecords({
    album: `Album ${albumId + 10}`,
    tracks: TRACK_INDEXES.map(index => ({
      title: `Song ${albumId} ${index}`,
      duration: TRACK_SEC,
    })),
  }),
);

/** Two undated imports, then listens on distinct days. Some cross midnight. */
function generateScript(seed) {
  const getInteger = createIntegerGenerator(seed);
  const pickRatings = percent =>
    TRACK_INDEXES.filter(() => getInteger(1, 100) <= percent).map(index => [
      index,
      getInteger(4, 20) / 2,
    ]);
  const imports = [0, 1].map(albumId => ({
    albumId,
    year: 0,
    finishedCount: 0,
    ratings: pickRatings(100),
  }));
  const listens = createRange(150).map(index => {
    const date = new Date(2024, 0, 2 + index * 7, getInteger(21, 23), 50);
    const isLogged = getInteger(1, 10) === 1;
    return {
      albumId: getInteger(0, Math.floor(4 + index / 8)),
      time: date.getTime(),
      year: date.getFullYear(),
      monthIndex: date.getMonth(),
      isLogged,
      finishedCount: isLogged ? 5 : Math.min(5, getInteger(1, 8)),
      ratings: pickRatings(getInteger(0, 2) * 45),
      manualScore:
        getInteger(1, 25) === 1 ? getInteger(50, 99) / 10 : undefined,
    };
  });
  return [...imports, ...listens];
}

function writeListen(transaction, { id: albumId, trackIds }, listen) {
  const {
    time = START_TIME,
    year,
    isLogged,
    finishedCount,
    manualScore,
  } = listen;
  const getTrackTime = index => time + index * TRACK_SEC * 1000;
  if (isLogged) {
    insertLoggedPlay(transaction, { albumId, timestamp: time });
  } else if (year > 0) {
    trackIds.forEach((trackId, index) =>
      transaction.insertRow('playEvents', {
        trackId,
        startedAt: getTrackTime(index),
        completed: index < finishedCount,
      }),
    );
  }
  listen.ratings.forEach(([index, rating]) => {
    const track = transaction.requireRow('tracks', trackIds[index]);
    (rating === track.rating ? confirmRating : applyRating)(transaction, {
      trackId: track.id,
      rating,
      timestamp: getTrackTime(index),
      undated: year === 0,
    });
  });
  if (manualScore !== undefined) {
    applyOverride(transaction, {
      albumId,
      manualScore,
      timestamp: getTrackTime(5),
    });
  }
}

/** In hundredths, from `[trackIndex, rating]` pairs of which the last for each track counts. */
function computeMean(pairs) {
  const ratings = Array.from(new Map(pairs).values());
  return ratings.length === 0
    ? null
    : Math.round((100 * sumValues(ratings)) / ratings.length);
}

function computeAlbumFigures(script, id, year) {
  const listens = script.filter(
    listen => listen.albumId === id && listen.year <= year,
  );
  const earlier = listens.filter(listen => listen.year < year);
  const current = listens.filter(listen => listen.year === year);
  const getRatings = items => items.flatMap(listen => listen.ratings);
  const getOverrides = items =>
    items
      .flatMap(listen => listen.manualScore ?? [])
      .map(value => Math.round(value * 100));
  const isComplete = listen => listen.finishedCount >= 4;
  const isScored = listen => listen.ratings.length > 0 || listen.manualScore;

  const override = getOverrides(listens).at(-1);
  const score = override ?? computeMean(getRatings(listens));
  const firstScored = listens.find(isScored);
  const firstOverride =
    firstScored?.ratings.length === 0 ? getOverrides([firstScored])[0] : null;
  const oldScore =
    getOverrides(earlier).at(-1) ??
    firstOverride ??
    computeMean([...getRatings(current).reverse(), ...getRatings(earlier)]);
  const isNew = !earlier.some(isComplete) && !earlier.some(isScored);
  const playCount = current.filter(isComplete).length;
  const ratedCount = new Map(getRatings(listens)).size;
  return {
    id,
    score,
    ratedCount,
    playCount,
    change: score - oldScore,
    durationSec:
      TRACK_SEC * sumValues(current.map(listen => listen.finishedCount)),
    isFirstListen: isNew && playCount > 0,
    isDiscovery:
      isNew &&
      score !== null &&
      (playCount > 0 || ratedCount === 5 || override > 0),
    ratings: Array.from(new Map(getRatings(current)).values()),
    completeMonths: current.filter(isComplete).map(listen => listen.monthIndex),
  };
}

function computeFigures(script, year) {
  const albums = createRange(ALBUM_COUNT)
    .map(id => computeAlbumFigures(script, id, year))
    .sort(
      (left, right) =>
        right.score - left.score || right.ratedCount - left.ratedCount,
    );
  const listValues = getValue =>
    albums
      .map(album => [album.id, getValue(album)])
      .filter(([, value]) => value > 0)
      .sort((left, right) => right[1] - left[1]);
  const listScores = predicate =>
    albums.filter(predicate).map(({ id, score }) => [id, score && score / 100]);
  return {
    durationSec: sumValues(albums.map(album => album.durationSec)),
    heard: listScores(album => album.playCount > 0),
    firstListens: listScores(album => album.isFirstListen),
    discoveries: listScores(album => album.isDiscovery),
    hours: listValues(album => album.durationSec),
    mostPlayed: listValues(album => album.playCount > 1 && album.playCount),
    rises: listValues(album => album.change),
    falls: listValues(album => -album.change),
    months: createRange(12).map(monthIndex => {
      const listens = script.filter(
        listen => listen.year === year && listen.monthIndex === monthIndex,
      );
      return {
        albumIds: albums
          .filter(album => album.completeMonths.includes(monthIndex))
          .map(album => album.id),
        playCount: listens.filter(listen => listen.finishedCount >= 4).length,
        diary: listens.map(({ time, albumId }) => `${time} ${albumId}`),
      };
    }),
    ratingBins: createRange(11)
      .reverse()
      .map(rating => {
        const counts = listValues(
          album =>
            album.ratings.filter(value => Math.floor(value) === rating).length,
        );
        return [rating, sumValues(counts.map(([, count]) => count)), counts];
      })
      .filter(([, count]) => count > 0),
  };
}

function readFigures({ durationSec, lists, months, ratingBins }) {
  const listValues = (items, field, sign = 1) =>
    items.map(item => [item.id, item[field] && sign * item[field]]);
  return {
    durationSec,
    heard: listValues(lists.heard, 'score'),
    firstListens: listValues(lists.firstListens, 'score'),
    discoveries: listValues(lists.discoveries, 'score'),
    hours: listValues(lists.hours, 'durationSec'),
    mostPlayed: listValues(lists.mostPlayed, 'playCount'),
    rises: listValues(lists.rises, 'scoreChange'),
    falls: listValues(lists.falls, 'scoreChange', -1),
    months: months.map(({ albumIds, playCount, albumPlays }) => ({
      albumIds,
      playCount,
      diary: albumPlays
        .map(({ albumId, albumPlay }) => `${albumPlay.startTime} ${albumId}`)
        .sort(),
    })),
    ratingBins: ratingBins
      .filter(bin => bin.count > 0)
      .map(({ rating, count, items }) => [
        rating,
        count,
        listValues(items, 'count'),
      ]),
  };
}

it.each([1, 2, 3, 4])(
  'gives each figure of each year for seed %i',
  async seed => {
    const script = generateScript(seed);
    const { store } = await createTestStore({ records: RECORDS });
    const albums = getTableRows(store, 'albums');
    await store.dispatch(
      runTransaction(transaction =>
        script.forEach(listen =>
          writeListen(transaction, albums[listen.albumId], listen),
        ),
      ),
    );

    for (const year of YEARS) {
      const summary = await store.dispatch(
        loadYear({ year, currentTime: START_TIME }),
      );

      const expectedFigures = computeFigures(script, year);
      expect(Object.values(expectedFigures)).not.toContainEqual([]);
      expect(readFigures(summary)).toEqual(expectedFigures);
      expect(summary.years).toEqual(YEARS);
    }
  },
);

it('follows each later listen of a year that it has loaded', async () => {
  const script = generateScript(5);
  const [year] = YEARS;
  const { store } = await createTestStore({ records: RECORDS });
  const albums = getTableRows(store, 'albums');
  let summary;
  for (const listen of script) {
    await store.dispatch(
      runTransaction(transaction =>
        writeListen(transaction, albums[listen.albumId], listen),
      ),
    );
    summary = await store.dispatch(loadYear({ year, currentTime: START_TIME }));
  }

  expect(readFigures(summary)).toEqual(computeFigures(script, year));
});

it('refuses while the app is locked', async () => {
  const { store } = await createLockedStore();

  await expect(
    store.dispatch(loadYear({ currentTime: START_TIME })),
  ).rejects.toThrow(LockedError);
});
