import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectPlaybackStatus } from '../../src/store/playback/selectors';
import { rateTrack } from '../../src/store/ratings/thunks';
import { createTestStore } from '../support/createTestStore';
import { createAlbumRecords, findTrack } from '../support/library';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';

const RECORDS = createAlbumRecords({
  tracks: Array.from({ length: 7 }, (_item, index) => ({
    title: `Frost ${index + 1}`,
    discNumber: index < 2 ? 1 : 2,
  })),
});

async function renderRatedApp() {
  const app = await createTestStore({ records: RECORDS });
  const trackId = findTrack(app.store, 'Frost 1').id;
  await app.store.dispatch(rateTrack({ trackId, rating: 8 }));
  await renderApp(app);
  return app;
}

it('pauses the playing album from its page, beside Play', async () => {
  const { store } = await renderRatedApp();
  await pressButton(/Tin Orchard/);
  await pressButton('Play');
  await pressButton('Minimise player');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();

  await pressButton('Pause');

  expect(selectPlaybackStatus(store.getState())).toBe('paused');
  expect(screen.getByText('Resume 0:00 · Frost 1')).toBeOnTheScreen();
  expect(screen.queryByText('Pause')).toBeNull();
});

it('shows the rated count of a partly rated album in Unrated', async () => {
  await renderRatedApp();
  expect(screen.getByText('8.00')).toBeOnTheScreen();

  await pressByRole('tab', 'Unrated');

  expect(screen.getByText('1 of 7')).toBeOnTheScreen();
  expect(screen.queryByText('8.00')).toBeNull();
});

it('names the artist and album of a song on the timeline', async () => {
  await renderRatedApp();
  await pressByRole('tab', 'Timelines');

  await pressByRole('tab', 'Songs');

  expect(
    screen.getByLabelText('Frost 1, Mara Venn · Tin Orchard, First rated, 8.0'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Tin Orchard/ }),
  ).toHaveTextContent(/Mara Venn/);
});

it('separates the discs of an album in Scoring', async () => {
  await renderRatedApp();
  await pressButton(/Tin Orchard/);

  await pressButton('Scoring');

  expect(screen.getByRole('heading', { name: 'Disc 2' })).toBeOnTheScreen();
});

it('names the unit of an artist’s average', async () => {
  await renderRatedApp();
  await pressByRole('tab', 'Artists');

  await pressButton(/Mara Venn/);

  expect(screen.getByText('Average of 1 album')).toBeOnTheScreen();
});

it('collapses an expanded group of search results on Back, then closes Search', async () => {
  await renderRatedApp();
  await pressButton('Search');
  await act(async () =>
    fireEvent.changeText(screen.getByDisplayValue(''), 'frost'),
  );
  await pressButton(/Show all/);

  await pressButton('Back');
  expect(screen.getByRole('button', { name: /Show all/ })).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.queryByDisplayValue('frost')).toBeNull();
});

it('shows the text of a licence', async () => {
  await renderRatedApp();
  await pressButton('Settings');
  await pressButton('Licences');

  await act(async () => {
    fireEvent.press(screen.getByText('Hanken Grotesk'));
  });

  expect(screen.getByText(/^PERMISSION & CONDITIONS/)).toBeOnTheScreen();
});
