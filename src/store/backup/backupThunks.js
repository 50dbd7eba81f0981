import dayjs from 'dayjs';
import { createCloudClients } from '../../api/cloudClients';
import { countUserData } from '../../lib/backup/countUserData';
import { FILE_SAVE_MESSAGE, rethrowWithMessage } from '../../lib/errors';
import { waitForHydration } from '../storage/thunks';
import {
  backupFinished,
  selectAccount,
  selectIsKnownCloudBackup,
} from './backupSlice';
import { createOperationThunk } from './createOperationThunk';
import { loadBackupFormat } from './loadBackupFormat';

const FAILURE_TITLE = 'No backup was made';

async function readTables({ dispatch, getState, clock }) {
  await dispatch(waitForHydration());
  return { tables: getState().tables, createdAt: clock.getTime() };
}

const serializeTables = ({ runTask }, { tables, createdAt }) =>
  runTask(
    'Preparing backup',
    loadBackupFormat().serializeBackup(tables, createdAt),
  );

function recordBackup({ dispatch, getState }, { tables, createdAt }, changes) {
  const firstChangeAt = getState().tables === tables ? null : createdAt;
  dispatch(backupFinished({ ...changes, firstChangeAt }));
  return { createdAt };
}

/** Resolves to `{ createdAt }`, or to null when no file was saved. */
export const saveBackupFile = createOperationThunk(
  { name: 'saveBackupFile', failureTitle: FAILURE_TITLE },
  async context => {
    const source = await readTables(context);
    const chunks = await serializeTables(context, source);
    const isSaved = await context.runStep('Saving backup', onProgress => {
      onProgress(1);
      return context.fileSystem
        .saveFile({
          name: `verso-backup-${dayjs(source.createdAt).format('YYYY-MM-DD-HHmm')}.json`,
          mimeType: 'application/json',
          chunks,
        })
        .catch(rethrowWithMessage(FILE_SAVE_MESSAGE));
    });
    return isSaved
      ? recordBackup(context, source, { lastFileBackupAt: source.createdAt })
      : null;
  },
);

/**
 * Resolves to `{ createdAt }`, or to null when nothing was uploaded. It awaits
 * `confirmOverwrite({ info, counts, isKnown })` before it replaces a backup that is
 * unknown to this install, or that holds more ratings or notes.
 */
export const backUpToCloud = createOperationThunk(
  { name: 'backUpToCloud', failureTitle: FAILURE_TITLE },
  async (context, { confirmOverwrite }) => {
    const { getInstance, getState, runStep } = context;
    const { backupClient } = getInstance(createCloudClients);
    const account = selectAccount(getState());
    const info = await runStep('Connecting', backupClient.readBackupInfo);
    const source = await readTables(context);
    const counts = countUserData(source.tables);

    if (info !== null) {
      const isKnown = selectIsKnownCloudBackup(getState(), info);
      const isSuperseded =
        isKnown &&
        counts.ratingCount >= info.ratingCount &&
        counts.noteCount >= info.noteCount;
      if (
        !isSuperseded &&
        !(await confirmOverwrite({ info, counts, isKnown }))
      ) {
        return null;
      }
    }

    const chunks = await serializeTables(context, source);
    const generation = await runStep('Uploading backup', onProgress =>
      backupClient.uploadBackup({
        chunks,
        expectedGeneration: info?.generation ?? null,
        ratingCount: counts.ratingCount,
        noteCount: counts.noteCount,
        onProgress,
      }),
    );
    return recordBackup(context, source, {
      lastCloudBackupAt: source.createdAt,
      knownCloudBackup: { uid: account.uid, generation },
    });
  },
);
