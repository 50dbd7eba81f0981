// Merges each new track into the missing track that takes over its file.
import { groupItems } from '../../utils/collections';
import { getLatestTime } from '../../utils/times';
import { UserError } from '../errors';
import { compareChronologically, isRatingEvent } from '../history/replay';
import { getTrackTitle, NO_TRACK_OVERRIDES } from '../library/overrides';
import { insertRatingEvent } from '../library/ratings';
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

function moveRows(transaction, tableName, idsByNewId) {
  getRows(transaction.tables[tableName], row =>
    idsByNewId.has(row.trackId),
  ).forEach(({ id, trackId }) =>
    transaction.updateRow(tableName, id, { trackId: idsByNewId.get(trackId) }),
  );
}

/** A playlist that holds both tracks keeps the entry of the missing one. */
function deleteDuplicateItems(transaction, idsByNewId) {
  const { playlistItems } = transaction.tables;
  const trackIds = new Set(idsByNewId.values());
  const entryKeys = new Set(
    getRows(playlistItems, item => trackIds.has(item.trackId)).map(
      item => `${item.playlistId} ${item.trackId}`,
    ),
  );
  getRows(
    playlistItems,
    ({ playlistId, trackId }) =>
      idsByNewId.has(trackId) &&
      entryKeys.has(`${playlistId} ${idsByNewId.get(trackId)}`),
  ).forEach(item => transaction.deleteRow('playlistItems', item.id));
}

/** Merges the two histories, and ends each with the rating that the track has now. */
function mergeEvents(transaction, idsByNewId, at) {
  const trackIds = new Set(Array.from(idsByNewId).flat());
  const events = getRows(
    transaction.tables.timelineEvents,
    event => event.entity === 'track' && trackIds.has(event.entityId),
  ).map(({ id, entityId }) =>
    transaction.updateRow('timelineEvents', id, {
      entityId: idsByNewId.get(entityId) ?? entityId,
    }),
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
  deleteDuplicateItems(transaction, idsByNewId);
  ['notes', 'playEvents', 'playlistItems'].forEach(tableName =>
    moveRows(transaction, tableName, idsByNewId),
  );
  mergeEvents(transaction, idsByNewId, at);
  return idsByNewId;
}
