export const createFakeTrackPlayer = () => ({});
