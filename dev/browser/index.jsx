import '../renderCounter';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createAppStore } from '../../src/store/createAppStore';
import { logError } from '../../src/store/errorLog/errorLog';
import { startPlayback } from '../../src/store/playback/startPlayback';
import {
  selectPermissionStatus,
  selectScanProgress,
} from '../../src/store/scan/scanSlice';
import { createBrowserServices } from './createBrowserServices';
import { mountDevPanel } from './DevPanel';
import { selectLibrarySource } from './librarySources';
import { loadSampleHistoryOnce } from './loadSampleHistoryOnce';
import { openPersistentStorage } from './openPersistentStorage';

const selectIsScanComplete = state =>
  selectPermissionStatus(state) === 'granted' &&
  selectScanProgress(state) === null;

// Text is measured on the first render, so the fonts must be loaded by then.
function loadFonts() {
  // A local() fallback face rejects when that font is not installed.
  return Promise.allSettled(Array.from(document.fonts, font => font.load()));
}

// Two tabs would overwrite each other's pages, so only the newest tab stays open.
async function openExclusiveStorage(databaseName) {
  const { promise: lockAcquired, resolve } = Promise.withResolvers();
  const storagePromise = lockAcquired.then(() =>
    openPersistentStorage(databaseName),
  );
  navigator.locks
    .request(databaseName, { steal: true }, () => new Promise(() => resolve()))
    .catch(async () => {
      await (await storagePromise).close();
      window.top.location.replace(`/inactive.html${location.search}`);
    });
  return storagePromise;
}

async function startApp() {
  const parameters = new URLSearchParams(location.search);
  const { musicDirectory } = await (await fetch('/config.json')).json();
  const source = selectLibrarySource({ parameters, musicDirectory });
  const [storage] = await Promise.all([
    openExclusiveStorage(`verso:${source.id}`),
    loadFonts(),
  ]);
  // A phone's storage is memory-mapped, so its start begins here.
  performance.mark('storageLoaded');

  const services = createBrowserServices({
    storage,
    source,
    parameters,
  });
  ['error', 'unhandledrejection'].forEach(type =>
    window.addEventListener(type, ({ error, reason, message }) =>
      logError(services, 'uncaught', error ?? reason ?? message),
    ),
  );
  const store = createAppStore(services);
  store.dispatch(startPlayback());

  const ready =
    parameters.get('history') === 'sample'
      ? loadSampleHistoryOnce({ store, storage })
      : Promise.resolve();

  // For browser tests and the console.
  window.verso = {
    store,
    services,
    storage,
    ready,
    isScanComplete: () => selectIsScanComplete(store.getState()),
  };
  mountDevPanel({ store, services, storage });

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { store, services },
  });
}

startApp().catch(error => {
  console.error(error);
  document.getElementById('page-message')?.replaceChildren(error.message);
});
