import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { firebaseConfig } from './firebase.config';
import { addUncaughtErrorListener } from './src/platform/addUncaughtErrorListener';
import { createAudioRoute } from './src/platform/createAudioRoute';
import { createBackgroundTasks } from './src/platform/createBackgroundTasks';
import { createClock } from './src/platform/createClock';
import { createCloud } from './src/platform/createCloud';
import { createNetwork } from './src/platform/createNetwork';
import { createRandom } from './src/platform/createRandom';
import { createSecureStorage } from './src/platform/createSecureStorage';
import { createSharing } from './src/platform/createSharing';
import { createFileSystem } from './src/platform/fileSystem/createFileSystem';
import { createMediaLibrary } from './src/platform/mediaLibrary/createMediaLibrary';
import { openMmkvFile } from './src/platform/openMmkvFile';
import { createTrackPlayer } from './src/playback/createTrackPlayer';
import { openStorageFiles } from './src/storage/keys';
import { createAppStore } from './src/store/createAppStore';
import { logError } from './src/store/errorLog/errorLog';
import { startPlayback } from './src/store/playback/startPlayback';

const services = {
  ...openStorageFiles(openMmkvFile),
  audioRoute: createAudioRoute(),
  backgroundTasks: createBackgroundTasks(),
  clock: createClock(),
  cloud: createCloud(firebaseConfig),
  fileSystem: createFileSystem(),
  mediaLibrary: createMediaLibrary(),
  network: createNetwork(),
  random: createRandom(),
  secureStorage: createSecureStorage(),
  sharing: createSharing(),
  trackPlayer: createTrackPlayer(),
};
addUncaughtErrorListener(error => logError(services, 'uncaught', error));
const store = createAppStore(services);

function Root() {
  return <App store={store} services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

// These listeners replace a playback service: the patched player starts no headless task.
store.dispatch(startPlayback());
