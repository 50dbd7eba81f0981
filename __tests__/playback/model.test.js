import fc from 'fast-check';
import { selectTrack } from '../../src/store/library/entitySelectors';
import { togglePreview } from '../../src/store/playback/preview';
import { getTrackPositionSec } from '../../src/store/playback/session';
import {
  resumeFromSleepOrigin,
  startSleepTimer,
} from '../../src/store/playback/sleepTimer';
import {
  seekToPosition,
  skipToNext,
  skipToPrevious,
  togglePlayback,
} from '../../src/store/playback/thunks';
import { preferencesChanged } from '../../src/store/preferences/preferencesSlice';
import { injectFailures } from '../support/failures';
import {
  mockBackgroundTimers,
  playbackRecords,
  setUpPlayback,
} from '../support/playback';
import { mockWarnings } from '../support/warnings';
import { editRow } from '../support/writes';

let player;

mockWarnings();
mockBackgroundTimers(() => player?.trackPlayer);

const isEven = value => value % 2 === 0;

// An album without files is refused.
const startAlbum = trackId =>
  player
    .startAlbum(playbackRecords[trackId].album)
    .catch(error => expect(error.name).toBe('UserError'));

// Each step takes an integer that is also a valid track id.
const SCREEN_STEPS = {
  playAlbum: startAlbum,
  togglePlayback: () => player.dispatch(togglePlayback()),
  skipToNext: () => player.dispatch(skipToNext()),
  skipToPrevious: () => player.dispatch(skipToPrevious()),
  seekToPosition: value => player.dispatch(seekToPosition(value * 10)),
  togglePreview: trackId =>
    selectTrack(player.store.getState(), trackId).missing ||
    player.dispatch(togglePreview(trackId)),
  startSleepTimer: value =>
    player.dispatch(startSleepTimer(isEven(value) ? 1 : null)),
  resumeFromSleepOrigin: () => player.dispatch(resumeFromSleepOrigin()),
  async failNativeCall(value) {
    const { restoreMethods } = injectFailures(
      ['add', 'skip', 'play'].map(name => [player.trackPlayer.default, name]),
      callIndex => callIndex === value % 2,
    );
    await startAlbum(value);
    restoreMethods();
  },
};

const SYSTEM_STEPS = {
  finishTrack: () => player.finishTrack(),
  advanceTime: value => player.playFor(5 + value * 15, 5),
  emitRemoteEvent: value =>
    player.emitEvent(
      `Remote${['Play', 'Pause', 'Next', 'Previous', 'Seek'][value]}`,
      { position: 7 },
    ),
  pressHeadsetButton: () => player.pressHeadsetButton(),
  unplugHeadset: () => player.unplugHeadset(),
  connectHeadset: () => player.emitConnect(),
  setInterrupted: value => player.setInterrupted(!isEven(value)),
  setBackground: value => player.setBackground(isEven(value)),
  setResumeOnConnect: value =>
    player.dispatch(preferencesChanged({ resumeOnConnect: isEven(value) })),
  corruptFile(value) {
    player.trackPlayer.corruptUrls.clear();
    player.trackPlayer.corruptUrls.add(playbackRecords[value].fileUri);
  },
  toggleMissing(trackId) {
    const { missing } = selectTrack(player.store.getState(), trackId);
    return player.dispatch(editRow('tracks', trackId, { missing: !missing }));
  },
};

const STEPS = { ...SCREEN_STEPS, ...SYSTEM_STEPS };

function readModel() {
  const { playback, tables } = player.store.getState();
  return {
    ...playback,
    playEvents: tables.playEvents,
    positionSec: getTrackPositionSec(player.store.dispatch),
  };
}

function expectAgreement({
  trackId,
  status,
  preview,
  sleepTimer,
  positionSec,
}) {
  const native = player.trackPlayer.getSnapshot();
  const isPlaying = status === 'playing' || preview !== null;
  const track = selectTrack(
    player.store.getState(),
    preview?.trackId ?? trackId,
  );
  expect(native.isSessionLost).toBe(false);
  expect(native.playWhenReady).toBe(isPlaying);
  expect(native.state === 'playing').toBe(isPlaying && !native.isInterrupted);
  expect(native.options.progressUpdateEventInterval > 0).toBe(isPlaying);
  if (isPlaying || (status === 'paused' && !track.missing)) {
    expect(native).toMatchObject({
      track: { title: track.title },
      ...(preview === null && { position: positionSec }),
      ...(sleepTimer === null && { volume: 1 }),
    });
  }
}

function expectValidTransition(name, previous, current) {
  if (previous.status === 'ended' && name in SYSTEM_STEPS) {
    expect(current.status).toBe('ended');
    expect([null, previous.preview]).toContain(current.preview);
  }
  if (current.preview !== null) {
    const { trackId, positionSec, playEvents } = previous;
    expect(current).toMatchObject({ trackId, positionSec, playEvents });
  }
  if (
    name === 'advanceTime' &&
    player.trackPlayer.getSnapshot().state === 'playing'
  ) {
    expect(current.sleepTimer?.deadline ?? Infinity).toBeGreaterThan(
      player.services.clock.getMonotonicTime(),
    );
  }
}

it('keeps the store and the player in agreement through any sequence of steps', async () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(STEPS)),
    fc.nat(playbackRecords.length - 1),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 80, size: 'max' }),
      async steps => {
        player?.trackPlayer.setBackground(false);
        player = await setUpPlayback();
        await player.startAlbum();
        for (const [name, value] of steps) {
          const previous = readModel();
          await STEPS[name](value);
          expectAgreement(readModel());
          expectValidTransition(name, previous, readModel());
        }
      },
    ),
    { seed: 18, numRuns: 60 },
  );
});
