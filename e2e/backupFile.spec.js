import minimalBackup from '../__tests__/backup/fixtures/minimal.json';
import {
  createPlayableRecords,
  expect,
  getButton,
  getVisibleText,
  openAlbum,
  openApp,
  pressButton,
  rateTracks,
  selectTab,
  test,
} from './support';
import {
  confirmRestore,
  pickBackupFile,
  restoreBackupFile,
  saveBackupFile,
} from './support/backup';
import { advanceClock, restartApp } from './support/device';
import { enableLock, enterPin, PIN } from './support/lock';
import { setVisibility } from './support/player';

const DAY_MS = 24 * 60 * 60 * 1000;

const records = createPlayableRecords({
  tracks: [
    { title: 'First Frost', duration: 180 },
    { title: 'Hallway', duration: 187 },
    { title: 'Glass Road', duration: 194 },
  ],
});

async function openRatedLibrary(page, parameters) {
  await openApp(page, { records, ...parameters });
  await openAlbum(page, 'Tin Orchard');
  await rateTracks(page, { Hallway: 9.5 });
  await selectTab(page, 'Library');
}

async function expectHallwayRating(page, expectedRating) {
  await openAlbum(page, 'Tin Orchard');
  await expect(
    getButton(page, `Options for Hallway, rated ${expectedRating}`),
  ).toBeVisible();
}

test('saves, restores and undoes a backup file, signed out and without a network request', async ({
  baseURL,
  page,
}) => {
  const requestOrigins = new Set();
  page.on('request', request =>
    requestOrigins.add(new URL(request.url()).origin),
  );
  await openRatedLibrary(page);
  await pressButton(page, 'Settings');

  await pressButton(page, 'Back up now');
  await expect(page.getByRole('alert')).toContainText(
    /Backup unavailable: signed out of cloud storage.*You aren’t signed in/,
  );
  await pressButton(page, 'Sign in');
  await expect(page.getByLabel('Email')).toBeVisible();
  await pressButton(page, 'Back');

  const backup = await saveBackupFile(page);
  expect(backup.tables.tracks.map(track => track.rating)).toEqual([
    null,
    9.5,
    null,
  ]);
  await expect(page.getByText('To a file')).toBeVisible();

  await pickBackupFile(page, JSON.stringify(backup).slice(0, -20));
  await expect(page.getByRole('alert')).toContainText('incomplete or damaged');

  await pickBackupFile(page, JSON.stringify(minimalBackup));
  await expect(page.getByRole('dialog')).toContainText('2 Nov 2026, 09:30');
  await expect(
    page.getByLabel('Ratings: This device 1, Backup 3'),
  ).toBeVisible();
  await confirmRestore(page);
  await expectHallwayRating(page, '2.0');

  await restartApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Undo restore');
  await expect(
    page.getByLabel('Ratings: This device 3, Earlier 1'),
  ).toBeVisible();
  await confirmRestore(page);
  await expectHallwayRating(page, '9.5');

  expect([...requestOrigins]).toEqual([new URL(baseURL).origin]);
});

test('reminds on a return after 30 days, and backs up from the reminder', async ({
  page,
}) => {
  await openRatedLibrary(page, { cloud: 'off' });
  const reminder = getVisibleText(page, 'Time for a backup');
  await expect(reminder).toHaveCount(0);

  await setVisibility(page, 'hidden');
  await advanceClock(page, 31 * DAY_MS);
  await setVisibility(page, 'visible');
  await expect(reminder).toBeVisible();
  await pressButton(page, 'Back up');

  await expect(page.getByText('Backup file saved')).toBeVisible();
  await expect(reminder).toHaveCount(0);
  await pressButton(page, 'Settings');
  await expect(page.getByText('Unavailable in this version')).toBeVisible();
});

test('restores from the recovery screen after the PIN', async ({ page }) => {
  await openRatedLibrary(page);
  await pressButton(page, 'Settings');
  const backup = await saveBackupFile(page);
  await enableLock(page);
  await page.evaluate(() => {
    const { fileSystem, replicaStorages } = window.verso.services;
    replicaStorages.forEach(storage => storage.delete('manifest'));
    fileSystem.deleteAllPrivateFiles();
    return window.verso.storage.close();
  });
  await page.reload();
  await expect(page.getByText('Your data can’t be read')).toBeVisible();

  await pressButton(page, 'Sign in to restore from cloud');
  await enterPin(page, PIN);
  await expect(page.getByLabel('Email')).toBeVisible();
  await restoreBackupFile(page, backup);

  await expectHallwayRating(page, '9.5');
  await restartApp(page);
  await selectTab(page, 'Rankings');
  await expect(getVisibleText(page, 'Enter your PIN')).toBeVisible();
});
