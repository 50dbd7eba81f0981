import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  OBJECT_STORE_URL,
  PROJECT_ID,
} from '../../../dev/firebase/backendConfig';
import { createDevBucket } from '../../../dev/functions/createDevBucket';
import devConfig from '../../../firebase.dev.json';

const formatAddress = ({ host, port }) => `${host}:${port}`;

/** Server-side clients for the dev backend, closed after the test file. */
export function createAdminClients() {
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: formatAddress(devConfig.emulators.auth),
    FIRESTORE_EMULATOR_HOST: formatAddress(devConfig.emulators.firestore),
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  });
  const app = initializeApp({ projectId: PROJECT_ID });
  const firestore = getFirestore(app);
  afterAll(async () => {
    await firestore.terminate();
    await deleteApp(app);
  });
  return {
    auth: getAuth(app),
    firestore,
    bucket: createDevBucket({ url: OBJECT_STORE_URL }),
  };
}
