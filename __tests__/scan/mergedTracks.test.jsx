// A scan merges two copies of a track while a screen holds the id of the deleted row.
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  addPlaylistTracks,
  createPlaylist,
  removePlaylistItems,
  restorePlaylistItems,
} from '../../src/store/playlists/thunks';
import { rateTrack } from '../../src/store/ratings/thunks';
import { scanLibrary } from '../../src/store/scan/thunks';
import { createTestStore } from '../support/createTestStore';
import {
  createAlbumRecords,
  findTrack,
  getTableRows,
} from '../support/library';
import { dispatchAction, pressButton, renderApp } from '../support/renderApp';

const OPTIONS_NAME = /^Options for First Frost/;
const COPY_RECORDS = createAlbumRecords().map(record => {
  const path = `Copy/${record.trackNumber}.mp3`;
  return { ...record, path, sourceId: path };
});

let store;
let services;

async function pressButtons(names) {
  for (const name of names) {
    await pressButton(name);
  }
}

async function openCopy() {
  const [, copyTile] = screen.getAllByRole('button', { name: /Tin Orchard/ });
  await act(async () => fireEvent.press(copyTile));
}

function deleteOriginalFiles() {
  services.mediaLibrary.setRecords(COPY_RECORDS);
  return dispatchAction(store, scanLibrary());
}

beforeEach(async () => {
  ({ store, services } = await createTestStore({
    records: createAlbumRecords({ year: 2001 }),
  }));
  services.mediaLibrary.setRecords([
    ...createAlbumRecords({ year: 2001 }),
    ...COPY_RECORDS,
  ]);
  await renderApp({ store, services });
});

it.each([[['Play', 'Flip artwork']], [[OPTIONS_NAME, 'Write a note']]])(
  'saves a note that was opened with %s',
  async buttonNames => {
    await openCopy();
    await pressButtons(buttonNames);
    await screen.findByLabelText('Note');

    await deleteOriginalFiles();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Cold and clear.');
    await act(async () => fireEvent(screen.getByLabelText('Note'), 'blur'));

    expect(getTableRows(store, 'notes')).toMatchObject([
      { trackId: findTrack(store, 'First Frost').id, body: 'Cold and clear.' },
    ]);
    expect(screen.getByText(/^Saved/)).toBeOnTheScreen();
  },
);

it('keeps the track sheet open, and saves a rating for the deleted id', async () => {
  const trackId = getTableRows(store, 'albums')[1].trackIds[0];
  await openCopy();
  await pressButton(OPTIONS_NAME);

  await deleteOriginalFiles();
  expect(screen.getByLabelText('Rating')).toBeOnTheScreen();
  await dispatchAction(store, rateTrack({ trackId, rating: 8 }));

  expect(findTrack(store, 'First Frost').rating).toBe(8);
});

it('adds the remaining track from an open playlist picker', async () => {
  await dispatchAction(store, createPlaylist('Night train'));
  await openCopy();
  await pressButtons([OPTIONS_NAME, 'Add to playlist']);

  await deleteOriginalFiles();
  await pressButton(/Night train/);

  expect(getTableRows(store, 'playlistItems')).toMatchObject([
    { trackId: findTrack(store, 'First Frost').id },
  ]);
});

it('keeps the text of an open track editor, and saves it', async () => {
  await openCopy();
  await pressButtons([OPTIONS_NAME, 'Edit metadata']);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Last Frost');

  await deleteOriginalFiles();
  await pressButton('Save');

  expect(findTrack(store, 'Last Frost').title).toBe('First Frost');
});

it('undoes the playlist changes that preceded the merge', async () => {
  const playlistId = await dispatchAction(store, createPlaylist('Night train'));
  const addTracks = trackIds =>
    dispatchAction(store, addPlaylistTracks({ playlistId, trackIds }));
  // Tracks 3 to 5 are the copies of tracks 0 to 2.
  await addTracks([1, 2]);
  const removedItems = await dispatchAction(
    store,
    removePlaylistItems(await addTracks([3, 4])),
  );
  const addedItemIds = await addTracks([5]);

  await deleteOriginalFiles();
  await dispatchAction(store, removePlaylistItems(addedItemIds));
  await dispatchAction(store, restorePlaylistItems(removedItems));

  expect(
    getTableRows(store, 'playlistItems').map(item => item.trackId),
  ).toEqual([1, 2, 0]);
});

it('matches an open import preview again', async () => {
  services.fileSystem.queuePickedFile({
    name: 'ratings.csv',
    text: 'Artist,Album,Year,Track,Rating\nMara Venn,Tin Orchard,2019,Hallway,7',
  });
  await pressButtons(['Settings', 'Import ratings']);
  await screen.findByText('Matched 1');

  await deleteOriginalFiles();
  await pressButton('Apply import');
  await pressButtons(['Apply import', 'Done']);

  expect(findTrack(store, 'Hallway').rating).toBe(7);
});
