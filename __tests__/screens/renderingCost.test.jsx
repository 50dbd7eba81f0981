import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createDevCloud } from '../../dev/firebase/createDevCloud';
import { startRenderCount } from '../../dev/renderCounter';
import { dependencies } from '../../package.json';
import { rateTrack } from '../../src/store/ratings/thunks';
import { createTestStore, DAY_MS } from '../support/createTestStore';
import { createAlbumRecords, findTrack } from '../support/library';
import { setUpPlayback } from '../support/playback';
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

describe('while a twelve-track album with three years of ratings plays', () => {
  const titles = Array.from(
    { length: 12 },
    (_item, index) => `Song ${index + 1}`,
  );
  let player;

  async function expectRenderLimit(title) {
    for (const rating of [1, 9.5]) {
      const { renderCount } = await countRatingRenders(
        player.store,
        title,
        rating,
      );
      expect(renderCount).toBeGreaterThan(0);
      expect(renderCount).toBeLessThanOrEqual(60);
    }
  }

  beforeEach(async () => {
    player = await setUpPlayback({
      records: [
        ...createAlbumRecords({ tracks: titles }),
        ...records.slice(-2),
      ],
    });
    const rateTitle = (title, rating) =>
      player.dispatch(
        rateTrack({ trackId: findTrack(player.store, title).id, rating }),
      );
    await rateTitle('Slip', 6);
    for (const rating of [4, 5, 6]) {
      for (const title of titles.slice(0, -1)) {
        await rateTitle(title, rating);
      }
      player.services.clock.advanceTime(365 * DAY_MS);
    }
    await renderApp(player);
    await pressButton(/Tin Orchard/);
    await pressButton('Play');
  });

  it.each([
    ['the player', [], 'Song 1'],
    ['the track list', ['Track list', /^Rate Song 1,/], 'Song 1'],
    [
      'the current track’s sheet',
      ['Minimise player', /^Options for Song 1,/],
      'Song 1',
    ],
    [
      'an unrated track’s sheet',
      ['Minimise player', /^Options for Song 12,/],
      'Song 12',
    ],
    ['Rate tracks', ['Minimise player', 'Rate tracks'], 'Song 1'],
  ])(
    'renders at most 60 components for a rating in %s',
    async (_name, buttonNames, title) => {
      for (const name of buttonNames) {
        await pressButton(name);
      }
      await expectRenderLimit(title);
    },
  );

  it('renders at most 60 components for a rating in the end sheet', async () => {
    await countRatingRenders(player.store, 'Song 1', 9);
    for (let index = 0; index < titles.length; index++) {
      await act(() => player.finishTrack());
    }
    await pressButton(/^Song 2, kept/);
    await expectRenderLimit('Song 2');
    await expectRenderLimit('Song 12');
  });

  it('reopens the player without rendering its header or transport controls', async () => {
    await pressButton('Minimise player');

    const { countsByName } = await countRenders(() =>
      pressButton('Open current track'),
    );

    expect(countsByName).toHaveProperty('NowPlaying');
    expect(countsByName).not.toHaveProperty('IconButton');
  });

  it('shows a rating from a sheet in the chart and both players once they are uncovered', async () => {
    await pressButton('Minimise player');
    await pressButton(/^Options for Song 1,/);
    await countRatingRenders(player.store, 'Song 1', 0.5);
    await pressButton('Edit metadata');
    await pressButton('Back');

    expect(screen.getByLabelText('Album score 5.50')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Score over time.*5\.50 on [^,]+$/),
    ).toBeOnTheScreen();
    expect(screen.getByHintText(/rated 0\.5$/)).toBeOnTheScreen();
    await pressButton('Open current track');
    expect(screen.getByLabelText('Rating')).toHaveAccessibilityValue({
      text: '0.5 out of 10',
    });
  });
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

it('shows a rating in the library as soon as a back swipe reveals it', async () => {
  const { store } = await renderAlbumScreen();
  const options = { includeHiddenElements: true };
  const tile = screen
    .getAllByRole('button', options)
    .find(button => within(button).queryAllByText('Tin Orchard', options)[0]);
  await countRatingRenders(store, 'Hallway', 9.5);
  expect(tile).not.toHaveTextContent(/9\.5/);

  fireEvent(tile, 'willAppear');

  expect(tile).toHaveTextContent(/9\.5/);
});

it('renders only the row and score of the album for a rating in the track sheet', async () => {
  const { store } = await renderAlbumScreen();
  await pressButton(/Options for Hallway/);

  const { countsByName } = await countRatingRenders(store, 'Hallway', 7);

  expect(countsByName).toMatchObject({ AlbumTrackRow: 1, AlbumScoreButton: 1 });
  for (const name of [
    'TrackSheet',
    'AlbumScreen',
    'AlbumHeader',
    'AlbumTile',
  ]) {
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
  expect(idleCounts.countsByName).toHaveProperty('Sheet');
  expect(
    screen.queryByLabelText('Close', { includeHiddenElements: true }),
  ).toBeNull();

  const { countsByName } = await countRenders(async () => {
    await pressByRole('tab', 'Timelines');
    await pressByRole('tab', 'Rankings');
    expect(screen.getByRole('heading', { name: 'Rankings' })).toBeOnTheScreen();
    await pressByRole('tab', 'Library');
  });
  expect(countsByName).not.toHaveProperty('PageList');
  expect(countsByName.BottomTabNavigator).toBe(3);
});

it.each([
  { trackCount: 30, isVirtualized: false },
  { trackCount: 200, isVirtualized: true },
])(
  'opens an album of $trackCount tracks with isVirtualized $isVirtualized',
  async ({ trackCount, isVirtualized }) => {
    const tracks = Array.from(
      { length: trackCount },
      (_item, index) => `Song ${index + 1}`,
    );
    await renderApp(
      await createTestStore({ records: createAlbumRecords({ tracks }) }),
    );

    const { countsByName } = await countRenders(() =>
      pressButton(/Tin Orchard/),
    );

    expect(screen.getByText('Song 1')).toBeOnTheScreen();
    expect('PageList' in countsByName).toBe(isVirtualized);
    expect(screen.queryByText(tracks.at(-1)) === null).toBe(isVirtualized);
  },
);
