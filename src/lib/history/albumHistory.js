// Replays an album under the current weights, kinds and exclusions. Timelines,
// the chart, the trend, past rankings and the year page all read its result.
import { groupItems } from '../../utils/collections';
import { computeAlbumPlays } from './albumPlays';
import { compareChanges, replayValue } from './replay';
import { computeScore, computeSteps, copyValues, StepKind } from './steps';

const NO_EVENTS = [];

/** `ratingEvents` are in id order for each track, and `overrideEvents` in id order. */
export function replayAlbum(
  album,
  config,
  { tracks, ratingEvents, overrideEvents, playEvents, loggedPlays },
) {
  const eventsByTrackId = groupItems(ratingEvents, event => event.entityId);
  const ratingsByTrackId = new Map();
  const ratingChanges = [];
  tracks.forEach(({ id, rating }) => {
    const { startValue, changes } = replayValue(
      eventsByTrackId.get(id) ?? NO_EVENTS,
      rating,
    );
    ratingsByTrackId.set(id, startValue);
    changes.forEach(change => ratingChanges.push(change));
  });
  const override = replayValue(overrideEvents, album.manualScore);
  const startValues = { ratingsByTrackId, manualScore: override.startValue };
  const changes = ratingChanges.concat(override.changes).sort(compareChanges);
  const albumPlays = computeAlbumPlays(tracks, {
    playEvents,
    loggedPlays,
    ratingTimes: ratingChanges.map(change => change.time),
  });
  return {
    album,
    tracks,
    config,
    startValues,
    changes,
    albumPlays,
    steps: computeSteps({ tracks, config }, startValues, changes, albumPlays),
  };
}

/** The `{ ratingsByTrackId, manualScore }` after the last step that ended by `time`. */
export function getValuesAt({ startValues, steps }, time) {
  const values = copyValues(startValues);
  steps.forEach(step => {
    if (step.time <= time) {
      values.manualScore = step.manualScore;
      step.trackChanges.forEach(({ trackId, newRating }) =>
        values.ratingsByTrackId.set(trackId, newRating),
      );
    }
  });
  return values;
}

/**
 * Returns `{ time, score, isOverridden }` for each change of score, oldest first.
 * `time` is null for an undated starting score; `score` is null while nothing was rated.
 */
export function getScorePoints(history) {
  const { startValues, steps } = history;
  const startScore = computeScore(history, startValues);
  return [
    { ...startValues, time: null, oldScore: null, newScore: startScore },
    ...steps,
  ]
    .filter(step => step.newScore !== step.oldScore)
    .map(({ time, newScore, manualScore }) => ({
      time,
      score: newScore,
      isOverridden: manualScore !== null,
    }));
}

/**
 * Returns the `{ score, isOverridden }` that the album would have at `endTime` without
 * any re-rating since `startTime`: tracks first rated in between count with the
 * rating that they had at the end of that listen.
 */
export function computeBaseline(history, startTime, endTime) {
  const values = getValuesAt(history, startTime - 1);
  history.steps.forEach(({ kind, time, manualScore, trackChanges }) => {
    if (time < startTime || time > endTime) {
      return;
    }
    if (kind === StepKind.FIRST_SCORE) {
      values.manualScore = manualScore;
    }
    trackChanges.forEach(({ trackId, newRating, isFirstListen }) => {
      if (isFirstListen) {
        values.ratingsByTrackId.set(trackId, newRating);
      }
    });
  });
  return {
    score: computeScore(history, values),
    isOverridden: values.manualScore !== null,
  };
}

/** The `{ ratingsByTrackId, manualScore }` after `changes`, a subset of the history's. */
export function getValuesAfter({ startValues }, changes) {
  const values = copyValues(startValues);
  changes.forEach(({ trackId, newValue }) => {
    if (trackId === null) {
      values.manualScore = newValue;
    } else {
      values.ratingsByTrackId.set(trackId, newValue);
    }
  });
  return values;
}
