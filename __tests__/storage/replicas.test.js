import { createEmptyTables } from '../../src/lib/tables/schema';
import { createAppStore } from '../../src/store/createAppStore';
import { scanLibrary } from '../../src/store/scan/thunks';
import {
  selectHasWriteError,
  selectRecoveredTime,
} from '../../src/store/storage/storageSlice';
import { createRatedApp } from '../support/apps';
import { createTestServices, openStore } from '../support/createTestStore';
import { injectFailures } from '../support/failures';
import { findTrack, getTables } from '../support/library';
import {
  collectKillPoints,
  copyStorageFiles,
  editValue,
  injectSaveFailures,
} from '../support/storage';
import { rateByTitle } from '../support/writes';

const openFiles = files => openStore(createTestServices(files));

const replaceText = (prefix, text, newText) => storage =>
  editValue(storage, prefix, value => value.replace(text, newText));

const truncateValue = prefix => storage =>
  editValue(storage, prefix, value => value.slice(0, 20));

const FAULTS = {
  'no keys': storage => storage.discardAllKeys(),
  'a rollback to an older commit': storage => storage.rollBackToCompaction(),
  'no manifest': storage => storage.delete('manifest'),
  'a misspelt table': replaceText('manifest', '"notes"', '"notse"'),
  'a changed version': replaceText('manifest', '"version":2', '"version":3'),
  'truncated preferences': truncateValue('preferences/'),
  'a truncated album page': truncateValue('albums/'),
  'a truncated note page': truncateValue('notes/'),
  'a changed rating': replaceText('tracks/', '"rating":[8', '"rating":[3'),
  'a changed note': replaceText('notes/', 'Slow', 'Slaw'),
};

async function createAppWithFault(faultName, replicaIndex) {
  const { store, services } = await createRatedApp();
  services.replicaStorages[replicaIndex].trim();
  await rateByTitle(store, 'Hallway', 6);
  FAULTS[faultName](services.replicaStorages[replicaIndex]);
  return { services, tables: getTables(store) };
}

describe.each([0, 1])('replica %i', replicaIndex => {
  it.each(Object.keys(FAULTS))(
    'is repaired after %s, without loss or notice',
    async faultName => {
      const { services, tables } = await createAppWithFault(
        faultName,
        replicaIndex,
      );

      const store = await openStore(services);

      expect(getTables(store)).toEqual(tables);
      expect(selectRecoveredTime(store.getState())).toBeNull();
      services.replicaStorages[1 - replicaIndex].discardAllKeys();
      expect(getTables(await openStore(services))).toEqual(tables);
    },
  );

  it.each(['no keys', 'a rollback to an older commit', 'a changed note'])(
    'loses nothing to a kill during its repair after %s',
    async faultName => {
      const { services, tables } = await createAppWithFault(
        faultName,
        replicaIndex,
      );

      const killPoints = await collectKillPoints(services, () =>
        openStore(services),
      );

      for (const files of killPoints) {
        expect(getTables(await openFiles(files))).toEqual(tables);
      }
    },
  );

  it('is resynchronised after it refused writes, while the other one saved', async () => {
    const { store, services } = await createRatedApp();
    const failures = injectFailures([
      [services.replicaStorages[replicaIndex], 'set'],
    ]);

    await rateByTitle(store, 'Hallway', 6);
    expect(selectHasWriteError(store.getState())).toBe(false);
    expect(getTables(await openFiles(copyStorageFiles(services)))).toEqual(
      getTables(store),
    );

    failures.restoreMethods();
    await rateByTitle(store, 'Glass Road', 7);
    services.replicaStorages[1 - replicaIndex].discardAllKeys();
    expect(getTables(await openStore(services))).toEqual(getTables(store));
  });
});

it('opens as the old or the new state after a kill at any write of a rating', async () => {
  const { store, services } = await createRatedApp();
  const oldTables = getTables(store);
  const ratings = new Set();

  const killPoints = await collectKillPoints(services, () =>
    rateByTitle(store, 'Hallway', 6),
  );

  for (const files of killPoints) {
    const reopenedStore = await openFiles(files);
    expect([oldTables, getTables(store)]).toContainEqual(
      getTables(reopenedStore),
    );
    ratings.add(findTrack(reopenedStore, 'Hallway').rating);
  }
  expect(ratings).toEqual(new Set([null, 6]));
});

it('opens as a first launch after a kill during the first commit', async () => {
  const services = createTestServices();

  const killPoints = await collectKillPoints(services, () =>
    openStore(services),
  );

  for (const files of killPoints) {
    expect(getTables(await openFiles(files))).toEqual(createEmptyTables());
  }
});

it('reports a save that no replica accepts, and the next change saves everything', async () => {
  const { store, services } = await createRatedApp();
  const failures = injectSaveFailures(services, writeIndex => writeIndex > 0);

  await rateByTitle(store, 'Hallway', 6);
  expect(selectHasWriteError(store.getState())).toBe(true);

  failures.restoreMethods();
  await rateByTitle(store, 'Glass Road', 7);
  expect(selectHasWriteError(store.getState())).toBe(false);
  expect(getTables(await openStore(services))).toEqual(getTables(store));
});

it('writes nothing in a launch that changes nothing', async () => {
  const { services } = await createRatedApp();
  const failures = injectSaveFailures(services);

  await createAppStore(services).dispatch(scanLibrary());

  expect(failures.hasFailed()).toBe(false);
});
