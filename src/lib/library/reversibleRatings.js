import { MAX_ALBUM_PLAY_GAP_MS } from '../history/albumPlays';
import { getNextId } from '../tables/table';
import { applyRating } from './ratings';
import { recordChange, revertChange } from './reversibleChanges';

const MAX_STEP_INTERVAL_MS = 3000;

const canAmendStep = (tables, lastChange, { trackId, isStep, at }) =>
  isStep &&
  lastChange?.isStep &&
  lastChange.id === trackId &&
  Math.abs(at - lastChange.at) <= MAX_STEP_INTERVAL_MS &&
  lastChange.endEventId === getNextId(tables.timelineEvents);

/**
 * Like `applyRating`, and returns a change for `revertChange`, which is also the
 * `lastChange` of the next call. `request.isStep` marks a key press or screen-reader
 * increment. It replaces a step that directly precedes it, so that a series of steps
 * is one change on the timeline.
 */
export function applyReversibleRating(transaction, request, lastChange) {
  const { trackId, isStep, at } = request;
  if (canAmendStep(transaction.tables, lastChange, request)) {
    revertChange(transaction, lastChange);
  }
  const change = recordChange(
    transaction,
    { tableName: 'tracks', id: trackId },
    () => applyRating(transaction, request),
  );
  return { ...change, isStep, at };
}

/** Whether `change` replaced a rating from before this album play. An undated one counts. */
export const replacesEarlierRating = ({ oldFields: { rating, ratedAt }, at }) =>
  rating !== null &&
  (ratedAt === null || Math.abs(at - ratedAt) > MAX_ALBUM_PLAY_GAP_MS);
