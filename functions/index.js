const { initializeApp } = require('firebase-admin/app');
const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');
const { getStorage } = require('firebase-admin/storage');
const { createFunctions } = require('./createFunctions');

module.exports = createFunctions(() => {
  const app = initializeApp();
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    bucket: getStorage(app).bucket(),
    clock: { getTime: Date.now },
  };
});
