import { createFakeKeyValueStorage } from '../../dev/fakeKeyValueStorage';
import { MANIFEST_KEY } from '../../src/storage/keys';
import { injectFailures } from './failures';

const getEntries = storage =>
  storage.getAllKeys().map(key => [key, storage.getString(key)]);

const copyStorage = storage =>
  createFakeKeyValueStorage(new Map(getEntries(storage)));

/** Returns the storage services as a kill at this moment would leave them. */
export const copyStorageFiles = services => ({
  replicaStorages: services.replicaStorages.map(copyStorage),
  cursorStorage: copyStorage(services.cursorStorage),
  keyValueStorage: copyStorage(services.keyValueStorage),
});

export const readStoredText = ({ replicaStorages }) =>
  replicaStorages.flatMap(getEntries).join('\n');

/** The `[service, methodName]` pairs of both replicas, for `injectFailures`. */
export const getReplicaMethods = ({ replicaStorages }, ...methodNames) =>
  replicaStorages.flatMap(storage => methodNames.map(name => [storage, name]));

export const injectSaveFailures = (services, shouldFail) =>
  injectFailures(getReplicaMethods(services, 'set'), shouldFail);

export const deleteManifests = ({ replicaStorages }) =>
  replicaStorages.forEach(storage => storage.delete(MANIFEST_KEY));

export const discardReplicas = ({ replicaStorages }) =>
  replicaStorages.forEach(storage => storage.discardAllKeys());

/** Replaces the value of the first key that starts with `prefix`. */
export function editValue(storage, prefix, editText) {
  const key = storage.getAllKeys().find(name => name.startsWith(prefix));
  const text = editText(storage.getString(key));
  expect(text).not.toBe(storage.getString(key));
  storage.set(key, text);
}

/**
 * Returns the storage files as a kill before each write of `runOperation` would leave
 * them: as they are, and with the file that was being written emptied.
 */
export async function collectKillPoints(services, runOperation) {
  const killPoints = [];
  const spies = services.replicaStorages.map((storage, replicaIndex) =>
    injectFailures(
      ['set', 'delete', 'trim'].map(name => [storage, name]),
      () => {
        const emptiedFiles = copyStorageFiles(services);
        emptiedFiles.replicaStorages[replicaIndex].discardAllKeys();
        killPoints.push(copyStorageFiles(services), emptiedFiles);
        return false;
      },
    ),
  );
  await runOperation();
  spies.forEach(spy => spy.restoreMethods());
  expect(killPoints.length).toBeGreaterThan(0);
  return killPoints;
}
