import { act, fireEvent, screen } from '@testing-library/react-native';
import { getTableRows } from '../support/library';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';
import { createManualApp } from './support/manualApp';

let app;

async function enterText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

beforeEach(async () => {
  app = await createManualApp();
});

it('adds an album, logs a listen, deletes the album and undoes that', async () => {
  await renderApp(app);
  await pressByRole('tab', 'Rankings');
  await pressButton('Add an album');
  await enterText('Artist', 'Grey Kiln');
  await enterText('Track list', '1. Slip 3:05\n2. Bisque 4:00');
  await screen.findByText('Read as 2 tracks');
  await pressButton('Save');
  await screen.findByText('This can’t be empty.');
  await enterText('Title', 'Afterglaze');
  await pressButton('Save');
  await screen.findByText('Not on this device');

  await pressButton('Score album');
  await pressButton('Save score');
  await screen.findByText('your score');

  await pressButton('Log a listen');
  await pressByRole('radio', 'Yesterday');
  await pressButton('Log listen');
  await screen.findByText('Listen logged for 6 Jan 2027');

  await pressButton('Album options');
  await pressButton('Delete album');
  expect(app.listAlbums()).toEqual([]);
  await pressButton('Undo');
  expect(app.listTracks(app.listAlbums()[0].id)).toEqual([
    'Slip typed',
    'Bisque typed',
  ]);
});

it('ranks an imported album, and keeps it out of the Library', async () => {
  const albumId = await app.addAlbum({ manualScore: 8 });
  await app.updateRow('albums', albumId, { manualScoreImported: true });
  await renderApp(app);
  await pressByRole('tab', 'Albums');
  await screen.findByRole('button', { name: /Long Winter/ });
  expect(screen.queryByRole('button', { name: /Tin Orchard/ })).toBeNull();
  await pressByRole('tab', 'Rankings');
  const rankedRow = await screen.findByRole('button', { name: /Tin Orchard/ });
  expect(rankedRow).toHaveTextContent(/8\.0imported/);
  expect(rankedRow).toHaveTextContent(/Not on this device/);
  await pressByRole('tab', 'Timelines');
  expect(
    await screen.findByRole('button', { name: /Tin Orchard/ }),
  ).toHaveTextContent(/Not on this device/);
});

it('links an album without tracks in Review changes', async () => {
  await app.addAlbum({ manualScore: 8 });
  await app.addFiles({ album: 'Tin Orchard - EP' });
  await renderApp(app);
  await pressButton(/^1 change to review/);
  await pressButton('Same album');
  await screen.findByRole('button', { name: 'Undo link of Tin Orchard' });
  expect(app.listAlbums()).toMatchObject([{ score: 8, missing: false }]);
});

it('imports a playlist with a match that the user chose', async () => {
  app.services.fileSystem.queuePickedFile({
    name: 'Night.m3u',
    text: '#EXTINF:500,Mara Venn - Thaw\na.mp3\nMara Venn/Long Winter/1.flac',
  });
  await renderApp(app);
  await pressByRole('tab', 'Playlists');
  await pressButton('New playlist');
  await pressButton(/^Import playlist/);
  await pressButton('Choose a file');
  await pressByRole('radio', 'Ambiguous 1');
  await pressButton(/Mara Venn - Thaw/);
  await pressButton(/track 2/);
  await pressButton('Apply import');
  await screen.findByRole('heading', { name: 'Night' });
  expect(
    getTableRows(app.store, 'playlistItems').map(item => item.trackId),
  ).toEqual([1, 0]);
});
