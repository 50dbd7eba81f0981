import { act } from '@testing-library/react-native';
import { createFakeFileSystem } from '../../dev/fakeFileSystem';
import { selectSnapshots } from '../../src/store/snapshots/snapshotsSlice';
import { createRatedApp } from '../support/apps';
import { emitAppState } from '../support/appState';
import { DAY_MS } from '../support/createTestStore';
import { renderApp } from '../support/renderApp';
import { rateByTitle } from '../support/writes';

afterEach(() => jest.useRealTimers());

it('writes each due snapshot in the background, where no timer runs', async () => {
  const privateFiles = new Map();
  const { store, services } = await createRatedApp({
    fileSystem: {
      ...createFakeFileSystem(privateFiles),
      // A phone's write awaits native calls, and no timer.
      async writePrivateFile(name, chunks) {
        privateFiles.set(name, Array.from(chunks).join(''));
      },
    },
  });
  const getRatingCounts = () =>
    selectSnapshots(store.getState()).map(snapshot => snapshot.ratingCount);
  await renderApp({ store, services });
  jest.useFakeTimers();

  await emitAppState('background');
  expect(getRatingCounts()).toEqual([1]);

  services.clock.advanceTime(DAY_MS);
  await act(() => rateByTitle(store, 'Hallway', 5));
  expect(getRatingCounts()).toEqual([2, 1]);
});
