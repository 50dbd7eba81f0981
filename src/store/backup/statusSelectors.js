import {
  BACKUP_INTERVAL_MS,
  hasElapsed,
  needsAttention,
  REMINDER_DELAY_MS,
  REMINDER_REPEAT_MS,
} from '../../lib/backupPolicy';
import { selectBackupRecord, selectCloudStatus } from './backupSlice';

/** Whether this install wrote or restored the cloud backup that `info` describes. */
export const selectIsKnownCloudBackup = (state, info) =>
  selectCloudStatus(state).generation === info.generation;

/** Whether this install wrote or restored a backup of any account. */
export const selectHasUsedCloudBackup = state =>
  Object.values(selectBackupRecord(state).cloudStatusByUid).some(
    ({ syncedAt }) => syncedAt !== null,
  );

/** The time of the oldest change that neither a saved file nor the signed-in account holds, or null. */
export function selectFirstUnsavedChangeAt(state) {
  const { firstChangeAt } = selectBackupRecord(state);
  const cloudStatus = selectCloudStatus(state);
  if (firstChangeAt === null || cloudStatus.generation === null) {
    return firstChangeAt;
  }
  return cloudStatus.firstChangeAt === null
    ? null
    : Math.max(firstChangeAt, cloudStatus.firstChangeAt);
}

export function selectIsReminderDue(state, time) {
  const changeAt = selectFirstUnsavedChangeAt(state);
  const { reminderDismissedAt } = selectBackupRecord(state);
  return (
    changeAt !== null &&
    hasElapsed(changeAt, REMINDER_DELAY_MS, time) &&
    (reminderDismissedAt === null ||
      hasElapsed(reminderDismissedAt, REMINDER_REPEAT_MS, time))
  );
}

export const selectIsAutomaticBackupEnabled = state =>
  selectBackupRecord(state).isAutomaticBackupEnabled;

export const selectIsSessionEnded = state =>
  selectBackupRecord(state).isSessionEnded;

export function selectIsAutomaticBackupDue(state, time) {
  const { firstChangeAt, generation, syncedAt } = selectCloudStatus(state);
  return (
    selectIsAutomaticBackupEnabled(state) &&
    syncedAt !== null &&
    (generation === null || firstChangeAt !== null) &&
    hasElapsed(syncedAt, BACKUP_INTERVAL_MS, time)
  );
}

/** The deferral of automatic backups that the user must see, or null. */
export function selectReportedDeferral(state) {
  const { deferral } = selectCloudStatus(state);
  return selectIsAutomaticBackupEnabled(state) &&
    deferral !== null &&
    needsAttention(deferral)
    ? deferral
    : null;
}
