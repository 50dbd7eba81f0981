import { resolveAlbum } from '../../src/lib/library/overrides';
import { parseListenDate } from '../../src/lib/manualAlbums/listenDate';
import { saveExport } from '../../src/store/export/thunks';
import { selectHiddenAlbums } from '../../src/store/library/visibilitySelectors';
import { setAlbumHidden } from '../../src/store/library/visibilityThunks';
import { wipeProtectedData } from '../../src/store/lock/wipe';
import {
  deleteManualAlbum,
  logListen,
  removeListen,
  restoreListen,
  restoreManualAlbum,
  saveManualAlbum,
} from '../../src/store/manualAlbums/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import { restoreText, saveBackupText } from '../backup/support/operations';
import { DAY_MS, openStore, START_TIME } from '../support/createTestStore';
import { findDanglingReferences } from '../support/integrity';
import { getTables } from '../support/library';
import { createManualApp, TEXTS } from './support/manualApp';

let app;
let albumId;

const editAlbum = texts =>
  app.dispatch(saveManualAlbum({ albumId, texts: { ...TEXTS, ...texts } }));

beforeEach(async () => {
  app = await createManualApp();
  albumId = await app.addAlbum({
    trackList: 'First Frost\nHalway\nGlass Road',
    ratings: [6, 8],
  });
  await app.addAlbum({
    artist: 'Grey Kiln',
    title: 'Afterglaze',
    manualScore: 9.1,
  });
  await app.dispatch(saveNote({ albumId, body: 'On vinyl' }));
  await app.dispatch(logListen({ albumId, dayTime: START_TIME - DAY_MS }));
});

it('survives a restart, and a restore on another phone followed by a scan', async () => {
  expect(getTables(await openStore(app.services))).toEqual(app.getTables());
  const newApp = await createManualApp();
  await restoreText(newApp, await saveBackupText(app));
  await newApp.scanRecords([]);
  expect(newApp.listAlbums()).toEqual(app.listAlbums());
  expect(newApp.listTracks(albumId)).toEqual([
    'First Frost 6 typed',
    'Halway 8 typed',
    'Glass Road typed',
  ]);
});

it.each([
  [
    'album-rankings',
    /1,"Grey Kiln","Afterglaze",2019,9.1,.*"Not on this device"/,
  ],
  ['track-ratings', /"Tin Orchard","Halway",8,.*"Not on this device"/],
  ['notes', /Tin Orchard · 2019 · score 7.00 · Not on this device/],
])('appears in the %s export', async (exportName, expectedPattern) => {
  await app.dispatch(saveExport(exportName));
  expect(app.services.fileSystem.getSavedFiles()[0].text).toMatch(
    expectedPattern,
  );
});

it('keeps ratings with their titles when the track list is corrected and reordered', async () => {
  await editAlbum({
    artist: 'Oslo Kid',
    year: '',
    trackList: 'First Frost\nHallway',
  });
  await editAlbum({
    artist: 'Oslo Kid',
    year: '',
    trackList: 'Opener\nHallway\nFirst Frost',
  });
  expect(app.listAlbums()[0]).toMatchObject({
    artistName: 'Oslo Kid',
    year: null,
  });
  expect(app.listTracks(albumId)).toEqual([
    'Opener typed',
    'Hallway 8 typed',
    'First Frost 6 typed',
  ]);
});

it.each([
  [{ trackList: 'First Frost\nCellar' }, '“Halway” has a rating'],
  [{ title: 'long winter', year: '' }, 'You already have this album'],
  [{ artist: ' ' }, 'can’t be empty'],
  [{ year: '19' }, 'Enter a year'],
  [{ trackList: 'Song\n'.repeat(501) }, 'at most 500 tracks'],
])('refuses invalid edit %#', async (texts, expectedMessage) => {
  const tables = app.getTables();
  await expect(editAlbum(texts)).rejects.toThrow(expectedMessage);
  expect(app.getTables()).toBe(tables);
});

it('lists a hidden album that has no tracks', async () => {
  const { id } = app.listAlbums()[1];
  await app.dispatch(setAlbumHidden({ albumId: id, hidden: true }));
  expect(selectHiddenAlbums(app.store.getState())).toMatchObject([{ id }]);
});

it('deletes an album with all its rows, and Undo restores each', async () => {
  const tables = app.getTables();
  const deletedRows = await app.dispatch(deleteManualAlbum(albumId));
  expect(JSON.stringify(app.getTables())).not.toMatch(/Orchard|Halway|vinyl/);
  expect(findDanglingReferences(app.getTables())).toEqual([]);
  await app.dispatch(restoreManualAlbum(deletedRows));
  expect(app.getTables()).toEqual(tables);
});

it('erases every typed name in the wipe, also on an album that has files', async () => {
  await app.addFiles({ tracks: ['First Frost'] });
  await app.dispatch(wipeProtectedData());
  expect(JSON.stringify(app.getTables())).not.toMatch(/Kiln|Afterglaze|Halway/);
  expect(app.listTracks(albumId)).toEqual(['First Frost']);
  expect(findDanglingReferences(app.getTables())).toEqual([]);
});

it('logs one listen a day, and removing it restores the last-played time', async () => {
  const getLastPlayedAt = () =>
    resolveAlbum(app.getTables(), albumId).lastPlayedAt;
  const logToday = () =>
    app.dispatch(logListen({ albumId, dayTime: START_TIME }));
  const play = await logToday();
  await expect(logToday()).rejects.toThrow('already logged');
  expect(getLastPlayedAt()).toBe(START_TIME);
  const removedPlay = await app.dispatch(removeListen(play.id));
  expect(getLastPlayedAt()).toBe(START_TIME - DAY_MS);
  await app.dispatch(restoreListen(removedPlay));
  expect(getLastPlayedAt()).toBe(START_TIME);
});

it.each([
  ['29 2 2024', { dayTime: new Date(2024, 1, 29).getTime() }],
  ['29 2 2025', { error: expect.stringContaining('real date') }],
  ['1 1 26', { error: expect.stringContaining('real date') }],
  ['8 1 2027', { error: expect.stringContaining('future') }],
])('parses the listen date %s', (text, expected) => {
  const [day, month, year] = text.split(' ');
  expect(parseListenDate({ day, month, year }, START_TIME)).toEqual(expected);
});
