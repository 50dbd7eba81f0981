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
import { createTestStore } from '../support/createTestStore';
import { createAlbumRecords } from '../support/library';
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
