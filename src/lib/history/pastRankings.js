// Tasks that rank copies of today's rows, holding the values of an earlier time.
import { mergeInBatches, sortInBatches } from '../../utils/sortTasks';
import {
  forEachInBatches,
  groupInBatches,
  scaleProgress,
} from '../../utils/tasks';
import { hasTracks, isAlbumRanked } from '../library/albumStatus';
import { summarizeTracks } from '../library/albumSummary';
import { compareAlbumsByRank, compareTracksByRank } from '../library/order';
import { getAlbumTracks } from '../library/overrides';
import { getScoringConfig } from '../tables/schema';
import { getRow, getRows, getRowsInBatches } from '../tables/table';
import {
  getOverrideAlbumId,
  getValueAt,
  isOverrideEvent,
  isRatingEvent,
} from './replay';

const RATING = {
  tableName: 'tracks',
  field: 'rating',
  isEvent: isRatingEvent,
  getRowId: (_tables, trackId) => trackId,
};
const OVERRIDE = {
  tableName: 'albums',
  field: 'manualScore',
  isEvent: isOverrideEvent,
  getRowId: getOverrideAlbumId,
};

/** Returns a Map from row id to the value of `field` at `time`, where that differs from today's. */
function* replayField(tables, { tableName, field, isEvent, getRowId }, time) {
  const events = yield* scaleProgress(
    getRowsInBatches(tables.timelineEvents, isEvent),
    0,
    0.1,
  );
  const eventsById = yield* scaleProgress(
    groupInBatches(events, event => getRowId(tables, event.entityId)),
    0.1,
    0.4,
  );

  const valuesById = new Map();
  const replayRow = id => {
    const row = getRow(tables[tableName], id);
    const value = row && getValueAt(eventsById.get(id), row[field], time);
    if (row !== null && value !== row[field]) {
      valuesById.set(id, value);
    }
  };
  yield* scaleProgress(
    forEachInBatches(Array.from(eventsById.keys()), replayRow),
    0.4,
    1,
  );
  return valuesById;
}

export function* replayAlbumRanking(tables, time) {
  const overrides = yield* scaleProgress(
    replayField(tables, OVERRIDE, time),
    0,
    0.1,
  );
  const ratings = yield* scaleProgress(
    replayField(tables, RATING, time),
    0.1,
    0.6,
  );
  const config = getScoringConfig(tables);
  const getRating = track =>
    ratings.has(track.id) ? ratings.get(track.id) : track.rating;

  const albums = [];
  const replayAlbum = album =>
    albums.push({
      ...album,
      ...summarizeTracks(getAlbumTracks(tables, album), config, getRating),
      manualScore: overrides.has(album.id)
        ? overrides.get(album.id)
        : album.manualScore,
    });
  yield* scaleProgress(
    forEachInBatches(getRows(tables.albums, hasTracks), replayAlbum),
    0.6,
    0.9,
  );
  return yield* scaleProgress(
    sortInBatches(albums.filter(isAlbumRanked), compareAlbumsByRank),
    0.9,
    1,
  );
}

/** Sorts only the tracks whose rating differed, and merges them into today's `rankedTracks`. */
export function* replayTrackRanking(tables, time, rankedTracks) {
  const ratings = yield* scaleProgress(
    replayField(tables, RATING, time),
    0,
    0.6,
  );
  const changedTracks = [];
  const addChangedTrack = trackId => {
    const rating = ratings.get(trackId);
    if (rating !== null) {
      changedTracks.push({ ...getRow(tables.tracks, trackId), rating });
    }
  };
  yield* scaleProgress(
    forEachInBatches(Array.from(ratings.keys()), addChangedTrack),
    0.6,
    0.7,
  );
  const sortedTracks = yield* scaleProgress(
    sortInBatches(changedTracks, compareTracksByRank),
    0.7,
    0.85,
  );
  const unchangedTracks = [];
  const addUnchangedTrack = track => {
    if (!ratings.has(track.id)) {
      unchangedTracks.push(track);
    }
  };
  yield* scaleProgress(
    forEachInBatches(rankedTracks, addUnchangedTrack),
    0.85,
    0.9,
  );
  return yield* scaleProgress(
    mergeInBatches(unchangedTracks, sortedTracks, compareTracksByRank),
    0.9,
    1,
  );
}
