import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  StatusBar,
} from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { ScreenStackItem } from 'react-native-screens';
import { RatingSlider } from '../../src/components/ui/RatingSlider';
import { ArtworkCard } from '../../src/overlays/player/ArtworkCard';
import { NowPlaying } from '../../src/overlays/player/NowPlaying';
import { unlockEnded } from '../../src/store/lock/lockSlice';
import { setPin, unlockWithPin } from '../../src/store/lock/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import { playbackFailed } from '../../src/store/playback/playbackSlice';
import {
  selectIsFocusMode,
  selectIsPlayerOpen,
} from '../../src/store/playback/selectors';
import { replaceTables } from '../../src/store/storage/thunks';
import { emitAppState } from '../support/appState';
import { DAY_MS } from '../support/createTestStore';
import { findTrack, getTableRows } from '../support/library';
import { setUpPlayback } from '../support/playback';
import { pressButton, renderApp } from '../support/renderApp';

const PIN = '4829';

let player;
let store;

const getNoteBodies = () => getTableRows(store, 'notes').map(note => note.body);
const advanceTimers = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function typeNote(body) {
  await pressButton('Flip artwork');
  fireEvent.changeText(screen.getByLabelText('Note'), body);
}

const enterBackground = () => emitAppState('background');

beforeEach(async () => {
  player = await setUpPlayback();
  store = player.store;
  await renderApp(player);
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
});

afterEach(() => jest.useRealTimers());

describe('note editor', () => {
  beforeEach(() => act(() => player.startAlbum()));

  it('saves after 1 s idle, on flip back, in the background and on minimise', async () => {
    await typeNote('Idle');
    await advanceTimers(999);
    expect(getNoteBodies()).toEqual([]);
    await advanceTimers(1);
    expect(getNoteBodies()).toEqual(['Idle']);

    fireEvent.changeText(screen.getByLabelText('Note'), 'Background');
    await enterBackground();
    expect(getNoteBodies()).toEqual(['Background']);

    fireEvent.changeText(screen.getByLabelText('Note'), 'Flipped');
    await pressButton('Done');
    await advanceTimers(300);
    expect(getNoteBodies()).toEqual(['Flipped']);

    await typeNote('Minimised');
    await pressButton('Minimise player');
    await advanceTimers(300);
    expect(getNoteBodies()).toEqual(['Minimised']);
  });

  it('saves steady typing at least every 5 s', async () => {
    await typeNote('0');

    for (let elapsedMs = 500; elapsedMs <= 12_000; elapsedMs += 500) {
      await advanceTimers(500);
      fireEvent.changeText(screen.getByLabelText('Note'), String(elapsedMs));
      expect(elapsedMs - (getNoteBodies()[0] ?? 0)).toBeLessThanOrEqual(5000);
    }
  });

  it('deletes an emptied note in the background, and continues it after a return', async () => {
    await typeNote('Dull');
    await advanceTimers(1000);
    const [{ id, createdAt }] = getTableRows(store, 'notes');

    fireEvent.changeText(screen.getByLabelText('Note'), '');
    await enterBackground();
    expect(getNoteBodies()).toEqual([]);

    fireEvent.changeText(screen.getByLabelText('Note'), 'Lovely');
    await advanceTimers(1000);
    expect(getTableRows(store, 'notes')).toMatchObject([
      { id, createdAt, body: 'Lovely' },
    ]);
  });

  it('deletes an emptied note when the unlock expires, and offers Undo', async () => {
    await act(() => store.dispatch(setPin(PIN)));
    await act(() => store.dispatch(unlockWithPin(PIN)));
    await typeNote('Dull');
    await advanceTimers(1000);
    fireEvent.changeText(screen.getByLabelText('Note'), '');

    await act(async () => store.dispatch(unlockEnded()));
    expect(getNoteBodies()).toEqual([]);

    await pressButton('Undo');
    expect(getNoteBodies()).toEqual(['Dull']);
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  it('names the limit for a long paste, and keeps all of it on leaving', async () => {
    const body = `a${'🎻'.repeat(12_000)}`;
    await typeNote(body);
    expect(screen.getByText(/at most 20,000 characters/)).toBeOnTheScreen();

    await pressButton('Done');
    await advanceTimers(300);

    expect(getNoteBodies()).toEqual([
      body.slice(0, 19_999),
      body.slice(19_999),
    ]);
  });

  it('autosaves text over the limit, and deletes the second note when the text fits again', async () => {
    const fullBody = 'a'.repeat(20_000);
    const editNote = async body => {
      fireEvent.changeText(screen.getByLabelText('Note'), body);
      await advanceTimers(1000);
    };
    await pressButton('Flip artwork');

    await editNote(`${fullBody}Tail`);
    await editNote(`${fullBody}Tails`);
    expect(getNoteBodies()).toEqual([fullBody, 'Tails']);
    expect(screen.queryByText('Tails')).toBeNull();

    await editNote('Short');
    expect(getNoteBodies()).toEqual(['Short']);
  });

  it('deletes and restores every part of a text over the limit', async () => {
    const fullBody = 'a'.repeat(20_000);
    await typeNote(`${fullBody}Tail`);
    await advanceTimers(1000);

    await pressButton('Delete note');
    expect(getNoteBodies()).toEqual([]);
    await pressButton('Undo');

    expect(getNoteBodies()).toEqual([fullBody, 'Tail']);
  });

  it('starts a new note on a later day, and restores a deleted one with Undo', async () => {
    const trackId = findTrack(store, 'First Frost').id;
    await act(() => store.dispatch(saveNote({ trackId, body: 'Dull' })));
    player.services.clock.advanceTime(DAY_MS);

    await typeNote('Lovely');
    expect(screen.getByText('Dull')).toBeOnTheScreen();
    await pressButton('Delete note');
    expect(getNoteBodies()).toEqual(['Dull']);
    await pressButton('Undo');

    expect(getNoteBodies()).toEqual(['Dull', 'Lovely']);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lovely');
  });

  it('saves and hides the text when the unlock expires', async () => {
    jest.useRealTimers();
    await act(() => store.dispatch(setPin(PIN)));
    await act(() => store.dispatch(unlockWithPin(PIN)));
    await typeNote('Private');

    await act(async () => store.dispatch(unlockEnded()));
    expect(screen.queryByDisplayValue('Private')).toBeNull();
    expect(getNoteBodies()).toEqual(['Private']);

    await act(() => store.dispatch(unlockWithPin(PIN)));
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Private');
  });

  it('attaches neither a draft nor a rating drag to restored tables', async () => {
    await typeNote('For the old tables');
    const releaseDrag = screen.UNSAFE_getByType(RatingSlider).props.onChange;

    await act(() =>
      player.dispatch(replaceTables({ tables: store.getState().tables })),
    );
    await act(() => releaseDrag(9));
    await advanceTimers(1000);

    expect(getNoteBodies()).toEqual([]);
    expect(findTrack(store, 'First Frost').rating).toBeNull();
  });

  it('shrinks by the height that the keyboard covers', async () => {
    await pressButton('Flip artwork');
    const page = screen
      .UNSAFE_getByType(NowPlaying)
      .findByType(KeyboardAvoidingView)
      .find(({ type }) => type === 'View');

    await act(async () => {
      fireEvent(page, 'layout', {
        persist() {},
        nativeEvent: { layout: { y: 0, height: 568 } },
      });
      DeviceEventEmitter.emit('keyboardWillShow', {
        endCoordinates: { screenY: 315 },
      });
    });

    await waitFor(() => expect(page).toHaveStyle({ paddingBottom: 253 }));
  });
});

it.each([
  [false, 0.2],
  [true, 1],
])(
  'with the screen reader enabled: %s, idle controls have opacity %s',
  async (isEnabled, expectedOpacity) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isEnabled);
    await act(() => player.startAlbum());

    await advanceTimers(4000);
    await advanceTimers(1000);

    expect(
      getAnimatedStyle(screen.getByTestId('player-controls')).opacity,
    ).toBe(expectedOpacity);
  },
);

it('hides the system bars in focus mode, until the accessibility escape', async () => {
  const getScreenProps = () => screen.UNSAFE_getByType(ScreenStackItem).props;
  await act(() => player.startAlbum());

  await pressButton('Focus mode');
  expect(
    screen.UNSAFE_getAllByType(StatusBar).some(({ props }) => props.hidden),
  ).toBe(true);
  expect(getScreenProps()).toMatchObject({
    homeIndicatorHidden: true,
    navigationBarHidden: true,
  });

  await act(async () =>
    fireEvent(screen.getByLabelText('Focus mode'), 'accessibilityEscape'),
  );
  expect(getScreenProps().navigationBarHidden).toBe(false);
  expect(selectIsPlayerOpen(store.getState())).toBe(true);
});

it('closes focus mode, the note and the player in turn with Android back', async () => {
  const listeners = new Set();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  const pressBack = () => act(async () => [...listeners].at(-1)());
  await act(() => player.startAlbum());

  await pressButton('Focus mode');
  await pressBack();
  expect(selectIsFocusMode(store.getState())).toBe(false);
  await pressButton('Flip artwork');
  await pressBack();
  expect(screen.queryByLabelText('Note')).toBeNull();
  expect(selectIsPlayerOpen(store.getState())).toBe(true);
  await pressBack();
  expect(selectIsPlayerOpen(store.getState())).toBe(false);

  addListener.mockRestore();
  platform.restore();
});

it('renders only the progress views on a progress tick', async () => {
  // A component that renders again passes new props to its children.
  const getProps = () =>
    [NowPlaying, ArtworkCard, RatingSlider].map(
      type => screen.UNSAFE_getByType(type).props,
    );
  await act(() => player.startAlbum());
  const initialProps = getProps();

  await act(() => player.advanceTime(61));

  expect(screen.getByText('1:01')).toBeOnTheScreen();
  getProps().forEach((props, index) => expect(props).toBe(initialProps[index]));
});

it('announces only the toast for a failure while the player is closed', async () => {
  await act(() => player.startAlbum());
  await pressButton('Minimise player');
  AccessibilityInfo.announceForAccessibility.mockClear();

  await act(async () =>
    store.dispatch(playbackFailed(store.getState().playback.playId)),
  );

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['“First Frost” can’t be played.'],
  ]);
  await pressButton('Open current track');
  expect(screen.getByText('This track can’t be played.')).toBeOnTheScreen();
});
