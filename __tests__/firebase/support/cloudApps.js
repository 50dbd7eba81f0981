import { createDevCloud } from '../../../dev/firebase/createDevCloud';
import {
  createAccount,
  readCloudBackupInfo,
  signIn,
} from '../../../src/store/account/thunks';
import { runAutomaticBackup } from '../../../src/store/backup/automaticBackup';
import { selectLastBackupAt } from '../../../src/store/backup/backupSlice';
import { backUpToCloud } from '../../../src/store/backup/backupThunks';
import { restoreFromCloud } from '../../../src/store/backup/restoreThunks';
import { selectReportedDeferral } from '../../../src/store/backup/statusSelectors';
import { createRatedApp, createUnratedApp } from '../../support/apps';
import { START_TIME } from '../../support/createTestStore';
import { rateByTitle } from '../../support/writes';
import { createLogin } from './devices';

/** Returns the argument of `confirmOverwrite`, or undefined when it was not called. */
export async function runBackup(store, isConfirmed = false) {
  const confirmOverwrite = jest.fn(async () => isConfirmed);
  await store.dispatch(backUpToCloud({ confirmOverwrite }));
  return confirmOverwrite.mock.lastCall?.[0];
}

export const runRestore = store =>
  store.dispatch(restoreFromCloud({ confirmRestore: async () => true }));

export async function createBackedUpApp() {
  const app = await createRatedApp({ cloud: createDevCloud() });
  const login = createLogin();
  await app.store.dispatch(createAccount(login));
  expect(await runBackup(app.store)).toBeUndefined();
  expect(selectLastBackupAt(app.store.getState())).toBe(START_TIME);
  return { ...app, login };
}

export async function createSecondStore(login) {
  const { store } = await createUnratedApp({ cloud: createDevCloud() });
  await store.dispatch(signIn(login));
  return store;
}

export const readRatingCount = async store =>
  (await store.dispatch(readCloudBackupInfo())).ratingCount;

/** The next upload is stored, and then fails as if its response were lost. */
export function dropNextUploadResponse({ fileSystem }) {
  const { uploadPrivateFile } = fileSystem;
  fileSystem.uploadPrivateFile = async options => {
    fileSystem.uploadPrivateFile = uploadPrivateFile;
    await uploadPrivateFile(options);
    throw new Error('connection reset');
  };
}

export const getReportedCause = ({ store }) =>
  selectReportedDeferral(store.getState())?.cause;

/** Runs an automatic backup after `durationMs`, and returns whether it uploaded. */
export async function isUploadedAfter({ store, services }, durationMs) {
  const { clock, fileSystem } = services;
  const { uploadPrivateFile } = fileSystem;
  const uploadSpy = jest.fn(uploadPrivateFile);
  fileSystem.uploadPrivateFile = uploadSpy;
  clock.advanceTime(durationMs);
  await store.dispatch(runAutomaticBackup());
  return uploadSpy.mock.calls.length > 0;
}

export async function createChangedApp() {
  const app = await createBackedUpApp();
  await rateByTitle(app.store, 'Hallway', 5);
  return app;
}
