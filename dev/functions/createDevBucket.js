const { Storage } = require('@google-cloud/storage');
const { BUCKET_NAME, PROJECT_ID } = require('../firebase/backendConfig');

/** The real Cloud Storage client, connected to the dev object store at `url`. */
function createDevBucket({ url, privateKey }) {
  return new Storage({
    projectId: PROJECT_ID,
    apiEndpoint: url,
    credentials: { client_email: 'signer@verso.test', private_key: privateKey },
  }).bucket(BUCKET_NAME);
}

module.exports = { createDevBucket };
