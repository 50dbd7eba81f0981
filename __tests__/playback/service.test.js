import { stopPreview, togglePreview } from '../../src/store/playback/preview';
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
import { findAlbum, findTrack, getTableRows } from '../support/library';
import {
  playbackRecords,
  relaunchPlayback,
  setUpPlayback,
} from '../support/playback';
import { mockWarnings } from '../support/warnings';
import { editRow } from '../support/writes';

let player;

mockWarnings();

beforeEach(async () => {
  player = await setUpPlayback();
});

async function relaunchApp() {
  player = await relaunchPlayback(player);
}

const enableResumeOnConnect = () =>
  player.dispatch(preferencesChanged({ resumeOnConnect: true }));

describe('set-up', () => {
  it('adds no listeners when started twice', async () => {
    const { listenerCount } = player.trackPlayer.getSnapshot();

    await player.dispatch(startPlayback());

    expect(player.trackPlayer.getSnapshot().listenerCount).toBe(listenerCount);
  });

  it('waits for the first play, or for resume on connect to have a track', async () => {
    const isSetUp = () => player.trackPlayer.getSnapshot().isSetUp;
    await enableResumeOnConnect();
    expect(isSetUp()).toBe(false);

    await player.startAlbum();
    await relaunchApp();
    expect(isSetUp()).toBe(true);

    await player.dispatch(preferencesChanged({ resumeOnConnect: false }));
    await relaunchApp();
    expect(isSetUp()).toBe(false);
  });

  it('is retried after Android refuses it in the background', async () => {
    await player.setBackground(true);
    await player.startAlbum();
    player.expectPlayback(
      'First Frost',
      player.trackPlayer.platform === 'android' ? 'paused' : 'playing',
    );

    await player.setBackground(false);
    await player.startAlbum();

    player.expectPlayback('First Frost', 'playing');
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
    await player.setInterrupted(true);
    expect(player.trackPlayer.getSnapshot().state).toBe('paused');

    await player.setInterrupted(false);

    player.expectPlayback('First Frost', 'playing');
  });

  it('pauses when audio focus is denied, so that the headset button plays afterwards', async () => {
    await player.pressHeadsetButton();
    await player.setInterrupted(true);

    await player.dispatch(togglePlayback());
    player.expectPlayback('First Frost', 'paused');

    await player.setInterrupted(false);
    await player.pressHeadsetButton();
    player.expectPlayback('First Frost', 'playing');
  });

  it.each([
    ['RemoteNext', 'Glass Road'],
    ['RemotePrevious', 'First Frost'],
  ])(
    'keeps a failed track on the lock screen, where %s leaves it',
    async (eventName, expectedTitle) => {
      const url = `file:///${findTrack(player.store, 'Hallway').sourceId}`;
      player.trackPlayer.corruptUrls.add(url);
      await player.setBackground(true);

      await player.finishTrack();
      player.expectPlayback('Hallway', 'failed');
      // Before Android 13, the notification shows Next only for an upcoming item.
      const { queue, index } = player.trackPlayer.getSnapshot();
      expect(queue.slice(index)).toMatchObject([
        { url },
        { title: 'Glass Road' },
      ]);

      await player.emitEvent(eventName);
      player.expectPlayback(expectedTitle, 'playing');
    },
  );

  it.each(['add', 'skip', 'remove'])(
    'plays the right track after %s rejects in the background',
    async methodName => {
      await player.emitEvent('RemoteNext');
      await player.setBackground(true);
      jest
        .spyOn(player.trackPlayer.default, methodName)
        .mockRejectedValueOnce(new Error(`${methodName} failed`));
      await player.emitEvent('RemotePrevious');
      player.expectPlayback('First Frost', 'failed');

      await player.emitEvent('RemoteNext');
      player.expectPlayback('Hallway', 'playing');
      await player.finishTrack();
      player.expectPlayback('Glass Road', 'playing');
    },
  );

  it('does not apply a lock screen seek in a preview to the queue', async () => {
    await player.advanceTime(20);
    await player.dispatch(togglePreview(findTrack(player.store, 'Slip').id));

    await player.emitEvent('RemoteSeek', { position: 150 });
    await player.dispatch(stopPreview());

    player.expectPlayback('First Frost', 'playing');
    expect(player.trackPlayer.getSnapshot().position).toBe(20);
  });

  it('does not update the notification for progress or a rating', async () => {
    const spies = [
      'add',
      'remove',
      'updateMetadataForTrack',
      'updateOptions',
    ].map(name => jest.spyOn(player.trackPlayer.default, name));

    await player.playFor(5);
    await player.dispatch(
      editRow('tracks', findTrack(player.store, 'First Frost').id, {
        rating: 8,
      }),
    );

    spies.forEach(spy => expect(spy).not.toHaveBeenCalled());
  });

  it.each([
    ['the user', () => player.dispatch(togglePlayback())],
    ['unplugging', () => player.unplugHeadset()],
  ])(
    'stays paused by %s through a later interruption',
    async (_name, pausePlayback) => {
      await pausePlayback();
      player.services.clock.advanceTime(60_000);

      await player.setInterrupted(true);
      await player.setInterrupted(false);

      player.expectPlayback('First Frost', 'paused');
    },
  );

  it('resumes on a connection, with a longer grace period, only with the setting on', async () => {
    const getGracePeriod = () =>
      player.trackPlayer.getSnapshot().options.android
        .stopForegroundGracePeriod;
    await player.unplugHeadset();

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
    await player.dispatch(togglePlayback());
    expect(player.trackPlayer.getSnapshot().position).toBe(94);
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
    const setValue = jest.spyOn(player.services.cursorStorage, 'set');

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

  it('is kept when the bookmarked track is chosen', async () => {
    await player.startAlbum('Afterglaze');

    await player.startAlbum('Tin Orchard', 'Hallway');

    expect(player.trackPlayer.getSnapshot().position).toBe(94);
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
