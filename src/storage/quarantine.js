import { getQuarantineFileName, LAST_COMMIT_KEY } from './keys';

/** Copies every key of the replicas to a private file, before they are overwritten unread. */
export async function quarantineReplicas({
  clock,
  fileSystem,
  keyValueStorage,
  replicaStorages,
}) {
  const lines = replicaStorages.flatMap((storage, replicaIndex) =>
    storage
      .getAllKeys()
      .map(
        key =>
          `${JSON.stringify([replicaIndex, key, storage.getString(key)])}\n`,
      ),
  );
  if (lines.length > 0) {
    await fileSystem.writePrivateFile(
      getQuarantineFileName(clock.getTime()),
      lines,
    );
    // An interrupted rewrite can empty both replicas, which must not read as a first launch.
    keyValueStorage.set(
      LAST_COMMIT_KEY,
      keyValueStorage.getString(LAST_COMMIT_KEY) ?? '1',
    );
  }
}
