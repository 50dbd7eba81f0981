import { UserError } from '../../lib/errors';
import { selectIsLocked } from './lockSlice';

/** The result of a protected selector while the app is locked. */
export const LOCKED = Object.freeze({ isLocked: true });

export class LockedError extends UserError {
  name = 'LockedError';

  constructor() {
    super('Enter your PIN first.');
  }
}

export function protectSelector(selector) {
  return (state, ...parameters) =>
    selectIsLocked(state) ? LOCKED : selector(state, ...parameters);
}

export function assertUnlocked(state) {
  if (selectIsLocked(state)) {
    throw new LockedError();
  }
}
