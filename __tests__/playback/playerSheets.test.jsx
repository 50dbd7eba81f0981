import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { PlayerHeader } from '../../src/overlays/player/PlayerHeader';
import { setPin, unlockWithPin } from '../../src/store/lock/thunks';
import { playerMinimized } from '../../src/store/playback/playbackSlice';
import { selectIsPlayerOpen } from '../../src/store/playback/selectors';
import { palettes } from '../../src/theme/tokens';
import { PIN } from '../lock/support/lockedStore';
import { createAlbumRecords, getTableRows } from '../support/library';
import { setUpPlayback } from '../support/playback';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';

jest.mock('../../src/overlays/player/PlayerHeader', () => ({
  PlayerHeader: jest.fn(),
}));

const RECORDS = createAlbumRecords({
  tracks: [
    'First Frost',
    'Hallway',
    { title: 'Glass Road', discNumber: 2, trackNumber: 1 },
  ],
});

let player;
let store;

beforeEach(async () => {
  PlayerHeader.mockReset();
  player = await setUpPlayback({ records: RECORDS });
  store = player.store;
  await renderApp(player);
});

afterEach(() => jest.useRealTimers());

it('records consecutive screen-reader steps as one rating', async () => {
  await act(() => player.startAlbum());

  for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
    await act(async () =>
      fireEvent(screen.getByLabelText('Rating'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      }),
    );
  }

  expect(
    getTableRows(store, 'timelineEvents').filter(
      event => event.entity === 'track',
    ),
  ).toMatchObject([{ oldValue: null, newValue: 1.5 }]);
});

it('leaves the player for the album beneath it, and for the artist', async () => {
  await pressButton(/Tin Orchard/);
  await act(() => player.startAlbum());

  await pressButton('Track list');
  await pressButton('Options for Hallway');
  await pressButton('Go to album');
  expect(screen.getByRole('heading', { name: 'Tin Orchard' })).toBeVisible();

  await pressButton('Open current track');
  await pressButton('Track options');
  expect(screen.getByText('Go to artist')).toHaveStyle({
    color: palettes.dark.textPrimary,
  });
  await pressButton('Go to artist');
  expect(screen.getByRole('heading', { name: 'Mara Venn' })).toBeVisible();
});

it('ends the album with Next on the last track, and numbers its tracks by disc', async () => {
  await act(() => player.startAlbum('Tin Orchard', 'Glass Road'));

  await pressButton('Next track');

  expect(await screen.findByText('End of album')).toBeOnTheScreen();
  expect(
    screen.getAllByText(/^\d·\d$/).map(({ props }) => props.children),
  ).toEqual(['1·1', '1·2', '2·1']);
});

it('closes a track sheet beneath the End of album sheet with Pick album', async () => {
  await act(() => player.startAlbum('Tin Orchard', 'Glass Road'));
  await pressButton('Track options');
  await act(() => player.finishTrack());

  await pressButton('Pick album');

  expect(screen.queryByText('Edit metadata')).toBeNull();
  expect(screen.getByText('Browse all albums')).toBeOnTheScreen();
});

it('returns to the player with Done on a note opened from it', async () => {
  await act(() => player.startAlbum());
  await pressButton('Track options');
  await pressButton('Write a note');
  expect(selectIsPlayerOpen(store.getState())).toBe(false);

  await pressButton('Done');

  expect(selectIsPlayerOpen(store.getState())).toBe(true);
});

it('restores dimmed controls when the End of album sheet closes', async () => {
  const advanceTimers = durationMs =>
    act(() => jest.advanceTimersByTimeAsync(durationMs));
  const getOpacity = () =>
    getAnimatedStyle(screen.getByTestId('player-controls')).opacity;
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  await act(() => player.startAlbum('Tin Orchard', 'Glass Road'));
  await advanceTimers(4000);
  await advanceTimers(1000);
  expect(getOpacity()).toBe(0.2);

  await act(() => player.finishTrack());
  await act(async () =>
    fireEvent(screen.getByLabelText('End of album'), 'accessibilityEscape'),
  );
  await advanceTimers(1000);

  expect(getOpacity()).toBe(1);
});

it('opens the keypad when the artwork is flipped while locked, then the note', async () => {
  await act(() => store.dispatch(setPin(PIN)));
  await act(() => player.startAlbum());

  await pressButton('Flip artwork');
  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();

  await act(() => store.dispatch(unlockWithPin(PIN)));
  expect(await screen.findByLabelText('Note')).toBeOnTheScreen();
});

it('returns to Library after a render error in the player', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  PlayerHeader.mockImplementation(() => {
    throw new Error('injected render error');
  });
  await act(() => player.startAlbum());

  await pressButton('Back to Library');
  await pressByRole('tab', 'Albums');
  consoleError.mockRestore();

  expect(selectIsPlayerOpen(store.getState())).toBe(false);
  expect(await screen.findByText('Tin Orchard')).toBeOnTheScreen();
});

it('numbers the track list as the album does', async () => {
  await act(() => player.startAlbum());

  await pressButton('Track list');

  expect(screen.getByRole('heading', { name: 'Disc 2' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Glass Road' })).toHaveTextContent(
    '1Glass Road',
  );
});

it('offers Undo when Play discards the position', async () => {
  await pressButton(/Tin Orchard/);
  await pressButton('Play');
  expect(screen.queryByText('Undo')).toBeNull();
  await act(() => player.finishTrack());
  await act(() => player.advanceTime(42));
  await act(() => player.dispatch(playerMinimized()));

  await pressButton('Play');
  player.expectPlayback('First Frost', 'playing');
  await pressButton('Undo');

  player.expectPlayback('Hallway', 'playing');
  expect(player.trackPlayer.getSnapshot().position).toBe(42);
});

it('keeps the text of an editor when the player opens another one', async () => {
  await pressButton(/Tin Orchard/);
  await pressButton(/^Options for Hallway/);
  await pressButton('Edit metadata');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Corridor');

  await act(() => player.startAlbum());
  await pressButton(/options/i);
  await pressButton('Edit metadata');
  await pressButton('Back');

  expect(await screen.findByDisplayValue('Corridor')).toBeOnTheScreen();
});
