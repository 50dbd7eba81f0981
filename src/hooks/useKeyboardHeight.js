import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(eventName =>
    Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
}

const getKeyboardHeight = () =>
  Keyboard.isVisible() ? Math.max(0, Keyboard.metrics().height) : 0;

/** Returns 0 without an on-screen keyboard. On Android it excludes the bottom inset. */
export const useKeyboardHeight = () =>
  useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
