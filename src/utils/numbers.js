export const clampNumber = (value, minimum, maximum) =>
  Math.max(minimum, Math.min(maximum, value));
