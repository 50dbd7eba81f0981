import { AppState } from 'react-native';

/**
 * Wraps a store's `subscribe`, so that listeners are not called while the app is
 * inactive and are called once when it returns. Fabric queues every background
 * render in memory until then.
 */
export const subscribeWhileActive = subscribe => listener => {
  let isActive = true;
  const unsubscribe = subscribe(() => isActive && listener());
  const subscription = AppState.addEventListener('change', appState => {
    isActive = appState === 'active';
    if (isActive) {
      listener();
    }
  });
  return () => {
    subscription.remove();
    unsubscribe();
  };
};

/** Like `setInterval`, with no timer while the app is inactive. Returns a function that stops it. */
export function startActiveInterval(callback, intervalMs) {
  let intervalId = setInterval(callback, intervalMs);
  const subscription = AppState.addEventListener('change', appState => {
    clearInterval(intervalId);
    if (appState === 'active') {
      intervalId = setInterval(callback, intervalMs);
      callback();
    }
  });
  return () => {
    subscription.remove();
    clearInterval(intervalId);
  };
}
