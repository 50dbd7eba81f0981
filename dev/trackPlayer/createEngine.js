import { Event, State } from './constants';

const DECODE_ERROR = { code: 'parsing-failed', message: 'Source error' };

export const createCodedError = code =>
  Object.assign(new Error(code), { code });

/** The state machine of ExoPlayer or AVPlayer, with the events that each emits. */
export function createEngine({ isIos, emitEvent }) {
  const native = {
    queue: [],
    index: undefined,
    position: 0,
    state: State.None,
    playWhenReady: false,
    volume: 1,
    options: null,
    corruptUrls: new Set(),
    isInBackground: false,
    isInterrupted: false,
    // iOS does not reactivate an audio session that was deactivated in the background.
    isSessionLost: false,
  };
  const getActiveTrack = () => native.queue[native.index];

  function assertIndex(index) {
    if (!(index in native.queue)) {
      throw createCodedError('index_out_of_bounds');
    }
  }

  function setState(state) {
    if (state !== native.state) {
      native.state = state;
      emitEvent(Event.PlaybackState, { state });
    }
  }

  function updateState() {
    if (native.index === undefined || native.state === State.Error) {
      return;
    }
    if (
      native.playWhenReady &&
      !native.isInterrupted &&
      !native.isSessionLost
    ) {
      setState(State.Playing);
    } else if (native.state !== State.Ready) {
      setState(State.Paused);
    }
  }

  function setPlayWhenReady(playWhenReady) {
    if (playWhenReady !== native.playWhenReady) {
      native.playWhenReady = playWhenReady;
      emitEvent(Event.PlaybackPlayWhenReadyChanged, { playWhenReady });
      updateState();
    }
  }

  function activateIndex(index) {
    const payload = {
      index,
      track: native.queue[index],
      lastIndex: isIos ? native.index : index - 1,
      lastPosition: native.position,
    };
    Object.assign(native, { index, position: 0 });
    const state = index === undefined ? State.None : State.Loading;
    if (isIos) {
      setState(state);
    }
    emitEvent(Event.PlaybackActiveTrackChanged, payload);
    setState(state);
    if (native.corruptUrls.has(payload.track?.url)) {
      emitEvent(
        Event.PlaybackError,
        isIos ? { error: DECODE_ERROR.message } : DECODE_ERROR,
      );
      setState(State.Error);
    } else if (index !== undefined) {
      setState(State.Ready);
      updateState();
    }
  }

  const commands = {
    updateOptions(options) {
      native.options = options;
    },
    add(tracks) {
      if (tracks.some(track => 'artwork' in track && !track.artwork)) {
        throw createCodedError('invalid_track_object');
      }
      native.queue = native.queue.concat(tracks);
      if (native.index === undefined) {
        activateIndex(0);
      }
    },
    remove(indexes) {
      indexes.forEach(assertIndex);
      native.queue = native.queue.filter(
        (_track, index) => !indexes.includes(index),
      );
      const { length } = native.queue;
      if (indexes.includes(native.index)) {
        activateIndex(length > 0 ? native.index % length : undefined);
      } else {
        native.index -= indexes.filter(index => index < native.index).length;
      }
    },
    reset() {
      setPlayWhenReady(false);
      native.queue = [];
      native.isSessionLost = isIos && native.isInBackground;
      activateIndex(undefined);
    },
    skip(index) {
      assertIndex(index);
      if (isIos) {
        setPlayWhenReady(native.state === State.Playing);
      }
      activateIndex(index);
    },
    seekTo(position) {
      native.position = position;
      updateState();
    },
    setVolume(volume) {
      native.volume = volume;
    },
    // Android's lock screen shows new metadata for the active track only.
    updateMetadataForTrack(index, metadata) {
      if (isIos || index === native.index) {
        native.queue[index] = { ...native.queue[index], ...metadata };
      }
    },
    // During a call Android denies audio focus without an event; iOS pauses again.
    play() {
      if (isIos || !native.isInterrupted) {
        setPlayWhenReady(true);
        setPlayWhenReady(!native.isInterrupted);
      }
    },
    pause: () => setPlayWhenReady(false),
    getActiveTrack,
    getActiveTrackIndex: () => native.index,
    getPlaybackState: () => ({
      // Android still reports Playing while a call suppresses the audio.
      state:
        !isIos && native.playWhenReady && native.state === State.Paused
          ? State.Playing
          : native.state,
      ...(native.state === State.Error && { error: DECODE_ERROR }),
    }),
    getPlayWhenReady: () => native.playWhenReady,
    getQueue: () => native.queue,
    getProgress: () => ({
      position: native.position,
      duration: getActiveTrack()?.duration ?? 0,
    }),
  };

  /** Plays the active track to its end. */
  function finishTrack() {
    const { state, index, queue } = native;
    if (state !== State.Playing) {
      return;
    }
    native.position = queue[index].duration;
    if (index + 1 < queue.length) {
      activateIndex(index + 1);
    } else {
      setState(State.Ended);
      emitEvent(Event.PlaybackQueueEnded, {
        track: index,
        position: native.position,
      });
    }
  }

  /**
   * Starts or ends a call. Android suppresses the audio and keeps `playWhenReady`.
   * iOS pauses, and plays afterwards whatever paused it.
   */
  function setInterrupted(isInterrupted) {
    if (isInterrupted === native.isInterrupted) {
      return;
    }
    native.isInterrupted = isInterrupted;
    if (isIos && native.index !== undefined) {
      setPlayWhenReady(!isInterrupted);
      emitEvent(Event.RemoteDuck, { paused: isInterrupted });
    } else if (native.state !== State.Ended) {
      updateState();
    }
  }

  return { native, commands, finishTrack, setInterrupted };
}
