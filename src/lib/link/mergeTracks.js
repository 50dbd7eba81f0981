// Merges the user data of each new track into the track that takes over its file.
import { groupItems, pickFields } from '../../utils/collections';
import { forEachInBatches } from '../../utils/tasks';
import { getLatestTime } from '../../utils/times';
import { UserError } from '../errors';
import { compareChronologically, isRatingEvent } from '../history/replay';
import { getTrackTitle, NO_TRACK_OVERRIDES } from '../library/overrides';
import { insertRatingEvent } from '../library/ratings';
import { moveDependentRows } from '../tables/references';
import { getRowsInBatches } from '../tables/table';
import { mergeEdits } from './mergeFields';

export const hasRatingConflict = (track, newTrack) =>
  track.rating !== null &&
  newTrack.rating !== null &&
  track.rating !== newTrack.rating;

function chooseRatedTrack(track, newTrack, rating) {
  if (!hasRatingConflict(track, newTrack)) {
    return track.rating === null ? newTrack : track;
  }
  const ratedTrack = [track, newTrack].find(row => row.rating === rating);
  if (ratedTrack === undefined) {
    throw new UserError(
      `Choose which rating to keep for “${getTrackTitle(track)}”.`,
    );
  }
  return ratedTrack;
}

function mergeRows(transaction, { track, newTrack, rating }) {
  transaction.updateRow('tracks', track.id, {
    ...pickFields(chooseRatedTrack(track, newTrack, rating), [
      'rating',
      'ratedAt',
      'tie',
    ]),
    ...mergeEdits(track, newTrack, { ...NO_TRACK_OVERRIDES, excluded: false }),
    playCount: track.playCount + newTrack.playCount,
    lastPlayedAt: getLatestTime(track.lastPlayedAt, newTrack.lastPlayedAt),
  });
  transaction.deleteRow('tracks', newTrack.id);
}

/** A task that ends each merged history with the rating that its track has now. */
export function* closeRatingHistories(transaction, trackIds, timestamp) {
  const events = yield* getRowsInBatches(
    transaction.tables.timelineEvents,
    event => event.entity === 'track' && trackIds.has(event.entityId),
  );
  groupItems(
    events.filter(isRatingEvent).sort(compareChronologically),
    event => event.entityId,
  ).forEach((ratingEvents, trackId) => {
    const oldValue = ratingEvents.at(-1).newValue;
    const newValue = transaction.requireRow('tracks', trackId).rating;
    if (newValue !== oldValue) {
      insertRatingEvent(transaction, {
        trackId,
        oldValue,
        newValue,
        timestamp,
      });
    }
  });
}

/**
 * A task over `{ track, newTrack, rating }` items. It returns a Map from the id of
 * each deleted new track to the id that replaces it.
 */
export function* mergeTracks(transaction, merges, timestamp) {
  const idsByNewId = new Map(
    merges.map(({ track, newTrack }) => [newTrack.id, track.id]),
  );
  if (merges.length > 0) {
    yield* forEachInBatches(merges, merge => mergeRows(transaction, merge));
    yield* moveDependentRows(transaction, 'tracks', idsByNewId);
    yield* closeRatingHistories(
      transaction,
      new Set(idsByNewId.values()),
      timestamp,
    );
  }
  return idsByNewId;
}
