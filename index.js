import { AppRegistry } from 'react-native';
import * as trackPlayer from 'react-native-track-player';
import { App } from './App';
import { name as appName } from './app.json';
import { firebaseConfig } from './firebase.config';
import { addUncaughtErrorListener } from './src/platform/addUncaughtErrorListener';
import { createAudioRoute } from './src/platform/createAudioRoute';
import { createClock } from './src/platform/createClock';
import { createCloud } from './src/platform/createCloud';
import { createKeyValueStorage } from './src/platform/createKeyValueStorage';
import { createNetwork } from './src/platform/createNetwork';
import { createRandom } from './src/platform/createRandom';
import { createSecureStorage } from './src/platform/createSecureStorage';
import { createFileSystem } from './src/platform/fileSystem/createFileSystem';
import { createMediaLibrary } from './src/platform/mediaLibrary/createMediaLibrary';
import { createAppStore } from './src/store/createAppStore';
import { logError } from './src/store/errorLog/errorLog';
import { startPlayback } from './src/store/playback/startPlayback';

const services = {
  audioRoute: createAudioRoute(),
  clock: createClock(),
  cloud: createCloud(firebaseConfig),
  fileSystem: createFileSystem(),
  keyValueStorage: createKeyValueStorage(),
  mediaLibrary: createMediaLibrary(),
  network: createNetwork(),
  random: createRandom(),
  secureStorage: createSecureStorage(),
  trackPlayer,
};
addUncaughtErrorListener(error => logError(services, 'uncaught', error));
const store = createAppStore(services);

async function runPlaybackService() {
  store.dispatch(startPlayback());
  // Android runs background timers only while this headless task is pending.
  await new Promise(() => {});
}

function Root() {
  return <App store={store} services={services} />;
}

trackPlayer.default.registerPlaybackService(() => runPlaybackService);
AppRegistry.registerComponent(appName, () => Root);

// Android runs the playback service only after the player has been set up.
store.dispatch(startPlayback());
