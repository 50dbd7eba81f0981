import { createNativeQueue } from './createNativeQueue';
import { createPlayerSetup } from './createPlayerSetup';

// iOS reports an interruption and the pause that it causes in either order.
const INTERRUPTION_TOLERANCE_MS = 1000;

/**
 * Keeps the track player equal to `handlers.getTarget()`: null for silence, or
 * `{ playId, isPlaying, items }`, where `playId` changes with each start of a track
 * and `items` holds the current track and those after it.
 *
 * Passes never overlap, and each reads the latest target, so rapid commands
 * coalesce. A pass queries the player rather than trusting event payloads, which
 * differ between platforms and can be stale.
 */
export function createReconciler({
  trackPlayer,
  mediaLibrary,
  clock,
  progressStore,
  handlers,
}) {
  const { default: player, State } = trackPlayer;
  const setUpPlayer = createPlayerSetup(trackPlayer);
  const queue = createNativeQueue(player, mediaLibrary);
  let loadedPlayId = null;
  let playWhenReady = false;
  let isSeekPending = false;
  let endedIndex = null;
  let systemPauseTime = -Infinity;
  let isInterrupted = false;
  let lastPass = Promise.resolve();
  let isPassScheduled = false;

  const isTargetLoaded = () => handlers.getTarget()?.playId === loadedPlayId;

  function finishLoadedTrack() {
    const wasTargetLoaded = isTargetLoaded();
    loadedPlayId = null;
    if (wasTargetLoaded) {
      handlers.onTrackFinished();
    }
    return wasTargetLoaded;
  }

  function readTrackChanges(nativeIndex) {
    while (queue.getActiveIndex() < nativeIndex) {
      queue.advanceIndex();
      const target = finishLoadedTrack() && handlers.getTarget();
      if (target && queue.isActiveItem(target.items[0])) {
        loadedPlayId = target.playId;
      }
    }
    if (endedIndex === queue.getActiveIndex()) {
      endedIndex = null;
      finishLoadedTrack();
    }
  }

  // The system pauses on unplug and on an interruption. iOS resumes after every
  // interruption, which stands only if that interruption caused the pause.
  function readSystemPause(nativePlayWhenReady) {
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
  }

  async function readPlayer() {
    const [nativeIndex, { state }, nativePlayWhenReady] = await Promise.all([
      player.getActiveTrackIndex(),
      player.getPlaybackState(),
      player.getPlayWhenReady(),
    ]);
    readTrackChanges(nativeIndex);
    if (!isTargetLoaded()) {
      playWhenReady = nativePlayWhenReady;
    } else if (state === State.Error) {
      handlers.onTrackFailed(loadedPlayId);
    } else {
      readSystemPause(nativePlayWhenReady);
      if (state === State.Playing && handlers.getTarget().isPlaying) {
        handlers.onTrackPlaying();
      }
    }
  }

  async function setPlayWhenReady(isPlaying) {
    if (isPlaying !== playWhenReady) {
      playWhenReady = isPlaying;
      isInterrupted = false;
      await (isPlaying ? player.play() : player.pause());
    }
  }

  async function loadTarget({ playId, isPlaying, items }) {
    loadedPlayId = null;
    isSeekPending = progressStore.getProgress().positionSec > 0;
    if (!isPlaying || isSeekPending) {
      await setPlayWhenReady(false);
    }
    await queue.loadItem(items[0]);
    // A skip on iOS clears playWhenReady unless audio was running.
    playWhenReady = await player.getPlayWhenReady();
    endedIndex = null;
    loadedPlayId = playId;
  }

  function reportProgress({ track, position, duration }) {
    if (
      track === queue.getActiveIndex() &&
      !isSeekPending &&
      isTargetLoaded()
    ) {
      progressStore.updateProgress({
        positionSec: position,
        durationSec: duration,
      });
    }
  }

  async function applyTarget(target) {
    if (target === null) {
      loadedPlayId = null;
      await setPlayWhenReady(false);
      await queue.clearItems();
      return;
    }
    if (
      target.playId !== loadedPlayId ||
      !queue.isActiveItem(target.items[0])
    ) {
      await loadTarget(target);
    }
    if (!isTargetLoaded()) {
      return;
    }
    while (isSeekPending) {
      const progress = progressStore.getProgress();
      await player.seekTo(progress.positionSec);
      isSeekPending = progress !== progressStore.getProgress();
    }
    await setPlayWhenReady(target.isPlaying);
    await queue.updateItems(target.items);
  }

  async function runPass() {
    isPassScheduled = false;
    let target = handlers.getTarget();
    try {
      if (!(await setUpPlayer(handlers.getResumeOnConnect()))) {
        handlers.onPause();
        return;
      }
      if (queue.getActiveIndex() >= 0) {
        await readPlayer();
      }
      target = handlers.getTarget();
      await applyTarget(target);
    } catch (error) {
      console.warn(error);
      loadedPlayId = null;
      handlers.onTrackFailed(target?.playId);
      await queue.clearItems().catch(() => {});
    }
  }

  /** Resolves when the player matches the target as of this call. */
  function schedulePass() {
    if (!isPassScheduled) {
      isPassScheduled = true;
      lastPass = lastPass.then(runPass);
    }
    return lastPass;
  }

  return {
    schedulePass,
    reportProgress,
    reportQueueEnd({ track }) {
      endedIndex = track;
      schedulePass();
    },
    reportInterruption({ paused, permanent }) {
      if (paused) {
        const elapsedMs = clock.getMonotonicTime() - systemPauseTime;
        isInterrupted =
          !permanent &&
          (playWhenReady || elapsedMs < INTERRUPTION_TOLERANCE_MS);
      }
    },
    seekTo(positionSec) {
      isSeekPending = true;
      progressStore.updateProgress({ positionSec });
      return schedulePass();
    },
  };
}
