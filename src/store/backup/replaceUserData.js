import { countUserData } from '../../lib/backup/countUserData';
import { rethrowWithMessage, UserError } from '../../lib/errors';
import { selectHasWriteError, selectIsHydrated } from '../storage/storageSlice';
import { prepareTables, replaceTables } from '../storage/thunks';
import { tablesReplaced } from '../tables/tablesSlice';
import { selectBackupRecord, selectUndoSnapshots } from './backupSlice';
import {
  deleteSnapshotFile,
  getUnusedFileName,
  MAX_SNAPSHOT_COUNT,
  writeSnapshotFile,
} from './snapshotFiles';

const MAX_SNAPSHOT_ATTEMPT_COUNT = 5;

const STORAGE_ADVICE = 'Storage may be full: free some space and try again.';

/** Replaces the tables and saves them, or puts the previous ones back and throws. */
function commitTables({ dispatch, getState }, payload) {
  const previousState = getState();
  dispatch(tablesReplaced(payload));
  if (selectHasWriteError(getState())) {
    dispatch(
      tablesReplaced({
        tables: previousState.tables,
        backupChanges: selectBackupRecord(previousState),
      }),
    );
    throw new UserError(
      `The restored data couldn’t be saved, so your data is as it was. ${STORAGE_ADVICE}`,
    );
  }
}

/**
 * Writes the current tables to `fileName`, again if they change meanwhile, and
 * calls `onWritten` synchronously with that check, so that no write comes between.
 */
async function snapshotCurrentTables(context, fileName, onWritten) {
  const { assertActive, fileSystem, getState, runStep } = context;
  for (let attempt = 0; attempt < MAX_SNAPSHOT_ATTEMPT_COUNT; attempt++) {
    const { tables } = getState();
    await runStep('Keeping a copy for Undo', onProgress =>
      writeSnapshotFile(fileSystem, { fileName, tables, onProgress }).catch(
        rethrowWithMessage(
          `Verso couldn’t keep a copy of your current data for Undo. ${STORAGE_ADVICE}`,
        ),
      ),
    );
    assertActive();
    if (getState().tables === tables) {
      return onWritten(tables);
    }
  }
  throw new UserError('Your data kept changing meanwhile. Please try again.');
}

async function replaceReadableData(
  context,
  { tables, backupChanges, sourceSnapshot },
) {
  const { clock, fileSystem, getState } = context;
  const previousSnapshots = selectUndoSnapshots(getState());
  const fileName = getUnusedFileName(previousSnapshots);
  try {
    await snapshotCurrentTables(context, fileName, currentTables => {
      const { ratingCount, noteCount } = countUserData(currentTables);
      const snapshots = [
        {
          fileName,
          createdAt: clock.getTime(),
          ratingCount,
          noteCount,
          isRedo: sourceSnapshot?.isRedo === false,
        },
        ...previousSnapshots.filter(snapshot => snapshot !== sourceSnapshot),
      ].slice(0, MAX_SNAPSHOT_COUNT);
      commitTables(context, {
        tables,
        backupChanges: { ...backupChanges, snapshots },
      });
    });
  } finally {
    const usedNames = selectUndoSnapshots(getState()).map(
      snapshot => snapshot.fileName,
    );
    await Promise.all(
      [fileName, ...previousSnapshots.map(snapshot => snapshot.fileName)]
        .filter(name => !usedNames.includes(name))
        .map(name => deleteSnapshotFile(fileSystem, name)),
    );
  }
}

// `replaceTables` quarantines the unreadable data, which a snapshot cannot hold.
async function replaceUnreadableData(
  { dispatch, getState },
  { tables, backupChanges },
) {
  await dispatch(replaceTables({ tables, backupChanges })).catch(
    rethrowWithMessage(
      `Verso couldn’t keep a copy of the unreadable data. ${STORAGE_ADVICE}`,
    ),
  );
  if (selectHasWriteError(getState())) {
    throw new UserError(`The restored data isn’t saved yet. ${STORAGE_ADVICE}`);
  }
}

/**
 * Replaces all tables with `replacement.tables` once a copy of the current data is
 * stored, and rejects unless they were saved. `backupChanges` go to the backup
 * slice. `sourceSnapshot` is the snapshot that the tables came from, if any.
 */
export async function replaceUserData(context, replacement) {
  const { dispatch, getState, runTask } = context;
  await runTask(
    'Preparing your data',
    dispatch(prepareTables(replacement.tables)),
  );
  return selectIsHydrated(getState())
    ? replaceReadableData(context, replacement)
    : replaceUnreadableData(context, replacement);
}
