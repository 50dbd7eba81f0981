import { createFakeFileSystem } from '../../dev/fakeFileSystem';
import { MAX_FILE_BYTE_COUNT, MAX_TRACK_COUNT } from '../../src/lib/limits';
import { saveBackupFile } from '../../src/store/backup/backupThunks';
import { createRatedApp } from '../support/apps';
import { getTables } from '../support/library';
import { readStoredText } from '../support/storage';
import { editRow } from '../support/writes';
import minimalBackup from './fixtures/minimal.json';
import { getFailure, restoreText } from './support/operations';

const VALID_TEXT = JSON.stringify(minimalBackup);

/** Returns `VALID_TEXT` with `value` at the dotted `path`. */
function replaceValue(path, value) {
  const backup = JSON.parse(VALID_TEXT);
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], backup)[lastKey] = value;
  return JSON.stringify(backup);
}

async function expectRefusal(text, expectedDetail, byteCount) {
  const privateFiles = new Map();
  const app = await createRatedApp({
    fileSystem: createFakeFileSystem(privateFiles),
  });
  const tables = getTables(app.store);
  const storedText = readStoredText(app.services);
  const confirmRestore = jest.fn();

  expect(
    await restoreText(app, text, { byteCount, confirmRestore }),
  ).toBeNull();

  expect(getFailure(app.store)).toEqual({
    operationName: 'restoreFromFile',
    title: 'Couldn’t restore',
    detail: expect.stringContaining(expectedDetail),
  });
  expect(confirmRestore).not.toHaveBeenCalled();
  expect(getTables(app.store)).toBe(tables);
  expect(readStoredText(app.services)).toBe(storedText);
  expect(privateFiles.size).toBe(0);
}

it.each([
  ['an empty file', ' \n', 'This file is empty.'],
  ['a truncated file', VALID_TEXT.slice(0, -40), 'incomplete or damaged'],
  ['a CSV file', 'title,rating\nHallway,8', 'isn’t a Verso backup'],
  ['an RTF file', '{\\rtf1\\ansi Notes}', 'isn’t a Verso backup'],
  ['other JSON', '{"tracks": []}', 'isn’t a Verso backup'],
  ['JSON null', 'null', 'isn’t a Verso backup'],
])('refuses %s', (_name, text, expectedDetail) =>
  expectRefusal(text, expectedDetail),
);

it('refuses an oversized file', () =>
  expectRefusal(VALID_TEXT, 'over the 256 MB limit', MAX_FILE_BYTE_COUNT + 1));

it('refuses too many tracks', () => {
  const tracks = Array.from({ length: MAX_TRACK_COUNT + 1 }, (_item, id) => ({
    id: String(id),
    albumId: 'orchard',
    title: '',
  }));
  return expectRefusal(
    replaceValue('tables.tracks', tracks),
    'over the limit of 150,000',
  );
});

const RULE = { field: 'rating', op: 'gte', value: '8' };

it.each([
  ['from a newer version', 'version', 3],
  ['no valid version number', 'version', 0],
  ['no valid version number', 'version', '1'],
  ['no valid date', 'createdAt', '2/11/2026'],
  ['“artists” table is missing', 'tables', null],
  ['“notes” table is missing', 'tables.notes', undefined],
  ['Track 2 is damaged', 'tables.tracks.1', null],
  [
    'Track 2 (“First Frost”) has an invalid rating value (7.3). It must be from 0 to 10 in half points.',
    'tables.tracks.1.rating',
    7.3,
  ],
  ['invalid rating value (10.5)', 'tables.tracks.1.rating', 10.5],
  ['invalid rating value.', 'tables.tracks.1.rating', '8'],
  ['one of normal, interlude, hidden', 'tables.tracks.1.kind', 'bonus'],
  ['Track 2 has no title', 'tables.tracks.1.title', undefined],
  ['at most 300 characters', 'tables.tracks.1.title', 'a'.repeat(301)],
  ['duplicate id, “road”', 'tables.tracks.1.id', 'road'],
  ['invalid manualScore value (9.55)', 'tables.albums.0.manualScore', 9.55],
  ['in a loop', 'tables.albums.0.joinedAlbumId', 'orchard'],
  ['at most 20,000 characters', 'tables.notes.0.body', 'a'.repeat(20_001)],
  ['invalid createdAt value', 'tables.notes.0.createdAt', '2026-13-45'],
  ['either one track or one album', 'tables.notes.0.trackId', null],
  ['refers to album “x”', 'tables.tracks.0.albumId', 'x'],
  ['Note 1 refers to track “x”', 'tables.notes.0.trackId', 'x'],
  ['refers to playlist “x”', 'tables.playlistItems.0.playlistId', 'x'],
  ['refers to album “frost”', 'tables.timelineEvents.0.entity', 'album'],
  ['fit their field', 'tables.playlists.1.rules.0.op', 'within_days'],
  ['at most 20 rules', 'tables.playlists.1.rules', Array(21).fill(RULE)],
  ['invalid shortWeight value (2)', 'tables.scoringConfig.shortWeight', 2],
  [
    'invalid shortThresholdSec value (99999)',
    'tables.scoringConfig.shortThresholdSec',
    99_999,
  ],
])('reports "%s" for an invalid %s', (expectedDetail, path, value) =>
  expectRefusal(replaceValue(path, value), expectedDetail),
);

it('saves no file that it would refuse', async () => {
  const { store, services } = await createRatedApp();
  await store.dispatch(editRow('tracks', 0, { rating: 7.3 }));

  expect(await store.dispatch(saveBackupFile())).toBeNull();

  expect(getFailure(store).detail).toContain('invalid rating value (7.3)');
  expect(services.fileSystem.getSavedFiles()).toEqual([]);
});
