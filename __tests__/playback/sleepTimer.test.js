import { sleepTimerCanceled } from '../../src/store/playback/playbackSlice';
import {
  resumeFromSleepOrigin,
  selectSleepOrigin,
  startSleepTimer,
} from '../../src/store/playback/sleepTimer';
import { togglePlayback } from '../../src/store/playback/thunks';
import { createAlbumRecords, findTrack } from '../support/library';
import {
  mockBackgroundTimers,
  relaunchPlayback,
  setUpPlayback,
} from '../support/playback';

let player;

const getSnapshot = () => player.trackPlayer.getSnapshot();
const getOrigin = () => selectSleepOrigin(player.store.getState());

mockBackgroundTimers(() => player?.trackPlayer);

beforeEach(async () => {
  player = await setUpPlayback({
    records: createAlbumRecords({
      tracks: ['First Frost', 'Hallway', 'Glass Road'].map(title => ({
        title,
        duration: 600,
      })),
    }),
  });
  await player.startAlbum();
  await player.playFor(20, 5);
  await player.setBackground(true);
});

it('fades and pauses at its deadline, whatever the wall clock says', async () => {
  await player.dispatch(startSleepTimer(15));
  player.services.clock.setTime(0);

  await player.playFor(870, 5);
  expect(getSnapshot().volume).toBe(1);
  await player.playFor(15);
  expect(getSnapshot()).toMatchObject({ state: 'playing', volume: 0.25 });
  await player.playFor(60);
  player.expectPlayback('Hallway', 'paused');

  await player.pressHeadsetButton();
  expect(getSnapshot()).toMatchObject({
    state: 'playing',
    position: 320,
    volume: 1,
  });
  expect(getOrigin()).toBeNull();
});

it('stops at the end of the track, and resumes from its origin after a relaunch', async () => {
  await player.dispatch(startSleepTimer(null));
  expect(getSnapshot().queue).toHaveLength(1);

  await player.finishTrack();
  player.expectPlayback('Hallway', 'paused');
  expect(findTrack(player.store, 'First Frost').playCount).toBe(1);
  expect(findTrack(player.store, 'Hallway').lastPlayedAt).toBeNull();

  await player.setBackground(false);
  player = await relaunchPlayback(player);
  await player.dispatch(resumeFromSleepOrigin());
  player.expectPlayback('First Frost', 'playing');
  expect(getSnapshot().position).toBe(20);
});

it('offers its origin when the album ends first', async () => {
  await player.dispatch(startSleepTimer(90));

  await player.playFor(1800, 20);

  player.expectPlayback('Glass Road', 'ended');
  expect(getOrigin()).toMatchObject({ index: 0, positionSec: 20 });
});

it('is canceled when its deadline passes during a pause', async () => {
  await player.dispatch(startSleepTimer(15));
  await player.dispatch(togglePlayback());
  await player.playFor(3600, 600);

  await player.dispatch(togglePlayback());
  await player.playFor(5);

  expect(getSnapshot()).toMatchObject({ state: 'playing', volume: 1 });
});

it('restores the volume when canceled during the fade', async () => {
  await player.dispatch(startSleepTimer(15));
  await player.playFor(890, 5);

  await player.dispatch(sleepTimerCanceled());
  await player.playFor(60, 5);

  expect(getSnapshot()).toMatchObject({ state: 'playing', volume: 1 });
});
