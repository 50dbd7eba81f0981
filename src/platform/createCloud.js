import { MMKV } from 'react-native-mmkv';
import {
  createPrivateDirectory,
  getPrivateDirectoryPath,
} from './privateDirectory';

/** Returns null while any value of firebase.config.js is empty. */
export function createCloud({ firebaseOptions, functionsUrl }) {
  if (![functionsUrl, ...Object.values(firebaseOptions)].every(Boolean)) {
    return null;
  }

  const sessionDirectory = getPrivateDirectoryPath('session');
  const sessionStorage = new MMKV({ id: 'session', path: sessionDirectory });

  const authStorage = {
    getItem: async key => sessionStorage.getString(key) ?? null,
    async setItem(key, value) {
      // MMKV creates the directory without the iOS backup exclusion.
      await createPrivateDirectory(sessionDirectory);
      sessionStorage.set(key, value);
    },
    removeItem: async key => sessionStorage.delete(key),
  };

  return {
    firebaseOptions,
    functionsUrl,
    sessionStorage,
    createAuth(firebaseApp) {
      const {
        getReactNativePersistence,
        initializeAuth,
      } = require('firebase/auth');
      return initializeAuth(firebaseApp, {
        persistence: getReactNativePersistence(authStorage),
      });
    },
  };
}
