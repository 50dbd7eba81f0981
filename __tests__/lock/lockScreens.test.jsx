import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import { LockBoundary } from '../../src/components/lock/LockBoundary';
import { useLockLifecycle } from '../../src/components/lock/useLockLifecycle';
import { OverlayProvider } from '../../src/components/overlay/OverlayProvider';
import { Button } from '../../src/components/ui/Button';
import { TextField } from '../../src/components/ui/TextField';
import { useOverlay } from '../../src/hooks/useOverlay';
import { LockSection } from '../../src/screens/settings/LockSection';
import { unlockEnded } from '../../src/store/lock/lockSlice';
import { unlockWithPin } from '../../src/store/lock/thunks';
import { pressButton, pressByRole } from '../support/renderApp';
import { enterPin } from './support/keypad';
import {
  createKeychainOnlyStore,
  createLockedStore,
  isLocked,
  PIN,
} from './support/lockedStore';

const NEW_PIN = '2580';

function ProtectedForm() {
  const [title, setTitle] = useState('');
  const { requestText } = useOverlay();
  const promptProps = {
    title: 'Rename',
    label: 'Name',
    confirmLabel: 'Save',
    getError: () => null,
  };
  return (
    <>
      <TextField label="Title" value={title} onChangeText={setTitle} />
      <Button label="Open sheet" onPress={() => requestText(promptProps)} />
    </>
  );
}

function Shell({ children }) {
  useLockLifecycle();
  return <OverlayProvider>{children}</OverlayProvider>;
}

async function renderWithStore(store, element) {
  const renderProviders = ({ children }) => (
    <StoreProvider store={store}>
      <GestureHandlerRootView>
        <NavigationContainer>
          <Shell>{children}</Shell>
        </NavigationContainer>
      </GestureHandlerRootView>
    </StoreProvider>
  );
  render(element, { wrapper: renderProviders });
  // Settles the keychain check.
  await act(async () => {});
}

const renderBoundary = store =>
  renderWithStore(
    store,
    <LockBoundary>
      <ProtectedForm />
    </LockBoundary>,
  );

describe('LockBoundary', () => {
  it('mounts its content at the first unlock, and covers it when the timer finds an expiry', async () => {
    const { store, services } = await createLockedStore();
    await renderBoundary(store);
    expect(
      screen.queryByLabelText('Title', { includeHiddenElements: true }),
    ).toBeNull();

    await enterPin(PIN);
    expect(screen.getByLabelText('Title')).toBeVisible();

    services.clock.advanceTime(300000);
    expect(
      await screen.findByText('Enter your PIN', {}, { timeout: 10000 }),
    ).toBeVisible();
  });

  it('hides a form and its sheet on return to the foreground, and keeps the typed text', async () => {
    AppState.addEventListener.mockClear();
    const { store, services } = await createLockedStore();
    await store.dispatch(unlockWithPin(PIN));
    await renderBoundary(store);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Typed title');
    await pressButton('Open sheet');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Typed name');

    services.clock.advanceTime(300000);
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('active'),
      ),
    );
    expect(screen.queryByDisplayValue(/Typed/)).toBeNull();

    await enterPin(PIN);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Typed name');
    await pressButton('Cancel');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed title');
  });

  it('closes hidden sheets when its route is left', async () => {
    const { store } = await createLockedStore();
    await store.dispatch(unlockWithPin(PIN));
    await renderBoundary(store);
    await pressButton('Open sheet');
    await act(async () => store.dispatch(unlockEnded()));

    screen.rerender(<Button label="Previous route" />);

    expect(screen.getByText('Previous route')).toBeVisible();
  });

  it('offers a retry after a keychain read error', async () => {
    const { store, services } = await createKeychainOnlyStore();
    jest
      .spyOn(services.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('keystore failure'));
    await renderBoundary(store);
    expect(screen.getByText('Can’t check your PIN')).toBeVisible();

    await pressButton('Try again');

    expect(screen.getByText('Enter your PIN')).toBeVisible();
  });

  it('asks for a new PIN twice when no record exists', async () => {
    const { store, services } = await createKeychainOnlyStore();
    await services.secureStorage.removeItem('pin');
    await renderBoundary(store);

    await enterPin(NEW_PIN, 'Continue');
    await enterPin('2581', 'Save PIN');
    expect(screen.getByText(/didn’t match/)).toBeVisible();
    await enterPin(NEW_PIN, 'Continue');
    await enterPin(NEW_PIN, 'Save PIN');

    expect(screen.getByLabelText('Title')).toBeVisible();
  });
});

describe('LockSection', () => {
  it('changes the PIN after asking for the current one', async () => {
    const { store } = await createLockedStore();
    await renderWithStore(store, <LockSection />);

    await pressButton('Change PIN');
    await enterPin(PIN);
    await enterPin(NEW_PIN, 'Continue');
    await enterPin(NEW_PIN, 'Save PIN');
    await pressButton('Lock now');
    await pressButton('Change PIN');

    await enterPin(PIN);
    expect(screen.getByText('Wrong PIN. 4 attempts left.')).toBeOnTheScreen();
    await enterPin(NEW_PIN);
    expect(isLocked(store)).toBe(false);
  });

  it('turns the lock off only with the PIN', async () => {
    const { store, services } = await createLockedStore();
    await renderWithStore(store, <LockSection />);

    await pressByRole('switch', /PIN lock/);
    await act(async () =>
      fireEvent(screen.getByLabelText('Enter your PIN'), 'accessibilityEscape'),
    );
    expect(screen.getByRole('switch')).toBeChecked();

    await pressByRole('switch', /PIN lock/);
    await enterPin(PIN);
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(await services.secureStorage.getItem('pin')).toBeNull();
  });
});
