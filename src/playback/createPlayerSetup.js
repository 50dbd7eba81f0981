import { isShallowEqual } from '../utils/collections';

const PROGRESS_INTERVAL_SEC = 0.5;
const DEFAULT_GRACE_PERIOD_SEC = 5;

/**
 * How long a paused player stays a foreground service while resume on connect is
 * on. After that, Android refuses to start playback from the background.
 */
export const RESUME_GRACE_PERIOD_SEC = 30 * 60;

function createOptions({ Capability }, { isPlaying, resumeOnConnect }) {
  const compactCapabilities = [
    Capability.Play,
    Capability.Pause,
    Capability.SkipToPrevious,
    Capability.SkipToNext,
  ];
  return {
    compactCapabilities,
    capabilities: [...compactCapabilities, Capability.SeekTo],
    // Android's progress timer would otherwise keep polling a paused player.
    progressUpdateEventInterval: isPlaying ? PROGRESS_INTERVAL_SEC : 0,
    android: {
      stopForegroundGracePeriod: resumeOnConnect
        ? RESUME_GRACE_PERIOD_SEC
        : DEFAULT_GRACE_PERIOD_SEC,
    },
  };
}

export function createPlayerSetup(trackPlayer, handlers) {
  const player = trackPlayer.default;
  let isSetUp = false;
  let appliedSettings = {};

  async function applyOptions() {
    const settings = {
      isPlaying: handlers.getTarget()?.isPlaying ?? false,
      resumeOnConnect: handlers.getResumeOnConnect(),
    };
    if (!isShallowEqual(settings, appliedSettings)) {
      await player.updateOptions(createOptions(trackPlayer, settings));
      appliedSettings = settings;
    }
  }

  function isPlayerNeeded() {
    const target = handlers.getTarget();
    return (
      target !== null && (target.isPlaying || handlers.getResumeOnConnect())
    );
  }

  /**
   * Sets the player up once it has something to play or resume, and resolves to
   * whether it is set up. Android refuses in the background, so each call retries.
   */
  async function setUpPlayer() {
    if (isSetUp || !isPlayerNeeded()) {
      return isSetUp;
    }
    try {
      await player.setupPlayer({ autoHandleInterruptions: true });
    } catch (error) {
      if (error.code !== 'player_already_initialized') {
        handlers.onError(error);
        handlers.onPause();
        return false;
      }
    }
    isSetUp = true;
    await applyOptions();
    return true;
  }

  return { setUpPlayer, applyOptions };
}
