import { groupItems } from '../../utils/collections';
import { computeAlbumScore } from '../scoring';
import {
  getValueAt,
  HISTORY_START,
  isOverrideEvent,
  isRatingEvent,
} from './replay';

/**
 * Returns the time of each day's last event, so that the running mean of a first
 * listen is no change of opinion, and of the event before the first revision.
 */
function getSampleTimes(events) {
  const datedEvents = events.filter(event => !event.undated);
  const firstRevision = datedEvents.find(event => event.kind !== 'rated');
  const days = datedEvents.map(event => new Date(event.at).toDateString());
  return datedEvents
    .filter((event, index) => {
      const nextEvent = datedEvents[index + 1];
      return (
        nextEvent === undefined ||
        nextEvent === firstRevision ||
        days[index] !== days[index + 1]
      );
    })
    .map(event => event.at);
}

/**
 * Replays an album's chronological `events` under today's weights. Returns
 * `{ time, score, isOverridden }` for each change of score, oldest first. `time` is
 * null for an undated starting score; `score` is null while nothing was rated.
 */
export function computeScoreHistory(manualScore, tracks, config, events) {
  const overrideEvents = events.filter(isOverrideEvent);
  const eventsByTrackId = groupItems(
    events.filter(isRatingEvent),
    event => event.entityId,
  );
  const points = [];
  [HISTORY_START, ...getSampleTimes(events)].forEach(time => {
    const override = getValueAt(overrideEvents, manualScore, time);
    const score =
      override ??
      computeAlbumScore(tracks, config, track =>
        getValueAt(eventsByTrackId.get(track.id) ?? [], track.rating, time),
      );
    if (score !== (points[points.length - 1]?.score ?? null)) {
      points.push({
        time: time === HISTORY_START ? null : time,
        score,
        isOverridden: override !== null,
      });
    }
  });
  return points;
}
