import { DAY_MS, HOUR_MS } from '../utils/times';

export const BACKUP_INTERVAL_MS = DAY_MS;
// Twelve retries a day leave part of the server's upload quota to the user.
export const RETRY_INTERVAL_MS = 2 * HOUR_MS;
const ATTENTION_DELAY_MS = 7 * DAY_MS;
export const REMINDER_DELAY_MS = 30 * DAY_MS;
export const REMINDER_REPEAT_MS = 14 * DAY_MS;

export const MAX_METERED_SIZE_MB = 5;
export const MAX_METERED_BYTE_COUNT = MAX_METERED_SIZE_MB * 2 ** 20;

const MAX_CLOCK_SKEW_MS = DAY_MS;

/** Why an automatic backup did not happen. */
export const DeferralCause = Object.freeze({
  UNKNOWN_BACKUP: 'unknownBackup',
  LARGER_BACKUP: 'largerBackup',
  STATUS_LOST: 'statusLost',
  OFFLINE: 'offline',
  METERED: 'metered',
  ERROR: 'error',
});

export const isConflictCause = cause =>
  cause === DeferralCause.UNKNOWN_BACKUP ||
  cause === DeferralCause.LARGER_BACKUP ||
  cause === DeferralCause.STATUS_LOST;

export const isFutureTime = (time, currentTime) =>
  time - currentTime > MAX_CLOCK_SKEW_MS;

/** A `startTime` from a clock that was ahead has an unknown age, and counts as elapsed. */
export const hasElapsed = (startTime, durationMs, currentTime) =>
  currentTime - startTime >= durationMs || isFutureTime(startTime, currentTime);

/** Whether replacing the cloud backup `info` (nullable) with data of `counts` could lose anything. */
export const needsOverwriteConfirmation = ({ info, counts, isKnown }) =>
  info !== null &&
  (!isKnown ||
    counts.ratingCount < info.ratingCount ||
    counts.noteCount < info.noteCount);

/** A `deferral` (nullable) for the connection ends as soon as that improves. */
export const isRetryDue = (deferral, connectionType, currentTime) =>
  deferral === null ||
  (deferral.cause === DeferralCause.OFFLINE && connectionType !== 'none') ||
  (deferral.cause === DeferralCause.METERED &&
    connectionType === 'unmetered') ||
  hasElapsed(deferral.lastAttemptAt, RETRY_INTERVAL_MS, currentTime);

export const needsAttention = deferral =>
  deferral.hasConflict ||
  deferral.lastAttemptAt - deferral.firstAttemptAt >= ATTENTION_DELAY_MS;
