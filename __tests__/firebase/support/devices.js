import { randomUUID } from 'node:crypto';
import { createFakeFileSystem } from '../../../dev/fakeFileSystem';
import { createDevCloud } from '../../../dev/firebase/createDevCloud';
import { createCloudClients } from '../../../src/api/cloudClients';

/** A unique login, since the emulators may be shared with `npm run dev`. */
export const createLogin = () => ({
  email: `${randomUUID()}@verso.test`,
  password: 'correct-password',
});

/** The cloud clients of one app launch. `cloudOptions` go to createDevCloud. */
export function createDevice(cloudOptions) {
  const cloud = createDevCloud(cloudOptions);
  const privateFiles = new Map();
  const fileSystem = createFakeFileSystem(privateFiles);
  return {
    ...createCloudClients({ cloud, fileSystem }),
    sessionStorage: cloud.sessionStorage,
    fileSystem,
    privateFiles,
  };
}

export async function createSignedInDevice(cloudOptions) {
  const device = createDevice(cloudOptions);
  const login = createLogin();
  const account = await device.accountClient.createAccount(login);
  return { ...device, account, login };
}

export const createUpload = overrides => ({
  chunks: ['{"format":', '"verso-backup"}'],
  expectedGeneration: null,
  ratingCount: 12,
  noteCount: 3,
  ...overrides,
});

export const expectErrorCode = (promise, code) =>
  expect(promise).rejects.toMatchObject({ name: 'CloudError', code });
