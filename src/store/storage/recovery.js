import { countUserData } from '../../lib/backup/countUserData';
import { salvageTables } from '../../lib/tables/salvageTables';
import { PIN_KEY } from '../../storage/keys';
import { quarantineReplicas } from '../../storage/quarantine';
import { readContents } from '../../storage/readContents';
import { openSnapshot } from '../../storage/snapshots/snapshotFormat';
import { StorageReadError } from '../../storage/StorageReadError';
import { runInSlices } from '../../utils/tasks';
import { recordError } from '../errorLog/errorLog';
import { selectIsLockEnabled } from '../lock/lockSlice';
import { selectSnapshots } from '../snapshots/snapshotsSlice';
import { tablesReplaced } from '../tables/tablesSlice';
import { hydrationFinished, recoveryStarted } from './storageSlice';
import { getPersistedSliceNames } from './storedTables';
import { prepareTables } from './thunks';

/** Returns `{ commitNumber, openReader }` for each commit and snapshot, newest first. */
const listSources = (state, { fileSystem, persistence }) =>
  [
    ...persistence.replicaSet.readers.map(reader => ({
      commitNumber: reader.commitNumber,
      openReader: async () => reader,
    })),
    ...selectSnapshots(state).map(({ commitNumber, fileName }) => ({
      commitNumber,
      openReader: () => openSnapshot(fileSystem, fileName),
    })),
  ].sort((left, right) => right.commitNumber - left.commitNumber);

/** Resolves to the `reader` of `source` with its contents, or to null when it cannot be opened. */
const readSource =
  source =>
  async (dispatch, getState, { persistence }) => {
    try {
      const reader = await source.openReader();
      persistence.replicaSet.selectSource(reader);
      const sliceNames = getPersistedSliceNames(getState());
      return {
        reader,
        ...(await runInSlices(readContents(reader, sliceNames))),
      };
    } catch (error) {
      if (error.code === 'newer-version') {
        throw error;
      }
      dispatch(recordError('storage', error));
      return null;
    }
  };

/** `recoveredLock` can predate the PIN, which the state or the keychain then still shows. */
const getRecoveredLock =
  recoveredLock =>
  async (_dispatch, getState, { secureStorage }) => {
    if (selectIsLockEnabled(getState())) {
      return getState().lock.persisted;
    }
    const hasPin = await secureStorage.getItem(PIN_KEY).then(
      entry => entry !== null,
      () => true,
    );
    return { ...recoveredLock, ...(hasPin && { lockEnabled: true }) };
  };

const applyRecovery =
  ({ reader, settings, tables }) =>
  async (dispatch, _getState, services) => {
    const { replicaSet } = services.persistence;
    const isNewestReplica = reader === replicaSet.readers[0];
    if (!isNewestReplica) {
      await quarantineReplicas(services);
    }
    const lock = await dispatch(getRecoveredLock(settings.lock));
    const isLossless =
      isNewestReplica && reader.commitNumber === replicaSet.getCommitNumber();
    await runInSlices(dispatch(prepareTables(tables)));
    dispatch(
      tablesReplaced({
        tables,
        settings: { ...settings, lock },
        recoveredTime: isLossless ? null : reader.savedAt,
      }),
    );
  };

/** Opens the newest intact copy. Rejects when there is none, unless nothing was ever stored. */
export const recoverData = () => async (dispatch, getState, services) => {
  const { replicaSet } = services.persistence;
  dispatch(recoveryStarted());
  const sources = listSources(getState(), services);
  for (const source of sources) {
    const contents = await dispatch(readSource(source));
    if (contents?.isComplete) {
      return dispatch(applyRecovery(contents));
    }
  }
  if (
    sources.length > 0 ||
    replicaSet.getReadErrors().length > 0 ||
    replicaSet.createSalvageReaders().length > 0
  ) {
    throw new StorageReadError(
      'corrupt',
      `none of ${sources.length} commits and snapshots is intact`,
    );
  }
  if (replicaSet.getCommitNumber() > 0) {
    throw new StorageReadError(
      'lost',
      `both replicas are empty after commit ${replicaSet.getCommitNumber()}`,
    );
  }
  return dispatch(hydrationFinished());
};

const sumCounts = ({ ratingCount, noteCount, playlistCount }) =>
  ratingCount + noteCount + playlistCount;

/**
 * Resolves to `{ tables, lock, counts }` of the damaged copy with the most readable
 * user data, or to null. Copies are never mixed, because their row ids can differ.
 */
export const findSalvage = () => async (dispatch, getState, services) => {
  const sources = [
    ...services.persistence.replicaSet
      .createSalvageReaders()
      .map(reader => ({ openReader: async () => reader })),
    ...listSources(getState(), services),
  ];
  let salvage = null;
  for (const source of sources) {
    const contents = await dispatch(readSource(source)).catch(() => null);
    if (contents !== null) {
      const tables = await runInSlices(salvageTables(contents.tables));
      const counts = countUserData(tables);
      if (
        tables.albums.length > 0 &&
        (salvage === null || sumCounts(counts) > sumCounts(salvage.counts))
      ) {
        const lock = await dispatch(getRecoveredLock(contents.settings.lock));
        salvage = { tables, lock, counts };
      }
    }
  }
  return salvage;
};
