const { onRequest } = require('firebase-functions/https');
const { handleBackupRequest } = require('./handleBackupRequest');
const { handleDeleteAccount } = require('./handleDeleteAccount');
const { serveRequest } = require('./serveRequest');

// The invoker is public because serveRequest checks the Firebase ID token.
const HTTPS_OPTIONS = {
  region: 'us-central1',
  invoker: 'public',
  maxInstances: 10,
};

/**
 * Defines the HTTPS functions. `createClients` returns
 * `{ auth, firestore, bucket, clock }`. It runs on the first request, because
 * the Firebase CLI also loads the entry point, without credentials.
 */
function createFunctions(createClients, httpsOptions) {
  let clients;
  const createFunction = handler =>
    onRequest({ ...HTTPS_OPTIONS, ...httpsOptions }, (request, response) => {
      clients ??= createClients();
      return serveRequest({ clients, handler, request, response });
    });

  return {
    createBackupUpload: createFunction(handleBackupRequest),
    deleteAccount: createFunction(handleDeleteAccount),
  };
}

module.exports = { createFunctions };
