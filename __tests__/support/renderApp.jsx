import { setTimeout } from 'node:timers/promises';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { App } from '../../App';
import { startPlayback } from '../../src/store/playback/startPlayback';
import { scanLibrary } from '../../src/store/scan/thunks';

// The tab navigator updates its state on a 32 ms timer after each tab change.
const waitForTabTransition = () => act(() => setTimeout(40));

/** Renders the whole app on the result of `createTestStore`, and waits for its launch scan. */
export async function renderApp({ store, services }) {
  await store.dispatch(startPlayback());
  render(<App store={store} services={services} />);
  await act(() => store.dispatch(scanLibrary()).catch(() => {}));
  await waitForTabTransition();
}

/** Dispatches `action` while the app is rendered, and resolves to its result. */
export const dispatchAction = (store, action) =>
  act(() => store.dispatch(action));

/** Presses the element with `role` and the accessible `name`, once it exists. */
export async function pressByRole(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => {
    // The handler's result is not awaited: `openSheet` resolves only on close.
    fireEvent.press(element);
  });
  if (role === 'tab') {
    await waitForTabTransition();
  }
}

export const pressButton = name => pressByRole('button', name);

export const waitForSheetRemoval = () =>
  waitFor(
    () =>
      expect(
        screen.queryAllByLabelText('Close', { includeHiddenElements: true })
          .length,
      ).toBe(0),
    { timeout: 10_000 },
  );
