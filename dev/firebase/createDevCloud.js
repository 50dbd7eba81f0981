import { createFakeKeyValueStorage } from '../fakeKeyValueStorage';
import { API_KEY, AUTH_URL, FUNCTIONS_URL, PROJECT_ID } from './backendConfig';

// Stands in for getReactNativePersistence, which only the React Native build
// of firebase/auth exports.
function createPersistence(sessionStorage, appName) {
  // Each launch has its own app name but must find the same session.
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

/** Implements the `cloud` service for the emulators. */
export function createDevCloud({
  sessionStorage = createFakeKeyValueStorage(),
  authUrl = AUTH_URL,
  functionsUrl = FUNCTIONS_URL,
} = {}) {
  return {
    firebaseOptions: { apiKey: API_KEY, projectId: PROJECT_ID },
    functionsUrl,
    sessionStorage,
    tokenUrl: `${authUrl}/securetoken.googleapis.com/v1/token`,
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
