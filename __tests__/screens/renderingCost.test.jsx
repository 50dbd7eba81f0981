import { act, screen } from '@testing-library/react-native';
import { createDevCloud } from '../../dev/firebase/createDevCloud';
import { startRenderCount } from '../../dev/renderCounter';
import { dependencies } from '../../package.json';
import { rateTrack } from '../../src/store/ratings/thunks';
import { createTestStore } from '../support/createTestStore';
import { createAlbumRecords, findTrack } from '../support/library';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';

function mockRecordEvaluation(moduleName) {
  (global.evaluatedModuleNames ??= []).push(moduleName);
  return {};
}

jest.mock('firebase/app', () => mockRecordEvaluation('firebase/app'));
jest.mock('firebase/auth', () => mockRecordEvaluation('firebase/auth'));
jest.mock('papaparse', () => mockRecordEvaluation('papaparse'));
jest.mock('saxen', () => mockRecordEvaluation('saxen'));
jest.mock('../../src/lib/backup/parseBackup', () =>
  mockRecordEvaluation('parseBackup'),
);

const records = [
  ...createAlbumRecords(),
  ...createAlbumRecords({
    artist: 'Grey Kiln',
    album: 'Afterglaze',
    tracks: ['Slip', 'Bisque'],
  }),
];

async function countRenders(runStep) {
  const stopCount = startRenderCount();
  await runStep();
  return stopCount();
}

const countRatingRenders = (store, title, rating) =>
  countRenders(() =>
    act(() =>
      store.dispatch(
        rateTrack({ trackId: findTrack(store, title).id, rating }),
      ),
    ),
  );

async function renderAlbumScreen() {
  const app = await createTestStore({ records });
  await renderApp(app);
  await pressButton(/Tin Orchard/);
  await screen.findByText('Glass Road');
  return app;
}

it('starts without evaluating Firebase, an import parser or the backup schema', async () => {
  await renderApp(await createTestStore({ records, cloud: createDevCloud() }));

  expect(screen.getByText('Afterglaze')).toBeOnTheScreen();
  expect(global.evaluatedModuleNames).toBeUndefined();
  // A mock of a package that the app does not use would record nothing.
  expect(Object.keys(dependencies)).toEqual(
    expect.arrayContaining(['firebase', 'papaparse', 'saxen']),
  );
});

it('renders at most 60 components for a rating in the player', async () => {
  const { store } = await renderAlbumScreen();
  await pressButton(/^\d* ?Hallway/);
  await screen.findByRole('button', { name: 'Minimise player' });

  for (const rating of [1, 9.5]) {
    const { renderCount } = await countRatingRenders(store, 'Hallway', rating);
    expect(renderCount).toBeGreaterThan(0);
    expect(renderCount).toBeLessThanOrEqual(60);
  }
});

it('shows a rating on each covered screen once that is uncovered', async () => {
  const { store } = await renderAlbumScreen();
  await pressButton('Play');
  await countRatingRenders(store, 'Hallway', 9.5);

  await pressButton('Minimise player');
  expect(
    screen.getByRole('button', { name: /Options for Hallway, .*9\.5/ }),
  ).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByRole('button', { name: /Tin Orchard/ })).toHaveTextContent(
    /9\.5/,
  );
});

it('renders only the row and header of the album for a rating in the track sheet', async () => {
  const { store } = await renderAlbumScreen();
  await pressButton(/Options for Hallway/);

  const { countsByName } = await countRatingRenders(store, 'Hallway', 7);

  expect(countsByName).toMatchObject({ AlbumTrackRow: 1, AlbumHeader: 1 });
  for (const name of ['TrackSheet', 'AlbumScreen', 'AlbumTile']) {
    expect(countsByName).not.toHaveProperty(name);
  }
});

it('renders only the tile of the rated album in the library', async () => {
  const app = await createTestStore({ records });
  await renderApp(app);

  const { countsByName } = await countRatingRenders(app.store, 'Slip', 9);

  expect(countsByName.AlbumTile).toBe(1);
});

it('renumbers the rows that a rating moves in Rankings', async () => {
  const app = await createTestStore({ records });
  await renderApp(app);
  await countRatingRenders(app.store, 'Slip', 8);
  await countRatingRenders(app.store, 'Hallway', 6);
  await pressByRole('tab', 'Rankings');

  await countRatingRenders(app.store, 'Hallway', 9);

  expect(screen.getByRole('button', { name: /Afterglaze/ })).toHaveTextContent(
    /^2/,
  );
});

it('mounts the player and the tabs hidden when idle, and renders no list on a change of tab', async () => {
  const idleCallbacks = [];
  requestIdleCallback.mockImplementation(callback =>
    idleCallbacks.push(callback),
  );
  await renderApp(await createTestStore({ records }));

  const idleCounts = await countRenders(async () => {
    while (idleCallbacks.length > 0) {
      await act(async () => idleCallbacks.shift()());
    }
  });
  expect(idleCounts.countsByName).toHaveProperty('RankingsScreen');
  expect(screen.queryByRole('heading', { name: 'Rankings' })).toBeNull();
  expect(idleCounts.countsByName).toHaveProperty('NowPlaying');
  expect(screen.queryByLabelText('Minimise player')).toBeNull();

  const { countsByName } = await countRenders(async () => {
    await pressByRole('tab', 'Rankings');
    expect(screen.getByRole('heading', { name: 'Rankings' })).toBeOnTheScreen();
    await pressByRole('tab', 'Library');
  });
  expect(countsByName).not.toHaveProperty('PageList');
});
