import { createProgressStore } from '../../playback/createProgressStore';

const createSession = () => ({
  progressStore: createProgressStore(),
  reconciler: null,
});

/** Returns the store's playback objects. `reconciler` is null before `startPlayback`. */
export const getPlaybackSession =
  () =>
  (_dispatch, _getState, { getInstance }) =>
    getInstance(createSession);

export const getTrackPositionSec = dispatch =>
  dispatch(getPlaybackSession()).progressStore.getProgress().positionSec;

export const waitForPlayer = dispatch =>
  dispatch(getPlaybackSession()).reconciler?.schedulePass();
