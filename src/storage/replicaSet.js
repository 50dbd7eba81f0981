import { createCommitReaders, createPageKeyReader } from './commitReader';
import { LAST_COMMIT_KEY } from './keys';
import { encodePage } from './pageEncoding';
import { openReplica } from './replica';

/**
 * Commits to each of `replicaStorages` in turn. MMKV can lose a whole file when it
 * is interrupted, so an outdated replica is always written before an intact one.
 * `keyValueStorage` records the last commit number, which reveals a loss of both.
 */
export function openReplicaSet({ replicaStorages, keyValueStorage }, onError) {
  const replicas = replicaStorages.map(openReplica);
  const outdatedReplicas = new Set();
  const readers = createCommitReaders(replicas, replica =>
    outdatedReplicas.add(replica),
  );
  let commitNumber = Math.max(
    readers[0]?.commitNumber ?? 0,
    Number(keyValueStorage.getString(LAST_COMMIT_KEY)) || 0,
  );
  let committedTables = {};
  const textsByPage = new WeakMap();

  /** Marks each replica outside the commit of `reader` as outdated. */
  function selectSource(reader) {
    outdatedReplicas.clear();
    replicas
      .filter(replica => !reader?.replicas?.includes(replica))
      .forEach(replica => outdatedReplicas.add(replica));
  }

  function serializePage(tableName, page) {
    let text = textsByPage.get(page);
    if (text === undefined) {
      text = encodePage(tableName, page);
      textsByPage.set(page, text);
    }
    return text;
  }

  const omitCommittedTables = tables =>
    outdatedReplicas.size > 0
      ? tables
      : Object.fromEntries(
          Object.entries(tables).filter(
            ([tableName, pages]) => pages !== committedTables[tableName],
          ),
        );

  /** A task that serialises the changed pages of `tables` ahead of their commit. It stores nothing. */
  function* prepareCommit(tables) {
    const changes = Object.entries(omitCommittedTables(tables)).flatMap(
      ([tableName, pages]) =>
        Array.from(
          new Set(
            replicas.flatMap(replica =>
              replica.findChangedPages(tableName, pages),
            ),
          ),
          pageIndex => [tableName, pages[pageIndex]],
        ),
    );
    for (let index = 0; index < changes.length; index++) {
      yield index / changes.length;
      serializePage(...changes[index]);
    }
  }

  function recordCommitNumber() {
    try {
      keyValueStorage.set(LAST_COMMIT_KEY, String(commitNumber));
    } catch {
      // A lower number never reports a loss, and the next commit writes it again.
    }
  }

  /** Stores all of `tables`. Throws, and keeps the previous commit, when no replica accepts them. */
  function commitTables(tables, savedAt) {
    const changedTables = omitCommittedTables(tables);
    if (
      outdatedReplicas.size === 0 &&
      !replicas.some(replica => replica.hasChanges(changedTables))
    ) {
      committedTables = tables;
      return;
    }
    commitNumber += 1;
    const errorsByReplica = new Map();
    const writtenPages = [];
    new Set([...outdatedReplicas, ...replicas]).forEach(replica => {
      try {
        replica.commitTables(
          changedTables,
          { commitNumber, savedAt },
          (tableName, page) => {
            writtenPages.push(page);
            return serializePage(tableName, page);
          },
        );
      } catch (error) {
        errorsByReplica.set(replica, error);
      }
    });
    writtenPages.forEach(page => textsByPage.delete(page));
    const [firstError] = errorsByReplica.values();
    if (errorsByReplica.size === replicas.length) {
      throw firstError;
    }
    committedTables = tables;
    outdatedReplicas.clear();
    errorsByReplica.forEach((error, replica) => {
      outdatedReplicas.add(replica);
      onError(error);
    });
    recordCommitNumber();
  }

  /** Erases everything outside the last commit. Throws while a replica holds an earlier one. */
  function purgeInactiveData() {
    if (outdatedReplicas.size > 0) {
      throw new Error(
        `every replica must hold commit ${commitNumber}, but ${outdatedReplicas.size} do not`,
      );
    }
    replicas.forEach(replica => replica.purgeInactiveData());
  }

  selectSource(readers[0]);
  return {
    /** A reader for each commit that was found at launch, newest first. */
    readers,
    /** Readers for the files that have pages but no valid manifest. */
    createSalvageReaders: () =>
      replicas
        .filter(
          replica =>
            replica.getManifest() === null &&
            replica.getReadError()?.code !== 'newer-version',
        )
        .map(replica => createPageKeyReader(replica.keyValueStorage))
        .filter(reader =>
          ['albums', 'tracks', 'notes'].some(
            name => reader.getPageCount(name) > 0,
          ),
        ),
    getReadErrors: () =>
      replicas.map(replica => replica.getReadError()).filter(Boolean),
    needsRepair: () => outdatedReplicas.size > 0,
    getCommitNumber: () => commitNumber,
    /** Makes later commits newer than `minimum`, the number of a snapshot. */
    raiseCommitNumber(minimum) {
      commitNumber = Math.max(commitNumber, minimum);
    },
    selectSource,
    prepareCommit,
    commitTables,
    purgeInactiveData,
  };
}
