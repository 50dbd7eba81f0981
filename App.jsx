import { useEffect, useMemo } from 'react';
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
import { OverlayProvider } from './src/components/overlay/OverlayProvider';
import { SaveErrorBanner } from './src/components/SaveErrorBanner';
import { recordTouchStart } from './src/components/ui/doubleTap';
import { subscribeWhileActive } from './src/hooks/subscribeWhileActive';
import { usePreference } from './src/hooks/usePreference';
import { ServicesContext } from './src/hooks/useServices';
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

  useEffect(() => {
    // Native menus and system bars follow this. Browsers have no such setting.
    Appearance.setColorScheme?.(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <GestureHandlerRootView
      onStartShouldSetResponderCapture={recordTouchStart}
      style={[styles.root, { backgroundColor: palettes[scheme].background }]}
    >
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ThemeProvider scheme={scheme}>{children}</ThemeProvider>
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
            <SaveErrorBanner />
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
          </ThemedRoot>
        </SafeAreaProvider>
      </ServicesContext>
    </StoreProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
