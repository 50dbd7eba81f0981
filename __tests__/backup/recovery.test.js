import { isQuarantineKey, MANIFEST_KEY } from '../../src/storage/keys';
import { resetUnreadableData } from '../../src/store/backup/restoreThunks';
import { createAppStore } from '../../src/store/createAppStore';
import { selectReadErrorCode } from '../../src/store/storage/storageSlice';
import { waitForHydration } from '../../src/store/storage/thunks';
import { readStoredText } from '../lock/support/lockedStore';
import { createRatedApp } from '../support/apps';
import { openStore } from '../support/createTestStore';
import { injectFailures } from '../support/failures';
import { findTrack, getTables } from '../support/library';
import { mockWarnings } from '../support/warnings';
import { getFailure, restoreText, saveBackupText } from './support/operations';

mockWarnings();

const CORRUPTIONS = {
  'a damaged page': storage =>
    storage.set(
      storage.getAllKeys().find(key => key.startsWith('tracks/')),
      '[{"id":',
    ),
  'an absent manifest': storage => storage.delete(MANIFEST_KEY),
  'a newer version': storage =>
    storage.set(MANIFEST_KEY, '{"version":999,"slotsByTable":{}}'),
};

async function createUnreadableApp(corruptionName = 'a damaged page') {
  const { store: readableStore, services } = await createRatedApp();
  const backupText = await saveBackupText({ store: readableStore, services });
  CORRUPTIONS[corruptionName](services.keyValueStorage);
  const store = createAppStore(services);
  await expect(store.dispatch(waitForHydration())).rejects.toThrow();
  return { store, services, backupText, tables: getTables(readableStore) };
}

const readQuarantinedText = ({ keyValueStorage }) =>
  keyValueStorage
    .getAllKeys()
    .filter(isQuarantineKey)
    .map(key => keyValueStorage.getString(key))
    .join('\n');

it.each(Object.keys(CORRUPTIONS))(
  'restores over %s, and quarantines the unreadable data',
  async corruptionName => {
    const app = await createUnreadableApp(corruptionName);
    const confirmRestore = jest.fn(async () => true);

    await restoreText(app, app.backupText, { confirmRestore });

    expect(confirmRestore.mock.lastCall[0].currentCounts).toBeNull();
    expect(selectReadErrorCode(app.store.getState())).toBeNull();
    expect(getTables(await openStore(app.services))).toEqual(app.tables);
    expect(readQuarantinedText(app.services)).toContain('Slow to open.');
  },
);

it('leaves unreadable data in place when it cannot be quarantined', async () => {
  const app = await createUnreadableApp();
  const storedText = readStoredText(app.services);
  injectFailures([[app.services.keyValueStorage, 'set']]);

  await restoreText(app, app.backupText);

  expect(getFailure(app.store).detail).toContain('Storage may be full');
  expect(selectReadErrorCode(app.store.getState())).toBe('corrupt');
  expect(readStoredText(app.services)).toBe(storedText);
});

it('starts again with a scanned library, and quarantines the unreadable data', async () => {
  const { store, services } = await createUnreadableApp();

  await store.dispatch(resetUnreadableData());

  expect(findTrack(await openStore(services), 'First Frost').rating).toBeNull();
  expect(readQuarantinedText(services)).toContain('Slow to open.');
});

it('never resets readable data', async () => {
  const { store } = await createRatedApp();
  await store.dispatch(resetUnreadableData());
  expect(findTrack(store, 'First Frost').rating).toBe(8);
});
