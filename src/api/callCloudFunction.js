import * as v from 'valibot';
import {
  CloudError,
  CloudErrorCode,
  getStatusErrorCode,
  rethrowWithCode,
} from './CloudError';

const CODE_BY_SERVER_CODE = new Map([
  ['conflict', CloudErrorCode.CONFLICT],
  ['no-backup', CloudErrorCode.NO_BACKUP],
  ['quota-exceeded', CloudErrorCode.QUOTA_EXCEEDED],
  ['too-large', CloudErrorCode.TOO_LARGE],
  // A refreshed token was refused too, as after a password reset.
  ['unauthenticated', CloudErrorCode.SESSION_ENDED],
]);

async function parseResponse(response, resultSchema) {
  // A proxy or the hosting platform can answer with HTML.
  const body = await response.json().catch(() => null);
  if (!response.ok) {
    const { code, message = 'no message' } = body?.error ?? {};
    throw new CloudError(
      CODE_BY_SERVER_CODE.get(code) ?? getStatusErrorCode(response.status),
      `function returned status ${response.status}: ${message}`,
    );
  }
  const { success, output, issues } = v.safeParse(resultSchema, body);
  if (!success) {
    throw new CloudError(
      CloudErrorCode.SERVER_ERROR,
      `function returned an invalid body: ${v.summarize(issues)}`,
    );
  }
  return output;
}

/** POSTs `body` with the ID token of `user` and returns the validated result. */
export async function callCloudFunction({
  url,
  user,
  body,
  resultSchema,
  signal,
}) {
  async function sendRequest({ forceRefresh }) {
    const idToken = await user.getIdToken(forceRefresh);
    return fetch(url, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${idToken}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
      signal,
    }).catch(rethrowWithCode(CloudErrorCode.OFFLINE));
  }

  let response = await sendRequest({ forceRefresh: false });
  // Firebase computes expiry from the device clock, so its cached token can be stale.
  if (response.status === 401) {
    response = await sendRequest({ forceRefresh: true });
  }
  return parseResponse(response, resultSchema);
}
