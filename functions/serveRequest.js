const logger = require('firebase-functions/logger');
const { RequestError } = require('./RequestError');

// Any other failure of verifyIdToken is the server's, and must not tell the
// app that its session has ended.
const INVALID_TOKEN_CODES = new Set([
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
]);

async function verifyBearerToken(auth, authorization = '') {
  const idToken = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!idToken) {
    throw new RequestError(
      'unauthenticated',
      'Authorization header must be "Bearer <ID token>"',
    );
  }
  try {
    const checkRevoked = true;
    return await auth.verifyIdToken(idToken, checkRevoked);
  } catch (error) {
    throw INVALID_TOKEN_CODES.has(error.code)
      ? new RequestError('unauthenticated', `ID token rejected: ${error.code}`)
      : error;
  }
}

function sendError(response, { status, code, message }) {
  response.status(status).json({ error: { code, message } });
}

/** Authenticates a POST and sends the result of `handler` as JSON. */
async function serveRequest({ clients, handler, request, response }) {
  const { method, headers, body } = request;
  response.set('Cache-Control', 'no-store');
  try {
    if (method !== 'POST') {
      response.set('Allow', 'POST');
      throw new RequestError(
        'method-not-allowed',
        `method must be POST, received ${method}`,
      );
    }
    const token = await verifyBearerToken(clients.auth, headers.authorization);
    response.json(await handler(clients, token, body));
  } catch (error) {
    if (error instanceof RequestError) {
      sendError(response, error);
    } else {
      logger.error(error);
      sendError(response, new RequestError('internal', 'internal error'));
    }
  }
}

module.exports = { serveRequest };
