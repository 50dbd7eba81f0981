const { initializeApp } = require('firebase-admin/app');
const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');
const { createFunctions } = require('../../functions/createFunctions');
const { OBJECT_STORE_URL } = require('../firebase/backendConfig');
const { createDevAuth } = require('./createDevAuth');
const { createDevBucket } = require('./createDevBucket');

function createClients() {
  // The CLI sets this when the Storage emulator runs. It would override
  // apiEndpoint, and that emulator does not verify signed URLs.
  delete process.env.STORAGE_EMULATOR_HOST;

  const app = initializeApp();
  return {
    auth: createDevAuth(getAuth(app)),
    firestore: getFirestore(app),
    bucket: createDevBucket({
      url: OBJECT_STORE_URL,
      privateKey: process.env.VERSO_SIGNING_KEY,
    }),
    clock: { getTime: Date.now },
  };
}

module.exports = createFunctions(createClients, { cors: true });
