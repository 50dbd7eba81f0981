import { computeBaseline } from '../history/albumHistory';
import { getAlbumAt } from '../history/pastRankings';
import { computeScore, StepKind } from '../history/steps';
import { isAlbumFullyRated } from '../library/albumStatus';
import { getAlbumScore } from '../library/overrides';

/** -Infinity for a score without a date, and Infinity without any score. */
function getFirstScoreTime(history) {
  const step = history.steps.find(({ kind }) => kind === StepKind.FIRST_SCORE);
  if (step !== undefined) {
    return step.albumPlay?.startTime ?? step.time;
  }
  return computeScore(history, history.startValues) === null
    ? Infinity
    : -Infinity;
}

/** The last rating that each track was given in `steps`, unless that cleared it. */
function collectRatings(steps) {
  const ratingsByTrackId = new Map();
  steps.forEach(step =>
    step.trackChanges.forEach(({ trackId, newRating }) =>
      ratingsByTrackId.set(trackId, newRating),
    ),
  );
  const ratings = [];
  ratingsByTrackId.forEach(rating => rating !== null && ratings.push(rating));
  return ratings;
}

/** Whether `albumPlay` neither finished nor rated a track. It counts for no year. */
export const isSkippedPlay = (history, albumPlay) =>
  !albumPlay.isLogged &&
  albumPlay.finishedTrackCount === 0 &&
  !history.steps.some(step => step.albumPlay === albumPlay);

/** Reads one year from an album's history. A listen belongs to the year in which it starts. */
export function summarizeAlbumYear(history, { startTime, endTime }) {
  const isInYear = time => time >= startTime && time <= endTime;
  const albumPlays = history.albumPlays.filter(
    play => isInYear(play.startTime) && !isSkippedPlay(history, play),
  );
  const firstPlayTime =
    history.albumPlays.find(play => play.isComplete)?.startTime ?? Infinity;
  const isNew = isInYear(Math.min(firstPlayTime, getFirstScoreTime(history)));
  const album = getAlbumAt(history, endTime);
  const score = getAlbumScore(album);
  const isOverridden = album.manualScore !== null;
  const baseline = computeBaseline(history, startTime, endTime);
  return {
    id: album.id,
    album,
    albumPlays,
    playCount: albumPlays.filter(play => play.isComplete).length,
    durationSec: albumPlays.reduce((sum, play) => sum + play.durationSec, 0),
    isFirstListen: isNew && isInYear(firstPlayTime),
    // A partly rated album needs a complete listen or an override.
    isDiscovery:
      isNew &&
      score !== null &&
      (isInYear(firstPlayTime) || isOverridden || isAlbumFullyRated(album)),
    score,
    isOverridden,
    baseline,
    // In hundredths, so that equal changes compare as equal.
    scoreChange:
      score === null
        ? 0
        : Math.round((score - (baseline.score ?? score)) * 100),
    ratings: collectRatings(history.steps.filter(step => isInYear(step.time))),
  };
}
