/**
 * The position in the current track. It lives outside Redux, so that a tick reaches
 * only its subscribers. `durationSec` is 0 until the track player reports it.
 */
export function createProgressStore() {
  const listeners = new Set();
  let progress = { positionSec: 0, durationSec: 0 };

  return {
    getProgress: () => progress,
    updateProgress(changes) {
      progress = { ...progress, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
