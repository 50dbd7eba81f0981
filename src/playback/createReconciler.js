import { createNativeQueue } from './createNativeQueue';
import { createPlayerSetup } from './createPlayerSetup';
import { createTransport } from './createTransport';

/**
 * Keeps the track player equal to `handlers.getTarget()`: null when no item is
 * active, or `{ playId, isPlaying, items, range }`. `playId` changes with each start
 * of a track, and `items` holds the current track and those after it. The optional
 * `range`, `{ startSec, endSec }`, plays an excerpt without updating `progressStore`.
 *
 * Passes never overlap, and each reads the latest target, so rapid commands
 * coalesce. A pass queries the player rather than trusting event payloads, which
 * differ between platforms and can be stale. It uses no timer, because timers stop
 * in the background.
 */
export function createReconciler({
  trackPlayer,
  mediaLibrary,
  clock,
  progressStore,
  handlers,
}) {
  const { default: player, State } = trackPlayer;
  const { setUpPlayer, applyOptions } = createPlayerSetup(
    trackPlayer,
    handlers,
  );
  const queue = createNativeQueue(trackPlayer, mediaLibrary);
  const transport = createTransport({ player, clock, handlers });
  let loadedPlayId = null;
  let isSeekPending = false;
  let endedIndex = null;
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

  async function readPlayer() {
    const [nativeIndex, { state, error }, playWhenReady] = await Promise.all([
      player.getActiveTrackIndex(),
      player.getPlaybackState(),
      player.getPlayWhenReady(),
    ]);
    readTrackChanges(nativeIndex);
    if (!isTargetLoaded()) {
      await transport.refreshPlayWhenReady();
    } else if (state === State.Error) {
      handlers.onTrackFailed(loadedPlayId, error);
    } else {
      transport.readSystemChange(playWhenReady);
      if (state === State.Playing && handlers.getTarget()?.isPlaying) {
        handlers.onTrackPlaying();
      }
    }
  }

  async function loadTarget({ playId, isPlaying, items, range }) {
    loadedPlayId = null;
    isSeekPending = !range && progressStore.getProgress().positionSec > 0;
    if (!isPlaying || isSeekPending || range) {
      await transport.pauseAudio();
    }
    await queue.loadItem(items[0]);
    if (range) {
      await player.seekTo(range.startSec);
    }
    // A reset clears playWhenReady, as does a skip on iOS unless audio was running.
    await transport.refreshPlayWhenReady();
    endedIndex = null;
    loadedPlayId = playId;
  }

  function reportProgress({ track, position, duration }) {
    if (
      track !== queue.getActiveIndex() ||
      isSeekPending ||
      !isTargetLoaded()
    ) {
      return;
    }
    const { range } = handlers.getTarget();
    if (!range) {
      progressStore.updateProgress({
        positionSec: position,
        durationSec: duration,
      });
    } else if (position >= range.endSec) {
      finishLoadedTrack();
    }
    handlers.onProgress();
    if (handlers.getVolume() < 1) {
      schedulePass();
    }
  }

  async function unloadTrack() {
    loadedPlayId = null;
    await transport.pauseAudio();
    // An empty queue has no lock screen controls, and so no Next to pass a failed track.
    if (trackPlayer.isAppActive() || !handlers.hasTrackFailed()) {
      await queue.clearItems();
    }
  }

  async function applyTarget(target) {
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
    if (!target.isPlaying) {
      await transport.pauseAudio();
    }
    await transport.setVolume(handlers.getVolume());
    if (target.isPlaying) {
      await transport.startAudio(!target.range);
    }
    await queue.updateItems(target.items);
  }

  async function runPass() {
    isPassScheduled = false;
    let target = handlers.getTarget();
    try {
      if (!(await setUpPlayer())) {
        return;
      }
      if (queue.getActiveIndex() >= 0) {
        await readPlayer();
      }
      target = handlers.getTarget();
      await (target === null ? unloadTrack() : applyTarget(target));
      await applyOptions();
    } catch (error) {
      console.warn(error);
      handlers.onTrackFailed(target?.playId, error);
      await queue.resyncItems().catch(handlers.onError);
      await unloadTrack().catch(handlers.onError);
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
    reportInterruption: transport.reportInterruption,
    reportQueueEnd({ track }) {
      endedIndex = track;
      schedulePass();
    },
    seekTo(positionSec) {
      isSeekPending = true;
      progressStore.updateProgress({ positionSec });
      return schedulePass();
    },
  };
}
