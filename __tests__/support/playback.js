import { setImmediate } from 'node:timers/promises';
import {
  selectCurrentTrack,
  selectPlaybackStatus,
} from '../../src/store/playback/selectors';
import { startPlayback } from '../../src/store/playback/startPlayback';
import { playAlbum } from '../../src/store/playback/thunks';
import {
  createTestStore,
  createTestTrackPlayer,
  openStore,
} from './createTestStore';
import { createAlbumRecords, findAlbum, findTrack } from './library';

export const playbackRecords = [
  ...createAlbumRecords(),
  ...createAlbumRecords({
    artist: 'Grey Kiln',
    album: 'Afterglaze',
    tracks: ['Slip', 'Bisque'],
  }),
];

/** Starts playback on `store`. Each control resolves when the player has settled. */
export async function createPlaybackDriver({ store, services }) {
  const { trackPlayer } = services;

  const settleAfter =
    callback =>
    async (...parameters) => {
      await callback(...parameters);
      // The fake and the reconciler use microtasks only.
      await setImmediate();
    };
  const dispatch = settleAfter(store.dispatch);
  const advanceTime = settleAfter(trackPlayer.advanceTime);
  const finishTrack = settleAfter(trackPlayer.finishTrack);
  await dispatch(startPlayback());

  return {
    store,
    services,
    trackPlayer,
    dispatch,
    advanceTime,
    finishTrack,
    /** Advances the clock and the audio together, across tracks. */
    async playFor(durationSec, stepSec = 1) {
      for (
        let elapsedSec = 0;
        elapsedSec < durationSec;
        elapsedSec += stepSec
      ) {
        services.clock.advanceTime(stepSec * 1000);
        const { position, track } = trackPlayer.getSnapshot();
        await (position + stepSec >= track?.duration
          ? finishTrack()
          : advanceTime(stepSec));
      }
    },
    setBackground: settleAfter(isInBackground => {
      trackPlayer.setBackground(isInBackground);
      return isInBackground || store.dispatch(startPlayback());
    }),
    setInterrupted: settleAfter(trackPlayer.setInterrupted),
    pressHeadsetButton: settleAfter(trackPlayer.pressHeadsetButton),
    unplugHeadset: settleAfter(trackPlayer.unplugHeadset),
    emitConnect: settleAfter(services.audioRoute.emitConnect),
    emitEvent: settleAfter((name, payload) =>
      trackPlayer.emitEvent(trackPlayer.Event[name], payload),
    ),
    startAlbum: (albumTitle = 'Tin Orchard', trackTitle) =>
      dispatch(
        playAlbum({
          albumId: findAlbum(store, albumTitle).id,
          trackId: trackTitle && findTrack(store, trackTitle).id,
        }),
      ),
    /** Asserts that the store shows `title` with `status`, and that the audio agrees. */
    expectPlayback(title, status) {
      const { track, state, isSetUp } = trackPlayer.getSnapshot();
      const isLoaded = isSetUp && (status === 'playing' || status === 'paused');
      expect({
        title: selectCurrentTrack(store.getState())?.title,
        status: selectPlaybackStatus(store.getState()),
        isAudible: state === 'playing',
      }).toEqual({ title, status, isAudible: status === 'playing' });
      // A locked iPhone keeps its last item.
      if (isLoaded || trackPlayer.isAppActive()) {
        expect(track?.url).toBe(
          isLoaded ? `file:///${findTrack(store, title).sourceId}` : undefined,
        );
      }
    },
  };
}

export const setUpPlayback = async options =>
  createPlaybackDriver(
    await createTestStore({ records: playbackRecords, ...options }),
  );

/** Returns a driver for a new process on the storage of `driver`. */
export async function relaunchPlayback(driver) {
  const services = { ...driver.services, trackPlayer: createTestTrackPlayer() };
  return createPlaybackDriver({ services, store: await openStore(services) });
}

/** Makes `setTimeout` stop in the background of `getTrackPlayer()`, in each test of a file. */
export function mockBackgroundTimers(getTrackPlayer) {
  const { setTimeout } = global;
  beforeEach(() => {
    global.setTimeout = (callback, delayMs) => {
      const trackPlayer = getTrackPlayer();
      return setTimeout(
        () =>
          trackPlayer ? trackPlayer.runTimerCallback(callback) : callback(),
        delayMs,
      );
    };
  });
  afterEach(() => {
    global.setTimeout = setTimeout;
    getTrackPlayer().setBackground(false);
  });
}
