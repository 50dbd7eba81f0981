import { OBJECT_STORE_URL } from '../dev/firebase/backendConfig';
import { createSampleRecords } from '../dev/sampleRecords';
import {
  expect,
  getButton,
  getVisibleText,
  openAlbum,
  openApp,
  openTrackSheet,
  pressButton,
  selectTab,
  test,
} from './support';
import {
  confirmRestore,
  restoreBackupFile,
  saveBackupFile,
} from './support/backup';
import {
  backUpToCloud,
  createAccount,
  openSettings,
  PASSWORD,
  submitLogin,
} from './support/cloud';
import { restartApp } from './support/device';

const NOTE_TEXT = 'The second guitar enters under the last verse.';

test.beforeEach(({ cloudBackend }) => cloudBackend.ready);

async function openNoteEditor(page, optionName) {
  await openAlbum(page, 'Cold Lantern');
  await pressButton(await openTrackSheet(page, 'Wick'), optionName);
  return page.getByRole('textbox', { name: 'Note' });
}

test('acceptance check 11: a deleted note returns with the cloud backup', async ({
  page,
}) => {
  await openApp(page);
  await (await openNoteEditor(page, 'Write a note')).fill(NOTE_TEXT);
  await pressButton(page, 'Done');
  await createAccount(page);
  await backUpToCloud(page);
  await pressButton(page, 'Back');

  await openNoteEditor(page, 'Open notes');
  await pressButton(page, 'Delete note');
  await restartApp(page);
  await openSettings(page);
  await expect(page.getByText('To the cloud')).toBeVisible();
  await pressButton(page, 'Back up now');
  await expect(page.getByText('Replace a fuller backup?')).toBeVisible();
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Restore from cloud');
  await expect(
    page
      .getByRole('dialog', { name: 'Restore this backup?' })
      .getByLabel('Notes: This device 0, Backup 1'),
  ).toBeVisible();
  await confirmRestore(page);

  await expect(await openNoteEditor(page, 'Open notes')).toHaveValue(NOTE_TEXT);
});

/** Adds metadata edits and a playlist to the open app, through a backup file. */
async function addEdits(page) {
  const backup = await saveBackupFile(page);
  const { albums, playlistItems, playlists, tracks } = backup.tables;
  const findRow = (rows, title) => rows.find(row => row.title === title);
  findRow(albums, 'Cold Lantern').overrideTitle = 'Amber Lantern';
  Object.assign(findRow(tracks, 'Wick'), {
    overrideTitle: 'Taper',
    rating: 3.5,
  });
  playlists.push({
    id: 'winter',
    name: 'Winter evenings',
    type: 'manual',
    createdAt: backup.createdAt,
  });
  ['Glass Road', 'Wick'].forEach((title, position) =>
    playlistItems.push({
      playlistId: 'winter',
      trackId: findRow(tracks, title).id,
      position,
    }),
  );
  await restoreBackupFile(page, backup);
}

test('restores on a phone where every source id names another song', async ({
  browser,
  page,
}) => {
  const oldPage = await browser.newPage();
  await openApp(oldPage, { history: 'sample' });
  await openSettings(oldPage);
  await addEdits(oldPage);
  const { tables: oldTables } = await saveBackupFile(oldPage);
  const email = await createAccount(oldPage);
  await backUpToCloud(oldPage);
  await oldPage.close();

  const oldRecords = createSampleRecords();
  const newSourceIds = new Map(
    oldRecords.map(({ sourceId }, index) => [
      sourceId,
      oldRecords.at(index - 1).sourceId,
    ]),
  );
  const relocateFile = file => ({
    ...file,
    sourceId: newSourceIds.get(file.sourceId),
    path: `Card/${file.path}`,
  });
  await openApp(page, { records: oldRecords.map(relocateFile).reverse() });
  await openSettings(page);
  await pressButton(page, /^Account/);
  await submitLogin(page, 'Sign in', email);
  await expect(getButton(page, 'Restore this backup')).toBeVisible();
  await pressButton(page, 'Back up now');
  await pressButton(page, 'Restore it first');
  await confirmRestore(page);

  expect(oldTables.notes.length).toBeGreaterThan(0);
  expect((await saveBackupFile(page)).tables).toEqual({
    ...oldTables,
    tracks: oldTables.tracks.map(track =>
      track.manualTrack ? track : relocateFile(track),
    ),
  });
  await openAlbum(page, 'Amber Lantern');
  await expect(getButton(page, 'Options for Taper, rated 3.5')).toBeVisible();
  await selectTab(page, 'Playlists');
  await pressButton(page, /Winter evenings/);
  await expect(getVisibleText(page, /^(Glass Road|Taper)$/)).toHaveText([
    'Glass Road',
    'Taper',
  ]);
});

test('recognises an upload whose response was lost, then deletes the account', async ({
  allowConsoleError,
  page,
}) => {
  allowConsoleError(/ERR_CONNECTION_RESET|400.*signInWithPassword/);
  const readTables = () =>
    page.evaluate(() => JSON.stringify(window.verso.store.getState().tables));
  await openApp(page, { history: 'sample' });
  const email = await createAccount(page);
  const expectedTables = await readTables();

  await page.route(
    `${OBJECT_STORE_URL}/**`,
    route => route.fetch().then(() => route.abort('connectionreset')),
    { times: 1 },
  );
  await pressButton(page, 'Back up now');
  await expect(page.getByRole('alert')).toContainText(
    /Backup unavailable: signed out of cloud storage.*There’s no connection/,
  );
  await backUpToCloud(page);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await pressButton(page, /^Delete account/);
  await page.getByLabel('Password').fill(PASSWORD);
  await pressButton(page, 'Delete account and backups');
  await page.getByText('Delete your account?').waitFor({ state: 'detached' });
  await submitLogin(page, 'Sign in', email);
  await expect(page.getByRole('alert')).toHaveText(
    'The email or password is wrong.',
  );
  expect(await readTables()).toBe(expectedTables);
});
