import { createCloudClients } from '../../api/cloudClients';
import { countUserData } from '../../lib/backup/countUserData';
import { rethrowWithMessage, UserError } from '../../lib/errors';
import { readText } from '../../lib/files/readFile';
import { findLastEditTime } from '../../lib/library/findLastEditTime';
import { assertFileSize } from '../../lib/limits';
import { createEmptyTables } from '../../lib/tables/schema';
import { assertUnlocked } from '../lock/guards';
import { scanLibrary } from '../scan/thunks';
import { selectIsHydrated } from '../storage/storageSlice';
import { selectAccount, selectUndoSnapshots } from './backupSlice';
import { createSyncedStatus } from './cloudStatus';
import { createOperationThunk } from './createOperationThunk';
import { loadBackupFormat } from './loadBackupFormat';
import { replaceUserData } from './replaceUserData';
import { readSnapshotFile } from './snapshotFiles';

const MISSING_SNAPSHOT_MESSAGE =
  'The copy of your earlier data is no longer on this device.';

/**
 * `loadSource(context, argument)` resolves to the `createdAt` and the replacement
 * for `replaceUserData`, or to null when the user cancels.
 *
 * The thunk awaits `argument.confirmRestore({ createdAt, counts, currentCounts,
 * lastEditAt, currentLastEditAt })`, where the current values are null for
 * unreadable data. It resolves to `{ isScanned }`,
 * or to null when nothing was restored.
 */
const createRestoreThunk = (name, loadSource) =>
  createOperationThunk(
    { name, failureTitle: 'Couldn’t restore' },
    async (context, argument) => {
      const { assertActive, dispatch, getState, reportProgress } = context;
      const source = await loadSource(context, argument);
      const isConfirmed =
        source !== null &&
        (await argument.confirmRestore({
          createdAt: source.createdAt,
          counts: countUserData(source.tables),
          currentCounts: selectIsHydrated(getState())
            ? countUserData(getState().tables)
            : null,
          lastEditAt: findLastEditTime(source.tables),
          currentLastEditAt: selectIsHydrated(getState())
            ? findLastEditTime(getState().tables)
            : null,
        }));
      if (!isConfirmed) {
        return null;
      }
      assertActive();
      assertUnlocked(getState());
      await replaceUserData(context, source);

      reportProgress('Matching the music on this device', 1);
      return dispatch(scanLibrary()).then(
        () => ({ isScanned: true }),
        () => ({ isScanned: false }),
      );
    },
  );

const deserializeText = ({ runTask }, text) =>
  runTask('Checking backup', loadBackupFormat().deserializeBackup(text));

export const restoreFromFile = createRestoreThunk(
  'restoreFromFile',
  async context => {
    const rethrowReadError = rethrowWithMessage(
      'This file can’t be read. It may be damaged, or not a Verso backup.',
    );
    const file = await context.fileSystem.pickFile().catch(rethrowReadError);
    if (file === null) {
      return null;
    }
    assertFileSize(file.byteCount);
    const text = await context.runStep('Reading backup', () =>
      readText(file).catch(rethrowReadError),
    );
    return {
      ...(await deserializeText(context, text)),
      backupChanges: { firstChangeAt: null },
    };
  },
);

export const restoreFromCloud = createRestoreThunk(
  'restoreFromCloud',
  async context => {
    const { backupClient } = context.getInstance(createCloudClients);
    const account = selectAccount(context.getState());
    const { text, info } = await context.runStep(
      'Downloading backup',
      onProgress =>
        backupClient.downloadBackup({ signal: context.signal, onProgress }),
    );
    const { createdAt, tables } = await deserializeText(context, text);
    return {
      createdAt,
      tables,
      backupChanges: {
        // No file is known to hold this data.
        firstChangeAt: createdAt,
        cloudStatusByUid: {
          [account.uid]: createSyncedStatus({
            createdAt,
            generation: info.generation,
          }),
        },
      },
    };
  },
);

/** Restores the snapshot `argument.fileName`. The data that it replaces becomes a snapshot in turn. */
export const undoRestore = createRestoreThunk(
  'undoRestore',
  async ({ fileSystem, getState, runStep }, { fileName }) => {
    const sourceSnapshot = selectUndoSnapshots(getState()).find(
      snapshot => snapshot.fileName === fileName,
    );
    if (sourceSnapshot === undefined) {
      throw new UserError(MISSING_SNAPSHOT_MESSAGE);
    }
    const { createdAt } = sourceSnapshot;
    const tables = await runStep('Reading your earlier data', () =>
      readSnapshotFile(fileSystem, fileName).catch(
        rethrowWithMessage(MISSING_SNAPSHOT_MESSAGE),
      ),
    );
    return {
      createdAt,
      tables,
      sourceSnapshot,
      backupChanges: { firstChangeAt: createdAt },
    };
  },
);

/** Quarantines unreadable data and starts with empty tables. Readable data is left alone. */
export const resetUnreadableData = createOperationThunk(
  { name: 'resetUnreadableData', failureTitle: 'Couldn’t start again' },
  async context => {
    if (!selectIsHydrated(context.getState())) {
      await replaceUserData(context, { tables: createEmptyTables() });
      // Library shows the message of a failed scan.
      await context.dispatch(scanLibrary()).catch(() => {});
    }
    return null;
  },
);
