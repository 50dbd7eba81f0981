import { CloudError, CloudErrorCode } from './CloudError';

const CODE_BY_AUTH_CODE = {
  'auth/email-already-in-use': CloudErrorCode.EMAIL_IN_USE,
  'auth/internal-error': CloudErrorCode.SERVER_ERROR,
  'auth/invalid-credential': CloudErrorCode.WRONG_CREDENTIALS,
  'auth/invalid-email': CloudErrorCode.INVALID_EMAIL,
  'auth/invalid-refresh-token': CloudErrorCode.SIGNED_OUT,
  'auth/invalid-user-token': CloudErrorCode.SIGNED_OUT,
  'auth/missing-email': CloudErrorCode.INVALID_EMAIL,
  'auth/missing-password': CloudErrorCode.WRONG_CREDENTIALS,
  'auth/network-request-failed': CloudErrorCode.OFFLINE,
  'auth/password-does-not-meet-requirements': CloudErrorCode.WEAK_PASSWORD,
  'auth/too-many-requests': CloudErrorCode.TOO_MANY_ATTEMPTS,
  'auth/user-disabled': CloudErrorCode.ACCOUNT_DISABLED,
  'auth/user-mismatch': CloudErrorCode.SIGNED_OUT,
  'auth/user-not-found': CloudErrorCode.WRONG_CREDENTIALS,
  'auth/user-token-expired': CloudErrorCode.SIGNED_OUT,
  'auth/weak-password': CloudErrorCode.WEAK_PASSWORD,
  'auth/wrong-password': CloudErrorCode.WRONG_CREDENTIALS,
};

/** Converts a Firebase Auth error to a CloudError; returns others unchanged. */
export function convertAuthError(error) {
  if (!String(error.code).startsWith('auth/')) {
    return error;
  }
  const code = CODE_BY_AUTH_CODE[error.code] ?? CloudErrorCode.REFUSED;
  return new CloudError(code, error.message, error);
}
