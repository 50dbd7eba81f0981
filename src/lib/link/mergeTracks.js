// Merges each new track into the missing track that takes over its file.
import { groupItems } from '../../utils/collections';
import { getLatestTime } from '../../utils/times';
import { UserError } from '../errors';
import { compareChronologically, isRatingEvent } from '../history/replay';
import { getTrackTitle, NO_TRACK_OVERRIDES } from '../library/overrides';
import { insertRatingEvent } from '../library/ratings';
import { moveDependentRows } from '../tables/references';
import { TRACK_SOURCE_FIELDS } from '../tables/schema';
import { getRows } from '../tables/table';
import { mergeEdits, pickFields } from './mergeFields';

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
    ...pickFields(newTrack, TRACK_SOURCE_FIELDS),
    ...pickFields(chooseRatedTrack(track, newTrack, rating), [
      'rating',
      'ratedAt',
    ]),
    ...mergeEdits(track, newTrack, { ...NO_TRACK_OVERRIDES, excluded: false }),
    // The track appears wherever its new file does.
    overrideAlbumId: newTrack.overrideAlbumId,
    playCount: track.playCount + newTrack.playCount,
    lastPlayedAt: getLatestTime(track.lastPlayedAt, newTrack.lastPlayedAt),
  });
  transaction.deleteRow('tracks', newTrack.id);
}

/** Ends each merged history with the rating that its track has now. */
function closeRatingHistories(transaction, trackIds, at) {
  const events = getRows(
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
      insertRatingEvent(transaction, { trackId, oldValue, newValue, at });
    }
  });
}

/** Returns a Map from the id of each deleted new track to the id that replaces it. */
export function mergeTracks(transaction, links, at) {
  const idsByNewId = new Map(
    links.map(({ track, newTrack }) => [newTrack.id, track.id]),
  );
  links.forEach(link => mergeRows(transaction, link));
  moveDependentRows(transaction, 'tracks', idsByNewId);
  closeRatingHistories(transaction, new Set(idsByNewId.values()), at);
  return idsByNewId;
}
