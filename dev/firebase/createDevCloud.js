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
function createPersistence(sessionStorage) {
  return class {
    static type = 'LOCAL';
    type = 'LOCAL';
    _isAvailable = async () => true;
    _get = async key => JSON.parse(sessionStorage.getString(key) ?? 'null');
    _set = async (key, value) => sessionStorage.set(key, JSON.stringify(value));
    _remove = async key => sessionStorage.delete(key);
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
      const { connectAuthEmulator, initializeAuth } = require('firebase/auth');
      const auth = initializeAuth(firebaseApp, {
        persistence: createPersistence(sessionStorage),
      });
      connectAuthEmulator(auth, authUrl, { disableWarnings: true });
      return auth;
    },
  };
}
