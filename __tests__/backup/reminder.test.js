import {
  reminderDismissed,
  selectLastBackupAt,
} from '../../src/store/backup/backupSlice';
import { saveBackupFile } from '../../src/store/backup/backupThunks';
import { selectIsReminderDue } from '../../src/store/backup/statusSelectors';
import { createRatedApp, createUnratedApp } from '../support/apps';
import { DAY_MS, openStore, START_TIME } from '../support/createTestStore';
import { rateByTitle } from '../support/writes';
import { saveBackupText } from './support/operations';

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

it('returns 14 days after each dismissal', async () => {
  const app = await createRatedApp();
  await isDueAfter(app, 30);

  for (let dismissalCount = 0; dismissalCount < 2; dismissalCount++) {
    app.store.dispatch(reminderDismissed(app.services.clock.getTime()));
    expect(await isDueAfter(app, 13)).toBe(false);
    expect(await isDueAfter(app, 1)).toBe(true);
  }
});

it('is not postponed by a change or a dismissal under a future clock', async () => {
  const app = await createUnratedApp();
  const { clock } = app.services;
  clock.setTime(START_TIME + 3650 * DAY_MS);
  await rateByTitle(app.store, 'Hallway', 5);
  app.store.dispatch(reminderDismissed(clock.getTime()));

  clock.setTime(START_TIME);

  expect(await isDueAfter(app, 30)).toBe(true);
});
