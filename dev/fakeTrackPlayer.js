const Event = {
  PlaybackActiveTrackChanged: 'playback-active-track-changed',
  PlaybackError: 'playback-error',
  PlaybackPlayWhenReadyChanged: 'playback-play-when-ready-changed',
  PlaybackProgressUpdated: 'playback-progress-updated',
  PlaybackQueueEnded: 'playback-queue-ended',
  PlaybackState: 'playback-state',
  RemoteDuck: 'remote-duck',
  RemoteNext: 'remote-next',
  RemotePause: 'remote-pause',
  RemotePlay: 'remote-play',
  RemotePrevious: 'remote-previous',
  RemoteSeek: 'remote-seek',
  RemoteStop: 'remote-stop',
};

const State = {
  Ended: 'ended',
  Error: 'error',
  None: 'none',
  Paused: 'paused',
  Playing: 'playing',
};

const Capability = {
  Pause: 'pause',
  Play: 'play',
  SeekTo: 'seek',
  SkipToNext: 'next',
  SkipToPrevious: 'previous',
};

const createCodedError = code => Object.assign(new Error(code), { code });

/**
 * Implements the part of the `trackPlayer` service that the app uses, with the
 * behaviour of `platform` ('android' or 'ios'). Time passes only in `advanceTime`.
 */
export function createFakeTrackPlayer({ platform = 'android' } = {}) {
  const subscriptions = new Set();
  const corruptUrls = new Set();
  let queue = [];
  let index;
  let position = 0;
  let state = State.None;
  let playWhenReady = false;
  let options = null;
  let isSetUp = false;
  let isInBackground = false;

  // Native events arrive asynchronously.
  async function emitEvent(event, payload) {
    await Promise.resolve();
    subscriptions.forEach(
      subscription =>
        subscription.event === event && subscription.listener(payload),
    );
  }

  function setState(newState) {
    if (newState !== state) {
      state = newState;
      emitEvent(Event.PlaybackState, { state });
    }
  }

  function updateState() {
    if (index === undefined) {
      setState(State.None);
    } else if (corruptUrls.has(queue[index].url)) {
      setState(State.Error);
    } else {
      setState(playWhenReady ? State.Playing : State.Paused);
    }
  }

  function setPlayWhenReady(newPlayWhenReady) {
    if (newPlayWhenReady !== playWhenReady) {
      playWhenReady = newPlayWhenReady;
      emitEvent(Event.PlaybackPlayWhenReadyChanged, { playWhenReady });
    }
    updateState();
  }

  function activateIndex(newIndex) {
    emitEvent(Event.PlaybackActiveTrackChanged, {
      index: newIndex,
      track: queue[newIndex],
      lastIndex: platform === 'android' ? newIndex - 1 : index,
      lastPosition: position,
    });
    index = newIndex;
    position = 0;
    updateState();
  }

  const getProgress = () => ({
    position,
    duration: queue[index]?.duration ?? 0,
  });

  const commands = {
    updateOptions(newOptions) {
      options = newOptions;
    },
    add(tracks) {
      if (tracks.some(track => 'artwork' in track && !track.artwork)) {
        throw createCodedError('invalid_track_object');
      }
      queue.push(...tracks);
      if (index === undefined) {
        activateIndex(0);
      }
    },
    remove(indexes) {
      queue = queue.filter((_track, itemIndex) => !indexes.includes(itemIndex));
      if (indexes.includes(index)) {
        activateIndex(queue.length > 0 ? index % queue.length : undefined);
      }
    },
    reset() {
      queue = [];
      activateIndex(undefined);
    },
    skip(newIndex) {
      if (!(newIndex in queue)) {
        throw createCodedError('index_out_of_bounds');
      }
      if (platform === 'ios') {
        setPlayWhenReady(state === State.Playing);
      }
      activateIndex(newIndex);
    },
    seekTo(newPosition) {
      position = newPosition;
      updateState();
    },
    // Android's lock screen shows new metadata for the active track only.
    updateMetadataForTrack(trackIndex, metadata) {
      if (trackIndex === index) {
        queue[index] = { ...queue[index], ...metadata };
      }
    },
    play: () => setPlayWhenReady(true),
    pause: () => setPlayWhenReady(false),
    getActiveTrack: () => queue[index],
    getActiveTrackIndex: () => index,
    getPlaybackState: () => ({ state }),
    getPlayWhenReady: () => playWhenReady,
    getProgress,
  };

  const player = {
    async setupPlayer() {
      if (isSetUp) {
        throw createCodedError('player_already_initialized');
      }
      if (isInBackground) {
        throw createCodedError('android_cannot_setup_player_in_background');
      }
      isSetUp = true;
    },
    registerPlaybackService() {},
    addEventListener(event, listener) {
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

    // The remaining members are controls for tests.

    emitEvent,
    corruptUrls,
    getSnapshot: () => ({
      state,
      position,
      queue,
      options,
      track: queue[index],
      listenerCount: subscriptions.size,
    }),
    setBackground(newIsInBackground) {
      isInBackground = newIsInBackground;
    },
    advanceTime(durationSec) {
      if (state === State.Playing) {
        position += durationSec;
        emitEvent(Event.PlaybackProgressUpdated, {
          ...getProgress(),
          track: index,
        });
      }
    },
    /** Plays the active track to its end. */
    finishTrack() {
      if (state !== State.Playing) {
        return;
      }
      position = queue[index].duration;
      if (index + 1 < queue.length) {
        activateIndex(index + 1);
      } else {
        setState(State.Ended);
        emitEvent(Event.PlaybackQueueEnded, { track: index, position });
      }
    },
  };
}
