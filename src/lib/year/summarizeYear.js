import { groupItems } from '../../utils/collections';
import { sortInBatches } from '../../utils/sortTasks';
import { forEachInBatches } from '../../utils/tasks';
import { HISTORY_SOURCES } from '../history/datedSources';
import { addPeriods, findPeriodIndex, getPeriod } from '../history/periods';
import { compareAlbumsByRank } from '../library/order';
import { MAX_RATING } from '../scoring';
import { collectAlbumYears } from './collectAlbumYears';

const MONTH_COUNT = 12;

/** A task that returns the years with a play, rating or override, latest first. */
export function* collectYears(tables) {
  const periods = [];
  for (const [tableName, source] of Object.entries(HISTORY_SOURCES)) {
    yield* forEachInBatches(tables[tableName], page =>
      addPeriods(periods, [page], source, 'year'),
    );
  }
  return periods
    .map(({ startTime }) => new Date(startTime).getFullYear())
    .reverse();
}

/** The `items` with a positive value, largest first and then by rank. */
const sortByValue = (items, getValue) =>
  sortInBatches(
    items.filter(item => getValue(item) > 0),
    (left, right) => getValue(right) - getValue(left) || left.rank - right.rank,
  );

function* groupByMonth(items, year) {
  const months = Array.from({ length: MONTH_COUNT }, (_item, monthIndex) => ({
    ...getPeriod(new Date(year, monthIndex), 'month'),
    albumIds: [],
    albumPlays: [],
    playCount: 0,
  }));
  yield* forEachInBatches(items, ({ id: albumId, albumPlays }) =>
    albumPlays.forEach(albumPlay => {
      const month = months[findPeriodIndex(months, albumPlay.startTime)];
      month.albumPlays.push({ albumId, albumPlay });
      if (albumPlay.isComplete) {
        month.playCount += 1;
        if (month.albumIds.at(-1) !== albumId) {
          month.albumIds.push(albumId);
        }
      }
    }),
  );
  return months;
}

/** One bin for each whole point from the highest rating to the lowest. */
function* groupByRating(items) {
  const bins = Array.from({ length: MAX_RATING + 1 }, (_item, rating) => ({
    rating,
    count: 0,
    items: [],
  }));
  yield* forEachInBatches(items, ({ id, album, rank, ratings }) =>
    groupItems(ratings, Math.floor).forEach(({ length: count }, rating) => {
      bins[rating].count += count;
      bins[rating].items.push({ id, album, rank, count });
    }),
  );
  const usedBins = bins.filter(bin => bin.count > 0);
  for (const bin of usedBins) {
    bin.items = yield* sortByValue(bin.items, item => item.count);
  }
  return usedBins.length === 0
    ? []
    : bins.slice(usedBins[0].rating, usedBins.at(-1).rating + 1).reverse();
}

/**
 * A task that returns the figures of `year`. Each of `lists` holds results of
 * `summarizeAlbumYear`, and each month's `albumIds` are those heard, best first.
 * Scores are those at the end of the year.
 */
export function* summarizeYear(reader, year) {
  const sortedItems = yield* sortInBatches(
    yield* collectAlbumYears(reader, year),
    (left, right) => compareAlbumsByRank(left.album, right.album),
  );
  const items = sortedItems.map((item, index) => ({
    ...item,
    rank: index + 1,
  }));
  return {
    year,
    isEmpty: items.length === 0,
    durationSec: items.reduce((sum, item) => sum + item.durationSec, 0),
    lists: {
      all: items,
      heard: items.filter(item => item.playCount > 0),
      firstListens: items.filter(item => item.isFirstListen),
      hours: yield* sortByValue(items, item => item.durationSec),
      discoveries: items.filter(item => item.isDiscovery),
      // An album that was heard once is not among the most played.
      mostPlayed: yield* sortByValue(items, item => item.playCount - 1),
      rises: yield* sortByValue(items, item => item.scoreChange),
      falls: yield* sortByValue(items, item => -item.scoreChange),
    },
    months: yield* groupByMonth(items, year),
    ratingBins: yield* groupByRating(items),
  };
}
