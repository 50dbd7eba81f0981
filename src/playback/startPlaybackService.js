import { createReconciler } from './createReconciler';

/**
 * Connects the track player, its remote controls and `audioRoute` to `handlers`,
 * and returns the reconciler. Call it once for a store.
 */
export function startPlaybackService({ audioRoute, ...dependencies }) {
  const { trackPlayer, handlers } = dependencies;
  const { default: player, Event, State } = trackPlayer;
  const reconciler = createReconciler(dependencies);

  const listenersByEvent = {
    [Event.PlaybackState]: ({ state }) => {
      // The web build reports a failed load as a state, without PlaybackError.
      if (state === State.Playing || state === State.Error) {
        reconciler.schedulePass();
      }
    },
    [Event.PlaybackError]: reconciler.schedulePass,
    [Event.PlaybackActiveTrackChanged]: reconciler.schedulePass,
    [Event.PlaybackPlayWhenReadyChanged]: reconciler.schedulePass,
    [Event.PlaybackQueueEnded]: reconciler.reportQueueEnd,
    [Event.PlaybackProgressUpdated]: reconciler.reportProgress,
    [Event.RemoteDuck]: reconciler.reportInterruption,
    [Event.RemotePlay]: handlers.onPlay,
    [Event.RemotePause]: handlers.onPause,
    [Event.RemoteStop]: handlers.onPause,
    [Event.RemoteNext]: handlers.onNext,
    [Event.RemotePrevious]: handlers.onPrevious,
    [Event.RemoteSeek]: ({ position }) => handlers.onSeek(position),
    // A refused foreground service. iOS rejects a listener for this event.
    ...(trackPlayer.platform === 'android' && {
      [Event.PlayerError]: handlers.onError,
    }),
  };
  Object.entries(listenersByEvent).forEach(([event, listener]) =>
    player.addEventListener(event, listener),
  );
  audioRoute.addConnectListener(() => {
    if (handlers.getResumeOnConnect()) {
      handlers.onPlay();
    }
  });
  return reconciler;
}
