const { deleteAllBackupVersions } = require('./backupObjects');
const { RequestError } = require('./RequestError');
const { deleteUploadQuota } = require('./uploadQuota');

const MAX_SIGN_IN_AGE_SEC = 5 * 60;

/** Serves deleteAccount: every backup version, the quota and the Auth user. */
async function handleDeleteAccount(clients, token) {
  const signInAgeSec = clients.clock.getTime() / 1000 - token.auth_time;
  if (signInAgeSec > MAX_SIGN_IN_AGE_SEC) {
    throw new RequestError(
      'recent-sign-in-required',
      `auth_time must be within the last ${MAX_SIGN_IN_AGE_SEC} seconds`,
    );
  }
  await deleteAllBackupVersions(clients, token.uid);
  await deleteUploadQuota(clients, token.uid);
  // Last, so that the user can still sign in and retry after a failure above.
  await clients.auth.deleteUser(token.uid);
  return {};
}

module.exports = { handleDeleteAccount };
