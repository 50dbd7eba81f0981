import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useOverlay } from '../../hooks/useOverlay';
import { albumEndAcknowledged } from '../../store/playback/playbackSlice';
import {
  selectEndedAlbumId,
  selectIsInputActive,
} from '../../store/playback/selectors';
import { listenEnded } from '../../store/ratings/ratingsSlice';
import { selectIsHydrated } from '../../store/storage/storageSlice';
import { AlbumEndSheet } from '../AlbumEndSheet';

/** Opens the End of album sheet once the app is visible and no input is in progress. */
export function useAlbumEndSheet() {
  const dispatch = useDispatch();
  const { openSheet } = useOverlay();
  const albumId = useSelector(state =>
    selectIsHydrated(state) ? selectEndedAlbumId(state) : null,
  );
  // Constant until an album ends, so that a touch does not render the player.
  const isInputActive = useSelector(
    state => albumId !== null && selectIsInputActive(state),
  );
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const [isAppActive, setIsAppActive] = useState(true);
  const isSheetOpenRef = useRef(false);
  useAppStateChange(setIsAppActive);

  const showSheet = useEffectEvent(async () => {
    isSheetOpenRef.current = true;
    // A fresh listen lasts through a rating or a note that outlasts the music.
    dispatch(listenEnded(albumId));
    await openSheet(AlbumEndSheet, { albumId }, { isAutomatic: true });
    dispatch(albumEndAcknowledged());
    isSheetOpenRef.current = false;
  });
  const isDeferred = isInputActive || isKeyboardVisible || !isAppActive;
  const isDue = albumId !== null && !isDeferred;
  useEffect(() => {
    if (isDue && !isSheetOpenRef.current) {
      showSheet();
    }
  }, [isDue]);
}
