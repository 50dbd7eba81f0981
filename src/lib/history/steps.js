// A step is one unit of an album's history: one override, or the ratings of one
// listen. The ratings up to the one that first completes the album are a step of
// their own, together with any override between them.
import { computeAlbumScore } from '../scoring';
import { findAlbumPlay } from './albumPlays';

export const StepKind = {
  FIRST_SCORE: 'first',
  PROGRESS: 'progress',
  CHANGED: 'changed',
  CONFIRMED: 'confirmed',
  OVERRIDDEN: 'overridden',
};

/** The effective score of `values`, which are `{ ratingsByTrackId, manualScore }`. */
export const computeScore = ({ tracks, config }, values) =>
  values.manualScore ??
  computeAlbumScore(tracks, config, track =>
    values.ratingsByTrackId.get(track.id),
  );

export const copyValues = ({ ratingsByTrackId, manualScore }) => ({
  ratingsByTrackId: new Map(ratingsByTrackId),
  manualScore,
});

function countTrackChanges(trackChanges) {
  const counts = { addedCount: 0, changedCount: 0, confirmedCount: 0 };
  trackChanges.forEach(change => {
    if (change.isExcluded) {
      return;
    }
    if (change.oldRating === change.newRating) {
      counts.confirmedCount += change.isConfirmed ? 1 : 0;
    } else if (change.oldRating === null && change.isFirstListen) {
      counts.addedCount += 1;
    } else {
      counts.changedCount += 1;
    }
  });
  return counts;
}

/** Returns null for ratings that cancel out, or that belong to excluded tracks. */
function getRatingStepKind({ addedCount, changedCount, confirmedCount }) {
  if (changedCount > 0) {
    return StepKind.CHANGED;
  }
  if (addedCount > 0) {
    return StepKind.PROGRESS;
  }
  return confirmedCount > 0 ? StepKind.CONFIRMED : null;
}

/** Returns the steps that the chronological `changes` make from `startValues`. */
export function computeSteps(scoring, startValues, changes, albumPlays) {
  const { tracks } = scoring;
  const values = copyValues(startValues);
  const excludedIds = new Set();
  // The listen in which each track got its first rating; null before any listen.
  const firstPlaysByTrackId = new Map();
  let unratedCount = 0;
  tracks.forEach(({ id, excluded }) => {
    const isRated = values.ratingsByTrackId.get(id) !== null;
    if (isRated) {
      firstPlaysByTrackId.set(id, null);
    }
    if (excluded) {
      excludedIds.add(id);
    }
    unratedCount += isRated || excluded ? 0 : 1;
  });

  const steps = [];
  const pendingByTrackId = new Map();
  let score = computeScore(scoring, values);
  let isOverridden = values.manualScore !== null;
  let hasFirstScore = score !== null;

  function closeStep({ id, time, trackId }, albumPlay) {
    const trackChanges = [];
    pendingByTrackId.forEach(change => {
      trackChanges.push(change);
      if (change.isFirstListen && change.newRating === null) {
        firstPlaysByTrackId.delete(change.trackId);
      } else if (change.isFirstListen) {
        firstPlaysByTrackId.set(change.trackId, albumPlay);
      }
    });
    pendingByTrackId.clear();

    const counts = countTrackChanges(trackChanges);
    const newScore = computeScore(scoring, values);
    let kind =
      trackId === null ? StepKind.OVERRIDDEN : getRatingStepKind(counts);
    if ((score ?? newScore) === null) {
      kind = null;
    } else if (!hasFirstScore) {
      kind = StepKind.FIRST_SCORE;
      hasFirstScore = true;
    }
    steps.push({
      id,
      kind,
      time,
      albumPlay,
      trackChanges,
      counts,
      manualScore: values.manualScore,
      wasOverridden: isOverridden,
      oldScore: score,
      newScore,
    });
    score = newScore;
    isOverridden = values.manualScore !== null;
  }

  function applyRatingChange({ trackId, oldValue, newValue }, albumPlay) {
    const firstPlay = firstPlaysByTrackId.get(trackId);
    const change = pendingByTrackId.get(trackId) ?? {
      trackId,
      oldRating: oldValue,
      newRating: null,
      isConfirmed: false,
      isExcluded: excludedIds.has(trackId),
      isFirstListen: firstPlay === undefined || firstPlay === albumPlay,
    };
    change.newRating = newValue;
    change.isConfirmed ||= oldValue === newValue;
    pendingByTrackId.set(trackId, change);
    values.ratingsByTrackId.set(trackId, newValue);
    if (!change.isExcluded) {
      unratedCount += Number(newValue === null) - Number(oldValue === null);
    }
  }

  function getNextChange(index) {
    const nextChange = changes[index + 1];
    return !hasFirstScore && nextChange?.trackId === null
      ? getNextChange(index + 1)
      : nextChange;
  }

  changes.forEach((change, index) => {
    if (change.trackId === null) {
      values.manualScore = change.newValue;
      if (pendingByTrackId.size === 0) {
        closeStep(change, null);
      }
      return;
    }
    const albumPlay = findAlbumPlay(albumPlays, change.time);
    applyRatingChange(change, albumPlay);
    const nextChange = getNextChange(index);
    const isContinued =
      nextChange?.time <= albumPlay.endTime && nextChange.trackId !== null;
    if (!isContinued || (!hasFirstScore && unratedCount === 0)) {
      closeStep(change, albumPlay);
    }
  });
  return steps;
}
