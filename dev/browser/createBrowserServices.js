import { createTrackPlayer } from '../../src/playback/createTrackPlayer';
import { openStorageFiles } from '../../src/storage/keys';
import { createFakeAudioRoute } from '../fakeAudioRoute';
import { createFakeBackgroundTasks } from '../fakeBackgroundTasks';
import { createFakeKeyValueStorage } from '../fakeKeyValueStorage';
import { createFakeNetwork } from '../fakeNetwork';
import { createFakeSecureStorage } from '../fakeSecureStorage';
import { createDevCloud } from '../firebase/createDevCloud';
import { createBrowserFileSystem } from './createBrowserFileSystem';
import { createBrowserMediaLibrary } from './createBrowserMediaLibrary';
import { createBrowserSharing } from './createBrowserSharing';

/** Returns the services of docs/services.md, persisted in `storage`. */
export function createBrowserServices({ storage, source, parameters }) {
  const openKeyValueStorage = name =>
    createFakeKeyValueStorage(storage.openMap(name));
  const fileSystem = createBrowserFileSystem(storage.openMap('privateFiles'));

  return {
    mediaLibrary: createBrowserMediaLibrary({
      source,
      isAccessDenied: parameters.get('permission') === 'denied',
      deviceSettings: storage.openMap('deviceSettings'),
    }),
    trackPlayer: createTrackPlayer(),
    audioRoute: createFakeAudioRoute(),
    // Format 1 stored its one file under this name.
    ...openStorageFiles(id =>
      openKeyValueStorage(id === 'verso' ? 'keyValueStorage' : id),
    ),
    secureStorage: createFakeSecureStorage(storage.openMap('secureStorage')),
    fileSystem,
    sharing: createBrowserSharing(fileSystem),
    cloud:
      parameters.get('cloud') === 'off'
        ? null
        : createDevCloud({
            sessionStorage: openKeyValueStorage('cloudSession'),
          }),
    network: createFakeNetwork(),
    backgroundTasks: createFakeBackgroundTasks(),
    clock: {
      getTime: () => Date.now(),
      getMonotonicTime: () => performance.now(),
    },
    random: {
      getRandomBytes: byteCount =>
        crypto.getRandomValues(new Uint8Array(byteCount)),
    },
  };
}
