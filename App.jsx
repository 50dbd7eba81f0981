import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import {
  Appearance,
  StatusBar,
  StyleSheet,
  useColorScheme,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { BannerLayout } from './src/components/nav/BannerLayout';
import { OverlayProvider } from './src/components/overlay/OverlayProvider';
import { StorageBanner } from './src/components/StorageBanner';
import { TapGuardContext } from './src/components/ui/TapGuardContext';
import { subscribeWhileActive } from './src/hooks/subscribeWhileActive';
import { usePreference } from './src/hooks/usePreference';
import { ServicesContext } from './src/hooks/useServices';
import { createTapGuard } from './src/lib/touches';
import { AppShell } from './src/navigation/AppShell';
import { NavigationProvider } from './src/navigation/NavigationProvider';
import { CrashScreen } from './src/screens/CrashScreen';
import { logError } from './src/store/errorLog/errorLog';
import {
  albumEndAcknowledged,
  playerMinimized,
} from './src/store/playback/playbackSlice';
import { ThemeProvider } from './src/theme/ThemeContext';
import { palettes } from './src/theme/tokens';

function ThemedRoot({ children }) {
  const [appearance] = usePreference('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const [tapGuard] = useState(createTapGuard);

  useEffect(() => {
    // Native menus and system bars follow this. Browsers have no such setting.
    Appearance.setColorScheme?.(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <GestureHandlerRootView
      onStartShouldSetResponderCapture={tapGuard.recordTouchStart}
      style={[styles.root, { backgroundColor: palettes[scheme].background }]}
    >
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <TapGuardContext value={tapGuard}>
        <ThemeProvider scheme={scheme}>{children}</ThemeProvider>
      </TapGuardContext>
    </GestureHandlerRootView>
  );
}

export function App({ store, services }) {
  const viewStore = useMemo(
    () => ({ ...store, subscribe: subscribeWhileActive(store.subscribe) }),
    [store],
  );

  // The store outlives a render error, and would reopen the overlay that threw.
  function closePlayerOverlays() {
    store.dispatch(playerMinimized());
    store.dispatch(albumEndAcknowledged());
  }

  return (
    <StoreProvider store={viewStore}>
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemedRoot>
            <BannerLayout banner={<StorageBanner />}>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={error => logError(services, 'render', error)}
                onReset={closePlayerOverlays}
              >
                <NavigationProvider>
                  <OverlayProvider>
                    <AppShell />
                  </OverlayProvider>
                </NavigationProvider>
              </ErrorBoundary>
            </BannerLayout>
          </ThemedRoot>
        </SafeAreaProvider>
      </ServicesContext>
    </StoreProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
