const { API_KEY, AUTH_URL } = require('./backendConfig');

/**
 * Calls `signUp` or `signInWithPassword` on the Auth emulator's REST API.
 * Resolves to `{ uid, idToken }`.
 */
async function requestIdToken(operation, { email, password }, signal) {
  const response = await fetch(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:${operation}?key=${API_KEY}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
      signal,
    },
  );
  const { localId, idToken, error } = await response.json();
  if (error) {
    throw new Error(`${operation} failed for ${email}: ${error.message}`);
  }
  return { uid: localId, idToken };
}

module.exports = { requestIdToken };
