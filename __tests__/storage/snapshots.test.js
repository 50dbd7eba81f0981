import dayjs from 'dayjs';
import fc from 'fast-check';
import { createFakeFileSystem } from '../../dev/fakeFileSystem';
import {
  findExpiredSnapshots,
  MAX_UNDO_SNAPSHOT_COUNT,
  SNAPSHOT_BUDGET_BYTES,
} from '../../src/storage/snapshots/retention';
import { setPin, unlockWithPin } from '../../src/store/lock/thunks';
import { wipeProtectedData } from '../../src/store/lock/wipe';
import {
  saveDueSnapshot,
  SNAPSHOT_DELAY_MS,
  startDailySnapshots,
} from '../../src/store/snapshots/dailySnapshots';
import { selectSnapshots } from '../../src/store/snapshots/snapshotsSlice';
import { selectRecoveredTime } from '../../src/store/storage/storageSlice';
import { getFailure, restoreSnapshotAt } from '../backup/support/operations';
import { isLocked, PIN, restartApp } from '../lock/support/lockedStore';
import { createRatedApp } from '../support/apps';
import {
  createTestServices,
  DAY_MS,
  openStore,
  START_TIME,
} from '../support/createTestStore';
import { findTrack, getTables } from '../support/library';
import { discardReplicas } from '../support/storage';
import { rateByTitle } from '../support/writes';

const getSnapshots = store => selectSnapshots(store.getState());

/** "Hallway" is rated 1 in the first snapshot, and 2 in the one a day later. */
async function createAppWithSnapshots() {
  const privateFiles = new Map();
  const app = await createRatedApp({
    fileSystem: createFakeFileSystem(privateFiles),
  });
  await rateByTitle(app.store, 'Hallway', 1);
  await app.store.dispatch(saveDueSnapshot());
  app.services.replicaStorages.forEach(storage => storage.trim());
  app.services.clock.advanceTime(DAY_MS);
  await rateByTitle(app.store, 'Hallway', 2);
  await app.store.dispatch(saveDueSnapshot());
  return { ...app, privateFiles };
}

function damageNewestSnapshot({ store, privateFiles }) {
  const [{ fileName }] = getSnapshots(store);
  privateFiles.set(
    fileName,
    privateFiles.get(fileName).replace('Slow', 'Slaw'),
  );
}

afterEach(() => jest.useRealTimers());

describe('daily snapshots', () => {
  it('are written automatically after a change, once a day, and again for a new PIN', async () => {
    const { store, services } = await createRatedApp();
    const writeSpy = jest.spyOn(services.fileSystem, 'writePrivateFile');
    jest.useFakeTimers();
    store.dispatch(startDailySnapshots());
    async function expectWriteCount(expectedCount) {
      await jest.advanceTimersByTimeAsync(2 * SNAPSHOT_DELAY_MS);
      expect(writeSpy).toHaveBeenCalledTimes(expectedCount);
      expect(jest.getTimerCount()).toBe(0);
    }
    await expectWriteCount(1);

    services.clock.advanceTime(DAY_MS);
    await expectWriteCount(1);
    await rateByTitle(store, 'Hallway', 5);
    await expectWriteCount(2);
    await rateByTitle(store, 'Hallway', 6);
    await expectWriteCount(2);
    await store.dispatch(setPin(PIN));
    await expectWriteCount(3);

    expect(getSnapshots(store)).toMatchObject([
      { ratingCount: 2, noteCount: 1, createdAt: START_TIME + DAY_MS },
      { ratingCount: 1, noteCount: 1, createdAt: START_TIME },
    ]);
  });

  it('are pruned to recent days, weeks and months, and are retained under a wrong clock', async () => {
    const { store, services } = await createRatedApp();
    for (let dayIndex = 0; dayIndex <= 365; dayIndex++) {
      const yearOffset = dayIndex === 300 ? 9 * 365 : 0;
      services.clock.setTime(START_TIME + (dayIndex + yearOffset) * DAY_MS);
      await rateByTitle(store, 'Hallway', dayIndex % 10);
      await store.dispatch(saveDueSnapshot());
    }

    expect(
      getSnapshots(store)
        .map(({ createdAt }) => dayjs(createdAt).format('YY-MM-DD'))
        .join(' '),
    ).toBe(
      '28-01-07 28-01-06 28-01-05 28-01-04 28-01-01 27-12-31 27-12-25 27-12-18 27-11-30 36-10-31 27-10-31 27-09-30',
    );
  });

  it('stay within the disk budget, apart from the newest of each kind', () => {
    const snapshotArbitrary = fc.record({
      kind: fc.constantFrom('daily', 'undo'),
      createdAt: fc.nat(400).map(dayCount => dayCount * DAY_MS),
      byteCount: fc.nat(SNAPSHOT_BUDGET_BYTES / 2),
    });
    fc.assert(
      fc.property(fc.array(snapshotArbitrary, { minLength: 1 }), snapshots => {
        const expiredSnapshots = findExpiredSnapshots(snapshots);
        const totalByteCount = snapshots
          .filter(snapshot => !expiredSnapshots.includes(snapshot))
          .reduce((sum, snapshot) => sum + snapshot.byteCount, 0);
        expect(totalByteCount).toBeLessThanOrEqual(SNAPSHOT_BUDGET_BYTES);
        expect(expiredSnapshots).not.toContain(snapshots[0]);
      }),
      { seed: 1 },
    );
  });

  it('can be restored, and that can be undone', async () => {
    const { store } = await createAppWithSnapshots();
    await rateByTitle(store, 'Hallway', 3);

    await restoreSnapshotAt(store, { index: 1 });
    expect(findTrack(store, 'Hallway').rating).toBe(1);

    await restoreSnapshotAt(store);
    expect(findTrack(store, 'Hallway').rating).toBe(3);
  });

  it('can be restored many times without losing the data before the first restore', async () => {
    const { store } = await createAppWithSnapshots();
    await rateByTitle(store, 'Glass Road', 3);

    for (let count = 0; count <= MAX_UNDO_SNAPSHOT_COUNT; count++) {
      await restoreSnapshotAt(store, { index: getSnapshots(store).length - 1 });
      await store.dispatch(saveDueSnapshot());
    }

    expect(getSnapshots(store).map(item => item.ratingCount)).toContain(3);
  });

  it('are refused when damaged', async () => {
    const app = await createAppWithSnapshots();
    damageNewestSnapshot(app);

    await restoreSnapshotAt(app.store);

    expect(getFailure(app.store).detail).toContain('damaged');
  });

  it('are all erased by a wipe, also one that is being written', async () => {
    const { store, services, privateFiles } = await createAppWithSnapshots();
    services.clock.advanceTime(DAY_MS);
    await rateByTitle(store, 'Hallway', 3);

    await Promise.all(
      [saveDueSnapshot(), wipeProtectedData()].map(store.dispatch),
    );

    expect(privateFiles.size).toBe(0);
    expect(getSnapshots(store)).toEqual([]);
  });
});

describe('recovery', () => {
  it.each(['discardAllKeys', 'rollBackToCompaction'])(
    'opens the newest snapshot after %s in both replicas, and names its time',
    async faultName => {
      const { store, services } = await createAppWithSnapshots();
      services.replicaStorages.forEach(storage => storage[faultName]());
      services.clock.advanceTime(DAY_MS);

      const recoveredStore = await openStore(services);
      expect(getTables(recoveredStore)).toEqual(getTables(store));
      await rateByTitle(recoveredStore, 'Hallway', 9);

      const reopenedStore = await openStore(services);
      expect(findTrack(reopenedStore, 'Hallway').rating).toBe(9);
      expect(selectRecoveredTime(reopenedStore.getState())).toBe(
        START_TIME + DAY_MS,
      );
    },
  );

  it('reports a rollback of both replicas that no snapshot covers', async () => {
    const { store, services } = await createRatedApp();
    services.replicaStorages.forEach(storage => storage.trim());
    services.clock.advanceTime(DAY_MS);
    await rateByTitle(store, 'Hallway', 5);
    services.replicaStorages.forEach(storage => storage.rollBackToCompaction());

    expect(selectRecoveredTime((await openStore(services)).getState())).toBe(
      START_TIME,
    );
  });

  it('skips a damaged snapshot', async () => {
    const app = await createAppWithSnapshots();
    damageNewestSnapshot(app);
    discardReplicas(app.services);

    await openStore(app.services);

    const store = await openStore(app.services);
    expect(findTrack(store, 'Hallway').rating).toBe(1);
    expect(selectRecoveredTime(store.getState())).toBe(START_TIME);
  });

  it('keeps the lock on although the snapshot predates the PIN', async () => {
    const { store, services } = await createAppWithSnapshots();
    await store.dispatch(setPin(PIN));
    discardReplicas(services);

    const recoveredStore = await restartApp(services);

    expect(isLocked(recoveredStore)).toBe(true);
    expect(await recoveredStore.dispatch(unlockWithPin(PIN))).toBe(true);
  });

  it('opens a new install from the system backup, behind the old PIN', async () => {
    const { store, services } = await createRatedApp();
    await store.dispatch(setPin(PIN));
    await store.dispatch(saveDueSnapshot());
    const fileSystem = createFakeFileSystem(
      services.fileSystem.copySystemBackup(),
    );

    const newStore = await restartApp(createTestServices({ fileSystem }));

    expect(getTables(newStore)).toEqual(getTables(store));
    expect(newStore.getState().scan.persisted.areSourceIdsUntrusted).toBe(true);
    expect(isLocked(newStore)).toBe(true);
    expect(await newStore.dispatch(unlockWithPin(PIN))).toBe(true);
  });
});
