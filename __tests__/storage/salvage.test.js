import { createFakeFile } from '../../dev/createFakeFile';
import { createFakeFileSystem } from '../../dev/fakeFileSystem';
import { TABLE_NAMES } from '../../src/lib/tables/schema';
import { writeManifest } from '../../src/storage/manifest';
import { restoreReadableRows } from '../../src/store/backup/snapshotRestoreThunks';
import { createAppStore } from '../../src/store/createAppStore';
import { linkFiles, loadSuggestions } from '../../src/store/link/thunks';
import { setPin, unlockWithPin } from '../../src/store/lock/thunks';
import {
  loadProtectedCounts,
  wipeProtectedData,
} from '../../src/store/lock/wipe';
import { saveDueSnapshot } from '../../src/store/snapshots/dailySnapshots';
import { findSalvage } from '../../src/store/storage/recovery';
import { waitForHydration } from '../../src/store/storage/thunks';
import { saveBackupText } from '../backup/support/operations';
import { isLocked, PIN } from '../lock/support/lockedStore';
import { createRip, createUsedLibrary, DELUXE } from '../scan/support/rips';
import { createRatedApp } from '../support/apps';
import { createTestServices, openStore } from '../support/createTestStore';
import { findDanglingReferences } from '../support/integrity';
import { getTableRows, getTables } from '../support/library';
import { deleteManifests, editValue } from '../support/storage';
import { runTransaction } from '../support/writes';

async function openUnreadableStore(services) {
  const store = createAppStore(services);
  await expect(store.dispatch(waitForHydration())).rejects.toThrow();
  return store;
}

async function openSalvagedStore(services) {
  const store = await openUnreadableStore(services);
  const confirmRestore = async () => true;
  const result = await store.dispatch(restoreReadableRows({ confirmRestore }));
  expect(result).not.toBeNull();
  return store;
}

async function createLinkedApp() {
  const app = await createUsedLibrary(createRip('Phone'));
  await app.scanRecords(DELUXE.slice(0, 4));
  const [{ pairs }] = await app.dispatch(loadSuggestions());
  await app.dispatch(linkFiles({ pairs }));
  await app.dispatch(
    runTransaction(({ insertRow }, timestamp) => {
      insertRow('loggedPlays', { albumId: 0, at: timestamp });
      insertRow('rejectedLinks', { trackId: 0, newTrackId: 1 });
      insertRow('albumLists', { name: 'Winter' });
      insertRow('albumListItems', { albumListId: 0, albumId: 0 });
      insertRow('excludedDirectories', { path: 'Podcasts' });
    }),
  );
  return { services: app.services, store: await openStore(app.services) };
}

/** Returns a new install whose only data is a snapshot of `app`, with `byte` in its page of artists. */
async function createInstallWithDamagedSnapshot({ store, services }, byte) {
  await store.dispatch(saveDueSnapshot());
  const privateFiles = services.fileSystem.copySystemBackup();
  const [[name, text]] = privateFiles;
  const bytes = Buffer.from(text);
  bytes[bytes.indexOf('Mara Venn')] = byte;
  return createTestServices({
    fileSystem: {
      ...createFakeFileSystem(privateFiles),
      openPrivateFile: async () =>
        createFakeFile({ name, bytes: Uint8Array.from(bytes) }),
    },
  });
}

describe('a salvage', () => {
  it.each(TABLE_NAMES)(
    'stores consistent tables after the loss of a page of %s',
    async tableName => {
      const { services, store: intactStore } = await createLinkedApp();
      if (getTables(intactStore)[tableName].length === 0) {
        await intactStore.dispatch(
          runTransaction(({ insertRow }) => insertRow(tableName, {})),
        );
      }
      services.replicaStorages.forEach(storage =>
        editValue(storage, `${tableName}/0/`, () => '{"id":'),
      );

      const store = await openSalvagedStore(services);

      const storedTables = getTables(await openStore(services));
      expect(findDanglingReferences(storedTables)).toEqual([]);
      expect(storedTables).toEqual(getTables(store));
      ['notes', 'loggedPlays', 'albumLists', 'excludedDirectories']
        .filter(name => name !== tableName)
        .forEach(name =>
          expect(storedTables[name]).toEqual(getTables(intactStore)[name]),
        );
      await saveBackupText({ store, services });
    },
  );

  // Undoing the link would move a new note that took the id of a lost one.
  it('drops the Undo records of links', async () => {
    const { services } = await createLinkedApp();
    deleteManifests(services);
    services.replicaStorages.forEach(storage =>
      ['notes/0/0', 'notes/0/1'].forEach(key => storage.delete(key)),
    );

    const store = await openSalvagedStore(services);

    expect(getTableRows(store, 'links')).toEqual([]);
    expect(getTableRows(store, 'rejectedLinks')).toHaveLength(1);
  });

  it('reads the lines of a snapshot that follow invalid UTF-8', async () => {
    const app = await createRatedApp();
    const services = await createInstallWithDamagedSnapshot(app, 0xff);
    const store = await openUnreadableStore(services);

    expect(await store.dispatch(findSalvage())).toMatchObject({
      counts: { ratingCount: 1, noteCount: 1 },
    });
  });

  it('keeps the lock of a snapshot on a device without its keychain entry', async () => {
    const app = await createRatedApp();
    await app.store.dispatch(setPin(PIN));
    const services = await createInstallWithDamagedSnapshot(app, 0x41);

    const store = await openSalvagedStore(services);

    expect(isLocked(store)).toBe(true);
    expect(await store.dispatch(unlockWithPin(PIN))).toBe(true);
  });

  it('never reads the pages of a newer version', async () => {
    const { services } = await createRatedApp();
    services.replicaStorages.forEach(storage =>
      writeManifest(storage, { version: 999 }),
    );
    const store = await openUnreadableStore(services);

    expect(await store.dispatch(findSalvage())).toBeNull();
  });
});

it('counts logged plays before a wipe, which erases them with the links', async () => {
  const { services, store } = await createLinkedApp();
  expect((await store.dispatch(loadProtectedCounts())).timelineEventCount).toBe(
    getTableRows(store, 'timelineEvents').length + 1,
  );

  await store.dispatch(wipeProtectedData());

  const wipedStore = await openStore(services);
  expect(
    [
      'links',
      'loggedPlays',
      'rejectedLinks',
      'albumListItems',
      'excludedDirectories',
    ].map(name => getTableRows(wipedStore, name).length),
  ).toEqual([0, 0, 1, 1, 1]);
  expect(findDanglingReferences(getTables(wipedStore))).toEqual([]);
});
