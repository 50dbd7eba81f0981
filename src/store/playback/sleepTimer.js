// Progress events drive the sleep timer: unlike timeouts, they fire with the screen off.
import { clampNumber } from '../../utils/numbers';
import { MINUTE_MS } from '../../utils/times';
import {
  sleepTimerCanceled,
  sleepTimerExpired,
  sleepTimerStarted,
} from './playbackSlice';
import {
  selectCurrentTrackId,
  selectIsTrackPlayable,
  selectPlaybackStatus,
  selectQueueIndex,
  selectQueueTrackIds,
} from './selectors';
import { getTrackPositionSec } from './session';
import { playFromIndex } from './thunks';

export const SLEEP_DURATIONS_MIN = [15, 30, 45, 60, 90];

const FADE_DURATION_MS = 30_000;

export const selectSleepTimer = state => state.playback.sleepTimer;

/** `{ trackId, index, positionSec }` where the expired timer was set, or null. */
export function selectSleepOrigin(state) {
  const { sleepOrigin } = state.playback.persisted;
  return sleepOrigin !== null &&
    selectIsTrackPlayable(state, sleepOrigin.trackId) &&
    selectQueueTrackIds(state).includes(sleepOrigin.trackId)
    ? sleepOrigin
    : null;
}

/** Pauses after `durationMin`, or at the end of the current track when it is null. */
export const startSleepTimer =
  durationMin =>
  (dispatch, getState, { clock }) => {
    const addDuration = time =>
      durationMin === null ? null : time + durationMin * MINUTE_MS;
    dispatch(
      sleepTimerStarted({
        deadline: addDuration(clock.getMonotonicTime()),
        endTime: addDuration(clock.getTime()),
        origin: {
          trackId: selectCurrentTrackId(getState()),
          index: selectQueueIndex(getState()),
          positionSec: getTrackPositionSec(dispatch),
        },
      }),
    );
  };

function getRemainingMs(state, clock) {
  const deadline = selectSleepTimer(state)?.deadline ?? null;
  return deadline === null ? Infinity : deadline - clock.getMonotonicTime();
}

/** Returns the gain in [0, 1]. It is squared to approximate linear loudness. */
export const getFadeVolume =
  () =>
  (_dispatch, getState, { clock }) =>
    selectPlaybackStatus(getState()) === 'playing'
      ? clampNumber(
          getRemainingMs(getState(), clock) / FADE_DURATION_MS,
          0,
          1,
        ) ** 2
      : 1;

/** Ends a timer that is past its deadline. It pauses only if `wasPlaying` at that time. */
export const checkSleepDeadline =
  wasPlaying =>
  (dispatch, getState, { clock }) => {
    if (getRemainingMs(getState(), clock) <= 0) {
      dispatch(wasPlaying ? sleepTimerExpired() : sleepTimerCanceled());
    }
  };

export const refreshSleepTimer = () => (dispatch, getState) =>
  dispatch(checkSleepDeadline(selectPlaybackStatus(getState()) === 'playing'));

export const resumeFromSleepOrigin = () => async (dispatch, getState) => {
  const origin = selectSleepOrigin(getState());
  if (origin !== null) {
    const { trackId, index, positionSec } = origin;
    const trackIds = selectQueueTrackIds(getState());
    await dispatch(
      playFromIndex(
        trackIds[index] === trackId ? index : trackIds.indexOf(trackId),
        positionSec,
      ),
    );
  }
};
