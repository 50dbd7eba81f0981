const SIGNED_URL_LIFETIME_MS = 5 * 60 * 1000;

const getBackupPrefix = uid => `backups/${uid}/`;

const getBackupFile = (bucket, uid) =>
  bucket.file(`${getBackupPrefix(uid)}latest.json`);

/** Resolves to the description of the live backup object, or null. */
async function readBackupInfo({ bucket }, uid) {
  try {
    const [object] = await getBackupFile(bucket, uid).getMetadata();
    return {
      generation: String(object.generation),
      createdAt: object.timeCreated,
      byteCount: Number(object.size),
      ratingCount: Number(object.metadata?.['rating-count'] ?? 0),
      noteCount: Number(object.metadata?.['note-count'] ?? 0),
      uploadId: object.metadata?.['upload-id'],
    };
  } catch (error) {
    if (error.code === 404) {
      return null;
    }
    throw error;
  }
}

async function signUrl({ bucket, clock }, uid, options) {
  const time = clock.getTime();
  const [url] = await getBackupFile(bucket, uid).getSignedUrl({
    version: 'v4',
    accessibleAt: time,
    expires: time + SIGNED_URL_LIFETIME_MS,
    ...options,
  });
  return url;
}

/** Resolves to a PUT `url` and the `headers` that its signature covers. */
async function signUpload(clients, uid, upload) {
  const headers = {
    'content-type': 'application/json',
    'x-goog-content-length-range': `${upload.byteCount},${upload.byteCount}`,
    // Generation 0 matches only when no live object exists.
    'x-goog-if-generation-match': upload.expectedGeneration ?? '0',
    'x-goog-meta-note-count': String(upload.noteCount),
    'x-goog-meta-rating-count': String(upload.ratingCount),
    ...(upload.uploadId && { 'x-goog-meta-upload-id': upload.uploadId }),
  };
  const url = await signUrl(clients, uid, {
    action: 'write',
    extensionHeaders: headers,
  });
  return { url, headers };
}

function signDownloadUrl(clients, uid, generation) {
  return signUrl(clients, uid, { action: 'read', queryParams: { generation } });
}

function deleteAllBackupVersions({ bucket }, uid) {
  return bucket.deleteFiles({ prefix: getBackupPrefix(uid), versions: true });
}

module.exports = {
  deleteAllBackupVersions,
  readBackupInfo,
  signDownloadUrl,
  signUpload,
};
