import { findExpiredSnapshots } from '../../storage/snapshots/retention';
import { writeSnapshot } from '../../storage/snapshots/snapshotFormat';
import {
  listPartialSnapshots,
  listSnapshots,
} from '../../storage/snapshots/snapshotNames';
import { recordError } from '../errorLog/errorLog';
import { selectStoredTables } from '../storage/storedTables';
import { selectSnapshots, snapshotsListed } from './snapshotsSlice';

function createTaskQueue() {
  let lastTask = Promise.resolve();
  return startTask => {
    lastTask = lastTask.then(startTask, startTask);
    return lastTask;
  };
}

/** Runs `startTask` when no other task passed here is running: a wipe never overlaps a background snapshot. */
export const runSnapshotTask =
  startTask =>
  (_dispatch, _getState, { getInstance }) =>
    getInstance(createTaskQueue)(() => startTask());

/** Lists the snapshot files into the state, and resolves to them. Never rejects. */
export const refreshSnapshots =
  () =>
  async (dispatch, getState, { fileSystem }) => {
    try {
      dispatch(snapshotsListed(await listSnapshots(fileSystem)));
    } catch (error) {
      dispatch(recordError('snapshot', error));
    }
    return selectSnapshots(getState());
  };

/** Writes the current data as a snapshot of `kind`, and resolves to its file name. */
export const saveSnapshot =
  (kind, onProgress) =>
  (_dispatch, getState, { clock, fileSystem, persistence }) =>
    writeSnapshot(fileSystem, {
      kind,
      commitNumber: persistence.replicaSet.getCommitNumber(),
      createdAt: clock.getTime(),
      storedTables: selectStoredTables(getState()),
      onProgress,
    });

/** Deletes `fileNames`, partial files and expired snapshots. Never rejects. */
export const pruneSnapshots =
  (fileNames = []) =>
  async (dispatch, _getState, { fileSystem }) => {
    const deleteFiles = names =>
      Promise.all(names.map(name => fileSystem.deletePrivateFile(name)));
    try {
      await deleteFiles([
        ...fileNames,
        ...(await listPartialSnapshots(fileSystem)),
      ]);
      const snapshots = findExpiredSnapshots(await listSnapshots(fileSystem));
      await deleteFiles(snapshots.map(snapshot => snapshot.fileName));
    } catch (error) {
      dispatch(recordError('snapshot', error));
    }
    await dispatch(refreshSnapshots());
  };
