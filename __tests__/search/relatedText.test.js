import { editAlbum, editTrack } from '../../src/store/metadata/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import { createScanHarness, updateRecords } from '../scan/support/scanHarness';
import { createAlbumRecords, findAlbum, findTrack } from '../support/library';
import { searchLibrary } from './support/searchLibrary';

const records = [
  ['AC/DC', 'Voltage', 1976, 'Hard Rock', ['Intro', 'Wire']],
  ['Remedy', 'Tonic', 1997, 'Hip-Hop', ['Intro']],
  ['R.E.M.', 'Whisper', 1983, 'Folk; Rock', ['Radio']],
  [
    'Salt & Wire',
    'Harbour',
    1997,
    'Folk',
    [{ title: 'Buoy', artist: 'Oslo Kid' }],
  ],
  ['Oak and Ash', 'Grove', 2001, 'hip hop', ['Bark']],
].flatMap(([artist, album, year, genre, tracks]) =>
  updateRecords(createAlbumRecords({ artist, album, year, tracks }), { genre }),
);

it.each([
  ['acdc', 'artists', ['AC/DC']],
  ['ac dc', 'artists', ['AC/DC']],
  ['AC-DC', 'albums', ['Voltage']],
  ['ac/', 'artists', ['AC/DC']],
  ['rem', 'artists', ['R.E.M.', 'Remedy']],
  ['r.e.m', 'artists', ['R.E.M.', 'Remedy']],
  ['salt and wire', 'artists', ['Salt & Wire']],
  ['oak & ash', 'artists', ['Oak and Ash']],
  ['oslo', 'artists', ['Oslo Kid']],
  ['intro voltage', 'tracks', ['Intro']],
  ['voltage', 'tracks', []],
  ['1997', 'albums', ['Tonic', 'Harbour']],
  ['folk 1997', 'albums', ['Harbour']],
  ['rock', 'albums', ['Voltage', 'Whisper']],
  ['hip hop', 'albums', ['Tonic', 'Grove']],
  ['hip-hop', 'albums', ['Tonic', 'Grove']],
])('finds by "%s" the %s %j', async (text, group, expectedNames) => {
  const { store } = await createScanHarness(records);
  expect((await searchLibrary(store, text))[group]).toEqual(expectedNames);
});

it('finds notes by the current title of their song or album', async () => {
  const { store } = await createScanHarness(records);
  const trackId = findTrack(store, 'Radio').id;
  const albumId = findAlbum(store, 'Whisper').id;
  await store.dispatch(saveNote({ trackId, body: 'The bass line' }));
  await store.dispatch(saveNote({ albumId, body: 'Their best' }));
  const findNotes = async text => (await searchLibrary(store, text)).notes;
  expect(await findNotes('radio')).toEqual(['The bass line']);
  expect(await findNotes('whisper')).toEqual(['The bass line', 'Their best']);

  await store.dispatch(editTrack({ trackId, texts: { title: 'Static' } }));
  expect(await findNotes('static bass')).toEqual(['The bass line']);
  await store.dispatch(editAlbum({ albumId, texts: { title: 'Hum' } }));
  expect(await findNotes('whisper')).toEqual([]);
});

it('drops an artist whose last album went to another', async () => {
  const { store } = await createScanHarness(records);
  expect((await searchLibrary(store, 'remedy')).artists).toEqual(['Remedy']);
  await store.dispatch(
    editAlbum({
      albumId: findAlbum(store, 'Tonic').id,
      texts: { artist: 'AC/DC' },
    }),
  );
  expect((await searchLibrary(store, 'remedy')).artists).toEqual([]);
});
