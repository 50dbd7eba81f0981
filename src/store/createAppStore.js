import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { memoizeByIdentity } from '../utils/collections';
import { startListenLaterSync } from './albumLists/listenLater';
import { listPlaybackSlice } from './albumLists/listPlaybackSlice';
import { backupSlice } from './backup/backupSlice';
import { withLinkedTracks } from './link/withLinkedTracks';
import { startAttemptStorage } from './lock/attemptStorage';
import { lockSlice } from './lock/lockSlice';
import { playbackSlice } from './playback/playbackSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { ratingImportSlice } from './ratingImport/ratingImportSlice';
import { ratingsSlice } from './ratings/ratingsSlice';
import { scanSlice } from './scan/scanSlice';
import { snapshotsSlice } from './snapshots/snapshotsSlice';
import { hydrateStore } from './storage/hydration';
import { createPersistence } from './storage/persistence';
import { storageSlice } from './storage/storageSlice';
import { withRecoveredSettings } from './storage/storedTables';
import { tablesSlice } from './tables/tablesSlice';

const reducer = combineSlices(
  tablesSlice,
  storageSlice,
  snapshotsSlice,
  preferencesSlice,
  scanSlice,
  ratingsSlice,
  withLinkedTracks(playbackSlice),
  listPlaybackSlice,
  lockSlice,
  backupSlice,
  ratingImportSlice,
);

/**
 * Returns a store that already holds artists and albums, loads the other tables
 * in the background and saves every change. `services` is described in
 * docs/services.md.
 */
export function createAppStore(services) {
  const persistence = createPersistence(services);
  const extraArgument = {
    ...services,
    persistence,
    /** Returns this store's single result of `createInstance(services)`. */
    getInstance: memoizeByIdentity(createInstance => createInstance(services)),
  };
  const store = configureStore({
    reducer: withRecoveredSettings(reducer),
    preloadedState: persistence.readInitialState(reducer),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks traverse every row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware({ extra: extraArgument }).middleware),
  });
  store.dispatch(startAttemptStorage());
  store.dispatch(startListenLaterSync());
  store.subscribe(() => persistence.saveState(store));
  Object.assign(extraArgument, store.dispatch(hydrateStore()));
  return store;
}
