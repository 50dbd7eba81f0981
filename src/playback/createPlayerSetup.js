const PROGRESS_INTERVAL_SEC = 0.5;
const DEFAULT_GRACE_PERIOD_SEC = 5;

/**
 * How long a paused player stays a foreground service while resume on connect is
 * on. After that, Android refuses to start playback from the background.
 */
export const RESUME_GRACE_PERIOD_SEC = 30 * 60;

function createOptions({ Capability }, resumeOnConnect) {
  const compactCapabilities = [
    Capability.Play,
    Capability.Pause,
    Capability.SkipToPrevious,
    Capability.SkipToNext,
  ];
  return {
    compactCapabilities,
    capabilities: [...compactCapabilities, Capability.SeekTo],
    progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
    android: {
      stopForegroundGracePeriod: resumeOnConnect
        ? RESUME_GRACE_PERIOD_SEC
        : DEFAULT_GRACE_PERIOD_SEC,
    },
  };
}

/**
 * Returns `setUpPlayer(resumeOnConnect)`, which resolves to whether the player is
 * ready. Android refuses set-up in the background, so each call retries it.
 */
export function createPlayerSetup(trackPlayer) {
  const player = trackPlayer.default;
  let isSetUp = false;
  let appliedResumeOnConnect = null;

  return async function setUpPlayer(resumeOnConnect) {
    isSetUp ||= await player
      .setupPlayer({ autoHandleInterruptions: true })
      .then(
        () => true,
        error => error.code === 'player_already_initialized',
      );
    if (isSetUp && resumeOnConnect !== appliedResumeOnConnect) {
      await player.updateOptions(createOptions(trackPlayer, resumeOnConnect));
      appliedResumeOnConnect = resumeOnConnect;
    }
    return isSetUp;
  };
}
