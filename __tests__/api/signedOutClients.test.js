import { createFakeFileSystem } from '../../dev/fakeFileSystem';
import { createCloudClients } from '../../src/api/cloudClients';
import {
  createDevice,
  createLogin,
  createUpload,
  expectErrorCode,
} from '../firebase/support/devices';
import { disconnectNetwork } from '../firebase/support/interceptFetch';

const isFirebaseLoaded = () => require.resolve('firebase/app') in require.cache;

const startAuthenticatedCalls = ({ accountClient, backupClient }) => [
  accountClient.deleteAccount('password'),
  backupClient.readBackupInfo(),
  backupClient.uploadBackup(createUpload()),
  backupClient.downloadBackup(),
];

let fetchSpy;

beforeEach(() => {
  // Firebase leaves its own timeout running after a failed request.
  jest.useFakeTimers();
  fetchSpy = disconnectNetwork();
});

afterEach(() => {
  fetchSpy.mockRestore();
  jest.resetModules();
});

it('loads Firebase and uses the network only from the first sign-in', async () => {
  const device = createDevice();

  expect(device.accountClient.getAccount()).toBeNull();
  device.accountClient.signOut();
  await Promise.all(
    startAuthenticatedCalls(device).map(call =>
      expectErrorCode(call, 'signed-out'),
    ),
  );
  expect(fetchSpy).not.toHaveBeenCalled();
  expect(isFirebaseLoaded()).toBe(false);

  await expectErrorCode(device.accountClient.signIn(createLogin()), 'offline');
  expect(isFirebaseLoaded()).toBe(true);
});

it('reports not-configured when the cloud service is null', async () => {
  const clients = createCloudClients({
    cloud: null,
    fileSystem: createFakeFileSystem(),
  });
  const { accountClient } = clients;
  const login = createLogin();

  expect(accountClient.getAccount()).toBeNull();
  expect(accountClient.signOut).not.toThrow();
  await Promise.all(
    [
      accountClient.createAccount(login),
      accountClient.signIn(login),
      accountClient.sendPasswordReset(login.email),
      ...startAuthenticatedCalls(clients),
    ].map(call => expectErrorCode(call, 'not-configured')),
  );
  expect(isFirebaseLoaded()).toBe(false);
});
