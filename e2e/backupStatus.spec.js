import {
  API_KEY,
  AUTH_URL,
  FUNCTIONS_URL,
} from '../dev/firebase/backendConfig';
import { completePasswordReset } from '../dev/firebase/completePasswordReset';
import { requestIdToken } from '../dev/firebase/requestIdToken';
import {
  expect,
  getVisibleText,
  openApp,
  pressButton,
  selectTab,
  test,
} from './support';
import { saveBackupFile } from './support/backup';
import {
  backUpToCloud,
  createAccount,
  openSettings,
  PASSWORD,
  submitLogin,
} from './support/cloud';
import { enableLock } from './support/lock';

const UNAVAILABLE_RESPONSE = {
  status: 503,
  headers: { 'access-control-allow-origin': '*' },
  body: '<html>Service Unavailable</html>',
};

let email;

test.beforeEach(async ({ allowConsoleError, cloudBackend, page }) => {
  await cloudBackend.ready;
  allowConsoleError(/status of (400|401|503)/);
  await openApp(page);
  email = await createAccount(page);
  await backUpToCloud(page);
  await page.getByText('Your cloud backup', { exact: true }).waitFor();
  await pressButton(page, 'Back');
});

/** Calls the Auth endpoint `accounts:<method>` as another phone would. */
const callAuthEndpoint = (request, method, data) =>
  request.post(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=${API_KEY}`,
    { data, failOnStatusCode: true },
  );

test('cancels a hanging backup, and reports a failure outside Settings', async ({
  page,
}) => {
  const heldRoutes = [];
  await page.route(`${FUNCTIONS_URL}/**`, route => heldRoutes.push(route));

  await pressButton(page, 'Back up now');
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await pressButton(page, 'Cancel');
  expect((await saveBackupFile(page)).format).toBe('verso-backup');

  await pressButton(page, 'Back up now');
  await selectTab(page, 'Playlists');
  await Promise.all(
    heldRoutes.map(route => route.fulfill(UNAVAILABLE_RESPONSE)),
  );
  await expect(
    getVisibleText(
      page,
      /signed out of cloud storage\s+The server had a problem/,
    ),
  ).toBeVisible();
});

test('leads to a sign-in after a password reset, and names a 503', async ({
  page,
  request,
}) => {
  const password = 'new-password';
  // Tokens are revoked with a resolution of one second.
  await page.waitForTimeout(1000);
  await callAuthEndpoint(request, 'sendOobCode', {
    requestType: 'PASSWORD_RESET',
    email,
  });
  await completePasswordReset(email, password);

  await pressButton(page, 'Back up now');
  await expect(page.getByRole('alert')).toContainText('Sign in again');
  await pressButton(page, 'Sign in');
  await page.route(
    /signInWithPassword/,
    route => route.fulfill(UNAVAILABLE_RESPONSE),
    { times: 1 },
  );
  await submitLogin(page, 'Sign in', email, password);
  await expect(page.getByRole('alert')).toContainText(
    'The server had a problem',
  );

  await pressButton(page, 'Sign in');
  await backUpToCloud(page);
});

test('names no backup of an account that another phone deleted', async ({
  page,
  request,
}) => {
  await enableLock(page);
  await selectTab(page, 'Rankings');
  await pressButton(page, 'Forgot PIN');
  await expect(page.getByText(/^Cloud backup: /)).toBeVisible();
  await pressButton(page, 'Cancel');

  const { idToken } = await requestIdToken('signInWithPassword', {
    email,
    password: PASSWORD,
  });
  await callAuthEndpoint(request, 'delete', { idToken });

  await pressButton(page, 'Forgot PIN');
  await expect(
    page.getByText('No cloud backup can be confirmed').last(),
  ).toBeVisible();
  await pressButton(page, 'Cancel');
  await openSettings(page);
  await expect(page.getByText('Sign in to check')).toBeVisible();
});
