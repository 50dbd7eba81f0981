import { recordError } from '../errorLog/errorLog';
import { selectPreference } from '../preferences/preferencesSlice';
import { trackFinished } from '../ratings/ratingsSlice';
import { selectIsHydrated } from '../storage/storageSlice';
import {
  playbackFailed,
  playbackPaused,
  playbackResumed,
  previewEnded,
  sleepTimerExpired,
} from './playbackSlice';
import { selectPlayerTarget } from './playerTarget';
import { recordPlayCompletion, recordPlayStart } from './playThunks';
import {
  selectAdjacentIndex,
  selectPlaybackStatus,
  selectStopsAtTrackEnd,
} from './selectors';
import { getFadeVolume, refreshSleepTimer } from './sleepTimer';
import { seekToPosition, skipToNext, skipToPrevious } from './thunks';

const finishTrack =
  () =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    if (state.playback.preview !== null) {
      dispatch(previewEnded());
      return;
    }
    dispatch(recordPlayCompletion(state.playback));
    if (
      state.playback.sleepTimer !== null &&
      (selectStopsAtTrackEnd(state) || selectAdjacentIndex(state, 1) === null)
    ) {
      dispatch(sleepTimerExpired());
    }
    dispatch(skipToNext());
    dispatch(
      trackFinished({
        trackId: state.playback.trackId,
        timestamp: clock.getTime(),
      }),
    );
  };

// During a preview, `positionSec` refers to the previewed track, not to the queue's.
const applyRemoteSeek = positionSec => (dispatch, getState) => {
  if (getState().playback.preview === null) {
    dispatch(seekToPosition(positionSec));
  }
};

/** The store's side of `startPlaybackService`. */
export function createHandlers(dispatch, getState) {
  // After the queue ends, remote commands are ignored.
  const handleUnlessEnded = createAction => argument => {
    const { trackId, status } = getState().playback;
    if (trackId !== null && status !== 'ended') {
      dispatch(createAction(argument));
    }
  };
  const onError = error => dispatch(recordError('playback', error));

  return {
    getTarget: () =>
      selectIsHydrated(getState()) ? selectPlayerTarget(getState()) : null,
    getResumeOnConnect: () => selectPreference(getState(), 'resumeOnConnect'),
    getVolume: () => dispatch(getFadeVolume()),
    hasTrackFailed: () => selectPlaybackStatus(getState()) === 'failed',
    onPlay: () => dispatch(playbackResumed()),
    onPause: () => dispatch(playbackPaused()),
    onNext: handleUnlessEnded(skipToNext),
    onPrevious: handleUnlessEnded(skipToPrevious),
    onSeek: handleUnlessEnded(applyRemoteSeek),
    onProgress: () => dispatch(refreshSleepTimer()),
    onError,
    onTrackFailed(playId, error) {
      onError(error);
      dispatch(playbackFailed(playId));
    },
    onTrackPlaying() {
      const { trackId, playEventId, preview } = getState().playback;
      if (playEventId === null && preview === null) {
        dispatch(recordPlayStart(trackId));
      }
    },
    onTrackFinished: () => dispatch(finishTrack()),
  };
}
