import { selectIsOperationWaiting } from '../../src/store/backup/backupSlice';
import { saveBackupFile } from '../../src/store/backup/backupThunks';
import { cancelOperation } from '../../src/store/backup/operationQueue';
import { wipeProtectedData } from '../../src/store/lock/wipe';
import { createRatedApp, createUnratedApp } from '../support/apps';
import { findTrack } from '../support/library';
import { getFailure, restoreText, saveBackupText } from './support/operations';

const countSavedFiles = ({ services }) =>
  services.fileSystem.getSavedFiles().length;

it('runs a second operation after the first', async () => {
  const text = await saveBackupText(await createRatedApp());
  const app = await createUnratedApp();

  restoreText(app, text);
  const savedText = saveBackupText(app);

  expect(selectIsOperationWaiting(app.store.getState(), 'saveBackupFile')).toBe(
    true,
  );
  expect(await savedText).toContain('Slow to open.');
});

it('gives both taps of a double tap the result of one operation', async () => {
  const app = await createRatedApp();

  const results = await Promise.all([
    app.store.dispatch(saveBackupFile()),
    app.store.dispatch(saveBackupFile()),
  ]);

  expect(results).not.toContain(null);
  expect(countSavedFiles(app)).toBe(1);
});

it.each([
  ['running', 'saveBackupFile', { fileCount: 0, rating: 8 }],
  ['waiting', 'restoreFromFile', { fileCount: 1, rating: null }],
])(
  'cancels only the %s operation, without a failure',
  async (_state, name, expected) => {
    const text = await saveBackupText(await createRatedApp());
    const app = await createUnratedApp();
    const results = [
      app.store.dispatch(saveBackupFile()),
      restoreText(app, text),
    ];

    app.store.dispatch(cancelOperation(name));
    await Promise.all(results);

    expect(getFailure(app.store)).toBeNull();
    expect(countSavedFiles(app)).toBe(expected.fileCount);
    expect(findTrack(app.store, 'First Frost').rating).toBe(expected.rating);
  },
);

it('cancels a queued restore on a wipe', async () => {
  const app = await createRatedApp();
  const text = await saveBackupText(app);
  await app.store.dispatch(wipeProtectedData());
  const results = [
    app.store.dispatch(saveBackupFile()),
    restoreText(app, text),
  ];

  await app.store.dispatch(wipeProtectedData());

  expect(await Promise.all(results)).toEqual([null, null]);
  expect(findTrack(app.store, 'First Frost').rating).toBeNull();
});
