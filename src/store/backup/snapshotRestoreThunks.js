import { rethrowWithMessage, UserError } from '../../lib/errors';
import { readContents } from '../../storage/readContents';
import { openSnapshot } from '../../storage/snapshots/snapshotFormat';
import { runInSlices } from '../../utils/tasks';
import { selectSnapshots } from '../snapshots/snapshotsSlice';
import { findSalvage } from '../storage/recovery';
import { createRestoreThunk } from './createRestoreThunk';

const UNREADABLE_SNAPSHOT_MESSAGE =
  'This copy is damaged, or no longer on this device.';

/** Restores the snapshot `argument.fileName`. The data that it replaces becomes a snapshot in turn. */
export const restoreSnapshot = createRestoreThunk(
  'restoreSnapshot',
  async ({ fileSystem, getState, runStep }, { fileName }) => {
    const sourceSnapshot = selectSnapshots(getState()).find(
      snapshot => snapshot.fileName === fileName,
    );
    const { tables, isComplete } = await runStep(
      'Reading your earlier data',
      () =>
        openSnapshot(fileSystem, fileName)
          .then(reader => runInSlices(readContents(reader)))
          .catch(rethrowWithMessage(UNREADABLE_SNAPSHOT_MESSAGE)),
    );
    if (!isComplete || sourceSnapshot === undefined) {
      throw new UserError(UNREADABLE_SNAPSHOT_MESSAGE);
    }
    const { createdAt } = sourceSnapshot;
    return {
      createdAt,
      tables,
      sourceSnapshot,
      backupChanges: { firstChangeAt: createdAt },
    };
  },
);

/** Replaces unreadable data with the rows that can still be read. Its `createdAt` is null. */
export const restoreReadableRows = createRestoreThunk(
  'restoreReadableRows',
  async ({ clock, dispatch, runStep }) => {
    const salvage = await runStep('Reading your data', () =>
      dispatch(findSalvage()),
    );
    if (salvage === null) {
      throw new UserError('None of your data can be read.');
    }
    return {
      createdAt: null,
      tables: salvage.tables,
      settings: { lock: salvage.lock },
      backupChanges: { firstChangeAt: clock.getTime() },
    };
  },
);
