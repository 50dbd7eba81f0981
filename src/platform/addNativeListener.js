import { NativeEventEmitter } from 'react-native';

/** Subscribes to an event without a payload. Returns the removal function. */
export function addNativeListener(nativeModule, eventName, listener) {
  const subscription = new NativeEventEmitter(nativeModule).addListener(
    eventName,
    () => listener(),
  );
  return () => subscription.remove();
}
