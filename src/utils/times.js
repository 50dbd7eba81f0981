/** The later of two times, either of which can be null. */
export const getLatestTime = (left, right) =>
  left === null || right > left ? right : left;

/** `currentTime`, or just after `previousTime` (nullable) if the clock was set back past it. */
export const getTimeAfter = (previousTime, currentTime) =>
  previousTime > currentTime ? previousTime + 1 : currentTime;
