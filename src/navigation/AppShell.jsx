import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAutomaticBackup } from '../components/backup/useAutomaticBackup';
import { useLockLifecycle } from '../components/lock/useLockLifecycle';
import { Screen } from '../components/nav/Screen';
import { SheetPreloader } from '../components/overlay/SheetPreloader';
import { InertView } from '../components/ui/InertView';
import { Spinner } from '../components/ui/Spinner';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { PlayerOverlay } from '../overlays/PlayerOverlay';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { selectHasAlbums } from '../store/library/listSelectors';
import { selectIsPlayerOpen } from '../store/playback/selectors';
import { selectPermissionStatus } from '../store/scan/scanSlice';
import { refreshPermission, startLibrarySync } from '../store/scan/thunks';
import {
  appStateChanged,
  startDailySnapshots,
} from '../store/snapshots/dailySnapshots';
import {
  selectIsHydrated,
  selectIsRecovering,
  selectReadErrorCode,
} from '../store/storage/storageSlice';
import { retrySave } from '../store/storage/thunks';
import { NavigatorTabBar } from './NavigatorTabBar';
import { RootNavigator } from './RootNavigator';
import { usePreloading } from './usePreloading';
import { useResetOnReplace } from './useResetOnReplace';

/** Chooses between recovery, onboarding and the app, and runs the app-wide effects. */
export function AppShell() {
  const dispatch = useDispatch();
  const hasReadError = useSelector(selectReadErrorCode) !== null;
  const isHydrated = useSelector(selectIsHydrated);
  const isRecovering = useSelector(selectIsRecovering);
  const hasAlbums = useSelector(selectHasAlbums);
  const permissionStatus = useSelector(selectPermissionStatus);
  const isPlayerOpen = useSelector(selectIsPlayerOpen);
  const tabControllerRef = useRef(null);
  const { isPlayerPreloaded, isPreloadingSheet } =
    usePreloading(tabControllerRef);

  useAutomaticBackup();
  useLockLifecycle();
  useResetOnReplace();
  useEffect(() => dispatch(startLibrarySync()), [dispatch]);
  useEffect(() => dispatch(startDailySnapshots()), [dispatch]);
  useAppStateChange(isActive => {
    dispatch(retrySave());
    dispatch(appStateChanged(isActive));
    if (isActive) {
      dispatch(refreshPermission());
    }
  });

  if (hasReadError) {
    return <RecoveryScreen />;
  }
  if (isRecovering) {
    return (
      <Screen>
        <Spinner />
      </Screen>
    );
  }
  // Until storage is checked, an empty library can be data that awaits its recovery.
  if (!hasAlbums && (!isHydrated || permissionStatus === 'unknown')) {
    return null;
  }
  if (permissionStatus === 'undetermined') {
    return <OnboardingScreen />;
  }
  return (
    <>
      <InertView isInert={isPlayerOpen} style={styles.screens}>
        <RootNavigator tabControllerRef={tabControllerRef} />
        <NavigatorTabBar tabControllerRef={tabControllerRef} />
      </InertView>
      <PlayerOverlay isPreloaded={isPlayerPreloaded} />
      {isPreloadingSheet && <SheetPreloader />}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
