import { NativeModules } from 'react-native';

export function createClock() {
  return {
    getTime: () => Date.now(),
    // performance.now() stops while an Android device sleeps, which would
    // extend a PIN unlock by the duration of the sleep.
    getMonotonicTime: () => NativeModules.VersoClock.getMonotonicTime(),
  };
}
