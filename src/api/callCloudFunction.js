import * as v from 'valibot';
import {
  CloudError,
  CloudErrorCode,
  getStatusErrorCode,
  rethrowWithCode,
} from './CloudError';

// The server uses the same strings for these.
const FORWARDED_CODES = [
  CloudErrorCode.CONFLICT,
  CloudErrorCode.NO_BACKUP,
  CloudErrorCode.QUOTA_EXCEEDED,
  CloudErrorCode.TOO_LARGE,
];

async function parseResponse(response, resultSchema) {
  // A proxy or the hosting platform can answer with HTML.
  const body = await response.json().catch(() => null);
  if (!response.ok) {
    const { code, message = 'no message' } = body?.error ?? {};
    throw new CloudError(
      FORWARDED_CODES.includes(code)
        ? code
        : getStatusErrorCode(response.status),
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
  // Firebase judges expiry by the device clock, so its cached token can be stale.
  if (response.status === 401) {
    response = await sendRequest({ forceRefresh: true });
  }
  return parseResponse(response, resultSchema);
}
