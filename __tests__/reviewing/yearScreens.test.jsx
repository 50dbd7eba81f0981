import { screen } from '@testing-library/react-native';
import { insertLoggedPlay, insertPlayEvent } from '../../src/lib/library/plays';
import { findAlbum, findTrack } from '../support/library';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';
import { createReviewApp } from './support/reviewApp';

async function openYear(app) {
  await renderApp(app);
  await pressByRole('tab', 'Timelines');
  await pressButton('Your year');
}

it('opens the albums behind each figure of a chosen year', async () => {
  const app = await createReviewApp();
  for (const [dayOffset, title, ratings] of [
    [-400, 'Cold Lantern', { Wick: 5, Duet: 7 }],
    [-100, 'Cold Lantern', { Wick: 9 }],
    [-99, 'Afterglaze', { Slip: 6.5 }],
    [0, 'Live at Dusk', {}],
  ]) {
    app.setDay(dayOffset);
    await app.writeTables((transaction, timestamp) =>
      insertLoggedPlay(transaction, {
        albumId: findAlbum(app.store, title).id,
        timestamp,
      }),
    );
    await app.rateTracks(ratings);
  }
  await openYear(app);
  await screen.findByText('Your 2027');

  await pressButton('Choose a year');
  await pressByRole('radio', '2026');

  expect(
    await screen.findByRole('button', { name: 'Grew on you' }),
  ).toHaveTextContent(/Cold Lantern.*6.00 → 8.00/);
  for (const [name, expectedTitles] of [
    ['Albums heard: 2', ['Cold Lantern', 'Afterglaze']],
    ['For the first time: 1', ['Afterglaze']],
    [/^Hours/, ['Cold Lantern', 'Afterglaze']],
    ['September, 2 listens', ['Cold Lantern', 'Afterglaze']],
    ['Diary', ['Cold Lantern', 'Afterglaze']],
    ['Rated 9–9.5: 1 track', ['Cold Lantern']],
  ]) {
    await pressButton(name);
    const titles = await screen.findAllByText(/Cold Lantern|Afterglaze/);
    expect(titles.map(title => title.props.children)).toEqual(expectedTitles);
    await pressButton('Back');
  }
});

it('shows the empty state for a year in which every track was skipped', async () => {
  const app = await createReviewApp();
  await app.writeTables((transaction, timestamp) =>
    insertPlayEvent(transaction, findTrack(app.store, 'Wick').id, timestamp),
  );

  await openYear(app);

  expect(await screen.findByText('No listens yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share as image' })).toBeNull();
});

it('leads to the library from a year without data', async () => {
  await openYear(await createReviewApp());
  await screen.findByText('No listens yet');

  await pressButton('Choose an album');

  expect(await screen.findByText('Tin Orchard')).toBeOnTheScreen();
});
