import { createFakeKeyValueStorage } from '../fakeKeyValueStorage';
import { API_KEY, AUTH_URL, FUNCTIONS_URL, PROJECT_ID } from './backendConfig';

const KEY_PREFIX = 'verso-session/';

function createBrowserSessionStorage() {
  return {
    getString: key => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
    set: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    delete: key => localStorage.removeItem(KEY_PREFIX + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(KEY_PREFIX))
        .map(key => key.slice(KEY_PREFIX.length)),
    trim() {},
  };
}

// Stands in for getReactNativePersistence, which only the React Native build
// of firebase/auth exports.
function createPersistence(sessionStorage, appName) {
  const removeAppName = key => key.replace(`:${appName}`, '');

  return class {
    static type = 'LOCAL';
    type = 'LOCAL';
    _isAvailable = async () => true;
    _get = async key =>
      JSON.parse(sessionStorage.getString(removeAppName(key)) ?? 'null');
    _set = async (key, value) =>
      sessionStorage.set(removeAppName(key), JSON.stringify(value));
    _remove = async key => sessionStorage.delete(removeAppName(key));
    _addListener() {}
    _removeListener() {}
  };
}

/**
 * Implements the `cloud` service for the emulators. The session is kept in
 * localStorage in a browser, and in memory elsewhere.
 */
export function createDevCloud({
  sessionStorage = globalThis.document
    ? createBrowserSessionStorage()
    : createFakeKeyValueStorage(),
  authUrl = AUTH_URL,
  functionsUrl = FUNCTIONS_URL,
} = {}) {
  return {
    firebaseOptions: { apiKey: API_KEY, projectId: PROJECT_ID },
    functionsUrl,
    sessionStorage,
    createAuth(firebaseApp) {
      const { getApps, initializeApp } = require('firebase/app');
      const { connectAuthEmulator, initializeAuth } = require('firebase/auth');
      // An app has one Auth instance, and one test process runs many launches.
      const app = initializeApp(firebaseApp.options, `app-${getApps().length}`);
      const auth = initializeAuth(app, {
        persistence: createPersistence(sessionStorage, app.name),
      });
      connectAuthEmulator(auth, authUrl, { disableWarnings: true });
      return auth;
    },
  };
}
