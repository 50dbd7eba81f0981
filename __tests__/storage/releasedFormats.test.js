import { createFakeFileSystem } from '../../dev/fakeFileSystem';
import { createFakeKeyValueStorage } from '../../dev/fakeKeyValueStorage';
import { createFakeSecureStorage } from '../../dev/fakeSecureStorage';
import { createAppStore } from '../../src/store/createAppStore';
import { undoLink } from '../../src/store/link/thunks';
import { selectRemainingAttemptCount } from '../../src/store/lock/lockSlice';
import { unlockWithPin } from '../../src/store/lock/thunks';
import { startPlayback } from '../../src/store/playback/startPlayback';
import { convertVersion1Copies } from '../../src/store/snapshots/dailySnapshots';
import { findSalvage } from '../../src/store/storage/recovery';
import { waitForHydration } from '../../src/store/storage/thunks';
import version1Backup from '../backup/fixtures/version1.json';
import version2Backup from '../backup/fixtures/version2.json';
import {
  restoreSnapshotAt,
  restoreText,
  saveBackupText,
} from '../backup/support/operations';
import { isLocked, PIN, restartApp } from '../lock/support/lockedStore';
import { createTestServices, openStore } from '../support/createTestStore';
import { injectFailures } from '../support/failures';
import { findTrack, getTables } from '../support/library';
import { collectKillPoints, editValue } from '../support/storage';
import version1Keys from './fixtures/version1.json';
import version1Device from './fixtures/version1Device.json';
import version2Device from './fixtures/version2.json';

const toMap = object => new Map(Object.entries(object));

const createFixtureServices = ({ keys, privateFiles = {}, keychain = {} }) =>
  createTestServices({
    replicaStorages: [toMap(keys), new Map()].map(entries =>
      createFakeKeyValueStorage(entries),
    ),
    fileSystem: createFakeFileSystem(toMap(privateFiles)),
    secureStorage: createFakeSecureStorage(toMap(keychain)),
    records: [],
  });

describe('format 1', () => {
  it('opens with every field', async () => {
    const services = createFixtureServices({ keys: version1Keys });
    await openStore(services);

    const store = await openStore(services);

    const { tables } = JSON.parse(await saveBackupText({ store, services }));
    expect(tables).toMatchObject(version1Backup.tables);
  });

  it('keeps its tables, PIN, attempts and current track after a kill at any write of the migration', async () => {
    const services = createFixtureServices(version1Device);
    let expectedTables;
    const killPoints = await collectKillPoints(services, async () => {
      expectedTables = getTables(await openStore(services));
    });

    for (const files of killPoints) {
      const store = await restartApp({ ...services, ...files });
      await store.dispatch(startPlayback());
      expect(getTables(store)).toEqual(expectedTables);
      expect(isLocked(store)).toBe(true);
      expect(selectRemainingAttemptCount(store.getState())).toBe(4);
      expect(store.getState().playback.trackId).toBe(
        findTrack(store, 'Hallway').id,
      );
    }
  });

  it.each([
    [0, 4],
    [1, 3],
  ])(
    'restores Undo copy %i after an interrupted conversion',
    async (index, expectedRating) => {
      const services = createFixtureServices(version1Device);
      injectFailures(
        [[services.fileSystem, 'writePrivateFile']],
        writeIndex => writeIndex === 1,
      );
      await expect(
        (await openStore(services)).dispatch(convertVersion1Copies()),
      ).rejects.toThrow();
      const store = await restartApp(services);
      await store.dispatch(convertVersion1Copies());
      await store.dispatch(unlockWithPin(PIN));

      await restoreSnapshotAt(store, { index });

      expect(findTrack(store, 'Hallway').rating).toBe(expectedRating);
    },
  );

  it.each(['preferences/', 'lock/'])(
    'opens locked although %s is truncated',
    async prefix => {
      const services = createFixtureServices(version1Device);
      editValue(services.replicaStorages[0], prefix, text => text.slice(0, 9));

      const store = await restartApp(services);

      expect(findTrack(store, 'Hallway').rating).toBe(5);
      expect(isLocked(store)).toBe(true);
    },
  );

  it('refuses a manifest with a misspelt table, and can still read its notes', async () => {
    const services = createFixtureServices({ keys: version1Keys });
    editValue(services.replicaStorages[0], 'manifest', text =>
      text.replace('notes', 'notse'),
    );
    const { dispatch } = createAppStore(services);

    await expect(dispatch(waitForHydration())).rejects.toThrow('can’t be read');

    expect((await dispatch(findSalvage())).counts.noteCount).toBe(2);
  });
});

describe('format 2', () => {
  it.each([
    ['a replica', { keys: version2Device.keys }],
    ['a snapshot', { ...version2Device, keys: {} }],
  ])(
    'opens from %s with every field, its PIN and the Undo of a link',
    async (_name, fixture) => {
      const services = createFixtureServices(fixture);
      const store = await restartApp(services);
      expect(isLocked(store)).toBe(true);
      await store.dispatch(unlockWithPin(PIN));

      const { tables } = JSON.parse(await saveBackupText({ store, services }));
      await store.dispatch(undoLink(0));

      expect(tables).toMatchObject(version2Backup.tables);
      expect(findTrack(store, 'Fox').missing).toBe(true);
    },
  );

  it('restores every field of a backup file', async () => {
    const services = createTestServices({ permission: 'denied' });
    const app = { store: await openStore(services), services };
    const text = JSON.stringify(version2Backup);
    // A restore renumbers the rows.
    const expectedBackup = JSON.parse(text, (key, value) =>
      key === 'id' ? undefined : value,
    );

    await restoreText(app, text);

    expect(JSON.parse(await saveBackupText(app)).tables).toMatchObject(
      expectedBackup.tables,
    );
  });
});
