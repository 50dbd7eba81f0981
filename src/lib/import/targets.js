// A target is the track or album that an import writes to. Its value is the track's
// rating or the album's override.
import {
  HISTORY_START,
  isOverrideEvent,
  isRatingEvent,
} from '../history/replay';
import { ROW_FACTORIES } from '../tables/schema';

/** The state of a target before the import that adds it. */
export const BLANK_ROWS = {
  album: ROW_FACTORIES.albums(),
  track: ROW_FACTORIES.tracks(),
};

export const getTargetKey = (entity, entityId) =>
  entityId * 2 + (entity === 'album' ? 1 : 0);

export const getTargetValue = (entity, row) =>
  entity === 'album' ? row.manualScore : row.rating;

/** The key of the target whose value `event` changed, or null for other events. */
export const getEventTargetKey = event =>
  isRatingEvent(event) || isOverrideEvent(event)
    ? getTargetKey(event.entity, event.entityId)
    : null;

/** Orders values by `timestamp`, oldest first. Undated values, with null, come first. */
export const compareTimes = (left, right) =>
  (left.timestamp ?? HISTORY_START) - (right.timestamp ?? HISTORY_START);
