import { createCloudClients } from '../../api/cloudClients';
import { rethrowWithMessage } from '../../lib/errors';
import { readText } from '../../lib/files/readFile';
import { assertFileSize } from '../../lib/limits';
import { createEmptyTables } from '../../lib/tables/schema';
import { scanLibrary } from '../scan/thunks';
import { selectIsHydrated } from '../storage/storageSlice';
import { selectAccount } from './backupSlice';
import { createSyncedStatus } from './cloudStatus';
import { createOperationThunk } from './createOperationThunk';
import { createRestoreThunk } from './createRestoreThunk';
import { loadBackupFormat } from './loadBackupFormat';
import { replaceUserData } from './replaceUserData';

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
