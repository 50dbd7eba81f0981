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
