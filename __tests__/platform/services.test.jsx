import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { MMKV } from 'react-native-mmkv';
import { createAudioRoute } from '../../src/platform/createAudioRoute';
import { createClock } from '../../src/platform/createClock';
import { installFileModule } from './support/fakeFileModule';

jest.mock('react-native-mmkv', () => {
  const library = jest.requireActual('react-native-mmkv');
  return { MMKV: jest.fn(options => new library.MMKV(options)) };
});
const mockLoadAuth = jest.fn(() => ({
  getReactNativePersistence: storage => ({ storage }),
  initializeAuth: (app, { persistence }) => ({ app, persistence }),
}));
jest.mock('firebase/auth', () => mockLoadAuth());

const { nativeModule: fileModule } = installFileModule();

it('calls an audio connect listener until it is removed', () => {
  const nativeModule = { addListener: jest.fn(), removeListeners: jest.fn() };
  NativeModules.VersoAudioRoute = nativeModule;
  const listener = jest.fn();

  const removeListener = createAudioRoute().addConnectListener(listener);
  DeviceEventEmitter.emit('audioRouteConnected', null);
  removeListener();
  DeviceEventEmitter.emit('audioRouteConnected', null);

  expect(listener.mock.calls).toEqual([[]]);
  expect(nativeModule.addListener).toHaveBeenCalledWith('audioRouteConnected');
});

it('keeps the monotonic time independent of the wall clock', () => {
  NativeModules.VersoClock = { getMonotonicTime: () => 5000 };
  const clock = createClock();
  jest.spyOn(Date, 'now').mockReturnValueOnce(42);

  expect([clock.getTime(), clock.getMonotonicTime()]).toEqual([42, 5000]);
});

it('takes random bytes from the native generator', () => {
  // Hermes has no `crypto` global.
  delete globalThis.crypto;
  globalThis.RN$Bridgeless = true;
  NativeModules.RNGetRandomValues = {
    getRandomBase64: byteCount => Buffer.alloc(byteCount, 7).toString('base64'),
  };
  const { createRandom } = require('../../src/platform/createRandom');

  const bytes = createRandom().getRandomBytes(3);
  delete globalThis.RN$Bridgeless;

  expect(bytes).toEqual(Uint8Array.of(7, 7, 7));
});

it('keeps the tables outside Documents on iOS, and never compacts on a memory warning', () => {
  const { openMmkvFile } = require('../../src/platform/openMmkvFile');

  openMmkvFile('verso');

  expect(MMKV).toHaveBeenLastCalledWith({
    id: 'verso',
    path: `${fileModule.RNFSLibraryDirectoryPath}/mmkv`,
  });
  expect(AppState.addEventListener).not.toHaveBeenCalled();
});

it.each([
  ['active', 0],
  ['background', 1],
])(
  'flushes a commit once while the app is %s',
  (appState, expectedImmediateCount) => {
    const { openMmkvFile } = require('../../src/platform/openMmkvFile');
    jest.useFakeTimers();
    AppState.currentState = appState;
    const storage = openMmkvFile(appState);
    const flushSpy = jest.spyOn(storage, 'flush');

    storage.set('tracks/0/1', '{}');
    storage.set('manifest', '{}');

    expect(flushSpy).toHaveBeenCalledTimes(expectedImmediateCount);
    jest.runAllTimers();
    expect(flushSpy).toHaveBeenCalledTimes(1);
    jest.useRealTimers();
  },
);

describe('secure storage', () => {
  const entries = new Map();
  const keychain = {
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => entries.get(service) ?? false,
    ),
    setGenericPasswordForOptions: jest.fn(async (options, username, password) =>
      entries.set(options.service, { ...options, password }),
    ),
    resetGenericPasswordForOptions: async ({ service }) =>
      entries.delete(service),
  };
  NativeModules.RNKeychainManager = keychain;
  const storage =
    require('../../src/platform/createSecureStorage').createSecureStorage();

  it('stores each key as an entry that stays on this device', async () => {
    await storage.setItem('pin', 'hash');
    await storage.setItem('other', 'value');
    await storage.removeItem('other');

    expect(await storage.getItem('pin')).toBe('hash');
    expect(await storage.getItem('other')).toBeNull();
    expect([...entries.values()]).toMatchObject([
      { accessible: expect.stringMatching(/ThisDeviceOnly$/) },
    ]);
  });

  it('rejects on a failed read or write', async () => {
    keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
      new Error('keystore'),
    );
    keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

    await expect(storage.getItem('pin')).rejects.toThrow('keystore');
    await expect(storage.setItem('pin', 'hash')).rejects.toThrow("key 'pin'");
  });
});

describe('cloud', () => {
  const { createCloud } = require('../../src/platform/createCloud');
  const firebaseOptions = { apiKey: 'key', projectId: 'demo', appId: 'app' };
  const config = { firebaseOptions, functionsUrl: 'https://functions.invalid' };

  it.each([
    { functionsUrl: '' },
    { firebaseOptions: { ...firebaseOptions, apiKey: '' } },
  ])('is null with %j', overrides => {
    expect(createCloud({ ...config, ...overrides })).toBeNull();
  });

  it('loads firebase/auth on demand, with the session outside backups', async () => {
    const mkdir = jest.spyOn(fileModule, 'mkdir');
    const cloud = createCloud(config);
    expect(cloud).toMatchObject(config);
    expect(mockLoadAuth).not.toHaveBeenCalled();

    const { storage } = cloud.createAuth({}).persistence;
    await storage.setItem('user', 'token');

    const [{ path }] = MMKV.mock.lastCall;
    expect(path).toBe(`${fileModule.RNFSLibraryDirectoryPath}/private/session`);
    expect(mkdir).toHaveBeenCalledWith(path, {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(cloud.sessionStorage.getString('user')).toBe('token');
    await storage.removeItem('user');
    expect(await storage.getItem('user')).toBeNull();
  });
});
