import { createListenerSet } from './createListenerSet';

/** Implements the `audioRoute` service. `emitConnect` simulates headphones. */
export function createFakeAudioRoute() {
  const connectListeners = createListenerSet();

  return {
    addConnectListener: connectListeners.addListener,
    emitConnect: connectListeners.notifyListeners,
  };
}
