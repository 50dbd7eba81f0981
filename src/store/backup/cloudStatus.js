// The local status of one account's cloud backup. The functions mutate an Immer draft.
import { DeferralCause, isConflictCause } from '../../lib/backupPolicy';

const MAX_PENDING_UPLOAD_COUNT = 5;

export const INITIAL_CLOUD_STATUS = Object.freeze({
  // The time of the account's backup at the last contact, whoever made it.
  backupAt: null,
  // That backup's generation, while this install's data descends from it.
  generation: null,
  // The time of the last backup that this install wrote or restored.
  syncedAt: null,
  // The time of the oldest change that `generation` does not hold.
  firstChangeAt: null,
  // `{ uploadId, createdAt }` of uploads that the server may have stored.
  pendingUploads: [],
  // `{ cause, detail, hasConflict, firstAttemptAt, lastAttemptAt }` while automatic backups do not succeed.
  deferral: null,
});

/** The status after this install wrote or restored `generation`. */
export const createSyncedStatus = ({
  createdAt,
  generation,
  firstChangeAt = null,
}) => ({
  ...INITIAL_CLOUD_STATUS,
  backupAt: createdAt,
  generation,
  syncedAt: createdAt,
  firstChangeAt,
});

export function addPendingUpload(status, upload) {
  status.pendingUploads = [...status.pendingUploads, upload].slice(
    -MAX_PENDING_UPLOAD_COUNT,
  );
}

/** `info` describes the account's backup, and is null without one. */
export function applyBackupInfo(status, info) {
  if (info !== null && info.generation === status.generation) {
    return;
  }
  const upload = status.pendingUploads.find(
    ({ uploadId }) => uploadId === info?.uploadId,
  );
  Object.assign(
    status,
    upload
      ? createSyncedStatus({
          createdAt: upload.createdAt,
          generation: info.generation,
          // Changes since that upload were not tracked, so one is assumed.
          firstChangeAt: upload.createdAt,
        })
      : { backupAt: info?.createdAt ?? null, generation: null },
  );
}

export function applyDeferral(status, { cause, detail, time }) {
  // An attempt that may not have reached the server leaves an earlier conflict open.
  const isInconclusive =
    cause === DeferralCause.OFFLINE || cause === DeferralCause.ERROR;
  status.deferral = {
    cause,
    detail,
    hasConflict: isInconclusive
      ? Boolean(status.deferral?.hasConflict)
      : isConflictCause(cause),
    firstAttemptAt: Math.min(status.deferral?.firstAttemptAt ?? time, time),
    lastAttemptAt: time,
  };
}
