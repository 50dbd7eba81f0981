import {
  reminderDismissed,
  selectIsReminderDue,
  selectLastBackupAt,
} from '../../src/store/backup/backupSlice';
import { saveBackupFile } from '../../src/store/backup/backupThunks';
import { createRatedApp, createUnratedApp } from '../support/apps';
import { DAY_MS, openStore } from '../support/createTestStore';
import { rateByTitle } from '../support/writes';
import { restoreText, saveBackupText } from './support/operations';

/** Advances the clock by `dayCount` days and restarts the app. */
async function isDueAfter(app, dayCount) {
  const { clock } = app.services;
  clock.advanceTime(dayCount * DAY_MS);
  app.store = await openStore(app.services);
  return selectIsReminderDue(app.store.getState(), clock.getTime());
}

it('is not due after scans alone', async () => {
  expect(await isDueAfter(await createUnratedApp(), 90)).toBe(false);
});

it('is due 30 days after the first change, until a backup is saved', async () => {
  const app = await createRatedApp();
  expect(await isDueAfter(app, 29)).toBe(false);
  await rateByTitle(app.store, 'Hallway', 5);
  expect(await isDueAfter(app, 1)).toBe(true);

  app.services.fileSystem.cancelNextSave();
  await app.store.dispatch(saveBackupFile());
  expect(await isDueAfter(app, 0)).toBe(true);
  expect(selectLastBackupAt(app.store.getState())).toBeNull();

  await saveBackupText(app);
  expect(selectLastBackupAt(app.store.getState())).toBe(
    app.services.clock.getTime(),
  );
  expect(await isDueAfter(app, 90)).toBe(false);
});

it('counts a change made while the backup was being saved', async () => {
  const app = await createRatedApp();
  app.services.fileSystem.saveFile = () =>
    rateByTitle(app.store, 'Hallway', 5).then(() => true);

  await app.store.dispatch(saveBackupFile());

  expect(await isDueAfter(app, 30)).toBe(true);
});

it.each([
  ['backup', saveBackupText],
  [
    'restore',
    async app => restoreText(app, await saveBackupText(await createRatedApp())),
  ],
])('stays dismissed until the next %s', async (_name, runOperation) => {
  const app = await createRatedApp();
  app.store.dispatch(reminderDismissed());
  await rateByTitle(app.store, 'Hallway', 5);
  expect(await isDueAfter(app, 90)).toBe(false);

  await runOperation(app);
  await rateByTitle(app.store, 'Hallway', 6);

  expect(await isDueAfter(app, 30)).toBe(true);
});
