// The value of a track is its rating, and the value of an album is its override.
import { getRatingEventKind } from '../library/albumSummary';

/** The fields that are written together with each entity's value, which comes first. */
export const VALUE_FIELDS = {
  track: ['rating', 'ratedAt'],
  album: ['manualScore', 'manualScoreImported'],
};

export const hasSameValue = (entity, left, right) =>
  VALUE_FIELDS[entity].every(field => left[field] === right[field]);

/** Makes `event` start from `oldValue`, or deletes it if it then changes nothing. */
export function rebaseEvent(transaction, event, oldValue) {
  if (event.newValue === oldValue) {
    transaction.deleteRow('timelineEvents', event.id);
  } else {
    transaction.updateRow('timelineEvents', event.id, {
      oldValue,
      kind:
        event.entity === 'track' ? getRatingEventKind(oldValue) : event.kind,
    });
  }
}
