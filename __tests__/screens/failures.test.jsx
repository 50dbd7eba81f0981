import {
  act,
  fireEvent,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useArtworkUri } from '../../src/hooks/useArtworkUri';
import { ServicesContext } from '../../src/hooks/useServices';
import { scanLibrary } from '../../src/store/scan/thunks';
import { createTestStore } from '../support/createTestStore';
import {
  createAlbumRecords,
  findTrack,
  getTableRows,
} from '../support/library';
import { pressButton, renderApp } from '../support/renderApp';
import { injectSaveFailures } from '../support/storage';

async function renderLibrary() {
  const app = await createTestStore({ records: createAlbumRecords() });
  await renderApp(app);
  return app.services;
}

it('reads artwork again on the next mount after a failure', async () => {
  const getArtworkUri = jest
    .fn()
    .mockRejectedValueOnce(new Error('access denied'))
    .mockResolvedValue('file:///thumbnail.jpg');
  const services = { mediaLibrary: { getArtworkUri } };
  const ServicesProvider = props => (
    <ServicesContext {...props} value={services} />
  );

  for (const expectedUri of [null, 'file:///thumbnail.jpg']) {
    const { result, unmount } = renderHook(
      () => useArtworkUri('file:///cover.jpg', 64),
      { wrapper: ServicesProvider },
    );
    await waitFor(() => expect(result.current).toBe(expectedUri));
    unmount();
  }
  expect(getArtworkUri).toHaveBeenCalledTimes(2);
});

it('does not describe a note as saved until storage accepts it', async () => {
  const services = await renderLibrary();
  await pressButton(/Tin Orchard/);
  await pressButton('Write about this album');
  const failures = injectSaveFailures(services);

  fireEvent.changeText(screen.getByLabelText('Note'), 'Cold');
  await act(async () => fireEvent(screen.getByLabelText('Note'), 'blur'));
  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();

  failures.restoreMethods();
  await pressButton('Try again');
  expect(screen.getByText(/^Saved · /)).toBeOnTheScreen();
});

it.each([
  ['Re-scan library', /^Scan finished: 0 added/],
  ['Restore from file', /\. .+/],
  ['Import ratings', /^Nothing was imported\. .+/],
])('announces the result of %s once', async (buttonName, expectedMessage) => {
  const { fileSystem } = await renderLibrary();
  fileSystem.queuePickedFile({ name: 'invalid.txt', text: 'invalid' });
  await pressButton('Settings');
  const announce = AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton(new RegExp(`^${buttonName}`));

  await waitFor(() =>
    expect(announce.mock.calls).toEqual([
      [expect.stringMatching(expectedMessage)],
    ]),
  );
});

it.each([
  [['Play', 'Flip artwork']],
  [[/^Options for First Frost/, 'Write a note']],
])(
  'saves a note opened with %s after a scan merges its track into a copy',
  async buttonNames => {
    const { store, services } = await createTestStore({
      records: createAlbumRecords(),
    });
    const copyRecords = createAlbumRecords().map(record => {
      const path = `Copy/${record.trackNumber}.mp3`;
      return { ...record, path, sourceId: path };
    });
    services.mediaLibrary.setRecords([...createAlbumRecords(), ...copyRecords]);
    await renderApp({ store, services });
    const [, copyTile] = screen.getAllByRole('button', { name: /Tin Orchard/ });
    await act(async () => fireEvent.press(copyTile));
    for (const name of buttonNames) {
      await pressButton(name);
    }
    await screen.findByLabelText('Note');

    services.mediaLibrary.setRecords(copyRecords);
    await act(() => store.dispatch(scanLibrary()));
    fireEvent.changeText(screen.getByLabelText('Note'), 'Cold and clear.');
    await act(async () => fireEvent(screen.getByLabelText('Note'), 'blur'));

    expect(getTableRows(store, 'notes')).toMatchObject([
      { trackId: findTrack(store, 'First Frost').id, body: 'Cold and clear.' },
    ]);
    expect(screen.getByText(/^Saved/)).toBeOnTheScreen();
  },
);
