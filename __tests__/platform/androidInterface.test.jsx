import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  StyleSheet,
} from 'react-native';
import { Provider } from 'react-redux';
import { Toast } from '../../src/components/overlay/Toast';
import { KeyboardSafeView } from '../../src/components/ui/KeyboardSafeView';
import { TextField } from '../../src/components/ui/TextField';
import { createTestStore } from '../support/createTestStore';
import { createAlbumRecords } from '../support/library';
import { pressButton, renderApp } from '../support/renderApp';
import { setPlatform } from './support/fakeMediaModule';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const WINDOW_HEIGHT = 800;
const STATUS_BAR_HEIGHT = 24;
const NAVIGATION_BAR_HEIGHT = 48;
const KEYBOARD_HEIGHT = 260;

// The payloads of ReactRootView.checkForKeyboardEvents.
const showKeyboard = () =>
  act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {
        screenY: WINDOW_HEIGHT - NAVIGATION_BAR_HEIGHT - KEYBOARD_HEIGHT,
        height: KEYBOARD_HEIGHT,
      },
    }),
  );
const hideKeyboard = () =>
  act(async () =>
    DeviceEventEmitter.emit('keyboardDidHide', {
      endCoordinates: {
        screenY: WINDOW_HEIGHT - NAVIGATION_BAR_HEIGHT - STATUS_BAR_HEIGHT,
        height: 0,
      },
    }),
  );

/** Returns a function that presses Back and resolves to whether the app handled it. */
function installBackButton() {
  const handlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  return () =>
    act(async () => [...handlers].reverse().some(handler => handler()));
}

beforeAll(() => setPlatform('android', 34));

it('pads a page while the keyboard is visible, and not after it hides', async () => {
  render(<KeyboardSafeView />);
  await act(async () =>
    fireEvent(screen.root, 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } },
    }),
  );

  await showKeyboard();
  expect(screen.root).toHaveStyle({
    paddingBottom: KEYBOARD_HEIGHT + NAVIGATION_BAR_HEIGHT,
  });

  await hideKeyboard();
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

it('shows a toast above a keyboard that is already visible', async () => {
  const getToastOffset = () =>
    StyleSheet.flatten(screen.toJSON().props.style).bottom;
  const { store } = await createTestStore();
  const toast = (
    <Provider store={store}>
      <Toast message="Note deleted" onDismiss={() => {}} />
    </Provider>
  );
  render(<KeyboardSafeView />);
  await showKeyboard();

  screen.rerender(toast);
  expect(getToastOffset()).toBeGreaterThan(KEYBOARD_HEIGHT);

  await hideKeyboard();
  expect(getToastOffset()).toBeLessThan(KEYBOARD_HEIGHT);
});

it('announces the error of a field', () => {
  render(<TextField label="Name" error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter a name.',
  );
});

it('closes a sheet, the player and then the screen with Back', async () => {
  const pressBack = installBackButton();
  const queryButton = name => screen.queryByRole('button', { name });
  await renderApp(
    await createTestStore({
      records: createAlbumRecords({ album: 'Afterglaze' }),
    }),
  );
  await pressButton(/Afterglaze/);
  await pressButton('Play');
  await pressButton('Track list');
  expect(queryButton('Minimise player')).toBeNull();

  expect(await pressBack()).toBe(true);
  expect(queryButton('Minimise player')).toBeOnTheScreen();

  expect(await pressBack()).toBe(true);
  expect(queryButton('Album options')).toBeOnTheScreen();

  expect(await pressBack()).toBe(true);
  expect(queryButton('Album options')).toBeNull();

  expect(await pressBack()).toBe(false);
});
