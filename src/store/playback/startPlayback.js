import { addListener } from '@reduxjs/toolkit';
import { startPlaybackService } from '../../playback/startPlaybackService';
import { selectPreference } from '../preferences/preferencesSlice';
import { trackFinished } from '../ratings/ratingsSlice';
import { selectIsHydrated } from '../storage/storageSlice';
import { readCursor, writeCursor } from './cursorStorage';
import {
  cursorRestored,
  playbackFailed,
  playbackPaused,
  playbackResumed,
} from './playbackSlice';
import { recordPlayCompletion, recordPlayStart } from './playThunks';
import { selectIsTrackPlayable, selectPlayerTarget } from './selectors';
import { getPlaybackSession } from './session';
import { seekToPosition, skipToNext, skipToPrevious } from './thunks';

const OBSERVED_SLICE_NAMES = ['playback', 'preferences', 'storage', 'tables'];

function createHandlers(dispatch, getState, clock) {
  // After the queue ends, only a choice on screen starts playback.
  const handleUnlessEnded = createAction => argument => {
    const { trackId, status } = getState().playback;
    if (trackId !== null && status !== 'ended') {
      dispatch(createAction(argument));
    }
  };

  return {
    getTarget: () =>
      selectIsHydrated(getState()) ? selectPlayerTarget(getState()) : null,
    getResumeOnConnect: () => selectPreference(getState(), 'resumeOnConnect'),
    onPlay: () => dispatch(playbackResumed()),
    onPause: () => dispatch(playbackPaused()),
    onNext: handleUnlessEnded(skipToNext),
    onPrevious: handleUnlessEnded(skipToPrevious),
    onSeek: handleUnlessEnded(seekToPosition),
    onTrackFailed: playId => dispatch(playbackFailed(playId)),
    onTrackPlaying() {
      const { trackId, playEventId } = getState().playback;
      if (playEventId === null) {
        dispatch(recordPlayStart(trackId));
      }
    },
    onTrackFinished() {
      const { playback } = getState();
      dispatch(recordPlayCompletion(playback));
      dispatch(skipToNext());
      dispatch(
        trackFinished({ trackId: playback.trackId, at: clock.getTime() }),
      );
    },
  };
}

const startSession = session => (dispatch, getState, services) => {
  const { audioRoute, clock, keyValueStorage, mediaLibrary, trackPlayer } =
    services;
  const { progressStore } = session;

  const storedCursor = readCursor(keyValueStorage, getState().playback);
  if (storedCursor !== null) {
    const { positionSec, ...cursor } = storedCursor;
    progressStore.updateProgress({ positionSec });
    dispatch(cursorRestored(cursor));
  }
  session.reconciler = startPlaybackService({
    audioRoute,
    clock,
    mediaLibrary,
    trackPlayer,
    progressStore,
    handlers: createHandlers(dispatch, getState, clock),
  });

  function saveCursor() {
    if (selectIsHydrated(getState())) {
      const { positionSec } = progressStore.getProgress();
      writeCursor(keyValueStorage, getState().playback, positionSec);
    }
  }

  function handleStateChange() {
    const { trackId, status, playId } = getState().playback;
    if (
      status === 'playing' &&
      selectIsHydrated(getState()) &&
      !selectIsTrackPlayable(getState(), trackId)
    ) {
      dispatch(playbackFailed(playId));
    }
    saveCursor();
    session.reconciler.schedulePass();
  }

  progressStore.subscribe(saveCursor);
  dispatch(
    addListener({
      predicate: (_action, state, previousState) =>
        OBSERVED_SLICE_NAMES.some(name => state[name] !== previousState[name]),
      effect: handleStateChange,
    }),
  );
};

/**
 * Restores the last track, paused, and connects the store to the track player. A
 * repeated call adds no listeners; it retries a set-up that Android refused.
 */
export const startPlayback = () => dispatch => {
  const session = dispatch(getPlaybackSession());
  if (session.reconciler === null) {
    dispatch(startSession(session));
  }
  return session.reconciler.schedulePass();
};
