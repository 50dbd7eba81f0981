/** The later of two times, where null counts as 0. */
export const getLatestTime = (left, right) => (right > left ? right : left);

/** `currentTime`, or just after `previousTime` (nullable) if the clock was set back past it. */
export const getTimeAfter = (previousTime, currentTime) =>
  previousTime > currentTime ? previousTime + 1 : currentTime;

/** The earlier of two times, either of which may be null. */
export const getEarliestTime = (left, right) =>
  left === null || (right !== null && right < left) ? right : left;
