import { DeferralCause } from '../../lib/backupPolicy';
import { rethrowWithMessage, UserError } from '../../lib/errors';
import { SnapshotKind } from '../../storage/snapshots/snapshotNames';
import { yieldToEventLoop } from '../../utils/tasks';
import {
  pruneSnapshots,
  runSnapshotTask,
  saveSnapshot,
} from '../snapshots/snapshotFiles';
import { selectHasWriteError, selectIsHydrated } from '../storage/storageSlice';
import { prepareTables, replaceTables } from '../storage/thunks';
import { tablesReplaced } from '../tables/tablesSlice';
import {
  automaticBackupDeferred,
  selectAccount,
  selectBackupRecord,
  selectCloudStatus,
} from './backupSlice';

const MAX_SNAPSHOT_ATTEMPT_COUNT = 5;

const STORAGE_ADVICE = 'Storage may be full: free some space and try again.';

const prepareCommit = ({ dispatch, runTask }, tables) =>
  runTask('Preparing your data', dispatch(prepareTables(tables)));

/** Replaces the tables and saves them, or rolls back and throws. */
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

/** Resolves to false, with nothing replaced, when the tables changed while their snapshot was written. */
async function attemptReplacement(context, { sourceSnapshot, ...payload }) {
  const { assertActive, dispatch, getState, runStep } = context;
  const { tables } = getState();
  const kind =
    sourceSnapshot?.kind === SnapshotKind.UNDO
      ? SnapshotKind.REDO
      : SnapshotKind.UNDO;
  let unusedFileNames = [];
  try {
    await runStep('Keeping a copy for Undo', async onProgress => {
      const fileName = await dispatch(saveSnapshot(kind, onProgress)).catch(
        rethrowWithMessage(
          `Verso couldn’t keep a copy of your current data for Undo. ${STORAGE_ADVICE}`,
        ),
      );
      unusedFileNames = [fileName];
    });
    // After the snapshot, so that the heap never holds the text of both.
    await prepareCommit(context, payload.tables);
    // The commit cannot be interrupted, so it gets a time slice of its own.
    await yieldToEventLoop();
    assertActive();
    if (getState().tables !== tables) {
      return false;
    }
    commitTables(context, payload);
    unusedFileNames =
      sourceSnapshot && sourceSnapshot.kind !== SnapshotKind.DAILY
        ? [sourceSnapshot.fileName]
        : [];
    return true;
  } finally {
    await dispatch(pruneSnapshots(unusedFileNames));
  }
}

async function replaceReadableData(context, replacement) {
  for (let attempt = 0; attempt < MAX_SNAPSHOT_ATTEMPT_COUNT; attempt++) {
    if (await attemptReplacement(context, replacement)) {
      return;
    }
  }
  throw new UserError('Your data kept changing meanwhile. Please try again.');
}

/** The account's status is lost with unreadable data, which stops automatic backups. */
function reportLostCloudStatus({ clock, dispatch, getState }) {
  const account = selectAccount(getState());
  if (account !== null && selectCloudStatus(getState()).syncedAt === null) {
    dispatch(
      automaticBackupDeferred({
        uid: account.uid,
        time: clock.getTime(),
        cause: DeferralCause.STATUS_LOST,
      }),
    );
  }
}

// `replaceTables` quarantines the unreadable data, which a snapshot cannot hold.
async function replaceUnreadableData(
  context,
  { tables, settings, backupChanges },
) {
  const { dispatch, getState } = context;
  await prepareCommit(context, tables);
  await dispatch(replaceTables({ tables, settings, backupChanges })).catch(
    rethrowWithMessage(
      `Verso couldn’t keep a copy of the unreadable data. ${STORAGE_ADVICE}`,
    ),
  );
  reportLostCloudStatus(context);
  if (selectHasWriteError(getState())) {
    throw new UserError(`The restored data isn’t saved yet. ${STORAGE_ADVICE}`);
  }
}

/**
 * Replaces all tables with `replacement.tables` once a copy of the current data is
 * stored, and rejects unless they were saved. `backupChanges` go to the backup
 * slice. `sourceSnapshot` is the snapshot that the tables came from, if any.
 * `settings` holds the `persisted` fields that a salvage recovered, by slice name.
 */
export async function replaceUserData(context, replacement) {
  const { dispatch, getState } = context;
  return selectIsHydrated(getState())
    ? dispatch(runSnapshotTask(() => replaceReadableData(context, replacement)))
    : replaceUnreadableData(context, replacement);
}
