import { MINUTE_MS } from '../../utils/times';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_ATTEMPT_COUNT = 5;
export const LOCKOUT_DURATION_MS = MINUTE_MS;
export const UNLOCK_DURATION_MS = 5 * MINUTE_MS;

const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

export const isValidPin = pin =>
  typeof pin === 'string' && PIN_PATTERN.test(pin);

/**
 * `unlockedAt` and `now` are `{ time, monotonicTime }`. Either clock expires
 * the unlock, so one that was set back or paused cannot extend it.
 */
export const isUnlockExpired = (unlockedAt, now) =>
  Math.max(
    now.time - unlockedAt.time,
    now.monotonicTime - unlockedAt.monotonicTime,
  ) >= UNLOCK_DURATION_MS;
