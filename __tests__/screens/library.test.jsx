import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { rateTrack } from '../../src/store/ratings/thunks';
import {
  createTestServices,
  createTestStore,
  openStore,
} from '../support/createTestStore';
import { createAlbumRecords, findTrack } from '../support/library';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';
import { injectSaveFailures } from '../support/storage';

const records = [
  ...createAlbumRecords(),
  ...createAlbumRecords({
    artist: 'Grey Kiln',
    album: 'Afterglaze',
    tracks: ['Slip', { title: 'Bisque', discNumber: 2 }],
  }),
];

async function renderFreshInstall(options) {
  const services = createTestServices(options);
  await renderApp({ services, store: await openStore(services) });
  return services;
}

it('shows "No music on this device" after access to an empty library is granted', async () => {
  await renderFreshInstall({ permission: 'undetermined', records: [] });

  await pressButton('Allow music access');

  expect(await screen.findByText('No music on this device')).toBeOnTheScreen();
});

it('checks access again on return from the system settings', async () => {
  AppState.addEventListener.mockClear();
  const { mediaLibrary } = await renderFreshInstall({
    permission: 'denied',
    records,
  });
  mediaLibrary.openSettings = () => mediaLibrary.setPermission('granted');

  await pressButton('Open Settings');
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );

  expect(await screen.findByText('Tin Orchard')).toBeOnTheScreen();
});

it('remembers the tab and its order across a restart', async () => {
  const app = await createTestStore({ records });
  await renderApp(app);
  await pressByRole('tab', 'Unrated');
  await pressButton('Order: By artist');
  await pressByRole('radio', 'Shuffled');
  screen.unmount();

  await renderApp({ ...app, store: await openStore(app.services) });

  expect(screen.getByRole('tab', { name: 'Unrated' })).toBeSelected();
  expect(
    screen.getByRole('button', { name: 'Order: Shuffled' }),
  ).toBeOnTheScreen();
});

it('rates and clears a track of a two-disc album with a screen reader', async () => {
  const app = await createTestStore({ records });
  await renderApp(app);
  await pressButton(/Afterglaze/);
  expect(await screen.findByText('Disc 2')).toBeOnTheScreen();
  await pressButton('Options for Bisque, not rated');

  await act(async () =>
    fireEvent(
      screen.getByRole('adjustable', { name: 'Rating' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'increment' } },
    ),
  );
  expect(findTrack(app.store, 'Bisque').rating).toBe(0.5);

  await pressButton('Clear rating');
  expect(findTrack(app.store, 'Bisque').rating).toBeNull();
});

it('counts the result of a re-scan and can hide a missing album', async () => {
  const app = await createTestStore({ records });
  await renderApp(app);
  await pressButton('Settings');
  app.services.mediaLibrary.dropRecords(3);

  await pressButton('Re-scan library');
  expect(
    await screen.findByText(/0 added, 3 missing, 0 returned/),
  ).toBeOnTheScreen();

  await pressByRole('switch', /Hide missing albums/);
  await pressButton('Back');
  expect(screen.getByText('Afterglaze')).toBeOnTheScreen();
  expect(screen.queryByText('Tin Orchard')).toBeNull();
});

it('shows a failed save until a retry stores the change', async () => {
  const app = await createTestStore({ records });
  await renderApp(app);
  const failures = injectSaveFailures(app.services);

  await act(() =>
    app.store.dispatch(
      rateTrack({ trackId: findTrack(app.store, 'Slip').id, rating: 9 }),
    ),
  );
  expect(
    screen.getByText('Your latest changes aren’t saved'),
  ).toBeOnTheScreen();

  failures.restoreMethods();
  await pressButton('Try again');
  expect(screen.queryByText('Your latest changes aren’t saved')).toBeNull();
  screen.unmount();
  expect(findTrack(await openStore(app.services), 'Slip').rating).toBe(9);
});
