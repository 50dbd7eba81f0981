import { openMmkvFile } from './openMmkvFile';

/** Returns null while any value of firebase.config.js is empty. */
export function createCloud({ firebaseOptions, functionsUrl }) {
  if (![functionsUrl, ...Object.values(firebaseOptions)].every(Boolean)) {
    return null;
  }

  const sessionStorage = openMmkvFile('session', { isPrivate: true });

  const authStorage = {
    getItem: async key => sessionStorage.getString(key) ?? null,
    setItem: async (key, value) => sessionStorage.set(key, value),
    removeItem: async key => sessionStorage.delete(key),
  };

  return {
    firebaseOptions,
    functionsUrl,
    sessionStorage,
    tokenUrl: 'https://securetoken.googleapis.com/v1/token',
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
