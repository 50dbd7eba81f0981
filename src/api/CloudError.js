export const CloudErrorCode = Object.freeze({
  NOT_CONFIGURED: 'not-configured',
  SIGNED_OUT: 'signed-out',
  SESSION_ENDED: 'session-ended',
  CANCELED: 'canceled',
  OFFLINE: 'offline',
  TIMEOUT: 'timeout',
  REFUSED: 'refused',
  SERVER_ERROR: 'server-error',

  INVALID_EMAIL: 'invalid-email',
  EMAIL_IN_USE: 'email-in-use',
  WEAK_PASSWORD: 'weak-password',
  WRONG_CREDENTIALS: 'wrong-credentials',
  TOO_MANY_ATTEMPTS: 'too-many-attempts',
  ACCOUNT_DISABLED: 'account-disabled',

  QUOTA_EXCEEDED: 'quota-exceeded',
  CONFLICT: 'conflict',
  NO_BACKUP: 'no-backup',
  TOO_LARGE: 'too-large',
  FILE_ERROR: 'file-error',
});

/** A failed cloud call. `message` is technical: map `code` to user text. */
export class CloudError extends Error {
  name = 'CloudError';

  constructor(code, message, cause) {
    super(message);
    this.code = code;
    this.cause = cause;
  }
}

/** Whether `error` means that the server no longer accepts the session. */
export const isSessionEndingError = error =>
  [CloudErrorCode.SESSION_ENDED, CloudErrorCode.ACCOUNT_DISABLED].includes(
    error.code,
  );

/** Returns a rejection handler that rethrows its error as a CloudError. */
export const rethrowWithCode = code => error => {
  throw new CloudError(code, error.message, error);
};

/** The code for an HTTP error `status` that has no more specific meaning. */
export const getStatusErrorCode = status =>
  status >= 500 ? CloudErrorCode.SERVER_ERROR : CloudErrorCode.REFUSED;
