import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectListAlbums } from '../../src/store/albumLists/selectors';
import { lockEnabledChanged } from '../../src/store/lock/lockSlice';
import { saveNote } from '../../src/store/notes/thunks';
import { playerMinimized } from '../../src/store/playback/playbackSlice';
import { playAlbum } from '../../src/store/playback/thunks';
import { createReviewApp } from '../reviewing/support/reviewApp';
import { createTestStore } from '../support/createTestStore';
import {
  createAlbumRecords,
  findAlbum,
  getTableRows,
} from '../support/library';
import {
  pressButton,
  pressByRole,
  renderApp,
  waitForSheetRemoval,
} from '../support/renderApp';

/** Cold Lantern (first rated in 2025), Afterglaze and Live at Dusk all score 7. */
async function openRankings() {
  const app = await createReviewApp();
  app.setDay(-400);
  await app.rateTracks({ Wick: 5, Duet: 6 });
  app.setDay(0);
  await app.rateTracks({ Wick: 8, Slip: 7, Encore: 7 });
  await renderApp(app);
  await pressByRole('tab', 'Rankings');
  return app;
}

/** Opens the card of the only album by `artistName`. */
async function openCard(app, artistName) {
  await renderApp(app);
  await pressByRole('tab', 'Artists');
  await pressButton(artistName);
  await pressButton('Share as image');
}

const getButton = name => screen.getByRole('button', { name });
const getPreview = () => screen.getByLabelText(/^Preview/);

async function saveText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton('Save');
  await waitForSheetRemoval();
}

it('settles a tie with Skip and Undo, and shares that order under an edited heading', async () => {
  const { services } = await openRankings();
  await pressButton('Settle ties');
  expect(screen.getByText('3 albums at 7.00')).toBeOnTheScreen();

  await pressButton(/Cold Lantern/);
  await pressButton('Undo');
  await pressButton('Skip');
  await pressButton(/Live at Dusk/);
  await pressButton('See the ranking');
  await pressButton('Share as image');
  await pressButton('Edit heading');
  await saveText('Heading', 'Winter');

  expect(getPreview()).toHaveTextContent(
    /^Winter.*1Live at Dusk.*7\.00.*2Afterglaze.*3Cold Lantern/,
  );
  await pressByRole('checkbox', 'Scores');
  expect(getPreview()).not.toHaveTextContent(/7\.00/);
  screen
    .getAllByTestId('imageCover')
    .forEach(cover => fireEvent(cover, 'load'));
  await pressButton('Share');
  expect(services.sharing.sharedItems.map(item => item.title)).toEqual([
    'Winter',
  ]);
});

it('filters by the year first heard, and makes one album a card without its note', async () => {
  const { store } = await openRankings();
  const albumId = findAlbum(store, 'Cold Lantern').id;
  await act(() => store.dispatch(saveNote({ albumId, body: 'Private' })));

  await pressButton('First heard');
  await pressByRole('radio', '2025');
  await waitForSheetRemoval();
  expect(await screen.findByText('1 album')).toBeOnTheScreen();
  await pressByRole('tab', 'Songs');
  expect(await screen.findByText('2 songs')).toBeOnTheScreen();
  await pressByRole('tab', 'Albums');
  await pressButton('Share as image');

  expect(getPreview()).toHaveTextContent(
    /^First heard in 2025.*7\.001Wick8\.02Duet6\.0$/,
  );
  expect(getPreview()).not.toHaveTextContent(/Private/);
  await act(async () => store.dispatch(lockEnabledChanged(true)));
  expect(
    screen.queryByLabelText(/^Preview/, { includeHiddenElements: true }),
  ).toBeNull();
});

it('leaves what a fresh listen hides out of the album’s card', async () => {
  const app = await createReviewApp();
  await app.rateTracks({ Wick: 5, Duet: 6 });
  const albumId = findAlbum(app.store, 'Cold Lantern').id;
  await openCard(app, /Björna/);

  await act(async () => {
    await app.store.dispatch(playAlbum({ albumId, isFresh: true }));
    app.store.dispatch(playerMinimized());
    await app.rateTracks({ Wick: 9 });
  });

  expect(getPreview()).toHaveTextContent(/20141Wick9\.02Duet\D$/);
  expect(screen.getByText(/You’re listening fresh/)).toBeOnTheScreen();
});

it.each([
  [19, 19, ''],
  [83, 80, 'and 3 more tracks'],
])(
  'lists an album of %i tracks in order on its card',
  async (trackCount, expectedCount, expectedFooter) => {
    const tracks = Array.from(
      { length: trackCount },
      (_item, index) => `Song ${index}`,
    );

    await openCard(
      await createTestStore({ records: createAlbumRecords({ tracks }) }),
      /Mara Venn/,
    );

    expect(
      screen.getAllByText(/^Song/).map(title => title.props.children),
    ).toEqual(tracks.slice(0, expectedCount));
    expect(getPreview()).toHaveTextContent(
      new RegExp(`${expectedCount}Song \\d+\\D${expectedFooter}$`),
    );
  },
);

it('enables Share once every cover has loaded or failed, and reports a failed share', async () => {
  const app = await createTestStore({
    records: ['One', 'Two'].flatMap(album =>
      createAlbumRecords({ album, tracks: [album] }),
    ),
    sharing: { shareImage: () => Promise.reject(new Error('out of memory')) },
  });
  await renderApp(app);
  await pressByRole('tab', 'Artists');
  await pressButton(/Mara Venn/);
  await pressButton('Share as image');
  const covers = await screen.findAllByTestId('imageCover');

  fireEvent(covers[0], 'load');
  expect(getButton('Share')).toBeDisabled();
  fireEvent(covers[1], 'error');
  await pressButton('Share');

  expect(screen.getByText(/The image couldn’t be shared/)).toBeOnTheScreen();
  expect(getButton('Share')).toBeEnabled();
});

it('saves the ranking as a numbered list', async () => {
  const { store } = await openRankings();

  await pressButton('Ranking options');
  await pressButton('Save as list');
  await saveText('Name', 'Sevens');

  const list = getTableRows(store, 'albumLists').at(-1);
  expect(list).toMatchObject({
    name: 'Sevens',
    numbered: true,
    fromRanking: true,
  });
  expect(
    selectListAlbums(store.getState(), list.id).map(album => album.title),
  ).toEqual(['Cold Lantern', 'Afterglaze', 'Live at Dusk']);
  expect(screen.getByRole('heading', { name: 'Sevens' })).toBeOnTheScreen();
});

it('shows each compared artist’s spread of track ratings, without excluded tracks', async () => {
  const app = await openRankings();
  await act(() =>
    app.rateTracks({ Hallway: 7, 'Glass Road': 0, 'First Frost': 3 }),
  );
  await act(() => app.updateTrack('First Frost', { excluded: true }));

  await pressButton('Compare');
  await pressButton(/Björna/);
  await pressButton(/Mara Venn/);

  expect(
    screen.getByLabelText('Track ratings of Mara Venn: 1 at 0.0, 2 at 7.0'),
  ).toBeOnTheScreen();
});
