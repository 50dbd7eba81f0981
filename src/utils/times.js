/** The later of two times, where null counts as 0. */
export const getLatestTime = (left, right) => (right > left ? right : left);

/** The earlier of two times, either of which may be null. */
export const getEarliestTime = (left, right) =>
  left === null || (right !== null && right < left) ? right : left;
