import { createCloudClients } from '../../api/cloudClients';
import { FILE_READ_MESSAGE, rethrowWithMessage } from '../../lib/errors';
import { createEmptyTables } from '../../lib/tables/schema';
import { scanLibrary } from '../scan/thunks';
import { selectIsHydrated } from '../storage/storageSlice';
import { selectAccount } from './backupSlice';
import { createSyncedStatus } from './cloudStatus';
import { createOperationThunk } from './createOperationThunk';
import { createRestoreThunk } from './createRestoreThunk';
import { loadBackupFormat } from './loadBackupFormat';
import { replaceUserData } from './replaceUserData';

const readBackupFile = ({ assertActive, runStep }, file) =>
  runStep('Checking backup', onProgress =>
    loadBackupFormat().readBackup(file, progress => {
      assertActive();
      onProgress(progress);
    }),
  );

export const restoreFromFile = createRestoreThunk(
  'restoreFromFile',
  async context => {
    const file = await context.fileSystem
      .pickFile()
      .catch(rethrowWithMessage(FILE_READ_MESSAGE));
    if (file === null) {
      return null;
    }
    return {
      ...(await readBackupFile(context, file)),
      backupChanges: { firstChangeAt: null },
    };
  },
);

export const restoreFromCloud = createRestoreThunk(
  'restoreFromCloud',
  async context => {
    const { backupClient } = context.getInstance(createCloudClients);
    const account = selectAccount(context.getState());
    const {
      content: { createdAt, tables },
      info,
    } = await context.runStep('Downloading backup', onProgress =>
      backupClient.downloadBackup({
        readFile: file => readBackupFile(context, file),
        signal: context.signal,
        onProgress,
      }),
    );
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

/** Quarantines unreadable data and starts with empty tables. Readable data is not changed. */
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
