// Tasks that rank copies of today's rows, holding the values of an earlier time.
import { forEachInBatches, scaleProgress } from '../../utils/tasks';
import { hasTracks, isAlbumRanked } from '../library/albumStatus';
import { summarizeTracks } from '../library/albumSummary';
import { compareAlbumsByRank, compareTracksByRank } from '../library/order';
import { getAlbumTracks } from '../library/overrides';
import { getScoringConfig } from '../tables/schema';
import { getRow, getRows } from '../tables/table';
import { getValueAt, isOverrideEvent, isRatingEvent } from './replay';

const RATING = { tableName: 'tracks', field: 'rating', isEvent: isRatingEvent };
const OVERRIDE = {
  tableName: 'albums',
  field: 'manualScore',
  isEvent: isOverrideEvent,
};

/** Returns a Map from row id to the value of `field` at `time`, where that differs from today's. */
function* replayField(tables, { tableName, field, isEvent }, time) {
  const eventsById = new Map();
  const groupEvent = event => {
    const events = eventsById.get(event.entityId);
    if (events === undefined) {
      eventsById.set(event.entityId, [event]);
    } else {
      events.push(event);
    }
  };
  yield* scaleProgress(
    forEachInBatches(getRows(tables.timelineEvents, isEvent), groupEvent),
    0,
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
    1,
  );
  return albums.filter(isAlbumRanked).sort(compareAlbumsByRank);
}

/** Sorts only the tracks whose rating differed, and merges them into today's `rankedTracks`. */
export function* replayTrackRanking(tables, time, rankedTracks) {
  const ratings = yield* scaleProgress(
    replayField(tables, RATING, time),
    0,
    0.7,
  );
  const changedTracks = [];
  ratings.forEach((rating, trackId) => {
    if (rating !== null) {
      changedTracks.push({ ...getRow(tables.tracks, trackId), rating });
    }
  });
  changedTracks.sort(compareTracksByRank);

  const tracks = [];
  let changedIndex = 0;
  const mergeTrack = track => {
    while (
      changedIndex < changedTracks.length &&
      compareTracksByRank(changedTracks[changedIndex], track) < 0
    ) {
      tracks.push(changedTracks[changedIndex++]);
    }
    if (!ratings.has(track.id)) {
      tracks.push(track);
    }
  };
  yield* scaleProgress(forEachInBatches(rankedTracks, mergeTrack), 0.7, 1);
  return tracks.concat(changedTracks.slice(changedIndex));
}
