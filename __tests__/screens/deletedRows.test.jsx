// A sliced write commits after the user has opened a screen on the rows that it deletes.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { linkFiles, undoLink } from '../../src/store/link/thunks';
import { undoImport } from '../../src/store/ratingImport/thunks';
import { rateTrack } from '../../src/store/ratings/thunks';
import { createApp, importText } from '../ratingImport/support/importHarness';
import { findTrack, getTableRows } from '../support/library';
import {
  dispatchAction,
  pressButton,
  pressByRole,
  renderApp,
  waitForSheetRemoval,
} from '../support/renderApp';

const SHEET_TEXT = `Artist,Album,Track,Rating,Note
Ash,Flue,Soot,7,
Mara Venn,Tin Orchard,Hallway,7,Narrow.`;

let store;

async function pressButtons(names) {
  for (const name of names) {
    await pressButton(name);
  }
}

async function writeNote(body) {
  fireEvent.changeText(screen.getByLabelText('Note'), body);
  await act(async () => fireEvent(screen.getByLabelText('Note'), 'blur'));
}

beforeEach(async () => {
  const app = await createApp();
  ({ store } = app);
  await importText(app, SHEET_TEXT);
  await store.dispatch(rateTrack({ trackId: 0, rating: 5 }));
  await renderApp(app);
  await pressByRole('tab', 'Rankings');
});

it.each([
  [[/^Options for Soot/]],
  [[/^Options for Soot/, 'Edit metadata']],
  [['Album options']],
  [['Album options', 'Go to artist', 'Rename']],
])('closes what %s opened on the rows of an undone import', async names => {
  await pressButtons([/Flue/, ...names]);

  await dispatchAction(store, undoImport());

  expect(
    await screen.findByRole('button', { name: 'All artists' }),
  ).toBeOnTheScreen();
});

it('clears the Rankings filter of a deleted artist', async () => {
  await pressButton('All artists');
  await act(async () => fireEvent.press(await screen.findByText('Ash')));
  await waitForSheetRemoval();
  expect(screen.queryByText('Tin Orchard')).toBeNull();

  await dispatchAction(store, undoImport());

  expect(screen.getByText('Tin Orchard')).toBeOnTheScreen();
});

it('saves the text of an open note that an undone import deleted', async () => {
  await pressButtons([/Tin Orchard/, /^Options for Hallway/, 'Open notes']);
  await screen.findByDisplayValue('Narrow.');

  await dispatchAction(store, undoImport());
  await writeNote('Narrow and cold.');

  expect(getTableRows(store, 'notes')).toMatchObject([
    { trackId: findTrack(store, 'Hallway').id, body: 'Narrow and cold.' },
  ]);
});

it('follows a linked track until the link is undone', async () => {
  const trackId = findTrack(store, 'Soot').id;
  const newTrackId = findTrack(store, 'Glass Road').id;
  await pressButtons([/Tin Orchard/, /^Options for Glass/, 'Write a note']);
  await screen.findByLabelText('Note');

  const { linkId } = await dispatchAction(
    store,
    linkFiles({ pairs: [{ trackId, newTrackId }] }),
  );
  await writeNote('Brittle.');
  await dispatchAction(store, undoLink(linkId));
  await dispatchAction(store, rateTrack({ trackId: newTrackId, rating: 9 }));

  expect(getTableRows(store, 'notes').at(-1)).toMatchObject({
    trackId: newTrackId,
    body: 'Brittle.',
  });
  expect(findTrack(store, 'Glass Road').rating).toBe(9);
});
