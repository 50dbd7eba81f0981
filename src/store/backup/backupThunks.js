import dayjs from 'dayjs';
import { needsOverwriteConfirmation } from '../../lib/backupPolicy';
import { FILE_SAVE_MESSAGE, rethrowWithMessage } from '../../lib/errors';
import {
  compareWithCloud,
  describeBackup,
  readSource,
  serializeSource,
  uploadSource,
} from './backupCore';
import { fileBackupFinished } from './backupSlice';
import { createOperationThunk } from './createOperationThunk';

const FAILURE_TITLE = 'No backup was made';

/** Resolves to `{ createdAt }`, or to null when no file was saved. */
export const saveBackupFile = createOperationThunk(
  { name: 'saveBackupFile', failureTitle: FAILURE_TITLE },
  async context => {
    const { dispatch, fileSystem, runStep } = context;
    const source = await readSource(context);
    const chunks = await serializeSource(context, source);
    const isSaved = await runStep('Saving backup', onProgress => {
      onProgress(1);
      return fileSystem
        .saveFile({
          name: `verso-backup-${dayjs(source.createdAt).format('YYYY-MM-DD-HHmm')}.json`,
          mimeType: 'application/json',
          chunks,
        })
        .catch(rethrowWithMessage(FILE_SAVE_MESSAGE));
    });
    if (!isSaved) {
      return null;
    }
    dispatch(fileBackupFinished(describeBackup(context, source)));
    return { createdAt: source.createdAt };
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
    const comparison = await compareWithCloud(context);
    const { source, info, counts, isKnown } = comparison;
    if (
      needsOverwriteConfirmation(comparison) &&
      !(await confirmOverwrite({ info, counts, isKnown }))
    ) {
      return null;
    }
    const chunks = await serializeSource(context, source);
    await uploadSource(context, comparison, chunks);
    return { createdAt: source.createdAt };
  },
);
