import { refreshLock } from '../../../src/store/lock/deadlines';
import {
  pinRecordChanged,
  selectIsLocked,
} from '../../../src/store/lock/lockSlice';
import { checkStoredPin } from '../../../src/store/lock/storedPin';
import { setPin } from '../../../src/store/lock/thunks';
import { createRatedApp } from '../../support/apps';
import { openStore } from '../../support/createTestStore';

export const PIN = '482913';
export const WRONG_PIN = '1111';
export const NOTE_TEXT = 'The second guitar enters under the last verse.';

export const isLocked = store => selectIsLocked(store.getState());

/** Returns `{ store, services }` with one rating and one note, locked with `PIN`. */
export async function createLockedStore(options) {
  const app = await createRatedApp({ noteBody: NOTE_TEXT, ...options });
  await app.store.dispatch(setPin(PIN));
  return app;
}

/** Like `createLockedStore`, with the PIN record in the keychain alone, as in storage format 1. */
export async function createKeychainOnlyStore() {
  const app = await createLockedStore();
  app.store.dispatch(pinRecordChanged(null));
  return app;
}

/** Opens a new store on `services`, and runs the launch steps of `useLockLifecycle`. */
export async function restartApp(services) {
  const store = await openStore(services);
  store.dispatch(refreshLock());
  await store.dispatch(checkStoredPin());
  return store;
}
