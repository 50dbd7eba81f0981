import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { useOverlay } from '../../components/overlay/OverlayContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { albumEndAcknowledged } from '../../store/playback/playbackSlice';
import {
  selectCurrentTrack,
  selectEndedAlbumId,
  selectIsInputActive,
  selectIsPlayerOpen,
  selectPlaybackStatus,
} from '../../store/playback/selectors';
import { skipFailedTrack } from '../../store/playback/thunks';
import { AlbumEndSheet } from '../AlbumEndSheet';

function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}

/** Opens the End of album sheet once the app is visible and no input is in progress. */
export function useAlbumEndSheet() {
  const store = useStore();
  const { openSheet } = useOverlay();
  const albumId = useSelector(selectEndedAlbumId);
  const isInputActive = useSelector(selectIsInputActive);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isAppActive, setIsAppActive] = useState(true);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useAppStateChange(setIsAppActive);

  const showSheet = useEffectEvent(async () => {
    setIsSheetOpen(true);
    await openSheet(AlbumEndSheet, {
      albumId,
      scheme: selectIsPlayerOpen(store.getState()) ? 'dark' : undefined,
    });
    store.dispatch(albumEndAcknowledged());
    setIsSheetOpen(false);
  });
  const isDeferred = isInputActive || isKeyboardVisible || !isAppActive;
  const isDue = albumId !== null && !isDeferred && !isSheetOpen;
  useEffect(() => {
    if (isDue) {
      showSheet();
    }
  }, [isDue]);
}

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
