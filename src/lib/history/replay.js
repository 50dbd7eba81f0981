// Event ids are not in time order: imports append old dates, and clocks change.
import { getRow } from '../tables/table';

/** The time of the starting state, which undated events belong to. */
export const HISTORY_START = Number.MIN_SAFE_INTEGER;

const getHistoryTime = event => (event.undated ? HISTORY_START : event.at);

export const compareChronologically = (left, right) =>
  getHistoryTime(left) - getHistoryTime(right) || left.id - right.id;

export const isRatingEvent = event =>
  event.entity === 'track' && event.kind !== 'noted';

export const isOverrideEvent = event => event.kind === 'overridden';

/**
 * Returns the id of the album that the override events of `albumId` apply to. A scan
 * that joins two albums moves an override without writing an event.
 */
export function getOverrideAlbumId(tables, albumId) {
  const album = getRow(tables.albums, albumId);
  return album?.joinedByScan && album.manualScoreCopied
    ? getOverrideAlbumId(tables, album.joinedAlbumId)
    : albumId;
}

/**
 * Returns the value before any of `events` was written. It reads the lowest id, since
 * the oldValue of a back-dated event is the value at import time.
 */
export const getInitialValue = events =>
  events.reduce((first, event) => (event.id < first.id ? event : first))
    .oldValue;

/**
 * Returns the value that one rating or override had at `time`, given its `events`
 * in any order. From the last event on, that is `currentValue`, which a restored
 * backup can hold without any event.
 */
export function getValueAt(events, currentValue, time) {
  let precedingEvent = null;
  let hasLaterEvent = false;
  events.forEach(event => {
    if (getHistoryTime(event) > time) {
      hasLaterEvent = true;
    } else if (
      precedingEvent === null ||
      compareChronologically(event, precedingEvent) > 0
    ) {
      precedingEvent = event;
    }
  });
  if (!hasLaterEvent) {
    return currentValue;
  }
  return precedingEvent === null
    ? getInitialValue(events)
    : precedingEvent.newValue;
}
