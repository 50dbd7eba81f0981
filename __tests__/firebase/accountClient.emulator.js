import { setTimeout as delay } from 'node:timers/promises';
import { completePasswordReset } from '../../dev/firebase/completePasswordReset';
import { TEST_LOGIN } from '../../dev/firebase/testLogin';
import { REQUEST_TIMEOUT_MS } from '../../src/api/authSession';
import {
  createDevice,
  createLogin,
  createSignedInDevice,
  createUpload,
  expectErrorCode,
} from './support/devices';
import {
  deferNextFetch,
  disconnectNetwork,
  mockNextResponse,
} from './support/interceptFetch';

// Resolves once Firebase has stored a user and the microtasks after it have run.
async function waitForSessionWrite(sessionStorage) {
  const { set } = sessionStorage;
  await new Promise(resolve => {
    jest.spyOn(sessionStorage, 'set').mockImplementation((key, value) => {
      set(key, value);
      resolve();
    });
  });
  await delay(0);
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('signing in', () => {
  it('accepts the test login with surrounding spaces and capitals', async () => {
    const { accountClient } = createDevice();
    await accountClient.signIn({
      ...TEST_LOGIN,
      email: ` ${TEST_LOGIN.email.toUpperCase()} `,
    });
    expect(accountClient.getAccount().email).toBe(TEST_LOGIN.email);
  });

  it('survives a restart, also one without a network', async () => {
    const { account, sessionStorage } = await createSignedInDevice();
    // Firebase leaves its own timeout running after a failed request.
    jest.useFakeTimers();
    const fetchSpy = disconnectNetwork();
    const { accountClient, backupClient } = createDevice({ sessionStorage });

    await expectErrorCode(backupClient.readBackupInfo(), 'offline');
    fetchSpy.mockRestore();

    expect(accountClient.getAccount()).toEqual(account);
    expect(await backupClient.readBackupInfo()).toBeNull();
  });

  it.each([
    ['createAccount', 'email-in-use', TEST_LOGIN],
    ['createAccount', 'invalid-email', { ...TEST_LOGIN, email: 'listener' }],
    ['createAccount', 'weak-password', { ...createLogin(), password: '123' }],
    ['signIn', 'wrong-credentials', { ...TEST_LOGIN, password: 'incorrect' }],
    ['signIn', 'wrong-credentials', createLogin()],
  ])(
    '%s reports %s and stores nothing',
    async (method, expectedCode, login) => {
      const { accountClient, sessionStorage } = createDevice();
      await expectErrorCode(accountClient[method](login), expectedCode);
      expect(sessionStorage.getAllKeys()).toEqual([]);
    },
  );

  it.each([
    '',
    '<html>Failed to fetch from the network</html>',
    '{}',
    '{"error":{"code":503,"message":"The service is currently unavailable."}}',
  ])('reports status 503 with body %j as a server error', async body => {
    mockNextResponse(503, body);
    await expectErrorCode(
      createDevice().accountClient.signIn(TEST_LOGIN),
      'server-error',
    );
  });

  it('times out, and discards a response that arrives later', async () => {
    const { accountClient, sessionStorage } = createDevice();
    const request = deferNextFetch();
    jest.useFakeTimers();

    const result = accountClient.signIn(TEST_LOGIN);
    await request.started;
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    await expectErrorCode(result, 'timeout');
    request.release();
    await waitForSessionWrite(sessionStorage);

    expect(sessionStorage.getAllKeys()).toEqual([]);
  });
});

describe('a failed start-up request', () => {
  async function launchDuringOutage(sessionStorage) {
    const device = createDevice({ sessionStorage });
    const body = '{"error":{"code":503,"message":"UNAVAILABLE"}}';
    mockNextResponse(503, body);
    mockNextResponse(503, body);
    await expectErrorCode(device.backupClient.readBackupInfo(), 'server-error');
    return device;
  }

  it('keeps the session after a 503, in that launch and the next', async () => {
    const { sessionStorage } = await createSignedInDevice();

    const { backupClient } = await launchDuringOutage(sessionStorage);

    const generation = await backupClient.uploadBackup(createUpload());
    expect(
      await createDevice({ sessionStorage }).backupClient.readBackupInfo(),
    ).toMatchObject({ generation });
  });

  it('ends the session once the account is deleted', async () => {
    const { login, sessionStorage } = await createSignedInDevice();
    const otherDevice = createDevice();
    await otherDevice.accountClient.signIn(login);
    const { accountClient } = await launchDuringOutage(
      otherDevice.sessionStorage,
    );

    await accountClient.deleteAccount(login.password);

    await expectErrorCode(
      createDevice({ sessionStorage }).backupClient.readBackupInfo(),
      'session-ended',
    );
    expect(sessionStorage.getAllKeys()).toEqual([]);
  });

  it('ends the session after a password reset', async () => {
    const { accountClient, login, sessionStorage } =
      await createSignedInDevice();
    // Tokens are revoked with a resolution of one second.
    await delay(1100);
    await accountClient.sendPasswordReset(login.email);
    await completePasswordReset(login.email, 'new-password');

    await expectErrorCode(
      createDevice({ sessionStorage }).backupClient.readBackupInfo(),
      'session-ended',
    );
  });
});

describe('signing out', () => {
  it('removes the stored session at once, without a request', async () => {
    const { accountClient, backupClient, sessionStorage } =
      await createSignedInDevice();
    const fetchSpy = disconnectNetwork();

    accountClient.signOut();

    expect(sessionStorage.getAllKeys()).toEqual([]);
    await expectErrorCode(backupClient.downloadBackup(), 'signed-out');
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('is not undone by a pending start-up request', async () => {
    const { sessionStorage } = await createSignedInDevice();
    const { accountClient, backupClient } = createDevice({ sessionStorage });
    const request = deferNextFetch();
    const result = backupClient.readBackupInfo();
    await request.started;

    accountClient.signOut();
    request.release();

    await expectErrorCode(result, 'signed-out');
    await delay(0);
    expect(sessionStorage.getAllKeys()).toEqual([]);
  });

  it('is not undone by a pending sign-in', async () => {
    const { accountClient, sessionStorage } = createDevice();
    const result = accountClient.signIn(TEST_LOGIN);

    accountClient.signOut();

    await expectErrorCode(result, 'signed-out');
    expect(sessionStorage.getAllKeys()).toEqual([]);
  });

  it("gives the next account no access to the previous one's backup", async () => {
    const { accountClient, backupClient } = await createSignedInDevice();
    await backupClient.uploadBackup(createUpload());

    accountClient.signOut();
    await accountClient.createAccount(createLogin());

    expect(await backupClient.readBackupInfo()).toBeNull();
  });
});

describe('sendPasswordReset', () => {
  it('sends a code that sets a new password', async () => {
    const { account } = await createSignedInDevice();
    const { accountClient } = createDevice();
    const { email } = account;

    await accountClient.sendPasswordReset(email);
    await completePasswordReset(email, 'new-password');

    expect(
      await accountClient.signIn({ email, password: 'new-password' }),
    ).toEqual(account);
  });

  it('does not reveal that an email has no account', async () => {
    const result = createDevice().accountClient.sendPasswordReset(
      createLogin().email,
    );
    await expect(result).resolves.toBeUndefined();
  });
});

describe('deleteAccount', () => {
  it('keeps the session and the backup after a wrong password', async () => {
    const { accountClient, backupClient } = await createSignedInDevice();
    const generation = await backupClient.uploadBackup(createUpload());

    await expectErrorCode(
      accountClient.deleteAccount('incorrect'),
      'wrong-credentials',
    );

    expect(await backupClient.readBackupInfo()).toMatchObject({ generation });
  });

  it('deletes the login and ends the session on every device', async () => {
    const { accountClient, login, sessionStorage } =
      await createSignedInDevice();
    const otherDevice = createDevice();
    await otherDevice.accountClient.signIn(login);

    await accountClient.deleteAccount(login.password);

    expect(sessionStorage.getAllKeys()).toEqual([]);
    await expectErrorCode(accountClient.signIn(login), 'wrong-credentials');
    await expectErrorCode(
      otherDevice.backupClient.readBackupInfo(),
      'session-ended',
    );
    expect(otherDevice.sessionStorage.getAllKeys()).toEqual([]);
  });
});
