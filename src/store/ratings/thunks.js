import { resolveAlbum } from '../../lib/library/overrides';
import {
  applyLiveRating,
  applyOverride,
  applyScoringConfig,
  applyTrackScoring,
} from '../../lib/library/ratings';
import { applyRatingStep } from '../../lib/library/ratingSteps';
import { getTimeAfter } from '../../utils/times';
import { selectLastAlbumEventTime } from '../history/selectors';
import {
  createSlicedWriteThunk,
  createWriteThunk,
} from '../tables/createWriteThunk';
import { WriteCause } from '../tables/tablesSlice';

/** `isStep` marks a key press or a screen-reader increment. */
export const rateTrack = createWriteThunk(
  WriteCause.RATE_TRACK,
  (transaction, { trackId, rating, isStep = false }, { at, state }) => {
    const change = { trackId, rating, at };
    return isStep
      ? applyRatingStep(transaction, change, state.ratings.lastStep)
      : applyLiveRating(transaction, change);
  },
);

/** A `manualScore` of null clears the override. */
export const overrideAlbumScore = createWriteThunk(
  'overrideAlbumScore',
  (transaction, { albumId, manualScore }, { at, state }) => {
    transaction.requireRow('albums', albumId);
    applyOverride(transaction, {
      albumId: resolveAlbum(transaction.tables, albumId).id,
      manualScore,
      at: getTimeAfter(selectLastAlbumEventTime(state, albumId), at),
    });
  },
  { isProtected: true },
);

/** Takes `{ trackId }` with `excluded`, `kind` or both. */
export const updateTrackScoring = createWriteThunk(
  'updateTrackScoring',
  applyTrackScoring,
  { isProtected: true },
);

/** Takes the changed fields. It runs in slices, because it rescores every album. */
export const updateScoringConfig = createSlicedWriteThunk(
  'updateScoringConfig',
  function* generateChanges(transaction, changes) {
    applyScoringConfig(transaction, changes);
  },
  { isProtected: true },
);
