import { UserError } from '../../lib/errors';
import { previewEnded, previewStarted } from './playbackSlice';
import { selectIsTrackPlayable } from './selectors';
import { waitForPlayer } from './session';
import { withTrustedSources } from './withTrustedSources';

export const selectPreviewTrackId = state =>
  state.playback.preview?.trackId ?? null;

export const selectFailedPreviewTrackId = state =>
  state.playback.failedPreviewTrackId;

export const stopPreview = () => dispatch => {
  dispatch(previewEnded());
  return waitForPlayer(dispatch);
};

/**
 * Starts or stops a 15-second excerpt of `trackId`. It records no play, and the
 * queue, position and status are the same afterwards.
 */
export const togglePreview = trackId =>
  withTrustedSources((dispatch, getState) => {
    if (trackId === selectPreviewTrackId(getState())) {
      return dispatch(stopPreview());
    }
    if (!selectIsTrackPlayable(getState(), trackId)) {
      throw new UserError('This song isn’t on this device.');
    }
    dispatch(previewStarted(trackId));
    return waitForPlayer(dispatch);
  });
