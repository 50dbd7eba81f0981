import { Capability, Event, State } from './trackPlayer/constants';
import { createCodedError, createEngine } from './trackPlayer/createEngine';

/**
 * Implements the part of the `trackPlayer` service that the app uses, with the
 * behaviour of the patched library on `platform` ('android' or 'ios'). Time passes
 * only in `advanceTime`.
 */
export function createFakeTrackPlayer({ platform = 'android' } = {}) {
  const isIos = platform === 'ios';
  const subscriptions = new Set();
  const deferredCallbacks = [];
  const { native, commands, finishTrack, setInterrupted } = createEngine({
    isIos,
    emitEvent,
  });
  let isSetUp = false;

  // Native events arrive asynchronously.
  async function emitEvent(event, payload) {
    if (native.isSessionLost && event.startsWith('remote-')) {
      return;
    }
    await Promise.resolve();
    subscriptions.forEach(
      subscription =>
        subscription.event === event && subscription.listener(payload),
    );
  }

  const player = {
    async setupPlayer() {
      if (isSetUp) {
        throw createCodedError('player_already_initialized');
      }
      if (native.isInBackground && !isIos) {
        throw createCodedError('android_cannot_setup_player_in_background');
      }
      isSetUp = true;
    },
    addEventListener(event, listener) {
      if (isIos && event === Event.PlayerError) {
        throw new RangeError(`${event} is not a supported event type`);
      }
      const subscription = { event, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
  };
  Object.entries(commands).forEach(([name, runCommand]) => {
    player[name] = async (...parameters) => {
      if (!isSetUp) {
        throw createCodedError('player_not_initialized');
      }
      return runCommand(...parameters);
    };
  });

  return {
    default: player,
    Capability,
    Event,
    State,
    platform,
    isAppActive: () => !native.isInBackground,

    // The remaining members are controls for tests.

    emitEvent,
    finishTrack,
    setInterrupted,
    corruptUrls: native.corruptUrls,
    getSnapshot: () => ({
      ...native,
      isSetUp,
      track: commands.getActiveTrack(),
      listenerCount: subscriptions.size,
    }),
    setBackground(isInBackground) {
      native.isInBackground = isInBackground;
      if (!isInBackground) {
        native.isSessionLost = false;
        deferredCallbacks.splice(0).forEach(callback => callback());
      }
    },
    /** Runs a due timer's `callback`. In the background only a playing iPhone does so at once. */
    runTimerCallback(callback) {
      if (!native.isInBackground || (isIos && native.state === State.Playing)) {
        callback();
      } else {
        deferredCallbacks.push(callback);
      }
    },
    pressHeadsetButton: () =>
      emitEvent(native.playWhenReady ? Event.RemotePause : Event.RemotePlay),
    unplugHeadset: commands.pause,
    advanceTime(durationSec) {
      if (native.state !== State.Playing) {
        return;
      }
      native.position += durationSec;
      if (native.options.progressUpdateEventInterval > 0) {
        emitEvent(Event.PlaybackProgressUpdated, {
          ...commands.getProgress(),
          track: native.index,
        });
      }
    },
  };
}
