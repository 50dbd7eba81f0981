import * as v from 'valibot';
import { countUtf8Bytes } from '../lib/backup/jsonChunks';
import { readText } from '../lib/files/readFile';
import { MAX_FILE_BYTE_COUNT } from '../lib/limits';
import { runInSlices } from '../utils/tasks';
import { callCloudFunction } from './callCloudFunction';
import {
  CloudError,
  CloudErrorCode,
  getStatusErrorCode,
  rethrowWithCode,
} from './CloudError';
import { runWithTimeout } from './runWithTimeout';

export const STALL_TIMEOUT_MS = 60_000;

const backupInfoSchema = v.object({
  generation: v.string(),
  createdAt: v.pipe(v.string(), v.transform(Date.parse), v.number()),
  byteCount: v.number(),
  ratingCount: v.number(),
  noteCount: v.number(),
  uploadId: v.optional(v.string()),
});

const RESULT_SCHEMA_BY_ACTION = {
  info: v.object({ backup: v.nullable(backupInfoSchema) }),
  upload: v.object({
    url: v.string(),
    headers: v.record(v.string(), v.string()),
  }),
  download: v.object({ url: v.string(), backup: backupInfoSchema }),
};

const rethrowFileError = rethrowWithCode(CloudErrorCode.FILE_ERROR);

function assertBackupSize(byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new CloudError(
      CloudErrorCode.TOO_LARGE,
      `byteCount must be <= ${MAX_FILE_BYTE_COUNT}, received ${byteCount}`,
    );
  }
}

function assertTransferStatus(status, codeByStatus) {
  if (status !== 200) {
    throw new CloudError(
      codeByStatus[status] ?? getStatusErrorCode(status),
      `Cloud Storage returned status ${status}`,
    );
  }
}

/** Each call takes an optional `signal`, and rejects with CANCELED when it aborts. */
export function createBackupClient({ cloud, fileSystem, session }) {
  let transferCount = 0;

  const callBackupFunction = (body, cancelSignal) =>
    session.runWithUser(
      ({ user, signal }) =>
        callCloudFunction({
          url: `${cloud.functionsUrl}/createBackupUpload`,
          user,
          body,
          resultSchema: RESULT_SCHEMA_BY_ACTION[body.action],
          signal,
        }),
      cancelSignal,
    );

  async function runWithTemporaryFile(operation) {
    transferCount += 1;
    const name = `cloud-transfer-${transferCount}.json`;
    try {
      return await operation(name);
    } finally {
      // A failed delete must not hide the outcome of the transfer.
      await fileSystem.deletePrivateFile(name).catch(() => {});
    }
  }

  // A transfer may take any time as long as it makes progress.
  const runTransfer = (startTransfer, onProgress, cancelSignal) =>
    runWithTimeout(
      { timeoutMs: STALL_TIMEOUT_MS, cancelSignal },
      ({ signal, restartTimeout }) =>
        startTransfer({
          signal,
          onProgress(fraction) {
            if (!signal.aborted) {
              restartTimeout();
              onProgress?.(fraction);
            }
          },
        }).catch(rethrowWithCode(CloudErrorCode.OFFLINE)),
    );

  /**
   * Resolves to `{ generation, createdAt, byteCount, ratingCount, noteCount, uploadId }`,
   * or null without a backup. `createdAt` is in epoch milliseconds.
   */
  async function readBackupInfo({ signal } = {}) {
    return (await callBackupFunction({ action: 'info' }, signal)).backup;
  }

  /**
   * Uploads the strings `chunks` as one file and resolves to its generation.
   * Fails with CONFLICT unless the current backup has `expectedGeneration`,
   * where null means that none exists. `readBackupInfo` returns the optional
   * `uploadId`, which identifies an upload whose response was lost.
   */
  async function uploadBackup({
    chunks,
    expectedGeneration,
    ratingCount,
    noteCount,
    uploadId,
    onProgress,
    signal,
  }) {
    const { uid } = session.requireAccount();
    const byteCount = await runInSlices(countUtf8Bytes(chunks));
    assertBackupSize(byteCount);

    return runWithTemporaryFile(async name => {
      await fileSystem.writePrivateFile(name, chunks).catch(rethrowFileError);
      session.requireAccount(uid);
      const { url, headers } = await callBackupFunction(
        {
          action: 'upload',
          byteCount,
          expectedGeneration,
          ratingCount,
          noteCount,
          uploadId,
        },
        signal,
      );
      const response = await runTransfer(
        options =>
          fileSystem.uploadPrivateFile({ name, url, headers, ...options }),
        onProgress,
        signal,
      );
      assertTransferStatus(response.status, { 412: CloudErrorCode.CONFLICT });
      const generation = response.headers['x-goog-generation'];
      if (!generation) {
        throw new CloudError(
          CloudErrorCode.SERVER_ERROR,
          'the upload response has no x-goog-generation header',
        );
      }
      return generation;
    });
  }

  /**
   * Resolves to the backup's `info`, as readBackupInfo, and to the `content` that
   * `readFile` resolves to for the downloaded file.
   */
  async function downloadBackup({
    readFile = readText,
    signal,
    onProgress,
  } = {}) {
    const { uid } = session.requireAccount();
    const { url, backup } = await callBackupFunction(
      { action: 'download' },
      signal,
    );
    assertBackupSize(backup.byteCount);

    const content = await runWithTemporaryFile(async name => {
      const { status } = await runTransfer(
        options => fileSystem.downloadPrivateFile({ name, url, ...options }),
        onProgress,
        signal,
      );
      assertTransferStatus(status, { 404: CloudErrorCode.NO_BACKUP });
      const file = await fileSystem
        .openPrivateFile(name)
        .catch(rethrowFileError);
      session.requireAccount(uid);
      return readFile(file);
    });
    // "Forgot PIN" signs out; a download that outlasts it must not return notes.
    session.requireAccount(uid);
    return { content, info: backup };
  }

  return { downloadBackup, readBackupInfo, uploadBackup };
}
