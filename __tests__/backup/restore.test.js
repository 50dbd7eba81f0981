import { createFakeFileSystem } from '../../dev/fakeFileSystem';
import { MAX_UNDO_SNAPSHOT_COUNT } from '../../src/storage/snapshots/retention';
import * as backupThunks from '../../src/store/backup/backupThunks';
import * as restoreThunks from '../../src/store/backup/restoreThunks';
import * as snapshotThunks from '../../src/store/backup/snapshotRestoreThunks';
import { wipeProtectedData } from '../../src/store/lock/wipe';
import { selectSnapshots } from '../../src/store/snapshots/snapshotsSlice';
import { createLockedStore } from '../lock/support/lockedStore';
import { createRatedApp } from '../support/apps';
import { openStore, START_TIME } from '../support/createTestStore';
import { findTrack, getTableRows, getTables } from '../support/library';
import { injectSaveFailures } from '../support/storage';
import { rateByTitle } from '../support/writes';
import minimalBackup from './fixtures/minimal.json';
import {
  getFailure,
  restoreSnapshotAt,
  restoreText,
} from './support/operations';

const BACKUP_TEXT = JSON.stringify(minimalBackup);

const BACKUP_COUNTS = {
  ratingCount: 3,
  noteCount: 1,
  playlistCount: 2,
  trackCount: 3,
};
const INITIAL_COUNTS = { ...BACKUP_COUNTS, ratingCount: 1, playlistCount: 0 };

describe('restore', () => {
  it('requests confirmation with the date and both counts, and changes nothing when declined', async () => {
    const app = await createRatedApp();
    const tables = getTables(app.store);
    const confirmRestore = jest.fn(async () => false);

    await restoreText(app, BACKUP_TEXT, { confirmRestore });

    expect(confirmRestore.mock.lastCall[0]).toMatchObject({
      createdAt: Date.parse(minimalBackup.createdAt),
      counts: BACKUP_COUNTS,
      currentCounts: INITIAL_COUNTS,
    });
    expect(getTables(app.store)).toBe(tables);
    expect(getFailure(app.store)).toBeNull();
  });

  it('keeps the previous data when storage fails from any write on', async () => {
    let allowedWriteCount = 0;
    for (; ; allowedWriteCount++) {
      const app = await createRatedApp();
      const tables = getTables(app.store);
      injectSaveFailures(
        app.services,
        writeIndex => writeIndex >= allowedWriteCount,
      );

      const result = await restoreText(app, BACKUP_TEXT);

      const reopenedStore = await openStore(app.services);
      if (result !== null) {
        expect(findTrack(reopenedStore, 'Hallway').rating).toBe(2);
        break;
      }
      expect(getFailure(app.store).detail).toContain('your data is as it was');
      expect(getTables(app.store)).toBe(tables);
      expect(getTables(reopenedStore)).toEqual(tables);
      expect(selectSnapshots(app.store.getState())).toEqual([]);
    }
    expect(allowedWriteCount).toBeGreaterThan(9);
  });

  it('replaces nothing when the Undo snapshot cannot be written', async () => {
    const app = await createRatedApp();
    const tables = getTables(app.store);
    jest
      .spyOn(app.services.fileSystem, 'writePrivateFile')
      .mockRejectedValue(new Error('ENOSPC'));

    await restoreText(app, BACKUP_TEXT);

    expect(getFailure(app.store).detail).toContain('couldn’t keep a copy');
    expect(getTables(app.store)).toBe(tables);
  });

  it('is cancelled by a wipe during its confirmation', async () => {
    const app = await createRatedApp();
    const confirmRestore = () =>
      app.store.dispatch(wipeProtectedData()).then(() => true);

    expect(await restoreText(app, BACKUP_TEXT, { confirmRestore })).toBeNull();

    expect(getTableRows(app.store, 'notes')).toEqual([]);
  });
});

describe('Undo restore', () => {
  it('confirms with counts after a restart, and keeps the replaced data for Redo', async () => {
    const app = await createRatedApp();
    const initialTables = getTables(app.store);
    await restoreText(app, BACKUP_TEXT);
    await rateByTitle(app.store, 'Hallway', 9.5);
    const store = await openStore(app.services);
    const confirmRestore = jest.fn(async () => true);

    await restoreSnapshotAt(store, { confirmRestore });

    expect(confirmRestore.mock.lastCall[0]).toMatchObject({
      createdAt: START_TIME,
      counts: INITIAL_COUNTS,
      currentCounts: BACKUP_COUNTS,
    });
    expect(getTables(store)).toEqual(initialTables);
    expect(selectSnapshots(store.getState())).toMatchObject([{ kind: 'redo' }]);

    await restoreSnapshotAt(store);
    expect(findTrack(store, 'Hallway').rating).toBe(9.5);
  });

  it('includes a rating made while the snapshot was being written', async () => {
    const app = await createRatedApp();
    const { fileSystem } = app.services;
    const { writePrivateFile } = fileSystem;
    jest
      .spyOn(fileSystem, 'writePrivateFile')
      .mockImplementationOnce(async (name, chunks) => {
        await rateByTitle(app.store, 'Hallway', 4.5);
        await writePrivateFile(name, chunks);
      });

    await restoreText(app, BACKUP_TEXT);
    await restoreSnapshotAt(app.store);

    expect(findTrack(app.store, 'Hallway').rating).toBe(4.5);
  });

  it('keeps the snapshots of the last five restores and of the day’s first, and no other file', async () => {
    const privateFiles = new Map();
    const app = await createRatedApp({
      fileSystem: createFakeFileSystem(privateFiles),
    });
    for (let rating = 0; rating <= MAX_UNDO_SNAPSHOT_COUNT + 1; rating++) {
      await rateByTitle(app.store, 'Hallway', rating);
      await restoreText(app, BACKUP_TEXT);
    }

    await restoreSnapshotAt(app.store, { index: MAX_UNDO_SNAPSHOT_COUNT - 1 });

    expect(findTrack(app.store, 'Hallway').rating).toBe(2);
    expect(privateFiles.size).toBe(MAX_UNDO_SNAPSHOT_COUNT + 1);
  });

  it('changes nothing when the snapshot file is absent', async () => {
    const app = await createRatedApp();
    await restoreText(app, BACKUP_TEXT);
    const tables = getTables(app.store);
    await app.services.fileSystem.deleteAllPrivateFiles();

    await restoreSnapshotAt(app.store);

    expect(getFailure(app.store).detail).toContain('no longer on this device');
    expect(getTables(app.store)).toBe(tables);
  });
});

it('refuses every backup and restore operation while locked', async () => {
  const { store } = await createLockedStore();
  const thunksByName = { ...backupThunks, ...restoreThunks, ...snapshotThunks };
  for (const [operationName, createThunk] of Object.entries(thunksByName)) {
    await store.dispatch(createThunk({}));
    expect(getFailure(store)).toMatchObject({
      operationName,
      detail: 'Enter your PIN first.',
    });
  }
});
