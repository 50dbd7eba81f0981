import { CloudError, CloudErrorCode } from './CloudError';

const CODE_BY_AUTH_CODE = {
  'auth/email-already-in-use': CloudErrorCode.EMAIL_IN_USE,
  'auth/internal-error': CloudErrorCode.SERVER_ERROR,
  'auth/invalid-credential': CloudErrorCode.WRONG_CREDENTIALS,
  'auth/invalid-email': CloudErrorCode.INVALID_EMAIL,
  'auth/invalid-refresh-token': CloudErrorCode.SESSION_ENDED,
  'auth/invalid-user-token': CloudErrorCode.SESSION_ENDED,
  'auth/missing-email': CloudErrorCode.INVALID_EMAIL,
  'auth/missing-password': CloudErrorCode.WRONG_CREDENTIALS,
  'auth/password-does-not-meet-requirements': CloudErrorCode.WEAK_PASSWORD,
  'auth/too-many-requests': CloudErrorCode.TOO_MANY_ATTEMPTS,
  'auth/user-disabled': CloudErrorCode.ACCOUNT_DISABLED,
  'auth/user-mismatch': CloudErrorCode.SESSION_ENDED,
  'auth/user-not-found': CloudErrorCode.WRONG_CREDENTIALS,
  'auth/user-token-expired': CloudErrorCode.SESSION_ENDED,
  'auth/weak-password': CloudErrorCode.WEAK_PASSWORD,
  'auth/wrong-password': CloudErrorCode.WRONG_CREDENTIALS,
};

// How fetch rejects in React Native, Chromium and Node.
const FETCH_FAILURE_PATTERN = /^TypeError: .*(network request|fetch)/i;

function getCloudErrorCode({ code, customData }, knownAuthCodes) {
  if (code === 'auth/network-request-failed') {
    // Firebase also uses this code for a response that it cannot parse, such as
    // a 503 page. `customData.message` is the error that it caught.
    const cause = customData?.message;
    return !cause || FETCH_FAILURE_PATTERN.test(cause)
      ? CloudErrorCode.OFFLINE
      : CloudErrorCode.SERVER_ERROR;
  }
  // Firebase turns the text of any other server failure into a code of its own.
  const defaultCode = knownAuthCodes.includes(code)
    ? CloudErrorCode.REFUSED
    : CloudErrorCode.SERVER_ERROR;
  return CODE_BY_AUTH_CODE[code] ?? defaultCode;
}

/** Converts an error of the Firebase Auth `sdk` to a CloudError; returns others unchanged. */
export function convertAuthError(error, sdk) {
  if (!String(error.code).startsWith('auth/')) {
    return error;
  }
  const code = getCloudErrorCode(error, Object.values(sdk.AuthErrorCodes));
  return new CloudError(code, error.message, error);
}
