// Tasks that rank copies of the current rows, holding the values of an earlier time.
import { mergeInBatches, sortInBatches } from '../../utils/sortTasks';
import { forEachInBatches } from '../../utils/tasks';
import { isAlbumRanked } from '../library/albumStatus';
import { summarizeTracks } from '../library/albumSummary';
import { compareAlbumsByRank, compareTracksByRank } from '../library/order';
import { createRow } from '../tables/transaction';
import { getValuesAt } from './albumHistory';
import { forEachHistory } from './periods';

/** The album's row with the score and counts of earlier values: a copy, if they differ. */
export function getPastAlbum(history, { ratingsByTrackId, manualScore }) {
  const { album, tracks, config } = history;
  const fields = summarizeTracks(tracks, config, ({ id }) =>
    ratingsByTrackId.get(id),
  );
  fields.manualScore = manualScore;
  return Object.keys(fields).every(name => fields[name] === album[name])
    ? album
    : createRow('albums', album, fields);
}

export const getAlbumAt = (history, time) =>
  getPastAlbum(history, getValuesAt(history, time));

function getChangedTracksAt(history, time) {
  const { ratingsByTrackId } = getValuesAt(history, time);
  return history.tracks
    .filter(({ id, rating }) => ratingsByTrackId.get(id) !== rating)
    .map(track => {
      const rating = ratingsByTrackId.get(track.id);
      return rating === null
        ? { id: track.id, rating }
        : createRow('tracks', track, { rating });
    });
}

const RANKINGS = {
  album: {
    getPastRows: (history, time) => [getAlbumAt(history, time)],
    isRanked: isAlbumRanked,
    compareRows: compareAlbumsByRank,
  },
  track: {
    getPastRows: getChangedTracksAt,
    isRanked: track => track.rating !== null,
    compareRows: compareTracksByRank,
  },
};

/** Replays only the albums that changed after `time`, and merges them into the current `rankedRows`. */
export function* computePastRanking(reader, entity, time, rankedRows) {
  const { getPastRows, isRanked, compareRows } = RANKINGS[entity];
  const changedIds = new Set();
  const changedRows = [];
  yield* forEachHistory(
    reader,
    ['timelineEvents'],
    { startTime: time + 1, endTime: Infinity },
    history =>
      getPastRows(history, time).forEach(row => {
        changedIds.add(row.id);
        if (isRanked(row)) {
          changedRows.push(row);
        }
      }),
  );
  const unchangedRows = [];
  yield* forEachInBatches(rankedRows, row => {
    if (!changedIds.has(row.id)) {
      unchangedRows.push(row);
    }
  });
  return yield* mergeInBatches(
    unchangedRows,
    yield* sortInBatches(changedRows, compareRows),
    compareRows,
  );
}
