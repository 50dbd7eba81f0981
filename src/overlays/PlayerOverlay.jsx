import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useListenLaterToast } from '../components/albumLists/useListenLaterToast';
import { CoveredRegion } from '../components/overlay/CoveredRegion';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { useExitDelay } from '../hooks/useExitDelay';
import { useTrackMetadata } from '../hooks/useTrackMetadata';
import {
  focusModeChanged,
  playerMinimized,
} from '../store/playback/playbackSlice';
import {
  selectCurrentTrackId,
  selectIsFocusMode,
  selectIsPlayerOpen,
} from '../store/playback/selectors';
import { startPlayback } from '../store/playback/startPlayback';
import { ThemeProvider, useTheme } from '../theme/ThemeContext';
import { FocusMode } from './player/FocusMode';
import { NowPlaying } from './player/NowPlaying';
import { useAlbumEndSheet } from './player/useAlbumEndSheet';
import { useFailureToast } from './player/useFailureToast';
import { useSleepResumeSheet } from './player/useSleepResumeSheet';

/**
 * The player, drawn over the navigator so that the screen beneath keeps its state.
 * With `isPreloaded` it stays mounted while closed.
 */
export function PlayerOverlay({ isPreloaded }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { scheme } = useTheme();
  const track = useTrackMetadata(useSelector(selectCurrentTrackId));
  const isOpen = useSelector(selectIsPlayerOpen);
  const isFocusMode = useSelector(selectIsFocusMode);
  const isPlayerShown = useExitDelay(isOpen);
  const isFocusModeMounted = useExitDelay(isFocusMode);

  useAlbumEndSheet();
  useFailureToast();
  useListenLaterToast();
  useSleepResumeSheet();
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

  // Inside the conditional JSX, the compiler would recreate these with `isOpen`.
  const minimizePlayer = () => dispatch(playerMinimized());
  const openFocusMode = () => dispatch(focusModeChanged(true));

  return (
    <ThemeProvider scheme="dark">
      {(isPreloaded || isPlayerShown) && (
        <View
          collapsable={false}
          style={[styles.player, !isPlayerShown && styles.hidden]}
        >
          <CoveredRegion isCovered={!isOpen}>
            <NowPlaying
              isOpen={isOpen}
              isCovered={isFocusMode}
              noteScheme={scheme}
              onClose={minimizePlayer}
              onFocusModePress={openFocusMode}
            />
          </CoveredRegion>
        </View>
      )}
      {isFocusModeMounted && track !== null && (
        <FocusMode
          track={track}
          isOpen={isFocusMode}
          onClose={() => dispatch(focusModeChanged(false))}
        />
      )}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  // The closed player lies below the window, and would make a browser's root scrollable.
  player: {
    ...StyleSheet.absoluteFillObject,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  // Phones use the opacity; `visibility` is for the browser.
  hidden: { opacity: 0, visibility: 'hidden' },
});
