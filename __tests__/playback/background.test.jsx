import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform } from 'react-native';
import { App } from '../../App';
import { setPin, unlockWithPin } from '../../src/store/lock/thunks';
import { selectEndedAlbumId } from '../../src/store/playback/selectors';
import { PIN } from '../lock/support/lockedStore';
import { emitAppState } from '../support/appState';
import { createAlbumRecords, getTableRows } from '../support/library';
import { relaunchPlayback, setUpPlayback } from '../support/playback';
import { pressButton } from '../support/renderApp';

const handleRender = jest.fn();

let player;

const advanceTimers = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function playInBackground() {
  await pressButton(/Tin Orchard/);
  await act(() => player.startAlbum());
  await advanceTimers(1000);
  await emitAppState('background');
  await player.setBackground(true);
  // Animations and debounced writes that had already started.
  await advanceTimers(10_000);
}

beforeEach(async () => {
  player = await setUpPlayback({
    records: createAlbumRecords({
      tracks: Array.from({ length: 14 }, (_item, index) => ({
        title: `Part ${index + 1}`,
        duration: 300,
      })),
    }),
  });
  await player.dispatch(setPin(PIN));
  await player.dispatch(unlockWithPin(PIN));
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  render(
    <Profiler id="app" onRender={handleRender}>
      <App store={player.store} services={player.services} />
    </Profiler>,
  );
  await advanceTimers(1000);
});

afterEach(() => jest.useRealTimers());

it('renders nothing during an hour of playback in the background, and updates on return', async () => {
  await playInBackground();
  handleRender.mockClear();

  for (let minuteIndex = 0; minuteIndex < 61; minuteIndex++) {
    await act(() => player.playFor(60, 5));
    await advanceTimers(60_000);
  }
  expect(handleRender).not.toHaveBeenCalled();

  await emitAppState('active');
  expect(screen.getByRole('heading', { name: 'Part 13' })).toBeOnTheScreen();
  expect(screen.getByText('1:00')).toBeOnTheScreen();
});

it('plays to the end and saves each play with the app unmounted and timers stopped', async () => {
  await playInBackground();
  screen.unmount();

  await player.emitEvent('RemoteNext');
  await player.playFor(14 * 300, 150);

  player.expectPlayback('Part 14', 'ended');
  jest.useRealTimers();
  const { store } = await relaunchPlayback(player);
  expect(getTableRows(store, 'playEvents').map(row => row.completed)).toEqual([
    false,
    ...Array(13).fill(true),
  ]);
  expect(selectEndedAlbumId(store.getState())).not.toBeNull();
});

it('runs no timer while paused in the background', async () => {
  await playInBackground();

  await act(() => player.pressHeadsetButton());

  expect(jest.getTimerCount()).toBe(0);
  // ExoPlayer holds its wake lock only while `playWhenReady`.
  expect(player.trackPlayer.getSnapshot()).toMatchObject({
    playWhenReady: false,
    options: { progressUpdateEventInterval: 0 },
  });
});

it('describes resume on connect for the current platform only', async () => {
  const { platform } = player.trackPlayer;
  const replacement = jest.replaceProperty(Platform, 'OS', platform);

  await pressButton('Settings');
  await advanceTimers(1000);
  replacement.restore();

  expect(screen.getByText(/^This works/)).toHaveTextContent(
    platform === 'android'
      ? /for 30 minutes after you pause\.$/
      : 'This works only while Verso is on screen.',
  );
});
