import { createListenerSet } from './createListenerSet';

/** Implements the `network` service. `setConnectionType` simulates a change. */
export function createFakeNetwork() {
  const changeListeners = createListenerSet();
  let connectionType = 'unmetered';

  return {
    getConnectionType: async () => connectionType,
    addChangeListener: listener =>
      changeListeners.addListener(() => listener(connectionType)),
    setConnectionType(newType) {
      connectionType = newType;
      changeListeners.notifyListeners();
    },
  };
}
