export const Event = {
  PlaybackActiveTrackChanged: 'playback-active-track-changed',
  PlaybackError: 'playback-error',
  PlaybackPlayWhenReadyChanged: 'playback-play-when-ready-changed',
  PlaybackProgressUpdated: 'playback-progress-updated',
  PlaybackQueueEnded: 'playback-queue-ended',
  PlaybackState: 'playback-state',
  PlayerError: 'player-error',
  RemoteDuck: 'remote-duck',
  RemoteNext: 'remote-next',
  RemotePause: 'remote-pause',
  RemotePlay: 'remote-play',
  RemotePrevious: 'remote-previous',
  RemoteSeek: 'remote-seek',
  RemoteStop: 'remote-stop',
};

export const State = {
  Ended: 'ended',
  Error: 'error',
  Loading: 'loading',
  None: 'none',
  Paused: 'paused',
  Playing: 'playing',
  Ready: 'ready',
};

export const Capability = {
  Pause: 'pause',
  Play: 'play',
  SeekTo: 'seek',
  SkipToNext: 'next',
  SkipToPrevious: 'previous',
};
