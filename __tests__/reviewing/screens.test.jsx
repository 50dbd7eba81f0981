import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { lockEnabledChanged } from '../../src/store/lock/lockSlice';
import { saveNote } from '../../src/store/notes/thunks';
import { selectScoringConfig } from '../../src/store/ratings/selectors';
import { findAlbum, getTableRows } from '../support/library';
import {
  pressButton,
  pressByRole,
  renderApp,
  waitForSheetRemoval,
} from '../support/renderApp';
import { createReviewApp } from './support/reviewApp';

const NOTE_BODY = 'A winter record.';

async function renderRatedApp() {
  const app = await createReviewApp();
  app.setDay(-400);
  await app.rateTracks({ Wick: 5, Duet: 7, Hallway: 7 });
  app.setDay(0);
  await app.rateTracks({ Wick: 9 });
  await app.store.dispatch(
    saveNote({
      albumId: findAlbum(app.store, 'Cold Lantern').id,
      body: NOTE_BODY,
    }),
  );
  await renderApp(app);
  return app;
}

it('filters Rankings by a searched artist, by full rating and by decade', async () => {
  await renderRatedApp();
  await pressByRole('tab', 'Rankings');

  await pressButton('All artists');
  fireEvent.changeText(screen.getByLabelText('Find an artist'), 'VÉNN');
  expect(screen.queryByText('Grey Kiln')).toBeNull();
  await pressButton(/Mara Venn/);
  await waitForSheetRemoval();
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  expect(screen.queryByText('Cold Lantern')).toBeNull();

  await pressButton('All years');
  await pressByRole('radio', '2010s');
  await waitForSheetRemoval();
  await pressByRole('checkbox', 'Fully rated');
  expect(screen.getByText('No albums match')).toBeOnTheScreen();

  await pressButton('Clear filters');
  expect(screen.getByText('Cold Lantern')).toBeOnTheScreen();
});

it('shows past scores with each album’s movement since', async () => {
  await renderRatedApp();
  await pressByRole('tab', 'Rankings');

  await pressButton('Today');
  await pressByRole('radio', 'End of 2025');
  await waitForSheetRemoval();

  const row = await screen.findByRole('button', { name: /Cold Lantern/ });
  expect(row).toHaveTextContent(/^2.*6\.00/);
  expect(row).toContainElement(screen.getByLabelText('Up 1 place since'));
});

it('moves “A month ago” on as days pass, and names the date as the cause of an empty list', async () => {
  const app = await createReviewApp();
  await app.rateTracks({ Slip: 7 });
  const addListener = jest.spyOn(AppState, 'addEventListener');
  addListener.mockClear();
  await renderApp(app);
  await pressByRole('tab', 'Rankings');
  await pressByRole('checkbox', 'Fully rated');
  await pressButton('Today');
  await pressByRole('radio', 'A month ago');
  await waitForSheetRemoval();
  expect(await screen.findByText('Nothing rated by then')).toBeOnTheScreen();

  app.setDay(40);
  await act(async () =>
    addListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(await screen.findByText('As of 16 Jan 2027')).toBeOnTheScreen();
});

it('marks an override on its tile and in Compare, and never shows “0 of 0 rated”', async () => {
  const app = await createReviewApp();
  await app.overrideScore('Afterglaze', 9.5);
  await app.updateTrack('Encore', { excluded: true });
  await renderApp(app);

  expect(screen.getByRole('button', { name: 'Afterglaze' })).toHaveTextContent(
    /overridden/,
  );
  await pressButton('Live at Dusk');
  expect(screen.getByText(/^No tracks to rate/)).toBeOnTheScreen();

  await pressByRole('tab', 'Rankings');
  await pressButton('Compare');
  await pressButton(/Grey Kiln/);
  await pressButton(/Björna/);
  expect(screen.getByLabelText(/^Best album by Grey Kiln/)).toHaveTextContent(
    /9\.5overridden/,
  );
});

it('marks an override among the discoveries of a year', async () => {
  const app = await createReviewApp();
  await app.rateTracks({ Slip: 6.5 });
  await app.overrideScore('Afterglaze', 9.5);
  await renderApp(app);

  await pressByRole('tab', 'Timelines');
  await pressButton('Your year');

  await screen.findByText('Best discoveries');
  const [discovery] = screen.getAllByRole('button', { name: 'Afterglaze' });
  expect(discovery).toHaveTextContent(/9\.5overridden/);
});

it('groups a listen’s songs under one heading, and jumps both timelines to a month', async () => {
  await renderRatedApp();
  await pressByRole('tab', 'Timelines');

  await pressButton('Jump to a month');
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(22);
  fireEvent.press(screen.getByRole('radio', { name: 'Dec', disabled: false }));
  await waitForSheetRemoval();
  expect(screen.getByLabelText(/^Cold Lantern.*First rated/)).toBeOnTheScreen();
  expect(screen.queryByText('Score changed')).toBeNull();

  await pressByRole('tab', 'Songs');
  expect(screen.getAllByText('First rated')).toHaveLength(3);
  expect(screen.getAllByText('Cold Lantern')).toHaveLength(1);
  expect(screen.queryByText('Today')).toBeNull();
});

it('compares with an artist who has nothing rated', async () => {
  await renderRatedApp();
  await pressByRole('tab', 'Rankings');

  await pressButton('Compare');
  await pressButton(/Björna/);
  await pressButton(/Grey Kiln/);

  expect(screen.getByLabelText('Björna: average 8.00')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Best album by Björna: Cold Lantern, 8.00'),
  ).toBeOnTheScreen();
  expect(screen.getByText('No rated albums')).toBeOnTheScreen();
});

it('opens an album from its timeline entry, with its history and its tracks’ earlier ratings', async () => {
  await renderRatedApp();
  await pressByRole('tab', 'Timelines');
  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('3 December 2025')).toBeOnTheScreen();

  await pressButton('Cold Lantern, Björna, Score changed, from 6.00 to 8.00');
  expect(screen.getByText('Up 2.00 since December 2025')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      'Score over time: 6.00 on 3 Dec 2025, 8.00 on 7 Jan 2027',
    ),
  ).toBeOnTheScreen();

  await pressButton(/Options for Wick/);
  expect(screen.getByText('5.0')).toBeOnTheScreen();
  expect(screen.getByText('3 Dec 2025')).toBeOnTheScreen();
});

it('removes note text from Album and the covered timeline when the app locks', async () => {
  const { store } = await renderRatedApp();
  await pressByRole('tab', 'Timelines');
  await pressButton(/Cold Lantern, Björna, First rated/);
  const queryNotes = () =>
    screen.queryAllByText(NOTE_BODY, { includeHiddenElements: true });
  expect(queryNotes()).toHaveLength(2);

  await act(async () => store.dispatch(lockEnabledChanged(true)));

  expect(queryNotes()).toHaveLength(0);
  expect(screen.getByText(/^Up 2.00/)).toBeOnTheScreen();
});

it('saves a stepped override as one event, and undoes clearing it', async () => {
  const { store } = await renderRatedApp();
  await pressButton(/Cold Lantern/);
  await pressButton('Scoring');

  await pressButton('Override score');
  await pressButton('Increase your score');
  await pressButton('Increase your score');
  await pressButton('Save override');
  expect(
    getTableRows(store, 'timelineEvents').filter(
      ({ kind }) => kind === 'overridden',
    ),
  ).toMatchObject([{ newValue: 8.2 }]);

  await pressButton('Clear override');
  await pressButton('Undo');
  expect(findAlbum(store, 'Cold Lantern').manualScore).toBe(8.2);
});

it('accumulates weight steps that are pressed before a save completes', async () => {
  const { store } = await renderRatedApp();
  await pressButton('Settings');
  await pressButton(/^Scoring/);

  [
    'Decrease short song weight',
    'Increase short song threshold',
    'Decrease short song weight',
  ].forEach(label => fireEvent.press(screen.getByLabelText(label)));
  await act(async () => {});

  expect(selectScoringConfig(store.getState())).toMatchObject({
    shortWeight: 0.8,
    shortThresholdSec: 91,
  });
});
