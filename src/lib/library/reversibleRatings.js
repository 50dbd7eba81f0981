import { MAX_ALBUM_PLAY_GAP_MS } from '../history/albumPlays';
import { getNextId } from '../tables/table';
import { applyRating, confirmRating } from './ratings';
import {
  isChangeCurrent,
  recordChange,
  revertChange,
} from './reversibleChanges';

const MAX_STEP_INTERVAL_MS = 3000;

const canAmendStep = (tables, lastChange, { trackId, isStep, timestamp }) =>
  isStep &&
  lastChange?.isStep &&
  lastChange.id === trackId &&
  Math.abs(timestamp - lastChange.timestamp) <= MAX_STEP_INTERVAL_MS &&
  lastChange.endEventId === getNextId(tables.timelineEvents);

/** Whether `change` replaced a rating from before this album play. An undated one counts. */
export const replacesEarlierRating = ({
  oldFields: { rating, ratedAt },
  timestamp,
}) =>
  rating !== null &&
  (ratedAt === null || Math.abs(timestamp - ratedAt) > MAX_ALBUM_PLAY_GAP_MS);

/** Whether one of `changes` set the stored rating of `trackId`. */
export const hasCurrentChange = (tables, changes, trackId) =>
  changes.some(
    change => change.id === trackId && isChangeCurrent(tables, change),
  );

function isConfirmation(transaction, request, freshChanges) {
  const { trackId, rating, canConfirm, timestamp } = request;
  const track = transaction.requireRow('tracks', trackId);
  if (rating === null || rating !== track.rating) {
    return false;
  }
  return freshChanges === undefined
    ? canConfirm && replacesEarlierRating({ oldFields: track, timestamp })
    : !hasCurrentChange(transaction.tables, freshChanges, trackId);
}

/**
 * Like `applyRating`, and returns a change for `revertChange`, which is also the
 * `lastChange` of the next call. `request.isStep` marks a key press or screen-reader
 * increment. It replaces a step that directly precedes it, so that consecutive steps
 * write one timeline change.
 *
 * An earlier listen's value is recorded again with `request.canConfirm`, and during
 * a fresh listen, whose changes so far are `freshChanges`.
 */
export function applyReversibleRating(
  transaction,
  request,
  { lastChange, freshChanges },
) {
  const { trackId, isStep, timestamp } = request;
  if (canAmendStep(transaction.tables, lastChange, request)) {
    revertChange(transaction, lastChange);
  }
  const isConfirmed = isConfirmation(transaction, request, freshChanges);
  const change = recordChange(
    transaction,
    { tableName: 'tracks', id: trackId },
    () => (isConfirmed ? confirmRating : applyRating)(transaction, request),
  );
  return { ...change, isConfirmed, isStep, timestamp };
}
