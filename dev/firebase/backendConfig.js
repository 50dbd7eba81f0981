const { emulators } = require('../../firebase.dev.json');

// The Firebase CLI reaches no hosted service for a project id with this prefix.
const PROJECT_ID = 'demo-verso';
const OBJECT_STORE_PORT = 9410;

const formatUrl = ({ host, port }) => `http://${host}:${port}`;

module.exports = {
  PROJECT_ID,
  API_KEY: 'demo-api-key',
  BUCKET_NAME: `${PROJECT_ID}-backups`,
  AUTH_URL: formatUrl(emulators.auth),
  FUNCTIONS_URL: `${formatUrl(emulators.functions)}/${PROJECT_ID}/us-central1`,
  OBJECT_STORE_PORT,
  OBJECT_STORE_URL: formatUrl({ host: '127.0.0.1', port: OBJECT_STORE_PORT }),
};
