import { createFakeTrackPlayer } from '../../dev/fakeTrackPlayer';
import {
  selectCurrentTrackId,
  selectEndedAlbumId,
  selectBookmark,
} from '../../src/store/playback/selectors';
import { startPlayback } from '../../src/store/playback/startPlayback';
import {
  playPlaylist,
  resumeAlbum,
  togglePlayback,
} from '../../src/store/playback/thunks';
import { preferencesChanged } from '../../src/store/preferences/preferencesSlice';
import { replaceTables } from '../../src/store/storage/thunks';
import { openStore } from '../support/createTestStore';
import { findAlbum, findTrack, getTableRows } from '../support/library';
import {
  createPlaybackDriver,
  playbackRecords,
  setUpPlayback,
} from '../support/playback';

let player;

beforeEach(async () => {
  player = await setUpPlayback();
});

async function relaunchApp() {
  const services = { ...player.services, trackPlayer: createFakeTrackPlayer() };
  player = await createPlaybackDriver({
    services,
    store: await openStore(services),
  });
}

const enableResumeOnConnect = () =>
  player.dispatch(preferencesChanged({ resumeOnConnect: true }));

describe('set-up', () => {
  it('adds no listeners when started twice', async () => {
    const { listenerCount } = player.trackPlayer.getSnapshot();

    await player.dispatch(startPlayback());

    expect(player.trackPlayer.getSnapshot().listenerCount).toBe(listenerCount);
  });

  it('is retried after Android refuses it in the background', async () => {
    const trackPlayer = createFakeTrackPlayer();
    trackPlayer.setBackground(true);
    player = await setUpPlayback({ trackPlayer });
    await player.startAlbum();
    expect(trackPlayer.getSnapshot().options).toBeNull();

    trackPlayer.setBackground(false);
    await player.dispatch(startPlayback());

    player.expectPlayback('First Frost', 'paused');
  });

  it('plays an album without artwork', async () => {
    player = await setUpPlayback({
      records: playbackRecords.map(record => ({
        ...record,
        artworkUri: undefined,
      })),
    });

    await player.startAlbum();

    player.expectPlayback('First Frost', 'playing');
  });
});

describe('system controls', () => {
  beforeEach(() => player.startAlbum());

  it('acts on lock-screen commands', async () => {
    await player.emitEvent('RemotePause');
    await player.emitEvent('RemoteNext');
    player.expectPlayback('Hallway', 'paused');

    await player.emitEvent('RemotePrevious');
    await player.emitEvent('RemoteSeek', { position: 61 });
    await player.emitEvent('RemotePlay');

    player.expectPlayback('First Frost', 'playing');
    expect(player.trackPlayer.getSnapshot().position).toBe(61);
  });

  it('resumes after an interruption that paused it', async () => {
    await player.runSystemCommand('pause');
    await player.emitEvent('RemoteDuck', { paused: true });
    player.expectPlayback('First Frost', 'paused');

    await player.runSystemCommand('play');

    player.expectPlayback('First Frost', 'playing');
  });

  it.each([
    ['the user', () => player.dispatch(togglePlayback())],
    ['unplugging', () => player.runSystemCommand('pause')],
  ])(
    'stays paused by %s through a later interruption',
    async (_name, pausePlayback) => {
      await pausePlayback();
      player.services.clock.advanceTime(60_000);

      await player.emitEvent('RemoteDuck', { paused: true });
      await player.runSystemCommand('play');

      player.expectPlayback('First Frost', 'paused');
    },
  );

  it('resumes on a connection, with a longer grace period, only with the setting on', async () => {
    const getGracePeriod = () =>
      player.trackPlayer.getSnapshot().options.android
        .stopForegroundGracePeriod;
    await player.runSystemCommand('pause');

    await player.emitConnect();
    player.expectPlayback('First Frost', 'paused');
    expect(getGracePeriod()).toBe(5);

    await enableResumeOnConnect();
    await player.emitConnect();
    player.expectPlayback('First Frost', 'playing');
    expect(getGracePeriod()).toBe(1800);
  });

  it('plays nothing after the album ends, even after a relaunch', async () => {
    await enableResumeOnConnect();
    await player.startAlbum('Tin Orchard', 'Glass Road');
    await player.finishTrack();

    for (let launchIndex = 0; launchIndex < 2; launchIndex++) {
      await player.emitEvent('RemotePrevious');
      await player.emitEvent('RemoteSeek', { position: 10 });
      await player.emitEvent('RemotePlay');
      await player.emitConnect();

      player.expectPlayback('Glass Road', 'ended');
      expect(selectEndedAlbumId(player.store.getState())).not.toBeNull();
      await relaunchApp();
    }
  });
});

describe('position', () => {
  beforeEach(async () => {
    await player.startAlbum('Tin Orchard', 'Hallway');
    await player.advanceTime(94);
  });

  it('is restored, paused, after a relaunch, and completes the same play event', async () => {
    await relaunchApp();

    player.expectPlayback('Hallway', 'paused');
    expect(player.trackPlayer.getSnapshot().position).toBe(94);
    await player.dispatch(togglePlayback());
    await player.finishTrack();
    expect(getTableRows(player.store, 'playEvents')).toMatchObject([
      { completed: true },
      { completed: false },
    ]);
  });

  it('is restored within a playlist that repeats a track', async () => {
    const trackIds = ['Slip', 'Hallway', 'Slip', 'Bisque'].map(
      title => findTrack(player.store, title).id,
    );
    await player.dispatch(
      playPlaylist({ playlistId: 0, name: 'Mix', trackIds, startIndex: 2 }),
    );

    await relaunchApp();
    await player.emitEvent('RemoteNext');

    player.expectPlayback('Bisque', 'paused');
  });

  it('is saved in one small write, without changing Redux state', async () => {
    const state = player.store.getState();
    const setValue = jest.spyOn(player.services.keyValueStorage, 'set');

    await player.advanceTime(1);

    expect(player.store.getState()).toBe(state);
    expect(setValue).toHaveBeenCalledTimes(1);
    expect(setValue.mock.calls[0][1].length).toBeLessThan(200);
  });

  it('is remembered for each album until that album is played again', async () => {
    const albumId = findAlbum(player.store, 'Tin Orchard').id;
    await player.startAlbum('Afterglaze');
    await relaunchApp();

    await player.dispatch(resumeAlbum(albumId));

    player.expectPlayback('Hallway', 'playing');
    expect(player.trackPlayer.getSnapshot().position).toBe(94);
    expect(selectBookmark(player.store.getState(), albumId)).toBeNull();
  });

  it('is dropped, and playback stops, when the tables are replaced', async () => {
    const albumId = findAlbum(player.store, 'Tin Orchard').id;
    await player.startAlbum('Afterglaze');

    await player.dispatch(
      replaceTables({ tables: player.store.getState().tables }),
    );

    expect(player.trackPlayer.getSnapshot().queue).toEqual([]);
    await relaunchApp();
    expect(selectCurrentTrackId(player.store.getState())).toBeNull();
    expect(selectBookmark(player.store.getState(), albumId)).toBeNull();
  });
});
