import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAppStateChange } from '../hooks/useAppStateChange';
import {
  focusModeChanged,
  playerMinimized,
} from '../store/playback/playbackSlice';
import {
  selectCurrentTrack,
  selectIsFocusMode,
  selectIsPlayerOpen,
} from '../store/playback/selectors';
import { startPlayback } from '../store/playback/startPlayback';
import { ThemeProvider } from '../theme/ThemeContext';
import { FocusMode } from './player/FocusMode';
import { NowPlaying } from './player/NowPlaying';
import { useAlbumEndSheet } from './player/useAlbumEndSheet';
import { useExitDelay } from './player/useExitDelay';
import { useFailureToast } from './player/useFailureToast';

/** The player, drawn over the navigator so that the screen beneath keeps its state. */
export function PlayerOverlay() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const track = useSelector(selectCurrentTrack);
  const isOpen = useSelector(selectIsPlayerOpen);
  const isFocusMode = useSelector(selectIsFocusMode);
  const isPlayerMounted = useExitDelay(isOpen);
  const isFocusModeMounted = useExitDelay(isFocusMode);

  useAlbumEndSheet();
  useFailureToast();
  useAppStateChange(isActive => isActive && dispatch(startPlayback()));
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    const getRouteKey = () =>
      navigation.isReady() ? navigation.getCurrentRoute()?.key : undefined;
    const routeKey = getRouteKey();
    return navigation.addListener('state', () => {
      if (getRouteKey() !== routeKey) {
        dispatch(playerMinimized());
      }
    });
  }, [dispatch, isOpen, navigation]);

  return (
    track !== null && (
      <ThemeProvider scheme="dark">
        {isPlayerMounted && (
          <NowPlaying
            isOpen={isOpen}
            isCovered={isFocusMode}
            onClose={() => dispatch(playerMinimized())}
            onFocusModePress={() => dispatch(focusModeChanged(true))}
          />
        )}
        {isFocusModeMounted && (
          <FocusMode
            track={track}
            isOpen={isFocusMode}
            onClose={() => dispatch(focusModeChanged(false))}
          />
        )}
      </ThemeProvider>
    )
  );
}
