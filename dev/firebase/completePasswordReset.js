const { API_KEY, AUTH_URL, PROJECT_ID } = require('./backendConfig');

/** Sets `newPassword` with the reset code that the Auth emulator holds for `email`. */
async function completePasswordReset(email, newPassword) {
  const response = await fetch(
    `${AUTH_URL}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const { oobCode } = (await response.json()).oobCodes.find(
    entry => entry.email === email,
  );
  await fetch(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:resetPassword?key=${API_KEY}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ oobCode, newPassword }),
    },
  );
}

module.exports = { completePasswordReset };
