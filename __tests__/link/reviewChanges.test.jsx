import { screen } from '@testing-library/react-native';
import { rateTrack } from '../../src/store/ratings/thunks';
import { createRip, createUsedLibrary, DELUXE } from '../scan/support/rips';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';

let app;

beforeEach(async () => {
  app = await createUsedLibrary(createRip('Phone'));
  await app.scanRecords(DELUXE);
});

async function openReview() {
  await renderApp(app);
  await pressButton(/^1 change to review/);
}

it('shows the evidence, links with one tap and undoes the link', async () => {
  await openReview();
  await screen.findByText('3 of 3 titles and lengths agree.');
  screen.getByText('3 ratings, 2 notes and your album score would carry over.');

  await pressButton('Same album');
  await screen.findByText('Nothing to review');
  expect(app.getRatings(DELUXE)[0]).toBe(1);

  await pressButton('Undo link of Long Winter');
  await screen.findByRole('button', { name: 'Same album' });
  expect(app.getRatings(DELUXE)[0]).toBeNull();
});

it('asks which rating to keep where both are rated', async () => {
  const trackId = app.getTrack(DELUXE[0].sourceId).id;
  await app.dispatch(rateTrack({ trackId, rating: 7 }));
  await openReview();
  await pressButton('Same album');
  await pressByRole('radio', '7.0 from new');
  await pressButton('Link 3 tracks');
  await screen.findByText('Nothing to review');
  expect(app.getRatings(DELUXE).slice(0, 2)).toEqual([7, 2]);
});

it('keeps two albums apart', async () => {
  await openReview();
  await pressButton('Keep apart');
  await screen.findByText('Nothing to review');
  expect(app.listAlbums()).toHaveLength(2);
});

it.each([
  [/^Long Winter(?! \()/, /^Similar music is on this device/],
  [/^Long Winter \(Deluxe/, /^This may be music you rated before/],
])('is mentioned on the album %p', async (albumName, message) => {
  await renderApp(app);
  await pressButton(albumName);
  await pressButton(message);
  expect(await screen.findByText('Keep apart')).toBeVisible();
});
