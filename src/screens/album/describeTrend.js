import dayjs from 'dayjs';
import { describePastTime, formatScore } from '../../utils/format';

const describeStart = (time, currentTime) =>
  time === null ? 'your first ratings' : describePastTime(time, currentTime);

/** Takes a result of `selectScoreHistory` with at least one point. */
export function describeTrend({ points, baseline }, currentTime) {
  const { score, isOverridden } = points[points.length - 1];
  const firstTime = points[0].time;
  if (score === null) {
    return 'No score at the moment';
  }
  const since = `since ${describeStart(firstTime, currentTime)}`;
  const difference = score - (baseline.score ?? score);
  if (difference !== 0) {
    return `${difference > 0 ? 'Up' : 'Down'} ${formatScore(Math.abs(difference))} ${since}`;
  }
  if (dayjs(firstTime).isSame(currentTime, 'day')) {
    return 'First rated today';
  }
  // Rating further tracks changes the score without any re-rating.
  return points.length === 1
    ? `Unchanged at ${formatScore(score, isOverridden)} ${since}`
    : `No change of mind ${since}`;
}
