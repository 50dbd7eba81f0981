import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import { selectTrack } from '../../store/library/entitySelectors';
import { selectFailedPreviewTrackId } from '../../store/playback/preview';
import {
  selectCurrentTrack,
  selectIsPlayerOpen,
  selectPlaybackStatus,
} from '../../store/playback/selectors';
import { skipFailedTrack } from '../../store/playback/thunks';

const describeFailure = title => `“${title}” can’t be played.`;

/** Reports a failed preview, and a track that fails while the player is minimised. */
export function useFailureToast() {
  const store = useStore();
  const { showToast } = useOverlay();
  const failedTitle = useSelector(state =>
    selectPlaybackStatus(state) === 'failed'
      ? selectCurrentTrack(state)?.title
      : undefined,
  );
  useEffect(() => {
    if (failedTitle !== undefined && !selectIsPlayerOpen(store.getState())) {
      showToast(describeFailure(failedTitle), {
        label: 'Skip',
        onPress: () => store.dispatch(skipFailedTrack()),
        selectValue: selectPlaybackStatus,
      });
    }
  }, [failedTitle, showToast, store]);

  const failedPreviewTitle = useSelector(
    state => selectTrack(state, selectFailedPreviewTrackId(state))?.title,
  );
  useEffect(() => {
    if (failedPreviewTitle !== undefined) {
      showToast(describeFailure(failedPreviewTitle));
    }
  }, [failedPreviewTitle, showToast]);
}
