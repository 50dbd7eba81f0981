import { setTimeout as delay } from 'node:timers/promises';
import {
  createAccount,
  deleteAccount,
  readCloudBackupInfo,
  signIn,
  signOut,
} from '../../src/store/account/thunks';
import {
  selectAccount,
  selectBackupRecord,
  selectLastBackupAt,
} from '../../src/store/backup/backupSlice';
import { backUpToCloud } from '../../src/store/backup/backupThunks';
import { cancelOperation } from '../../src/store/backup/operationQueue';
import {
  selectIsReminderDue,
  selectIsSessionEnded,
} from '../../src/store/backup/statusSelectors';
import { wipeProtectedData } from '../../src/store/lock/wipe';
import { deleteNote } from '../../src/store/notes/thunks';
import {
  getFailure,
  restoreSnapshotAt,
  restoreText,
  saveBackupText,
} from '../backup/support/operations';
import { DAY_MS, openStore, START_TIME } from '../support/createTestStore';
import { getTables } from '../support/library';
import { rateByTitle } from '../support/writes';
import { createAdminClients } from './support/adminClients';
import {
  createBackedUpApp,
  createSecondStore,
  dropNextUploadResponse,
  readRatingCount,
  runBackup,
  runRestore,
} from './support/cloudApps';
import { createLogin } from './support/devices';
import {
  deferNextFetch,
  disconnectNetwork,
  mockNextResponse,
} from './support/interceptFetch';

const UNAVAILABLE_TITLE = 'Backup unavailable: signed out of cloud storage';

const { auth } = createAdminClients();

afterEach(() => jest.restoreAllMocks());

describe('overwrite confirmation', () => {
  it('is skipped for the backup that this install wrote, also after a restart', async () => {
    const store = await openStore((await createBackedUpApp()).services);
    await rateByTitle(store, 'Hallway', 5);

    expect(await runBackup(store)).toBeUndefined();
    expect(await readRatingCount(store)).toBe(2);
  });

  it.each([
    ['ratingCount', store => rateByTitle(store, 'First Frost', null)],
    ['noteCount', store => store.dispatch(deleteNote(0))],
  ])('is required when %s would decrease', async (countName, removeData) => {
    const { store } = await createBackedUpApp();
    await removeData(store);

    for (const isConfirmed of [false, true]) {
      expect(await runBackup(store, isConfirmed)).toMatchObject({
        isKnown: true,
        info: { [countName]: 1 },
        counts: { [countName]: 0 },
      });
    }
    expect(await store.dispatch(readCloudBackupInfo())).toMatchObject({
      [countName]: 0,
    });
  });

  it('is required on a new phone until it restores, and then on the old one', async () => {
    const { store: oldStore, login } = await createBackedUpApp();
    const newStore = await createSecondStore(login);
    expect(await runBackup(newStore)).toMatchObject({ isKnown: false });

    await runRestore(newStore);

    expect(getTables(newStore)).toEqual(getTables(oldStore));
    expect(await runBackup(newStore)).toBeUndefined();
    expect(await runBackup(oldStore)).toMatchObject({ isKnown: false });
  });

  it.each([
    [
      'a file restore',
      async app => restoreText(app, await saveBackupText(app)),
    ],
    [
      'Undo restore',
      ({ store }) => runRestore(store).then(() => restoreSnapshotAt(store)),
    ],
    [
      'a wipe',
      async ({ store, login }) => {
        await store.dispatch(wipeProtectedData());
        await store.dispatch(signIn(login));
      },
    ],
  ])('is required after %s', async (_name, replaceData) => {
    const app = await createBackedUpApp();
    await replaceData(app);
    expect(await runBackup(app.store)).toMatchObject({ isKnown: false });
  });

  it('does not cover a backup that another phone uploads meanwhile', async () => {
    const { store: oldStore, login } = await createBackedUpApp();
    const newStore = await createSecondStore(login);
    const confirmOverwrite = () => runBackup(oldStore).then(() => true);

    await newStore.dispatch(backUpToCloud({ confirmOverwrite }));

    expect(getFailure(newStore).detail).toContain('Another phone');
    expect(await readRatingCount(newStore)).toBe(1);
  });
});

it.each([
  ['aren’t signed in', store => store.dispatch(signOut())],
  ['no connection', disconnectNetwork],
  ['refused the request', () => mockNextResponse(403, '')],
])('reports "%s" and changes nothing', async (expectedDetail, causeFailure) => {
  const { store, services } = await createBackedUpApp();
  const tables = getTables(store);
  const record = selectBackupRecord(store.getState());
  services.clock.advanceTime(1000);

  for (const runOperation of [runBackup, runRestore]) {
    await causeFailure(store);
    await runOperation(store);
    expect(getFailure(store)).toMatchObject({
      title: UNAVAILABLE_TITLE,
      detail: expect.stringContaining(expectedDetail),
    });
  }
  expect(getTables(store)).toBe(tables);
  expect(selectBackupRecord(store.getState())).toBe(record);
});

it('recognises an upload whose response was lost, also after a restart', async () => {
  const app = await createBackedUpApp();
  dropNextUploadResponse(app.services);
  await runBackup(app.store);
  expect(getFailure(app.store).title).toBe(UNAVAILABLE_TITLE);

  const store = await openStore(app.services);
  await rateByTitle(store, 'Hallway', 5);

  expect(await runBackup(store)).toBeUndefined();
  expect(await readRatingCount(store)).toBe(2);
});

it('does not match another phone’s upload to its own pending one', async () => {
  const { store, services, login } = await createBackedUpApp();
  dropNextUploadResponse(services);
  await runBackup(store);

  await runBackup(await createSecondStore(login), true);

  expect(await runBackup(store)).toMatchObject({ isKnown: false });
});

it.each([
  ['backUpToCloud', runBackup],
  ['restoreFromCloud', runRestore],
])(
  'cancels a hanging %s, and then runs the next operation',
  async (name, runOperation) => {
    const app = await createBackedUpApp();
    const request = deferNextFetch();
    runOperation(app.store);
    await request.started;
    const backupText = saveBackupText(app);

    app.store.dispatch(cancelOperation(name));

    expect(await backupText).toContain('First Frost');
  },
);

describe('status', () => {
  const getLastBackupAt = store => selectLastBackupAt(store.getState());
  const isReminderDue = store =>
    selectIsReminderDue(store.getState(), START_TIME + 30 * DAY_MS);

  it('belongs to the signed-in account', async () => {
    const { store, login } = await createBackedUpApp();

    await store.dispatch(signOut());
    await store.dispatch(createAccount(createLogin()));
    expect(getLastBackupAt(store)).toBeNull();
    await runBackup(store);
    await store.dispatch(signOut());
    await store.dispatch(signIn(login));

    expect(getLastBackupAt(store)).toBe(START_TIME);
    expect(await runBackup(store)).toBeUndefined();
  });

  it.each([
    ['this phone', async ({ store }) => store],
    ['another phone', ({ login }) => createSecondStore(login)],
  ])(
    'has no backup after the account is deleted on %s',
    async (_name, getDeletingStore) => {
      const app = await createBackedUpApp();
      const { store, login } = app;
      expect(isReminderDue(store)).toBe(false);

      await (
        await getDeletingStore(app)
      ).dispatch(deleteAccount(login.password));
      await expect(store.dispatch(readCloudBackupInfo())).rejects.toThrow(
        'signed',
      );

      expect(selectAccount(store.getState())).toBeNull();
      expect(getLastBackupAt(store)).toBeNull();
      expect(isReminderDue(store)).toBe(true);
    },
  );

  it('asks for a sign-in after the password is changed elsewhere', async () => {
    const { store, login } = await createBackedUpApp();
    // Tokens are revoked with a resolution of one second.
    await delay(1100);
    const password = 'new-password';
    await auth.updateUser(selectAccount(store.getState()).uid, { password });

    await runBackup(store);
    expect(getFailure(store).detail).toContain('Sign in again');
    expect(selectIsSessionEnded(store.getState())).toBe(true);

    await store.dispatch(signIn({ ...login, password }));
    expect(selectIsSessionEnded(store.getState())).toBe(false);
    expect(await runBackup(store)).toBeUndefined();
    expect(getFailure(store)).toBeNull();
  });
});
