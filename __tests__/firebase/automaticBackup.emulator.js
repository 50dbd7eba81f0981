import { createDevCloud } from '../../dev/firebase/createDevCloud';
import {
  MAX_METERED_BYTE_COUNT,
  RETRY_INTERVAL_MS,
} from '../../src/lib/backupPolicy';
import { MAX_NOTE_LENGTH } from '../../src/lib/limits';
import { createAccount, signOut } from '../../src/store/account/thunks';
import { setAutomaticBackupEnabled } from '../../src/store/backup/automaticBackup';
import { selectCloudStatus } from '../../src/store/backup/backupSlice';
import { setPin } from '../../src/store/lock/thunks';
import { wipeProtectedData } from '../../src/store/lock/wipe';
import { getFailure, saveBackupText } from '../backup/support/operations';
import { createRatedApp } from '../support/apps';
import { DAY_MS, openStore, START_TIME } from '../support/createTestStore';
import { rateByTitle, runTransaction } from '../support/writes';
import {
  createChangedApp,
  dropNextUploadResponse,
  getReportedCause,
  isUploadedAfter,
  readRatingCount,
} from './support/cloudApps';
import { createLogin } from './support/devices';
import { deferNextFetch, disconnectNetwork } from './support/interceptFetch';

afterEach(() => jest.restoreAllMocks());

it('uploads at most daily and only after a change, also restarted and locked', async () => {
  const app = await createChangedApp();
  await app.store.dispatch(setPin('2580'));
  app.store = await openStore(app.services);

  expect(await isUploadedAfter(app, DAY_MS - 1)).toBe(false);
  expect(await isUploadedAfter(app, 1)).toBe(true);
  expect(await readRatingCount(app.store)).toBe(2);
  expect(await isUploadedAfter(app, 2 * DAY_MS)).toBe(false);
});

it('is not postponed by a backup under a future clock', async () => {
  const app = await createChangedApp();
  await isUploadedAfter(app, 3650 * DAY_MS);

  app.services.clock.setTime(START_TIME);
  await rateByTitle(app.store, 'Hallway', 6);

  expect(await isUploadedAfter(app, DAY_MS)).toBe(true);
});

describe('makes no request', () => {
  async function expectNoRequest(app) {
    const fetchSpy = disconnectNetwork();
    await isUploadedAfter(app, 2 * DAY_MS);
    expect(fetchSpy).not.toHaveBeenCalled();
  }

  it.each([
    ['signed out', signOut()],
    ['switched off', setAutomaticBackupEnabled(false)],
    ['wiped', wipeProtectedData()],
  ])('when %s', async (_name, action) => {
    const app = await createChangedApp();
    await app.store.dispatch(action);
    await expectNoRequest(app);
  });

  it('before the first backup or restore', async () => {
    const app = await createRatedApp({ cloud: createDevCloud() });
    await app.store.dispatch(createAccount(createLogin()));
    await expectNoRequest(app);
  });
});

it('waits for an unmetered network only above 5 MB', async () => {
  const app = await createChangedApp();
  const { network } = app.services;
  network.setConnectionType('metered');
  expect(await isUploadedAfter(app, DAY_MS)).toBe(true);

  await app.store.dispatch(
    runTransaction(({ insertRow }) => {
      const body = 'x'.repeat(MAX_NOTE_LENGTH);
      for (let size = 0; size <= MAX_METERED_BYTE_COUNT; size += body.length) {
        insertRow('notes', { trackId: 0, body, createdAt: 1, updatedAt: 1 });
      }
    }),
  );
  expect(await isUploadedAfter(app, DAY_MS)).toBe(false);
  expect(selectCloudStatus(app.store.getState()).deferral.cause).toBe(
    'metered',
  );

  network.setConnectionType('unmetered');
  expect(await isUploadedAfter(app, 0)).toBe(true);
});

it('retries a failure every two hours, and needs attention after a week', async () => {
  const app = await createChangedApp();
  const fetchSpy = disconnectNetwork();
  await isUploadedAfter(app, DAY_MS);
  await isUploadedAfter(app, RETRY_INTERVAL_MS - 1);
  expect(fetchSpy).toHaveBeenCalledTimes(1);

  await isUploadedAfter(app, 6 * DAY_MS);
  expect(getReportedCause(app)).toBeUndefined();
  await isUploadedAfter(app, DAY_MS);
  expect(getReportedCause(app)).toBe('error');
  expect(getFailure(app.store)).toBeNull();

  fetchSpy.mockRestore();
  expect(await isUploadedAfter(app, RETRY_INTERVAL_MS)).toBe(true);
  expect(getReportedCause(app)).toBeUndefined();
});

it('counts an upload whose response was lost as that day’s backup', async () => {
  const app = await createChangedApp();
  dropNextUploadResponse(app.services);
  await isUploadedAfter(app, DAY_MS);

  expect(await isUploadedAfter(app, RETRY_INTERVAL_MS)).toBe(false);
  expect(selectCloudStatus(app.store.getState())).toMatchObject({
    backupAt: START_TIME + DAY_MS,
    deferral: null,
  });
});

it('yields to the user’s operation, and is due again after it', async () => {
  const app = await createChangedApp();
  const request = deferNextFetch();
  const isUploaded = isUploadedAfter(app, DAY_MS);
  await request.started;
  expect(app.services.backgroundTasks.getTaskCount()).toBe(1);

  await saveBackupText(app);

  expect(await isUploaded).toBe(false);
  expect(await isUploadedAfter(app, 0)).toBe(true);
});
