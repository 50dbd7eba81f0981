export function createListenerSet() {
  const listeners = new Set();

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners() {
      Array.from(listeners).forEach(listener => listener());
    },
  };
}
