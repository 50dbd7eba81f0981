import { act, fireEvent, screen } from '@testing-library/react-native';
import { LISTEN_LATER } from '../../src/lib/albumLists/items';
import { selectListAlbums } from '../../src/store/albumLists/selectors';
import { addListAlbum } from '../../src/store/albumLists/thunks';
import { selectPreference } from '../../src/store/preferences/preferencesSlice';
import { openStore } from '../support/createTestStore';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';
import { editRow } from '../support/writes';
import { setUpCollection } from './support/collection';

let app;

const getTitles = () =>
  screen
    .getAllByText(/^(Ash|Birch|Cedar|Damson|Elm)$/)
    .map(({ props }) => props.children);

const getListenLater = () =>
  selectListAlbums(app.store.getState(), LISTEN_LATER.id);

const showActions = name =>
  act(async () => fireEvent(screen.getByRole('button', { name }), 'longPress'));

beforeEach(async () => {
  app = await setUpCollection();
  await renderApp(app);
});

it('finds the 1990s folk album under 45 minutes that is longest unheard in seven taps', async () => {
  await pressButton('Filter');
  await pressByRole('checkbox', 'Folk');
  expect(screen.getByText('Show 4 albums')).toBeOnTheScreen();
  await pressByRole('checkbox', '1990s');
  await pressByRole('checkbox', 'Under 45 min');
  await pressButton('Show 2 albums');
  await pressButton('Order: A–Z');
  await pressByRole('radio', 'Longest unheard');

  expect(getTitles().sort()).toEqual(['Ash', 'Cedar']);
  expect(screen.getByRole('button', { name: /Cedar/ })).toHaveTextContent(
    /Jun 2023/,
  );
  expect(screen.getByText('2 of 5 albums')).toBeOnTheScreen();

  await pressButton('Clear filter');
  expect(screen.getByText('5 albums')).toBeOnTheScreen();
});

it('remembers the number of columns', async () => {
  await pressButton('Columns');
  await pressByRole('radio', 'Four columns');

  const store = await openStore(app.services);
  expect(selectPreference(store.getState(), 'columnCount')).toBe(4);
});

it('builds a list by long presses, plays it, and offers its next album', async () => {
  await showActions(/Birch/);
  await pressButton('Add to list');
  await pressButton('New list');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Trees');
  await pressButton('Create');
  await showActions(/Ash/);
  await pressButton('Add to list');
  await pressByRole('checkbox', /Trees/);

  await pressByRole('tab', 'Playlists');
  await pressButton(/^Trees/);
  await pressButton('Play');
  await act(() => app.finishTrack());
  await act(() => app.finishTrack());
  await pressButton('Pick album');

  expect(
    await screen.findByRole('button', { name: /Next in Trees/ }),
  ).toHaveTextContent(/Ash/);
});

it('offers Undo when a heard album leaves Listen later', async () => {
  await pressButton(/Ash/);
  await pressButton('Listen later');
  await act(() => app.startAlbum('Ash'));
  await act(() => app.finishTrack());
  await act(() => app.finishTrack());
  expect(screen.getByText('“Ash” left Listen later')).toBeOnTheScreen();
  expect(getListenLater()).toEqual([]);

  await pressButton('Undo');
  expect(getListenLater()).toMatchObject([{ title: 'Ash' }]);
});

it('keeps its picks unchanged while open', async () => {
  await pressButton('Pick an album');
  const expectedTitles = ['Birch', 'Elm', 'Cedar', 'Damson'];
  expect(getTitles()).toEqual(expectedTitles);

  await act(() =>
    app.dispatch(addListAlbum({ albumListId: LISTEN_LATER.id, albumId: 0 })),
  );
  await pressByRole('radio', 'Under 45 min');
  expect(getTitles()).toEqual(['Cedar', 'Damson']);
  await pressByRole('radio', 'Any length');
  expect(getTitles()).toEqual(expectedTitles);
});

it('returns an album to Listen later with the Undo of a logged listen', async () => {
  await pressButton(/Ash/);
  await pressButton('Listen later');
  await pressButton('Album options');
  await pressButton('Log a listen');
  await pressButton('Log listen');
  expect(
    screen.getByText(/^Listen logged.*left Listen later/),
  ).toBeOnTheScreen();
  expect(getListenLater()).toEqual([]);

  await pressButton('Undo');
  expect(getListenLater()).toMatchObject([{ title: 'Ash' }]);
});

it('marks an overridden score on a tile that shows a sort value', async () => {
  await act(() => app.dispatch(editRow('albums', 0, { manualScore: 9.5 })));
  expect(screen.getByText('overridden')).toBeOnTheScreen();

  await pressButton('Order: A–Z');
  await pressByRole('radio', 'Release year');
  expect(screen.getByLabelText('9.5, overridden')).toHaveTextContent('9.5*');
});
