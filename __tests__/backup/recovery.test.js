import fc from 'fast-check';
import { createFakeFileSystem } from '../../dev/fakeFileSystem';
import { generateSourceRecords } from '../../dev/generateSourceRecords';
import { getRow } from '../../src/lib/tables/table';
import { isPageKey } from '../../src/storage/keys';
import { writeManifest } from '../../src/storage/manifest';
import { resetUnreadableData } from '../../src/store/backup/restoreThunks';
import { restoreReadableRows } from '../../src/store/backup/snapshotRestoreThunks';
import { createAppStore } from '../../src/store/createAppStore';
import { saveNote } from '../../src/store/notes/thunks';
import { preferencesChanged } from '../../src/store/preferences/preferencesSlice';
import { rateTrack } from '../../src/store/ratings/thunks';
import { selectReadErrorCode } from '../../src/store/storage/storageSlice';
import { waitForHydration } from '../../src/store/storage/thunks';
import { createRatedApp } from '../support/apps';
import {
  createTestServices,
  createTestStore,
  openStore,
} from '../support/createTestStore';
import { injectFailures } from '../support/failures';
import { findDanglingReferences } from '../support/integrity';
import { findTrack, getTableRows, getTables } from '../support/library';
import {
  collectKillPoints,
  copyStorageFiles,
  deleteManifests,
  discardReplicas,
  editValue,
  readStoredText,
} from '../support/storage';
import { getFailure, restoreText, saveBackupText } from './support/operations';

const CORRUPTIONS = {
  'a damaged page': storage => editValue(storage, 'tracks/', () => '{"id":'),
  'an absent manifest': storage => storage.delete('manifest'),
  'a newer version': storage => writeManifest(storage, { version: 999 }),
};

async function launchApp(services) {
  const store = createAppStore(services);
  await store.dispatch(waitForHydration()).catch(() => {});
  return { store, services, code: selectReadErrorCode(store.getState()) };
}

async function createUnreadableApp(corruptionName = 'a damaged page') {
  const privateFiles = new Map();
  const app = await createRatedApp({
    fileSystem: createFakeFileSystem(privateFiles),
  });
  const backupText = await saveBackupText(app);
  app.services.replicaStorages.forEach(CORRUPTIONS[corruptionName]);
  return {
    storedText: readStoredText(app.services),
    ...(await launchApp(app.services)),
    backupText,
    tables: getTables(app.store),
    readQuarantinedText: () => Array.from(privateFiles.values()).join(),
  };
}

describe.each([
  ['a damaged page', 'corrupt'],
  ['an absent manifest', 'corrupt'],
  ['a newer version', 'newer-version'],
])('with %s in both replicas', (corruptionName, expectedCode) => {
  it('reports the data and never overwrites it', async () => {
    const app = await createUnreadableApp(corruptionName);

    app.store.dispatch(preferencesChanged({ appearance: 'dark' }));

    expect(app.code).toBe(expectedCode);
    expect(readStoredText(app.services)).toBe(app.storedText);
  });

  it('restores a backup, and no kill meanwhile leaves an empty library', async () => {
    const app = await createUnreadableApp(corruptionName);
    const confirmRestore = jest.fn(async () => true);
    app.services.keyValueStorage.discardAllKeys();

    const killPoints = await collectKillPoints(app.services, () =>
      restoreText(app, app.backupText, { confirmRestore }),
    );

    expect(confirmRestore.mock.lastCall[0].currentCounts).toBeNull();
    expect(getTables(await openStore(app.services))).toEqual(app.tables);
    expect(app.readQuarantinedText()).toContain('Slow to open.');
    for (const files of killPoints) {
      const { store, code } = await launchApp({ ...app.services, ...files });
      expect(
        code !== null || findTrack(store, 'First Frost').rating === 8,
      ).toBe(true);
    }
  });
});

it('reports lost data, rather than open as a first launch', async () => {
  const { services } = await createRatedApp();
  discardReplicas(services);

  expect((await launchApp(services)).code).toBe('lost');
});

it('leaves unreadable data in place when it cannot be quarantined', async () => {
  const app = await createUnreadableApp();
  injectFailures([[app.services.fileSystem, 'writePrivateFile']]);

  await restoreText(app, app.backupText);

  expect(getFailure(app.store).detail).toContain('Storage may be full');
  expect(readStoredText(app.services)).toBe(app.storedText);
});

it('starts again with a scanned library, and quarantines the unreadable data', async () => {
  const { store, services, readQuarantinedText } = await createUnreadableApp();

  await store.dispatch(resetUnreadableData());

  expect(findTrack(await openStore(services), 'First Frost').rating).toBeNull();
  expect(readQuarantinedText()).toContain('Slow to open.');
});

it('never resets readable data', async () => {
  const { store } = await createRatedApp();
  await store.dispatch(resetUnreadableData());
  expect(findTrack(store, 'First Frost').rating).toBe(8);
});

it('offers every readable row with its counts, even without a manifest', async () => {
  const { store, tables } = await createUnreadableApp('an absent manifest');
  const confirmRestore = jest.fn(async () => true);

  await store.dispatch(restoreReadableRows({ confirmRestore }));

  expect(confirmRestore.mock.lastCall[0].counts).toMatchObject({
    ratingCount: 1,
    noteCount: 1,
  });
  expect(getTables(store)).toEqual(tables);
});

it('keeps each readable rating and note on its own song, whichever pages are lost', async () => {
  const records = generateSourceRecords({ trackCount: 150, seed: 1 });
  const app = await createTestStore({ records });
  for (const { id: trackId, path } of getTableRows(app.store, 'tracks')) {
    await app.store.dispatch(
      rateTrack({ trackId, rating: (trackId % 21) / 2 }),
    );
    await app.store.dispatch(saveNote({ trackId, body: path }));
  }
  const pageNames = app.services.replicaStorages[0]
    .getAllKeys()
    .filter(isPageKey)
    .map(key => key.slice(0, -1))
    .filter(name => name !== 'notes/0/');

  await fc.assert(
    fc.asyncProperty(fc.subarray(pageNames), async lostNames => {
      const services = createTestServices({
        records,
        ...copyStorageFiles(app.services),
      });
      services.replicaStorages.forEach(storage =>
        lostNames.forEach(name =>
          ['0', '1'].forEach(slot => storage.delete(name + slot)),
        ),
      );
      deleteManifests(services);
      const { store } = await launchApp(services);

      await store.dispatch(
        restoreReadableRows({ confirmRestore: async () => true }),
      );

      const tables = getTables(store);
      const isReadable = (tableName, id) =>
        !lostNames.includes(`${tableName}/${Math.floor(id / 64)}/`);
      getTableRows(app.store, 'tracks').forEach(({ id, path, rating }) => {
        if (isReadable('tracks', id)) {
          expect(getRow(tables.tracks, id)).toMatchObject({ path, rating });
        }
        if (isReadable('notes', id)) {
          const { body, trackId } = getRow(tables.notes, id);
          expect([body, null]).toContain(getRow(tables.tracks, trackId).path);
        }
      });
      expect(findDanglingReferences(tables)).toEqual([]);
      await saveBackupText({ store, services });
    }),
    { seed: 1, numRuns: 25 },
  );
});
