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

export const compareChanges = (left, right) =>
  left.time - right.time || left.id - right.id;

/**
 * Replays the `events`, in id order, of one rating or override. Returns its
 * `startValue`, whether undated events set that (`isImported`), and its dated
 * `changes`, oldest first. They end at `currentValue`, which a restored backup can
 * hold without any event.
 */
export function replayValue(events, currentValue) {
  let time = HISTORY_START;
  const changes = events.map((event, index) => {
    // An event follows the value that it replaced, even if the clock was set back.
    time =
      event.oldValue === events[index - 1]?.newValue
        ? Math.max(time, getHistoryTime(event))
        : getHistoryTime(event);
    return {
      id: event.id,
      trackId: event.entity === 'track' ? event.entityId : null,
      time,
      oldValue: null,
      newValue: event.newValue,
      isFirst: false,
    };
  });

  let value = events.length === 0 ? currentValue : events[0].oldValue;
  let startValue = value;
  let hasHadValue = false;
  changes.sort(compareChanges).forEach((change, index) => {
    hasHadValue ||= value !== null;
    change.isFirst = !hasHadValue;
    change.oldValue = value;
    value = index === changes.length - 1 ? currentValue : change.newValue;
    change.newValue = value;
    startValue = change.time === HISTORY_START ? value : startValue;
  });
  return {
    startValue,
    isImported: changes[0]?.time === HISTORY_START,
    changes: changes.filter(
      change =>
        change.time !== HISTORY_START &&
        (change.oldValue ?? change.newValue) !== null,
    ),
  };
}
