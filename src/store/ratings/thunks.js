import { resolveAlbum } from '../../lib/library/overrides';
import {
  applyOverride,
  applyRating,
  applyScoringConfig,
  applyTrackScoring,
} from '../../lib/library/ratings';
import { applyRatingStep } from '../../lib/library/ratingSteps';
import {
  createSlicedWriteThunk,
  createWriteThunk,
} from '../tables/createWriteThunk';

/** `isStep` marks a key press or a screen-reader increment. */
export const rateTrack = createWriteThunk(
  'rateTrack',
  (transaction, { trackId, rating, isStep = false }, { at, state }) => {
    const change = { trackId, rating, at };
    return isStep
      ? applyRatingStep(transaction, change, state.ratings.lastStep)
      : applyRating(transaction, change);
  },
);

/** A `manualScore` of null clears the override. */
export const overrideAlbumScore = createWriteThunk(
  'overrideAlbumScore',
  (transaction, { albumId, manualScore }, { at }) =>
    applyOverride(transaction, {
      albumId: resolveAlbum(transaction.tables, albumId)?.id ?? albumId,
      manualScore,
      at,
    }),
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
