import { resolveAlbum } from '../../lib/library/overrides';
import {
  applyOverride,
  applyScoringConfig,
  applyTrackScoring,
} from '../../lib/library/ratings';
import {
  recordChange,
  revertChange,
} from '../../lib/library/reversibleChanges';
import { applyReversibleRating } from '../../lib/library/reversibleRatings';
import { selectTrack } from '../library/entitySelectors';
import { selectCurrentTrackId } from '../playback/selectors';
import {
  createSlicedWriteThunk,
  createWriteThunk,
} from '../tables/createWriteThunk';
import { WriteCause } from '../tables/tablesSlice';
import { selectTrackFreshListen } from './listenSelectors';

const REACTION_TIME_MS = 1000;

/** Returns the track that finished within `REACTION_TIME_MS`, or else the current one. */
export const getHeardTrackId =
  () =>
  (_dispatch, getState, { clock }) => {
    const { finishedTrack } = getState().ratings;
    const isRecent =
      finishedTrack !== null &&
      Math.abs(clock.getTime() - finishedTrack.timestamp) <= REACTION_TIME_MS;
    return isRecent ? finishedTrack.trackId : selectCurrentTrackId(getState());
  };

/** `applyReversibleRating` describes the flags. Resolves to the argument of `undoRating`. */
export const rateTrack = createWriteThunk(
  WriteCause.RATE_TRACK,
  (
    transaction,
    { trackId, rating, isStep = false, canConfirm = false },
    { timestamp, state },
  ) => {
    const freshListen = selectTrackFreshListen(state, trackId);
    const change = applyReversibleRating(
      transaction,
      { trackId, rating, isStep, canConfirm, timestamp },
      {
        lastChange: state.ratings.lastChange,
        freshChanges: freshListen?.changes,
      },
    );
    return {
      ...change,
      freshAlbumId: freshListen && selectTrack(state, trackId).albumId,
    };
  },
  { isAppendOnly: true },
);

/** Reverts every rating that a fresh listen gave the track, so that its hidden one stays. */
export const revertFreshRating = createWriteThunk(
  'revertFreshRating',
  (transaction, trackId, { state }) =>
    selectTrackFreshListen(state, trackId)
      ?.changes.filter(change => change.id === trackId)
      .reverse()
      .forEach(change => revertChange(transaction, change)),
);

/** Leaves no event of the rating. It does nothing once the track is rated again. */
export const undoRating = createWriteThunk('undoRating', revertChange);

/** A `manualScore` of null clears the override. Resolves to the argument of `undoOverride`. */
export const overrideAlbumScore = createWriteThunk(
  'overrideAlbumScore',
  (transaction, { albumId, manualScore }, { timestamp }) => {
    transaction.requireRow('albums', albumId);
    const { id } = resolveAlbum(transaction.tables, albumId);
    return recordChange(transaction, { tableName: 'albums', id }, () =>
      applyOverride(transaction, {
        albumId: id,
        manualScore,
        timestamp,
      }),
    );
  },
  { isProtected: true },
);

export const undoOverride = createWriteThunk('undoOverride', revertChange, {
  isProtected: true,
});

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
