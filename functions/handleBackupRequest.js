const {
  readBackupInfo,
  signDownloadUrl,
  signUpload,
} = require('./backupObjects');
const { parseUploadRequest } = require('./parseUploadRequest');
const { createFieldError, RequestError } = require('./RequestError');
const { consumeUploadQuota } = require('./uploadQuota');

async function createUpload(clients, uid, upload) {
  // Cloud Storage enforces the precondition; this check saves the quota and
  // the transfer when the upload is certain to fail.
  const generation = (await readBackupInfo(clients, uid))?.generation ?? null;
  if (generation !== upload.expectedGeneration) {
    throw new RequestError(
      'conflict',
      `expectedGeneration is ${upload.expectedGeneration}, but the live generation is ${generation}`,
    );
  }
  const signedUpload = await signUpload(clients, uid, upload);
  await consumeUploadQuota(clients, uid);
  return signedUpload;
}

async function createDownload(clients, uid) {
  const backup = await readBackupInfo(clients, uid);
  if (!backup) {
    throw new RequestError('no-backup', 'the account has no backup object');
  }
  return {
    url: await signDownloadUrl(clients, uid, backup.generation),
    backup,
  };
}

/** Serves createBackupUpload. The object path depends on the token alone. */
async function handleBackupRequest(clients, { uid }, body) {
  switch (body?.action) {
    case 'info':
      return { backup: await readBackupInfo(clients, uid) };
    case 'upload':
      return createUpload(clients, uid, parseUploadRequest(body));
    case 'download':
      return createDownload(clients, uid);
    default:
      throw createFieldError(
        'action',
        '"info", "upload" or "download"',
        body?.action,
      );
  }
}

module.exports = { handleBackupRequest };
