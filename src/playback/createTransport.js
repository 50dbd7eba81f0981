// iOS reports an interruption and the pause that it causes in either order.
const INTERRUPTION_TOLERANCE_MS = 1000;

/** Mirrors the player's `playWhenReady` and volume, and reports the system's changes. */
export function createTransport({ player, clock, handlers }) {
  let playWhenReady = false;
  let volume = 1;
  let systemPauseTime = -Infinity;
  let isInterrupted = false;
  let isResumable = true;

  async function refreshPlayWhenReady() {
    playWhenReady = await player.getPlayWhenReady();
  }

  return {
    refreshPlayWhenReady,

    /** With `resumesAfterInterruption` false, an interruption ends this playback. */
    async startAudio(resumesAfterInterruption) {
      isResumable = resumesAfterInterruption;
      if (playWhenReady) {
        return;
      }
      isInterrupted = false;
      await player.play();
      // When Android denies audio focus, `play` resolves and no event follows.
      await refreshPlayWhenReady();
      if (!playWhenReady) {
        handlers.onPause();
      }
    },

    async pauseAudio() {
      if (playWhenReady) {
        playWhenReady = false;
        isInterrupted = false;
        systemPauseTime = -Infinity;
        await player.pause();
      }
    },

    async setVolume(newVolume) {
      if (newVolume !== volume) {
        await player.setVolume(newVolume);
        volume = newVolume;
      }
    },

    // The system pauses on unplug and on an interruption. iOS resumes after every
    // interruption, which is accepted only if that interruption caused the pause.
    readSystemChange(nativePlayWhenReady) {
      if (nativePlayWhenReady === playWhenReady) {
        return;
      }
      playWhenReady = nativePlayWhenReady;
      if (!playWhenReady) {
        systemPauseTime = clock.getMonotonicTime();
        handlers.onPause();
      } else if (isInterrupted) {
        isInterrupted = false;
        handlers.onPlay();
      }
    },

    reportInterruption({ paused, permanent }) {
      if (paused) {
        const elapsedMs = clock.getMonotonicTime() - systemPauseTime;
        isInterrupted =
          isResumable &&
          !permanent &&
          (playWhenReady || elapsedMs < INTERRUPTION_TOLERANCE_MS);
      }
    },
  };
}
