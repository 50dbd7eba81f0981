import { getNextId } from '../tables/table';
import { updateAlbumSummary } from './albumSummary';
import { getTrackAlbum } from './overrides';
import { applyLiveRating } from './ratings';

const MAX_STEP_INTERVAL_MS = 3000;

const canAmendStep = (tables, step, { trackId, at }) =>
  step?.trackId === trackId &&
  Math.abs(at - step.at) <= MAX_STEP_INTERVAL_MS &&
  step.endEventId === getNextId(tables.timelineEvents);

function revertStep(transaction, step) {
  for (let id = step.startEventId; id < step.endEventId; id++) {
    transaction.deleteRow('timelineEvents', id);
  }
  const track = transaction.updateRow('tracks', step.trackId, step.oldFields);
  const album = getTrackAlbum(transaction.tables, track);
  updateAlbumSummary(transaction, album.id, null);
}

/**
 * Like `applyLiveRating`, for one key press or screen-reader increment. It replaces a
 * `lastStep` that directly precedes it, so that a series of steps is one change on
 * the timeline. Returns the `lastStep` of the next call.
 */
export function applyRatingStep(transaction, change, lastStep) {
  const { tables } = transaction;
  const { trackId, at } = change;
  if (canAmendStep(tables, lastStep, change)) {
    revertStep(transaction, lastStep);
  }
  const { rating, ratedAt } = transaction.requireRow('tracks', trackId);
  const startEventId = getNextId(tables.timelineEvents);
  applyLiveRating(transaction, change);
  return {
    trackId,
    at,
    oldFields: { rating, ratedAt },
    startEventId,
    endEventId: getNextId(tables.timelineEvents),
  };
}
