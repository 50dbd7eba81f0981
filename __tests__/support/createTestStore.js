import { randomBytes } from 'node:crypto';
import { createFakeAudioRoute } from '../../dev/fakeAudioRoute';
import { createFakeBackgroundTasks } from '../../dev/fakeBackgroundTasks';
import { createFakeFileSystem } from '../../dev/fakeFileSystem';
import { createFakeKeyValueStorage } from '../../dev/fakeKeyValueStorage';
import { createFakeMediaLibrary } from '../../dev/fakeMediaLibrary';
import { createFakeNetwork } from '../../dev/fakeNetwork';
import { createFakeSecureStorage } from '../../dev/fakeSecureStorage';
import { createFakeSharing } from '../../dev/fakeSharing';
import { createFakeTrackPlayer } from '../../dev/fakeTrackPlayer';
import { openStorageFiles } from '../../src/storage/keys';
import { createAppStore } from '../../src/store/createAppStore';
import { scanLibrary } from '../../src/store/scan/thunks';
import { waitForHydration } from '../../src/store/storage/thunks';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const START_TIME = new Date(2027, 0, 7, 12).getTime();

function createFakeClock() {
  let time = START_TIME;
  let monotonicTime = 0;
  return {
    getTime: () => time,
    getMonotonicTime: () => monotonicTime,
    /** Changes the wall clock alone, as a user can. */
    setTime(newTime) {
      time = newTime;
    },
    advanceTime(durationMs) {
      time += durationMs;
      monotonicTime += durationMs;
    },
  };
}

/** jest.config.js runs the playback tests once for each `PLAYER_PLATFORM`. */
export const createTestTrackPlayer = () =>
  createFakeTrackPlayer({ platform: global.PLAYER_PLATFORM });

/** `records` defaults to the sample library; other options replace services. */
export function createTestServices({
  records,
  permission = 'granted',
  ...overrides
} = {}) {
  return {
    audioRoute: createFakeAudioRoute(),
    backgroundTasks: createFakeBackgroundTasks(),
    clock: createFakeClock(),
    cloud: null,
    fileSystem: createFakeFileSystem(),
    ...openStorageFiles(() => createFakeKeyValueStorage()),
    mediaLibrary: createFakeMediaLibrary({ records, permission }),
    network: createFakeNetwork(),
    random: {
      getRandomBytes: byteCount => Uint8Array.from(randomBytes(byteCount)),
    },
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
    trackPlayer: createTestTrackPlayer(),
    ...overrides,
  };
}

/** Opens a hydrated store on `services`, as a launch of the app does. */
export async function openStore(services) {
  const store = createAppStore(services);
  await store.dispatch(waitForHydration());
  return store;
}

/** Returns `{ store, services }` after a first scan. */
export async function createTestStore(options) {
  const services = createTestServices(options);
  const store = await openStore(services);
  await store.dispatch(scanLibrary());
  return { store, services };
}
