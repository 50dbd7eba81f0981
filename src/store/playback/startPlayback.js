import { addListener } from '@reduxjs/toolkit';
import { startPlaybackService } from '../../playback/startPlaybackService';
import { scanFinished } from '../scan/scanSlice';
import { selectIsHydrated } from '../storage/storageSlice';
import { createHandlers } from './createHandlers';
import { readCursor, writeCursor } from './cursorStorage';
import {
  cursorRestored,
  playbackFailed,
  playbackRetried,
} from './playbackSlice';
import { selectIsTrackPlayable, selectPlayableSourceId } from './selectors';
import { getPlaybackSession } from './session';
import { checkSleepDeadline, refreshSleepTimer } from './sleepTimer';
import { syncQueuedPlaylist } from './syncQueuedPlaylist';

const OBSERVED_SLICE_NAMES = ['playback', 'preferences', 'storage', 'tables'];

/** Fails a track whose file is missing, and retries a failed one, paused, after a scan or link. */
const checkFiles = (action, previousState) => (dispatch, getState) => {
  const state = getState();
  const { trackId, status, playId, preview } = state.playback;
  if (preview !== null && !selectIsTrackPlayable(state, preview.trackId)) {
    dispatch(playbackFailed(preview.playId));
  }
  const sourceId = selectPlayableSourceId(state, trackId);
  if (status === 'playing' && sourceId === null) {
    dispatch(playbackFailed(playId));
  } else if (
    status === 'failed' &&
    sourceId !== null &&
    (scanFinished.match(action) ||
      sourceId !== selectPlayableSourceId(previousState, trackId))
  ) {
    dispatch(playbackRetried('paused'));
  }
};

const startSession = session => (dispatch, getState, services) => {
  const { audioRoute, clock, cursorStorage, mediaLibrary, trackPlayer } =
    services;
  const { progressStore } = session;

  const storedCursor = readCursor(cursorStorage, getState().playback);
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
    handlers: createHandlers(dispatch, getState),
  });

  function saveCursor() {
    if (selectIsHydrated(getState())) {
      const { positionSec } = progressStore.getProgress();
      writeCursor(cursorStorage, getState().playback, positionSec);
    }
  }

  function handleStateChange(action, { getOriginalState }) {
    const previousState = getOriginalState();
    if (selectIsHydrated(getState())) {
      dispatch(checkFiles(action, previousState));
      dispatch(syncQueuedPlaylist(previousState));
    }
    dispatch(checkSleepDeadline(previousState.playback.status === 'playing'));
    saveCursor();
    session.reconciler.schedulePass();
  }

  progressStore.subscribe(saveCursor);
  dispatch(
    addListener({
      predicate: (action, state, previousState) =>
        scanFinished.match(action) ||
        OBSERVED_SLICE_NAMES.some(name => state[name] !== previousState[name]),
      effect: handleStateChange,
    }),
  );
};

/**
 * Restores the last track, paused, and connects the store to the track player. A
 * repeated call adds no listeners; it completes what the background deferred.
 */
export const startPlayback = () => dispatch => {
  const session = dispatch(getPlaybackSession());
  if (session.reconciler === null) {
    dispatch(startSession(session));
  }
  dispatch(refreshSleepTimer());
  return session.reconciler.schedulePass();
};
