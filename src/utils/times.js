export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The later of two times, where null counts as 0. */
export const getLatestTime = (left, right) => (right > left ? right : left);

/** The earlier of two times, either of which may be null. */
export const getEarliestTime = (left, right) =>
  left === null || (right !== null && right < left) ? right : left;
