import { getAlbumGenres, listGenres } from '../../src/lib/library/genres';
import { normalizeGenreText } from '../../src/lib/tags/genres';
import { editAlbum, revertAlbum } from '../../src/store/metadata/thunks';
import { createEditHarness } from '../metadata/support/editHarness';
import { COASTLINE } from '../scan/support/messyLibraries';
import {
  createRecords,
  shiftSourceIds,
  updateRecords,
} from '../scan/support/scanHarness';
import { getTableRows } from '../support/library';

it.each([
  ['Folk; Rock', 'Folk; Rock'],
  ['Folk\u0000Rock/folk', 'Folk; Rock'],
  ['Hip-Hop, hip hop;HipHop', 'Hip-Hop'],
  ['Drum & Bass; Drum ’n’ Bass; drum and bass', 'Drum & Bass'],
  ['Singer/Songwriter', 'Singer/Songwriter'],
  ['Folk, World, & Country', 'Folk; World; Country'],
  ['<unknown>; (255);', ''],
  [undefined, ''],
])('reads the genre tag %j as %j', (tag, expectedText) => {
  expect(normalizeGenreText(tag)).toBe(expectedText);
});

it('counts spelling variants as one genre', async () => {
  const { store } = await createEditHarness(
    createRecords(
      {},
      ['hip hop', 'Hip-Hop; Jazz', 'Hip-Hop'].map((genre, index) => ({
        genre,
        album: `Album ${index}`,
      })),
    ),
  );
  expect(listGenres(getTableRows(store, 'albums'))).toEqual([
    { key: 'hiphop', name: 'Hip-Hop', albumCount: 3 },
    { key: 'jazz', name: 'Jazz', albumCount: 1 },
  ]);
});

it('keeps an edited or removed genre until it is reverted', async () => {
  const records = createRecords(COASTLINE, [
    { genre: 'Folk' },
    { genre: 'Rock' },
  ]);
  const { dispatch, getAlbum, restoreOwnBackup, scanRecords } =
    await createEditHarness(records);
  const albumId = getAlbum('1').id;
  const listNames = () => getAlbumGenres(getAlbum('1')).map(({ name }) => name);

  await dispatch(editAlbum({ albumId, texts: { genre: 'Jazz,  Soul' } }));
  expect(listNames()).toEqual(['Jazz', 'Soul']);
  await dispatch(editAlbum({ albumId, texts: { genre: '' } }));
  await restoreOwnBackup();
  await scanRecords(records);
  expect(listNames()).toEqual([]);
  await dispatch(revertAlbum(albumId));
  expect(listNames()).toEqual(['Folk', 'Rock']);
});

it('keeps the first date added through a move and on a new phone', async () => {
  const addedAt = Date.UTC(2019, 4, 1);
  const records = createRecords(COASTLINE, [
    { dateAdded: addedAt + 1000, path: 'Old/1.mp3' },
    { dateAdded: addedAt, path: 'Old/2.mp3' },
    { dateAdded: 0, path: 'Old/3.mp3' },
  ]);
  const { getAlbum, restoreOwnBackup, scanRecords } =
    await createEditHarness(records);
  const copyRecords = (offset, year) =>
    updateRecords(shiftSourceIds(records, offset), ({ path }) => ({
      path: `${year}/${path}`,
      dateAdded: Date.UTC(year, 0),
    }));

  await scanRecords(copyRecords(10, 2024));
  expect(getAlbum('11').addedAt).toBe(addedAt);
  await restoreOwnBackup();
  await scanRecords(copyRecords(20, 2026));
  expect(getAlbum('21').addedAt).toBe(addedAt);
});
