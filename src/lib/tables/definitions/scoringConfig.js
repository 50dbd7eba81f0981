// This table has one row.
export const scoringConfig = {
  createRow: () => ({
    id: 0,
    hiddenWeight: 1,
    interludeWeight: 1,
    shortWeight: 1,
    shortThresholdSec: 90,
  }),
};
