import { groupItems } from '../../utils/collections';
import { getValuesAfter } from './albumHistory';
import { computeScore } from './steps';

const createPoint = (history, values, changes) => ({
  time: changes.at(-1)?.time ?? null,
  score: computeScore(history, values),
  isOverridden: values.manualScore !== null,
});

/**
 * Compares an album before and after its changes from `startTime` and `startEventId`
 * on. A point's `time` is that of its last change, or null for an undated score.
 * `trackChanges` holds `{ trackId, oldRating, newRating }` for each track rated since.
 */
export function compareListen(history, { startTime, startEventId }) {
  const { changes, tracks } = history;
  const isInListen = ({ id, time }) => id >= startEventId && time >= startTime;
  const earlierChanges = changes.filter(change => !isInListen(change));
  const oldValues = getValuesAfter(history, earlierChanges);
  const changesByTrackId = groupItems(
    changes.filter(isInListen),
    change => change.trackId,
  );
  return {
    oldValues,
    oldPoint: createPoint(history, oldValues, earlierChanges),
    newPoint: createPoint(history, getValuesAfter(history, changes), changes),
    trackChanges: tracks
      .filter(track => changesByTrackId.has(track.id))
      .map(({ id, rating }) => ({
        trackId: id,
        oldRating: oldValues.ratingsByTrackId.get(id),
        newRating: rating,
      })),
  };
}
