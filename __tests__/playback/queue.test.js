import fc from 'fast-check';
import { getErrorLog } from '../../src/store/errorLog/errorLog';
import {
  selectCurrentTrack,
  selectEndedAlbumId,
  selectIsPlayerOpen,
  selectPlaybackStatus,
} from '../../src/store/playback/selectors';
import {
  playPlaylist,
  skipFailedTrack,
  skipToNext,
  skipToPrevious,
  togglePlayback,
} from '../../src/store/playback/thunks';
import { scanLibrary } from '../../src/store/scan/thunks';
import { replaceTables } from '../../src/store/storage/thunks';
import { findAlbum, findTrack, getTableRows } from '../support/library';
import { playbackRecords, setUpPlayback } from '../support/playback';
import { mockWarnings } from '../support/warnings';
import { editRow } from '../support/writes';

mockWarnings();

describe('queue', () => {
  let player;
  let store;
  const getTrackId = title => findTrack(store, title).id;
  const changeTrack = (title, changes) =>
    player.dispatch(editRow('tracks', getTrackId(title), changes));
  const startPlaylist = (trackIds, startIndex) =>
    player.dispatch(
      playPlaylist({ playlistId: 0, name: 'Mix', trackIds, startIndex }),
    );

  beforeEach(async () => {
    player = await setUpPlayback();
    store = player.store;
  });

  it('plays an album in order without reloading, and stops at its end', async () => {
    await player.startAlbum();
    const skip = jest.spyOn(player.trackPlayer.default, 'skip');

    for (const title of ['First Frost', 'Hallway', 'Glass Road']) {
      player.expectPlayback(title, 'playing');
      await player.finishTrack();
    }

    player.expectPlayback('Glass Road', 'ended');
    expect(skip).not.toHaveBeenCalled();
    expect(selectIsPlayerOpen(store.getState())).toBe(true);
    expect(selectEndedAlbumId(store.getState())).toBe(
      findAlbum(store, 'Tin Orchard').id,
    );
  });

  it('records a finished track as completed and a skipped one as not', async () => {
    const startedAt = player.services.clock.getTime();
    await player.startAlbum();
    await player.dispatch(togglePlayback());
    await player.dispatch(togglePlayback());
    await player.dispatch(skipToNext());
    await player.finishTrack();

    expect(getTableRows(store, 'playEvents')).toMatchObject([
      { trackId: getTrackId('First Frost'), startedAt, completed: false },
      { trackId: getTrackId('Hallway'), completed: true },
      { trackId: getTrackId('Glass Road'), completed: false },
    ]);
    expect(findTrack(store, 'First Frost')).toMatchObject({
      playCount: 0,
      lastPlayedAt: startedAt,
    });
    expect(findTrack(store, 'Hallway').playCount).toBe(1);
    expect(findAlbum(store, 'Tin Orchard').lastPlayedAt).toBe(startedAt);
  });

  it('restarts the track on Previous after 3 s, and goes back before that', async () => {
    await player.startAlbum('Tin Orchard', 'Hallway');
    await player.advanceTime(3.5);

    await player.dispatch(skipToPrevious());
    player.expectPlayback('Hallway', 'playing');
    expect(player.trackPlayer.getSnapshot().position).toBe(0);

    await player.advanceTime(2.5);
    await player.dispatch(skipToPrevious());
    player.expectPlayback('First Frost', 'playing');
  });

  it('leaves out a queued track that becomes missing, and stops on the current one', async () => {
    await player.startAlbum();

    await changeTrack('Hallway', { missing: true });
    await player.finishTrack();
    player.expectPlayback('Glass Road', 'playing');

    await changeTrack('Glass Road', { missing: true });
    player.expectPlayback('Glass Road', 'failed');
  });

  it('refuses an album whose tracks are all missing, and keeps playing', async () => {
    await player.startAlbum();
    await changeTrack('Slip', { missing: true });
    await changeTrack('Bisque', { missing: true });

    await expect(player.startAlbum('Afterglaze')).rejects.toThrow(
      'no longer on this device',
    );
    player.expectPlayback('First Frost', 'playing');
  });

  it.each([
    [
      'corrupt',
      () => player.trackPlayer.corruptUrls.add(playbackRecords[1].fileUri),
    ],
    [
      'deleted',
      () =>
        player.services.mediaLibrary.setRecords(
          playbackRecords.toSpliced(1, 1),
        ),
    ],
  ])('stops on a %s file until it is skipped', async (_name, breakFile) => {
    breakFile();
    await player.startAlbum();
    await player.setBackground(true);

    await player.finishTrack();
    player.expectPlayback('Hallway', 'failed');
    await player.dispatch(skipFailedTrack());

    player.expectPlayback('Glass Road', 'playing');
    expect(findTrack(store, 'Hallway').lastPlayedAt).toBeNull();
  });

  it.each([
    [
      'missing',
      isBroken =>
        player.services.mediaLibrary.setRecords(
          playbackRecords.slice(isBroken ? 1 : 0),
        ),
    ],
    [
      'corrupt',
      isBroken =>
        player.trackPlayer.corruptUrls[isBroken ? 'add' : 'delete'](
          playbackRecords[0].fileUri,
        ),
    ],
  ])(
    'clears the failure of a %s file at the scan after it returns',
    async (_name, setBroken) => {
      await player.startAlbum();
      setBroken(true);
      await player.startAlbum();
      await player.dispatch(scanLibrary());
      player.expectPlayback('First Frost', 'failed');

      setBroken(false);
      await player.dispatch(scanLibrary());

      player.expectPlayback('First Frost', 'paused');
    },
  );

  it('logs an exception that stops playback', async () => {
    const error = new TypeError('invalid track');
    jest.spyOn(player.trackPlayer.default, 'add').mockRejectedValue(error);

    await player.startAlbum();

    player.expectPlayback('First Frost', 'failed');
    expect(console.warn).toHaveBeenCalledWith(error);
    expect(getErrorLog(player.services.keyValueStorage)).toMatchObject([
      { source: 'playback', causes: [{ message: 'invalid track' }] },
    ]);
  });

  it('follows edits of titles and order without interrupting the track', async () => {
    await player.startAlbum();
    await player.advanceTime(20);

    await changeTrack('First Frost', { overrideTitle: 'Last Frost' });
    await changeTrack('Hallway', { overrideNumber: 9 });

    expect(player.trackPlayer.getSnapshot()).toMatchObject({
      position: 20,
      track: { title: 'Last Frost', artwork: playbackRecords[0].artworkUri },
    });
    await player.finishTrack();
    player.expectPlayback('Glass Road', 'playing');
  });

  it('shows the edited title of a queued track when it becomes active', async () => {
    await player.startAlbum();

    await changeTrack('Hallway', { overrideTitle: 'Corridor' });
    await player.finishTrack();

    expect(player.trackPlayer.getSnapshot().track.title).toBe('Corridor');
  });

  it('plays the new file of a current or queued track whose sourceId changes', async () => {
    await player.startAlbum();
    await player.advanceTime(20);

    await changeTrack('First Frost', { sourceId: playbackRecords[3].sourceId });
    player.expectPlayback('First Frost', 'playing');
    expect(player.trackPlayer.getSnapshot().position).toBe(20);

    await changeTrack('Hallway', { sourceId: playbackRecords[4].sourceId });
    await player.finishTrack();
    player.expectPlayback('Hallway', 'playing');
  });

  it('plays no restored track until a scan has matched its file', async () => {
    await changeTrack('First Frost', { sourceId: playbackRecords[3].sourceId });
    await player.dispatch(replaceTables({ tables: store.getState().tables }));
    jest
      .spyOn(player.services.mediaLibrary, 'scan')
      .mockRejectedValueOnce(new Error('provider failure'));

    await expect(player.startAlbum()).rejects.toThrow('couldn’t be read');
    expect(player.trackPlayer.getSnapshot().queue).toEqual([]);
    expect(console.warn).toHaveBeenCalledWith(new Error('provider failure'));

    await player.startAlbum();
    expect(player.trackPlayer.getSnapshot().track.url).toBe(
      playbackRecords[0].fileUri,
    );
  });

  it('plays a playlist with repeated and missing tracks, and ends without the sheet', async () => {
    await changeTrack('Hallway', { missing: true });
    await startPlaylist(
      ['Hallway', 'Bisque', 'Slip', 'Slip', 'Hallway', 'Glass Road'].map(
        getTrackId,
      ),
      2,
    );

    for (const title of ['Slip', 'Slip', 'Glass Road']) {
      player.expectPlayback(title, 'playing');
      await player.finishTrack();
    }

    player.expectPlayback('Glass Road', 'ended');
    expect(findTrack(store, 'Slip').playCount).toBe(2);
    expect(selectEndedAlbumId(store.getState())).toBeNull();
  });

  it('plays a playlist of 50,000 tracks in the background, with a short queue on Android', async () => {
    const titles = ['Slip', 'Hallway'];
    const trackIds = titles.map(getTrackId);
    await startPlaylist(
      Array.from({ length: 50_000 }, (_item, index) => trackIds[index % 2]),
      0,
    );

    await player.setBackground(true);
    const maxLength = player.trackPlayer.platform === 'android' ? 20 : 90;
    for (let index = 0; index < 80; index++) {
      player.expectPlayback(titles[index % 2], 'playing');
      const { queue, index: nativeIndex } = player.trackPlayer.getSnapshot();
      // Android's lock screen hides Next on the last item.
      expect(nativeIndex).toBeLessThan(queue.length - 1);
      expect(queue.length).toBeLessThan(maxLength);
      await player.finishTrack();
    }
  });

  it('keeps audio and state consistent after 50 overlapping commands', async () => {
    const commands = [
      skipToNext,
      skipToPrevious,
      togglePlayback,
      () => player.trackPlayer.finishTrack,
    ];
    const step = fc.record({
      commandIndex: fc.nat(commands.length - 1),
      microtaskCount: fc.nat(40),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 50, maxLength: 50 }),
        async steps => {
          await player.startAlbum();
          for (const { commandIndex, microtaskCount } of steps) {
            store.dispatch(commands[commandIndex]());
            for (let index = 0; index < microtaskCount; index++) {
              await Promise.resolve();
            }
          }
          await player.advanceTime(0);

          const status = selectPlaybackStatus(store.getState());
          expect(status).not.toBe('failed');
          player.expectPlayback(
            selectCurrentTrack(store.getState()).title,
            status,
          );
        },
      ),
      { seed: 7, numRuns: 40, endOnFailure: true },
    );
  });
});
