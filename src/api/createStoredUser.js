import {
  CloudError,
  CloudErrorCode,
  getStatusErrorCode,
  rethrowWithCode,
} from './CloudError';

const CODE_BY_SERVER_MESSAGE = new Map([
  ['INVALID_REFRESH_TOKEN', CloudErrorCode.SESSION_ENDED],
  ['TOKEN_EXPIRED', CloudErrorCode.SESSION_ENDED],
  ['USER_DISABLED', CloudErrorCode.ACCOUNT_DISABLED],
  ['USER_NOT_FOUND', CloudErrorCode.SESSION_ENDED],
]);

const findRefreshToken = (sessionStorage, uid) =>
  sessionStorage
    .getAllKeys()
    .map(key => JSON.parse(sessionStorage.getString(key)))
    .find(record => record.uid === uid && record.stsTokenManager)
    ?.stsTokenManager.refreshToken;

async function requestIdToken({ firebaseOptions, tokenUrl }, refreshToken) {
  const response = await fetch(`${tokenUrl}?key=${firebaseOptions.apiKey}`, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
  }).catch(rethrowWithCode(CloudErrorCode.OFFLINE));
  const body = await response.json().catch(() => null);
  if (!body?.id_token) {
    throw new CloudError(
      CODE_BY_SERVER_MESSAGE.get(body?.error?.message) ??
        getStatusErrorCode(response.status),
      `the token endpoint returned status ${response.status} and no id_token`,
    );
  }
  return body.id_token;
}

/**
 * Returns `{ getIdToken }` for the stored record of `uid`, through Firebase Auth's
 * REST API. It serves a launch in which the SDK has discarded its own user.
 */
export function createStoredUser(cloud, uid) {
  const refreshToken = findRefreshToken(cloud.sessionStorage, uid);
  if (!refreshToken) {
    throw new CloudError(
      CloudErrorCode.SESSION_ENDED,
      'sessionStorage holds no refresh token for the account',
    );
  }
  return { getIdToken: () => requestIdToken(cloud, refreshToken) };
}
