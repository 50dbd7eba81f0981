import {
  selectCurrentTrack,
  selectPlaybackStatus,
} from '../../src/store/playback/selectors';
import { startPlayback } from '../../src/store/playback/startPlayback';
import { playAlbum } from '../../src/store/playback/thunks';
import { createTestStore } from './createTestStore';
import { createAlbumRecords, findAlbum, findTrack } from './library';

// Three passes cover an event, the command that it causes and that command's events.
const SETTLE_PASS_COUNT = 3;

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
      for (let passIndex = 0; passIndex < SETTLE_PASS_COUNT; passIndex++) {
        await store.dispatch(startPlayback());
      }
    };
  const dispatch = settleAfter(store.dispatch);
  await dispatch(startPlayback());

  return {
    store,
    services,
    trackPlayer,
    dispatch,
    advanceTime: settleAfter(trackPlayer.advanceTime),
    finishTrack: settleAfter(trackPlayer.finishTrack),
    emitConnect: settleAfter(services.audioRoute.emitConnect),
    emitEvent: settleAfter((name, payload) =>
      trackPlayer.emitEvent(trackPlayer.Event[name], payload),
    ),
    /** Calls the player as the operating system does, without the app. */
    runSystemCommand: settleAfter(name => trackPlayer.default[name]()),
    startAlbum: (albumTitle = 'Tin Orchard', trackTitle) =>
      dispatch(
        playAlbum({
          albumId: findAlbum(store, albumTitle).id,
          trackId: trackTitle && findTrack(store, trackTitle).id,
        }),
      ),
    /** Asserts that the store shows `title` with `status`, and that the audio agrees. */
    expectPlayback(title, status) {
      const { track, state } = trackPlayer.getSnapshot();
      const isLoaded = status === 'playing' || status === 'paused';
      expect({
        title: selectCurrentTrack(store.getState())?.title,
        status: selectPlaybackStatus(store.getState()),
        url: track?.url,
        state,
      }).toEqual({
        title,
        status,
        url: isLoaded
          ? `file:///${findTrack(store, title).sourceId}`
          : undefined,
        state: isLoaded ? status : 'none',
      });
    },
  };
}

export const setUpPlayback = async options =>
  createPlaybackDriver(
    await createTestStore({ records: playbackRecords, ...options }),
  );
