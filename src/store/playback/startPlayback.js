export const startPlayback = () => async () => {};
