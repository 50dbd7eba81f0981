const { AUTH_URL, PROJECT_ID } = require('../firebase/backendConfig');

const MAX_SIGN_UP_DURATION_MS = 500;

async function callAdminEndpoint(operation, body) {
  const response = await fetch(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:${operation}`,
    {
      method: 'POST',
      headers: {
        authorization: 'Bearer owner',
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
    },
  );
  return response.json();
}

// At sign-up the Auth emulator reads the clock for `createdAt`, then again for
// `validSince`. If a second ends in between, the first token is already revoked.
async function repairValidSince(idToken) {
  const { sub: localId } = JSON.parse(
    Buffer.from(idToken.split('.')[1], 'base64url'),
  );
  const { users } = await callAdminEndpoint('lookup', { localId: [localId] });
  const [{ createdAt, passwordUpdatedAt }] = users;
  if (passwordUpdatedAt - createdAt < MAX_SIGN_UP_DURATION_MS) {
    const validSince = String(Math.floor(createdAt / 1000));
    await callAdminEndpoint('update', { localId, validSince });
  }
}

/** The Admin SDK's `auth`, without the emulator's spurious revocations. */
const createDevAuth = auth => ({
  deleteUser: uid => auth.deleteUser(uid),
  verifyIdToken: (idToken, checkRevoked) =>
    auth.verifyIdToken(idToken, checkRevoked).catch(async error => {
      if (error.code !== 'auth/id-token-revoked') {
        throw error;
      }
      await repairValidSince(idToken);
      return auth.verifyIdToken(idToken, checkRevoked);
    }),
});

module.exports = { createDevAuth };
