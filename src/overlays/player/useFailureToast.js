import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useOverlay } from '../../components/overlay/OverlayContext';
import {
  selectCurrentTrack,
  selectIsPlayerOpen,
  selectPlaybackStatus,
} from '../../store/playback/selectors';
import { skipFailedTrack } from '../../store/playback/thunks';

/** Reports a track that fails while the player is minimised. */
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
      showToast(`“${failedTitle}” can’t be played.`, {
        label: 'Skip',
        onPress: () => store.dispatch(skipFailedTrack()),
      });
    }
  }, [failedTitle, showToast, store]);
}
