import { RETRY_INTERVAL_MS } from '../../src/lib/backupPolicy';
import { signIn, signOut } from '../../src/store/account/thunks';
import { restoreReadableRows } from '../../src/store/backup/snapshotRestoreThunks';
import { createAppStore } from '../../src/store/createAppStore';
import { wipeProtectedData } from '../../src/store/lock/wipe';
import { deleteNote } from '../../src/store/notes/thunks';
import { saveDueSnapshot } from '../../src/store/snapshots/dailySnapshots';
import {
  restoreSnapshotAt,
  restoreText,
  saveBackupText,
} from '../backup/support/operations';
import { DAY_MS, openStore } from '../support/createTestStore';
import {
  copyStorageFiles,
  deleteManifests,
  discardReplicas,
  injectSaveFailures,
} from '../support/storage';
import { rateByTitle } from '../support/writes';
import {
  createBackedUpApp,
  createChangedApp,
  createSecondStore,
  dropNextUploadResponse,
  getReportedCause,
  isUploadedAfter,
  runBackup,
  runRestore,
} from './support/cloudApps';
import { disconnectNetwork } from './support/interceptFetch';

afterEach(() => jest.restoreAllMocks());

/** Changes a rating, so that the counts stay equal, and backs up. */
async function backUpNewerRating({ store }) {
  await rateByTitle(store, 'Hallway', 9);
  await runBackup(store);
}

const backUpOtherPhone = async ({ login }) =>
  runBackup(await createSecondStore(login), true);

async function salvageData(app) {
  deleteManifests(app.services);
  app.store = createAppStore(app.services);
  const confirmRestore = async () => true;
  await app.store.dispatch(restoreReadableRows({ confirmRestore }));
}

const DIVERGENCES = {
  'another phone’s backup': backUpOtherPhone,
  async 'another phone’s backup, with the clock set back'(app) {
    await backUpOtherPhone(app);
    app.services.clock.setTime(0);
  },
  'a file restore': async app => restoreText(app, await saveBackupText(app)),
  async 'a snapshot restore that follows a lost upload response'(app) {
    await app.store.dispatch(saveDueSnapshot());
    dropNextUploadResponse(app.services);
    await backUpNewerRating(app);
    await restoreSnapshotAt(app.store);
  },
  async 'a recovery from a snapshot'(app) {
    await app.store.dispatch(saveDueSnapshot());
    discardReplicas(app.services);
    app.store = await openStore(app.services);
  },
  async 'a system restore of older storage files'(app) {
    const storageFiles = copyStorageFiles(app.services);
    await backUpNewerRating(app);
    app.store = await openStore({ ...app.services, ...storageFiles });
  },
  async 'a backup of changes that storage refused'(app) {
    const { restoreMethods } = injectSaveFailures(app.services, () => true);
    await backUpNewerRating(app);
    restoreMethods();
    app.store = await openStore(app.services);
  },
  async 'a wipe and a new sign-in'({ store, login }) {
    await store.dispatch(wipeProtectedData());
    await store.dispatch(signIn(login));
  },
  async 'a restore from another account'({ store, login }) {
    await store.dispatch(signOut());
    await store.dispatch(signIn((await createBackedUpApp()).login));
    await runRestore(store);
    await store.dispatch(signOut());
    await store.dispatch(signIn(login));
  },
};

it.each([
  ...Object.entries(DIVERGENCES).map(entry => [...entry, 'unknownBackup']),
  ['a salvage', salvageData, 'statusLost'],
  [
    'a deleted note',
    ({ store }) => store.dispatch(deleteNote(0)),
    'largerBackup',
  ],
])(
  'uploads nothing and needs attention after %s, until the user backs up',
  async (_name, causeConflict, expectedCause) => {
    const app = await createChangedApp();
    await causeConflict(app);

    expect(await isUploadedAfter(app, DAY_MS)).toBe(false);
    expect(getReportedCause(app)).toBe(expectedCause);

    await runBackup(app.store, true);
    expect(getReportedCause(app)).toBeUndefined();
  },
);

it('still needs attention when the next attempt cannot reach the server', async () => {
  const app = await createChangedApp();
  await backUpOtherPhone(app);
  await isUploadedAfter(app, DAY_MS);

  disconnectNetwork();
  await isUploadedAfter(app, RETRY_INTERVAL_MS);
  expect(getReportedCause(app)).toBe('error');

  app.services.network.setConnectionType('none');
  await isUploadedAfter(app, RETRY_INTERVAL_MS);
  expect(getReportedCause(app)).toBe('offline');
});
